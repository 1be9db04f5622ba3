from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from gatepost.models.entries import Entry, FlagReason
from gatepost.models.invites import Invite, InviteStatus
from gatepost.models.users import User
from gatepost.schemas.gate_sync import QueuedInviteEntry
from gatepost.services.records import lock_record

# A slow request delays the phone's reading of the server's time, and the arrival of `ageSeconds`.
MAX_CLOCK_ERROR = timedelta(minutes=2)


class Conflict(NamedTuple):
    reason: FlagReason
    occurred_at: datetime | None
    guard_id: UUID | None = None


def find_conflict(db: Session, invite: Invite, in_at: datetime) -> Conflict | None:
    """Return why `invite` should not have admitted a visitor at `in_at`, if there is a reason."""
    if invite.cancelled_at is not None and invite.cancelled_at <= in_at:
        return Conflict(FlagReason.CANCELLED, invite.cancelled_at)
    if invite.is_used_up:
        guard_ids = select(Entry.guard_id).filter_by(invite_id=invite.id, in_at=invite.last_used_at)
        return Conflict(FlagReason.ALREADY_USED, invite.last_used_at, db.scalar(guard_ids))
    if invite.get_window_status(in_at) is not InviteStatus.ACTIVE:
        return Conflict(FlagReason.OUTSIDE_WINDOW, None)
    return None


def find_clock_conflict(
    db: Session, invite: Invite, item: QueuedInviteEntry, now: datetime
) -> Conflict | None:
    """Check `invite` again at the time that `ageSeconds` gives, if that differs from `inAt`.

    The first is right if the phone's clock changed before the entry, the second if it changed
    afterwards. The server cannot tell which, so it keeps both.
    """
    if item.age_seconds is None:
        return None
    corrected_in_at = now - timedelta(seconds=item.age_seconds)
    has_clock_changed = abs(corrected_in_at - item.in_at) > MAX_CLOCK_ERROR
    if has_clock_changed and find_conflict(db, invite, corrected_in_at):
        return Conflict(FlagReason.CLOCK_CHANGED, corrected_in_at)
    return None


def review_entry(db: Session, manager: User, entry_id: UUID, now: datetime) -> Entry:
    """Mark a flagged entry as reviewed. A repeated request keeps the first time."""
    entry = lock_record(
        db, Entry, entry_id, Entry.estate_id == manager.estate_id, Entry.flag_reason.is_not(None)
    )
    entry.reviewed_at = entry.reviewed_at or now
    return entry


def count_unreviewed_entries(db: Session, estate_id: UUID) -> int:
    flagged_count = select(func.count()).select_from(Entry).where(Entry.flag_reason.is_not(None))
    return db.scalars(flagged_count.filter_by(estate_id=estate_id, reviewed_at=None)).one()
