from contextlib import contextmanager

from sqlalchemy import event


@contextmanager
def record_statements(engine):
    """Yield a list that collects the SQL statements executed inside the block."""
    statements = []

    def append_statement(statement, **_):
        statements.append(statement)

    event.listen(engine, "before_cursor_execute", append_statement, named=True)
    try:
        yield statements
    finally:
        event.remove(engine, "before_cursor_execute", append_statement)
