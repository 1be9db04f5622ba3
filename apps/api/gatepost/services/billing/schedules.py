from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from gatepost.core.pagination import Page, fetch_page
from gatepost.models.charges import ChargeBatch, ChargeSchedule
from gatepost.models.estates import Estate
from gatepost.models.users import User
from gatepost.schemas.base import PageQuery
from gatepost.services.billing.batches import issue_batch
from gatepost.services.records import lock_record

ISSUE_LEAD_TIME = timedelta(days=14)


def list_schedules(db: Session, manager: User, query: PageQuery) -> Page[ChargeSchedule]:
    statement = select(ChargeSchedule).filter_by(estate_id=manager.estate_id, cancelled_at=None)
    return fetch_page(db, statement, [ChargeSchedule.next_due_date, ChargeSchedule.id], query)


def cancel_schedule(db: Session, manager: User, schedule_id: UUID, now: datetime) -> ChargeSchedule:
    in_estate = ChargeSchedule.estate_id == manager.estate_id
    schedule = lock_record(db, ChargeSchedule, schedule_id, in_estate)
    schedule.cancelled_at = schedule.cancelled_at or now
    return schedule


def issue_next_batch(db: Session, estate: Estate, now: datetime) -> ChargeBatch | None:
    """Issue one period that is due within `ISSUE_LEAD_TIME`. Return None when there is none."""
    schedule = db.scalar(
        select(ChargeSchedule)
        .filter_by(estate_id=estate.id, cancelled_at=None)
        .where(ChargeSchedule.next_due_date <= estate.get_local_date(now) + ISSUE_LEAD_TIME)
        .limit(1)
        .with_for_update(of=ChargeSchedule, skip_locked=True)
        .execution_options(populate_existing=True)
    )
    if schedule is None:
        return None
    batch = ChargeBatch(
        **schedule.get_template_fields(),
        schedule_id=schedule.id,
        due_date=schedule.next_due_date,
        created_at=now,
    )
    schedule.advance_due_date()
    issue_batch(db, batch, now)
    return batch
