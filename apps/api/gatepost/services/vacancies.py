"""Charges that were issued to a unit while nobody lived in it."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from gatepost.models.charges import OUTSTANDING_STATUSES, Charge
from gatepost.models.units import Household
from gatepost.services import units


def list_outstanding_charges(db: Session, household: Household) -> list[Charge]:
    charges = select(Charge).where(
        Charge.household_id == household.id, Charge.status.in_(OUTSTANDING_STATUSES)
    )
    return list(db.scalars(charges.order_by(Charge.due_date, Charge.id)))


def separate_vacancy_charges(db: Session, household: Household, now: datetime) -> Household:
    """Return the household to join for a resident who does not inherit the vacancy's charges."""
    has_charges = db.scalar(select(Charge.id).filter_by(household_id=household.id).limit(1))
    if has_charges and units.is_vacant(db, household):
        return units.replace_household(db, household, now)
    return household
