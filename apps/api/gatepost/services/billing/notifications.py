from datetime import datetime

from sqlalchemy.orm import Session

from gatepost.core.money import format_money
from gatepost.models.charges import ChargeBatch
from gatepost.models.estates import Estate
from gatepost.models.notifications import NotificationCategory
from gatepost.models.payments import Payment
from gatepost.models.users import Role
from gatepost.services.billing.charges import get_single_charge
from gatepost.services.broadcasts import queue_broadcast
from gatepost.services.notifications import Audience, NotificationDraft, notify_users


def notify_new_charge(db: Session, batch: ChargeBatch, now: datetime) -> None:
    amount = db.get_one(Estate, batch.estate_id).format_amount(batch.amount_minor)
    draft = NotificationDraft(
        NotificationCategory.PAYMENTS,
        title=f"New charge: {batch.title}",
        body=f"{amount} is due on {batch.due_date.day} {batch.due_date:%B %Y}.",
        link="/payments",
    )
    if batch.unit_id:
        household_id = get_single_charge(db, batch).household_id
        notify_users(db, Audience(household_id=household_id), draft, now)
    else:
        queue_broadcast(db, batch.estate_id, draft, now)


def describe_payment(db: Session, payment: Payment) -> str:
    country = db.get_one(Estate, payment.estate_id).country
    amount = format_money(
        payment.amount_minor, payment.currency, payment.currency_exponent, country
    )
    return f"{amount} for {payment.charge_title} · {payment.unit_label}"


def build_payment_draft(db: Session, payment: Payment, title: str) -> NotificationDraft:
    return NotificationDraft(
        NotificationCategory.PAYMENTS,
        title=title,
        body=f"{describe_payment(db, payment)}. Reference {payment.reference}.",
        link=f"/payments/{payment.id}",
        sends_email=True,
    )


def notify_household(db: Session, payment: Payment, title: str, now: datetime) -> None:
    household = Audience(household_id=payment.household_id)
    notify_users(db, household, build_payment_draft(db, payment, title), now)


def notify_managers(db: Session, payment: Payment, title: str, now: datetime) -> None:
    managers = Audience(estate_id=payment.estate_id, roles=[Role.MANAGER])
    notify_users(db, managers, build_payment_draft(db, payment, title), now)
