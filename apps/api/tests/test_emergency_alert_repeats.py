from datetime import timedelta
from functools import partial

import pytest
from sqlalchemy import select

from gatepost.models.emergency_alerts import AlertStatus
from gatepost.models.outbox import OutboxMessage
from gatepost.tasks.emergency_alerts import repeat_emergency_alerts
from gatepost.tasks.outbox import deliver_outbox
from tests.factories.emergency_alerts import EmergencyAlertFactory
from tests.factories.users import AuthSessionFactory
from tests.support.clock import NOW
from tests.support.concurrency import run_during_transaction
from tests.support.emergency_alerts import post_alert_action, send_alert
from tests.support.notifications import list_notification_titles


@pytest.mark.parametrize(
    ("age_seconds", "expected"),
    [(59, []), (60, ["Fire at B12"]), (659, ["Fire at B12"]), (660, [])],
)
def test_alert_repeats_from_the_first_to_the_tenth_minute(
    run_task, resident, guard, db, age_seconds, expected
):
    EmergencyAlertFactory(resident=resident, created_at=NOW - timedelta(seconds=age_seconds))

    run_task(repeat_emergency_alerts)

    assert list_notification_titles(db, guard) == expected


@pytest.fixture
def run_schedule(run_task, clock):
    def run_for_twelve_minutes():
        for _ in range(24):
            clock.shift(timedelta(seconds=30))
            run_task(repeat_emergency_alerts)
            run_task(deliver_outbox)

    return run_for_twelve_minutes


@pytest.mark.parametrize(
    ("traits", "expected"), [({}, 10), ({"acknowledged": True}, 0), ({"cancelled": True}, 0)]
)
def test_only_an_unacknowledged_alert_is_pushed_each_minute(
    run_schedule, guard, message_log, traits, expected
):
    AuthSessionFactory(user=guard)
    EmergencyAlertFactory(**traits)

    run_schedule()

    assert len(message_log.list_messages()) == expected


def test_repeats_leave_one_inbox_item(run_schedule, resident_client, guard, db):
    send_alert(resident_client)

    run_schedule()

    assert list_notification_titles(db, guard) == ["Fire at B12"]


def test_alert_is_not_repeated_during_its_acknowledgement(db, run_task, guard):
    alert = EmergencyAlertFactory(created_at=NOW - timedelta(minutes=1))
    alert.status = AlertStatus.ACKNOWLEDGED

    run_during_transaction(db, partial(run_task, repeat_emergency_alerts))

    assert list_notification_titles(db, guard) == []


def test_sending_an_old_alert_again_restarts_its_repeats(
    run_schedule, resident_client, resident, guard, message_log
):
    AuthSessionFactory(user=guard)
    EmergencyAlertFactory(resident=resident, created_at=NOW - timedelta(hours=1), repeat_index=10)
    send_alert(resident_client)

    run_schedule()

    assert len(message_log.list_messages()) == 11


def test_repeat_does_not_wait_for_a_push_in_progress(
    resident_client, guard_client, db, run_task, clock
):
    send_alert(resident_client)
    clock.shift(timedelta(minutes=1))
    db.execute(select(OutboxMessage).with_for_update())

    run_task(repeat_emergency_alerts)

    notifications = guard_client.get("/notifications").json["items"]
    assert [notification["readAt"] is None for notification in notifications] == [True, False]


@pytest.mark.parametrize("action", ["acknowledge", "resolve"])
def test_response_drops_the_undelivered_repeat(guard_client, run_task, message_log, action):
    alert = EmergencyAlertFactory(created_at=NOW - timedelta(minutes=1))
    run_task(repeat_emergency_alerts)
    post_alert_action(guard_client, alert, action)

    run_task(deliver_outbox)

    assert message_log.list_messages() == []
