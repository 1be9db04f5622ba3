import pytest

from gatepost.models.notifications import NotificationCategory
from gatepost.services.notifications import Audience, NotificationDraft, notify_users
from gatepost.tasks.outbox import deliver_outbox
from tests.support.clock import NOW
from tests.support.concurrency import run_concurrently
from tests.support.responses import sort_status_codes


def put_token(client, token="android:phone"):
    return client.put("/auth/push-token", json={"token": token})


@pytest.fixture
def send_push(db, run_task, message_log):
    """Notify a user, and return the device tokens that the sender received."""

    def notify_and_deliver(user):
        draft = NotificationDraft(NotificationCategory.PAYMENTS, "Dues", "Due today", "/payments")
        notify_users(db, Audience(user_ids=[user.id]), draft, NOW)
        db.commit()
        run_task(deliver_outbox)
        pushes = message_log.list_messages(str(user.id))
        return sorted(token for push in pushes for token in push.device_tokens)

    return notify_and_deliver


def test_push_goes_to_each_of_the_users_devices(create_client, resident, send_push):
    put_token(create_client(resident), "android:phone")
    put_token(create_client(resident), "ios:tablet")

    assert send_push(resident) == ["android:phone", "ios:tablet"]


def test_repeated_registration_keeps_the_token(resident_client, resident, send_push):
    put_token(resident_client)
    put_token(resident_client)

    assert send_push(resident) == ["android:phone"]


def test_token_moves_to_its_newest_session(
    resident_client, resident, guard_client, guard, send_push
):
    put_token(resident_client)

    put_token(guard_client)

    assert (send_push(resident), send_push(guard)) == ([], ["android:phone"])


def test_concurrent_registrations_of_one_token_succeed(resident_client, guard_client):
    responses = run_concurrently(
        [lambda: put_token(resident_client), lambda: put_token(guard_client)]
    )

    assert sort_status_codes(responses) == [204, 204]


def test_signed_out_device_gets_no_push(resident_client, resident, send_push):
    put_token(resident_client)

    resident_client.post("/auth/sign-out")

    assert send_push(resident) == []


def test_suspended_users_device_gets_no_push(resident_client, resident, manager_client, send_push):
    put_token(resident_client)

    manager_client.post(f"/users/{resident.id}/suspend")

    assert send_push(resident) == []


@pytest.mark.parametrize(
    "token", ["", "phone", "web:phone", "ios:a\x00b", "ios:" + "a" * 1021], ids=len
)
def test_malformed_token_is_rejected(resident_client, token):
    assert put_token(resident_client, token).status_code == 422
