from datetime import date
from uuid import UUID

from gatepost.schemas.base import ResponseModel
from gatepost.schemas.billing import BalanceResponse
from gatepost.schemas.users import UserResponse


class VacancyCharge(ResponseModel):
    id: UUID
    title: str
    amount_minor: int
    due_date: date


class UnitDetailResponse(ResponseModel):
    id: UUID
    label: str
    household_id: UUID
    members: list[UserResponse]
    balance: BalanceResponse
    # The outstanding charges of a vacant unit. Empty while the unit has members.
    vacancy_charges: list[VacancyCharge]
