from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field

from gatepost.core.errors import ErrorCode
from gatepost.models.household_staff import HouseholdStaff, HouseholdStaffStatus, Occupation
from gatepost.schemas.base import PageResponse, RequestModel, ResponseModel
from gatepost.schemas.fields import CalendarDate, Name, Reason

WallClockTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
IsoWeekday = Annotated[int, Field(ge=1, le=7)]


class HouseholdStaffErrorCode(ErrorCode):
    STAFF_END_DATE_INVALID = "staffEndDateInvalid"
    STAFF_NOT_PENDING = "staffNotPending"


class RegisterHouseholdStaffRequest(RequestModel):
    id: UUID
    name: Name
    occupation: Occupation
    weekdays: list[IsoWeekday] = Field(min_length=1, max_length=7)
    start_time: WallClockTime
    end_time: WallClockTime
    end_date: CalendarDate


class RejectHouseholdStaffRequest(RequestModel):
    reason: Reason


class HouseholdStaffSummary(ResponseModel):
    """What a manager may see of a registration: no passcode or QR token."""

    id: UUID
    unit_label: str
    host_name: str
    name: str
    occupation: Occupation
    weekdays: list[int]
    start_time: str
    end_time: str
    end_date: date
    status: HouseholdStaffStatus
    rejection_reason: str | None
    created_at: datetime

    @classmethod
    def from_staff(cls, staff: HouseholdStaff, now: datetime) -> Self:
        return cls.from_record(staff, status=staff.get_registration_status(now))


class HouseholdStaffResponse(HouseholdStaffSummary):
    # Both are null unless the status is approved.
    code: str | None
    qr_token: str | None

    @classmethod
    def from_staff(cls, staff: HouseholdStaff, now: datetime) -> Self:
        response = super().from_staff(staff, now)
        if response.status is not HouseholdStaffStatus.APPROVED:
            response.code = response.qr_token = None
        return response


class HouseholdStaffPage(PageResponse[HouseholdStaffResponse]):
    pass


class PendingHouseholdStaffPage(PageResponse[HouseholdStaffSummary]):
    pass
