from gatepost.models.users import UserStatus
from tests.factories.users import HouseholdMemberFactory, ResidentFactory
from tests.support.disconnections import record_disconnections
from tests.support.responses import get_error, get_item_values


def test_user_can_change_their_name(resident_client):
    resident_client.patch("/me", json={"name": "Ada Eze"})

    assert resident_client.get("/me").json["name"] == "Ada Eze"


def test_contact_number_does_not_become_a_sign_in_identifier(resident_client):
    response = resident_client.patch("/me", json={"phone": "0805 555 0177"})

    assert (response.json["phone"], response.json["signInIdentifiers"]) == ("+2348055550177", [])


def test_invalid_contact_number_is_rejected(resident_client):
    assert get_error(resident_client.patch("/me", json={"phone": "123"})) == (422, "invalidPhone")


def test_role_cannot_be_changed(resident_client):
    assert resident_client.patch("/me", json={"role": "manager"}).json["role"] == "resident"


def test_household_lists_only_its_verified_members(resident_client, resident):
    HouseholdMemberFactory(resident=resident, name="Obi Okafor")
    HouseholdMemberFactory(resident=resident, status=UserStatus.SUSPENDED)
    ResidentFactory()

    response = resident_client.get("/me/household-members")

    assert get_item_values(response, "name") == ["Ada Okafor", "Obi Okafor"]


def test_sign_out_on_all_devices_revokes_only_the_users_sessions(
    resident_client, resident, create_client, manager_client
):
    clients = [resident_client, create_client(resident), manager_client]

    resident_client.post("/auth/sign-out-all")

    assert [client.get("/me").status_code for client in clients] == [401, 401, 200]


def test_sign_out_on_all_devices_closes_their_sockets(
    resident_client, resident, create_client, monkeypatch
):
    disconnected_socket_ids = record_disconnections(monkeypatch)
    create_client(resident, socket_id="other-socket")

    resident_client.post("/auth/sign-out-all")

    assert disconnected_socket_ids == ["other-socket"]
