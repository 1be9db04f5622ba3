from datetime import date, timedelta
from functools import partial
from uuid import uuid4

import pytest

from tests.factories.amenities import SLOT_START, AmenityFactory, BookingFactory
from tests.factories.estates import OtherEstateFactory
from tests.factories.users import ResidentFactory
from tests.support.clock import NOW
from tests.support.concurrency import run_concurrently
from tests.support.notifications import list_notification_titles
from tests.support.responses import get_error, get_item_values, sort_status_codes

HOUR = timedelta(hours=1)
SECOND = timedelta(seconds=1)


def post_booking(client, amenity, starts_at=SLOT_START, **fields):
    body = {"id": uuid4(), "amenityId": amenity.id, "startsAt": starts_at.isoformat()}
    return client.post("/bookings", json=body | fields)


def test_booking_covers_its_slot(resident_client):
    booking = post_booking(resident_client, AmenityFactory(slot_minutes=90)).json

    assert (booking["status"], booking["endsAt"]) == ("upcoming", "2027-01-10T09:30:00Z")


def test_one_of_eight_concurrent_requests_gets_the_remaining_capacity(create_client):
    amenity = AmenityFactory(slot_capacity=2)
    BookingFactory(amenity=amenity)
    clients = [create_client(resident) for resident in ResidentFactory.create_batch(8)]

    responses = run_concurrently([partial(post_booking, client, amenity) for client in clients])

    assert sort_status_codes(responses) == [201] + [409] * 7


def test_concurrent_retries_book_once(resident_client):
    send_booking = partial(post_booking, resident_client, AmenityFactory(), id=uuid4())

    responses = run_concurrently([send_booking] * 4)

    assert sort_status_codes(responses) == [201] * 4
    assert len(resident_client.get("/bookings").json["items"]) == 1


def test_id_of_another_households_booking_conflicts(resident_client):
    response = post_booking(resident_client, AmenityFactory(), id=BookingFactory().id)

    assert get_error(response) == (409, "idConflict")


def test_concurrent_requests_respect_the_household_limit(resident_client):
    amenity = AmenityFactory(max_upcoming_bookings=2)
    starts = [SLOT_START + index * HOUR for index in range(3)]

    responses = run_concurrently(
        [partial(post_booking, resident_client, amenity, starts_at) for starts_at in starts]
    )

    assert sorted(map(get_error, responses)) == [(201, None)] * 2 + [(409, "bookingLimitReached")]


def test_household_books_a_slot_once(resident_client, resident):
    amenity = AmenityFactory(slot_capacity=5)
    BookingFactory(amenity=amenity, resident=resident)

    assert get_error(post_booking(resident_client, amenity)) == (409, "slotAlreadyBooked")


@pytest.mark.parametrize(
    ("now", "expected"), [(SLOT_START - SECOND, (201, None)), (SLOT_START, (409, "slotStarted"))]
)
def test_slot_can_be_booked_until_it_starts(resident_client, clock, now, expected):
    clock.move_to(now)

    assert get_error(post_booking(resident_client, AmenityFactory())) == expected


@pytest.mark.parametrize(
    ("offset", "expected"),
    [
        (timedelta(days=6), (201, None)),
        (timedelta(days=7), (409, "slotNotOffered")),
        (timedelta(days=1), (409, "slotNotOffered")),
        (timedelta(minutes=30), (409, "slotNotOffered")),
        (timedelta(hours=8), (409, "slotNotOffered")),
    ],
    ids=["last_day", "too_far_ahead", "closed_date", "between_slots", "at_closing_time"],
)
def test_only_an_offered_slot_can_be_booked(resident_client, offset, expected):
    amenity = AmenityFactory(max_advance_days=7, closed_dates=[date(2027, 1, 11)])

    assert get_error(post_booking(resident_client, amenity, SLOT_START + offset)) == expected


def test_amenity_of_another_estate_cannot_be_booked(resident_client):
    amenity = AmenityFactory(estate=OtherEstateFactory())

    assert get_error(post_booking(resident_client, amenity)) == (404, "notFound")


def test_cancelled_booking_releases_its_capacity(resident_client):
    amenity = AmenityFactory()
    BookingFactory(amenity=amenity, cancelled_at=NOW)

    assert post_booking(resident_client, amenity).status_code == 201


@pytest.mark.parametrize(
    ("now", "expected"),
    [(SLOT_START - SECOND, (200, None)), (SLOT_START, (409, "bookingNotCancellable"))],
)
def test_booking_can_be_cancelled_until_it_starts(resident_client, resident, clock, now, expected):
    booking = BookingFactory(resident=resident)
    clock.move_to(now)

    assert get_error(resident_client.post(f"/bookings/{booking.id}/cancel")) == expected


def test_retried_cancellation_by_a_manager_notifies_the_household_once(
    db, manager_client, resident
):
    booking = BookingFactory(resident=resident)

    responses = [manager_client.post(f"/bookings/{booking.id}/cancel") for _ in range(2)]

    assert [response.json["isCancelledByManager"] for response in responses] == [True, True]
    assert list_notification_titles(db, resident) == ["Tennis court booking cancelled"]


def test_manager_cannot_cancel_a_booking_of_another_estate(manager_client):
    booking = BookingFactory(estate=OtherEstateFactory())

    assert manager_client.post(f"/bookings/{booking.id}/cancel").status_code == 404


@pytest.fixture
def rescheduled_amenity(clock):
    """An amenity with hourly slots, and a two-hour booking in progress from an earlier schedule."""
    amenity = AmenityFactory()
    BookingFactory(amenity=amenity, ends_at=SLOT_START + 2 * HOUR)
    clock.move_to(SLOT_START)
    return amenity


@pytest.mark.parametrize(
    ("offset", "expected"), [(HOUR, (409, "slotFull")), (2 * HOUR, (201, None))]
)
def test_booking_in_progress_holds_the_slots_that_it_overlaps(
    resident_client, rescheduled_amenity, offset, expected
):
    response = post_booking(resident_client, rescheduled_amenity, SLOT_START + offset)

    assert get_error(response) == expected


def test_slot_list_counts_an_overlapping_booking(resident_client, rescheduled_amenity):
    response = resident_client.get(f"/amenities/{rescheduled_amenity.id}/slots?date=2027-01-10")

    assert get_item_values(response, "status")[:2] == ["full", "available"]


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("POST", "/cancel")])
def test_booking_of_another_household_is_not_found(resident_client, method, suffix):
    response = resident_client.open(f"/bookings/{BookingFactory().id}{suffix}", method=method)

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("is_past", "expected"), [("false", ["active", "upcoming"]), ("true", ["cancelled", "ended"])]
)
def test_household_list_separates_past_bookings(resident_client, resident, is_past, expected):
    BookingFactory(resident=resident, cancelled_at=NOW)
    for starts_at in (NOW - HOUR, NOW, SLOT_START):
        BookingFactory(resident=resident, starts_at=starts_at)

    response = resident_client.get(f"/bookings?isPast={is_past}")

    assert get_item_values(response, "status") == expected


def test_schedule_lists_the_estates_uncancelled_bookings_of_a_local_day(guard_client):
    local_midnight = SLOT_START - 9 * HOUR
    booking = BookingFactory(starts_at=local_midnight)
    BookingFactory(starts_at=local_midnight + 24 * HOUR)
    BookingFactory(cancelled_at=NOW)
    BookingFactory(estate=OtherEstateFactory())

    response = guard_client.get("/bookings/schedule?date=2027-01-10")

    assert get_item_values(response, "id") == [str(booking.id)]


def test_schedule_filters_by_amenity(manager_client):
    booking, _ = BookingFactory.create_batch(2)
    query = {"date": "2027-01-10", "amenityId": booking.amenity_id}

    response = manager_client.get("/bookings/schedule", query_string=query)

    assert get_item_values(response, "id") == [str(booking.id)]


def test_move_out_cancels_upcoming_bookings(manager_client, resident):
    BookingFactory(resident=resident)

    manager_client.post(f"/units/{resident.unit_id}/move-out")

    assert manager_client.get("/bookings/schedule?date=2027-01-10").json["items"] == []


def test_account_deletion_keeps_only_past_bookings_without_the_name(
    resident_client, guard_client, resident
):
    BookingFactory(resident=resident, starts_at=NOW - HOUR)
    BookingFactory(resident=resident, starts_at=NOW + HOUR)

    resident_client.delete("/me")

    response = guard_client.get("/bookings/schedule?date=2027-01-09")
    assert get_item_values(response, "residentName") == ["Deleted account"]


def test_booking_of_another_amenity_uses_no_capacity(resident_client):
    BookingFactory()

    assert post_booking(resident_client, AmenityFactory()).status_code == 201


def test_slot_list_counts_only_the_amenitys_uncancelled_bookings(resident_client):
    amenity = AmenityFactory()
    BookingFactory(amenity=amenity, cancelled_at=NOW)
    BookingFactory()

    response = resident_client.get(f"/amenities/{amenity.id}/slots?date=2027-01-10")

    assert set(get_item_values(response, "status")) == {"available"}


def test_limit_counts_only_the_households_upcoming_bookings_of_the_amenity(
    resident_client, resident
):
    amenity = AmenityFactory(max_upcoming_bookings=1)
    BookingFactory(amenity=amenity)
    BookingFactory(resident=resident)
    BookingFactory(amenity=amenity, resident=resident, cancelled_at=NOW)

    assert post_booking(resident_client, amenity, SLOT_START + HOUR).status_code == 201


def test_household_list_omits_another_households_bookings(resident_client):
    BookingFactory()

    assert resident_client.get("/bookings").json["items"] == []


def test_schedule_omits_an_earlier_days_bookings(guard_client):
    BookingFactory()

    assert guard_client.get("/bookings/schedule?date=2027-01-11").json["items"] == []
