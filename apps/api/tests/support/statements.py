from contextlib import contextmanager

from sqlalchemy import event


@contextmanager
def record_statements(engine):
    statements = []

    def append_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(engine, "before_cursor_execute", append_statement)
    yield statements
    event.remove(engine, "before_cursor_execute", append_statement)
