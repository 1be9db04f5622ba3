from dataclasses import dataclass
from datetime import datetime
from itertools import groupby
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import Session

from gatepost.core.estate_time import format_visit_window
from gatepost.core.pagination import Page, fetch_page
from gatepost.models.amenities import Amenity, Booking
from gatepost.models.notifications import NotificationCategory
from gatepost.models.users import Role, User
from gatepost.schemas.amenities import CreateAmenityRequest, UpdateAmenityRequest
from gatepost.schemas.base import PageQuery
from gatepost.services.amenity_slots import Slot, build_slots
from gatepost.services.notifications import Audience, NotificationDraft, notify_audiences
from gatepost.services.records import find_repeated_create, get_record, lock_record


@dataclass(frozen=True)
class AmenityUpdate:
    is_saved: bool
    affected_bookings: list[Booking]


def create_amenity(
    db: Session, manager: User, request: CreateAmenityRequest, now: datetime
) -> Amenity:
    in_estate = Amenity.estate_id == manager.estate_id
    if amenity := find_repeated_create(db, Amenity, request.id, in_estate):
        return amenity
    amenity = Amenity(estate_id=manager.estate_id, created_at=now, **request.model_dump())
    db.add(amenity)
    return amenity


def list_amenities(db: Session, user: User, query: PageQuery) -> Page[Amenity]:
    statement = select(Amenity).where(Amenity.estate_id == user.estate_id)
    if user.role is not Role.MANAGER:
        statement = statement.where(Amenity.is_bookable)
    return fetch_page(db, statement, [Amenity.name, Amenity.id], query)


def get_amenity(db: Session, user: User, amenity_id: UUID) -> Amenity:
    return get_record(db, Amenity, amenity_id, Amenity.estate_id == user.estate_id)


def lock_amenity(db: Session, user: User, amenity_id: UUID) -> Amenity:
    """Serialize the amenity's new bookings with each other and with changes to its schedule."""
    return lock_record(db, Amenity, amenity_id, Amenity.estate_id == user.estate_id)


def update_amenity(
    db: Session, manager: User, amenity_id: UUID, request: UpdateAmenityRequest, now: datetime
) -> AmenityUpdate:
    """Save `request` only if the manager has confirmed every booking that it cancels."""
    amenity, zone = lock_amenity(db, manager, amenity_id), manager.estate.zone
    fields = request.model_dump(exclude={"confirmed_booking_ids"})
    bookings = lock_affected_bookings(db, Amenity(id=amenity_id, **fields), zone, now)
    if not {booking.id for booking in bookings}.issubset(request.confirmed_booking_ids):
        return AmenityUpdate(is_saved=False, affected_bookings=bookings)
    cancel_bookings_as_manager(db, bookings, zone, now)
    for name, value in fields.items():
        setattr(amenity, name, value)
    return AmenityUpdate(is_saved=True, affected_bookings=bookings)


def lock_affected_bookings(
    db: Session, proposed_amenity: Amenity, zone: ZoneInfo, now: datetime
) -> list[Booking]:
    """Return the upcoming bookings whose slot is removed, or that exceed its new capacity."""
    bookings = db.scalars(
        select(Booking)
        .filter_by(amenity_id=proposed_amenity.id, cancelled_at=None)
        .where(Booking.starts_at > now)
        .order_by(Booking.starts_at, Booking.created_at, Booking.id)
        .with_for_update(of=Booking)
    )
    affected_bookings = []
    for slot, slot_bookings in groupby(bookings, lambda item: Slot(item.starts_at, item.ends_at)):
        slots = build_slots(proposed_amenity, slot.starts_at.astimezone(zone).date(), zone)
        capacity = proposed_amenity.slot_capacity if slot in slots else 0
        affected_bookings += list(slot_bookings)[capacity:]
    return affected_bookings


def cancel_bookings_as_manager(
    db: Session, bookings: list[Booking], zone: ZoneInfo, now: datetime
) -> None:
    """Cancel the locked `bookings`, and notify their households."""
    deliveries = [
        (Audience(household_id=booking.household_id), build_cancellation_draft(booking, zone))
        for booking in bookings
    ]
    notify_audiences(db, deliveries, now)
    for booking in bookings:
        booking.cancelled_at, booking.is_cancelled_by_manager = now, True


def build_cancellation_draft(booking: Booking, zone: ZoneInfo) -> NotificationDraft:
    window = format_visit_window(booking.starts_at, booking.ends_at, zone)
    return NotificationDraft(
        category=NotificationCategory.BOOKINGS,
        title=f"{booking.amenity_name} booking cancelled",
        body=f"The estate office cancelled your booking for {window}.",
        link=f"/bookings/{booking.id}",
        source_id=booking.id,
    )
