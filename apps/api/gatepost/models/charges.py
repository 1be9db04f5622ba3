from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    UniqueConstraint,
    func,
    select,
)
from sqlalchemy.orm import Mapped, column_property, declared_attr, mapped_column, relationship

from gatepost.core.months import add_months
from gatepost.models.estates import EstateRecord
from gatepost.models.payments import Payment
from gatepost.models.units import HouseholdRecord, Unit


class ChargeKind(StrEnum):
    DUES = "dues"
    LEVY = "levy"
    OTHER = "other"


class ChargeStatus(StrEnum):
    UNPAID = "unpaid"
    PENDING = "pending"
    PAID = "paid"
    VOID = "void"


class ChargeScope(StrEnum):
    UNIT = "unit"
    ALL_UNITS = "allUnits"


class ChargeRecurrence(StrEnum):
    MONTHLY = "monthly"
    QUARTERLY = "quarterly"
    YEARLY = "yearly"


OUTSTANDING_STATUSES = (ChargeStatus.UNPAID, ChargeStatus.PENDING)
RECURRENCE_MONTH_COUNTS = {
    ChargeRecurrence.MONTHLY: 1,
    ChargeRecurrence.QUARTERLY: 3,
    ChargeRecurrence.YEARLY: 12,
}


class ChargeTerms:
    kind: Mapped[ChargeKind]
    title: Mapped[str]
    amount_minor: Mapped[int] = mapped_column(BigInteger)


class Charge(ChargeTerms, HouseholdRecord):
    __tablename__ = "charges"
    __table_args__ = (
        ForeignKeyConstraint(
            ["household_id", "unit_id", "estate_id"],
            ["households.id", "households.unit_id", "households.estate_id"],
        ),
        UniqueConstraint("household_id", "batch_id"),
        Index(None, "batch_id", "status"),
        Index(None, "estate_id", "status"),
        Index(None, "estate_id", "due_date", "id"),
        CheckConstraint("amount_minor > 0", name="amount_is_positive"),
        CheckConstraint("(status = 'paid') = (payment_ref IS NOT NULL)", name="paid_has_payment"),
    )

    # One composite key replaces the three inherited ones, so a batch does one lookup per unit.
    household_id: Mapped[UUID] = mapped_column()
    estate_id: Mapped[UUID] = mapped_column()
    unit_id: Mapped[UUID] = mapped_column()
    batch_id: Mapped[UUID] = mapped_column(ForeignKey("charge_batches.id"))
    due_date: Mapped[date]
    status: Mapped[ChargeStatus]
    paid_at: Mapped[datetime | None]
    payment_ref: Mapped[str | None]
    void_reason: Mapped[str | None]
    last_reminder_date: Mapped[date | None]

    pending_payment: Mapped[Payment | None] = relationship(
        primaryjoin="and_(Payment.charge_id == Charge.id, Payment.status == 'initiated')",
        viewonly=True,
        lazy="raise",
    )

    @declared_attr
    @classmethod
    def unit_sort_key(cls) -> Mapped[str]:
        sort_key = select(Unit.sort_key).where(Unit.id == cls.unit_id).correlate_except(Unit)
        return column_property(sort_key.scalar_subquery(), deferred=True)

    def is_overdue(self, today: date) -> bool:
        return self.status in OUTSTANDING_STATUSES and self.due_date < today


class ChargeTemplate(ChargeTerms, EstateRecord):
    """The terms of a charge, and the units that it applies to."""

    __abstract__ = True

    # Null means every unit.
    unit_id: Mapped[UUID | None] = mapped_column(ForeignKey("units.id"))

    @declared_attr
    @classmethod
    def unit_label(cls) -> Mapped[str | None]:
        return column_property(select(Unit.label).where(Unit.id == cls.unit_id).scalar_subquery())

    @property
    def scope(self) -> ChargeScope:
        return ChargeScope.UNIT if self.unit_id else ChargeScope.ALL_UNITS

    def get_template_fields(self) -> dict[str, object]:
        names = ("estate_id", "unit_id", "kind", "title", "amount_minor")
        return {name: getattr(self, name) for name in names}


class ChargeSchedule(ChargeTemplate):
    __tablename__ = "charge_schedules"
    __table_args__ = (Index(None, "estate_id", "next_due_date", "id"),)

    recurrence: Mapped[ChargeRecurrence]
    # Kept apart from `next_due_date`, so that a short month does not shift later dates.
    due_day: Mapped[int]
    next_due_date: Mapped[date]
    cancelled_at: Mapped[datetime | None]

    def advance_due_date(self) -> None:
        month_count = RECURRENCE_MONTH_COUNTS[self.recurrence]
        self.next_due_date = add_months(self.next_due_date, month_count, day=self.due_day)


def map_charge_count(batch_id: Mapped[UUID], *statuses: ChargeStatus) -> Mapped[int]:
    count = select(func.count()).where(Charge.batch_id == batch_id, Charge.status.in_(statuses))
    return column_property(count.correlate_except(Charge).scalar_subquery())


class ChargeBatch(ChargeTemplate):
    __tablename__ = "charge_batches"
    __table_args__ = (
        UniqueConstraint("schedule_id", "due_date"),
        Index(None, "estate_id", "due_date", "id"),
    )

    schedule_id: Mapped[UUID | None] = mapped_column(ForeignKey("charge_schedules.id"))
    due_date: Mapped[date]
    charge_count: Mapped[int] = mapped_column(default=0)
    void_reason: Mapped[str | None]

    @declared_attr
    @classmethod
    def outstanding_count(cls) -> Mapped[int]:
        return map_charge_count(cls.id, *OUTSTANDING_STATUSES)

    @declared_attr
    @classmethod
    def void_count(cls) -> Mapped[int]:
        return map_charge_count(cls.id, ChargeStatus.VOID)

    @property
    def paid_count(self) -> int:
        # Most charges end as paid, so counting the others reads fewer rows.
        return self.charge_count - self.outstanding_count - self.void_count
