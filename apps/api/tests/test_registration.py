from functools import partial

import pytest
from sqlalchemy import select

from gatepost.models.auth import AuthSession
from gatepost.models.users import UserStatus
from gatepost.schemas.auth import RegisterRequest
from gatepost.services.registration import register_user
from tests.factories.estates import OtherEstateFactory
from tests.factories.users import (
    ApplicantFactory,
    AuthSessionFactory,
    ResidentFactory,
    SignInIdentifierFactory,
)
from tests.support.clock import NOW
from tests.support.concurrency import run_during_transaction
from tests.support.notifications import list_notification_titles
from tests.support.registration import build_registration_body
from tests.support.responses import get_error, get_item_values
from tests.support.sign_in import create_session


@pytest.fixture
def body(estate):
    return build_registration_body(estate, name="Bola Adebayo")


@pytest.fixture
def new_client(create_client):
    return create_client(None, identifier="bola@example.com")


def test_registration_puts_a_pending_user_in_the_queue(new_client, manager_client, body):
    new_client.post("/auth/register", json=body)

    assert get_item_values(manager_client.get("/users?status=pending"), "name") == ["Bola Adebayo"]


@pytest.mark.parametrize(
    ("role", "expected"),
    [("manager", ["Bola Adebayo asked to join"]), ("resident", []), ("guard", [])],
)
def test_registration_notifies_only_managers(request, db, new_client, body, role, expected):
    user = request.getfixturevalue(role)

    new_client.post("/auth/register", json=body)

    assert list_notification_titles(db, user) == expected


def test_repeated_registration_returns_the_same_user(new_client, body):
    first = new_client.post("/auth/register", json=body)

    second = new_client.post("/auth/register", json=body)

    assert (second.status_code, second.json) == (201, first.json)


def test_concurrent_repeat_returns_the_same_user(db, new_client, body):
    session_id = db.scalars(select(AuthSession.id)).one()
    user = register_user(db, session_id, RegisterRequest.model_validate(body), NOW)

    response = run_during_transaction(db, partial(new_client.post, "/auth/register", json=body))

    assert response.json["id"] == str(user.id)


@pytest.mark.parametrize("role", ["manager", "guard"])
def test_registration_rejects_a_privileged_role(new_client, body, role):
    response = new_client.post("/auth/register", json=body | {"role": role})

    assert get_error(response) == (422, "invalidInput")


@pytest.mark.parametrize(
    ("fields", "expected"),
    [({"unitLabel": None}, "unitRequired"), ({"role": "worker"}, "tradeRequired")],
)
def test_registration_requires_the_detail_of_its_role(new_client, body, fields, expected):
    response = new_client.post("/auth/register", json=body | fields)

    assert get_error(response) == (422, expected)


def test_registration_ignores_status_and_unit_id(new_client, body, resident):
    extra_fields = {"status": "verified", "unitId": str(resident.unit_id)}

    response = new_client.post("/auth/register", json=body | extra_fields)

    assert (response.json["status"], response.json["unitId"]) == ("pending", None)


def test_profile_update_ignores_role_and_unit_id(resident_client):
    fields = {"name": "Ada O.", "role": "manager", "unitId": str(ResidentFactory().unit_id)}

    user = resident_client.patch("/me", json=fields).json

    assert (user["name"], user["role"], user["unitLabel"]) == ("Ada O.", "resident", "B12")


def test_typed_phone_number_does_not_sign_in_to_the_account(new_client, client, message_log, body):
    new_client.post("/auth/register", json=body)

    response = create_session(client, message_log, body["phone"])

    assert response.json["user"] is None


def test_typed_phone_number_stays_with_its_owner(new_client, client, message_log, body, resident):
    SignInIdentifierFactory(value="+2348035550142", user_id=resident.id)
    new_client.post("/auth/register", json=body)

    response = create_session(client, message_log, body["phone"])

    assert response.json["user"]["name"] == "Ada Okafor"


def test_identifier_that_was_registered_after_sign_in_requires_a_new_code(new_client, body, guard):
    SignInIdentifierFactory(value="bola@example.com", user_id=guard.id)

    assert get_error(new_client.post("/auth/register", json=body)) == (401, "unauthenticated")


def test_identifier_that_another_session_is_registering_requires_a_new_code(db, new_client, body):
    other_session = AuthSessionFactory(identifier="bola@example.com")
    register_user(db, other_session.id, RegisterRequest.model_validate(body), NOW)

    response = run_during_transaction(db, partial(new_client.post, "/auth/register", json=body))

    assert get_error(response) == (401, "unauthenticated")


@pytest.fixture
def rejected_user():
    user = ApplicantFactory(status=UserStatus.REJECTED)
    SignInIdentifierFactory(value="bola@example.com", user_id=user.id)
    return user


@pytest.fixture
def rejected_client(create_client, rejected_user):
    return create_client(rejected_user, identifier="bola@example.com")


def register_in_another_estate(client):
    return client.post("/auth/register", json=build_registration_body(OtherEstateFactory()))


def test_registration_in_another_estate_signs_out_the_other_devices(
    create_client, rejected_client, rejected_user
):
    clients = [rejected_client, create_client(rejected_user)]

    register_in_another_estate(rejected_client)

    assert [client.get("/me").status_code for client in clients] == [200, 401]


def test_registration_in_another_estate_does_not_change_another_user(
    rejected_client, resident_client, resident
):
    SignInIdentifierFactory(value="ada@example.com", user_id=resident.id)
    expected = resident_client.get("/me").json

    register_in_another_estate(rejected_client)

    assert resident_client.get("/me").json == expected


def test_registration_in_another_estate_becomes_the_successor_of_former_accounts(
    db, rejected_client, rejected_user
):
    former_user = ApplicantFactory(status=UserStatus.REMOVED, successor_id=rejected_user.id)

    response = register_in_another_estate(rejected_client)

    db.refresh(former_user)
    assert str(former_user.successor_id) == response.json["id"]


def test_user_cannot_apply_again_during_the_accounts_deletion(
    db, rejected_client, rejected_user, body
):
    rejected_user.status = UserStatus.DELETED

    response = run_during_transaction(
        db, partial(rejected_client.post, "/auth/register", json=body)
    )

    assert get_error(response) == (409, "alreadyRegistered")


def test_rejected_user_can_apply_again(create_client, body):
    client = create_client(ApplicantFactory(status=UserStatus.REJECTED, rejection_reason="Unknown"))

    user = client.post("/auth/register", json=body).json

    assert (user["status"], user["rejectionReason"]) == ("pending", None)


@pytest.mark.parametrize("status", [UserStatus.VERIFIED, UserStatus.SUSPENDED])
def test_member_cannot_register_again(create_client, body, status):
    response = create_client(ResidentFactory(status=status)).post("/auth/register", json=body)

    assert get_error(response) == (409, "alreadyRegistered")
