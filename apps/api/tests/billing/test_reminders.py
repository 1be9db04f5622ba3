from datetime import datetime
from functools import partial

import pytest

from gatepost.tasks.billing import send_payment_reminders
from gatepost.tasks.outbox import deliver_outbox
from tests.factories.billing import ChargeFactory
from tests.factories.estates import OtherEstateFactory
from tests.factories.users import AuthSessionFactory, ResidentFactory, SignInIdentifierFactory
from tests.support.concurrency import run_concurrently
from tests.support.notifications import list_notification_titles


@pytest.fixture
def run_reminder_task_twice(clock, run_task):
    def run_task_concurrently_at(local_time):
        clock.move_to(datetime.fromisoformat(f"{local_time}+01:00"))
        run_concurrently([partial(run_task, send_payment_reminders)] * 2)

    return run_task_concurrently_at


@pytest.mark.parametrize(
    ("local_time", "expected"),
    [
        ("2027-01-27T09:00", []),
        ("2027-01-28T08:59", []),
        ("2027-01-28T09:00", ["Due in 3 days: January dues"]),
        ("2027-01-28T14:00", ["Due in 3 days: January dues"]),
        ("2027-01-29T09:00", []),
        ("2027-01-31T09:00", ["Due today: January dues"]),
        ("2027-02-01T09:00", []),
    ],
)
def test_reminder_is_sent_from_nine_on_its_day(
    db, charge, resident, run_reminder_task_twice, local_time, expected
):
    run_reminder_task_twice(local_time)

    assert list_notification_titles(db, resident) == expected


def test_each_reminder_is_sent_once(db, charge, resident, run_reminder_task_twice):
    run_reminder_task_twice("2027-01-28T09:00")
    run_reminder_task_twice("2027-01-28T09:05")
    run_reminder_task_twice("2027-01-31T09:00")

    assert list_notification_titles(db, resident) == [
        "Due in 3 days: January dues",
        "Due today: January dues",
    ]


@pytest.mark.parametrize("trait", ["paid", "void"])
def test_only_unpaid_charges_get_a_reminder(db, resident, run_reminder_task_twice, trait):
    ChargeFactory(resident=resident, **{trait: True})

    run_reminder_task_twice("2027-01-31T09:00")

    assert list_notification_titles(db, resident) == []


@pytest.mark.usefixtures("checkout")
def test_pending_charge_gets_no_reminder(db, resident, run_reminder_task_twice):
    run_reminder_task_twice("2027-01-31T09:00")

    assert list_notification_titles(db, resident) == []


@pytest.mark.usefixtures("estate")
def test_reminder_waits_for_nine_in_the_charges_own_estate(db, run_reminder_task_twice):
    resident = ResidentFactory(estate=OtherEstateFactory(timezone="America/Sao_Paulo"))
    ChargeFactory(resident=resident)

    run_reminder_task_twice("2027-01-31T09:00")

    assert list_notification_titles(db, resident) == []


def test_reminder_goes_by_push_and_email(
    charge, resident, run_reminder_task_twice, run_task, message_log
):
    AuthSessionFactory(user=resident, push_token="android:token")
    SignInIdentifierFactory(value="ada@example.com", user_id=resident.id)
    run_reminder_task_twice("2027-01-31T09:00")

    run_task(deliver_outbox)

    body = "₦25,000.00 is due to Palm Grove Estate on 31 January. You can pay in Gatepost."
    messages = sorted((message.channel, message.body) for message in message_log.list_messages())
    assert messages == [("email", body), ("push", body)]
