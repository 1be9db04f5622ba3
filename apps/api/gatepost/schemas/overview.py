from datetime import date

from gatepost.schemas.base import ResponseModel
from gatepost.schemas.billing import MonthlyCollection


class QueueCounts(ResponseModel):
    """The size of each queue that awaits a manager."""

    open_alert_count: int
    applicant_count: int
    household_staff_count: int
    flagged_entry_count: int
    payment_count: int
    unassigned_request_count: int
    report_count: int


class SetupProgress(ResponseModel):
    has_residents: bool
    has_guard: bool
    has_rules: bool
    has_contact_numbers: bool
    has_charges: bool


class DailyVisitors(ResponseModel):
    day: date
    visitor_count: int


class OverviewResponse(ResponseModel):
    on_premises_count: int
    maintenance_request_count: int
    queues: QueueCounts
    # Null once every step is done, or the estate has had residents for its first weeks.
    setup: SetupProgress | None
    # Both lists end with the current period.
    daily_visitors: list[DailyVisitors]
    monthly_collections: list[MonthlyCollection]
