from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from gatepost.core.errors import ErrorCode
from gatepost.models.entry_requests import EntryRequest, EntryRequestStatus
from gatepost.models.invites import VisitorKind
from gatepost.schemas.base import PageResponse, RequestModel, ResponseModel
from gatepost.schemas.events import RealtimeEvent
from gatepost.schemas.fields import Name, Plate, constrain_text


class EntryRequestErrorCode(ErrorCode):
    UNIT_HAS_NO_RESIDENTS = "unitHasNoResidents"
    ENTRY_REQUEST_RESOLVED = "entryRequestResolved"
    CONTACTS_UNAVAILABLE = "contactsUnavailable"


class CreateEntryRequestBody(RequestModel):
    id: UUID
    unit_id: UUID
    visitor_name: Name
    visitor_kind: VisitorKind = VisitorKind.GUEST
    plate: Plate | None = None
    note: Annotated[str, constrain_text(0, 500)] | None = None
    photo_id: UUID | None = None


class EntryRequestAnswer(RequestModel):
    status: Literal[EntryRequestStatus.APPROVED, EntryRequestStatus.DECLINED]
    leave_at_gate: bool = False


class EntryRequestPhoto(RequestModel):
    photo_id: UUID


class EntryRequestResponse(ResponseModel):
    id: UUID
    unit_id: UUID
    unit_label: str
    guard_id: UUID
    guard_name: str
    visitor_name: str
    visitor_kind: VisitorKind
    plate: str | None
    note: str | None
    photo_id: UUID | None
    photo_url: str | None
    status: EntryRequestStatus
    answered_by: UUID | None
    answered_by_name: str | None
    leave_at_gate: bool
    created_at: datetime
    expires_at: datetime
    reminded_at: datetime | None
    resolved_at: datetime | None
    callable_from: datetime
    callable_until: datetime

    @classmethod
    def from_entry_request(cls, entry_request: EntryRequest, now: datetime) -> Self:
        photo_id = next(iter(entry_request.photo_ids), None)
        return cls.from_record(
            entry_request,
            status=entry_request.get_status(now),
            photo_id=photo_id,
            photo_url=f"/photos/{photo_id}" if photo_id else None,
        )


class EntryRequestPage(PageResponse[EntryRequestResponse]):
    pass


class EntryRequestList(ResponseModel):
    items: list[EntryRequestResponse]


class HouseholdContact(ResponseModel):
    id: UUID
    name: str
    phone: str


class HouseholdContactList(ResponseModel):
    items: list[HouseholdContact]


class EntryRequestAnsweredEvent(RealtimeEvent):
    """Carries the whole outcome, so that the guard's screen shows it without a request."""

    event_name = "entryRequest.answered"

    request_id: UUID
    status: EntryRequestStatus
    leave_at_gate: bool


class EntryRequestChangedEvent(RealtimeEvent):
    """The request was created, got its photo or reminder, was cancelled or timed out."""

    event_name = "entryRequest.changed"

    request_id: UUID
