import hmac
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, delete, func, select
from sqlalchemy.orm import Session

from gatepost.core.codes import generate_numeric_code
from gatepost.core.errors import ConflictError, InvalidInputError
from gatepost.core.pagination import Page, fetch_page
from gatepost.core.search_keys import build_unit_key
from gatepost.models.notifications import NotificationCategory
from gatepost.models.parcels import Parcel, ParcelStatus
from gatepost.models.units import Household, Unit
from gatepost.models.users import Role, User
from gatepost.schemas.parcels import CreateParcelRequest, ParcelErrorCode, ParcelQuery
from gatepost.services import inbox, photos, units
from gatepost.services.notifications import Audience, NotificationDraft, notify_users
from gatepost.services.rate_limits import RateLimit
from gatepost.services.records import find_repeated_create, get_record, lock_record

WRONG_CODE_LIMIT = RateLimit(
    "wrong_collection_codes", 5, timedelta(minutes=15), ParcelErrorCode.COLLECTION_CODE_LOCKED
)


class WrongCollectionCodeError(InvalidInputError):
    """The caller must commit before it propagates this, so that the failure stays counted."""


def build_scope(user: User) -> ColumnElement[bool]:
    if user.role is Role.RESIDENT:
        return Parcel.household_id == user.household_id
    return Parcel.estate_id == user.estate_id


def create_parcel(db: Session, guard: User, request: CreateParcelRequest, now: datetime) -> Parcel:
    if parcel := find_repeated_create(db, Parcel, request.id, build_scope(guard)):
        return parcel
    unit = units.lock_unit(db, guard.estate_id, request.unit_id)
    if (household_id := units.find_occupied_household_id(db, unit)) is None:
        message = f"unit_id={unit.id} has no verified resident to receive the code"
        raise ConflictError(ParcelErrorCode.PARCEL_UNIT_VACANT, message, field="unitId")
    parcel = Parcel(
        id=request.id,
        estate_id=guard.estate_id,
        household_id=household_id,
        has_moved_out=False,
        unit_id=unit.id,
        unit_label=unit.label,
        guard_id=guard.id,
        guard_name=guard.name,
        releaser_name=None,
        photo_ids=[request.photo_id] if request.photo_id else [],
        description=request.description or None,
        code=generate_numeric_code(),
        created_at=now,
    )
    db.add(parcel)
    if request.photo_id:
        photos.attach_photos(db, guard, [request.photo_id], Parcel.record_type, parcel.id)
    body = f"Give the guard the code {parcel.code} to collect it."
    notify_household(db, parcel, "A parcel is waiting at the gate", body, now)
    return parcel


def list_parcels(db: Session, user: User, query: ParcelQuery) -> Page[Parcel]:
    statement = select(Parcel).where(build_scope(user))
    if query.search:
        households = select(Household.id).join(Unit).where(Unit.estate_id == user.estate_id)
        matches_label = Unit.label_key.contains(build_unit_key(query.search))
        statement = statement.where(Parcel.household_id.in_(households.where(matches_label)))
    sort_columns = (Parcel.is_held, Parcel.created_at, Parcel.id)
    return fetch_page(db, statement, sort_columns, query, descending=True)


def get_parcel(db: Session, user: User, parcel_id: UUID) -> Parcel:
    return get_record(db, Parcel, parcel_id, build_scope(user))


def select_held_parcel_count(user: User) -> Select[int]:
    return select(func.count()).where(build_scope(user), Parcel.is_held)


def release_parcel(db: Session, guard: User, parcel_id: UUID, code: str, now: datetime) -> Parcel:
    # The row lock also serializes the count of wrong codes.
    parcel = lock_held_parcel(db, guard, parcel_id)
    WRONG_CODE_LIMIT.raise_if_reached(db, str(parcel.id), now)
    if not hmac.compare_digest(code, parcel.code):
        WRONG_CODE_LIMIT.record_event(db, str(parcel.id), now)
        message = f"code does not match parcel_id={parcel_id}"
        raise WrongCollectionCodeError(ParcelErrorCode.COLLECTION_CODE_WRONG, message, field="code")
    record_release(db, parcel, ParcelStatus.COLLECTED, guard, now)
    body = "The guard handed it over against your code."
    notify_household(db, parcel, "Your parcel was collected", body, now)
    return parcel


def close_parcel(db: Session, manager: User, parcel_id: UUID, reason: str, now: datetime) -> Parcel:
    parcel = lock_held_parcel(db, manager, parcel_id)
    record_release(db, parcel, ParcelStatus.CLOSED, manager, now)
    parcel.closing_reason = reason
    body = "The estate office closed it. Open it to see why."
    notify_household(db, parcel, "Your parcel is no longer at the gate", body, now)
    return parcel


def record_release(
    db: Session, parcel: Parcel, status: ParcelStatus, releaser: User, now: datetime
) -> None:
    # A retried push must not report a released parcel as held.
    inbox.mark_source_read(db, NotificationCategory.PARCELS, parcel.id, now)
    parcel.status, parcel.releaser_id, parcel.released_at = status, releaser.id, now


def lock_held_parcel(db: Session, user: User, parcel_id: UUID) -> Parcel:
    parcel = lock_record(db, Parcel, parcel_id, build_scope(user))
    if not parcel.is_held:
        raise ConflictError(
            ParcelErrorCode.PARCEL_NOT_HELD,
            f"parcel_id={parcel_id} has status={parcel.status}; expected held",
        )
    return parcel


def notify_household(db: Session, parcel: Parcel, title: str, body: str, now: datetime) -> None:
    link = f"/parcels/{parcel.id}"
    draft = NotificationDraft(NotificationCategory.PARCELS, title, body, link, source_id=parcel.id)
    notify_users(db, Audience(household_id=parcel.household_id), draft, now)


def detach_released_parcel_photos(db: Session, cutoff: datetime) -> None:
    photos.detach_photos(db, Parcel, Parcel.released_at <= cutoff)


def delete_released_parcels(db: Session, estate_id: UUID, cutoff: datetime) -> None:
    is_expired = (Parcel.estate_id == estate_id) & (Parcel.released_at <= cutoff)
    photos.detach_photos(db, Parcel, is_expired)
    db.execute(delete(Parcel).where(is_expired))
