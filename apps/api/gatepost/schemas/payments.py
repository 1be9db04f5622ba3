from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from gatepost.models.payments import PaymentMethod, PaymentReviewReason, PaymentStatus
from gatepost.schemas.base import PageQuery, PageResponse, RequestModel, ResponseModel
from gatepost.schemas.fields import constrain_text

ExternalReference = Annotated[str, constrain_text(1, 80)]


class CreatePaymentRequest(RequestModel):
    id: UUID
    charge_id: UUID


class ReportTransferRequest(CreatePaymentRequest):
    external_reference: ExternalReference
    photo_id: UUID | None = None


class RecordPaymentRequest(CreatePaymentRequest):
    method: Literal[PaymentMethod.BANK_TRANSFER, PaymentMethod.CASH]
    external_reference: ExternalReference | None = None


class PaymentQuery(PageQuery):
    charge_id: UUID | None = None
    household_id: UUID | None = None
    needs_manager: bool = False
    includes_abandoned: bool = True


class PaymentSummary(ResponseModel):
    id: UUID
    payer_id: UUID | None
    payer_name: str | None
    method: PaymentMethod
    is_confirming: bool


class PaymentResponse(PaymentSummary):
    charge_id: UUID
    charge_title: str
    charge_due_date: date
    unit_label: str
    amount_minor: int
    currency: str
    currency_exponent: int
    reference: str
    external_reference: str | None
    photo_ids: list[UUID]
    status: PaymentStatus
    created_at: datetime
    paid_at: datetime | None
    receipt_number: int | None
    review_reason: PaymentReviewReason | None
    needs_manager: bool
    manager_note: str | None


class PaymentDetailResponse(PaymentResponse):
    """The two URLs are given only to the payer, and only while the checkout is open."""

    checkout_url: str | None
    return_url: str | None


class PaymentPage(PageResponse[PaymentResponse]):
    pass
