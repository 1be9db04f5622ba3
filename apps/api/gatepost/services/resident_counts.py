from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from gatepost.models.users import Role, User, UserStatus


def build_resident_condition(estate_id: UUID) -> ColumnElement[bool]:
    is_verified_resident = (User.role == Role.RESIDENT) & (User.status == UserStatus.VERIFIED)
    return (User.estate_id == estate_id) & is_verified_resident


def count_residents(db: Session, estate_id: UUID) -> int:
    return db.scalars(select(func.count()).where(build_resident_condition(estate_id))).one()


def count_occupied_households(db: Session, estate_id: UUID) -> int:
    # A subquery can use a hash aggregate; count(DISTINCT) always sorts.
    households = select(User.household_id).where(build_resident_condition(estate_id)).distinct()
    return db.scalars(select(func.count()).select_from(households.subquery())).one()
