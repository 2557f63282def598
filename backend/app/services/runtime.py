from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncEngine

from app.adapters import Adapters
from app.config import Settings
from app.database import SessionFactory


@dataclass(frozen=True)
class Runtime:
    """What one worker process shares between its requests and jobs."""

    settings: Settings
    adapters: Adapters
    engine: AsyncEngine
    session_factory: SessionFactory
