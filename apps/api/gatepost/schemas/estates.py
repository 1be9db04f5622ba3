from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import model_validator

from gatepost.schemas.base import PageQuery, PageResponse, RequestModel, ResponseModel
from gatepost.schemas.fields import Name, PhoneText, SearchText


class EstateQuery(PageQuery):
    search: SearchText = ""


class UpdateEstateSettingsRequest(RequestModel):
    name: Name
    gate_phone: PhoneText | None
    office_phone: PhoneText | None
    bank_name: Name | None
    bank_account_name: Name | None
    bank_account_number: Name | None

    @property
    def bank_details(self) -> tuple[str | None, str | None, str | None]:
        return self.bank_name, self.bank_account_name, self.bank_account_number

    @model_validator(mode="after")
    def validate_bank_details(self) -> Self:
        if any(self.bank_details) and not all(self.bank_details):
            raise ValueError("bankName, bankAccountName and bankAccountNumber must be set together")
        return self


class EstateSettingsResponse(ResponseModel):
    name: str
    gate_phone: str | None
    office_phone: str | None
    bank_name: str | None
    bank_account_name: str | None
    bank_account_number: str | None


class EstateOption(ResponseModel):
    id: UUID
    name: str


class EstateOptionPage(PageResponse[EstateOption]):
    pass


class EstateResponse(EstateOption):
    currency: str
    currency_exponent: int
    timezone: str
    country: str
    gate_phone: str | None
    office_phone: str | None
    rules_updated_at: datetime | None
