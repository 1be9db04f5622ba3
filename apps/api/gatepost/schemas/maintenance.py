from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from gatepost.core.errors import ErrorCode
from gatepost.models.maintenance import MaintenanceAction, MaintenanceStatus
from gatepost.models.users import Trade
from gatepost.schemas.base import PageQuery, PageResponse, RequestModel, ResponseModel
from gatepost.schemas.events import RealtimeEvent
from gatepost.schemas.fields import Reason, constrain_text

MAX_PHOTO_COUNT = 3
MAX_TEXT_LENGTH = 2000

MaintenanceText = Annotated[str, constrain_text(1, MAX_TEXT_LENGTH)]


class MaintenanceErrorCode(ErrorCode):
    MAINTENANCE_STATUS_CONFLICT = "maintenanceStatusConflict"
    MAINTENANCE_REQUEST_CLOSED = "maintenanceRequestClosed"


class CreateMaintenanceRequest(RequestModel):
    id: UUID
    category: Trade
    description: MaintenanceText
    photo_ids: list[UUID] = Field(default=[], max_length=MAX_PHOTO_COUNT)


class AssignWorkerRequest(RequestModel):
    worker_id: UUID


class MaintenanceReasonRequest(RequestModel):
    reason: Reason


class MaintenanceRequestQuery(PageQuery):
    status: MaintenanceStatus | None = None
    is_finished: bool | None = Field(default=None, description="Resolved or closed")


class MaintenanceRequestResponse(ResponseModel):
    id: UUID
    unit_id: UUID
    unit_label: str
    category: Trade
    description: str
    photo_ids: list[UUID]
    photo_urls: list[str] = Field(description="Relative to the API's base URL")
    status: MaintenanceStatus
    allowed_actions: list[MaintenanceAction] = Field(description="What the caller may do now")
    reporter_id: UUID
    reporter_name: str
    reporter_phone: str | None
    worker_id: UUID | None
    worker_name: str | None
    worker_phone: str | None
    worker_trade: Trade | None
    created_at: datetime
    updated_at: datetime


class MaintenanceRequestPage(PageResponse[MaintenanceRequestResponse]):
    pass


class MaintenanceCountsResponse(ResponseModel):
    open_count: int
    assigned_count: int
    in_progress_count: int
    resolved_count: int


class CreateMaintenanceMessageRequest(RequestModel):
    id: UUID
    body: MaintenanceText


class MaintenanceMessageResponse(ResponseModel):
    id: UUID
    request_id: UUID
    author_id: UUID | None
    author_name: str | None
    body: str
    action: MaintenanceAction | None
    worker_name: str | None
    created_at: datetime


class MaintenanceMessagePage(PageResponse[MaintenanceMessageResponse]):
    pass


class MaintenanceRequestChangedEvent(RealtimeEvent):
    event_name = "maintenanceRequest.changed"

    request_id: UUID
    status: MaintenanceStatus


class MaintenanceMessageCreatedEvent(RealtimeEvent):
    event_name = "message.created"

    request_id: UUID
    message_id: UUID
