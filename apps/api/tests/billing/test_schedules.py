from datetime import datetime
from functools import partial

import pytest

from gatepost.tasks.billing import issue_scheduled_charges
from tests.factories.estates import OtherEstateFactory
from tests.support.billing import build_batch_body
from tests.support.concurrency import run_concurrently
from tests.support.responses import get_error, get_item_values


@pytest.fixture
def create_schedule(manager_client, resident):
    def post_recurring_batch(recurrence="monthly", **fields):
        body = build_batch_body(recurrence=recurrence, **fields)
        return manager_client.post("/charge-batches", json=body)

    return post_recurring_batch


def list_due_dates(client):
    return get_item_values(client.get("/charges?isOutstanding=true"), "dueDate")


@pytest.mark.parametrize(
    ("recurrence", "instant", "expected"),
    [
        ("monthly", "2027-02-14T08:59+01:00", ["2027-01-31"]),
        ("monthly", "2027-02-14T09:00+01:00", ["2027-01-31", "2027-02-28"]),
        ("monthly", "2027-03-17T09:00+01:00", ["2027-01-31", "2027-02-28", "2027-03-31"]),
        ("quarterly", "2027-07-17T09:00+01:00", ["2027-01-31", "2027-04-30", "2027-07-31"]),
        ("yearly", "2028-01-17T09:00+01:00", ["2027-01-31", "2028-01-31"]),
    ],
)
def test_schedule_issues_each_period_once(
    create_schedule, resident_client, clock, run_task, recurrence, instant, expected
):
    create_schedule(recurrence)
    clock.move_to(datetime.fromisoformat(instant))

    run_concurrently([partial(run_task, issue_scheduled_charges)] * 2)

    assert list_due_dates(resident_client) == expected


def test_cancelled_schedule_issues_nothing(create_schedule, manager_client, clock, run_task):
    manager_client.post(f"/charge-schedules/{create_schedule().json['scheduleId']}/cancel")
    clock.move_to(datetime.fromisoformat("2027-03-17T09:00+01:00"))

    run_task(issue_scheduled_charges)

    assert list_due_dates(manager_client) == ["2027-01-31"]


def test_schedule_lists_its_next_due_date(create_schedule, manager_client):
    create_schedule()

    assert get_item_values(manager_client.get("/charge-schedules"), "nextDueDate") == ["2027-02-28"]


def test_schedule_cannot_start_in_the_past(create_schedule):
    assert get_error(create_schedule(dueDate="2027-01-08")) == (422, "scheduleStartsInPast")


def test_cancelled_schedule_is_not_listed(create_schedule, manager_client):
    schedule_id = create_schedule().json["scheduleId"]

    manager_client.post(f"/charge-schedules/{schedule_id}/cancel")

    assert manager_client.get("/charge-schedules").json["items"] == []


def test_schedule_waits_for_nine_in_its_own_estate(
    create_schedule, resident_client, clock, run_task
):
    OtherEstateFactory(timezone="Asia/Tokyo")
    create_schedule()
    clock.move_to(datetime.fromisoformat("2027-02-14T08:59+01:00"))

    run_task(issue_scheduled_charges)

    assert list_due_dates(resident_client) == ["2027-01-31"]
