from sqlalchemy import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.services.queries import fetch_rows

PING_QUERY = select(1)


async def ping_database(session: AsyncSession) -> None:
    await fetch_rows(session, PING_QUERY)
