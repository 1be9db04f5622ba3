from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from gatepost.models.users import User
from gatepost.schemas.unit_details import UnitDetailResponse
from gatepost.services import units, vacancies
from gatepost.services.billing.reports import get_household_balance


def get_unit_detail(db: Session, manager: User, unit_id: UUID, now: datetime) -> UnitDetailResponse:
    unit = units.get_unit(db, manager, unit_id)
    household = units.get_current_household(db, unit.id)
    members = db.scalars(select(User).filter_by(unit_id=unit.id).order_by(User.name_key)).all()
    return UnitDetailResponse.from_record(
        unit,
        household_id=household.id,
        members=members,
        balance=get_household_balance(db, household.id, manager.estate.get_local_date(now)),
        vacancy_charges=[] if members else vacancies.list_outstanding_charges(db, household),
    )
