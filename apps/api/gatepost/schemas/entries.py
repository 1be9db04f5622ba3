from datetime import datetime
from typing import Literal
from uuid import UUID

from gatepost.models.entries import EntryMethod, FlagReason
from gatepost.models.invites import VisitorKind
from gatepost.schemas.base import PageQuery, PageResponse, RequestModel, ResponseModel
from gatepost.schemas.events import RealtimeEvent
from gatepost.schemas.fields import CalendarDate, Plate, SearchText


class RecordEntryRequest(RequestModel):
    id: UUID
    invite_id: UUID
    method: Literal[EntryMethod.QR, EntryMethod.CODE]
    # Absent: the invite's plate. Empty: the visitor has no vehicle.
    plate: Plate | None = None


class EntryQuery(PageQuery):
    plate: Plate = ""
    from_date: CalendarDate | None = None
    to_date: CalendarDate | None = None
    flagged: bool | None = None
    reviewed: bool | None = None


class OnPremisesQuery(PageQuery):
    search: SearchText = ""


class EntrySummary(ResponseModel):
    """What the on-premises list shows of an entry."""

    id: UUID
    unit_label: str
    invite_id: UUID | None
    visitor_name: str
    visitor_kind: VisitorKind
    plate: str | None
    in_at: datetime
    out_at: datetime | None


class EntryResponse(EntrySummary):
    unit_id: UUID
    request_id: UUID | None
    method: EntryMethod
    guard_id: UUID
    guard_name: str
    uploader_id: UUID | None
    uploader_name: str | None
    reason: str | None
    flag_reason: FlagReason | None
    conflict_at: datetime | None
    conflict_guard_name: str | None
    reviewed_at: datetime | None


class EntryPage(PageResponse[EntryResponse]):
    pass


class EntryChangedEvent(RealtimeEvent):
    event_name = "entry.changed"
