from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel


class IdempotencyKey(SQLModel, table=True):
    __tablename__ = "idempotency_keys"

    # The branch, or the user for a request outside any branch.
    scope_id: UUID = Field(primary_key=True)
    key: UUID = Field(primary_key=True)
    request_hash: str
    result_id: UUID
    created_at: datetime


class RateLimitCounter(SQLModel, table=True):
    __tablename__ = "rate_limit_counters"

    key: str = Field(primary_key=True)
    window_end_at: datetime
    request_count: int
