"""The slots that an amenity's opening hours define. Slots are computed, never stored."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from gatepost.models.amenities import Amenity
from gatepost.schemas.amenities import OpeningHours


@dataclass(frozen=True)
class Slot:
    starts_at: datetime
    ends_at: datetime


def build_slots(amenity: Amenity, day: date, zone: ZoneInfo) -> list[Slot]:
    """Divide the day's opening hours into slots of equal elapsed time, across any clock change."""
    hours = find_opening_hours(amenity, day)
    if hours is None:
        return []
    opens_at = convert_wall_clock_minute(day, hours.opening_minute, zone)
    closes_at = convert_wall_clock_minute(day, hours.closing_minute, zone)
    duration = timedelta(minutes=amenity.slot_minutes)
    return [
        Slot(opens_at + index * duration, opens_at + (index + 1) * duration)
        for index in range((closes_at - opens_at) // duration)
    ]


def build_bookable_slots(amenity: Amenity, day: date, zone: ZoneInfo, now: datetime) -> list[Slot]:
    if (day - now.astimezone(zone).date()).days > amenity.max_advance_days:
        return []
    return [slot for slot in build_slots(amenity, day, zone) if slot.starts_at > now]


def find_opening_hours(amenity: Amenity, day: date) -> OpeningHours | None:
    if not amenity.is_bookable or day in amenity.closed_dates:
        return None
    weekly_hours = map(OpeningHours.model_validate, amenity.opening_hours)
    return next((hours for hours in weekly_hours if hours.weekday == day.isoweekday()), None)


def convert_wall_clock_minute(day: date, minute: int, zone: ZoneInfo) -> datetime:
    # Adding to a zoned datetime moves the wall clock, whatever time elapses.
    return (datetime.combine(day, time.min, zone) + timedelta(minutes=minute)).astimezone(UTC)
