from datetime import datetime
from uuid import UUID

from gatepost.core.errors import ErrorCode
from gatepost.models.emergency_alerts import AlertStatus, EmergencyKind
from gatepost.schemas.base import PageQuery, PageResponse, RequestModel, ResponseModel
from gatepost.schemas.events import RealtimeEvent
from gatepost.schemas.fields import Reason


class EmergencyAlertErrorCode(ErrorCode):
    ALERT_CLOSED = "alertClosed"


class EmergencyAlertQuery(PageQuery):
    status: AlertStatus | None = None


class CreateEmergencyAlertRequest(RequestModel):
    id: UUID
    kind: EmergencyKind


class ResolveEmergencyAlertRequest(RequestModel):
    note: Reason


class EmergencyAlertResponse(ResponseModel):
    id: UUID
    unit_id: UUID
    unit_label: str
    kind: EmergencyKind
    status: AlertStatus
    is_open: bool
    sender_id: UUID
    sender_name: str
    sender_phone: str | None
    created_at: datetime
    resent_at: datetime | None
    responder_name: str | None
    acknowledged_at: datetime | None
    resolver_name: str | None
    resolution_note: str | None
    closed_at: datetime | None


class EmergencyAlertPage(PageResponse[EmergencyAlertResponse]):
    pass


class EmergencyAlertChangedEvent(RealtimeEvent):
    event_name = "emergencyAlert.changed"

    alert_id: UUID
    status: AlertStatus
