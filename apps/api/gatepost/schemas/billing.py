from datetime import date
from typing import ClassVar
from uuid import UUID

from gatepost.core.errors import ErrorCode
from gatepost.schemas.base import PageQuery, PageResponse, RequestModel, ResponseModel
from gatepost.schemas.events import RealtimeEvent
from gatepost.schemas.fields import Reason, SearchText


class BillingErrorCode(ErrorCode):
    CHARGE_ALREADY_PAID = "chargeAlreadyPaid"
    CHARGE_VOID = "chargeVoid"
    CHARGE_PENDING = "chargePending"
    NO_UNITS_TO_CHARGE = "noUnitsToCharge"
    SCHEDULE_STARTS_IN_PAST = "scheduleStartsInPast"
    PAYMENT_STATUS_CONFLICT = "paymentStatusConflict"
    GATEWAY_NOT_CONFIGURED = "gatewayNotConfigured"
    GATEWAY_UNAVAILABLE = "gatewayUnavailable"
    WEBHOOK_INVALID = "webhookInvalid"


class BillingChangedEvent(RealtimeEvent):
    event_name: ClassVar[str] = "billing.changed"


class BillingReasonRequest(RequestModel):
    reason: Reason


class BalanceResponse(ResponseModel):
    outstanding_count: int
    outstanding_amount_minor: int
    overdue_count: int
    overdue_amount_minor: int
    pending_count: int
    paid_amount_minor: int


class HouseholdSummary(ResponseModel):
    id: UUID
    unit_label: str
    member_names: list[str]
    is_former: bool


class StatementResponse(HouseholdSummary):
    unit_id: UUID
    balance: BalanceResponse


class DebtorQuery(PageQuery):
    search: SearchText = ""


class DebtorResponse(HouseholdSummary):
    outstanding_count: int
    outstanding_amount_minor: int
    earliest_due_date: date


class DebtorPage(PageResponse[DebtorResponse]):
    pass


class MonthlyCollection(ResponseModel):
    """Totals of the charges that are due in one month, without void ones."""

    month: date
    billed_count: int = 0
    billed_amount_minor: int = 0
    collected_count: int = 0
    collected_amount_minor: int = 0


class BillingSummaryResponse(ResponseModel):
    current_month: MonthlyCollection
    needs_manager_count: int
    unit_count: int


class BillingExportQuery(RequestModel):
    household_id: UUID | None = None
