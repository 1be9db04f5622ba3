import socket
from datetime import timedelta
from unittest.mock import Mock

import pytest

from gatepost.core.database import create_database_engine, create_session_factory
from gatepost.tasks.job_health import record_heartbeat
from tests.factories.outbox import OutboxMessageFactory
from tests.support.clock import NOW
from tests.support.responses import get_error


@pytest.fixture
def unreachable_database(runtime, monkeypatch):
    # A port that is bound but not listening refuses every connection.
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        engine = create_database_engine(
            f"postgresql://127.0.0.1:{closed_socket.getsockname()[1]}/none"
        )
        monkeypatch.setattr(runtime, "session_factory", create_session_factory(engine))
        yield


def test_migrated_database_is_ready(client):
    assert client.get("/health/ready").status_code == 200


def test_database_that_lacks_a_migration_is_not_ready(client, monkeypatch):
    monkeypatch.setattr("alembic.script.ScriptDirectory.get_heads", Mock(return_value=["9999"]))

    assert get_error(client.get("/health/ready")) == (503, "serviceUnavailable")


@pytest.mark.usefixtures("unreachable_database")
@pytest.mark.parametrize(("path", "expected"), [("/health/live", 200), ("/health/ready", 503)])
def test_database_outage_fails_only_readiness(client, path, expected):
    assert client.get(path).status_code == expected


def test_jobs_are_unhealthy_before_the_first_heartbeat(client):
    assert client.get("/health/jobs").status_code == 503


@pytest.mark.parametrize(("age_seconds", "expected"), [(120, 200), (121, 503)])
def test_jobs_are_unhealthy_when_beat_is_behind(client, run_task, clock, age_seconds, expected):
    run_task(record_heartbeat)
    clock.shift(age_seconds)

    assert client.get("/health/jobs").status_code == expected


@pytest.mark.parametrize(("delay_seconds", "expected"), [(120, 200), (121, 503)])
def test_jobs_are_unhealthy_when_the_outbox_is_behind(client, run_task, delay_seconds, expected):
    run_task(record_heartbeat)
    OutboxMessageFactory(next_attempt_at=NOW - timedelta(seconds=delay_seconds))

    assert client.get("/health/jobs").status_code == expected
