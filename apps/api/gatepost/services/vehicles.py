from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, delete, func, select
from sqlalchemy.orm import Session

from gatepost.core.errors import ConflictError, InvalidInputError
from gatepost.core.pagination import Page, fetch_page
from gatepost.core.search_keys import build_plate_key
from gatepost.models.users import User
from gatepost.models.vehicles import Vehicle
from gatepost.schemas.base import PageQuery
from gatepost.schemas.vehicles import CreateVehicleRequest, VehicleErrorCode, VehicleLookupQuery
from gatepost.services import users
from gatepost.services.records import acquire_advisory_lock, find_repeated_create, lock_record

MAX_HOUSEHOLD_VEHICLES = 10


def create_vehicle(
    db: Session, resident: User, request: CreateVehicleRequest, now: datetime
) -> Vehicle:
    in_household = Vehicle.household_id == resident.household_id
    if vehicle := find_repeated_create(db, Vehicle, request.id, in_household):
        return vehicle
    # A move-out must either see this vehicle and delete it, or prevent it.
    users.lock_membership(db, resident)
    validate_new_plate(db, resident, build_plate_key(request.plate))
    vehicle = Vehicle(
        id=request.id,
        estate_id=resident.estate_id,
        household_id=resident.household_id,
        unit_id=resident.unit_id,
        creator_id=resident.id,
        kind=request.kind,
        plate=request.plate,
        description=request.description or None,
        created_at=now,
    )
    db.add(vehicle)
    return vehicle


def validate_new_plate(db: Session, resident: User, plate_key: str) -> None:
    if not plate_key:
        message = "plate has no letter or digit"
        raise InvalidInputError(VehicleErrorCode.VEHICLE_PLATE_INVALID, message, field="plate")
    acquire_advisory_lock(db, f"vehicles:{resident.household_id}")
    plate_keys = db.scalars(
        select(Vehicle.plate_key).filter_by(household_id=resident.household_id)
    ).all()
    if plate_key in plate_keys:
        message = f"household_id={resident.household_id} already lists plate"
        raise ConflictError(VehicleErrorCode.VEHICLE_ALREADY_LISTED, message, field="plate")
    if len(plate_keys) >= MAX_HOUSEHOLD_VEHICLES:
        message = f"household_id={resident.household_id} has {MAX_HOUSEHOLD_VEHICLES} vehicles"
        raise ConflictError(VehicleErrorCode.VEHICLE_LIMIT_REACHED, message)


def list_vehicles(db: Session, resident: User, query: PageQuery) -> Page[Vehicle]:
    statement = select(Vehicle).filter_by(household_id=resident.household_id)
    return fetch_page(db, statement, [Vehicle.created_at, Vehicle.id], query)


def select_vehicle_count(resident: User) -> Select[int]:
    return select(func.count()).where(Vehicle.household_id == resident.household_id)


def look_up_plate(db: Session, user: User, query: VehicleLookupQuery) -> Page[Vehicle]:
    """Match whole plates only, so that staff cannot enumerate the residents' vehicles."""
    plate_key = build_plate_key(query.plate)
    statement = select(Vehicle).filter_by(estate_id=user.estate_id, plate_key=plate_key)
    return fetch_page(db, statement, [Vehicle.created_at, Vehicle.id], query)


def delete_vehicle(db: Session, resident: User, vehicle_id: UUID) -> None:
    db.delete(lock_record(db, Vehicle, vehicle_id, Vehicle.household_id == resident.household_id))


def delete_household_vehicles(db: Session, household_id: UUID) -> None:
    db.execute(delete(Vehicle).filter_by(household_id=household_id))


def delete_user_vehicles(db: Session, user_id: UUID) -> None:
    db.execute(delete(Vehicle).filter_by(creator_id=user_id))
