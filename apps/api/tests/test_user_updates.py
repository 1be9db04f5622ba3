import pytest

from tests.factories.users import ManagerFactory, ResidentFactory, SignInIdentifierFactory
from tests.support.responses import get_error

NEW_PHONE = "+2348035550177"


def test_manager_changes_a_workers_name_and_trade(manager_client, worker):
    body = {"name": "Tunde B.", "trade": "carpentry"}
    manager_client.patch(f"/users/{worker.id}", json=body)

    user = manager_client.get(f"/users/{worker.id}").json

    assert (user["name"], user["trade"]) == ("Tunde B.", "carpentry")


def test_workers_new_phone_replaces_the_old_identifier(manager_client, worker):
    SignInIdentifierFactory(value=worker.phone, user_id=worker.id)

    user = manager_client.patch(f"/users/{worker.id}", json={"phone": NEW_PHONE}).json

    assert (user["phone"], user["signInIdentifiers"]) == (NEW_PHONE, [NEW_PHONE])


def test_null_email_removes_a_workers_address(manager_client, worker):
    SignInIdentifierFactory(value="tunde@example.com", user_id=worker.id)

    assert manager_client.patch(f"/users/{worker.id}", json={"email": None}).json["email"] is None


def test_update_rejects_a_phone_that_opens_another_account(manager_client, worker, resident):
    SignInIdentifierFactory(value=NEW_PHONE, user_id=resident.id)

    response = manager_client.patch(f"/users/{worker.id}", json={"phone": NEW_PHONE})

    assert get_error(response) == (409, "identifierTaken")


def test_replacing_a_typed_phone_keeps_its_owners_identifier(manager_client, worker, resident):
    SignInIdentifierFactory(value=worker.phone, user_id=resident.id)

    manager_client.patch(f"/users/{worker.id}", json={"phone": NEW_PHONE})

    assert manager_client.get(f"/users/{resident.id}").json["signInIdentifiers"] == [worker.phone]


@pytest.mark.parametrize("create_user", [ResidentFactory, ManagerFactory])
def test_new_phone_does_not_open_a_private_account(manager_client, create_user):
    user = manager_client.patch(f"/users/{create_user().id}", json={"phone": NEW_PHONE}).json

    assert (user["phone"], user["signInIdentifiers"]) == (NEW_PHONE, [])


@pytest.mark.parametrize("create_user", [ResidentFactory, ManagerFactory])
def test_email_cannot_be_added_to_a_private_account(manager_client, create_user):
    response = manager_client.patch(f"/users/{create_user().id}", json={"email": "n@example.com"})

    assert get_error(response) == (409, "userRoleConflict")


def test_manager_changes_their_own_contact_number(manager_client, manager):
    response = manager_client.patch(f"/users/{manager.id}", json={"phone": "0803 555 0177"})

    assert response.json["phone"] == NEW_PHONE
