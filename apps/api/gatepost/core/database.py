from pathlib import Path

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Connection, Engine, create_engine, make_url
from sqlalchemy.orm import Session, sessionmaker

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
CONNECT_TIMEOUT_SECONDS = 2
POOL_TIMEOUT_SECONDS = 5


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_timeout=POOL_TIMEOUT_SECONDS,
        # Parameters hold passcodes and phone numbers, which must stay out of the logs.
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, "options": "-c timezone=UTC"},
    )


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
