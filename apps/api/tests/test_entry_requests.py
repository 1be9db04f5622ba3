from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from gatepost.models.users import UserStatus
from gatepost.services.entry_requests import list_pending_requests, replace_photo
from gatepost.services.memberships import move_out_household
from tests.factories.entry_requests import EntryRequestFactory
from tests.factories.estates import HouseholdFactory, OtherEstateFactory
from tests.factories.users import GuardFactory, HouseholdMemberFactory, ResidentFactory
from tests.support.clock import NOW
from tests.support.concurrency import run_during_transaction
from tests.support.entry_requests import post_entry_request
from tests.support.notifications import list_notification_titles
from tests.support.photos import upload_photo
from tests.support.responses import get_error, get_item_values


def put_photo(client, entry_request):
    body = {"photoId": upload_photo(client)}
    return client.put(f"/entry-requests/{entry_request.id}/photo", json=body)


def test_new_request_is_pending_for_five_minutes(guard_client, resident):
    response = post_entry_request(guard_client, resident.unit_id, plate="kja 482 xy")

    expected = {
        "status": "pending",
        "unitLabel": "B12",
        "guardName": "Musa Ibrahim",
        "plate": "KJA 482 XY",
        "expiresAt": "2027-01-09T13:10:00Z",
    }
    assert response.status_code == 201
    assert response.json.items() >= expected.items()


def test_new_request_notifies_every_household_member(guard_client, resident, db):
    member = HouseholdMemberFactory(resident=resident)

    post_entry_request(guard_client, resident.unit_id)

    assert list_notification_titles(db, member) == ["Sani Bello is at the gate"]


def test_new_request_does_not_notify_another_household(guard_client, resident, db):
    post_entry_request(guard_client, ResidentFactory().unit_id)

    assert list_notification_titles(db, resident) == []


def test_repeated_create_notifies_once(guard_client, resident, db):
    request_id = str(uuid4())
    post_entry_request(guard_client, resident.unit_id, id=request_id)

    response = post_entry_request(guard_client, resident.unit_id, id=request_id)

    assert response.status_code == 201
    assert list_notification_titles(db, resident) == ["Sani Bello is at the gate"]


def test_id_of_another_estates_request_is_rejected(guard_client, resident):
    entry_request = EntryRequestFactory(estate=OtherEstateFactory())

    response = post_entry_request(guard_client, resident.unit_id, id=entry_request.id)

    assert get_error(response) == (409, "idConflict")


def test_request_for_vacant_unit_is_rejected(guard_client):
    response = post_entry_request(guard_client, HouseholdFactory().unit_id)

    assert get_error(response) == (409, "unitHasNoResidents")


def test_request_during_a_move_out_is_rejected(db, guard_client, manager, resident):
    send_request = partial(post_entry_request, guard_client, resident.unit_id)
    move_out_household(db, manager, resident.unit_id, NOW)

    assert get_error(run_during_transaction(db, send_request)) == (409, "unitHasNoResidents")


def test_request_for_unit_with_only_suspended_residents_is_rejected(guard_client):
    resident = ResidentFactory(status=UserStatus.SUSPENDED)

    response = post_entry_request(guard_client, resident.unit_id)

    assert get_error(response) == (409, "unitHasNoResidents")


def test_request_for_another_estates_unit_is_not_found(guard_client):
    resident = ResidentFactory(estate=OtherEstateFactory())

    assert post_entry_request(guard_client, resident.unit_id).status_code == 404


@pytest.mark.parametrize(("length", "expected"), [(500, 201), (501, 422)])
def test_note_may_have_500_characters(guard_client, resident, length, expected):
    response = post_entry_request(guard_client, resident.unit_id, note="a" * length)

    assert response.status_code == expected


def test_another_household_cannot_read_the_request(resident_client):
    assert resident_client.get(f"/entry-requests/{EntryRequestFactory().id}").status_code == 404


def test_guard_lists_the_estates_requests_of_the_last_day(guard_client):
    EntryRequestFactory(visitor_name="Newest")
    EntryRequestFactory(visitor_name="Older", created_at=NOW - timedelta(hours=23))
    EntryRequestFactory(created_at=NOW - timedelta(hours=24))
    EntryRequestFactory(estate=OtherEstateFactory())

    response = guard_client.get("/entry-requests")

    assert get_item_values(response, "visitorName") == ["Newest", "Older"]


def test_manager_lists_the_estates_requests_of_any_age(manager_client):
    EntryRequestFactory(visitor_name="Own", created_at=NOW - timedelta(days=2))
    EntryRequestFactory(estate=OtherEstateFactory())

    assert get_item_values(manager_client.get("/entry-requests"), "visitorName") == ["Own"]


def test_recent_list_covers_fifteen_minutes(guard_client):
    EntryRequestFactory()
    EntryRequestFactory(created_at=NOW - timedelta(minutes=14))
    EntryRequestFactory(created_at=NOW - timedelta(minutes=15))

    response = guard_client.get("/entry-requests/recent")

    assert get_item_values(response, "status") == ["timedOut", "pending"]


def test_recent_list_omits_another_households_requests(resident_client):
    EntryRequestFactory()

    assert resident_client.get("/entry-requests/recent").json["items"] == []


def test_pending_list_omits_answered_requests(db, resident):
    pending_request = EntryRequestFactory(resident=resident)
    EntryRequestFactory(resident=resident, declined=True)

    assert list_pending_requests(db, resident, NOW) == [pending_request]


def test_household_reads_the_photo_sent_with_the_request(guard_client, resident_client, resident):
    photo_id = upload_photo(guard_client)

    response = post_entry_request(guard_client, resident.unit_id, photoId=photo_id)

    assert resident_client.get(response.json["photoUrl"]).status_code == 200


def test_household_reads_the_photo_added_later(guard_client, guard, resident_client, resident):
    response = put_photo(guard_client, EntryRequestFactory(guard=guard, resident=resident))

    assert resident_client.get(response.json["photoUrl"]).status_code == 200


def test_second_photo_replaces_the_first(guard_client, guard, resident_client, resident):
    entry_request = EntryRequestFactory(guard=guard, resident=resident)
    first_url = put_photo(guard_client, entry_request).json["photoUrl"]

    put_photo(guard_client, entry_request)

    assert resident_client.get(first_url).status_code == 404


def test_second_photo_replaces_one_that_is_being_set(
    db, guard_client, guard, resident_client, resident
):
    entry_request = EntryRequestFactory(guard=guard, resident=resident)
    first_photo_id = upload_photo(guard_client)
    replace_photo(db, guard, entry_request.id, first_photo_id, NOW)

    run_during_transaction(db, partial(put_photo, guard_client, entry_request))

    assert resident_client.get(f"/photos/{first_photo_id}").status_code == 404


def test_photo_does_not_replace_that_of_another_request(
    guard_client, guard, resident_client, resident
):
    response = put_photo(guard_client, EntryRequestFactory(guard=guard, resident=resident))

    put_photo(guard_client, EntryRequestFactory(guard=guard))

    assert resident_client.get(response.json["photoUrl"]).status_code == 200


def test_another_household_cannot_read_the_photo(guard_client, guard, resident_client):
    response = put_photo(guard_client, EntryRequestFactory(guard=guard))

    assert resident_client.get(response.json["photoUrl"]).status_code == 404


def test_guard_cannot_set_the_photo_after_a_day(guard_client, guard):
    entry_request = EntryRequestFactory(guard=guard, created_at=NOW - timedelta(days=1))

    assert put_photo(guard_client, entry_request).status_code == 404


def test_another_guard_cannot_set_the_photo(guard_client):
    assert put_photo(guard_client, EntryRequestFactory(guard=GuardFactory())).status_code == 404


@pytest.mark.parametrize(
    ("age_seconds", "expected"), [(44, 409), (45, 200), (899, 200), (900, 409)]
)
def test_contacts_are_shown_from_45_seconds_to_15_minutes(guard_client, age_seconds, expected):
    entry_request = EntryRequestFactory(created_at=NOW - timedelta(seconds=age_seconds))

    response = guard_client.get(f"/entry-requests/{entry_request.id}/contacts")

    assert response.status_code == expected


def test_contacts_are_hidden_once_the_household_has_answered(guard_client):
    entry_request = EntryRequestFactory(created_at=NOW - timedelta(minutes=1), declined=True)

    response = guard_client.get(f"/entry-requests/{entry_request.id}/contacts")

    assert get_error(response) == (409, "contactsUnavailable")


def test_contacts_are_the_verified_members_with_a_number(guard_client, resident):
    HouseholdMemberFactory(resident=resident, status=UserStatus.SUSPENDED)
    HouseholdMemberFactory(resident=resident, phone=None)
    ResidentFactory()
    entry_request = EntryRequestFactory(resident=resident, created_at=NOW - timedelta(minutes=1))

    response = guard_client.get(f"/entry-requests/{entry_request.id}/contacts")

    assert get_item_values(response, "phone") == [resident.phone]
