from datetime import timedelta
from functools import partial
from unittest.mock import Mock

import pytest

from gatepost.models.outbox import Channel, Priority
from gatepost.tasks.outbox import deliver_outbox
from tests.factories.notifications import NotificationFactory
from tests.factories.outbox import OutboxMessageFactory
from tests.factories.users import AuthSessionFactory
from tests.support.clock import NOW
from tests.support.concurrency import run_concurrently


@pytest.fixture
def failing_send(replace_integrations):
    send = Mock(side_effect=ConnectionError)
    replace_integrations(sms_sender=Mock(send=send))
    return send


def test_concurrent_workers_send_each_message_once(run_task, message_log):
    OutboxMessageFactory.create_batch(10)

    run_concurrently([partial(run_task, deliver_outbox)] * 4)

    assert len(message_log.list_messages()) == 10


def test_urgent_message_is_sent_before_older_bulk_ones(run_task, message_log):
    OutboxMessageFactory(
        body="Bulk", priority=Priority.BULK, next_attempt_at=NOW - timedelta(hours=1)
    )
    OutboxMessageFactory(body="Urgent", priority=Priority.URGENT)

    run_task(deliver_outbox)

    assert message_log.list_messages()[-1].body == "Urgent"


@pytest.mark.parametrize(("elapsed_seconds", "expected"), [(4, 1), (5, 2)])
def test_failed_message_is_retried_after_its_backoff(
    run_task, clock, failing_send, elapsed_seconds, expected
):
    OutboxMessageFactory()
    run_task(deliver_outbox)
    clock.shift(elapsed_seconds)

    run_task(deliver_outbox)

    assert failing_send.call_count == expected


def test_message_is_abandoned_after_twelve_attempts(run_task, clock, failing_send):
    OutboxMessageFactory()

    for _ in range(13):
        run_task(deliver_outbox)
        clock.shift(timedelta(days=1))

    assert failing_send.call_count == 12


def test_expired_message_is_not_sent(run_task, message_log):
    OutboxMessageFactory(expires_at=NOW)

    run_task(deliver_outbox)

    assert message_log.list_messages() == []


def test_push_omits_the_device_of_an_expired_session(run_task, message_log, resident):
    AuthSessionFactory(user=resident, push_token="android:live")
    AuthSessionFactory(user=resident, push_token="android:expired", expires_at=NOW)
    OutboxMessageFactory(
        channel=Channel.PUSH, notification_id=NotificationFactory(user=resident).id
    )

    run_task(deliver_outbox)

    [push] = message_log.list_messages()
    assert list(push.device_tokens) == ["android:live"]
