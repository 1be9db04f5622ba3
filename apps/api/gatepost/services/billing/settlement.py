"""The state transitions of a payment and its charge, for every payment method.

A caller locks both rows with `lock_payment_charge` before it applies a transition.
"""

from datetime import datetime

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from gatepost.models.charges import Charge, ChargeStatus
from gatepost.models.estates import Estate
from gatepost.models.payments import Payment, PaymentReviewReason, PaymentStatus
from gatepost.services.billing.notifications import notify_household, notify_managers
from gatepost.services.records import acquire_advisory_lock, lock_record

LATEST_RECEIPT_NUMBER = select(func.max(Payment.receipt_number)).where(
    Payment.estate_id == bindparam("estate_id")
)


def lock_payment_charge(db: Session, payment: Payment) -> Charge:
    """Lock the charge and then `payment`, which is reloaded. Return the charge."""
    charge = lock_record(db, Charge, payment.charge_id)
    lock_record(db, Payment, payment.id)
    return charge


def apply_success(db: Session, charge: Charge, payment: Payment, now: datetime) -> None:
    """Store received money: it either settles the charge or goes to the managers' review."""
    review_reason = find_review_reason(charge, payment, db.get_one(Estate, charge.estate_id))
    if review_reason is None:
        payment.receipt_number = reserve_receipt_number(db, payment)
        charge.status = ChargeStatus.PAID
        charge.paid_at, charge.payment_ref = now, payment.reference
    else:
        release_charge(charge, payment)
    payment.status = PaymentStatus.SUCCESS
    payment.paid_at, payment.review_reason = now, review_reason
    payment.needs_manager = review_reason is not None
    db.add(payment)
    db.flush()
    if review_reason is None:
        notify_household(db, payment, f"Payment received: receipt {payment.receipt_number:06}", now)
    else:
        notify_household(db, payment, "The office is reviewing your payment", now)
        notify_managers(db, payment, "A payment needs your review", now)


def find_review_reason(
    charge: Charge, payment: Payment, estate: Estate
) -> PaymentReviewReason | None:
    if payment.currency != estate.currency:
        return PaymentReviewReason.WRONG_CURRENCY
    if payment.amount_minor != charge.amount_minor:
        return PaymentReviewReason.WRONG_AMOUNT
    if charge.status is ChargeStatus.PAID:
        return PaymentReviewReason.CHARGE_ALREADY_PAID
    if charge.status is ChargeStatus.VOID:
        return PaymentReviewReason.CHARGE_VOID
    return None


def reserve_receipt_number(db: Session, payment: Payment) -> int:
    # A database sequence would leave gaps, and would be shared by all estates.
    acquire_advisory_lock(db, f"receipt_number:{payment.estate_id}")
    return (db.scalar(LATEST_RECEIPT_NUMBER, {"estate_id": payment.estate_id}) or 0) + 1


def end_attempt(charge: Charge, payment: Payment, status: PaymentStatus) -> None:
    """Set the `status` of `payment` to failed, abandoned or reversed, and release its charge."""
    release_charge(charge, payment)
    payment.status, payment.needs_manager = status, False


def release_charge(charge: Charge, payment: Payment) -> None:
    """Make the charge unpaid if `payment` is the attempt that keeps it pending."""
    if payment.status is PaymentStatus.INITIATED and charge.status is ChargeStatus.PENDING:
        charge.status = ChargeStatus.UNPAID


def apply_reversal(db: Session, charge: Charge, payment: Payment, now: datetime) -> None:
    if payment.settles_charge:
        has_open_attempt = find_initiated_payment(db, charge) is not None
        charge.status = ChargeStatus.PENDING if has_open_attempt else ChargeStatus.UNPAID
        charge.paid_at, charge.payment_ref = None, None
    end_attempt(charge, payment, PaymentStatus.REVERSED)
    notify_household(db, payment, "A payment was reversed", now)


def find_initiated_payment(db: Session, charge: Charge) -> Payment | None:
    if charge.status is ChargeStatus.UNPAID:
        return None
    return db.scalar(select(Payment).filter_by(charge_id=charge.id, status=PaymentStatus.INITIATED))
