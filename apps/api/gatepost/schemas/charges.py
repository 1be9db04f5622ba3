from datetime import date, datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from gatepost.core.money import MAX_AMOUNT_MINOR
from gatepost.models.charges import Charge, ChargeKind, ChargeRecurrence, ChargeScope, ChargeStatus
from gatepost.schemas.base import PageQuery, PageResponse, RequestModel, ResponseModel
from gatepost.schemas.fields import CalendarDate, Name
from gatepost.schemas.payments import PaymentSummary


class CreateChargeBatchRequest(RequestModel):
    id: UUID
    scope: ChargeScope
    unit_id: UUID | None = None
    kind: ChargeKind
    title: Name
    amount_minor: int = Field(gt=0, le=MAX_AMOUNT_MINOR, strict=True)
    due_date: CalendarDate
    recurrence: ChargeRecurrence | None = None

    @model_validator(mode="after")
    def validate_scope(self) -> Self:
        if (self.scope is ChargeScope.UNIT) != (self.unit_id is not None):
            raise ValueError("unitId is required with scope=unit and not allowed otherwise")
        return self


class ChargeQuery(PageQuery):
    status: ChargeStatus | None = None
    is_outstanding: bool = False
    household_id: UUID | None = None
    batch_id: UUID | None = None


class ChargeTermsResponse(ResponseModel):
    id: UUID
    kind: ChargeKind
    title: str
    amount_minor: int
    created_at: datetime


class ChargeResponse(ChargeTermsResponse):
    batch_id: UUID
    household_id: UUID
    unit_id: UUID
    unit_label: str
    due_date: date
    status: ChargeStatus
    is_overdue: bool
    paid_at: datetime | None
    payment_ref: str | None
    void_reason: str | None
    pending_payment: PaymentSummary | None

    @classmethod
    def from_charge(cls, charge: Charge, today: date) -> Self:
        return cls.from_record(charge, is_overdue=charge.is_overdue(today))


class ChargePage(PageResponse[ChargeResponse]):
    pass


class ChargeTemplateResponse(ChargeTermsResponse):
    scope: ChargeScope
    unit_id: UUID | None
    unit_label: str | None


class ChargeBatchResponse(ChargeTemplateResponse):
    schedule_id: UUID | None
    due_date: date
    charge_count: int
    paid_count: int
    outstanding_count: int
    void_count: int
    void_reason: str | None


class ChargeBatchPage(PageResponse[ChargeBatchResponse]):
    pass


class ChargeScheduleResponse(ChargeTemplateResponse):
    recurrence: ChargeRecurrence
    next_due_date: date
    cancelled_at: datetime | None


class ChargeSchedulePage(PageResponse[ChargeScheduleResponse]):
    pass
