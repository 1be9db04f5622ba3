"""Transitions of a pending entry request. Each locks the row, so only the first applies."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from gatepost.core.errors import CommonErrorCode, ConflictError, InvalidInputError
from gatepost.models.entries import Entry, EntryMethod
from gatepost.models.entry_requests import (
    ENTRY_REQUEST_TIMEOUT,
    REMINDER_DELAY,
    EntryRequest,
    EntryRequestStatus,
)
from gatepost.models.invites import VisitorKind
from gatepost.models.notifications import NotificationCategory
from gatepost.models.outbox import Priority
from gatepost.models.users import User
from gatepost.schemas.entry_requests import EntryRequestAnswer, EntryRequestErrorCode
from gatepost.services import inbox, users
from gatepost.services.entry_requests import build_read_scope, notify_household
from gatepost.services.notifications import Audience, NotificationDraft, notify_users
from gatepost.services.records import lock_record


def answer_request(
    db: Session, resident: User, request_id: UUID, answer: EntryRequestAnswer, now: datetime
) -> tuple[EntryRequest, Entry | None]:
    """Store the household's first answer, and the entry if it is an approval."""
    users.lock_membership(db, resident)
    entry_request = lock_pending_request(db, resident, request_id, now)
    is_approval = answer.status is EntryRequestStatus.APPROVED
    is_delivery = entry_request.visitor_kind is VisitorKind.DELIVERY
    if answer.leave_at_gate and (is_approval or not is_delivery):
        raise InvalidInputError(
            CommonErrorCode.INVALID_INPUT,
            "leaveAtGate requires status=declined and visitorKind=delivery",
            field="leaveAtGate",
        )
    resolve_request(db, entry_request, answer.status, now)
    entry_request.answered_by, entry_request.answered_by_name = resident.id, resident.name
    entry_request.leave_at_gate = answer.leave_at_gate
    notify_guard(db, entry_request, now)
    return entry_request, record_approved_entry(db, entry_request, now) if is_approval else None


def cancel_request(db: Session, guard: User, request_id: UUID, now: datetime) -> EntryRequest:
    entry_request = lock_pending_request(db, guard, request_id, now)
    resolve_request(db, entry_request, EntryRequestStatus.CANCELLED, now)
    return entry_request


def cancel_household_requests(
    db: Session, household_id: UUID, now: datetime
) -> Sequence[EntryRequest]:
    """Cancel and return the pending requests of a household that has ended."""
    unresolved = select(EntryRequest).filter_by(household_id=household_id, resolved_at=None)
    pending = unresolved.where(~build_expiry_filter(now)).with_for_update(of=EntryRequest)
    pending_requests = db.scalars(pending).all()
    for entry_request in pending_requests:
        resolve_request(db, entry_request, EntryRequestStatus.CANCELLED, now)
    return pending_requests


def remind_households(db: Session, now: datetime) -> Sequence[EntryRequest]:
    """Notify once more each household that has not answered within `REMINDER_DELAY`."""
    is_due = EntryRequest.reminded_at.is_(None) & (EntryRequest.created_at <= now - REMINDER_DELAY)
    due_requests = lock_unresolved_requests(db, is_due & ~build_expiry_filter(now))
    for entry_request in due_requests:
        entry_request.reminded_at = now
        inbox.mark_source_read(db, NotificationCategory.ENTRY_REQUESTS, entry_request.id, now)
        notify_household(db, entry_request, f"{entry_request.visitor_name} is still waiting", now)
    return due_requests


def store_timeouts(db: Session, now: datetime) -> Sequence[EntryRequest]:
    expired_requests = lock_unresolved_requests(db, build_expiry_filter(now))
    for entry_request in expired_requests:
        entry_request.outcome = EntryRequestStatus.TIMED_OUT
        entry_request.resolved_at = entry_request.expires_at
    return expired_requests


def build_expiry_filter(now: datetime) -> ColumnElement[bool]:
    return EntryRequest.created_at <= now - ENTRY_REQUEST_TIMEOUT


def lock_unresolved_requests(db: Session, is_due: ColumnElement[bool]) -> Sequence[EntryRequest]:
    statement = select(EntryRequest).where(EntryRequest.resolved_at.is_(None), is_due)
    # A locked row is being answered, or is handled by another run of the task.
    return db.scalars(statement.with_for_update(of=EntryRequest, skip_locked=True)).all()


def lock_pending_request(db: Session, user: User, request_id: UUID, now: datetime) -> EntryRequest:
    entry_request = lock_record(db, EntryRequest, request_id, build_read_scope(user, now))
    if (status := entry_request.get_status(now)) is not EntryRequestStatus.PENDING:
        raise ConflictError(
            EntryRequestErrorCode.ENTRY_REQUEST_RESOLVED,
            f"request_id={request_id} has status={status}; expected pending",
        )
    return entry_request


def resolve_request(
    db: Session, entry_request: EntryRequest, outcome: EntryRequestStatus, now: datetime
) -> None:
    # This also drops the undelivered pushes. Deleting them would wait for a slow PushSender.
    inbox.mark_source_read(db, NotificationCategory.ENTRY_REQUESTS, entry_request.id, now)
    entry_request.outcome = outcome
    entry_request.resolved_at = now


def record_approved_entry(db: Session, entry_request: EntryRequest, now: datetime) -> Entry:
    entry = Entry(
        estate_id=entry_request.estate_id,
        household_id=entry_request.household_id,
        unit_id=entry_request.unit_id,
        request_id=entry_request.id,
        guard_id=entry_request.guard_id,
        visitor_name=entry_request.visitor_name,
        visitor_kind=entry_request.visitor_kind,
        plate=entry_request.plate,
        method=EntryMethod.APPROVAL,
        in_at=now,
        created_at=now,
    )
    db.add(entry)
    return entry


def notify_guard(db: Session, entry_request: EntryRequest, now: datetime) -> None:
    """Push the answer to the guard, whose phone can have locked during the wait."""
    status = entry_request.get_status(now)
    draft = NotificationDraft(
        NotificationCategory.VISITORS,
        title="Keep it at the gate" if entry_request.leave_at_gate else status.capitalize(),
        body=f"{entry_request.visitor_name} · {entry_request.unit_label}",
        link="/requests",
        source_id=entry_request.id,
        priority=Priority.URGENT,
        lifetime=ENTRY_REQUEST_TIMEOUT,
    )
    notify_users(db, Audience(user_ids=[entry_request.guard_id]), draft, now)
