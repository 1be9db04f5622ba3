"""Counts of the records that are still open at the end of a shift."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session

from gatepost.models.entries import Entry
from gatepost.models.users import User
from gatepost.schemas.shifts import HandoverResponse
from gatepost.services import emergency_alerts, parcels

# An older entry without an exit is listed as "Exit not recorded".
MAX_VISIT_DURATION = timedelta(hours=24)


def select_inside_count(estate_id: UUID, now: datetime) -> Select[int]:
    return select(func.count()).where(
        Entry.estate_id == estate_id,
        Entry.out_at.is_(None),
        Entry.in_at >= now - MAX_VISIT_DURATION,
    )


def get_handover(db: Session, guard: User, now: datetime) -> HandoverResponse:
    counts = select(
        select_inside_count(guard.estate_id, now).label("visitor_count"),
        parcels.select_held_parcel_count(guard).label("parcel_count"),
        emergency_alerts.select_open_alert_count(guard).label("alert_count"),
    )
    return HandoverResponse.model_validate(db.execute(counts).one())
