"""Charges that were issued to a unit while nobody lived in it."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, exists, func, select
from sqlalchemy.orm import Session

from gatepost.models.charges import OUTSTANDING_STATUSES, Charge
from gatepost.models.units import Household, Unit
from gatepost.models.users import User
from gatepost.services import units

IS_VACANCY = Household.ended_at.is_(None) & ~exists().where(User.household_id == Household.id)


def list_outstanding_charges(db: Session, household: Household) -> list[Charge]:
    charges = select(Charge).where(
        Charge.household_id == household.id, Charge.status.in_(OUTSTANDING_STATUSES)
    )
    return list(db.scalars(charges.order_by(Charge.due_date, Charge.id)))


def sum_vacancy_charges(db: Session, estate_id: UUID) -> dict[str, int]:
    """Return the outstanding amount of each vacant unit that has one, by unit key."""
    totals = (
        select(Unit.label_key, func.sum(Charge.amount_minor).cast(BigInteger).label("amount_minor"))
        .join_from(Unit, Household)
        .join(Charge, Charge.household_id == Household.id)
        .where(Unit.estate_id == estate_id, IS_VACANCY, Charge.status.in_(OUTSTANDING_STATUSES))
        .group_by(Unit.label_key)
    )
    return {row.label_key: row.amount_minor for row in db.execute(totals)}


def separate_vacancy_charges(db: Session, unit_ids: Collection[UUID], now: datetime) -> None:
    """Leave vacancy charges with an ended household. The caller holds the locks of `unit_ids`."""
    charged_vacancies = select(Household).where(
        Household.unit_id.in_(unit_ids),
        IS_VACANCY,
        exists().where(Charge.household_id == Household.id),
    )
    for household in db.scalars(charged_vacancies).all():
        units.replace_household(db, household, now)
