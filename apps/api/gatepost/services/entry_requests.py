"""Creation and reads of entry requests."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from gatepost.core.errors import ConflictError
from gatepost.core.pagination import Page, fetch_page
from gatepost.models.entry_requests import CALL_TIMEOUT, EntryRequest, EntryRequestStatus
from gatepost.models.notifications import NotificationCategory
from gatepost.models.outbox import Priority
from gatepost.models.users import Role, User, UserStatus
from gatepost.schemas.base import PageQuery
from gatepost.schemas.entry_requests import (
    CreateEntryRequestBody,
    EntryRequestErrorCode,
    HouseholdContact,
)
from gatepost.services import photos, units
from gatepost.services.notifications import Audience, NotificationDraft, notify_users
from gatepost.services.records import find_repeated_create, get_record, lock_record

# A longer history would give guards the visitor log, which is private to each household.
GUARD_HISTORY = timedelta(hours=24)
UNANSWERED_STATUSES = (EntryRequestStatus.PENDING, EntryRequestStatus.TIMED_OUT)


def build_read_scope(user: User, now: datetime) -> ColumnElement[bool]:
    if user.role is Role.RESIDENT:
        return EntryRequest.household_id == user.household_id
    is_in_estate = EntryRequest.estate_id == user.estate_id
    if user.role is Role.MANAGER:
        return is_in_estate
    return is_in_estate & (EntryRequest.created_at > now - GUARD_HISTORY)


def create_entry_request(
    db: Session, guard: User, body: CreateEntryRequestBody, now: datetime
) -> EntryRequest:
    if stored := find_repeated_create(db, EntryRequest, body.id, build_read_scope(guard, now)):
        return stored
    # The lock serializes creation with a move-out, which cancels the household's requests.
    unit = units.lock_unit(db, guard.estate_id, body.unit_id)
    if (household_id := units.find_occupied_household_id(db, unit)) is None:
        raise ConflictError(
            EntryRequestErrorCode.UNIT_HAS_NO_RESIDENTS,
            f"unit_id={body.unit_id} has no verified resident",
            field="unitId",
        )
    if body.photo_id:
        photos.attach_photos(db, guard, [body.photo_id], EntryRequest.record_type, body.id)
    entry_request = EntryRequest(
        id=body.id,
        estate_id=guard.estate_id,
        household_id=household_id,
        unit_id=unit.id,
        unit_label=unit.label,
        guard_id=guard.id,
        guard_name=guard.name,
        answered_by_name=None,
        photo_ids=[body.photo_id] if body.photo_id else [],
        visitor_name=body.visitor_name,
        visitor_kind=body.visitor_kind,
        plate=body.plate or None,
        note=body.note or None,
        created_at=now,
    )
    db.add(entry_request)
    notify_household(db, entry_request, f"{body.visitor_name} is at the gate", now)
    return entry_request


def notify_household(db: Session, entry_request: EntryRequest, title: str, now: datetime) -> None:
    details = [entry_request.visitor_kind.capitalize(), entry_request.plate, entry_request.note]
    draft = NotificationDraft(
        NotificationCategory.ENTRY_REQUESTS,
        title,
        body=" · ".join(filter(None, details)),
        link=f"/entry-requests/{entry_request.id}",
        actor_id=entry_request.guard_id,
        source_id=entry_request.id,
        priority=Priority.URGENT,
        lifetime=entry_request.expires_at - now,
    )
    notify_users(db, Audience(household_id=entry_request.household_id), draft, now)


def replace_photo(
    db: Session, guard: User, request_id: UUID, photo_id: UUID, now: datetime
) -> EntryRequest:
    """Set the photo of a request that `guard` sent while the photo was still uploading."""
    is_own_request = build_read_scope(guard, now) & (EntryRequest.guard_id == guard.id)
    entry_request = lock_record(db, EntryRequest, request_id, is_own_request)
    photos.detach_photos(db, EntryRequest, EntryRequest.id == request_id)
    photos.attach_photos(db, guard, [photo_id], EntryRequest.record_type, request_id)
    db.expire(entry_request, ["photo_ids"])
    return entry_request


def get_entry_request(db: Session, user: User, request_id: UUID, now: datetime) -> EntryRequest:
    return get_record(db, EntryRequest, request_id, build_read_scope(user, now))


def list_entry_requests(
    db: Session, user: User, query: PageQuery, now: datetime
) -> Page[EntryRequest]:
    statement = select(EntryRequest).where(build_read_scope(user, now))
    sort_columns = [EntryRequest.created_at, EntryRequest.id]
    return fetch_page(db, statement, sort_columns, query, descending=True)


def list_recent_requests(db: Session, user: User, now: datetime) -> Sequence[EntryRequest]:
    """Return the requests whose visitor can still be at the gate, oldest first."""
    is_recent = EntryRequest.created_at > now - CALL_TIMEOUT
    statement = select(EntryRequest).where(build_read_scope(user, now), is_recent)
    return db.scalars(statement.order_by(EntryRequest.created_at, EntryRequest.id)).all()


def list_pending_requests(db: Session, user: User, now: datetime) -> list[EntryRequest]:
    return [
        entry_request
        for entry_request in list_recent_requests(db, user, now)
        if entry_request.get_status(now) is EntryRequestStatus.PENDING
    ]


def list_contacts(
    db: Session, guard: User, request_id: UUID, now: datetime
) -> list[HouseholdContact]:
    """Return the household's numbers, which a guard sees only for an unanswered request."""
    entry_request = get_entry_request(db, guard, request_id, now)
    is_in_call_window = entry_request.callable_from <= now < entry_request.callable_until
    if not is_in_call_window or entry_request.get_status(now) not in UNANSWERED_STATUSES:
        raise ConflictError(
            EntryRequestErrorCode.CONTACTS_UNAVAILABLE,
            f"request_id={request_id} is answered, cancelled or outside its call window",
        )
    contacts = select(User.id, User.name, User.phone).where(
        User.household_id == entry_request.household_id,
        User.status == UserStatus.VERIFIED,
        User.phone.is_not(None),
    )
    rows = db.execute(contacts.order_by(User.name_key))
    return [HouseholdContact.model_validate(row) for row in rows]
