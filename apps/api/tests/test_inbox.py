from datetime import timedelta
from uuid import uuid4

from gatepost.models.notifications import NotificationCategory
from tests.factories.emergency_alerts import EmergencyAlertFactory
from tests.factories.forum import ReplyFactory
from tests.factories.notifications import NotificationFactory
from tests.factories.users import ResidentFactory
from tests.support.clock import NOW
from tests.support.emergency_alerts import post_alert_action, send_alert
from tests.support.responses import get_item_values


def get_unread_count(client):
    return client.get("/notifications/summary").json["unreadCount"]


def test_inbox_lists_own_notifications_newest_first(resident_client, resident):
    NotificationFactory(user=resident, title="Older", created_at=NOW - timedelta(hours=1))
    NotificationFactory(user=resident, title="Newer")
    NotificationFactory()

    assert get_item_values(resident_client.get("/notifications"), "title") == ["Newer", "Older"]


def test_summary_counts_own_unread_notifications(resident_client, resident):
    NotificationFactory(user=resident)
    NotificationFactory(user=resident, read_at=NOW)
    NotificationFactory()

    assert get_unread_count(resident_client) == 1


def test_marking_one_notification_leaves_the_others_unread(resident_client, resident):
    notifications = NotificationFactory.create_batch(3, user=resident)

    resident_client.post(f"/notifications/{notifications[0].id}/read")

    assert get_unread_count(resident_client) == 2


def test_another_users_notification_cannot_be_marked(resident_client):
    response = resident_client.post(f"/notifications/{NotificationFactory().id}/read")

    assert response.status_code == 404


def test_marking_the_inbox_affects_only_the_caller(resident_client, resident, guard_client, guard):
    NotificationFactory.create_batch(2, user=resident)
    NotificationFactory(user=guard)

    resident_client.post("/notifications/read", json={})

    assert (get_unread_count(resident_client), get_unread_count(guard_client)) == (0, 1)


def test_marking_a_source_leaves_the_others_unread(resident_client, resident):
    notification = NotificationFactory(user=resident, source_id=uuid4())
    NotificationFactory(user=resident)

    resident_client.post("/notifications/read", json={"sourceId": notification.source_id})

    assert get_unread_count(resident_client) == 1


def test_marking_a_topic_marks_only_its_own_replies(resident_client, resident):
    reply, other_reply = ReplyFactory.create_batch(2)
    NotificationFactory(user=resident, source_id=reply.id)
    NotificationFactory(user=resident, source_id=other_reply.id)

    resident_client.post("/notifications/read", json={"sourceId": reply.topic_id})

    assert get_unread_count(resident_client) == 1


def test_acknowledging_an_alert_keeps_the_notification_of_another_unread(
    resident_client, resident, guard_client
):
    NotificationFactory(user=resident, category=NotificationCategory.EMERGENCY, source_id=uuid4())

    post_alert_action(guard_client, EmergencyAlertFactory(), "acknowledge")

    assert get_unread_count(resident_client) == 1


def test_resending_an_alert_keeps_the_notification_of_another_unread(
    resident_client, resident, create_client
):
    NotificationFactory(user=resident, category=NotificationCategory.EMERGENCY, source_id=uuid4())
    neighbor_client = create_client(ResidentFactory())
    send_alert(neighbor_client)

    send_alert(neighbor_client)

    assert get_unread_count(resident_client) == 1


def test_marking_the_inbox_keeps_an_earlier_read_time(resident_client, resident):
    NotificationFactory(user=resident, read_at=NOW - timedelta(hours=1))

    resident_client.post("/notifications/read", json={})

    assert get_item_values(resident_client.get("/notifications"), "readAt") == [
        "2027-01-09T12:05:00Z"
    ]
