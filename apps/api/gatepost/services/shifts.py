from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select, update
from sqlalchemy.orm import Session

from gatepost.core.pagination import Page, fetch_page
from gatepost.models.shifts import MAX_SHIFT_DURATION, Shift
from gatepost.models.users import User
from gatepost.schemas.base import PageQuery
from gatepost.services import users
from gatepost.services.records import acquire_advisory_lock, find_repeated_create, get_record


def build_active_filter(now: datetime) -> ColumnElement[bool]:
    return Shift.ended_at.is_(None) & (Shift.created_at > now - MAX_SHIFT_DURATION)


def find_active_shift(db: Session, guard_id: UUID, now: datetime) -> Shift | None:
    return db.scalar(select(Shift).where(Shift.guard_id == guard_id, build_active_filter(now)))


def is_on_duty(db: Session, guard_id: UUID, now: datetime) -> bool:
    return find_active_shift(db, guard_id, now) is not None


def list_active_shifts(db: Session, user: User, query: PageQuery, now: datetime) -> Page[Shift]:
    statement = select(Shift).where(Shift.estate_id == user.estate_id, build_active_filter(now))
    return fetch_page(db, statement, [Shift.created_at, Shift.id], query, descending=True)


def start_shift(db: Session, guard: User, shift_id: UUID, now: datetime) -> Shift:
    """Start a shift, or return the one that `guard` already has."""
    if shift := find_repeated_create(db, Shift, shift_id, Shift.guard_id == guard.id):
        return shift
    # A suspension must either see this shift and end it, or prevent it.
    users.lock_membership(db, guard)
    acquire_advisory_lock(db, f"shifts:{guard.id}")
    if shift := find_active_shift(db, guard.id, now):
        return shift
    # An expired shift has no `ended_at` yet, and a guard may have only one such row.
    end_guard_shift(db, guard.id, now)
    shift = Shift(id=shift_id, estate_id=guard.estate_id, guard_id=guard.id, created_at=now)
    db.add(shift)
    return shift


def end_shift(db: Session, guard: User, shift_id: UUID, now: datetime) -> Shift:
    shift = get_record(db, Shift, shift_id, Shift.guard_id == guard.id)
    end_open_shifts(db, Shift.id == shift.id, now)
    return shift


def end_guard_shift(db: Session, guard_id: UUID, now: datetime) -> None:
    end_open_shifts(db, Shift.guard_id == guard_id, now)


def end_open_shifts(db: Session, scope: ColumnElement[bool], now: datetime) -> None:
    ended_at = func.least(now, Shift.created_at + MAX_SHIFT_DURATION)
    db.execute(update(Shift).where(scope, Shift.ended_at.is_(None)).values(ended_at=ended_at))


def delete_past_shifts(db: Session, estate_id: UUID, cutoff: datetime) -> None:
    db.execute(delete(Shift).where(Shift.estate_id == estate_id, Shift.created_at <= cutoff))
