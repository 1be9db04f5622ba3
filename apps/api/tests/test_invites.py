import re
from datetime import timedelta
from functools import partial
from unittest.mock import Mock

import pytest
from sqlalchemy.exc import IntegrityError

from gatepost.services.invites import reserve_passcode
from gatepost.tasks.invites import release_passcodes
from tests.factories.estates import OtherEstateFactory
from tests.factories.invites import InviteFactory
from tests.factories.users import ResidentFactory
from tests.support.clock import NOW
from tests.support.concurrency import run_concurrently, run_during_transaction
from tests.support.invites import build_invite_body
from tests.support.responses import get_error, get_item_values


def test_created_invite_has_a_passcode_and_qr_token(resident_client):
    invite = resident_client.post("/invites", json=build_invite_body()).json

    assert re.fullmatch(r"\d{6}", invite["code"])
    assert re.fullmatch(r"\w{21}", invite["qrToken"])


def test_passcode_keeps_its_leading_zeros(resident_client, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", Mock(return_value=4217))

    assert resident_client.post("/invites", json=build_invite_body()).json["code"] == "004217"


def test_create_skips_the_passcode_of_an_expired_invite(resident_client, monkeypatch):
    InviteFactory(code="111111", expired=True)
    monkeypatch.setattr("secrets.randbelow", Mock(side_effect=[111111, 222222]))

    assert resident_client.post("/invites", json=build_invite_body()).json["code"] == "222222"


@pytest.mark.parametrize(
    "invite_fields", [{"code_released_at": NOW}, {"estate__name": "Cedar Court"}]
)
def test_create_reuses_a_passcode_that_the_estate_does_not_hold(
    resident_client, monkeypatch, invite_fields
):
    InviteFactory(code="111111", expired=True, **invite_fields)
    monkeypatch.setattr("secrets.randbelow", Mock(side_effect=[111111, 222222]))

    assert resident_client.post("/invites", json=build_invite_body()).json["code"] == "111111"


def test_create_skips_a_passcode_that_is_being_reserved(db, resident_client, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", Mock(side_effect=[111111, 111111, 222222]))
    other_invite = InviteFactory()
    other_invite.code = reserve_passcode(db, other_invite.estate_id)

    response = run_during_transaction(
        db, partial(resident_client.post, "/invites", json=build_invite_body())
    )

    assert response.json["code"] == "222222"


def test_database_rejects_a_duplicate_unreleased_passcode():
    InviteFactory(code="111111")

    with pytest.raises(IntegrityError, match="uq_invites_unreleased_code"):
        InviteFactory(code="111111")


@pytest.mark.parametrize(
    ("age", "expected"),
    [(timedelta(days=30, seconds=-1), "expired"), (timedelta(days=30), "notFound")],
)
def test_passcode_is_released_thirty_days_after_the_window(guard_client, run_task, age, expected):
    invite = InviteFactory(valid_from=NOW - timedelta(days=31), valid_to=NOW - age)

    run_task(release_passcodes)

    assert guard_client.post("/gate/checks", json={"code": invite.code}).json["result"] == expected


def test_repeated_release_keeps_the_first_time(db, run_task, clock):
    invite = InviteFactory(valid_from=NOW - timedelta(days=31), code_released_at=NOW)
    clock.shift(timedelta(days=1))

    run_task(release_passcodes)

    db.refresh(invite)
    assert invite.code_released_at == NOW


def test_concurrent_repeats_create_one_invite(resident_client):
    responses = run_concurrently(
        [partial(resident_client.post, "/invites", json=build_invite_body())] * 4
    )

    [code] = get_item_values(resident_client.get("/invites"), "code")
    assert [response.json["code"] for response in responses] == [code] * 4


def test_create_rejects_the_id_of_another_households_invite(resident_client):
    response = resident_client.post("/invites", json=build_invite_body(id=str(InviteFactory().id)))

    assert get_error(response) == (409, "idConflict")


@pytest.mark.parametrize("invite_type", ["single", "multi"])
@pytest.mark.parametrize(
    ("valid_from", "valid_to", "expected"),
    [
        ("2027-01-10T09:00Z", "2027-01-17T09:01Z", "inviteWindowTooLong"),
        ("2027-01-10T09:00Z", "2027-01-10T09:00Z", "inviteWindowReversed"),
        ("2027-01-09T09:00Z", "2027-01-09T13:00Z", "inviteWindowEnded"),
        ("2027-04-09T13:06Z", "2027-04-09T15:00Z", "inviteStartsTooLate"),
        ("9999-12-31T00:00Z", "9999-12-31T01:00Z", "invalidInput"),
        ("2027-01-10T09:00", "2027-01-10T10:00", "invalidInput"),
    ],
)
def test_create_rejects_an_invalid_window(
    resident_client, invite_type, valid_from, valid_to, expected
):
    body = build_invite_body(type=invite_type, validFrom=valid_from, validTo=valid_to)

    assert get_error(resident_client.post("/invites", json=body)) == (422, expected)


@pytest.mark.parametrize(
    ("valid_from", "valid_to"),
    [
        ("2027-01-09T09:00Z", "2027-01-09T13:01Z"),
        ("2027-01-10T09:00Z", "2027-01-17T09:00Z"),
        ("2027-04-09T13:05Z", "2027-04-09T15:00Z"),
    ],
)
def test_create_accepts_a_window_at_its_limit(resident_client, valid_from, valid_to):
    body = build_invite_body(validFrom=valid_from, validTo=valid_to)

    assert resident_client.post("/invites", json=body).status_code == 201


def test_seven_days_across_a_clock_change_may_last_169_hours(create_client, clock):
    clock.move_to("2027-10-27T00:00Z")
    client = create_client(ResidentFactory(estate=OtherEstateFactory(timezone="Europe/London")))
    body = build_invite_body(validFrom="2027-10-28T09:00+01:00", validTo="2027-11-04T09:00+00:00")

    assert client.post("/invites", json=body).status_code == 201


def test_list_puts_live_invites_before_past_ones(resident_client, resident):
    InviteFactory(resident=resident, expired=True)
    InviteFactory(resident=resident, cancelled=True, upcoming=True)
    InviteFactory(resident=resident)

    response = resident_client.get("/invites")

    assert get_item_values(response, "status") == ["active", "cancelled", "expired"]


def test_list_omits_another_households_invites(resident_client):
    InviteFactory()

    assert resident_client.get("/invites").json["items"] == []


def test_home_lists_the_households_live_invites_by_start(resident_client, resident):
    InviteFactory(resident=resident, upcoming=True)
    InviteFactory(resident=resident)
    InviteFactory(resident=resident, used=True)
    InviteFactory()

    invites = resident_client.get("/home").json["nextInvites"]

    assert [invite["status"] for invite in invites] == ["active", "upcoming"]


@pytest.mark.parametrize("upcoming", [True, False])
def test_live_invite_can_be_cancelled(resident_client, resident, upcoming):
    invite = InviteFactory(resident=resident, upcoming=upcoming)

    assert resident_client.post(f"/invites/{invite.id}/cancel").json["status"] == "cancelled"


@pytest.mark.parametrize("trait", ["used", "expired", "cancelled"])
def test_ended_invite_cannot_be_cancelled(resident_client, resident, trait):
    invite = InviteFactory(resident=resident, **{trait: True})

    response = resident_client.post(f"/invites/{invite.id}/cancel")

    assert get_error(response) == (409, "inviteNotCancellable")


def test_invite_cannot_be_cancelled_during_its_entry(db, resident_client, resident):
    invite = InviteFactory(resident=resident)
    invite.uses_count, invite.last_used_at = 1, NOW

    response = run_during_transaction(
        db, partial(resident_client.post, f"/invites/{invite.id}/cancel")
    )

    assert get_error(response) == (409, "inviteNotCancellable")


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("POST", "/cancel")])
def test_another_households_invite_is_not_found(resident_client, method, suffix):
    response = resident_client.open(f"/invites/{InviteFactory().id}{suffix}", method=method)

    assert response.status_code == 404
