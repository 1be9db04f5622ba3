from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from gatepost.models.shifts import MAX_SHIFT_DURATION, Shift


def build_active_filter(now: datetime) -> ColumnElement[bool]:
    return Shift.ended_at.is_(None) & (Shift.created_at > now - MAX_SHIFT_DURATION)


def find_active_shift(db: Session, guard_id: UUID, now: datetime) -> Shift | None:
    return db.scalar(select(Shift).where(Shift.guard_id == guard_id, build_active_filter(now)))


def is_on_duty(db: Session, guard_id: UUID, now: datetime) -> bool:
    return find_active_shift(db, guard_id, now) is not None
