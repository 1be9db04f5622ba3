from datetime import timedelta

import pytest
from pydantic import SecretStr
from sqlalchemy import select

from gatepost.models.auth import AuthSession, SignInCode
from gatepost.tasks.auth import delete_expired_credentials
from tests.factories.users import AuthSessionFactory, SignInIdentifierFactory
from tests.support.clock import NOW
from tests.support.responses import get_error
from tests.support.senders import FailingSender
from tests.support.sign_in import build_wrong_code, create_session, request_code, verify_code

EMAIL = "ada@example.com"


@pytest.mark.parametrize(
    ("stored", "typed"),
    [
        ("+2348035550142", "0803 555 0142"),
        ("+2348035550142", "+234 0803 555 0142"),
        ("+2348035550142", "2348035550142"),
        (EMAIL, "  Ada@Example.COM "),
    ],
)
def test_each_spelling_of_an_identifier_signs_in_to_its_account(
    client, message_log, resident, stored, typed
):
    SignInIdentifierFactory(value=stored, user_id=resident.id)

    response = create_session(client, message_log, typed)

    assert response.json["user"]["id"] == str(resident.id)


def test_unknown_identifier_signs_in_without_a_user(client, message_log):
    response = create_session(client, message_log, EMAIL)

    assert response.json["user"] is None


def test_identifier_does_not_sign_in_to_another_users_account(client, message_log, resident):
    SignInIdentifierFactory(value="bola@example.com", user_id=resident.id)

    assert create_session(client, message_log, EMAIL).json["user"] is None


def test_code_request_does_not_reveal_whether_the_account_exists(client, resident):
    SignInIdentifierFactory(value=EMAIL, user_id=resident.id)

    known = client.post("/auth/request-code", json={"identifier": EMAIL})
    unknown = client.post("/auth/request-code", json={"identifier": "nobody@example.com"})

    assert (known.status_code, known.data) == (unknown.status_code, unknown.data) == (204, b"")


@pytest.mark.parametrize(
    ("identifier", "expected"), [("12", "invalidPhone"), ("ada@", "invalidEmail")]
)
def test_code_request_rejects_a_malformed_identifier(client, identifier, expected):
    response = client.post("/auth/request-code", json={"identifier": identifier})

    assert get_error(response) == (422, expected)


def test_code_is_single_use(client, message_log):
    code = request_code(client, message_log, EMAIL)
    verify_code(client, EMAIL, code)

    response = verify_code(client, EMAIL, code)

    assert get_error(response) == (401, "signInCodeExpired")


def test_sign_in_keeps_the_code_of_another_identifier(client, message_log):
    code = request_code(client, message_log, EMAIL)

    create_session(client, message_log, "bola@example.com")

    assert verify_code(client, EMAIL, code).status_code == 200


def test_wrong_code_is_rejected_with_a_reason(client, message_log):
    code = request_code(client, message_log, EMAIL)

    response = verify_code(client, EMAIL, build_wrong_code(code))

    assert get_error(response) == (401, "signInCodeWrong")


def test_stored_code_matches_only_under_the_secret_key(client, message_log, runtime, monkeypatch):
    code = request_code(client, message_log, EMAIL)
    monkeypatch.setattr(runtime.settings, "secret_key", SecretStr("another-secret-key"))

    response = verify_code(client, EMAIL, code)

    assert get_error(response) == (401, "signInCodeWrong")


@pytest.mark.parametrize(
    ("age_seconds", "expected"), [(599, (200, None)), (600, (401, "signInCodeExpired"))]
)
def test_code_expires_at_ten_minutes(client, message_log, clock, age_seconds, expected):
    code = request_code(client, message_log, EMAIL)
    clock.shift(age_seconds)

    response = verify_code(client, EMAIL, code)

    assert get_error(response) == expected


def test_beat_task_deletes_only_expired_codes(client, message_log, clock, run_task, db):
    request_code(client, message_log, "old@example.com")
    clock.shift(timedelta(minutes=10))
    request_code(client, message_log, "new@example.com")

    run_task(delete_expired_credentials)

    assert db.scalars(select(SignInCode.identifier)).all() == ["new@example.com"]


def test_beat_task_deletes_only_expired_sessions(run_task, db):
    AuthSessionFactory(device_id="expired", expires_at=NOW)
    AuthSessionFactory(device_id="live", expires_at=NOW + timedelta(seconds=1))

    run_task(delete_expired_credentials)

    assert db.scalars(select(AuthSession.device_id)).all() == ["live"]


def test_code_request_reports_a_failed_delivery(client, replace_integrations):
    replace_integrations(email_sender=FailingSender())

    response = client.post("/auth/request-code", json={"identifier": EMAIL})

    assert get_error(response) == (503, "signInCodeNotSent")


def test_phone_sign_in_is_rejected_without_an_sms_sender(client, replace_integrations):
    replace_integrations(sms_sender=None)

    response = client.post("/auth/request-code", json={"identifier": "+2348035550142"})

    assert get_error(response) == (422, "smsUnavailable")


def test_sign_out_revokes_the_token(resident_client):
    resident_client.post("/auth/sign-out")

    assert get_error(resident_client.get("/me")) == (401, "unauthenticated")


def test_sign_out_keeps_the_users_other_session(resident_client, create_client, resident):
    other_client = create_client(resident)

    resident_client.post("/auth/sign-out")

    assert other_client.get("/me").status_code == 200


def test_session_expires_after_thirty_days(client, message_log, clock):
    create_session(client, message_log, EMAIL)

    clock.shift(timedelta(days=30))

    assert client.get("/estates").status_code == 401


def test_renewal_extends_the_session(client, message_log, clock):
    create_session(client, message_log, EMAIL)
    clock.shift(timedelta(days=29))

    client.post("/auth/renew")
    clock.shift(timedelta(days=29))

    assert client.get("/estates").status_code == 200
