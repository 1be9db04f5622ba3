from datetime import timedelta

import pytest
from sqlalchemy import select

from gatepost.models.notifications import Notification
from tests.factories.invites import InviteFactory
from tests.factories.users import HouseholdMemberFactory, ResidentFactory
from tests.support.gate_sync import build_manual_entry, build_queued_entry, sync_items
from tests.support.invites import build_entry_body
from tests.support.notifications import list_notification_titles


def list_event_rooms(emitted_events, event_name):
    return {room for name, room in emitted_events if name == event_name}


def build_gate_rooms(resident):
    return {
        f"household:{resident.household_id}",
        f"estate:{resident.estate_id}:guard",
        f"estate:{resident.estate_id}:manager",
    }


def test_only_the_host_is_notified_of_an_arrival(db, guard_client, resident):
    member = HouseholdMemberFactory(resident=resident)

    guard_client.post("/entries", json=build_entry_body(InviteFactory(resident=resident)))

    assert list_notification_titles(db, resident) == ["Chidi Eze has arrived"]
    assert list_notification_titles(db, member) == []


@pytest.mark.parametrize(
    ("delay_hours", "expected"),
    [(1, "Came through the gate at 14:05."), (12, "Came through the gate on 9 Jan at 14:05.")],
)
def test_synced_arrival_states_the_entry_time(
    db, guard_client, guard, clock, delay_hours, expected
):
    clock.shift(timedelta(hours=delay_hours))

    sync_items(guard_client, build_queued_entry(InviteFactory(), guard))

    assert db.scalars(select(Notification.body)).all() == [expected]


def test_household_is_notified_of_a_manual_entry(db, guard_client, guard, resident):
    member = HouseholdMemberFactory(resident=resident)

    sync_items(guard_client, build_manual_entry(resident, guard))

    assert list_notification_titles(db, member) == ["The gate let in Sani Bello"]


def test_another_household_is_not_notified_of_a_manual_entry(db, guard_client, guard, resident):
    sync_items(guard_client, build_manual_entry(ResidentFactory(), guard))

    assert list_notification_titles(db, resident) == []


def test_manager_is_notified_of_a_duplicate_entry(db, guard_client, guard, manager):
    sync_items(guard_client, build_queued_entry(InviteFactory(used=True), guard))

    assert list_notification_titles(db, manager) == ["An entry needs your review"]


def test_another_household_is_not_notified_of_a_duplicate_entry(db, guard_client, guard, resident):
    sync_items(guard_client, build_queued_entry(InviteFactory(used=True), guard))

    assert list_notification_titles(db, resident) == []


def test_entry_is_emitted_to_the_gate_and_the_household(guard_client, resident, emitted_events):
    guard_client.post("/entries", json=build_entry_body(InviteFactory(resident=resident)))

    assert list_event_rooms(emitted_events, "entry.changed") == build_gate_rooms(resident)


def test_cancellation_is_emitted_to_the_gate_and_the_household(
    resident_client, resident, emitted_events
):
    resident_client.post(f"/invites/{InviteFactory(resident=resident).id}/cancel")

    assert list_event_rooms(emitted_events, "invite.changed") == build_gate_rooms(resident)
