"""Creation and removal of databases on the PostgreSQL server at DATABASE_URL."""

import secrets
import shutil
from collections.abc import Iterator
from contextlib import contextmanager

from redis import Redis
from sqlalchemy import Connection, make_url, text

from dev.api.settings import DATABASE_URL, REDIS_URL, get_database_name, get_state_directory
from gatepost.core.database import create_database_engine, migrate_database


def build_database_url(name: str) -> str:
    return make_url(DATABASE_URL).set(database=name).render_as_string(hide_password=False)


@contextmanager
def connect_to_server() -> Iterator[Connection]:
    engine = create_database_engine(build_database_url("postgres"))
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        yield connection
    engine.dispose()


def create_database(database_url: str) -> None:
    """Create the database if it is absent, and migrate it."""
    name = get_database_name(database_url)
    with connect_to_server() as connection:
        exists = text("SELECT true FROM pg_database WHERE datname = :name")
        if not connection.scalar(exists, {"name": name}):
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            connection.execute(
                text(f"CREATE DATABASE {quoted_name} TEMPLATE template0 ENCODING 'UTF8'")
            )
    migrate_database(database_url)
    get_state_directory(database_url).mkdir(parents=True, exist_ok=True)


def drop_database(database_url: str) -> None:
    """Drop the database with its state directory and Redis keys."""
    name = get_database_name(database_url)
    with connect_to_server() as connection:
        quoted_name = connection.dialect.identifier_preparer.quote(name)
        connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))
    shutil.rmtree(get_state_directory(database_url), ignore_errors=True)
    with Redis.from_url(REDIS_URL) as redis:
        for key in redis.scan_iter(f"{name}:*"):
            redis.delete(key)


@contextmanager
def create_temporary_database(purpose: str) -> Iterator[str]:
    database_url = build_database_url(f"gatepost_{purpose}_{secrets.token_hex(4)}")
    try:
        create_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)
