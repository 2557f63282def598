from datetime import datetime
from enum import StrEnum, auto
from typing import Any

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from app.models.base import Entity, create_enum_type


class OutboxKind(StrEnum):
    INVITATION = auto()
    PUSH = auto()
    MESSAGE = auto()


class OutboxEntry(Entity, table=True):
    """Something to send once its transaction has committed. `payload` holds ids only."""

    __tablename__ = "outbox_entries"

    kind: OutboxKind = Field(sa_type=create_enum_type(OutboxKind))
    payload: dict[str, Any] = Field(sa_type=JSONB)
    attempt_count: int = 0
    next_attempt_at: datetime = Field(index=True)
