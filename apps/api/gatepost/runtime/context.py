"""The current app's settings, integrations and database session."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from typing import cast

from flask import current_app, g
from sqlalchemy import Engine
from sqlalchemy.exc import DBAPIError
from sqlalchemy.orm import Session, sessionmaker

from gatepost.core.database import create_database_engine, create_session_factory
from gatepost.core.database_timeouts import DatabaseTimeouts
from gatepost.core.settings import Settings
from gatepost.integrations.container import Integrations
from gatepost.schemas.system import CapabilitiesResponse

logger = logging.getLogger(__name__)

# A request can encode a photo or parse a roster between two statements.
IDLE_TO_STATEMENT_TIMEOUT_RATIO = 6
# Retention can delete years of rows, and the outbox holds a row lock while a sender runs.
TASK_TIMEOUTS = DatabaseTimeouts(statement_seconds=1800, idle_transaction_seconds=120)


@dataclass
class Runtime:
    settings: Settings
    integrations: Integrations
    engine: Engine
    session_factory: sessionmaker[Session]
    task_session_factory: sessionmaker[Session]


def create_runtime(settings: Settings, integrations: Integrations) -> Runtime:
    statement_seconds = settings.database_timeout_seconds
    request_timeouts = DatabaseTimeouts(
        statement_seconds, statement_seconds * IDLE_TO_STATEMENT_TIMEOUT_RATIO
    )
    engine = create_database_engine(settings.database_url, request_timeouts)
    task_engine = create_database_engine(settings.database_url, TASK_TIMEOUTS)
    return Runtime(
        settings,
        integrations,
        engine,
        session_factory=create_session_factory(engine),
        task_session_factory=create_session_factory(task_engine),
    )


def get_runtime() -> Runtime:
    return cast(Runtime, current_app.extensions["gatepost"])


def get_integrations() -> Integrations:
    return get_runtime().integrations


def get_secret_key() -> str:
    return get_runtime().settings.secret_key.get_secret_value()


def build_capabilities() -> CapabilitiesResponse:
    runtime = get_runtime()
    return CapabilitiesResponse(
        sms=runtime.integrations.sms_sender is not None,
        push=runtime.integrations.push_sender is not None,
        payment_gateway=runtime.integrations.payment_gateway is not None,
        public_url=runtime.settings.public_url,
    )


def get_db() -> Session:
    """Return the session of the current request, socket event or task."""
    if "db" not in g:
        g.db = get_runtime().session_factory()
    return cast(Session, g.db)


@contextmanager
def commit_on_error(db: Session, error_type: type[Exception]) -> Iterator[None]:
    """Commit before `error_type` propagates, so that the failed attempt stays counted."""
    try:
        yield
    except error_type:
        db.commit()
        raise


def open_task_db() -> None:
    """Make `get_db` return a session with `TASK_TIMEOUTS` in the current app context."""
    g.db = get_runtime().task_session_factory()


def close_db(_error: BaseException | None) -> None:
    if db := g.pop("db", None):
        try:
            db.close()
        # The response is complete, and PostgreSQL rolls back a lost connection by itself.
        except DBAPIError as error:
            logger.warning("rollback failed: error=%s", type(error.orig).__name__)
