"""Sockets on real gunicorn processes, which share the test database and Redis channel."""

import socket
from contextlib import contextmanager

import pytest
import requests
import socketio

from benchmarks.server import build_environment, start_api_server
from gatepost.models.users import UserStatus
from gatepost.runtime.auth import create_session_token
from tests.factories.entry_requests import EntryRequestFactory
from tests.factories.estates import OtherEstateFactory
from tests.factories.users import AuthSessionFactory, GuardFactory, ResidentFactory
from tests.support.entry_requests import build_request_body, post_answer
from tests.support.sockets import Device

STARTUP_TIMEOUT_SECONDS = 120


@contextmanager
def run_server(runtime):
    with start_api_server(build_environment(runtime.settings.database_url)) as server:
        server_url = f"http://127.0.0.1:{server.port}"
        requests.get(f"{server_url}/health/live", timeout=STARTUP_TIMEOUT_SECONDS)
        yield server_url


@pytest.fixture(autouse=True)
def clock():
    """Leave the clock running, because the servers' clocks cannot be frozen."""


@pytest.fixture(scope="module")
def server_url(runtime):
    with run_server(runtime) as url:
        yield url


@pytest.fixture
def isolated_server_url(runtime, monkeypatch):
    """A server whose Redis address is a port of this test that refuses connections."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        redis_url = f"redis://127.0.0.1:{reserved_socket.getsockname()[1]}"
        monkeypatch.setattr("benchmarks.server.REDIS_URL", redis_url)
        with run_server(runtime) as url:
            yield url


@pytest.fixture
def create_device(app, server_url):
    devices = []

    def create_signed_in_device(user, url=server_url, token=None):
        with app.app_context():
            devices.append(
                Device(url, token or create_session_token(AuthSessionFactory(user=user)))
            )
        return devices[-1]

    yield create_signed_in_device
    for device in devices:
        device.socket.disconnect()


def send_entry_request(guard_device, resident):
    body = build_request_body(resident.unit_id)
    return guard_device.send_request("POST", "/entry-requests", body)["id"]


def build_room(entry_request):
    return {"recordType": "entryRequest", "recordId": str(entry_request.id)}


def test_answer_on_another_process_reaches_the_guard(
    create_device, guard, resident, resident_client
):
    guard_device = create_device(guard).connect_socket()
    request_id = send_entry_request(guard_device, resident)

    post_answer(resident_client, request_id, "approved")

    event = guard_device.wait_for_event("entryRequest.answered")
    assert event == {"requestId": request_id, "status": "approved", "leaveAtGate": False}


def test_resident_gets_no_event_of_another_household(create_device, guard, resident):
    resident_device = create_device(resident).connect_socket()
    send_entry_request(create_device(guard), ResidentFactory())

    own_request_id = send_entry_request(create_device(guard), resident)

    assert resident_device.wait_for_event("entryRequest.changed") == {"requestId": own_request_id}


def test_guard_gets_no_event_of_another_estate(create_device, guard, resident):
    guard_device = create_device(guard).connect_socket()
    other_estate = OtherEstateFactory()
    other_device = create_device(GuardFactory(estate=other_estate))
    send_entry_request(other_device, ResidentFactory(estate=other_estate))

    own_request_id = send_entry_request(guard_device, resident)

    assert guard_device.wait_for_event("entryRequest.changed") == {"requestId": own_request_id}


def test_resident_joins_the_room_of_own_record(create_device, resident):
    device = create_device(resident).connect_socket()

    assert device.send_message("join", build_room(EntryRequestFactory(resident=resident))) is None


def test_resident_cannot_join_the_room_of_another_households_record(create_device, resident):
    device = create_device(resident).connect_socket()

    assert device.send_message("join", build_room(EntryRequestFactory())) == "notFound"


def test_resident_cannot_join_another_households_room(create_device, resident):
    device = create_device(resident).connect_socket()
    room = {"recordType": "household", "recordId": str(ResidentFactory().household_id)}

    assert device.send_message("join", room) == "notFound"


@pytest.mark.parametrize("event_name", ["join", "leave"])
@pytest.mark.parametrize(
    "message", [None, "room", [1], (1, 2), {}, {"recordType": "entryRequest", "recordId": "1"}]
)
def test_malformed_message_is_rejected(create_device, resident, event_name, message):
    device = create_device(resident).connect_socket()

    assert device.send_message(event_name, message) == "invalidInput"


@pytest.mark.parametrize(
    ("status", "token", "expected"),
    [
        (UserStatus.VERIFIED, "not-a-token", "unauthenticated"),
        (UserStatus.VERIFIED, 42, "invalidInput"),
        (UserStatus.PENDING, None, "accountNotVerified"),
        (UserStatus.SUSPENDED, None, "accountNotVerified"),
    ],
)
def test_connection_requires_a_verified_users_token(create_device, status, token, expected):
    device = create_device(ResidentFactory(status=status), token=token)

    with pytest.raises(socketio.exceptions.ConnectionError):
        device.connect_socket()

    assert device.wait_for_event("connect_error") == {"message": expected}


def test_suspension_on_another_process_closes_the_socket(create_device, resident, manager_client):
    device = create_device(resident).connect_socket()

    manager_client.post(f"/users/{resident.id}/suspend")

    assert device.wait_for_event("disconnect") == "server disconnect"


def test_oversized_message_closes_the_socket(create_device, resident):
    device = create_device(resident).connect_socket()

    device.socket.emit("join", "a" * 4096)

    assert device.wait_for_event("disconnect") == "transport error"


def test_sign_out_closes_the_socket(create_device, resident):
    device = create_device(resident).connect_socket()

    device.send_request("POST", "/auth/sign-out")

    assert device.wait_for_event("disconnect") == "server disconnect"


def test_sessions_second_socket_closes_its_first(create_device, resident):
    first_device = create_device(resident).connect_socket()

    create_device(resident, token=first_device.token).connect_socket()

    assert first_device.wait_for_event("disconnect") == "server disconnect"


def test_answer_reaches_the_guard_without_redis(
    create_device, isolated_server_url, guard, resident
):
    guard_device = create_device(guard, isolated_server_url).connect_socket()
    answer_path = f"/entry-requests/{send_entry_request(guard_device, resident)}/answer"

    create_device(resident, isolated_server_url).send_request(
        "POST", answer_path, {"status": "approved"}
    )

    assert guard_device.wait_for_event("entryRequest.answered")["status"] == "approved"


def test_suspension_on_another_process_closes_the_socket_without_redis(
    create_device, isolated_server_url, resident, manager_client
):
    device = create_device(resident, isolated_server_url).connect_socket()

    manager_client.post(f"/users/{resident.id}/suspend")

    assert device.wait_for_event("disconnect") == "server disconnect"
