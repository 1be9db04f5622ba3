from sqlalchemy import text

from gatepost.models.base import Base


def find_tables_matching(db, pattern):
    """Return the names of the tables in which any column matches the regular expression."""
    return {
        name
        for name in Base.metadata.tables
        if db.scalar(
            text(f"SELECT count(*) FROM {name} AS record WHERE record::text ~* :pattern"),
            {"pattern": pattern},
        )
    }


def dump_rows(db):
    """Return every row of every table, as `(table_name, row_text)`."""
    selects = [f"SELECT '{name}', {name}::text FROM {name}" for name in Base.metadata.tables]
    return set(db.execute(text(" UNION ALL ".join(selects))))
