from datetime import timedelta
from functools import partial

import pytest

from gatepost.models.invites import InviteType
from tests.factories.estates import OtherEstateFactory
from tests.factories.invites import EntryFactory, InviteFactory
from tests.support.clock import NOW
from tests.support.concurrency import run_concurrently, run_during_transaction
from tests.support.invites import build_entry_body
from tests.support.responses import get_error, sort_status_codes


@pytest.mark.parametrize(
    ("invite_type", "expected"), [(InviteType.SINGLE, "used"), (InviteType.MULTI, "active")]
)
def test_entry_uses_up_only_a_single_entry_invite(
    guard_client, resident_client, resident, invite_type, expected
):
    invite = InviteFactory(resident=resident, type=invite_type)

    guard_client.post("/entries", json=build_entry_body(invite))

    stored_invite = resident_client.get(f"/invites/{invite.id}").json
    assert (stored_invite["status"], stored_invite["usesCount"]) == (expected, 1)


@pytest.mark.parametrize(
    ("trait", "expected"),
    [
        ("upcoming", "inviteNotYetValid"),
        ("expired", "inviteExpired"),
        ("used", "inviteAlreadyUsed"),
        ("cancelled", "inviteCancelled"),
    ],
)
def test_entry_requires_an_active_invite(guard_client, trait, expected):
    response = guard_client.post("/entries", json=build_entry_body(InviteFactory(**{trait: True})))

    assert get_error(response) == (409, expected)


def test_one_of_eight_concurrent_entries_succeeds(guard_client):
    invite = InviteFactory()

    responses = run_concurrently(
        [partial(guard_client.post, "/entries", json=build_entry_body(invite)) for _ in range(8)]
    )

    assert sort_status_codes(responses) == [201] + [409] * 7


def test_repeated_request_returns_the_same_entry(guard_client):
    body = build_entry_body(InviteFactory())
    first = guard_client.post("/entries", json=body)

    second = guard_client.post("/entries", json=body)

    assert (second.status_code, second.json) == (201, first.json)


def test_id_of_another_invites_entry_is_rejected(guard_client):
    entry = EntryFactory(invite_id=InviteFactory().id)

    response = guard_client.post("/entries", json=build_entry_body(InviteFactory(), id=entry.id))

    assert get_error(response) == (409, "idConflict")


def test_id_of_another_estates_entry_is_rejected(guard_client):
    invite = InviteFactory(estate=OtherEstateFactory())
    entry = EntryFactory(estate=OtherEstateFactory(), invite_id=invite.id)

    response = guard_client.post("/entries", json=build_entry_body(invite, id=entry.id))

    assert get_error(response) == (409, "idConflict")


@pytest.mark.parametrize(
    ("plate", "expected"), [(None, "LND 123 AB"), ("kja 1", "KJA 1"), ("", None)]
)
def test_guards_plate_replaces_the_invites(guard_client, plate, expected):
    body = build_entry_body(InviteFactory(plate="LND 123 AB"), plate=plate)

    assert guard_client.post("/entries", json=body).json["plate"] == expected


def test_entry_on_another_estates_invite_is_not_found(guard_client):
    body = build_entry_body(InviteFactory(estate=OtherEstateFactory()))

    assert guard_client.post("/entries", json=body).status_code == 404


def test_repeated_exit_keeps_the_first_time(guard_client, clock):
    entry = EntryFactory()
    guard_client.post(f"/entries/{entry.id}/exit")
    clock.shift(60)

    assert guard_client.post(f"/entries/{entry.id}/exit").json["outAt"] == "2027-01-09T13:05:00Z"


def test_exit_during_another_exit_keeps_the_first_time(db, guard_client, clock):
    entry = EntryFactory()
    entry.out_at = NOW
    clock.shift(60)

    response = run_during_transaction(db, partial(guard_client.post, f"/entries/{entry.id}/exit"))

    assert response.json["outAt"] == "2027-01-09T13:05:00Z"


def test_exit_time_is_not_before_the_entry_time(guard_client):
    entry = EntryFactory(in_at=NOW + timedelta(minutes=1))

    assert guard_client.post(f"/entries/{entry.id}/exit").json["outAt"] == "2027-01-09T13:06:00Z"


def test_exit_of_another_estates_entry_is_not_found(guard_client):
    entry = EntryFactory(estate=OtherEstateFactory())

    assert guard_client.post(f"/entries/{entry.id}/exit").status_code == 404
