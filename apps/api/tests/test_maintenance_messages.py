from functools import partial
from unittest.mock import Mock
from uuid import uuid4

from gatepost.models.maintenance import MaintenanceStatus
from tests.factories.maintenance import MaintenanceRequestFactory
from tests.factories.users import AuthSessionFactory, WorkerFactory
from tests.support.concurrency import run_concurrently
from tests.support.maintenance import assign_worker, get_thread, post_message
from tests.support.notifications import list_notification_titles
from tests.support.responses import get_error, get_item_values, sort_status_codes


def test_thread_pages_from_the_newest_message(manager_client):
    request = MaintenanceRequestFactory()
    for body in ["First", "Second", "Third"]:
        post_message(manager_client, request.id, body=body)

    first_page = get_thread(manager_client, request.id, limit=2)
    second_page = get_thread(manager_client, request.id, cursor=first_page.json["nextCursor"])

    assert get_item_values(first_page, "body") == ["Third", "Second"]
    assert get_item_values(second_page, "body") == ["First"]


def test_concurrent_retries_create_one_message(manager_client):
    request, message_id = MaintenanceRequestFactory(), str(uuid4())
    send_message = partial(post_message, manager_client, request.id, id=message_id)

    responses = run_concurrently([send_message] * 4)

    assert sort_status_codes(responses) == [201] * 4
    assert get_item_values(get_thread(manager_client, request.id), "id") == [message_id]


def test_id_of_a_message_in_another_thread_conflicts(manager_client, resident_client, resident):
    message_id = post_message(manager_client, MaintenanceRequestFactory().id).json["id"]
    request = MaintenanceRequestFactory(resident=resident)

    response = post_message(resident_client, request.id, id=message_id)

    assert get_error(response) == (409, "idConflict")


def test_message_is_emitted_to_the_requests_room(manager_client, emitted_events):
    request = MaintenanceRequestFactory()

    message = post_message(manager_client, request.id).json

    assert emitted_events["message.created", f"record:maintenanceRequest:{request.id}"] == [
        {"requestId": str(request.id), "messageId": message["id"]}
    ]


def test_reassignment_removes_the_previous_worker_from_the_room(
    app, monkeypatch, manager_client, worker
):
    request, leave_room = MaintenanceRequestFactory(worker=worker), Mock()
    AuthSessionFactory(user=worker, socket_id="socket-1")
    monkeypatch.setattr(app.extensions["socketio"].server, "leave_room", leave_room)

    assign_worker(manager_client, request.id, WorkerFactory())

    leave_room.assert_called_once_with(
        "socket-1", f"record:maintenanceRequest:{request.id}", namespace="/"
    )


def test_closed_request_rejects_messages(manager_client):
    request = MaintenanceRequestFactory(status=MaintenanceStatus.CLOSED)

    assert get_error(post_message(manager_client, request.id)) == (409, "maintenanceRequestClosed")


def test_thread_of_another_household_is_not_found(resident_client):
    assert get_thread(resident_client, MaintenanceRequestFactory().id).status_code == 404


def test_message_notifies_the_managers_before_assignment(db, resident_client, resident, manager):
    post_message(resident_client, MaintenanceRequestFactory(resident=resident).id)

    assert list_notification_titles(db, manager) == ["Ada Okafor · Plumbing request"]


def test_message_notifies_the_worker_instead_of_the_managers_after_assignment(
    db, resident_client, resident, manager, worker
):
    post_message(resident_client, MaintenanceRequestFactory(resident=resident, worker=worker).id)

    assert list_notification_titles(db, worker) == ["Ada Okafor · Plumbing request"]
    assert list_notification_titles(db, manager) == []


def test_message_notifies_a_manager_who_wrote_in_the_thread(
    db, manager_client, worker_client, manager, worker
):
    request = MaintenanceRequestFactory(worker=worker)
    post_message(manager_client, request.id)

    post_message(worker_client, request.id)

    assert list_notification_titles(db, manager) == ["Tunde Bakare · Plumbing request"]


def test_thread_omits_the_messages_of_another_request(manager_client):
    post_message(manager_client, MaintenanceRequestFactory().id)

    assert get_thread(manager_client, MaintenanceRequestFactory().id).json["items"] == []


def test_id_of_another_authors_message_conflicts(manager_client, resident_client, resident):
    request = MaintenanceRequestFactory(resident=resident)
    message_id = post_message(manager_client, request.id).json["id"]

    assert get_error(post_message(resident_client, request.id, id=message_id)) == (
        409,
        "idConflict",
    )


def test_id_of_an_own_message_in_another_thread_conflicts(manager_client):
    first_request, second_request = MaintenanceRequestFactory.create_batch(2)
    message_id = post_message(manager_client, first_request.id).json["id"]

    response = post_message(manager_client, second_request.id, id=message_id)

    assert get_error(response) == (409, "idConflict")


def test_message_does_not_notify_a_manager_who_only_assigned_the_request(
    db, manager, manager_client, worker, worker_client
):
    request = MaintenanceRequestFactory()
    post_message(manager_client, MaintenanceRequestFactory().id)
    assign_worker(manager_client, request.id, worker)

    post_message(worker_client, request.id)

    assert list_notification_titles(db, manager) == []


def test_message_does_not_notify_a_previous_worker_who_wrote_in_the_thread(
    db, manager_client, worker, worker_client
):
    request = MaintenanceRequestFactory(worker=worker)
    post_message(worker_client, request.id)
    assign_worker(manager_client, request.id, WorkerFactory())

    post_message(manager_client, request.id)

    assert list_notification_titles(db, worker) == ["This job is no longer yours"]
