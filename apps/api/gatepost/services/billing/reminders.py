from datetime import datetime, timedelta

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from gatepost.models.charges import Charge, ChargeStatus
from gatepost.models.estates import Estate
from gatepost.models.notifications import NotificationCategory
from gatepost.models.outbox import Priority
from gatepost.services.notifications import Audience, NotificationDraft, notify_audiences

SENDING_START_HOUR = 9
REMINDER_LEAD_DAYS = 3


def list_estates_in_sending_hours(db: Session, now: datetime) -> list[Estate]:
    estates = db.scalars(select(Estate))
    return [estate for estate in estates if now.astimezone(estate.zone).hour >= SENDING_START_HOUR]


def send_due_reminders(db: Session, estate: Estate, now: datetime) -> int:
    """Send those of today's reminders that have not been sent, and return their count."""
    today = estate.get_local_date(now)
    due_texts = {
        today: "today",
        today + timedelta(days=REMINDER_LEAD_DAYS): f"in {REMINDER_LEAD_DAYS} days",
    }
    # The update claims each reminder, so a concurrent run finds nothing to send.
    charges = db.execute(
        update(Charge)
        .filter_by(estate_id=estate.id, status=ChargeStatus.UNPAID)
        .where(Charge.due_date.in_(due_texts), Charge.last_reminder_date.is_distinct_from(today))
        .values(last_reminder_date=today)
        .returning(Charge.household_id, Charge.title, Charge.amount_minor, Charge.due_date)
    )
    deliveries = [
        (
            Audience(household_id=household_id),
            NotificationDraft(
                NotificationCategory.PAYMENTS,
                title=f"Due {due_texts[due_date]}: {title}",
                body=(
                    f"{estate.format_amount(amount_minor)} is due to {estate.name} "
                    f"on {due_date.day} {due_date:%B}. You can pay in Gatepost."
                ),
                link="/payments",
                priority=Priority.BULK,
                sends_email=True,
            ),
        )
        for household_id, title, amount_minor, due_date in charges
    ]
    notify_audiences(db, deliveries, now)
    return len(deliveries)
