from datetime import datetime
from uuid import UUID

from gatepost.schemas.base import PageResponse, RequestModel, ResponseModel
from gatepost.schemas.events import RealtimeEvent


class StartShiftRequest(RequestModel):
    id: UUID


class ShiftResponse(ResponseModel):
    id: UUID
    guard_id: UUID
    guard_name: str
    created_at: datetime
    expires_at: datetime
    ended_at: datetime | None


class ShiftPage(PageResponse[ShiftResponse]):
    pass


class CurrentShiftResponse(ResponseModel):
    shift: ShiftResponse | None


class HandoverResponse(ResponseModel):
    visitor_count: int
    parcel_count: int
    alert_count: int


class ShiftChangedEvent(RealtimeEvent):
    event_name = "shift.changed"
