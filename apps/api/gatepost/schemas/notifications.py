from datetime import datetime
from uuid import UUID

from pydantic import Field

from gatepost.models.notifications import NotificationCategory
from gatepost.schemas.base import PageResponse, RequestModel, ResponseModel
from gatepost.schemas.events import RealtimeEvent


class PushTokenRequest(RequestModel):
    token: str = Field(pattern=r"^(ios|android):[!-~]+$", max_length=1024)


class MarkInboxReadRequest(RequestModel):
    source_id: UUID | None = None


class NotificationResponse(ResponseModel):
    id: UUID
    category: NotificationCategory
    title: str
    body: str
    link: str
    created_at: datetime
    read_at: datetime | None


class NotificationPage(PageResponse[NotificationResponse]):
    pass


class InboxSummary(ResponseModel):
    unread_count: int


class NotificationCreatedEvent(RealtimeEvent):
    event_name = "notification.created"
