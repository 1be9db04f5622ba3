from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.orm import Session

from gatepost.core.errors import ConflictError
from gatepost.core.estate_time import get_day_start
from gatepost.core.pagination import Page, SortColumns, fetch_page
from gatepost.models.amenities import Amenity, Booking, BookingStatus
from gatepost.models.users import Role, User
from gatepost.schemas.amenities import SlotList, SlotResponse, SlotStatus
from gatepost.schemas.bookings import (
    BookingErrorCode,
    BookingScheduleQuery,
    CreateBookingRequest,
    HouseholdBookingQuery,
)
from gatepost.services import amenities, users
from gatepost.services.amenity_slots import Slot, build_bookable_slots
from gatepost.services.records import find_repeated_create, get_record, lock_record

SORT_COLUMNS: SortColumns = [Booking.starts_at, Booking.ends_at, Booking.id]


def create_booking(
    db: Session, resident: User, request: CreateBookingRequest, now: datetime
) -> Booking:
    if booking := find_repeated_create(db, Booking, request.id, build_household_scope(resident)):
        return booking
    users.lock_membership(db, resident)
    amenity = amenities.lock_amenity(db, resident, request.amenity_id)
    slot = resolve_slot(amenity, resident, request.starts_at, now)
    capacity_index = reserve_capacity(db, amenity, resident, slot)
    if is_household_limit_reached(db, amenity, resident, now):
        raise ConflictError(
            BookingErrorCode.BOOKING_LIMIT_REACHED,
            f"the household holds max_upcoming_bookings={amenity.max_upcoming_bookings}",
        )
    booking = Booking(
        id=request.id,
        amenity_id=amenity.id,
        amenity_name=amenity.name,
        amenity_illustration=amenity.illustration,
        resident_id=resident.id,
        resident_name=resident.name,
        estate_id=resident.estate_id,
        household_id=resident.household_id,
        unit_id=resident.unit_id,
        unit_label=resident.unit_label,
        starts_at=slot.starts_at,
        ends_at=slot.ends_at,
        capacity_index=capacity_index,
        created_at=now,
    )
    db.add(booking)
    return booking


def resolve_slot(amenity: Amenity, resident: User, starts_at: datetime, now: datetime) -> Slot:
    if starts_at <= now:
        raise ConflictError(BookingErrorCode.SLOT_STARTED, f"startsAt={starts_at} has passed")
    zone = resident.estate.zone
    for slot in build_bookable_slots(amenity, starts_at.astimezone(zone).date(), zone, now):
        if slot.starts_at == starts_at:
            return slot
    raise ConflictError(
        BookingErrorCode.SLOT_NOT_OFFERED, f"startsAt={starts_at} is not a bookable slot"
    )


def reserve_capacity(db: Session, amenity: Amenity, resident: User, slot: Slot) -> int:
    """Return an unused capacity index of `slot`. The caller holds the amenity's lock."""
    day = slot.starts_at.astimezone(resident.estate.zone).date()
    # A booking that was in progress during a schedule change can overlap the new slots.
    holders = select(Booking.household_id, Booking.capacity_index).where(
        Booking.amenity_id == amenity.id,
        build_day_filter(resident, day),
        Booking.starts_at < slot.ends_at,
        Booking.ends_at > slot.starts_at,
    )
    indexes_by_household = dict(db.execute(holders).all())
    if resident.household_id in indexes_by_household:
        raise ConflictError(
            BookingErrorCode.SLOT_ALREADY_BOOKED, f"the household holds startsAt={slot.starts_at}"
        )
    if len(indexes_by_household) >= amenity.slot_capacity:
        raise ConflictError(BookingErrorCode.SLOT_FULL, f"startsAt={slot.starts_at} is full")
    return min(set(range(amenity.slot_capacity)).difference(indexes_by_household.values()))


def is_household_limit_reached(
    db: Session, amenity: Amenity, resident: User, now: datetime
) -> bool:
    booking_count = select(func.count()).where(
        build_household_scope(resident),
        Booking.amenity_id == amenity.id,
        build_upcoming_filter(now),
    )
    return db.scalars(booking_count).one() >= amenity.max_upcoming_bookings


def list_slots(db: Session, resident: User, amenity_id: UUID, day: date, now: datetime) -> SlotList:
    amenity = amenities.get_amenity(db, resident, amenity_id)
    holders = (
        select(Booking.starts_at, Booking.ends_at, func.array_agg(Booking.household_id))
        .where(Booking.amenity_id == amenity_id, build_day_filter(resident, day))
        .group_by(Booking.starts_at, Booking.ends_at)
    )
    booked_intervals = db.execute(holders).all()

    def describe_slot(slot: Slot) -> SlotResponse:
        household_ids = [
            household_id
            for starts_at, ends_at, holder_ids in booked_intervals
            if starts_at < slot.ends_at and ends_at > slot.starts_at
            for household_id in holder_ids
        ]
        remaining_capacity = max(amenity.slot_capacity - len(household_ids), 0)
        status = SlotStatus.AVAILABLE if remaining_capacity > 0 else SlotStatus.FULL
        if resident.household_id in household_ids:
            status = SlotStatus.BOOKED
        return SlotResponse.from_record(slot, status=status, remaining_capacity=remaining_capacity)

    slots = build_bookable_slots(amenity, day, resident.estate.zone, now)
    return SlotList(
        items=[describe_slot(slot) for slot in slots],
        is_household_limit_reached=is_household_limit_reached(db, amenity, resident, now),
    )


def list_household_bookings(
    db: Session, resident: User, query: HouseholdBookingQuery, now: datetime
) -> Page[Booking]:
    is_live = Booking.cancelled_at.is_(None) & (Booking.ends_at > now)
    statement = select(Booking).where(
        build_household_scope(resident), ~is_live if query.is_past else is_live
    )
    return fetch_page(db, statement, SORT_COLUMNS, query, descending=query.is_past)


def list_scheduled_bookings(db: Session, user: User, query: BookingScheduleQuery) -> Page[Booking]:
    statement = select(Booking).where(
        Booking.estate_id == user.estate_id, build_day_filter(user, query.date)
    )
    if query.amenity_id:
        statement = statement.where(Booking.amenity_id == query.amenity_id)
    return fetch_page(db, statement, SORT_COLUMNS, query)


def get_booking(db: Session, resident: User, booking_id: UUID) -> Booking:
    return get_record(db, Booking, booking_id, build_household_scope(resident))


def cancel_booking(db: Session, user: User, booking_id: UUID, now: datetime) -> Booking:
    """Cancel an upcoming booking of a resident's household, or of a manager's estate."""
    is_manager = user.role is Role.MANAGER
    scope = Booking.estate_id == user.estate_id if is_manager else build_household_scope(user)
    booking = lock_record(db, Booking, booking_id, scope)
    status = booking.get_status(now)
    if status is BookingStatus.CANCELLED:
        return booking
    if status is not BookingStatus.UPCOMING:
        raise ConflictError(
            BookingErrorCode.BOOKING_NOT_CANCELLABLE,
            f"booking_id={booking_id} has status={status}; expected upcoming",
        )
    if is_manager:
        amenities.cancel_bookings_as_manager(db, [booking], user.estate.zone, now)
    else:
        booking.cancelled_at = now
    return booking


def cancel_resident_bookings(db: Session, resident_id: UUID, now: datetime) -> set[UUID]:
    """Cancel the upcoming bookings that the resident made, and return their amenities' ids."""
    bookings = update(Booking).where(Booking.resident_id == resident_id, build_upcoming_filter(now))
    return set(db.scalars(bookings.values(cancelled_at=now).returning(Booking.amenity_id)))


def build_household_scope(resident: User) -> ColumnElement[bool]:
    return Booking.household_id == resident.household_id


def build_upcoming_filter(now: datetime) -> ColumnElement[bool]:
    return Booking.cancelled_at.is_(None) & (Booking.starts_at > now)


def build_day_filter(user: User, day: date) -> ColumnElement[bool]:
    """Match the bookings that are not cancelled and start on `day` in the user's estate."""
    return (
        Booking.cancelled_at.is_(None)
        & (Booking.starts_at >= get_day_start(day, user.estate.zone))
        & (Booking.starts_at < get_day_start(day + timedelta(days=1), user.estate.zone))
    )
