"""Named locks for what has no row to lock. Each is held until the transaction ends."""

from sqlalchemy import bindparam, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.services.queries import execute_statement, fetch_rows

LOCK_KEY = func.hashtextextended(bindparam("name"), 0)
LOCK_QUERY = select(func.pg_advisory_xact_lock(LOCK_KEY))
TRY_LOCK_QUERY = select(func.pg_try_advisory_xact_lock(LOCK_KEY))


async def acquire_advisory_lock(session: AsyncSession, name: str) -> None:
    await execute_statement(session, LOCK_QUERY, {"name": name})


async def try_advisory_lock(session: AsyncSession, name: str) -> bool:
    """Return False, instead of waiting, if another transaction holds the lock `name`."""
    [(has_lock,)] = await fetch_rows(session, TRY_LOCK_QUERY, {"name": name})
    return bool(has_lock)
