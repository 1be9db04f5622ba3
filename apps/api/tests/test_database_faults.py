"""Requests and transactions whose connection to PostgreSQL is dropped or stalled by a proxy."""

import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from benchmarks.faults.proxy import POSTGRESQL_PORT, ProxyState, start_proxy
from gatepost.core.database import (
    create_database_engine,
    create_session_factory,
    is_database_outage,
)
from gatepost.core.database_timeouts import DatabaseTimeouts
from gatepost.runtime.context import get_db
from gatepost.services.records import acquire_advisory_lock
from tests.support.responses import get_error


@pytest.fixture
def proxy(runtime, monkeypatch):
    with start_proxy(runtime.settings.database_url, POSTGRESQL_PORT) as proxy:
        timeouts = DatabaseTimeouts(statement_seconds=2, idle_transaction_seconds=2)
        engine = create_database_engine(proxy.url, timeouts)
        monkeypatch.setattr(runtime, "session_factory", create_session_factory(engine))
        # Leaves one connection in the pool.
        engine.connect().close()
        yield proxy
        engine.dispose()


@pytest.fixture
def proxied_db(runtime, proxy):
    with runtime.session_factory() as session:
        acquire_advisory_lock(session, "key")
        yield session


@pytest.mark.parametrize("state", [ProxyState.DROPPING, ProxyState.STALLING])
def test_request_during_an_outage_gets_503(proxy, resident_client, state):
    with proxy.apply_state(state):
        response = resident_client.get("/me")

    assert get_error(response) == (503, "serviceUnavailable")


def test_first_request_after_a_database_restart_succeeds(proxy, resident_client):
    proxy.close_connections()

    assert resident_client.get("/me").status_code == 200


def test_failed_rollback_does_not_escape_the_request(proxy, app, caplog):
    with app.app_context():
        get_db().execute(text("SELECT 1"))
        proxy.close_connections()

    assert "rollback failed" in caplog.text


def test_server_cancels_a_slow_statement(proxied_db):
    with pytest.raises(DBAPIError, match="QueryCanceled"):
        proxied_db.execute(text("SELECT pg_sleep(10)"))


def test_idle_transaction_loses_its_lock_and_fails_as_an_outage(proxied_db, db):
    acquire_advisory_lock(db, "key")

    with pytest.raises(DBAPIError, check=is_database_outage):
        proxied_db.execute(text("SELECT 1"))
