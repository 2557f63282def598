from datetime import UTC, datetime
from typing import Protocol


class Clock(Protocol):
    def get_now(self) -> datetime:
        """Return the current time in UTC."""


class SystemClock:
    def get_now(self) -> datetime:
        return datetime.now(UTC)
