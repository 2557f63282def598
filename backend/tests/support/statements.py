from contextlib import contextmanager

from sqlalchemy import event

from tests.support.server import get_body


@contextmanager
def record_statements(server):
    """Yield the list of the SQL statements that the server runs within the block."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    engine = server.runtime.engine.sync_engine
    event.listen(engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)


async def count_statements(server, pending_request):
    with record_statements(server) as statements:
        get_body(await pending_request)
    return len(statements)
