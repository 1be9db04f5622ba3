import dataclasses
from collections import defaultdict

import pytest
import time_machine
from sqlalchemy import text

from dev.api.databases import create_temporary_database
from dev.api.fakes.container import create_fake_integrations
from dev.api.fakes.message_log import MessageLog
from dev.api.preflight import find_connection_problem
from dev.api.settings import build_dev_settings
from gatepost.app import create_app
from gatepost.models.base import Base
from gatepost.runtime.auth import create_session_token
from tests.factories.base import factory_session
from tests.factories.estates import EstateFactory
from tests.factories.users import (
    AuthSessionFactory,
    GuardFactory,
    ManagerFactory,
    ResidentFactory,
    WorkerFactory,
)
from tests.support.clock import NOW


@pytest.fixture(scope="session")
def app():
    if problem := find_connection_problem():
        pytest.exit(problem)
    with create_temporary_database("test") as database_url:
        settings = build_dev_settings(database_url)
        settings.public_url = "https://gate.example.com"
        app = create_app(settings, create_fake_integrations(settings))
        yield app
        app.extensions["gatepost"].engine.dispose()


@pytest.fixture(scope="session")
def runtime(app):
    return app.extensions["gatepost"]


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(NOW, tick=False) as traveller:
        yield traveller


@pytest.fixture(autouse=True)
def db(runtime):
    """The factories' session. Tests commit for real, so every table is emptied afterwards."""
    factory_session.configure(bind=runtime.engine)
    yield factory_session()
    factory_session.remove()
    # In one statement, foreign keys are checked after all tables are empty.
    deletions = [f"deleted_{name} AS (DELETE FROM {name})" for name in Base.metadata.tables]
    with runtime.engine.begin() as connection:
        connection.execute(text(f"WITH {', '.join(deletions)} SELECT"))


@pytest.fixture(autouse=True)
def message_log(runtime):
    message_log = MessageLog(runtime.settings)
    message_log.clear_messages()
    return message_log


@pytest.fixture
def emitted_events(app, monkeypatch):
    """The payloads that were emitted, by `(event_name, room)`."""
    events = defaultdict(list)

    def record_event(event_name, payload, to):
        for room in to:
            events[event_name, room].append(payload)

    monkeypatch.setattr(app.extensions["socketio"], "emit", record_event)
    return events


@pytest.fixture
def replace_integrations(runtime, monkeypatch):
    def replace_fields(**fields):
        monkeypatch.setattr(
            runtime, "integrations", dataclasses.replace(runtime.integrations, **fields)
        )

    return replace_fields


@pytest.fixture
def run_task(app):
    def run_in_app_context(task, *arguments):
        with app.app_context():
            task(*arguments)

    return run_in_app_context


@pytest.fixture
def create_client(app):
    def create_signed_in_client(user, **session_fields):
        with app.app_context():
            token = create_session_token(AuthSessionFactory(user=user, **session_fields))
        client = app.test_client()
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
        return client

    return create_signed_in_client


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def estate():
    return EstateFactory()


@pytest.fixture
def resident():
    return ResidentFactory(name="Ada Okafor", household__unit__label="B12")


@pytest.fixture
def guard():
    return GuardFactory(name="Musa Ibrahim")


@pytest.fixture
def manager():
    return ManagerFactory(name="Ngozi Eze")


@pytest.fixture
def worker():
    return WorkerFactory(name="Tunde Bakare")


@pytest.fixture
def resident_client(create_client, resident):
    return create_client(resident)


@pytest.fixture
def guard_client(create_client, guard):
    return create_client(guard)


@pytest.fixture
def manager_client(create_client, manager):
    return create_client(manager)


@pytest.fixture
def worker_client(create_client, worker):
    return create_client(worker)
