"""Clients choose ids, so a record can have the id of a record of another type."""

from uuid import uuid4

import pytest

from gatepost.models.notifications import NotificationCategory
from tests.factories.billing import ChargeFactory
from tests.factories.direct_messages import DirectMessageFactory
from tests.factories.emergency_alerts import EmergencyAlertFactory
from tests.factories.forum import TopicFactory
from tests.factories.maintenance import MaintenanceRequestFactory
from tests.factories.notifications import NotificationFactory
from tests.factories.users import HouseholdMemberFactory
from tests.support.billing import report_transfer
from tests.support.direct_messages import get_conversation_path
from tests.support.emergency_alerts import post_alert_action, send_alert
from tests.support.forum import build_target_body, post_report
from tests.support.photos import upload_photo

SHARED_ID = uuid4()


@pytest.fixture
def notification(resident, manager):
    """The manager's notification about the resident's maintenance request."""
    return NotificationFactory(
        user=manager,
        category=NotificationCategory.MAINTENANCE,
        actor_id=resident.id,
        source_id=SHARED_ID,
    )


def is_unread(client, notification):
    items = client.get("/notifications").json["items"]
    return any(item["id"] == str(notification.id) and item["readAt"] is None for item in items)


def test_removing_a_direct_message_keeps_the_notification(
    resident, manager, manager_client, notification
):
    message = DirectMessageFactory(id=SHARED_ID, author=resident, recipient=manager)
    post_report(manager_client, message)

    manager_client.post("/moderation/remove", json=build_target_body(message))

    assert is_unread(manager_client, notification)


def test_reading_a_direct_message_keeps_the_notification(
    resident, manager, manager_client, notification
):
    DirectMessageFactory(id=SHARED_ID, author=resident, recipient=manager)

    manager_client.post(f"{get_conversation_path(resident)}/read")

    assert is_unread(manager_client, notification)


def test_deleting_a_topic_keeps_the_notification(
    resident, resident_client, manager_client, notification
):
    TopicFactory(id=SHARED_ID, author=resident)

    resident_client.delete(f"/topics/{SHARED_ID}")

    assert is_unread(manager_client, notification)


def test_resending_an_alert_keeps_the_notification(resident_client, manager_client, notification):
    send_alert(resident_client, id=SHARED_ID)

    send_alert(resident_client)

    assert is_unread(manager_client, notification)


def test_acknowledging_an_alert_keeps_the_notification(guard_client, manager_client, notification):
    post_alert_action(guard_client, EmergencyAlertFactory(id=SHARED_ID), "acknowledge")

    assert is_unread(manager_client, notification)


def test_account_deletion_keeps_the_photo_of_another_members_transfer(
    create_client, resident, resident_client, manager_client
):
    payer_client = create_client(HouseholdMemberFactory(resident=resident))
    photo_id = upload_photo(payer_client)
    report_transfer(payer_client, ChargeFactory(resident=resident), id=SHARED_ID, photoId=photo_id)
    MaintenanceRequestFactory(id=SHARED_ID, resident=resident)

    resident_client.delete("/me")

    assert manager_client.get(f"/photos/{photo_id}").status_code == 200


def test_report_of_a_topic_does_not_expose_a_direct_message(resident_client, manager_client):
    post_report(resident_client, TopicFactory(id=SHARED_ID))
    message = DirectMessageFactory(id=SHARED_ID)

    response = manager_client.post("/moderation/remove", json=build_target_body(message))

    assert response.status_code == 404
