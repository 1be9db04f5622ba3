from datetime import timedelta
from functools import partial

import pytest

from gatepost.models.entries import FlagReason
from gatepost.services.entry_flags import count_unreviewed_entries
from tests.factories.estates import OtherEstateFactory
from tests.factories.invites import EntryFactory, InviteFactory
from tests.factories.users import GuardFactory
from tests.support.clock import NOW
from tests.support.concurrency import run_during_transaction
from tests.support.gate_sync import build_manual_entry, build_queued_entry, sync_items
from tests.support.invites import build_entry_body
from tests.support.responses import get_item_values


def test_duplicate_entry_has_both_times_and_both_guards(guard_client, manager_client, clock):
    invite = InviteFactory()
    guard_client.post("/entries", json=build_entry_body(invite))
    clock.shift(timedelta(hours=1))
    item = build_queued_entry(invite, GuardFactory(name="Peter Audu"), inAt="2027-01-09T13:30:00Z")

    sync_items(guard_client, item)

    [entry] = manager_client.get("/entries?flagged=true").json["items"]
    assert (entry["inAt"], entry["guardName"]) == ("2027-01-09T13:30:00Z", "Peter Audu")
    assert (entry["conflictAt"], entry["conflictGuardName"]) == (
        "2027-01-09T13:05:00Z",
        "Musa Ibrahim",
    )


def test_duplicate_entry_names_the_guard_of_the_use_that_counted(
    guard_client, manager_client, guard
):
    invite = InviteFactory(used=True)
    EntryFactory(in_at=invite.last_used_at)
    EntryFactory(invite_id=invite.id, in_at=invite.last_used_at - timedelta(minutes=1))
    EntryFactory(invite_id=invite.id, in_at=invite.last_used_at, guard__name="Peter Audu")

    sync_items(guard_client, build_queued_entry(invite, guard))

    response = manager_client.get("/entries?flagged=true")
    assert get_item_values(response, "conflictGuardName") == ["Peter Audu"]


def test_manual_entry_is_flagged_with_its_reason(guard_client, manager_client, guard, resident):
    sync_items(guard_client, build_manual_entry(resident, guard))

    [entry] = manager_client.get("/entries?flagged=true").json["items"]
    assert (entry["flagReason"], entry["reason"]) == ("manual", "Confirmed by phone")


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("flagged=true", {"New", "Reviewed"}),
        ("flagged=false", {"Ordinary"}),
        ("flagged=true&reviewed=false", {"New"}),
        ("flagged=true&reviewed=true", {"Reviewed"}),
    ],
)
def test_log_filters_by_flag_and_review(manager_client, query, expected):
    EntryFactory(visitor_name="Ordinary")
    EntryFactory(visitor_name="New", flag_reason=FlagReason.MANUAL)
    EntryFactory(visitor_name="Reviewed", flag_reason=FlagReason.MANUAL, reviewed_at=NOW)

    assert set(get_item_values(manager_client.get(f"/entries?{query}"), "visitorName")) == expected


def test_repeated_review_keeps_the_first_time(manager_client, clock):
    entry = EntryFactory(flag_reason=FlagReason.MANUAL)
    manager_client.post(f"/entries/{entry.id}/review")
    clock.shift(timedelta(hours=1))

    response = manager_client.post(f"/entries/{entry.id}/review")

    assert response.json["reviewedAt"] == "2027-01-09T13:05:00Z"


def test_review_during_another_review_keeps_the_first_time(db, manager_client, clock):
    entry = EntryFactory(flag_reason=FlagReason.MANUAL)
    entry.reviewed_at = NOW
    clock.shift(timedelta(hours=1))

    response = run_during_transaction(
        db, partial(manager_client.post, f"/entries/{entry.id}/review")
    )

    assert response.json["reviewedAt"] == "2027-01-09T13:05:00Z"


def test_entry_of_another_estate_cannot_be_reviewed(manager_client):
    entry = EntryFactory(estate=OtherEstateFactory(), flag_reason=FlagReason.MANUAL)

    assert manager_client.post(f"/entries/{entry.id}/review").status_code == 404


def test_unflagged_entry_cannot_be_reviewed(manager_client):
    assert manager_client.post(f"/entries/{EntryFactory().id}/review").status_code == 404


def test_review_count_has_only_the_estates_unreviewed_flags(db, estate):
    EntryFactory(flag_reason=FlagReason.MANUAL)
    EntryFactory(flag_reason=FlagReason.MANUAL, reviewed_at=NOW)
    EntryFactory(flag_reason=FlagReason.MANUAL, estate=OtherEstateFactory())
    EntryFactory()

    assert count_unreviewed_entries(db, estate.id) == 1
