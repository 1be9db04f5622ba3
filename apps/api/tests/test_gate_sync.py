from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from gatepost.models.invites import InviteType
from gatepost.models.units import Household, Unit
from gatepost.models.users import UserStatus
from tests.factories.estates import HouseholdFactory, OtherEstateFactory
from tests.factories.invites import EntryFactory, InviteFactory
from tests.factories.users import GuardFactory, ResidentFactory
from tests.support.clock import NOW
from tests.support.concurrency import run_concurrently
from tests.support.gate_sync import IN_AT, build_manual_entry, build_queued_entry, sync_items
from tests.support.invites import build_entry_body
from tests.support.notifications import list_notification_titles
from tests.support.responses import get_item_values


def list_entry_values(client, field):
    return get_item_values(client.get("/entries?limit=100"), field)


def test_entry_keeps_its_time_and_guard_when_another_guard_syncs_it(
    guard_client, manager_client, clock
):
    author = GuardFactory(name="Peter Audu", status=UserStatus.SUSPENDED)
    clock.shift(timedelta(hours=1))

    sync_items(guard_client, build_queued_entry(InviteFactory(), author))

    [entry] = manager_client.get("/entries").json["items"]
    assert (entry["inAt"], entry["guardName"]) == (IN_AT, "Peter Audu")


def test_entry_names_the_guard_who_synced_it(guard_client, manager_client):
    sync_items(guard_client, build_queued_entry(InviteFactory(), GuardFactory(name="Peter Audu")))

    assert list_entry_values(manager_client, "uploaderName") == ["Musa Ibrahim"]


def test_synced_entry_uses_up_a_single_entry_invite(guard_client, guard):
    invite = InviteFactory()

    sync_items(guard_client, build_queued_entry(invite, guard))

    check = guard_client.post("/gate/checks", json={"code": invite.code})
    assert check.json["result"] == "alreadyUsed"


@pytest.mark.parametrize(
    ("invite_fields", "expected"),
    [
        ({}, None),
        ({"used": True}, "alreadyUsed"),
        ({"used": True, "type": InviteType.MULTI}, None),
        ({"cancelled": True}, "cancelled"),
        ({"cancelled_at": NOW + timedelta(minutes=1)}, None),
        ({"expired": True}, "outsideWindow"),
        ({"upcoming": True}, "outsideWindow"),
    ],
)
def test_flag_depends_on_the_invite_at_the_entry_time(
    guard_client, manager_client, guard, clock, invite_fields, expected
):
    invite = InviteFactory(**invite_fields)
    clock.shift(timedelta(days=1))

    sync_items(guard_client, build_queued_entry(invite, guard))

    assert list_entry_values(manager_client, "flagReason") == [expected]


@pytest.mark.parametrize(
    ("window_minutes", "clock_error_minutes", "expected"),
    [
        (60, 0, (None, None)),
        (60, 59, (None, None)),
        (60, 60, ("clockChanged", "2027-01-09T14:05:00Z")),
        (60, -30, ("clockChanged", "2027-01-09T12:35:00Z")),
        (1, 2, (None, None)),
        (1, 3, ("clockChanged", "2027-01-09T13:08:00Z")),
    ],
)
def test_entry_is_flagged_when_a_changed_clock_made_the_invite_valid(
    guard_client, manager_client, guard, clock, window_minutes, clock_error_minutes, expected
):
    invite = InviteFactory(valid_to=NOW + timedelta(minutes=window_minutes))
    item = build_queued_entry(invite, guard, ageSeconds=(300 - clock_error_minutes) * 60)
    clock.shift(timedelta(minutes=300))

    sync_items(guard_client, item)

    [entry] = manager_client.get("/entries").json["items"]
    assert (entry["flagReason"], entry["conflictAt"]) == expected


def test_syncing_twice_changes_nothing(db, guard_client, manager_client, guard, resident):
    item = build_queued_entry(InviteFactory(resident=resident), guard)
    first_results = sync_items(guard_client, item)

    second_results = sync_items(guard_client, item)

    assert second_results == first_results
    assert list_entry_values(manager_client, "flagReason") == [None]
    assert list_notification_titles(db, resident) == ["Chidi Eze has arrived"]


def test_entry_that_was_recorded_online_syncs_without_a_flag(guard_client, manager_client, guard):
    invite = InviteFactory()
    entry_id = guard_client.post("/entries", json=build_entry_body(invite)).json["id"]

    sync_items(guard_client, build_queued_entry(invite, guard, id=entry_id))

    assert list_entry_values(manager_client, "flagReason") == [None]


def test_concurrent_syncs_flag_all_but_one_use_of_an_invite(create_client, manager_client):
    invite = InviteFactory()
    syncs = [
        partial(sync_items, create_client(guard), build_queued_entry(invite, guard))
        for guard in GuardFactory.create_batch(3)
    ]

    run_concurrently(syncs)

    flag_reasons = list_entry_values(manager_client, "flagReason")
    assert sorted(flag_reasons, key=str) == [None, "alreadyUsed", "alreadyUsed"]


def test_concurrent_syncs_in_opposite_orders_do_not_deadlock(guard_client, manager_client, guard):
    invites = InviteFactory.create_batch(10, type=InviteType.MULTI)
    queues = [
        [build_queued_entry(invite, guard) for invite in ordered_invites]
        for ordered_invites in (invites, reversed(invites))
    ]

    run_concurrently([partial(sync_items, guard_client, *queue) for queue in queues])

    assert len(list_entry_values(manager_client, "id")) == 20


def test_earlier_synced_entry_keeps_the_last_use_time(guard_client, guard, clock):
    invite = InviteFactory(
        type=InviteType.MULTI, uses_count=1, last_used_at=NOW + timedelta(hours=1)
    )
    clock.shift(timedelta(hours=2))

    sync_items(guard_client, build_queued_entry(invite, guard))

    check = guard_client.post("/gate/checks", json={"code": invite.code})
    assert check.json["invite"]["lastUsedAt"] == "2027-01-09T14:05:00Z"


@pytest.mark.parametrize(
    ("bad_fields", "expected"),
    [
        ({"inviteId": str(uuid4())}, "notFound"),
        ({"guardId": str(uuid4())}, "notFound"),
        ({"inAt": "yesterday"}, "invalidInput"),
        ({"method": "approval"}, "invalidInput"),
        ({"method": "manual"}, "invalidInput"),
    ],
    ids=["invite", "guard", "time", "method", "manual fields"],
)
def test_one_bad_item_does_not_block_the_other_39(
    guard_client, manager_client, guard, bad_fields, expected
):
    invite = InviteFactory(type=InviteType.MULTI)
    items = [build_queued_entry(invite, guard) for _ in range(40)]
    items[7] |= bad_fields

    results = sync_items(guard_client, *items)

    assert results[7] == {
        "kind": "entry",
        "id": items[7]["id"],
        "status": "rejected",
        "errorCode": expected,
    }
    assert len(list_entry_values(manager_client, "id")) == 39


def test_items_that_name_another_estate_are_rejected(guard_client, guard):
    estate = OtherEstateFactory()

    results = sync_items(
        guard_client,
        build_queued_entry(InviteFactory(estate=estate), guard),
        build_queued_entry(InviteFactory(), GuardFactory(estate=estate)),
        build_manual_entry(ResidentFactory(estate=estate), guard),
        exits=[{"entryId": EntryFactory(estate=estate).id, "outAt": IN_AT}],
    )

    assert [result["errorCode"] for result in results] == ["notFound"] * 4


def test_id_of_another_estates_entry_is_rejected(guard_client, guard):
    entry = EntryFactory(estate=OtherEstateFactory())

    [result] = sync_items(guard_client, build_queued_entry(InviteFactory(), guard, id=entry.id))

    assert result["errorCode"] == "idConflict"


def test_entry_cannot_be_attributed_to_a_resident(guard_client, resident):
    [result] = sync_items(guard_client, build_queued_entry(InviteFactory(), resident))

    assert result["status"] == "rejected"


def test_entry_and_its_exit_sync_together(guard_client, manager_client, guard, clock):
    item = build_queued_entry(InviteFactory(), guard)
    clock.shift(timedelta(hours=2))

    sync_items(guard_client, item, exits=[{"entryId": item["id"], "outAt": "2027-01-09T14:00:00Z"}])

    assert list_entry_values(manager_client, "outAt") == ["2027-01-09T14:00:00Z"]


def test_malformed_exit_is_rejected_under_its_entry_id(guard_client):
    entry_id = str(EntryFactory().id)

    [result] = sync_items(guard_client, exits=[{"entryId": entry_id}])

    assert (result["id"], result["errorCode"]) == (entry_id, "invalidInput")


def test_future_entry_time_is_stored_as_now(guard_client, manager_client, guard):
    item = build_queued_entry(InviteFactory(), guard, inAt="2027-03-01T00:00:00Z")

    sync_items(guard_client, item)

    assert list_entry_values(manager_client, "inAt") == ["2027-01-09T13:05:00Z"]


def test_future_exit_time_is_stored_as_now(guard_client, manager_client):
    item = {"entryId": EntryFactory().id, "outAt": "2027-03-01T00:00:00Z"}

    sync_items(guard_client, exits=[item])

    assert list_entry_values(manager_client, "outAt") == ["2027-01-09T13:05:00Z"]


@pytest.mark.parametrize(("move_out_minutes", "expected"), [(1, []), (0, ["Sani Bello"])])
def test_next_household_sees_only_manual_entries_from_the_move_out_on(
    db, create_client, guard_client, guard, resident, clock, move_out_minutes, expected
):
    db.get(Household, resident.household_id).ended_at = NOW + timedelta(minutes=move_out_minutes)
    db.commit()
    next_resident = ResidentFactory(household=HouseholdFactory(unit=db.get(Unit, resident.unit_id)))
    clock.shift(timedelta(hours=1))

    [result] = sync_items(guard_client, build_manual_entry(resident, guard))

    assert result["status"] == "stored"
    assert list_entry_values(create_client(next_resident), "visitorName") == expected
