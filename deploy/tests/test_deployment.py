import json
import socket
import subprocess
from contextlib import closing
from datetime import UTC, datetime, timedelta
from io import BytesIO
from uuid import uuid4

import psycopg
import pytest
import socketio
import websocket
from PIL import Image

from dev.api.settings import REPOSITORY_ROOT


@pytest.fixture
def invite(clients):
    now = datetime.now(UTC)
    window = {"validFrom": now.isoformat(), "validTo": (now + timedelta(hours=1)).isoformat()}
    body = {"id": str(uuid4()), "guestName": "Chidi Eze", "type": "single", **window}
    return clients["resident"].post("/invites", json=body).json()


def upload_photo(client, byte_count):
    output = BytesIO()
    Image.new("RGB", (40, 20), "orange").save(output, "JPEG")
    return client.post(
        "/photos", files={"file": ("photo.jpg", output.getvalue().ljust(byte_count))}
    )


def record_entry(guard_client, invite):
    return guard_client.post(
        "/entries", json={"id": str(uuid4()), "inviteId": invite["id"], "method": "code"}
    )


def read_tables(database_url):
    # The running worker changes these two tables by itself.
    names_query = (
        "SELECT tablename FROM pg_tables WHERE schemaname = 'public' "
        "AND tablename NOT IN ('heartbeats', 'outbox_messages')"
    )
    with psycopg.connect(database_url) as connection:
        return {
            name: connection.execute(f"SELECT item::text FROM {name} AS item ORDER BY 1").fetchall()
            for (name,) in connection.execute(names_query).fetchall()
        }


def read_photos(upload_directory):
    return {
        path.relative_to(upload_directory): path.read_bytes()
        for path in upload_directory.rglob("*.jpg")
    }


def test_guard_records_the_entry_of_an_invited_guest(clients, invite):
    assert record_entry(clients["guard"], invite).json()["visitorName"] == "Chidi Eze"


def test_package_includes_the_visitor_page_and_its_stylesheet(create_client, invite):
    assert invite["code"] in create_client().get(f"/p/{invite['qrToken']}").text
    assert create_client().get("/static/page.css").status_code == 200


@pytest.mark.parametrize("path", ["/dev", "/dev/messages", "/dev/tokens", "/dev/estates"])
def test_dev_route_does_not_exist(create_client, path):
    assert create_client().get(path).status_code == 404


def test_logs_omit_the_qr_token(create_client, invite, deployment_directory):
    client = create_client()
    client.get(f"/p/{invite['qrToken']}")
    # nginx logs a request before it reads the connection's next one.
    client.get("/health/live")

    logs = "".join(path.read_text() for path in deployment_directory.glob("*.log"))

    assert "/p/redacted" in logs
    assert invite["qrToken"] not in logs


def test_gunicorn_logs_a_malformed_request_without_its_path(
    create_client, environment, deployment_directory
):
    with socket.create_connection(environment["BIND_ADDRESS"].split(":"), timeout=30) as connection:
        connection.sendall(b"GET /p/malformed-request-token\r\n\r\n")
        connection.recv(1)

    log = (deployment_directory / "api.log").read_text()

    assert '"message": "Invalid request"' in log
    assert "malformed-request-token" not in log


def test_proxy_answers_503_while_the_api_is_stopped(stopped_api_client):
    response = stopped_api_client.get("/me")

    assert (response.status_code, response.json()["code"]) == (503, "serviceUnavailable")


def test_proxy_logs_a_failed_request_without_its_query(stopped_api_client, tmp_path):
    stopped_api_client.get("/directory?search=08035550142")

    assert "08035550142" not in (tmp_path / "error.log").read_text()


def test_api_logs_a_request_as_json_under_its_id(create_client, deployment_directory):
    request_id = create_client().get("/capabilities").headers["X-Request-ID"]

    [line] = [
        line
        for line in (deployment_directory / "api.log").read_text().splitlines()
        if request_id in line
    ]

    assert json.loads(line)["message"] == "GET /capabilities"


def test_client_cannot_choose_its_forwarded_address(create_client, environment, smtp_server):
    create_client().post(
        "/auth/request-code",
        json={"identifier": "nobody@example.com"},
        headers={"X-Forwarded-For": "forged"},
    )
    smtp_server.handler.messages.get(timeout=30)

    events = str(read_tables(environment["DATABASE_URL"])["rate_limit_events"])

    assert "127.0.0.1" in events
    assert "forged" not in events


def test_socket_receives_an_event_through_the_proxy(clients, invite):
    resident = clients["resident"]
    token = resident.headers["Authorization"].removeprefix("Bearer ")
    with socketio.SimpleClient(http_session=resident) as resident_socket:
        resident_socket.connect(resident.base_url, auth={"token": token}, transports=["websocket"])

        resident.post(f"/invites/{invite['id']}/cancel")

        assert resident_socket.receive(timeout=30)[0] == "invite.changed"


def test_socket_is_not_compressed_when_the_client_offers_it(create_client):
    client = create_client()

    with closing(
        websocket.create_connection(
            f"{client.base_url.replace('https', 'wss')}/socket.io/?EIO=4&transport=websocket",
            header={"Sec-WebSocket-Extensions": "permessage-deflate"},
            sslopt={"ca_certs": client.verify},
        )
    ) as connection:
        assert "sec-websocket-extensions" not in connection.getheaders()


@pytest.mark.parametrize(
    ("megabytes", "expected"), [(5, (201, None)), (7, (413, "payloadTooLarge"))]
)
def test_proxy_limits_the_upload_size(clients, megabytes, expected):
    response = upload_photo(clients["resident"], megabytes * 1024 * 1024)

    assert (response.status_code, response.json().get("code")) == expected


def test_beat_and_the_worker_run_scheduled_tasks(create_client):
    assert create_client().wait_until_healthy("/health/jobs").json()["outboxDelaySeconds"] == 0


def test_gunicorn_exits_and_names_a_missing_setting(deployment_directory, environment):
    result = subprocess.run(
        ["gunicorn", "--config", REPOSITORY_ROOT / "deploy/gunicorn.conf.py"],
        env=environment | {"SECRET_KEY": "", "BIND_ADDRESS": "127.0.0.1:0"},
        cwd=deployment_directory,
        capture_output=True,
        text=True,
        timeout=120,
    )

    assert result.returncode != 0
    assert "SECRET_KEY: Field required" in result.stderr


@pytest.mark.usefixtures("invite")
def test_restored_backup_has_the_same_records_and_photos(
    clients, deployment_directory, environment, create_empty_database, tmp_path
):
    upload_photo(clients["resident"], 0).raise_for_status()
    target = {
        "DATABASE_URL": create_empty_database(),
        "UPLOAD_DIRECTORY": str(tmp_path / "uploads"),
    }

    subprocess.run(
        [REPOSITORY_ROOT / "deploy/backup.sh", tmp_path / "backup"], env=environment, check=True
    )
    subprocess.run(
        [REPOSITORY_ROOT / "deploy/restore.sh", tmp_path / "backup"],
        env=environment | target,
        check=True,
    )

    assert read_tables(target["DATABASE_URL"]) == read_tables(environment["DATABASE_URL"])
    assert read_photos(tmp_path / "uploads") == read_photos(deployment_directory / "uploads")
