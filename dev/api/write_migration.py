"""Write a migration for the difference between the models and the existing migrations."""

import argparse

from alembic import command

from dev.api.databases import create_temporary_database
from gatepost.core.database import (
    MIGRATIONS_DIRECTORY,
    build_alembic_config,
    create_database_engine,
)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("message")
    message = parser.parse_args().message
    revision_count = len(list(MIGRATIONS_DIRECTORY.glob("versions/*.py")))
    with create_temporary_database("migration") as database_url:
        engine = create_database_engine(database_url)
        with engine.connect() as connection:
            config = build_alembic_config(connection)
            command.revision(config, message, autogenerate=True, rev_id=f"{revision_count + 1:04}")
        engine.dispose()


if __name__ == "__main__":
    main()
