import pytest
from sqlalchemy.dialects.postgresql import psycopg

from app.services.appointments.busy_times import BUSY_TIMES_QUERY, OVERLAPPING_TIMES_QUERY

MAX_CACHED_STATEMENT_BYTES = 4096


@pytest.mark.parametrize("query", [BUSY_TIMES_QUERY, OVERLAPPING_TIMES_QUERY])
def test_busy_times_query_fits_the_statement_cache_of_psycopg(query):
    statement = str(query.compile(dialect=psycopg.dialect()))

    assert len(statement) <= MAX_CACHED_STATEMENT_BYTES
