from datetime import date
from uuid import UUID

from sqlalchemy import BigInteger, func, select
from sqlalchemy.orm import Mapped, column_property

from gatepost.models.base import Base
from gatepost.models.charges import OUTSTANDING_STATUSES, Charge
from gatepost.models.former_members import select_billed_names
from gatepost.models.units import Household, Unit

OUTSTANDING_TOTALS = (
    select(
        Charge.estate_id,
        Charge.household_id.label("id"),
        func.sum(Charge.amount_minor).cast(BigInteger).label("outstanding_amount_minor"),
        func.count().label("outstanding_count"),
        func.min(Charge.due_date).label("earliest_due_date"),
    )
    .where(Charge.status.in_(OUTSTANDING_STATUSES))
    .group_by(Charge.estate_id, Charge.household_id)
    .subquery("debtors")
)
IS_DEBTOR_HOUSEHOLD = Household.id == OUTSTANDING_TOTALS.c.id


class Debtor(Base):
    """A household with outstanding charges. It maps a query; `id` is the household's."""

    __table__ = OUTSTANDING_TOTALS
    __mapper_args__ = {"primary_key": [OUTSTANDING_TOTALS.c.id]}  # noqa: RUF012 - SQLAlchemy's API

    id: Mapped[UUID]
    estate_id: Mapped[UUID]
    outstanding_amount_minor: Mapped[int]
    outstanding_count: Mapped[int]
    earliest_due_date: Mapped[date]

    unit_label: Mapped[str] = column_property(
        select(Unit.label).join_from(Unit, Household).where(IS_DEBTOR_HOUSEHOLD).scalar_subquery()
    )
    is_former: Mapped[bool] = column_property(
        select(Household.ended_at.is_not(None)).where(IS_DEBTOR_HOUSEHOLD).scalar_subquery()
    )
    member_names: Mapped[list[str]] = column_property(
        func.array(select_billed_names(OUTSTANDING_TOTALS.c.id).scalar_subquery())
    )
