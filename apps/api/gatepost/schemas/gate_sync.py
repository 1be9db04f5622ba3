from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field
from pydantic.json_schema import SkipJsonSchema

from gatepost.models.entries import EntryMethod
from gatepost.models.invites import VisitorKind
from gatepost.schemas.base import RequestModel, ResponseModel
from gatepost.schemas.entries import RecordEntryRequest
from gatepost.schemas.fields import Instant, Name, Plate, Reason

MAX_SYNC_ITEM_COUNT = 500
MAX_AGE_SECONDS = 2**32


class QueuedInviteEntry(RecordEntryRequest):
    guard_id: UUID
    in_at: Instant
    # The time from the entry to this request, by the phone's clock.
    age_seconds: int | None = Field(default=None, ge=0, le=MAX_AGE_SECONDS)


class QueuedManualEntry(RequestModel):
    id: UUID
    method: Literal[EntryMethod.MANUAL]
    guard_id: UUID
    in_at: Instant
    unit_id: UUID
    visitor_name: Name
    reason: Reason
    visitor_kind: VisitorKind = VisitorKind.GUEST
    plate: Plate | None = None


class QueuedExit(RequestModel):
    entry_id: UUID
    out_at: Instant


class MalformedItem(RequestModel):
    """An item that failed validation. It is rejected alone, so that it cannot block a queue."""

    id: object = None
    entry_id: object = None


QueuedEntry = QueuedInviteEntry | QueuedManualEntry
FIRST_MATCH = Field(union_mode="left_to_right")


class GateSyncRequest(RequestModel):
    entries: list[Annotated[QueuedEntry | SkipJsonSchema[MalformedItem], FIRST_MATCH]] = Field(
        default=[], max_length=MAX_SYNC_ITEM_COUNT
    )
    exits: list[Annotated[QueuedExit | SkipJsonSchema[MalformedItem], FIRST_MATCH]] = Field(
        default=[], max_length=MAX_SYNC_ITEM_COUNT
    )


class SyncItemKind(StrEnum):
    ENTRY = "entry"
    EXIT = "exit"


class SyncResult(ResponseModel):
    kind: SyncItemKind
    # The entry's id, as the request gave it.
    id: str
    status: Literal["stored", "rejected"]
    error_code: str | None = None


class GateSyncResponse(ResponseModel):
    results: list[SyncResult]
