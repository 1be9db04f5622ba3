"""The SQL statement counts of the most frequent writes, authentication included."""

from uuid import uuid4

from tests.factories.invites import InviteFactory
from tests.support.invites import build_entry_body
from tests.support.statements import record_statements


def test_passcode_check_runs_4_statements(runtime, guard_client):
    body = {"code": InviteFactory().code}

    with record_statements(runtime.engine) as statements:
        response = guard_client.post("/gate/checks", json=body)

    assert (response.status_code, len(statements)) == (200, 4)


def test_recording_an_entry_runs_7_statements(runtime, guard_client):
    body = build_entry_body(InviteFactory())

    with record_statements(runtime.engine) as statements:
        response = guard_client.post("/entries", json=body)

    assert (response.status_code, len(statements)) == (201, 7)


def test_creating_an_entry_request_runs_7_statements(runtime, guard_client, resident):
    body = {"id": uuid4(), "unitId": resident.unit_id, "visitorName": "Sani Bello"}

    with record_statements(runtime.engine) as statements:
        response = guard_client.post("/entry-requests", json=body)

    assert (response.status_code, len(statements)) == (201, 7)
