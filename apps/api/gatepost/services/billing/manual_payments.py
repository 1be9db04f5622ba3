"""Bank transfers, cash, and a manager's decisions about payments."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from gatepost.core.errors import ConflictError
from gatepost.models.audit_events import AuditAction
from gatepost.models.charges import OUTSTANDING_STATUSES, Charge
from gatepost.models.payments import Payment, PaymentMethod, PaymentStatus
from gatepost.models.users import User
from gatepost.schemas.billing import BillingErrorCode
from gatepost.schemas.payments import RecordPaymentRequest, ReportTransferRequest
from gatepost.services import photos
from gatepost.services.audit_events import record_audit_event
from gatepost.services.billing import charges, payments, settlement
from gatepost.services.billing.notifications import (
    describe_payment,
    notify_household,
    notify_managers,
)
from gatepost.services.records import find_repeated_create


def report_transfer(
    db: Session, payer: User, request: ReportTransferRequest, now: datetime
) -> Payment:
    in_scope = charges.build_billing_scope(Payment, payer)
    if payment := find_repeated_create(db, Payment, request.id, in_scope):
        return payment
    if request.photo_id:
        photos.attach_photos(db, payer, [request.photo_id], Payment.record_type, request.id)
    payment = payments.initiate_payment(db, payer, request, PaymentMethod.BANK_TRANSFER, now)
    payment.external_reference = request.external_reference
    payment.needs_manager = True
    db.flush()
    notify_managers(db, payment, "Bank transfer to confirm", now)
    return payment


def record_payment(
    db: Session, manager: User, request: RecordPaymentRequest, now: datetime
) -> Payment:
    in_estate = Payment.estate_id == manager.estate_id
    if payment := find_repeated_create(db, Payment, request.id, in_estate):
        return payment
    charge = charges.lock_charge(db, manager, request.charge_id, *OUTSTANDING_STATUSES)
    # A reported transfer can be the same money, which must not be counted twice.
    if (attempt := settlement.find_initiated_payment(db, charge)) and attempt.needs_manager:
        raise ConflictError(
            BillingErrorCode.CHARGE_PENDING, f"payment_id={attempt.id} must be answered first"
        )
    payment = payments.build_payment(request.id, charge, manager.estate, request.method, now)
    payment.external_reference = request.external_reference
    payment.payer_name, payment.photo_ids = None, []
    settlement.apply_success(db, charge, payment, now)
    audit_payment(db, manager, payment, AuditAction.PAYMENT_RECORDED, now)
    return payment


def confirm_transfer(db: Session, manager: User, payment_id: UUID, now: datetime) -> Payment:
    charge, payment = lock_unanswered_payment(db, manager, payment_id, PaymentStatus.INITIATED)
    settlement.apply_success(db, charge, payment, now)
    audit_payment(db, manager, payment, AuditAction.TRANSFER_CONFIRMED, now)
    return payment


def reject_transfer(
    db: Session, manager: User, payment_id: UUID, reason: str, now: datetime
) -> Payment:
    charge, payment = lock_unanswered_payment(db, manager, payment_id, PaymentStatus.INITIATED)
    payment.manager_note = reason
    settlement.end_attempt(charge, payment, PaymentStatus.FAILED)
    notify_household(db, payment, "The office couldn't confirm your transfer", now)
    audit_payment(db, manager, payment, AuditAction.TRANSFER_REJECTED, now)
    return payment


def reverse_payment(
    db: Session, manager: User, payment_id: UUID, reason: str, now: datetime
) -> Payment:
    charge, payment = lock_payment(db, manager, payment_id, PaymentStatus.SUCCESS)
    payment.manager_note = reason
    settlement.apply_reversal(db, charge, payment, now)
    audit_payment(db, manager, payment, AuditAction.PAYMENT_REVERSED, now)
    return payment


def close_review(db: Session, manager: User, payment_id: UUID, note: str, now: datetime) -> Payment:
    """Record what was done with money that did not settle its charge."""
    _, payment = lock_unanswered_payment(db, manager, payment_id, PaymentStatus.SUCCESS)
    payment.needs_manager, payment.manager_note = False, note
    notify_household(db, payment, "The office has reviewed your payment", now)
    audit_payment(db, manager, payment, AuditAction.PAYMENT_REVIEWED, now)
    return payment


def lock_payment(
    db: Session, manager: User, payment_id: UUID, expected_status: PaymentStatus
) -> tuple[Charge, Payment]:
    payment = payments.get_payment(db, manager, payment_id)
    charge = settlement.lock_payment_charge(db, payment)
    if payment.status is not expected_status:
        raise ConflictError(
            BillingErrorCode.PAYMENT_STATUS_CONFLICT,
            f"payment_id={payment_id} has status={payment.status}; expected {expected_status}",
        )
    return charge, payment


def lock_unanswered_payment(
    db: Session, manager: User, payment_id: UUID, expected_status: PaymentStatus
) -> tuple[Charge, Payment]:
    charge, payment = lock_payment(db, manager, payment_id, expected_status)
    if not payment.needs_manager:
        raise ConflictError(
            BillingErrorCode.PAYMENT_STATUS_CONFLICT,
            f"payment_id={payment_id} is neither a reported transfer nor under review",
        )
    return charge, payment


def audit_payment(
    db: Session, manager: User, payment: Payment, action: AuditAction, now: datetime
) -> None:
    record_audit_event(db, manager, action, now, detail=describe_payment(db, payment))
