from functools import partial

import pytest
from sqlalchemy import select

from gatepost.models.outbox import OutboxMessage
from gatepost.models.rate_limits import RateLimitEvent
from gatepost.services.credentials import detach_identifier
from tests.factories.estates import OtherEstateFactory
from tests.factories.outbox import OutboxMessageFactory
from tests.factories.users import AuthSessionFactory, ResidentFactory, SignInIdentifierFactory
from tests.support.clock import NOW
from tests.support.concurrency import run_during_transaction
from tests.support.responses import get_error
from tests.support.sign_in import create_session, request_code, verify_code

PHONE = "+2348035550142"
EMAIL = "ada@example.com"


@pytest.fixture
def phone_owner():
    resident = ResidentFactory(phone=PHONE)
    SignInIdentifierFactory(value=PHONE, user_id=resident.id)
    return resident


def detach_phone(client, user):
    return client.post(f"/users/{user.id}/detach-identifier", json={"identifier": PHONE})


def test_next_holder_of_a_detached_number_is_a_new_user(
    manager_client, client, message_log, phone_owner
):
    detach_phone(manager_client, phone_owner)

    assert create_session(client, message_log, PHONE).json["user"] is None


@pytest.mark.parametrize(("identifier", "expected"), [(PHONE, 401), (EMAIL, 200)])
def test_detach_revokes_only_the_numbers_sessions(
    manager_client, create_client, phone_owner, identifier, expected
):
    owner_client = create_client(phone_owner, identifier=identifier)

    detach_phone(manager_client, phone_owner)

    assert owner_client.get("/me").status_code == expected


def test_detach_invalidates_the_numbers_code(manager_client, client, message_log, phone_owner):
    code = request_code(client, message_log, PHONE)

    detach_phone(manager_client, phone_owner)

    assert get_error(verify_code(client, PHONE, code)) == (401, "signInCodeExpired")


def test_code_cannot_sign_in_during_the_detach_of_its_number(
    db, client, message_log, manager, phone_owner
):
    code = request_code(client, message_log, PHONE)
    detach_identifier(db, manager, phone_owner.id, PHONE, NOW)

    response = run_during_transaction(db, partial(verify_code, client, PHONE, code))

    assert get_error(response) == (401, "signInCodeExpired")


def test_detach_keeps_the_users_other_identifier(manager_client, client, message_log, phone_owner):
    SignInIdentifierFactory(value=EMAIL, user_id=phone_owner.id)

    detach_phone(manager_client, phone_owner)

    assert create_session(client, message_log, EMAIL).json["user"]["id"] == str(phone_owner.id)


def test_detach_keeps_the_code_of_another_identifier(
    manager_client, client, message_log, phone_owner
):
    code = request_code(client, message_log, EMAIL)

    detach_phone(manager_client, phone_owner)

    assert verify_code(client, EMAIL, code).status_code == 200


def test_detach_deletes_only_the_numbers_rate_limit_events(
    db, manager_client, client, message_log, phone_owner
):
    request_code(client, message_log, PHONE)
    request_code(client, message_log, EMAIL)

    detach_phone(manager_client, phone_owner)

    assert set(db.scalars(select(RateLimitEvent.subject))) == {EMAIL, "127.0.0.1"}


def test_detach_deletes_only_the_numbers_undelivered_messages(db, manager_client, phone_owner):
    OutboxMessageFactory(recipient=PHONE)
    OutboxMessageFactory(recipient="+2348055550177")

    detach_phone(manager_client, phone_owner)

    assert db.scalars(select(OutboxMessage.recipient)).all() == ["+2348055550177"]


def test_detached_number_is_no_longer_the_contact_number(manager_client, phone_owner):
    detach_phone(manager_client, phone_owner)

    assert manager_client.get(f"/users/{phone_owner.id}").json["phone"] is None


def test_detach_keeps_a_different_contact_number(manager_client):
    resident = ResidentFactory(phone="+2348055550177")
    SignInIdentifierFactory(value=PHONE, user_id=resident.id)

    detach_phone(manager_client, resident)

    assert manager_client.get(f"/users/{resident.id}").json["phone"] == "+2348055550177"


@pytest.mark.usefixtures("phone_owner")
def test_detach_rejects_another_users_identifier(manager_client, guard):
    assert detach_phone(manager_client, guard).status_code == 404


def test_active_manager_keeps_their_only_identifier(manager_client, manager):
    SignInIdentifierFactory(value=PHONE, user_id=manager.id)

    assert get_error(detach_phone(manager_client, manager)) == (409, "lastManagerIdentifier")


def test_active_manager_keeps_one_identifier_during_the_detach_of_the_other(
    db, manager_client, manager
):
    SignInIdentifierFactory(value=PHONE, user_id=manager.id)
    SignInIdentifierFactory(value=EMAIL, user_id=manager.id)
    detach_identifier(db, manager, manager.id, EMAIL, NOW)

    response = run_during_transaction(db, partial(detach_phone, manager_client, manager))

    assert get_error(response) == (409, "lastManagerIdentifier")


def test_sign_out_revokes_every_session(manager_client, create_client, guard):
    guard_clients = [create_client(guard), create_client(guard)]

    manager_client.post(f"/users/{guard.id}/sign-out")

    assert [client.get("/me").status_code for client in guard_clients] == [401, 401]


def test_sign_out_keeps_the_sessions_of_other_users(manager_client, resident_client, guard):
    manager_client.post(f"/users/{guard.id}/sign-out")

    assert resident_client.get("/me").status_code == 200


def test_user_detail_counts_live_sessions(manager_client, guard):
    AuthSessionFactory(user=guard)
    AuthSessionFactory(user=guard, expires_at=NOW)

    assert manager_client.get(f"/users/{guard.id}").json["sessionCount"] == 1


@pytest.mark.parametrize("action", ["detach-identifier", "sign-out", "remove", "move"])
def test_another_estates_user_is_not_found(manager_client, action):
    user = ResidentFactory(estate=OtherEstateFactory())
    SignInIdentifierFactory(value=PHONE, user_id=user.id)

    response = manager_client.post(f"/users/{user.id}/{action}", json={"identifier": PHONE})

    assert response.status_code == 404
