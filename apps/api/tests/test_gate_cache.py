from datetime import timedelta

import pytest

from tests.factories.estates import OtherEstateFactory, UnitFactory
from tests.factories.household_staff import HouseholdStaffFactory
from tests.factories.invites import EntryFactory, InviteFactory
from tests.support.clock import NOW
from tests.support.statements import record_statements

SNAPSHOT_TIME = NOW + timedelta(minutes=10)


def get_changes(guard_client):
    return guard_client.get("/gate/cache", query_string={"since": SNAPSHOT_TIME.isoformat()}).json


@pytest.mark.parametrize(("start_hours", "expected"), [(-28, 0), (-27, 1), (24, 1), (25, 0)])
def test_snapshot_holds_invites_within_a_day_of_now(guard_client, start_hours, expected):
    InviteFactory(valid_from=NOW + timedelta(hours=start_hours))

    assert len(guard_client.get("/gate/cache").json["invites"]) == expected


def test_snapshot_holds_no_phone_number(guard_client):
    InviteFactory(guest_phone="+2348035550199")
    EntryFactory()

    assert "+234" not in guard_client.get("/gate/cache").text


def test_snapshot_holds_nothing_of_another_estate(guard_client):
    InviteFactory(estate=OtherEstateFactory())
    EntryFactory(estate=OtherEstateFactory())

    cache = guard_client.get("/gate/cache").json

    assert (cache["invites"], cache["entries"], cache["units"]) == ([], [], [])


def test_snapshot_omits_unapproved_household_staff(guard_client):
    HouseholdStaffFactory(is_approved=False)

    assert guard_client.get("/gate/cache").json["invites"] == []


def test_snapshot_holds_only_entries_without_an_exit(guard_client):
    EntryFactory(visitor_name="Inside")
    EntryFactory(out_at=NOW)

    entries = guard_client.get("/gate/cache").json["entries"]

    assert [entry["visitorName"] for entry in entries] == ["Inside"]


@pytest.mark.parametrize(("age_hours", "expected"), [(167, 1), (168, 0)])
def test_snapshot_holds_the_entries_of_seven_days(guard_client, age_hours, expected):
    EntryFactory(in_at=NOW - timedelta(hours=age_hours))

    assert len(guard_client.get("/gate/cache").json["entries"]) == expected


def test_snapshot_lists_units_in_natural_order(guard_client):
    UnitFactory(label="A10")
    UnitFactory(label="A2")

    units = guard_client.get("/gate/cache").json["units"]

    assert [unit["label"] for unit in units] == ["A2", "A10"]


def test_snapshot_takes_a_fixed_number_of_statements(guard_client, runtime):
    InviteFactory.create_batch(3)
    HouseholdStaffFactory.create_batch(3)

    with record_statements(runtime.engine) as statements:
        guard_client.get("/gate/cache")

    assert len(statements) == 4


def test_changes_omit_unchanged_records(guard_client, clock):
    InviteFactory()
    EntryFactory()
    clock.move_to(SNAPSHOT_TIME)

    changes = get_changes(guard_client)

    assert (changes["invites"], changes["entries"], changes["units"]) == ([], [], [])


def test_changes_omit_a_released_passcode(guard_client, clock):
    clock.move_to(SNAPSHOT_TIME)
    InviteFactory(expired=True, code_released_at=SNAPSHOT_TIME)

    assert get_changes(guard_client)["invites"] == []


def test_changes_hold_an_invite_that_a_suspension_cancelled(guard_client, manager_client, clock):
    invite = InviteFactory()
    clock.move_to(SNAPSHOT_TIME)

    manager_client.post(f"/users/{invite.host_id}/suspend")

    assert [invite["status"] for invite in get_changes(guard_client)["invites"]] == ["cancelled"]


def test_changes_hold_an_exit(guard_client, clock):
    entry = EntryFactory()
    clock.move_to(SNAPSHOT_TIME)

    guard_client.post(f"/entries/{entry.id}/exit")

    assert get_changes(guard_client)["entries"][0]["outAt"] == "2027-01-09T13:15:00Z"


def test_changes_hold_a_write_that_began_just_before_the_snapshot(guard_client, clock):
    InviteFactory(updated_at=SNAPSHOT_TIME - timedelta(seconds=30))
    clock.move_to(SNAPSHOT_TIME)

    assert len(get_changes(guard_client)["invites"]) == 1


@pytest.mark.parametrize(("age_minutes", "expected"), [(-1, True), (59, False), (60, True)])
def test_snapshot_is_replaced_after_an_hour(guard_client, clock, age_minutes, expected):
    clock.move_to(SNAPSHOT_TIME + timedelta(minutes=age_minutes))

    assert get_changes(guard_client)["isSnapshot"] is expected
