"""Create, migrate and seed the database at DATABASE_URL, and print the test logins."""

import argparse
import sys
from datetime import UTC, datetime

from sqlalchemy import select

from dev.api.app import create_dev_app
from dev.api.databases import create_database, drop_database
from dev.api.preflight import find_connection_problem
from dev.api.seed.estate import TEST_LOGINS, seed_estate
from dev.api.settings import DATABASE_URL
from gatepost.core.modules import import_submodules
from gatepost.models.estates import Estate
from gatepost.runtime.context import get_db


def seed_empty_database() -> None:
    db = get_db()
    if db.scalar(select(Estate.id).limit(1)):
        return
    seed = seed_estate(db, datetime.now(UTC))
    for module in import_submodules("dev.api.seed.features"):
        module.seed_feature(db, seed)
    db.commit()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    arguments = parser.parse_args()
    if problem := find_connection_problem():
        sys.exit(problem)
    if arguments.reset:
        drop_database(DATABASE_URL)
    create_database(DATABASE_URL)
    with create_dev_app(DATABASE_URL).app_context():
        seed_empty_database()
    print("Test logins:")
    for login in TEST_LOGINS:
        print(f"  {login.role:9} {login.name:14} {login.phone}  {login.email}")


if __name__ == "__main__":
    main()
