from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from gatepost.core.errors import ConflictError
from gatepost.models.entries import Entry
from gatepost.models.invites import Invite, InviteStatus
from gatepost.models.users import User
from gatepost.schemas.entries import RecordEntryRequest
from gatepost.schemas.invites import InviteErrorCode
from gatepost.services import entry_notifications
from gatepost.services.records import find_repeated_create, lock_record

ERROR_CODES_BY_STATUS = {
    InviteStatus.UPCOMING: InviteErrorCode.INVITE_NOT_YET_VALID,
    InviteStatus.USED: InviteErrorCode.INVITE_ALREADY_USED,
    InviteStatus.EXPIRED: InviteErrorCode.INVITE_EXPIRED,
    InviteStatus.CANCELLED: InviteErrorCode.INVITE_CANCELLED,
}


def record_entry(db: Session, guard: User, request: RecordEntryRequest, now: datetime) -> Entry:
    is_same_entry = (Entry.estate_id == guard.estate_id) & (Entry.invite_id == request.invite_id)
    if entry := find_repeated_create(db, Entry, request.id, is_same_entry):
        return entry
    invite = lock_invite(db, guard, request.invite_id)
    if (status := invite.get_status(now)) is not InviteStatus.ACTIVE:
        raise ConflictError(
            ERROR_CODES_BY_STATUS[status],
            f"invite_id={invite.id} has status={status}; expected active",
        )
    entry = add_invite_entry(db, guard, invite, request, now, now)
    entry.uploader_name = entry.conflict_guard_name = None
    entry_notifications.notify_arrival(db, invite, entry, guard.estate.zone, now)
    return entry


def lock_invite(db: Session, guard: User, invite_id: UUID) -> Invite:
    """Lock the invite, so that only one of several gates uses up a single-entry one."""
    in_estate = Invite.estate_id == guard.estate_id
    return lock_record(db, Invite, invite_id, in_estate & Invite.is_approved)


def add_invite_entry(
    db: Session,
    guard: User,
    invite: Invite,
    request: RecordEntryRequest,
    in_at: datetime,
    now: datetime,
) -> Entry:
    """Store an entry on the locked `invite`, whatever its status."""
    if not invite.is_used_up:
        invite.uses_count += 1
        invite.last_used_at = max(in_at, invite.last_used_at or in_at)
    entry = Entry(
        id=request.id,
        estate_id=invite.estate_id,
        household_id=invite.household_id,
        unit_id=invite.unit_id,
        unit_label=invite.unit_label,
        invite_id=invite.id,
        guard_id=guard.id,
        guard_name=guard.name,
        visitor_name=invite.guest_name,
        visitor_kind=invite.visitor_kind,
        plate=invite.plate if request.plate is None else request.plate or None,
        method=request.method,
        in_at=in_at,
        created_at=now,
    )
    db.add(entry)
    return entry


def record_exit(db: Session, guard: User, entry_id: UUID, out_at: datetime) -> Entry:
    """Set the exit time. A repeated request keeps the first one."""
    entry = lock_record(db, Entry, entry_id, Entry.estate_id == guard.estate_id)
    if entry.out_at is None:
        # `in_at` can come from a machine whose clock is ahead of this one's.
        entry.out_at = max(out_at, entry.in_at)
    return entry
