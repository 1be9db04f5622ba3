"""A request that overlaps an uncommitted change waits for it, and then reads its result."""

from functools import partial
from uuid import uuid4

import pytest

from gatepost.models.maintenance import MaintenanceStatus
from gatepost.models.users import UserStatus
from gatepost.schemas.units import CreateUnitRequest
from gatepost.schemas.users import UnitAssignment
from gatepost.services import (
    blocks,
    broadcasts,
    memberships,
    photos,
    retention,
    units,
    users,
    verification,
)
from gatepost.tasks.broadcasts import expand_broadcasts
from tests.factories.amenities import SLOT_START, AmenityFactory, BookingFactory
from tests.factories.estates import HouseholdFactory
from tests.factories.forum import AnnouncementFactory, PollFactory, ReplyFactory, TopicFactory
from tests.factories.maintenance import MaintenanceRequestFactory
from tests.factories.users import ApplicantFactory
from tests.support.clock import NOW
from tests.support.concurrency import run_during_transaction
from tests.support.direct_messages import send_message
from tests.support.forum import post_reply, post_report, post_topic, put_vote
from tests.support.maintenance import assign_worker, post_action, post_message, post_request
from tests.support.notifications import list_notification_titles
from tests.support.photos import upload_photo
from tests.support.responses import get_error, get_item_values
from tests.support.roster import post_rows


def post_booking(client, amenity):
    body = {"id": uuid4(), "amenityId": amenity.id, "startsAt": SLOT_START.isoformat()}
    return client.post("/bookings", json=body)


@pytest.fixture
def resident_writes(resident, resident_client):
    topic = TopicFactory()
    closed_request = MaintenanceRequestFactory(resident=resident, status=MaintenanceStatus.CLOSED)
    return {
        "topic": partial(post_topic, resident_client),
        "reply": partial(post_reply, resident_client, topic),
        "report": partial(post_report, resident_client, topic),
        "vote": partial(put_vote, resident_client, PollFactory(), 0),
        "booking": partial(post_booking, resident_client, AmenityFactory()),
        "request": partial(post_request, resident_client),
        "reopen": partial(post_action, resident_client, closed_request.id, "reopen", reason="Leak"),
    }


@pytest.mark.parametrize(
    "write_name", ["topic", "reply", "report", "vote", "booking", "request", "reopen"]
)
def test_residents_write_during_their_suspension_is_rejected(
    db, resident, resident_writes, write_name
):
    resident.status = UserStatus.SUSPENDED

    response = run_during_transaction(db, resident_writes[write_name])

    assert get_error(response) == (403, "accountNotVerified")


@pytest.mark.parametrize("operation", ["suspend", "remove"])
def test_manager_cannot_deactivate_a_user_during_their_own_suspension(
    db, manager, manager_client, guard, operation
):
    manager.status = UserStatus.SUSPENDED

    send_request = partial(manager_client.post, f"/users/{guard.id}/{operation}")

    assert get_error(run_during_transaction(db, send_request)) == (403, "accountNotVerified")


def test_verification_during_a_rejection_conflicts(db, manager_client, resident):
    applicant = ApplicantFactory()
    applicant.status = UserStatus.REJECTED

    send_request = partial(manager_client.post, f"/users/{applicant.id}/verify", json={})

    assert get_error(run_during_transaction(db, send_request)) == (409, "userStatusConflict")


def test_verification_during_a_move_out_joins_the_new_household(
    db, manager, manager_client, resident
):
    applicant, ended_household_id = ApplicantFactory(), resident.household_id
    memberships.move_out_household(db, manager, resident.unit_id, NOW)

    run_during_transaction(
        db, partial(manager_client.post, f"/users/{applicant.id}/verify", json={})
    )

    db.refresh(applicant)
    assert applicant.household_id not in (None, ended_household_id)


def test_assignment_during_the_workers_suspension_is_rejected(db, manager_client, worker):
    request = MaintenanceRequestFactory()
    worker.status = UserStatus.SUSPENDED

    send_request = partial(assign_worker, manager_client, request.id, worker)

    assert get_error(run_during_transaction(db, send_request)) == (404, "notFound")


def test_suspension_during_a_closure_keeps_the_request_closed(db, manager_client, worker):
    request = MaintenanceRequestFactory(worker=worker)
    request.status = MaintenanceStatus.CLOSED

    run_during_transaction(db, partial(manager_client.post, f"/users/{worker.id}/suspend"))

    assert get_item_values(manager_client.get("/maintenance-requests"), "status") == ["closed"]


def test_unassignment_during_a_closure_conflicts(db, worker, worker_client):
    request = MaintenanceRequestFactory(worker=worker)
    request.status = MaintenanceStatus.CLOSED

    send_request = partial(post_action, worker_client, request.id, "unassign", reason="Unwell")

    assert get_error(run_during_transaction(db, send_request)) == (409, "maintenanceStatusConflict")


def test_maintenance_message_during_a_closure_is_rejected(db, manager_client):
    request = MaintenanceRequestFactory()
    request.status = MaintenanceStatus.CLOSED

    send_request = partial(post_message, manager_client, request.id)

    assert get_error(run_during_transaction(db, send_request)) == (409, "maintenanceRequestClosed")


def test_direct_message_during_a_block_is_rejected(db, resident, resident_client, manager):
    blocks.create_block(db, manager, resident.id, NOW)

    send_request = partial(send_message, resident_client, manager)

    assert get_error(run_during_transaction(db, send_request)) == (409, "recipientUnavailable")


def test_reply_during_the_topics_deletion_is_not_found(db, resident_client):
    topic = TopicFactory()
    db.delete(topic)

    send_request = partial(post_reply, resident_client, topic)

    assert get_error(run_during_transaction(db, send_request)) == (404, "notFound")


def test_author_cannot_delete_a_topic_while_reports_hide_it(db, resident, resident_client):
    topic = TopicFactory(author=resident)
    topic.hidden = True

    send_request = partial(resident_client.delete, f"/topics/{topic.id}")

    assert get_error(run_during_transaction(db, send_request)) == (404, "notFound")


def test_author_cannot_delete_a_reply_while_reports_hide_it(db, resident, resident_client):
    reply = ReplyFactory(author=resident)
    reply.hidden = True

    send_request = partial(resident_client.delete, f"/replies/{reply.id}")

    assert get_error(run_during_transaction(db, send_request)) == (404, "notFound")


def test_booking_during_the_amenitys_closure_is_rejected(db, resident_client):
    amenity = AmenityFactory()
    amenity.is_bookable = False

    send_request = partial(post_booking, resident_client, amenity)

    assert get_error(run_during_transaction(db, send_request)) == (409, "slotNotOffered")


def test_managers_cancellation_during_the_residents_sends_no_notification(
    db, resident, manager_client
):
    booking = BookingFactory(resident=resident)
    booking.cancelled_at = NOW

    run_during_transaction(db, partial(manager_client.post, f"/bookings/{booking.id}/cancel"))

    assert list_notification_titles(db, resident) == []


def test_rules_edit_during_another_edit_conflicts(db, estate, manager_client):
    estate.rules_updated_at = NOW
    section = {"id": uuid4(), "title": "Parking", "body": "Use your own bay."}

    send_request = partial(
        manager_client.put, "/rules", json={"sections": [section], "baseUpdatedAt": None}
    )

    assert get_error(run_during_transaction(db, send_request)) == (409, "rulesEditConflict")


def test_same_retention_limit_set_twice_at_once_is_audited_once(db, manager, manager_client):
    retention.set_entry_retention_days(db, manager, 365, NOW)

    run_during_transaction(
        db, partial(manager_client.put, "/retention-policy", json={"entryRetentionDays": 365})
    )

    assert get_item_values(manager_client.get("/audit-events"), "detail") == ["365 days"]


def test_unit_label_of_an_uncommitted_unit_is_taken(db, manager, manager_client):
    units.create_unit(db, manager, CreateUnitRequest(id=uuid4(), label="C4"), NOW)

    send_request = partial(manager_client.post, "/units", json={"id": uuid4(), "label": "C4"})

    assert get_error(run_during_transaction(db, send_request)) == (409, "unitLabelTaken")


def test_roster_import_reuses_an_uncommitted_unit(db, manager, manager_client):
    units.create_unit(db, manager, CreateUnitRequest(id=uuid4(), label="C4"), NOW)

    send_request = partial(post_rows, manager_client, "C4,Temi Afolabi,+2348025550161,")

    assert run_during_transaction(db, send_request).json["unitCount"] == 0


def test_phone_number_of_an_uncommitted_account_is_taken(db, guard, manager_client):
    users.attach_identifier(db, guard, "+2348035550102", field="phone")
    body = {"id": uuid4(), "role": "guard", "name": "Peter Audu", "phone": "0803 555 0102"}

    send_request = partial(manager_client.post, "/users", json=body)

    assert get_error(run_during_transaction(db, send_request)) == (409, "identifierTaken")


def test_photo_cannot_be_attached_to_two_records_at_once(db, resident, resident_client):
    photo_id = upload_photo(resident_client)
    photos.attach_photos(db, resident, [photo_id], "payment", uuid4())

    send_request = partial(post_request, resident_client, photoIds=[photo_id])

    assert get_error(run_during_transaction(db, send_request)) == (404, "notFound")


def test_account_deletion_during_a_verification_ends_the_household(db, manager, create_client):
    household, applicant = HouseholdFactory(), ApplicantFactory()
    send_request = partial(create_client(applicant).delete, "/me")
    assignment = UnitAssignment(unit_id=household.unit_id)
    verification.verify_user(db, manager, applicant.id, assignment, NOW)

    run_during_transaction(db, send_request)

    db.refresh(household)
    assert household.ended_at == NOW


def test_read_during_another_households_read_is_counted(db, resident_client, manager_client):
    topic = AnnouncementFactory()
    topic.read_household_count = 1

    run_during_transaction(db, partial(resident_client.post, f"/topics/{topic.id}/read"))

    assert get_item_values(manager_client.get("/topics"), "readHouseholdCount") == [2]


def test_amenity_change_during_a_cancellation_affects_no_booking(db, manager_client):
    booking = BookingFactory()
    path = f"/amenities/{booking.amenity_id}"
    body = manager_client.get(path).json | {"isBookable": False}
    booking.cancelled_at = NOW

    response = run_during_transaction(db, partial(manager_client.put, path, json=body))

    assert response.json["affectedBookings"] == []


def test_broadcast_that_another_task_is_expanding_is_skipped(
    db, run_task, resident, manager_client
):
    post_topic(manager_client, isAnnouncement=True)
    broadcasts.expand_next_broadcast(db, NOW)

    run_during_transaction(db, partial(run_task, expand_broadcasts))

    assert list_notification_titles(db, resident) == ["Lost keys"]
