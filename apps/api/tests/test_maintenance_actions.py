from functools import partial

import pytest

from gatepost.models.maintenance import MaintenanceAction, MaintenanceStatus
from tests.factories.maintenance import MaintenanceRequestFactory
from tests.factories.users import WorkerFactory
from tests.support.concurrency import run_concurrently
from tests.support.maintenance import (
    assign_worker,
    get_request,
    get_thread,
    post_action,
    post_message,
    post_request,
)
from tests.support.notifications import list_notification_titles
from tests.support.photos import upload_photo
from tests.support.responses import get_error, get_item_values, sort_status_codes

# (role, status): {action: resulting status}
EXPECTED_TRANSITIONS = {
    ("resident", "open"): {"close": "closed"},
    ("resident", "assigned"): {"close": "closed"},
    ("resident", "inProgress"): {"close": "closed"},
    ("resident", "resolved"): {"close": "closed", "reopen": "open"},
    ("resident", "closed"): {"reopen": "open"},
    ("manager", "open"): {"assign": "assigned", "close": "closed"},
    ("manager", "assigned"): {"assign": "assigned", "close": "closed"},
    ("manager", "inProgress"): {"assign": "assigned", "close": "closed"},
    ("manager", "resolved"): {"close": "closed"},
    ("manager", "closed"): {},
    ("worker", "assigned"): {"start": "inProgress", "unassign": "open"},
    ("worker", "inProgress"): {"resolve": "resolved", "unassign": "open"},
    ("worker", "resolved"): {},
    ("worker", "closed"): {},
}


@pytest.fixture
def create_request(resident, worker):
    def create_request_with_status(status):
        return MaintenanceRequestFactory(
            resident=resident,
            worker=None if status == "open" else worker,
            status=MaintenanceStatus(status),
        )

    return create_request_with_status


@pytest.fixture
def clients_by_role(resident_client, manager_client, worker_client):
    return {"resident": resident_client, "manager": manager_client, "worker": worker_client}


@pytest.mark.parametrize(("role", "status"), EXPECTED_TRANSITIONS)
def test_only_the_listed_transitions_succeed(clients_by_role, create_request, role, status):
    body = {"reason": "Still leaking", "workerId": str(WorkerFactory().id)}

    responses = {
        action: post_action(clients_by_role[role], create_request(status).id, action, **body)
        for action in MaintenanceAction
    }

    assert {
        action: response.json["status"]
        for action, response in responses.items()
        if response.status_code not in (403, 409)
    } == EXPECTED_TRANSITIONS[role, status]


@pytest.mark.parametrize(("role", "status"), EXPECTED_TRANSITIONS)
def test_request_lists_the_callers_allowed_actions(clients_by_role, create_request, role, status):
    response = get_request(clients_by_role[role], create_request(status).id)

    assert set(response.json["allowedActions"]) == EXPECTED_TRANSITIONS[role, status].keys()


def test_assignment_returns_the_new_workers_contact(manager_client, create_request):
    new_worker = WorkerFactory(name="Segun Ajayi", phone="+2348035550122")

    request = assign_worker(manager_client, create_request("inProgress").id, new_worker).json

    assert (request["workerName"], request["workerPhone"]) == ("Segun Ajayi", "+2348035550122")


def test_repeated_assignment_does_not_restart_the_work(manager_client, create_request, worker):
    response = assign_worker(manager_client, create_request("inProgress").id, worker)

    assert (response.status_code, response.json["status"]) == (200, "inProgress")


@pytest.mark.parametrize(
    ("role", "status", "action"),
    [
        ("manager", "open", "assign"),
        ("worker", "assigned", "start"),
        ("worker", "inProgress", "resolve"),
        ("resident", "resolved", "reopen"),
        ("resident", "resolved", "close"),
    ],
)
def test_retried_action_succeeds_and_is_recorded_once(
    clients_by_role, create_request, role, status, action
):
    client, request = clients_by_role[role], create_request(status)
    body = {"reason": "Still leaking", "workerId": str(WorkerFactory().id)}

    responses = [post_action(client, request.id, action, **body) for _ in range(2)]

    assert sort_status_codes(responses) == [200, 200]
    assert get_item_values(get_thread(client, request.id), "action") == [action]


def test_retried_unassignment_succeeds_and_is_recorded_once(
    worker_client, manager_client, create_request
):
    request = create_request("assigned")
    post_unassignment = partial(post_action, worker_client, request.id, "unassign", reason="Unwell")

    responses = run_concurrently([post_unassignment] * 2)

    assert sort_status_codes(responses) == [200, 200]
    assert get_item_values(get_thread(manager_client, request.id), "action") == ["unassign"]


def test_retried_unassignment_is_not_found_after_reassignment(
    worker_client, manager_client, create_request
):
    request = create_request("assigned")
    post_action(worker_client, request.id, "unassign", reason="Unwell")
    assign_worker(manager_client, request.id, WorkerFactory())

    response = post_action(worker_client, request.id, "unassign", reason="Unwell")

    assert response.status_code == 404


@pytest.mark.parametrize("status", ["open", "assigned"])
def test_unassignment_by_another_worker_is_not_found(create_client, create_request, status):
    other_client = create_client(WorkerFactory())

    response = post_action(other_client, create_request(status).id, "unassign", reason="Unwell")

    assert response.status_code == 404


def test_action_that_another_user_performed_is_rejected(
    resident_client, manager_client, create_request
):
    request = create_request("resolved")
    post_action(manager_client, request.id, "close")

    response = post_action(resident_client, request.id, "close")

    assert get_error(response) == (409, "maintenanceStatusConflict")


def test_reopening_clears_the_worker(resident_client, create_request):
    request = post_action(resident_client, create_request("resolved").id, "reopen", reason="Drips")

    assert (request.json["workerId"], request.json["workerName"]) == (None, None)


def test_unassignment_requires_a_reason(worker_client, create_request):
    response = post_action(worker_client, create_request("assigned").id, "unassign", reason=" ")

    assert get_error(response) == (422, "invalidInput")


def test_status_change_appears_in_the_thread(worker_client, resident_client, create_request):
    request = create_request("assigned")

    post_action(worker_client, request.id, "unassign", reason="Needs an electrician")

    [message] = get_thread(resident_client, request.id).json["items"]
    assert [message[field] for field in ("action", "authorName", "body", "createdAt")] == [
        "unassign",
        "Tunde Bakare",
        "Needs an electrician",
        "2027-01-09T13:05:00Z",
    ]


def test_status_change_notifies_the_other_parties(
    db, worker_client, create_request, resident, manager, worker
):
    post_action(worker_client, create_request("inProgress").id, "resolve")

    assert list_notification_titles(db, resident) == ["Plumbing request resolved"]
    assert list_notification_titles(db, manager) == ["Plumbing request resolved"]
    assert list_notification_titles(db, worker) == []


def test_reassignment_notifies_both_workers(db, manager_client, create_request, worker):
    new_worker = WorkerFactory()

    assign_worker(manager_client, create_request("assigned").id, new_worker)

    assert list_notification_titles(db, new_worker) == ["You have a new job"]
    assert list_notification_titles(db, worker) == ["This job is no longer yours"]


@pytest.fixture
def reassigned_request(resident_client, manager_client, worker_client, worker):
    request = post_request(resident_client, photoIds=[upload_photo(resident_client)]).json
    assign_worker(manager_client, request["id"], worker)
    post_action(worker_client, request["id"], "start")
    return assign_worker(manager_client, request["id"], WorkerFactory()).json


def test_previous_worker_loses_the_request_its_photos_and_its_thread(
    worker_client, reassigned_request
):
    responses = [
        get_request(worker_client, reassigned_request["id"]),
        worker_client.get(reassigned_request["photoUrls"][0]),
        get_thread(worker_client, reassigned_request["id"]),
        post_message(worker_client, reassigned_request["id"]),
    ]

    assert sort_status_codes(responses) == [404] * 4


def test_delayed_resolve_of_the_previous_worker_changes_nothing(
    worker_client, manager_client, reassigned_request
):
    response = post_action(worker_client, reassigned_request["id"], "resolve")

    assert response.status_code == 404
    assert get_request(manager_client, reassigned_request["id"]).json == reassigned_request


def test_one_of_two_concurrent_closures_is_recorded(
    resident_client, manager_client, create_request
):
    request = create_request("resolved")

    run_concurrently(
        [
            partial(post_action, resident_client, request.id, "close"),
            partial(post_action, manager_client, request.id, "close"),
        ]
    )

    assert get_item_values(get_thread(resident_client, request.id), "action") == ["close"]


def test_close_response_omits_the_reporters_phone(manager_client, create_request):
    response = post_action(manager_client, create_request("open").id, "close", reason="Duplicate")

    assert response.json["reporterPhone"] is None


def test_assign_response_describes_the_new_worker(manager_client, create_request):
    worker = WorkerFactory()

    response = post_action(
        manager_client, create_request("assigned").id, "assign", workerId=str(worker.id)
    )

    worker_fields = [response.json[name] for name in ("workerName", "workerTrade", "workerPhone")]
    assert worker_fields == [worker.name, worker.trade, worker.phone]


def test_retry_succeeds_after_later_messages_and_other_requests_changes(
    worker_client, worker, manager_client
):
    request = MaintenanceRequestFactory(worker=worker)
    post_action(worker_client, request.id, "start")
    post_message(worker_client, request.id)
    post_action(manager_client, MaintenanceRequestFactory().id, "close")

    assert post_action(worker_client, request.id, "start").status_code == 200
