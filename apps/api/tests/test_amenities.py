from datetime import timedelta
from uuid import uuid4

import pytest

from tests.factories.amenities import SLOT_START, AmenityFactory, BookingFactory
from tests.factories.estates import OtherEstateFactory
from tests.support.clock import NOW
from tests.support.notifications import list_notification_titles
from tests.support.responses import get_error, get_item_values


def build_sunday_hours(opening_minute=540, closing_minute=1020):
    return [{"weekday": 7, "openingMinute": opening_minute, "closingMinute": closing_minute}]


def build_amenity_body(**fields):
    return {
        "id": str(uuid4()),
        "name": "Tennis court",
        "illustration": "tennis",
        "openingHours": build_sunday_hours(),
        "slotMinutes": 60,
        "slotCapacity": 1,
        "maxAdvanceDays": 7,
        "maxUpcomingBookings": 2,
    } | fields


def update_amenity(client, amenity_id, **fields):
    return client.put(f"/amenities/{amenity_id}", json=build_amenity_body(**fields))


def get_update_outcome(response):
    return response.json["isSaved"], [item["id"] for item in response.json["affectedBookings"]]


@pytest.fixture(
    params=[
        {"closedDates": ["2027-01-10"]},
        {"openingHours": build_sunday_hours(opening_minute=600)},
        {"slotMinutes": 30},
        {"isBookable": False},
    ],
    ids=["closed_date", "later_opening", "shorter_slots", "not_bookable"],
)
def schedule_change(request):
    """Fields that remove the slot at SLOT_START."""
    return request.param


def test_repeated_create_stores_one_amenity(manager_client):
    body = build_amenity_body()
    manager_client.post("/amenities", json=body)

    manager_client.post("/amenities", json=body)

    response = manager_client.get("/amenities")
    assert get_item_values(response, "openingHours") == [build_sunday_hours()]


@pytest.mark.parametrize(
    ("opening_hours", "expected"),
    [
        (build_sunday_hours(540, 600), 201),
        (build_sunday_hours(540, 599), 422),
        (build_sunday_hours(0, 1440), 201),
        (build_sunday_hours(0, 1441), 422),
        (build_sunday_hours() * 2, 422),
        ([], 422),
    ],
)
def test_opening_hours_are_validated(manager_client, opening_hours, expected):
    body = build_amenity_body(openingHours=opening_hours)

    assert manager_client.post("/amenities", json=body).status_code == expected


def test_residents_list_only_the_estates_bookable_amenities(resident_client):
    AmenityFactory(name="Pool")
    AmenityFactory(is_bookable=False)
    AmenityFactory(estate=OtherEstateFactory())

    assert get_item_values(resident_client.get("/amenities"), "name") == ["Pool"]


def test_id_of_another_estates_amenity_conflicts(manager_client):
    body = build_amenity_body(id=AmenityFactory(estate=OtherEstateFactory()).id)

    assert get_error(manager_client.post("/amenities", json=body)) == (409, "idConflict")


def test_amenity_of_another_estate_is_not_found(resident_client):
    amenity = AmenityFactory(estate=OtherEstateFactory())

    assert resident_client.get(f"/amenities/{amenity.id}").status_code == 404


def test_amenity_of_another_estate_cannot_be_updated(manager_client):
    amenity = AmenityFactory(estate=OtherEstateFactory())

    assert get_error(update_amenity(manager_client, amenity.id)) == (404, "notFound")


def test_change_that_affects_no_upcoming_booking_is_saved(manager_client):
    amenity = AmenityFactory()
    BookingFactory(amenity=amenity)
    BookingFactory(amenity=amenity, starts_at=SLOT_START - timedelta(days=2))

    update_amenity(manager_client, amenity.id, name="Court 1")

    assert manager_client.get(f"/amenities/{amenity.id}").json["name"] == "Court 1"


def test_unconfirmed_change_lists_the_affected_bookings_and_saves_nothing(
    manager_client, schedule_change
):
    booking = BookingFactory()
    stored_amenities = manager_client.get("/amenities").json

    response = update_amenity(manager_client, booking.amenity_id, **schedule_change)

    assert get_update_outcome(response) == (False, [str(booking.id)])
    assert manager_client.get("/amenities").json == stored_amenities


def test_confirmed_change_cancels_the_booking(
    manager_client, resident_client, resident, schedule_change
):
    booking = BookingFactory(resident=resident)

    update_amenity(
        manager_client, booking.amenity_id, confirmedBookingIds=[booking.id], **schedule_change
    )

    assert resident_client.get(f"/bookings/{booking.id}").json["status"] == "cancelled"


def test_confirmed_change_notifies_the_household(db, manager_client, resident):
    booking = BookingFactory(resident=resident)

    update_amenity(
        manager_client, booking.amenity_id, confirmedBookingIds=[booking.id], isBookable=False
    )

    assert list_notification_titles(db, resident) == ["Tennis court booking cancelled"]


def test_booking_made_after_the_preview_needs_a_new_confirmation(manager_client):
    amenity = AmenityFactory()
    booking = BookingFactory(amenity=amenity)
    new_booking = BookingFactory(amenity=amenity, starts_at=SLOT_START + timedelta(hours=1))

    response = update_amenity(
        manager_client, amenity.id, isBookable=False, confirmedBookingIds=[booking.id]
    )

    assert get_update_outcome(response) == (False, [str(booking.id), str(new_booking.id)])


def test_lower_capacity_affects_the_latest_booking(manager_client):
    amenity = AmenityFactory(slot_capacity=2)
    latest_booking = BookingFactory(amenity=amenity)
    BookingFactory(amenity=amenity, capacity_index=1, created_at=NOW - timedelta(hours=1))

    response = update_amenity(manager_client, amenity.id, slotCapacity=1)

    assert get_update_outcome(response) == (False, [str(latest_booking.id)])


def test_change_affects_no_cancelled_booking(manager_client):
    booking = BookingFactory(cancelled_at=NOW)

    response = update_amenity(manager_client, booking.amenity_id, isBookable=False)

    assert get_update_outcome(response) == (True, [])


def test_change_affects_no_booking_of_another_amenity(manager_client):
    BookingFactory()

    response = update_amenity(manager_client, AmenityFactory().id, isBookable=False)

    assert get_update_outcome(response) == (True, [])
