import pytest

from gatepost.models.users import UserStatus
from tests.factories.estates import OtherEstateFactory
from tests.factories.users import ApplicantFactory, ResidentFactory, SignInIdentifierFactory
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


def test_repeated_registration_returns_the_same_user(new_client, body):
    first = new_client.post("/auth/register", json=body)

    second = new_client.post("/auth/register", json=body)

    assert (second.status_code, second.json) == (201, first.json)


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


def test_typed_phone_number_does_not_open_the_account(new_client, client, message_log, body):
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


def test_registration_in_another_estate_signs_out_the_other_devices(create_client):
    user = ApplicantFactory(status=UserStatus.REJECTED)
    SignInIdentifierFactory(value="bola@example.com", user_id=user.id)
    clients = [create_client(user, identifier="bola@example.com"), create_client(user)]

    clients[0].post("/auth/register", json=build_registration_body(OtherEstateFactory()))

    assert [client.get("/me").status_code for client in clients] == [200, 401]


def test_rejected_user_can_apply_again(create_client, body):
    client = create_client(ApplicantFactory(status=UserStatus.REJECTED, rejection_reason="Unknown"))

    user = client.post("/auth/register", json=body).json

    assert (user["status"], user["rejectionReason"]) == ("pending", None)


@pytest.mark.parametrize("status", [UserStatus.VERIFIED, UserStatus.SUSPENDED])
def test_member_cannot_register_again(create_client, body, status):
    response = create_client(ResidentFactory(status=status)).post("/auth/register", json=body)

    assert get_error(response) == (409, "alreadyRegistered")
