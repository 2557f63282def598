from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncEngine

from app.adapters import Adapters
from app.config import Settings
from app.database import POOL_SIZE, SessionFactory, create_engine, create_session_factory
from app.services.rate_limits import SessionRateLimiter


@dataclass(frozen=True)
class Runtime:
    """What the requests of one worker process share. Its jobs share another."""

    settings: Settings
    adapters: Adapters
    engine: AsyncEngine
    session_factory: SessionFactory
    session_rate_limiter: SessionRateLimiter


def create_runtime(settings: Settings, adapters: Adapters, pool_size: int = POOL_SIZE) -> Runtime:
    engine = create_engine(settings.database_url, pool_size)
    session_rate_limiter = SessionRateLimiter(settings.session_requests_per_minute)
    return Runtime(settings, adapters, engine, create_session_factory(engine), session_rate_limiter)
