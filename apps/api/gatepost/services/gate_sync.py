"""Storage of a phone's offline queue. The visitor has entered, so a conflict is only flagged.

Each function raises before its first write, so that a rejected item needs no rollback.
"""

from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import datetime
from functools import partial
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from gatepost.core.errors import ApiError, CommonErrorCode, InvalidInputError, NotFoundError
from gatepost.models.entries import Entry, FlagReason
from gatepost.models.units import Household
from gatepost.models.users import Role, User
from gatepost.schemas.gate_sync import (
    GateSyncRequest,
    MalformedItem,
    QueuedEntry,
    QueuedExit,
    QueuedInviteEntry,
    QueuedManualEntry,
    SyncItemKind,
    SyncResult,
)
from gatepost.services import entries, entry_flags, entry_notifications
from gatepost.services.records import acquire_advisory_lock, find_repeated_create, get_record


@dataclass
class SyncReport:
    results: list[SyncResult] = field(default_factory=list)
    stored_entries: list[Entry] = field(default_factory=list)

    def apply_item(self, kind: SyncItemKind, entry_id: object, store: Callable[[], Entry]) -> None:
        result = SyncResult(kind=kind, id=str(entry_id), status="stored")
        try:
            self.stored_entries.append(store())
        except ApiError as error:
            result.status, result.error_code = "rejected", error.code
        self.results.append(result)


def sync_queue(db: Session, uploader: User, request: GateSyncRequest, now: datetime) -> SyncReport:
    # Two phones could otherwise lock the same invites in opposite orders, and deadlock.
    acquire_advisory_lock(db, f"gate_sync:{uploader.estate_id}")
    report = SyncReport()
    for entry_item in request.entries:
        store = partial(store_entry, db, uploader, entry_item, now)
        report.apply_item(SyncItemKind.ENTRY, entry_item.id, store)
    for exit_item in request.exits:
        store = partial(store_exit, db, uploader, exit_item, now)
        report.apply_item(SyncItemKind.EXIT, exit_item.entry_id, store)
    return report


def store_entry(
    db: Session, uploader: User, item: QueuedEntry | MalformedItem, now: datetime
) -> Entry:
    if isinstance(item, MalformedItem):
        raise InvalidInputError(CommonErrorCode.INVALID_INPUT, f"entry id={item.id} is malformed")
    if entry := find_repeated_create(db, Entry, item.id, Entry.estate_id == uploader.estate_id):
        return entry
    guard = get_entry_guard(db, uploader, item.guard_id)
    item.in_at = min(item.in_at, now)
    if isinstance(item, QueuedManualEntry):
        return store_manual_entry(db, uploader, item, now)
    return store_invite_entry(db, uploader, guard, item, now)


def get_entry_guard(db: Session, uploader: User, guard_id: UUID) -> User:
    if guard_id == uploader.id:
        return uploader
    # The queue outlives a sign-out, so its author can be another guard, even a suspended one.
    is_estate_guard = (User.estate_id == uploader.estate_id) & (User.role == Role.GUARD)
    return get_record(db, User, guard_id, is_estate_guard)


def store_invite_entry(
    db: Session, uploader: User, guard: User, item: QueuedInviteEntry, now: datetime
) -> Entry:
    invite = entries.lock_invite(db, uploader, item.invite_id)
    conflict = entry_flags.find_conflict(db, invite, item.in_at)
    conflict = conflict or entry_flags.find_clock_conflict(db, invite, item, now)
    entry = entries.add_invite_entry(db, guard, invite, item, item.in_at, now)
    entry.uploader_id = uploader.id
    if conflict:
        entry.flag_reason, entry.conflict_at, entry.conflict_guard_id = conflict
        entry_notifications.notify_flagged_entry(db, invite, entry, now)
    entry_notifications.notify_arrival(db, invite, entry, uploader.estate.zone, now)
    return entry


def store_manual_entry(
    db: Session, uploader: User, item: QueuedManualEntry, now: datetime
) -> Entry:
    entry = Entry(
        **item.model_dump(exclude={"plate"}),
        plate=item.plate or None,
        estate_id=uploader.estate_id,
        household_id=get_household_id(db, uploader.estate_id, item.unit_id, item.in_at),
        uploader_id=uploader.id,
        flag_reason=FlagReason.MANUAL,
        created_at=now,
    )
    db.add(entry)
    entry_notifications.notify_manual_entry(db, entry, uploader.estate.zone, now)
    return entry


def get_household_id(db: Session, estate_id: UUID, unit_id: UUID, instant: datetime) -> UUID:
    """Return the unit's household at `instant`, which a move-out can have ended since."""
    household_id = db.scalar(
        select(Household.id)
        .filter_by(estate_id=estate_id, unit_id=unit_id)
        .where(or_(Household.ended_at.is_(None), Household.ended_at > instant))
        .order_by(Household.ended_at.nulls_last())
        .limit(1)
    )
    if household_id is None:
        raise NotFoundError(f"Unit id={unit_id} was not found")
    return household_id


def store_exit(
    db: Session, uploader: User, item: QueuedExit | MalformedItem, now: datetime
) -> Entry:
    if isinstance(item, MalformedItem):
        message = f"exit of entryId={item.entry_id} is malformed"
        raise InvalidInputError(CommonErrorCode.INVALID_INPUT, message)
    return entries.record_exit(db, uploader, item.entry_id, min(item.out_at, now))
