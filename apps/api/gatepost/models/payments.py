from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Index,
    UniqueConstraint,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column

from gatepost.models.photos import PhotoOwner
from gatepost.models.units import HouseholdRecord
from gatepost.models.users import map_user_name


class PaymentMethod(StrEnum):
    CHECKOUT = "checkout"
    BANK_TRANSFER = "bankTransfer"
    CASH = "cash"


class PaymentStatus(StrEnum):
    INITIATED = "initiated"
    SUCCESS = "success"
    FAILED = "failed"
    ABANDONED = "abandoned"
    REVERSED = "reversed"


class PaymentReviewReason(StrEnum):
    """Why a successful payment did not settle its charge."""

    CHARGE_ALREADY_PAID = "chargeAlreadyPaid"
    CHARGE_VOID = "chargeVoid"
    WRONG_AMOUNT = "wrongAmount"
    WRONG_CURRENCY = "wrongCurrency"


class Payment(PhotoOwner, HouseholdRecord):
    """One attempt to pay a charge. Its status changes only under the charge's row lock."""

    record_type = "payment"

    __tablename__ = "payments"
    __table_args__ = (
        Index(
            "uq_payments_initiated",
            "charge_id",
            unique=True,
            postgresql_where=text("status = 'initiated'"),
        ),
        Index(
            "uq_payments_settling",
            "charge_id",
            unique=True,
            postgresql_where=text("status = 'success' AND review_reason IS NULL"),
        ),
        Index(
            "ix_payments_needs_manager",
            "estate_id",
            "created_at",
            "id",
            postgresql_where=text("needs_manager"),
        ),
        Index(None, "next_check_at", postgresql_where=text("next_check_at IS NOT NULL")),
        Index(None, "charge_id"),
        Index(None, "household_id", "created_at", "id"),
        Index(None, "estate_id", "created_at", "id"),
        UniqueConstraint("estate_id", "receipt_number"),
        CheckConstraint(
            "status <> 'success' OR (receipt_number IS NULL) <> (review_reason IS NULL)",
            name="success_has_receipt_or_review",
        ),
    )

    charge_id: Mapped[UUID] = mapped_column(ForeignKey("charges.id"))
    # A charge never changes its title or due date, so a receipt carries copies.
    charge_title: Mapped[str]
    charge_due_date: Mapped[date]
    # Null when a manager recorded the payment.
    payer_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    method: Mapped[PaymentMethod]
    status: Mapped[PaymentStatus]
    # What was requested, and after a success what was received.
    amount_minor: Mapped[int] = mapped_column(BigInteger)
    currency: Mapped[str]
    currency_exponent: Mapped[int]
    reference: Mapped[str] = mapped_column(unique=True)
    # The bank's reference of a transfer, or the number of a paper receipt.
    external_reference: Mapped[str | None]
    checkout_url: Mapped[str | None]
    # The payer left the checkout, or it timed out.
    is_checkout_closed: Mapped[bool] = mapped_column(default=False)
    next_check_at: Mapped[datetime | None]
    paid_at: Mapped[datetime | None]
    receipt_number: Mapped[int | None]
    review_reason: Mapped[PaymentReviewReason | None]
    # True for a reported transfer and a payment under review, until a manager answers.
    needs_manager: Mapped[bool] = mapped_column(default=False)
    # The reason for a rejection or a reversal, or the outcome of a review.
    manager_note: Mapped[str | None]

    payer_name: Mapped[str | None] = map_user_name(payer_id, expire_on_flush=False)

    @property
    def is_checkout_open(self) -> bool:
        is_initiated = self.status is PaymentStatus.INITIATED
        return (
            is_initiated and self.method is PaymentMethod.CHECKOUT and not self.is_checkout_closed
        )

    @property
    def is_confirming(self) -> bool:
        return self.status is PaymentStatus.INITIATED and self.is_checkout_closed

    @property
    def settles_charge(self) -> bool:
        return self.status is PaymentStatus.SUCCESS and self.review_reason is None
