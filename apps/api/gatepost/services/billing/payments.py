import secrets
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from gatepost.core.pagination import Page, fetch_page
from gatepost.models.charges import Charge, ChargeStatus
from gatepost.models.estates import Estate
from gatepost.models.payments import Payment, PaymentMethod, PaymentStatus
from gatepost.models.users import User
from gatepost.schemas.payments import CreatePaymentRequest, PaymentQuery
from gatepost.services.billing.charges import build_billing_scope, lock_charge
from gatepost.services.records import get_record

# Crockford's Base32, which omits the letters that are read as digits.
REFERENCE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"


def generate_reference() -> str:
    groups = ("".join(secrets.choice(REFERENCE_ALPHABET) for _ in range(4)) for _ in range(3))
    return f"GP-{'-'.join(groups)}"


def build_payment(
    payment_id: UUID, charge: Charge, estate: Estate, method: PaymentMethod, now: datetime
) -> Payment:
    """Return an unsaved payment of the charge's full amount."""
    return Payment(
        id=payment_id,
        estate_id=charge.estate_id,
        household_id=charge.household_id,
        unit_id=charge.unit_id,
        unit_label=charge.unit_label,
        charge_id=charge.id,
        charge_title=charge.title,
        charge_due_date=charge.due_date,
        method=method,
        status=PaymentStatus.INITIATED,
        amount_minor=charge.amount_minor,
        currency=estate.currency,
        currency_exponent=estate.currency_exponent,
        reference=generate_reference(),
        created_at=now,
    )


def initiate_payment(
    db: Session, payer: User, request: CreatePaymentRequest, method: PaymentMethod, now: datetime
) -> Payment:
    """Start the one attempt that an unpaid charge may have open, and make the charge pending."""
    charge = lock_charge(db, payer, request.charge_id, ChargeStatus.UNPAID)
    charge.status = ChargeStatus.PENDING
    payment = build_payment(request.id, charge, payer.estate, method, now)
    payment.payer_id = payer.id
    db.add(payment)
    return payment


def list_payments(db: Session, user: User, query: PaymentQuery) -> Page[Payment]:
    statement = select(Payment).where(build_billing_scope(Payment, user))
    if query.charge_id:
        statement = statement.where(Payment.charge_id == query.charge_id)
    if query.household_id:
        statement = statement.where(Payment.household_id == query.household_id)
    if query.needs_manager:
        statement = statement.where(Payment.needs_manager)
    if not query.includes_abandoned:
        statement = statement.where(Payment.status != PaymentStatus.ABANDONED)
    return fetch_page(db, statement, [Payment.created_at, Payment.id], query, descending=True)


def get_payment(db: Session, user: User, payment_id: UUID) -> Payment:
    return get_record(db, Payment, payment_id, build_billing_scope(Payment, user))
