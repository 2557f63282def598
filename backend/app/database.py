"""The connection pool and the session factory."""

import psycopg
from pydantic_core import from_json
from sqlalchemy import URL, ExceptionContext, event, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, async_sessionmaker, create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ErrorCode, UnavailableError

SessionFactory = async_sessionmaker[AsyncSession]

POOL_SIZE = 10
# Below the app's 15-second request timeout, so that the app receives the refusal.
POOL_TIMEOUT_SECONDS = 10
# psycopg prepares a statement after this many executions on a connection, and by default after 5.
# Each rollback discards the prepared statements, so the count starts again after every refusal.
PREPARE_THRESHOLD = 1

# Without these libpq options, a database host that stops answering blocks a connection for minutes.
CONNECTION_OPTIONS = {
    "connect_timeout": "10",
    "keepalives_idle": "15",
    "keepalives_interval": "5",
    "keepalives_count": "3",
    "tcp_user_timeout": "30000",
}

SESSION_SETTINGS = [
    # psycopg loads timestamps fastest in this zone, which is also the one that the code uses.
    "timezone=UTC",
    # Compiling a plan, or starting workers for it, takes longer than any of our queries runs.
    "jit=off",
    "max_parallel_workers_per_gather=0",
]


def build_driver_url(database_url: str) -> URL:
    url = make_url(database_url)
    return url.set(drivername="postgresql+psycopg", query={**CONNECTION_OPTIONS, **url.query})


def create_engine(database_url: str, pool_size: int = POOL_SIZE) -> AsyncEngine:
    engine = create_async_engine(
        build_driver_url(database_url),
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        # The connection used last has the most statements prepared and planned.
        pool_use_lifo=True,
        # Bound parameters hold customer details, which must not reach an exception log.
        hide_parameters=True,
        json_deserializer=from_json,
        connect_args={
            "options": " ".join(f"-c {setting}" for setting in SESSION_SETTINGS),
            "prepare_threshold": PREPARE_THRESHOLD,
        },
    )
    event.listen(engine.sync_engine, "handle_error", _translate_connection_error)
    return engine


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, class_=AsyncSession, expire_on_commit=False)


def _translate_connection_error(context: ExceptionContext) -> None:
    """After a disconnect, SQLAlchemy also replaces every other connection of the pool."""
    # A cancelled task counts as a disconnect too, and its CancelledError must propagate.
    is_driver_error = isinstance(context.original_exception, psycopg.Error)
    if is_driver_error and (context.is_disconnect or context.connection is None):
        raise UnavailableError(ErrorCode.DATABASE_UNAVAILABLE, "the database connection failed")
