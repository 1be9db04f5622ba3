import pytest

from gatepost.models.maintenance import MaintenanceStatus
from tests.factories.maintenance import MaintenanceRequestFactory
from tests.support.maintenance import (
    get_request,
    get_thread,
    post_action,
    post_message,
    post_request,
)
from tests.support.photos import upload_photo


@pytest.mark.parametrize(
    ("status", "expected"),
    [("assigned", "open"), ("inProgress", "open"), ("resolved", "resolved"), ("closed", "closed")],
)
def test_suspension_reopens_the_workers_unfinished_requests(
    manager_client, worker, status, expected
):
    request = MaintenanceRequestFactory(worker=worker, status=MaintenanceStatus(status))

    manager_client.post(f"/users/{worker.id}/suspend")

    assert get_request(manager_client, request.id).json["status"] == expected


def test_account_deletion_erases_the_description_and_photos(resident_client, manager_client):
    request_id = post_request(resident_client, photoIds=[upload_photo(resident_client)]).json["id"]

    resident_client.delete("/me")

    request = get_request(manager_client, request_id).json
    assert (request["description"], request["photoIds"]) == ("", [])


def test_account_deletion_keeps_only_status_changes_in_the_thread(
    worker_client, manager_client, worker
):
    request = MaintenanceRequestFactory(worker=worker)
    post_message(worker_client, request.id)
    post_action(worker_client, request.id, "unassign", reason="I am unwell")

    worker_client.delete("/me")

    [message] = get_thread(manager_client, request.id).json["items"]
    assert (message["action"], message["body"]) == ("unassign", "")


def test_move_out_does_not_close_a_closed_request_again(manager_client, resident):
    request = MaintenanceRequestFactory(resident=resident, status=MaintenanceStatus.CLOSED)

    manager_client.post(f"/units/{resident.unit_id}/move-out")

    assert get_thread(manager_client, request.id).json["items"] == []
