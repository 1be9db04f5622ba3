from datetime import date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from gatepost.core.money import format_money
from gatepost.models.base import Record


class Estate(Record):
    __tablename__ = "estates"

    name: Mapped[str]
    currency: Mapped[str]
    # Fixed at creation, so that no library upgrade rescales stored amounts.
    currency_exponent: Mapped[int]
    timezone: Mapped[str]
    country: Mapped[str]
    gate_phone: Mapped[str | None]
    office_phone: Mapped[str | None]
    bank_name: Mapped[str | None]
    bank_account_name: Mapped[str | None]
    bank_account_number: Mapped[str | None]
    rules_updated_at: Mapped[datetime | None]

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.timezone)

    def get_local_date(self, instant: datetime) -> date:
        return instant.astimezone(self.zone).date()

    def format_amount(self, amount_minor: int) -> str:
        return format_money(amount_minor, self.currency, self.currency_exponent, self.country)


class EstateRecord(Record):
    __abstract__ = True

    estate_id: Mapped[UUID] = mapped_column(ForeignKey("estates.id"))
