"""Fixed-window rate limits, counted in PostgreSQL so that all workers share them."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from app.database import SessionFactory
from app.errors import ErrorCode, RateLimitedError
from app.models.request_tracking import RateLimitCounter
from app.services.queries import fetch_rows


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_request_count: int
    window: timedelta


@dataclass(frozen=True)
class RateLimiter:
    session_factory: SessionFactory
    now: datetime

    async def count_request(self, limit: RateLimit, subject: str) -> None:
        """Count one request by `subject`, and raise once `limit` is exceeded.

        The count has its own transaction, so that a refused request counts too. Call this before
        the request's first query, or the request holds two pooled connections at once.
        """
        new_window_end_at = self.now + limit.window
        has_window_ended = col(RateLimitCounter.window_end_at) <= self.now
        statement = (
            insert(RateLimitCounter)
            .values(key=f"{limit.name}:{subject}", window_end_at=new_window_end_at, request_count=1)
            .on_conflict_do_update(
                index_elements=["key"],
                set_={
                    "request_count": case(
                        (has_window_ended, 1), else_=col(RateLimitCounter.request_count) + 1
                    ),
                    "window_end_at": case(
                        (has_window_ended, new_window_end_at), else_=RateLimitCounter.window_end_at
                    ),
                },
            )
            .returning(col(RateLimitCounter.request_count), col(RateLimitCounter.window_end_at))
        )
        async with self.session_factory.begin() as session:
            [(request_count, window_end_at)] = await fetch_rows(session, statement)

        if request_count > limit.max_request_count:
            raise RateLimitedError(
                ErrorCode.RATE_LIMITED,
                f"limit={limit.name} allows {limit.max_request_count} requests per {limit.window}",
                retry_after_minutes=math.ceil((window_end_at - self.now) / timedelta(minutes=1)),
            )
