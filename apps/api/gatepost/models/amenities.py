from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Date, ForeignKey, Index, select, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, column_property, mapped_column

from gatepost.models.estates import EstateRecord
from gatepost.models.units import HouseholdRecord
from gatepost.models.users import map_user_name

AMENITY_RECORD_TYPE = "amenity"
NOT_CANCELLED = text("cancelled_at IS NULL")


class AmenityIllustration(StrEnum):
    POOL = "pool"
    TENNIS = "tennis"
    FOOTBALL = "football"
    GYM = "gym"
    PARTY = "party"
    TREE = "tree"


class BookingStatus(StrEnum):
    UPCOMING = "upcoming"
    ACTIVE = "active"
    ENDED = "ended"
    CANCELLED = "cancelled"


class Amenity(EstateRecord):
    __tablename__ = "amenities"
    __table_args__ = (Index(None, "estate_id", "name", "id"),)

    name: Mapped[str]
    description: Mapped[str]
    illustration: Mapped[AmenityIllustration]
    is_bookable: Mapped[bool]
    # The fields of `OpeningHours`, for each weekday on which the amenity opens.
    opening_hours: Mapped[list[dict[str, int]]] = mapped_column(JSONB)
    closed_dates: Mapped[list[date]] = mapped_column(ARRAY(Date))
    slot_minutes: Mapped[int]
    slot_capacity: Mapped[int]
    max_advance_days: Mapped[int]
    max_upcoming_bookings: Mapped[int]


class Booking(HouseholdRecord):
    __tablename__ = "bookings"
    __table_args__ = (
        Index(None, "estate_id", "starts_at", "ends_at", "id"),
        Index(None, "household_id", "starts_at", "ends_at", "id"),
        Index(
            "uq_bookings_capacity_index",
            "amenity_id",
            "starts_at",
            "capacity_index",
            unique=True,
            postgresql_where=NOT_CANCELLED,
        ),
    )

    amenity_id: Mapped[UUID] = mapped_column(ForeignKey("amenities.id"))
    resident_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    # Which unit of the slot's capacity the booking holds, so that an index prevents overbooking.
    capacity_index: Mapped[int]
    cancelled_at: Mapped[datetime | None]
    is_cancelled_by_manager: Mapped[bool] = mapped_column(default=False)

    resident_name: Mapped[str] = map_user_name(resident_id)
    amenity_name: Mapped[str] = column_property(
        select(Amenity.name).where(Amenity.id == amenity_id).scalar_subquery()
    )
    amenity_illustration: Mapped[AmenityIllustration] = column_property(
        select(Amenity.illustration).where(Amenity.id == amenity_id).scalar_subquery()
    )

    def get_status(self, now: datetime) -> BookingStatus:
        if self.cancelled_at is not None:
            return BookingStatus.CANCELLED
        if now < self.starts_at:
            return BookingStatus.UPCOMING
        return BookingStatus.ACTIVE if now < self.ends_at else BookingStatus.ENDED
