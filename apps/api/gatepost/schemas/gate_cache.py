from datetime import datetime
from uuid import UUID

from gatepost.schemas.base import RequestModel, ResponseModel
from gatepost.schemas.entries import EntrySummary
from gatepost.schemas.fields import Instant
from gatepost.schemas.invites import InviteSummary


class GateCacheQuery(RequestModel):
    # The `generatedAt` of the snapshot that the phone holds.
    since: Instant | None = None


class CachedInvite(InviteSummary):
    code: str
    qr_token: str


class CachedUnit(ResponseModel):
    id: UUID
    label: str


class GateCacheResponse(ResponseModel):
    # False when the lists hold only the records that changed after `since`.
    is_snapshot: bool
    generated_at: datetime
    invites: list[CachedInvite]
    entries: list[EntrySummary]
    units: list[CachedUnit]
