from alembic.autogenerate import compare_metadata
from alembic.runtime.migration import MigrationContext
from sqlalchemy import text

from gatepost.models.base import Base

DEFINITIONS = text("""
    SELECT replace(indexdef, schemaname || '.', '') FROM pg_indexes
    WHERE schemaname = current_schema() AND tablename <> 'alembic_version'
    UNION
    SELECT conname || ' ' || pg_get_constraintdef(oid) FROM pg_constraint
    WHERE contype = 'c' AND connamespace = current_schema()::regnamespace
""")


def test_migrated_tables_match_the_models(db):
    differences = compare_metadata(MigrationContext.configure(db.connection()), Base.metadata)

    assert differences == []


# Alembic compares neither CHECK expressions nor the predicates of partial indexes.
def test_migrated_checks_and_indexes_match_the_models(db):
    migrated_definitions = set(db.scalars(DEFINITIONS))
    db.execute(text("CREATE SCHEMA from_models; SET LOCAL search_path = from_models"))

    Base.metadata.create_all(db.connection(), checkfirst=False)

    assert set(db.scalars(DEFINITIONS)) == migrated_definitions
