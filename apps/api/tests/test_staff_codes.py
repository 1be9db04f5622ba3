from datetime import timedelta
from functools import partial

import pytest

from gatepost.models.users import UserStatus
from tests.factories.estates import OtherEstateFactory
from tests.factories.users import (
    GuardFactory,
    ManagerFactory,
    ResidentFactory,
    SignInIdentifierFactory,
    WorkerFactory,
)
from tests.support.concurrency import run_concurrently
from tests.support.registration import build_registration_body
from tests.support.responses import get_error, sort_status_codes
from tests.support.sign_in import build_wrong_code, verify_code

GUARD_PHONE = "+2348035550101"


def verify_staff_code(client, code, identifier=GUARD_PHONE):
    body = {"identifier": identifier, "code": code, "deviceId": "gate-phone"}
    return client.post("/auth/verify-staff-code", json=body)


@pytest.fixture
def code(manager_client, guard):
    SignInIdentifierFactory(value=GUARD_PHONE, user_id=guard.id)
    return manager_client.post(f"/users/{guard.id}/staff-code").json["code"]


def test_code_signs_the_guard_in_without_sms(client, code, replace_integrations):
    replace_integrations(sms_sender=None)

    response = verify_staff_code(client, code, "0803 555 0101")

    assert response.json["user"]["name"] == "Musa Ibrahim"


@pytest.mark.parametrize(
    ("create_user", "expected"),
    [
        (WorkerFactory, 201),
        (ResidentFactory, 409),
        (ManagerFactory, 409),
        (partial(WorkerFactory, status=UserStatus.PENDING), 409),
        (partial(GuardFactory, status=UserStatus.SUSPENDED), 409),
        (partial(GuardFactory, estate__name="Cedar Court"), 404),
    ],
)
def test_code_is_only_for_the_estates_verified_staff(manager_client, create_user, expected):
    assert manager_client.post(f"/users/{create_user().id}/staff-code").status_code == expected


def test_concurrent_uses_of_a_code_create_one_session(app, code):
    attempts = [partial(verify_staff_code, app.test_client(), code) for _ in range(2)]

    assert sort_status_codes(run_concurrently(attempts)) == [200, 401]


@pytest.mark.parametrize(("age_minutes", "expected"), [(59, 200), (60, 401)])
def test_code_expires_after_an_hour(client, code, clock, age_minutes, expected):
    clock.shift(timedelta(minutes=age_minutes))

    assert verify_staff_code(client, code).status_code == expected


@pytest.mark.parametrize(("failure_count", "expected"), [(4, 200), (5, 401)])
def test_five_failures_invalidate_the_code(client, code, failure_count, expected):
    for _ in range(failure_count):
        verify_staff_code(client, build_wrong_code(code))

    assert verify_staff_code(client, code).status_code == expected


def test_code_does_not_sign_in_to_another_identifiers_account(client, code, resident):
    SignInIdentifierFactory(value="ada@example.com", user_id=resident.id)

    response = verify_staff_code(client, code, "ada@example.com")

    assert get_error(response) == (401, "staffCodeInvalid")


def test_code_does_not_prove_the_identifier(client, code):
    assert verify_code(client, GUARD_PHONE, code).status_code == 401


@pytest.mark.parametrize("action", ["suspend", "remove", "sign-out"])
def test_revocation_invalidates_the_code(client, manager_client, guard, code, action):
    manager_client.post(f"/users/{guard.id}/{action}")

    assert get_error(verify_staff_code(client, code)) == (401, "staffCodeInvalid")


def test_revocation_keeps_the_code_of_another_user(client, manager_client, worker, code):
    manager_client.post(f"/users/{worker.id}/sign-out")

    assert verify_staff_code(client, code).status_code == 200


def test_detach_of_any_identifier_invalidates_the_code(client, manager_client, guard, code):
    email = SignInIdentifierFactory(value="musa@example.com", user_id=guard.id).value

    manager_client.post(f"/users/{guard.id}/detach-identifier", json={"identifier": email})

    assert get_error(verify_staff_code(client, code)) == (401, "staffCodeInvalid")


def test_sign_out_on_all_devices_invalidates_the_code(client, guard_client, code):
    guard_client.post("/auth/sign-out-all")

    assert get_error(verify_staff_code(client, code)) == (401, "staffCodeInvalid")


@pytest.mark.parametrize(
    "create_user",
    [ResidentFactory, ManagerFactory, partial(GuardFactory, estate__name="Cedar Court")],
)
def test_code_does_not_sign_in_to_the_numbers_next_account(
    client, manager_client, guard, code, create_user
):
    manager_client.post(f"/users/{guard.id}/detach-identifier", json={"identifier": GUARD_PHONE})
    SignInIdentifierFactory(value=GUARD_PHONE, user_id=create_user().id)

    assert get_error(verify_staff_code(client, code)) == (401, "staffCodeInvalid")


def test_staff_code_session_cannot_register_after_removal(client, manager_client, guard, code):
    headers = {"Authorization": f"Bearer {verify_staff_code(client, code).json['token']}"}
    manager_client.post(f"/users/{guard.id}/remove")

    body = build_registration_body(OtherEstateFactory())
    response = client.post("/auth/register", json=body, headers=headers)

    assert get_error(response) == (401, "unauthenticated")
