from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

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
    rules_updated_at: Mapped[datetime | None]

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.timezone)


class EstateRecord(Record):
    __abstract__ = True

    estate_id: Mapped[UUID] = mapped_column(ForeignKey("estates.id"))
