from datetime import date, timedelta
from zoneinfo import ZoneInfo

import pytest

from gatepost.services.amenity_slots import build_slots
from tests.factories.amenities import SLOT_START, AmenityFactory, BookingFactory, build_daily_hours
from tests.support.responses import get_item_values

LONDON = ZoneInfo("Europe/London")
CLOCKS_FORWARD_DAY = date(2027, 3, 28)
CLOCKS_BACK_DAY = date(2027, 10, 31)


@pytest.mark.parametrize(
    ("day", "hours", "expected"),
    [
        (CLOCKS_FORWARD_DAY, (0, 3), ["00:00 GMT", "02:00 BST"]),
        (CLOCKS_BACK_DAY, (0, 3), ["00:00 BST", "01:00 BST", "01:00 GMT", "02:00 GMT"]),
        (CLOCKS_FORWARD_DAY, (9, 11), ["09:00 BST", "10:00 BST"]),
        (CLOCKS_BACK_DAY, (22, 24), ["22:00 GMT", "23:00 GMT"]),
    ],
)
def test_slots_follow_the_wall_clock_when_it_changes(day, hours, expected):
    slots = build_slots(AmenityFactory(opening_hours=build_daily_hours(*hours)), day, LONDON)

    assert [f"{slot.starts_at.astimezone(LONDON):%H:%M %Z}" for slot in slots] == expected


def test_no_slot_ends_after_closing_time():
    amenity = AmenityFactory(opening_hours=build_daily_hours(9, 13), slot_minutes=90)

    slots = build_slots(amenity, date(2027, 1, 10), LONDON)

    assert [f"{slot.ends_at:%H:%M}" for slot in slots] == ["10:30", "12:00"]


def test_slot_list_omits_slots_that_have_started(resident_client):
    response = resident_client.get(f"/amenities/{AmenityFactory().id}/slots?date=2027-01-09")

    assert get_item_values(response, "startsAt") == ["2027-01-09T14:00:00Z", "2027-01-09T15:00:00Z"]


def test_slot_list_distinguishes_booked_full_and_available(resident_client, resident):
    amenity = AmenityFactory(opening_hours=build_daily_hours(9, 12))
    BookingFactory(amenity=amenity, resident=resident)
    BookingFactory(amenity=amenity, starts_at=SLOT_START + timedelta(hours=1))

    response = resident_client.get(f"/amenities/{amenity.id}/slots?date=2027-01-10")

    assert get_item_values(response, "status") == ["booked", "full", "available"]
