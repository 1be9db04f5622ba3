import re
from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, UniqueConstraint, select, text
from sqlalchemy.orm import Mapped, column_property, declared_attr, mapped_column, validates

from gatepost.core.search_keys import build_unit_key
from gatepost.models.estates import EstateRecord

SORT_KEY_DIGIT_COUNT = 6


class Unit(EstateRecord):
    __tablename__ = "units"
    __table_args__ = (
        UniqueConstraint("estate_id", "label_key"),
        Index(None, "estate_id", "sort_key", "id"),
    )

    label: Mapped[str]
    label_key: Mapped[str]
    # `label_key` with zero-padded numbers, so that A2 sorts before A10.
    sort_key: Mapped[str] = mapped_column(Text(collation="C"))

    @validates("label")
    def set_label_keys(self, _key: str, label: str) -> str:
        self.label_key = build_unit_key(label)
        self.sort_key = re.sub(
            r"\d+", lambda number: number[0].zfill(SORT_KEY_DIGIT_COUNT), self.label_key
        )
        return label


class Household(EstateRecord):
    """One tenancy of a unit. Private data belongs to it, so the next tenant sees none of it."""

    __tablename__ = "households"
    __table_args__ = (
        Index(
            "uq_households_current",
            "unit_id",
            unique=True,
            postgresql_where=text("ended_at IS NULL"),
        ),
        # The target of the composite foreign key of `charges`.
        UniqueConstraint("id", "unit_id", "estate_id"),
    )

    unit_id: Mapped[UUID] = mapped_column(ForeignKey("units.id"))
    ended_at: Mapped[datetime | None]


class HouseholdRecord(EstateRecord):
    """A record that is private to one household."""

    __abstract__ = True

    household_id: Mapped[UUID] = mapped_column(ForeignKey("households.id"))
    unit_id: Mapped[UUID] = mapped_column(ForeignKey("units.id"))

    @declared_attr
    @classmethod
    def unit_label(cls) -> Mapped[str]:
        label = select(Unit.label).where(Unit.id == cls.unit_id).correlate_except(Unit)
        return column_property(label.scalar_subquery(), expire_on_flush=False)
