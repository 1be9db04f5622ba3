from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from functools import partial

import pytest

from gatepost.models.users import UserStatus
from gatepost.services.credentials import detach_identifier
from gatepost.services.records import acquire_advisory_lock
from tests.factories.users import SignInIdentifierFactory
from tests.support.clock import NOW
from tests.support.concurrency import run_during_transaction, wait_until_blocked
from tests.support.disconnections import record_disconnections
from tests.support.responses import get_error
from tests.support.sign_in import build_wrong_code, create_session, verify_code

NEW_PHONE = "+2348055550177"
NEW_EMAIL = "ada@example.com"


@pytest.fixture(autouse=True)
def current_phone(resident):
    return SignInIdentifierFactory(value=resident.phone, user_id=resident.id).value


@pytest.fixture
def request_codes(resident_client, current_phone):
    def send_request(new_identifier, current_identifier=current_phone):
        body = {"currentIdentifier": current_identifier, "newIdentifier": new_identifier}
        return resident_client.post("/me/identifier-codes", json=body)

    return send_request


@pytest.fixture
def prepare_change(request_codes, current_phone, message_log):
    def build_change_body(new_identifier=NEW_PHONE):
        request_codes(new_identifier)
        return {
            "currentIdentifier": current_phone,
            "currentCode": message_log.list_messages(current_phone)[0].body[:6],
            "newIdentifier": new_identifier,
            "newCode": message_log.list_messages(new_identifier)[0].body[:6],
        }

    return build_change_body


def submit_wrong_code(client, body, field):
    return client.post("/me/identifiers", json=body | {field: build_wrong_code(body[field])})


def test_email_is_added_beside_the_phone_number(resident_client, prepare_change, current_phone):
    response = resident_client.post("/me/identifiers", json=prepare_change(NEW_EMAIL))

    assert response.json["signInIdentifiers"] == [current_phone, NEW_EMAIL]


def test_new_phone_number_replaces_the_contact_number(resident_client, prepare_change):
    assert resident_client.post("/me/identifiers", json=prepare_change()).json["phone"] == NEW_PHONE


def test_new_email_keeps_the_contact_number(resident_client, prepare_change, current_phone):
    response = resident_client.post("/me/identifiers", json=prepare_change(NEW_EMAIL))

    assert response.json["phone"] == current_phone


def test_new_phone_number_signs_in_to_the_account(
    resident_client, prepare_change, client, message_log
):
    resident_client.post("/me/identifiers", json=prepare_change())

    assert create_session(client, message_log, NEW_PHONE).json["user"]["name"] == "Ada Okafor"


def test_replaced_phone_number_signs_in_without_a_user(
    resident_client, prepare_change, client, message_log, current_phone
):
    resident_client.post("/me/identifiers", json=prepare_change())

    assert create_session(client, message_log, current_phone).json["user"] is None


def test_change_signs_out_only_the_other_devices(
    resident_client, resident, create_client, prepare_change
):
    clients = [resident_client, create_client(resident)]

    resident_client.post("/me/identifiers", json=prepare_change())

    assert [client.get("/me").status_code for client in clients] == [200, 401]


def test_change_keeps_the_sessions_of_other_users(resident_client, guard_client, prepare_change):
    resident_client.post("/me/identifiers", json=prepare_change())

    assert guard_client.get("/me").status_code == 200


def test_change_closes_the_sockets_of_other_devices(
    resident, create_client, prepare_change, monkeypatch
):
    disconnected_socket_ids = record_disconnections(monkeypatch)
    create_client(resident, socket_id="other-socket")

    create_client(resident, socket_id="own-socket").post("/me/identifiers", json=prepare_change())

    assert disconnected_socket_ids == ["other-socket"]


@pytest.mark.parametrize("field", ["newCode", "currentCode"])
def test_wrong_code_is_reported_on_its_field(resident_client, prepare_change, field):
    response = submit_wrong_code(resident_client, prepare_change(), field)

    assert get_error(response) == (401, "signInCodeWrong")
    assert list(response.json["fieldErrors"]) == [field]


@pytest.mark.parametrize("field", ["newCode", "currentCode"])
def test_wrong_code_changes_nothing(resident_client, prepare_change, current_phone, field):
    submit_wrong_code(resident_client, prepare_change(), field)

    assert resident_client.get("/me").json["signInIdentifiers"] == [current_phone]


@pytest.mark.parametrize("field", ["newCode", "currentCode"])
def test_wrong_code_leaves_the_other_usable(resident_client, prepare_change, field):
    body = prepare_change()
    submit_wrong_code(resident_client, body, field)

    assert resident_client.post("/me/identifiers", json=body).status_code == 200


@pytest.mark.parametrize("prefix", ["new", "current"])
def test_used_code_cannot_sign_in(resident_client, prepare_change, client, prefix):
    body = prepare_change(NEW_EMAIL)
    resident_client.post("/me/identifiers", json=body)

    response = verify_code(client, body[f"{prefix}Identifier"], body[f"{prefix}Code"])

    assert get_error(response) == (401, "signInCodeExpired")


def test_manager_who_detaches_the_new_number_signs_out_the_device(
    resident_client, resident, prepare_change, db, manager
):
    resident_client.post("/me/identifiers", json=prepare_change())

    detach_identifier(db, manager, resident.id, NEW_PHONE, NOW)
    db.commit()

    assert resident_client.get("/me").status_code == 401


def test_five_wrong_codes_lock_the_change(resident_client, prepare_change):
    body = prepare_change()
    for _ in range(5):
        submit_wrong_code(resident_client, body, "currentCode")

    assert get_error(resident_client.post("/me/identifiers", json=body)) == (429, "signInLocked")


def test_codes_expire_after_ten_minutes(resident_client, prepare_change, clock):
    body = prepare_change()
    clock.shift(timedelta(minutes=10))

    response = resident_client.post("/me/identifiers", json=body)

    assert get_error(response) == (401, "signInCodeExpired")


def test_repeated_change_succeeds(resident_client, prepare_change):
    body = prepare_change()
    resident_client.post("/me/identifiers", json=body)

    assert resident_client.post("/me/identifiers", json=body).status_code == 200


def test_change_during_a_suspension_is_rejected(db, resident_client, resident, prepare_change):
    send_request = partial(resident_client.post, "/me/identifiers", json=prepare_change())
    resident.status = UserStatus.SUSPENDED

    assert get_error(run_during_transaction(db, send_request)) == (409, "userStatusConflict")


def test_change_does_not_deadlock_with_a_sign_in(
    db, resident_client, prepare_change, current_phone
):
    body = prepare_change()
    # A sign-in locks its identifier, and then its IP address.
    acquire_advisory_lock(db, current_phone)

    with ThreadPoolExecutor(1) as executor:
        change = executor.submit(resident_client.post, "/me/identifiers", json=body)
        wait_until_blocked(db, change)
        acquire_advisory_lock(db, "127.0.0.1")
        db.commit()

    assert change.result().status_code == 200


def test_identifier_of_another_account_is_refused_after_its_code(
    resident_client, prepare_change, guard
):
    SignInIdentifierFactory(value=NEW_PHONE, user_id=guard.id)

    response = resident_client.post("/me/identifiers", json=prepare_change())

    assert get_error(response) == (409, "identifierTaken")


def test_new_identifier_cannot_serve_as_the_current_one(resident_client, prepare_change):
    body = prepare_change()
    body |= {"currentIdentifier": NEW_PHONE, "currentCode": body["newCode"]}

    assert get_error(resident_client.post("/me/identifiers", json=body)) == (422, "invalidInput")


def test_codes_require_an_identifier_of_the_caller(request_codes):
    assert get_error(request_codes(NEW_PHONE, NEW_EMAIL)) == (422, "invalidInput")


def test_own_identifier_is_not_a_change(request_codes, current_phone):
    assert get_error(request_codes(current_phone)) == (422, "identifierUnchanged")


def test_phone_number_requires_an_sms_sender(request_codes, replace_integrations):
    replace_integrations(sms_sender=None)

    assert get_error(request_codes(NEW_PHONE)) == (422, "smsUnavailable")
