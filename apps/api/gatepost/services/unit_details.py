from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from gatepost.models.users import User
from gatepost.schemas.unit_details import UnitDetailResponse
from gatepost.services import units


def get_unit_detail(db: Session, manager: User, unit_id: UUID) -> UnitDetailResponse:
    unit = units.get_unit(db, manager, unit_id)
    members = db.scalars(select(User).filter_by(unit_id=unit.id).order_by(User.name_key)).all()
    return UnitDetailResponse.from_record(unit, members=members)
