"""What the next guard inherits at the end of a shift."""

from datetime import datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from gatepost.models.entries import Entry
from gatepost.models.users import User
from gatepost.schemas.shifts import HandoverResponse
from gatepost.services import emergency_alerts, parcels


def get_handover(db: Session, guard: User, now: datetime) -> HandoverResponse:
    visitor_count = select(func.count()).where(
        Entry.estate_id == guard.estate_id,
        Entry.out_at.is_(None),
        Entry.in_at >= now - timedelta(hours=24),
    )
    counts = select(
        visitor_count.label("visitor_count"),
        parcels.select_held_parcel_count(guard).label("parcel_count"),
        emergency_alerts.select_open_alert_count(guard).label("alert_count"),
    )
    return HandoverResponse.model_validate(db.execute(counts).one())
