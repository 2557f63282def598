"""Fixed-window rate limits."""

import math
import time
from collections import Counter
from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, case
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from app.database import SessionFactory
from app.errors import ErrorCode, RateLimitedError
from app.models.request_tracking import RateLimitCounter
from app.services.queries import fetch_rows

HAS_WINDOW_ENDED = col(RateLimitCounter.window_end_at) <= bindparam("now")
COUNT_STATEMENT = (
    insert(RateLimitCounter)
    .on_conflict_do_update(
        index_elements=["key"],
        set_={
            "request_count": case(
                (HAS_WINDOW_ENDED, 1), else_=col(RateLimitCounter.request_count) + 1
            ),
            "window_end_at": case(
                (HAS_WINDOW_ENDED, insert(RateLimitCounter).excluded.window_end_at),
                else_=RateLimitCounter.window_end_at,
            ),
        },
    )
    .returning(col(RateLimitCounter.request_count), col(RateLimitCounter.window_end_at))
)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_request_count: int
    window: timedelta

    def require_allowed_count(self, request_count: int, remaining_window: timedelta) -> None:
        if request_count > self.max_request_count:
            raise RateLimitedError(
                ErrorCode.RATE_LIMITED,
                f"limit={self.name} allows {self.max_request_count} requests per {self.window}",
                retry_after_minutes=math.ceil(remaining_window / timedelta(minutes=1)),
            )


@dataclass(frozen=True)
class RateLimiter:
    """Counts in PostgreSQL, so that all workers share the count."""

    session_factory: SessionFactory
    now: datetime

    async def count_request(self, limit: RateLimit, subject: str) -> None:
        """Count one request by `subject`, and raise once `limit` is exceeded.

        The count has its own transaction, so that a refused request counts too. Call this before
        the request's first query, or the request holds two pooled connections at once.
        """
        parameters = {
            "key": f"{limit.name}:{subject}",
            "window_end_at": self.now + limit.window,
            "request_count": 1,
            "now": self.now,
        }
        async with self.session_factory.begin() as session:
            [(request_count, window_end_at)] = await fetch_rows(
                session, COUNT_STATEMENT, parameters
            )

        limit.require_allowed_count(request_count, window_end_at - self.now)


class SessionRateLimiter:
    """Counts signed-in requests in one worker's memory, so that they cost no database write."""

    def __init__(
        self, requests_per_minute: int, get_seconds: Callable[[], float] = time.monotonic
    ) -> None:
        self._limit = RateLimit("requests_per_session", requests_per_minute, timedelta(minutes=1))
        self._get_seconds = get_seconds
        self._window_end_seconds = get_seconds()
        self._request_counts: Counter[UUID] = Counter()

    def count_request(self, session_id: UUID) -> None:
        """Count one request of `session_id`, and raise once the limit is exceeded."""
        now_seconds = self._get_seconds()
        if now_seconds >= self._window_end_seconds:
            self._request_counts.clear()
            self._window_end_seconds = now_seconds + self._limit.window.total_seconds()
        self._request_counts[session_id] += 1
        remaining_window = timedelta(seconds=self._window_end_seconds - now_seconds)
        self._limit.require_allowed_count(self._request_counts[session_id], remaining_window)
