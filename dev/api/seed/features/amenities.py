from datetime import timedelta
from uuid import uuid4

from sqlalchemy.orm import Session

from dev.api.seed.estate import SeedEstate
from gatepost.models.amenities import AmenityIllustration
from gatepost.schemas.amenities import CreateAmenityRequest, OpeningHours
from gatepost.schemas.bookings import CreateBookingRequest
from gatepost.services import amenities, bookings


def build_hours(first_weekday: int, opening_hour: int, closing_hour: int) -> list[OpeningHours]:
    """Return the same hours for each day from `first_weekday` to Sunday."""
    return [
        OpeningHours(
            weekday=weekday, opening_minute=opening_hour * 60, closing_minute=closing_hour * 60
        )
        for weekday in range(first_weekday, 8)
    ]


POOL = CreateAmenityRequest(
    id=uuid4(),
    name="Swimming pool",
    description="Up to four swimmers a booking. Children need an adult with them.",
    illustration=AmenityIllustration.POOL,
    opening_hours=build_hours(1, 7, 19),
    slot_minutes=60,
    slot_capacity=4,
    max_advance_days=14,
    max_upcoming_bookings=3,
)
TENNIS_COURT = POOL.model_copy(
    update={
        "id": uuid4(),
        "name": "Tennis court",
        "description": "Floodlit after dark. Collect the key from the gate.",
        "illustration": AmenityIllustration.TENNIS,
        "opening_hours": build_hours(1, 6, 21),
        "slot_capacity": 1,
    }
)
CLUBHOUSE = TENNIS_COURT.model_copy(
    update={
        "id": uuid4(),
        "name": "Clubhouse",
        "description": "Seats 60, with a kitchen. Music off by 22:00.",
        "illustration": AmenityIllustration.PARTY,
        "opening_hours": build_hours(5, 10, 22),
        "slot_minutes": 240,
        "max_advance_days": 60,
    }
)
# The resident's key, the amenity, the day offset from today and the hour.
BOOKINGS = [
    ("ada", POOL, -6, 16),
    ("obi", TENNIS_COURT, -2, 18),
    ("kunle", TENNIS_COURT, 0, 7),
    ("halima", POOL, 0, 10),
    ("efe", POOL, 0, 16),
    ("zainab", TENNIS_COURT, 0, 19),
    ("kunle", TENNIS_COURT, 1, 7),
    ("ifeanyi", TENNIS_COURT, 1, 8),
    ("ada", TENNIS_COURT, 1, 17),
    ("fatima", POOL, 1, 10),
    ("obi", POOL, 3, 16),
]


def seed_feature(db: Session, seed: SeedEstate) -> None:
    for amenity in (POOL, TENNIS_COURT, CLUBHOUSE):
        amenities.create_amenity(db, seed.users["ngozi"], amenity, seed.estate.created_at)
    for resident_key, amenity, day_offset, hour in BOOKINGS:
        starts_at = seed.get_local_time(day_offset, hour)
        request = CreateBookingRequest(id=uuid4(), amenity_id=amenity.id, starts_at=starts_at)
        booked_at = starts_at - timedelta(days=4)
        bookings.create_booking(db, seed.users[resident_key], request, booked_at)
