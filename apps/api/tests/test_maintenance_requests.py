from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from gatepost.models.maintenance import MaintenanceStatus
from gatepost.services.maintenance.queries import list_home_requests
from tests.factories.estates import OtherEstateFactory
from tests.factories.maintenance import MaintenanceRequestFactory
from tests.factories.users import HouseholdMemberFactory, ResidentFactory, WorkerFactory
from tests.support.clock import NOW
from tests.support.concurrency import run_concurrently
from tests.support.maintenance import get_request, post_request
from tests.support.notifications import list_notification_titles
from tests.support.photos import upload_photo
from tests.support.responses import get_error, get_item_values, sort_status_codes
from tests.support.statements import record_statements


def test_new_request_is_open_with_its_photos_in_order(resident_client):
    photo_ids = [upload_photo(resident_client) for _ in range(3)]

    request = post_request(resident_client, photoIds=photo_ids).json

    assert (request["status"], request["photoIds"]) == ("open", photo_ids)


def test_new_request_notifies_the_managers(db, resident_client, manager):
    post_request(resident_client)

    assert list_notification_titles(db, manager) == ["New plumbing request"]


def test_fourth_photo_is_rejected(resident_client):
    photo_ids = [upload_photo(resident_client) for _ in range(4)]

    assert get_error(post_request(resident_client, photoIds=photo_ids)) == (422, "invalidInput")


def test_photo_of_another_user_is_rejected(resident_client, create_client):
    photo_id = upload_photo(create_client(ResidentFactory()))

    assert get_error(post_request(resident_client, photoIds=[photo_id])) == (404, "notFound")


def test_photo_of_another_request_is_rejected(resident_client):
    photo_id = upload_photo(resident_client)
    post_request(resident_client, photoIds=[photo_id])

    assert get_error(post_request(resident_client, photoIds=[photo_id])) == (404, "notFound")


def test_photo_is_visible_only_to_the_parties(
    resident_client, manager_client, guard_client, worker_client, create_client
):
    request = post_request(resident_client, photoIds=[upload_photo(resident_client)]).json
    clients = [manager_client, guard_client, worker_client, create_client(ResidentFactory())]

    responses = [client.get(request["photoUrls"][0]) for client in clients]

    assert [response.status_code for response in responses] == [200, 404, 404, 404]


@pytest.mark.parametrize(("length", "expected"), [(0, 422), (2000, 201), (2001, 422)])
def test_description_has_1_to_2000_characters(resident_client, length, expected):
    assert post_request(resident_client, description="a" * length).status_code == expected


def test_id_of_another_households_request_conflicts(resident_client):
    response = post_request(resident_client, id=MaintenanceRequestFactory().id)

    assert get_error(response) == (409, "idConflict")


def test_concurrent_retries_create_one_request(db, resident_client, manager):
    fields = {"id": str(uuid4()), "photoIds": [upload_photo(resident_client)]}

    responses = run_concurrently([partial(post_request, resident_client, **fields)] * 4)

    assert sort_status_codes(responses) == [201] * 4
    assert get_item_values(resident_client.get("/maintenance-requests"), "id") == [fields["id"]]
    assert len(list_notification_titles(db, manager)) == 1


@pytest.mark.parametrize(
    ("role", "expected"),
    [
        ("resident", ["Household"]),
        ("worker", ["Own job"]),
        ("manager", ["Household", "Other job", "Own job"]),
    ],
)
def test_list_is_limited_to_the_callers_scope(request, resident, worker, role, expected):
    member = HouseholdMemberFactory(resident=resident)
    MaintenanceRequestFactory(resident=member, description="Household")
    MaintenanceRequestFactory(worker=worker, description="Own job")
    MaintenanceRequestFactory(worker=WorkerFactory(), description="Other job")
    MaintenanceRequestFactory(estate=OtherEstateFactory(), description="Other estate")

    response = request.getfixturevalue(f"{role}_client").get("/maintenance-requests")

    assert sorted(get_item_values(response, "description")) == expected


def test_closed_request_is_on_the_page_after_an_older_active_one(resident_client, resident):
    MaintenanceRequestFactory(resident=resident, status=MaintenanceStatus.CLOSED)
    MaintenanceRequestFactory(resident=resident, created_at=NOW - timedelta(days=9))
    cursor = resident_client.get("/maintenance-requests?limit=1").json["nextCursor"]

    response = resident_client.get("/maintenance-requests", query_string={"cursor": cursor})

    assert get_item_values(response, "status") == ["closed"]


@pytest.fixture
def requests_in_each_status(worker):
    MaintenanceRequestFactory.create_batch(2)
    for status in list(MaintenanceStatus)[1:]:
        MaintenanceRequestFactory(worker=worker, status=status)


@pytest.mark.usefixtures("requests_in_each_status")
@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("status=inProgress", ["inProgress"]),
        ("status=closed", ["closed"]),
        ("isFinished=false", ["assigned", "inProgress"]),
        ("isFinished=true", ["closed", "resolved"]),
    ],
)
def test_list_filters_by_status(worker_client, query, expected):
    response = worker_client.get(f"/maintenance-requests?{query}")

    assert sorted(get_item_values(response, "status")) == expected


@pytest.mark.usefixtures("requests_in_each_status")
def test_counts_cover_the_estates_active_requests(manager_client):
    MaintenanceRequestFactory(estate=OtherEstateFactory())

    counts = manager_client.get("/maintenance-requests/counts").json

    assert counts == {"openCount": 2, "assignedCount": 1, "inProgressCount": 1, "resolvedCount": 1}


@pytest.mark.usefixtures("requests_in_each_status")
def test_list_takes_two_statements(runtime, manager_client):
    with record_statements(runtime.engine) as statements:
        manager_client.get("/maintenance-requests")

    assert len(statements) == 2


@pytest.mark.parametrize(
    ("status", "expected"),
    [(MaintenanceStatus.RESOLVED, "+2348035550142"), (MaintenanceStatus.CLOSED, None)],
)
def test_worker_sees_the_reporters_phone_until_closure(worker_client, worker, status, expected):
    request = MaintenanceRequestFactory(
        worker=worker, status=status, resident__phone="+2348035550142"
    )

    assert get_request(worker_client, request.id).json["reporterPhone"] == expected


def test_worker_does_not_see_the_phone_of_a_removed_reporter(
    manager_client, worker_client, worker, resident
):
    HouseholdMemberFactory(resident=resident)
    request = MaintenanceRequestFactory(resident=resident, worker=worker)

    manager_client.post(f"/users/{resident.id}/remove")

    assert get_request(worker_client, request.id).json["reporterPhone"] is None


def test_home_omits_closed_requests(db, resident):
    MaintenanceRequestFactory(resident=resident, status=MaintenanceStatus.CLOSED)
    open_request = MaintenanceRequestFactory(resident=resident)

    assert [request.id for request in list_home_requests(db, resident)] == [open_request.id]
