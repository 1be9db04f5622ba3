from datetime import UTC, datetime, timedelta

from factory import LazyAttribute, LazyFunction, SelfAttribute, SubFactory

from gatepost.models.amenities import Amenity, AmenityIllustration, Booking
from tests.factories.estates import EstateRecordFactory
from tests.factories.users import HouseholdRecordFactory

# Sunday 10 January 2027, 09:00 in Africa/Lagos: the day after NOW.
SLOT_START = datetime(2027, 1, 10, 8, tzinfo=UTC)


def build_daily_hours(opening_hour, closing_hour):
    minutes = {"opening_minute": opening_hour * 60, "closing_minute": closing_hour * 60}
    return [{"weekday": weekday, **minutes} for weekday in range(1, 8)]


class AmenityFactory(EstateRecordFactory):
    class Meta:
        model = Amenity

    name = "Tennis court"
    description = ""
    illustration = AmenityIllustration.TENNIS
    is_bookable = True
    opening_hours = build_daily_hours(9, 17)
    closed_dates = LazyFunction(list)
    slot_minutes = 60
    slot_capacity = 1
    max_advance_days = 7
    max_upcoming_bookings = 2


class BookingFactory(HouseholdRecordFactory):
    class Meta:
        model = Booking

    class Params:
        amenity = SubFactory(AmenityFactory, estate=SelfAttribute("..estate"))

    amenity_id = SelfAttribute("amenity.id")
    resident_id = SelfAttribute("resident.id")
    starts_at = SLOT_START
    ends_at = LazyAttribute(lambda booking: booking.starts_at + timedelta(hours=1))
    capacity_index = 0
