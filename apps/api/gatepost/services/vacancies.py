"""Charges that were issued to a unit while nobody lived in it."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from gatepost.models.charges import OUTSTANDING_STATUSES, Charge
from gatepost.models.units import Household
from gatepost.models.users import User
from gatepost.services import units


def list_outstanding_charges(db: Session, household: Household) -> list[Charge]:
    charges = select(Charge).where(
        Charge.household_id == household.id, Charge.status.in_(OUTSTANDING_STATUSES)
    )
    return list(db.scalars(charges.order_by(Charge.due_date, Charge.id)))


def separate_vacancy_charges(db: Session, unit_ids: Collection[UUID], now: datetime) -> None:
    """Leave vacancy charges with an ended household. The caller holds the locks of `unit_ids`."""
    charged_vacancies = select(Household).where(
        Household.unit_id.in_(unit_ids),
        Household.ended_at.is_(None),
        exists().where(Charge.household_id == Household.id),
        ~exists().where(User.household_id == Household.id),
    )
    for household in db.scalars(charged_vacancies).all():
        units.replace_household(db, household, now)
