from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest
from sqlalchemy import select

from gatepost.models.shifts import Shift
from gatepost.services.shifts import delete_past_shifts
from tests.factories.emergency_alerts import EmergencyAlertFactory
from tests.factories.estates import OtherEstateFactory
from tests.factories.invites import EntryFactory, InviteFactory
from tests.factories.parcels import ParcelFactory
from tests.factories.shifts import ShiftFactory
from tests.support.clock import NOW
from tests.support.concurrency import run_concurrently
from tests.support.invites import build_entry_body
from tests.support.responses import get_error, get_item_values


def start_shift(client):
    return client.post("/shifts", json={"id": str(uuid4())})


def list_guards_on_duty(client):
    return get_item_values(client.get("/shifts/active"), "guardName")


def test_resident_sees_the_guard_who_started_a_shift(guard_client, resident_client):
    start_shift(guard_client)

    assert list_guards_on_duty(resident_client) == ["Musa Ibrahim"]


def test_start_is_emitted_to_the_residents(guard_client, estate, emitted_events):
    start_shift(guard_client)

    assert emitted_events["shift.changed", f"estate:{estate.id}:resident"] == [{}]


def test_concurrent_starts_return_one_shift(create_client, guard):
    responses = run_concurrently([partial(start_shift, create_client(guard)) for _ in range(3)])

    assert len({response.json["id"] for response in responses}) == 1


def test_start_keeps_the_shift_of_another_guard(guard_client):
    ShiftFactory(guard__name="Peter Audu", created_at=NOW - timedelta(hours=1))

    start_shift(guard_client)

    assert list_guards_on_duty(guard_client) == ["Musa Ibrahim", "Peter Audu"]


def test_id_of_another_guards_shift_is_rejected(guard_client):
    response = guard_client.post("/shifts", json={"id": ShiftFactory().id})

    assert get_error(response) == (409, "idConflict")


def test_current_shift_is_the_callers_own(guard_client, guard):
    ShiftFactory()
    shift = ShiftFactory(guard=guard)

    assert guard_client.get("/shifts/current").json["shift"]["id"] == str(shift.id)


def test_ended_shift_is_not_current(guard_client, guard):
    guard_client.post(f"/shifts/{ShiftFactory(guard=guard).id}/end")

    assert guard_client.get("/shifts/current").json == {"shift": None}


def test_end_returns_its_time(guard_client, guard):
    shift = ShiftFactory(guard=guard, created_at=NOW - timedelta(hours=1))

    assert guard_client.post(f"/shifts/{shift.id}/end").json["endedAt"] == "2027-01-09T13:05:00Z"


def test_repeated_end_keeps_the_first_time(guard_client, guard, clock):
    shift = ShiftFactory(guard=guard, ended_at=NOW)
    clock.shift(timedelta(hours=1))

    response = guard_client.post(f"/shifts/{shift.id}/end")

    assert response.json["endedAt"] == "2027-01-09T13:05:00Z"


def test_repeated_end_keeps_the_next_shift(guard_client, guard):
    ended_shift = ShiftFactory(guard=guard, ended_at=NOW)
    ShiftFactory(guard=guard)

    guard_client.post(f"/shifts/{ended_shift.id}/end")

    assert list_guards_on_duty(guard_client) == ["Musa Ibrahim"]


def test_shift_of_another_guard_cannot_be_ended(guard_client):
    assert guard_client.post(f"/shifts/{ShiftFactory().id}/end").status_code == 404


@pytest.mark.parametrize(
    ("age", "expected"),
    [(timedelta(hours=16, seconds=-1), ["Musa Ibrahim"]), (timedelta(hours=16), [])],
)
def test_shift_expires_after_16_hours(resident_client, guard, age, expected):
    ShiftFactory(guard=guard, created_at=NOW - age)

    assert list_guards_on_duty(resident_client) == expected


def test_new_shift_ends_the_expired_one_at_its_expiry(guard_client, guard, db):
    expired_shift = ShiftFactory(guard=guard, created_at=NOW - timedelta(hours=20))

    start_shift(guard_client)

    db.refresh(expired_shift)
    assert expired_shift.ended_at == NOW - timedelta(hours=4)


def test_guards_of_another_estate_are_not_listed(resident_client):
    ShiftFactory(guard__estate=OtherEstateFactory())

    assert list_guards_on_duty(resident_client) == []


def test_guard_records_an_entry_after_the_shift_ended(guard_client, guard):
    ShiftFactory(guard=guard, ended_at=NOW)

    assert guard_client.post("/entries", json=build_entry_body(InviteFactory())).status_code == 201


def test_handover_counts_visitors_parcels_and_alerts(guard_client):
    EntryFactory.create_batch(3)
    ParcelFactory.create_batch(2)
    EmergencyAlertFactory(acknowledged=True)

    response = guard_client.get("/shifts/handover")

    assert response.json == {"visitorCount": 3, "parcelCount": 2, "alertCount": 1}


def test_handover_omits_finished_records(guard_client):
    EntryFactory(out_at=NOW)
    EntryFactory(in_at=NOW - timedelta(hours=25))
    ParcelFactory(collected=True)
    EmergencyAlertFactory(resolved=True)

    response = guard_client.get("/shifts/handover")

    assert response.json == {"visitorCount": 0, "parcelCount": 0, "alertCount": 0}


@pytest.mark.parametrize("create_record", [EntryFactory, ParcelFactory, EmergencyAlertFactory])
def test_handover_omits_the_records_of_another_estate(guard_client, create_record):
    create_record(estate=OtherEstateFactory())

    response = guard_client.get("/shifts/handover")

    assert response.json == {"visitorCount": 0, "parcelCount": 0, "alertCount": 0}


def test_retention_keeps_the_shifts_of_another_estate(db, estate):
    ShiftFactory()
    other_shift = ShiftFactory(guard__estate=OtherEstateFactory())

    delete_past_shifts(db, estate.id, NOW)

    assert db.scalars(select(Shift.id)).all() == [other_shift.id]


def test_retention_keeps_a_shift_after_the_cutoff(db, estate):
    shift = ShiftFactory()

    delete_past_shifts(db, estate.id, NOW - timedelta(seconds=1))

    assert db.scalars(select(Shift.id)).all() == [shift.id]
