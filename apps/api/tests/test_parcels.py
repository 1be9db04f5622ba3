from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest
from sqlalchemy import select

from gatepost.models.parcels import Parcel
from gatepost.services.memberships import move_out_household
from gatepost.services.parcels import delete_released_parcels
from tests.factories.estates import HouseholdFactory, OtherEstateFactory
from tests.factories.parcels import ParcelFactory
from tests.factories.users import GuardFactory, HouseholdMemberFactory, ResidentFactory
from tests.support.clock import NOW
from tests.support.concurrency import run_concurrently, run_during_transaction
from tests.support.notifications import list_notification_titles
from tests.support.photos import upload_photo
from tests.support.responses import get_error, get_item_values, sort_status_codes


def record_parcel(client, unit_id, **fields):
    return client.post("/parcels", json={"id": str(uuid4()), "unitId": str(unit_id)} | fields)


def release_parcel(client, parcel, code="004217"):
    return client.post(f"/parcels/{parcel.id}/release", json={"code": code})


def test_parcel_notifies_each_household_member(guard_client, resident, db):
    member = HouseholdMemberFactory(resident=resident)

    record_parcel(guard_client, resident.unit_id)

    assert list_notification_titles(db, member) == ["A parcel is waiting at the gate"]


def test_parcel_notifies_no_user_outside_its_household(guard_client, guard, resident, db):
    record_parcel(guard_client, ResidentFactory().unit_id)

    assert [list_notification_titles(db, user) for user in (guard, resident)] == [[], []]


def test_repeated_id_notifies_once(guard_client, resident, db):
    parcel_id = record_parcel(guard_client, resident.unit_id).json["id"]

    record_parcel(guard_client, resident.unit_id, id=parcel_id)

    assert len(list_notification_titles(db, resident)) == 1


def test_id_of_another_estates_parcel_is_rejected(guard_client, resident):
    parcel = ParcelFactory(estate=OtherEstateFactory())

    response = record_parcel(guard_client, resident.unit_id, id=parcel.id)

    assert get_error(response) == (409, "idConflict")


def test_parcel_for_a_vacant_unit_is_rejected(guard_client):
    response = record_parcel(guard_client, HouseholdFactory().unit_id)

    assert get_error(response) == (409, "parcelUnitVacant")


def test_parcel_during_a_move_out_is_rejected(db, guard_client, manager, resident):
    send_request = partial(record_parcel, guard_client, resident.unit_id)
    move_out_household(db, manager, resident.unit_id, NOW)

    assert get_error(run_during_transaction(db, send_request)) == (409, "parcelUnitVacant")


def test_parcel_for_a_unit_of_another_estate_is_rejected(guard_client):
    response = record_parcel(guard_client, ResidentFactory(estate=OtherEstateFactory()).unit_id)

    assert response.status_code == 404


@pytest.mark.parametrize(("is_collected", "expected"), [(False, "004217"), (True, None)])
def test_household_sees_the_code_until_collection(
    resident_client, resident, is_collected, expected
):
    parcel = ParcelFactory(resident=resident, collected=is_collected)

    assert resident_client.get(f"/parcels/{parcel.id}").json["code"] == expected


@pytest.mark.parametrize("client_name", ["guard_client", "manager_client"])
@pytest.mark.parametrize("path", ["/parcels", "/parcels/{parcel_id}"])
def test_staff_reads_omit_the_code(request, client_name, path):
    parcel = ParcelFactory()

    response = request.getfixturevalue(client_name).get(path.format(parcel_id=parcel.id))

    assert (str(parcel.id) in response.text, "004217" in response.text) == (True, False)


def test_create_response_omits_the_code(guard_client, resident):
    assert record_parcel(guard_client, resident.unit_id).json["code"] is None


def test_correct_code_releases_the_parcel(guard_client):
    body = release_parcel(guard_client, ParcelFactory()).json

    assert (body["status"], body["releaserName"]) == ("collected", "Musa Ibrahim")


def test_release_notifies_the_household(guard_client, resident, db):
    release_parcel(guard_client, ParcelFactory(resident=resident))

    assert list_notification_titles(db, resident) == ["Your parcel was collected"]


def test_release_leaves_only_its_own_notification_unread(guard_client, resident_client, resident):
    parcel_id = record_parcel(guard_client, resident.unit_id).json["id"]
    code = resident_client.get(f"/parcels/{parcel_id}").json["code"]

    guard_client.post(f"/parcels/{parcel_id}/release", json={"code": code})

    assert resident_client.get("/notifications/summary").json == {"unreadCount": 1}


def test_release_is_emitted_to_the_household(guard_client, emitted_events):
    parcel = ParcelFactory()

    release_parcel(guard_client, parcel)

    events = emitted_events["parcel.changed", f"household:{parcel.household_id}"]
    assert events == [{"parcelId": str(parcel.id), "status": "collected"}]


def test_wrong_code_is_rejected(guard_client):
    response = release_parcel(guard_client, ParcelFactory(), "111111")

    assert get_error(response) == (422, "collectionCodeWrong")


@pytest.mark.parametrize(
    ("code", "expected"), [("004217", [200] + [409] * 5), ("111111", [422] * 5 + [429])]
)
def test_concurrent_attempts_are_serialized(create_client, code, expected):
    parcel = ParcelFactory()
    clients = [create_client(guard) for guard in GuardFactory.create_batch(6)]

    responses = run_concurrently(
        [partial(release_parcel, client, parcel, code) for client in clients]
    )

    assert sort_status_codes(responses) == expected


@pytest.mark.parametrize(
    ("wrong_count", "delay_seconds", "expected"), [(4, 0, 200), (5, 899, 429), (5, 900, 200)]
)
def test_five_wrong_codes_lock_the_parcel_for_15_minutes(
    guard_client, clock, wrong_count, delay_seconds, expected
):
    parcel = ParcelFactory()
    for _ in range(wrong_count):
        release_parcel(guard_client, parcel, "111111")
    clock.shift(timedelta(seconds=delay_seconds))

    assert release_parcel(guard_client, parcel).status_code == expected


def test_wrong_codes_do_not_lock_another_parcel(guard_client):
    other_parcel = ParcelFactory()
    for _ in range(5):
        release_parcel(guard_client, other_parcel, "111111")

    assert release_parcel(guard_client, ParcelFactory()).status_code == 200


def test_parcel_of_another_estate_cannot_be_released(guard_client):
    parcel = ParcelFactory(estate=OtherEstateFactory())

    assert release_parcel(guard_client, parcel).status_code == 404


def test_parcel_of_another_household_is_not_found(resident_client):
    assert resident_client.get(f"/parcels/{ParcelFactory().id}").status_code == 404


def test_manager_closes_a_parcel_with_a_reason(manager_client):
    path = f"/parcels/{ParcelFactory().id}/close"

    body = manager_client.post(path, json={"reason": "Returned to sender"}).json

    assert (body["status"], body["closingReason"]) == ("closed", "Returned to sender")


def test_collected_parcel_cannot_be_closed(manager_client):
    path = f"/parcels/{ParcelFactory(collected=True).id}/close"

    assert get_error(manager_client.post(path, json={"reason": "Lost"})) == (409, "parcelNotHeld")


def test_list_starts_with_held_parcels(guard_client):
    ParcelFactory(collected=True)
    ParcelFactory(created_at=NOW - timedelta(days=3))

    assert get_item_values(guard_client.get("/parcels"), "status") == ["held", "collected"]


def test_list_omits_the_parcels_of_another_household(resident_client):
    ParcelFactory()

    assert resident_client.get("/parcels").json["items"] == []


def test_search_matches_the_unit_label(guard_client, resident):
    ParcelFactory(resident=resident)
    ParcelFactory()

    assert get_item_values(guard_client.get("/parcels?search=b-12"), "unitLabel") == ["B12"]


@pytest.fixture
def photo_path(guard_client, resident):
    parcel = record_parcel(guard_client, resident.unit_id, photoId=upload_photo(guard_client)).json
    return f"/photos/{parcel['photoIds'][0]}"


def test_household_reads_the_photo(resident_client, photo_path):
    assert resident_client.get(photo_path).status_code == 200


def test_another_household_cannot_read_the_photo(create_client, photo_path):
    assert create_client(ResidentFactory()).get(photo_path).status_code == 404


def test_move_out_marks_a_held_parcel(manager_client, guard_client):
    parcel = ParcelFactory()

    manager_client.post(f"/units/{parcel.unit_id}/move-out")

    assert get_item_values(guard_client.get("/parcels"), "hasMovedOut") == [True]


def test_code_releases_a_parcel_after_move_out(manager_client, guard_client):
    parcel = ParcelFactory()
    manager_client.post(f"/units/{parcel.unit_id}/move-out")

    assert release_parcel(guard_client, parcel).status_code == 200


def test_retention_keeps_the_parcels_of_another_estate(db, estate):
    ParcelFactory(collected=True)
    other_parcel = ParcelFactory(collected=True, estate=OtherEstateFactory())

    delete_released_parcels(db, estate.id, NOW)

    assert db.scalars(select(Parcel.id)).all() == [other_parcel.id]


@pytest.mark.parametrize("is_collected", [False, True])
def test_retention_keeps_a_parcel_that_was_held_at_the_cutoff(db, estate, is_collected):
    parcel = ParcelFactory(created_at=NOW - timedelta(days=1), collected=is_collected)

    delete_released_parcels(db, estate.id, NOW - timedelta(seconds=1))

    assert db.scalars(select(Parcel.id)).all() == [parcel.id]


def test_retention_keeps_the_photo_of_a_held_parcel(db, estate, resident_client, photo_path):
    delete_released_parcels(db, estate.id, NOW)
    db.commit()

    assert resident_client.get(photo_path).status_code == 200
