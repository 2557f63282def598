from sqlalchemy import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.services.queries import fetch_rows


async def try_advisory_lock(session: AsyncSession, name: str) -> bool:
    """Take the lock `name` until the commit. Return False if another transaction holds it."""
    statement = select(func.pg_try_advisory_xact_lock(func.hashtextextended(name, 0)))
    [(has_lock,)] = await fetch_rows(session, statement)
    return bool(has_lock)
