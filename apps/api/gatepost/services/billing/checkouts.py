"""Payments through the gateway. No function here holds a row lock while it calls the gateway."""

import logging
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from gatepost.integrations.payment_gateway import (
    CheckoutRequest,
    GatewayStatus,
    PaymentGateway,
    Verification,
)
from gatepost.models.payments import Payment, PaymentMethod, PaymentStatus
from gatepost.models.users import User
from gatepost.schemas.estate_setup import CURRENCY_EXPONENTS
from gatepost.schemas.payments import CreatePaymentRequest
from gatepost.services.billing import payments, settlement
from gatepost.services.billing.charges import build_billing_scope
from gatepost.services.billing.notifications import notify_managers
from gatepost.services.records import find_repeated_create, get_record

logger = logging.getLogger(__name__)

CHECKOUT_TIMEOUT = timedelta(minutes=30)
RECHECK_PERIOD = timedelta(hours=72)
MIN_RECHECK_DELAY = timedelta(minutes=1)
RECHECK_BACKOFF_RATIO = 0.5

IS_CHECKOUT = Payment.method == PaymentMethod.CHECKOUT


def create_checkout(
    db: Session, payer: User, request: CreatePaymentRequest, now: datetime
) -> Payment:
    is_own = Payment.payer_id.is_not_distinct_from(payer.id)
    if payment := find_repeated_create(db, Payment, request.id, is_own, IS_CHECKOUT):
        return payment
    payment = payments.initiate_payment(db, payer, request, PaymentMethod.CHECKOUT, now)
    payment.next_check_at = now + MIN_RECHECK_DELAY
    return payment


def start_checkout(
    db: Session, gateway: PaymentGateway, payment: Payment, payer: User, return_url: str
) -> bool:
    """Get the payment page of a committed payment. Return False if the gateway gave none."""
    request = CheckoutRequest(
        estate_id=str(payment.estate_id),
        reference=payment.reference,
        amount_minor=payment.amount_minor,
        currency=payment.currency,
        description=f"{payment.charge_title} · {payer.unit_label}",
        payer_email=payer.email,
        return_url=return_url,
    )
    try:
        payment.checkout_url = gateway.start_checkout(request)
    # An operator's gateway can raise any exception type.
    except Exception as error:
        logger.warning("checkout failed: payment_id=%s error=%s", payment.id, type(error).__name__)
        discard_unstarted_checkout(db, payment)
        return False
    return True


def discard_unstarted_checkout(db: Session, payment: Payment) -> None:
    """Delete a payment without a `checkout_url`, so that the client can retry with its id."""
    charge = settlement.lock_payment_charge(db, payment)
    if payment.status is PaymentStatus.INITIATED and payment.checkout_url is None:
        settlement.end_attempt(charge, payment, PaymentStatus.FAILED)
        db.delete(payment)


def get_checkout(db: Session, user: User, payment_id: UUID) -> Payment:
    return get_record(db, Payment, payment_id, build_billing_scope(Payment, user), IS_CHECKOUT)


def find_checkout(db: Session, reference: str) -> Payment | None:
    return db.scalar(select(Payment).where(Payment.reference == reference, IS_CHECKOUT))


def close_checkout(db: Session, payer: User, payment_id: UUID) -> Payment:
    is_own = build_billing_scope(Payment, payer) & (Payment.payer_id == payer.id)
    payment = get_record(db, Payment, payment_id, is_own, IS_CHECKOUT)
    payment.is_checkout_closed = True
    return payment


def fetch_verification(gateway: PaymentGateway | None, payment: Payment) -> Verification | None:
    """Return the gateway's verification, or None when it is absent or unreachable."""
    try:
        return gateway.verify_payment(payment.reference) if gateway else None
    # An operator's gateway can raise any exception type.
    except Exception as error:
        logger.warning("verify failed: payment_id=%s error=%s", payment.id, type(error).__name__)
        return None


def settle_checkout(
    db: Session, payment: Payment, verification: Verification | None, now: datetime
) -> None:
    """Apply `verification` to `payment`. A repeated or outdated one has no effect."""
    charge = settlement.lock_payment_charge(db, payment)
    gateway_status = verification.status if verification else None
    if payment.status is PaymentStatus.REVERSED:
        return
    if gateway_status is GatewayStatus.REVERSED:
        settlement.apply_reversal(db, charge, payment, now)
        notify_managers(db, payment, "The payment provider reversed a payment", now)
    elif payment.status is PaymentStatus.SUCCESS:
        return
    elif verification and gateway_status is GatewayStatus.SUCCESS:
        store_received_amount(payment, verification)
        settlement.apply_success(db, charge, payment, now)
    elif payment.status is PaymentStatus.INITIATED:
        if gateway_status is GatewayStatus.FAILED:
            settlement.end_attempt(charge, payment, PaymentStatus.FAILED)
        elif is_abandoned(payment, gateway_status, now):
            settlement.end_attempt(charge, payment, PaymentStatus.ABANDONED)
        elif now - payment.created_at >= CHECKOUT_TIMEOUT:
            payment.is_checkout_closed = True


def store_received_amount(payment: Payment, verification: Verification) -> None:
    payment.amount_minor = verification.amount_minor
    if (currency := verification.currency.upper()) != payment.currency:
        payment.currency = currency
        payment.currency_exponent = CURRENCY_EXPONENTS.get(currency, 0)


def is_abandoned(payment: Payment, gateway_status: GatewayStatus | None, now: datetime) -> bool:
    age = now - payment.created_at
    if gateway_status is not GatewayStatus.PROCESSING and not payment.is_checkout_closed:
        return age >= CHECKOUT_TIMEOUT
    # Releasing a charge while its payment is being confirmed would allow a second payment.
    return gateway_status is GatewayStatus.NOT_COMPLETED or age >= RECHECK_PERIOD


def claim_due_checkout(db: Session, now: datetime) -> Payment | None:
    """Return a payment that is due for verification, with its following check scheduled."""
    payment = db.scalar(
        select(Payment)
        .where(Payment.next_check_at <= now)
        .order_by(Payment.next_check_at)
        .limit(1)
        .with_for_update(of=Payment, skip_locked=True)
    )
    if payment:
        payment.next_check_at = get_next_check_time(payment.created_at, now)
    return payment


def get_next_check_time(created_at: datetime, now: datetime) -> datetime | None:
    """Back off with the payment's age, but check at each of the two deadlines."""
    delay = max(MIN_RECHECK_DELAY, (now - created_at) * RECHECK_BACKOFF_RATIO)
    for deadline in (created_at + CHECKOUT_TIMEOUT, created_at + RECHECK_PERIOD):
        if now < deadline:
            return min(now + delay, deadline)
    return None
