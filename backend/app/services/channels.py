"""Messages between workers, through PostgreSQL's NOTIFY and LISTEN."""

import asyncio
import logging
from collections.abc import Awaitable, Callable, Mapping
from contextlib import aclosing
from enum import StrEnum

import psycopg
from psycopg import sql
from sqlalchemy import bindparam, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.database import build_driver_url
from app.services.queries import fetch_rows

logger = logging.getLogger(__name__)

LISTENER_NAME = "foyer-listener"
RECONNECT_DELAY_SECONDS = 2
NOTIFY_STATEMENT = select(func.pg_notify(bindparam("channel"), bindparam("payload")))

PayloadHandler = Callable[[str], Awaitable[None]]


class Channel(StrEnum):
    EVENTS = "foyer_events"
    REVOKED_SESSIONS = "foyer_revoked_sessions"
    OUTBOX = "foyer_outbox"


async def notify_channel(session: AsyncSession, channel: Channel, payload: str = "") -> None:
    """Send `payload`, of under 8,000 bytes, to every worker when the transaction commits."""
    await fetch_rows(session, NOTIFY_STATEMENT, {"channel": channel.value, "payload": payload})


async def listen_to_channels(
    database_url: str, handlers: Mapping[Channel, PayloadHandler], on_connect: Callable[[], None]
) -> None:
    """Run until cancelled. Payloads sent before a call of `on_connect` may have been missed."""
    while True:
        try:
            async with await _open_connection(database_url) as connection:
                for channel in handlers:
                    await connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(channel)))
                on_connect()
                # The generator holds the connection's lock until it is closed.
                async with aclosing(connection.notifies()) as messages:
                    async for message in messages:
                        await handlers[Channel(message.channel)](message.payload)
        except Exception:
            logger.warning(
                "LISTEN failed, reconnecting in %s s", RECONNECT_DELAY_SECONDS, exc_info=True
            )
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def _open_connection(database_url: str) -> psycopg.AsyncConnection:
    url = build_driver_url(database_url).set(drivername="postgresql")
    return await psycopg.AsyncConnection.connect(
        url.render_as_string(hide_password=False),
        autocommit=True,
        application_name=LISTENER_NAME,
    )
