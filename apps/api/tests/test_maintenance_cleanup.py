import pytest

from gatepost.models.maintenance import MaintenanceStatus
from gatepost.services.maintenance import cleanup
from tests.factories.maintenance import MaintenanceRequestFactory
from tests.support.clock import NOW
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
    db, manager_client, worker, status, expected
):
    request = MaintenanceRequestFactory(worker=worker, status=MaintenanceStatus(status))

    cleanup.unassign_worker_requests(db, worker.id, NOW)
    db.commit()

    assert get_request(manager_client, request.id).json["status"] == expected


def test_move_out_closes_the_households_requests(db, manager_client, resident, worker):
    request = MaintenanceRequestFactory(resident=resident, worker=worker)

    cleanup.close_household_requests(db, resident.household_id, NOW)
    db.commit()

    assert get_request(manager_client, request.id).json["status"] == "closed"


def test_account_deletion_erases_the_description_and_photos(
    db, resident_client, manager_client, resident
):
    request_id = post_request(resident_client, photoIds=[upload_photo(resident_client)]).json["id"]

    cleanup.erase_maintenance_content(db, resident.id)
    db.commit()

    request = get_request(manager_client, request_id).json
    assert (request["description"], request["photoIds"]) == ("", [])


def test_account_deletion_keeps_only_status_changes_in_the_thread(
    db, worker_client, manager_client, worker
):
    request = MaintenanceRequestFactory(worker=worker)
    post_message(worker_client, request.id)
    post_action(worker_client, request.id, "unassign", reason="I am unwell")

    cleanup.erase_maintenance_content(db, worker.id)
    db.commit()

    [message] = get_thread(manager_client, request.id).json["items"]
    assert (message["action"], message["body"]) == ("unassign", "")
