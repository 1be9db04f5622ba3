from datetime import datetime
from uuid import UUID

from gatepost.schemas.base import PageQuery, PageResponse, ResponseModel
from gatepost.schemas.fields import SearchText


class EstateQuery(PageQuery):
    search: SearchText = ""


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
