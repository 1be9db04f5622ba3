from pathlib import Path
from typing import Any

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Connection, Engine, create_engine, event, make_url
from sqlalchemy import exc as database_errors
from sqlalchemy.orm import Session, sessionmaker

from gatepost.core.database_timeouts import NO_TIMEOUTS, DatabaseTimeouts, TimeoutConnection

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
POOL_TIMEOUT_SECONDS = 5
LIBPQ_PARAMETERS = {
    "connect_timeout": 2,
    # These detect a lost host within 25 seconds, also during a task's long statement.
    "keepalives_idle": 10,
    "keepalives_interval": 5,
    "keepalives_count": 3,
    "tcp_user_timeout": 25_000,
}


def create_database_engine(database_url: str, timeouts: DatabaseTimeouts = NO_TIMEOUTS) -> Engine:
    engine = create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_timeout=POOL_TIMEOUT_SECONDS,
        # After a restart of PostgreSQL, the pool holds only closed connections.
        pool_pre_ping=True,
        # Parameters hold passcodes and phone numbers, which must stay out of the logs.
        hide_parameters=True,
        connect_args={**LIBPQ_PARAMETERS, "options": f"-c timezone=UTC {timeouts.server_options}"},
    )

    @event.listens_for(engine, "do_connect", named=True)
    def open_connection(cparams: dict[str, Any], **_arguments: object) -> TimeoutConnection:
        connection = TimeoutConnection.connect(**cparams)
        connection.response_timeout_seconds = timeouts.response_seconds
        return connection

    return engine


def is_database_outage(error: BaseException) -> bool:
    """Return whether `error` is a timeout or a lost connection, after which a retry can succeed."""
    if isinstance(error, database_errors.OperationalError | database_errors.TimeoutError):
        return True
    return isinstance(error, database_errors.DBAPIError) and error.connection_invalidated


def create_session_factory(engine: Engine) -> sessionmaker[Session]:
    # Routes build their response after the commit; expiry would reload every row.
    return sessionmaker(engine, expire_on_commit=False)


def build_alembic_config(connection: Connection) -> Config:
    config = Config(attributes={"connection": connection})
    config.set_main_option("script_location", str(MIGRATIONS_DIRECTORY))
    return config


def migrate_database(database_url: str) -> None:
    engine = create_database_engine(database_url)
    with engine.begin() as connection:
        command.upgrade(build_alembic_config(connection), "heads")
    engine.dispose()


def is_migrated(connection: Connection) -> bool:
    applied_revisions = MigrationContext.configure(connection).get_current_heads()
    return set(applied_revisions) == set(ScriptDirectory(MIGRATIONS_DIRECTORY).get_heads())
