from datetime import timedelta
from functools import partial

import pytest

from gatepost.models.invites import InviteType
from tests.factories.estates import OtherEstateFactory
from tests.factories.invites import EntryFactory, InviteFactory
from tests.factories.users import GuardFactory
from tests.support.clock import NOW
from tests.support.concurrency import run_concurrently
from tests.support.responses import get_error, sort_status_codes

UNKNOWN_CODE = "999999"


def check_code(client, code):
    return client.post("/gate/checks", json={"code": code})


def check_repeatedly(client, code, check_count):
    return [check_code(client, code) for _ in range(check_count)]


@pytest.mark.parametrize(
    ("elapsed_seconds", "expected"),
    [(-1, "notYetValid"), (0, "valid"), (3599, "valid"), (3600, "expired")],
)
def test_window_includes_its_start_and_excludes_its_end(
    guard_client, clock, elapsed_seconds, expected
):
    invite = InviteFactory(valid_from=NOW, valid_to=NOW + timedelta(hours=1))
    clock.shift(elapsed_seconds)

    assert check_code(guard_client, invite.code).json["result"] == expected


@pytest.mark.parametrize(
    ("trait", "expected"), [("used", "alreadyUsed"), ("cancelled", "cancelled")]
)
def test_ended_invite_gives_its_reason(guard_client, trait, expected):
    invite = InviteFactory(**{trait: True})

    assert check_code(guard_client, invite.code).json["result"] == expected


def test_check_does_not_use_the_invite(guard_client):
    responses = check_repeatedly(guard_client, InviteFactory().code, 2)

    assert [response.json["result"] for response in responses] == ["valid", "valid"]


def test_check_returns_no_credential_or_phone_number(guard_client):
    invite = check_code(guard_client, InviteFactory().code).json["invite"]

    assert invite.keys() & {"code", "qrToken", "guestPhone"} == set()


@pytest.mark.parametrize("body", [{"code": "123456"}, {"qrToken": "a" * 21}])
def test_another_estates_invite_is_not_found(guard_client, body):
    InviteFactory(estate=OtherEstateFactory(), code="123456", qr_token="a" * 21)

    assert guard_client.post("/gate/checks", json=body).json["result"] == "notFound"


@pytest.mark.parametrize(("out_at", "expected"), [(None, "2027-01-09T13:05:00Z"), (NOW, None)])
def test_inside_since_is_set_while_the_last_entry_has_no_exit(guard_client, out_at, expected):
    invite = InviteFactory(type=InviteType.MULTI)
    EntryFactory(invite_id=invite.id, in_at=NOW - timedelta(days=1))
    EntryFactory(invite_id=invite.id, in_at=NOW, out_at=out_at)

    assert check_code(guard_client, invite.code).json["insideSince"] == expected


def test_inside_since_ignores_the_entry_of_another_invite(guard_client):
    EntryFactory(invite_id=InviteFactory().id)

    assert check_code(guard_client, InviteFactory().code).json["insideSince"] is None


def test_fifth_unknown_passcode_reports_the_lock(guard_client):
    responses = check_repeatedly(guard_client, UNKNOWN_CODE, 5)

    assert [response.json["lockSeconds"] for response in responses] == [None] * 4 + [300]


@pytest.mark.parametrize(
    ("elapsed_seconds", "expected"), [(299, (429, "keypadLocked")), (300, (200, None))]
)
def test_keypad_lock_lasts_five_minutes(guard_client, clock, elapsed_seconds, expected):
    check_repeatedly(guard_client, UNKNOWN_CODE, 5)
    clock.shift(elapsed_seconds)

    assert get_error(check_code(guard_client, InviteFactory().code)) == expected


@pytest.mark.parametrize(("elapsed_seconds", "expected"), [(599, 300), (600, None)])
def test_unknown_passcodes_count_for_ten_minutes(guard_client, clock, elapsed_seconds, expected):
    check_repeatedly(guard_client, UNKNOWN_CODE, 4)
    clock.shift(elapsed_seconds)

    assert check_code(guard_client, UNKNOWN_CODE).json["lockSeconds"] == expected


@pytest.mark.parametrize(("device_id", "expected"), [("gate-1", 429), ("gate-2", 200)])
def test_keypad_lock_belongs_to_the_device(create_client, device_id, expected):
    check_repeatedly(create_client(GuardFactory(), device_id="gate-1"), UNKNOWN_CODE, 5)

    response = check_code(create_client(GuardFactory(), device_id=device_id), UNKNOWN_CODE)

    assert response.status_code == expected


def test_keypad_lock_does_not_apply_in_another_estate(create_client):
    other_client = create_client(GuardFactory(estate=OtherEstateFactory()), device_id="gate-1")
    check_repeatedly(other_client, UNKNOWN_CODE, 5)

    response = check_code(create_client(GuardFactory(), device_id="gate-1"), UNKNOWN_CODE)

    assert response.status_code == 200


@pytest.mark.parametrize("trait", ["used", "expired"])
def test_ended_invites_do_not_count_toward_the_lock(guard_client, trait):
    responses = check_repeatedly(guard_client, InviteFactory(**{trait: True}).code, 6)

    assert sort_status_codes(responses) == [200] * 6


def test_valid_passcode_keeps_the_failure_count(guard_client):
    check_repeatedly(guard_client, UNKNOWN_CODE, 4)
    check_code(guard_client, InviteFactory().code)

    assert check_code(guard_client, UNKNOWN_CODE).json["lockSeconds"] == 300


def test_only_five_concurrent_unknown_passcodes_are_checked(guard_client):
    responses = run_concurrently([partial(check_code, guard_client, UNKNOWN_CODE)] * 8)

    assert sort_status_codes(responses) == [200] * 5 + [429] * 3


def test_qr_check_works_while_the_keypad_is_locked(guard_client):
    check_repeatedly(guard_client, UNKNOWN_CODE, 5)

    response = guard_client.post("/gate/checks", json={"qrToken": InviteFactory().qr_token})

    assert response.json["result"] == "valid"
