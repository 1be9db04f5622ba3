import pytest

from gatepost.tasks.outbox import deliver_outbox
from tests.support.direct_messages import send_message
from tests.support.notifications import list_notification_titles
from tests.support.responses import get_error


@pytest.fixture
def push_client(create_client, resident):
    return create_client(resident, push_token="android:token")


def set_category(client, category, *, is_enabled):
    body = {"category": category, "isEnabled": is_enabled}
    return client.patch("/me/notification-settings", json=body)


def test_settings_list_the_categories_of_the_role(worker_client):
    set_category(worker_client, "messages", is_enabled=False)

    response = worker_client.get("/me/notification-settings")

    assert response.json["categories"] == [
        {"category": "maintenance", "isEnabled": True},
        {"category": "messages", "isEnabled": False},
    ]


def test_disabled_category_reaches_only_the_inbox(
    push_client, resident, manager_client, run_task, message_log, db
):
    set_category(push_client, "messages", is_enabled=False)
    send_message(manager_client, resident)

    run_task(deliver_outbox)

    assert message_log.list_messages() == []
    assert list_notification_titles(db, resident) == ["Message from Ngozi Eze"]


def test_category_that_is_enabled_again_sends_a_push(
    push_client, resident, manager_client, run_task, message_log
):
    set_category(push_client, "messages", is_enabled=False)
    set_category(push_client, "messages", is_enabled=True)
    send_message(manager_client, resident)

    run_task(deliver_outbox)

    assert [push.title for push in message_log.list_messages()] == ["Message from Ngozi Eze"]


def test_repeated_request_succeeds(resident_client):
    set_category(resident_client, "forum", is_enabled=False)

    assert set_category(resident_client, "forum", is_enabled=False).status_code == 200


def test_emergency_alerts_cannot_be_disabled(guard_client):
    response = set_category(guard_client, "emergency", is_enabled=False)

    assert get_error(response) == (422, "invalidInput")


def test_settings_ignore_another_users_muted_category(worker_client, resident_client):
    set_category(resident_client, "messages", is_enabled=False)

    categories = worker_client.get("/me/notification-settings").json["categories"]

    assert [category["isEnabled"] for category in categories] == [True, True]
