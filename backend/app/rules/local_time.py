"""Conversions between instants and a branch's local dates and times."""

from calendar import monthrange
from datetime import UTC, date, datetime, time, timedelta
from functools import lru_cache
from zoneinfo import ZoneInfo

from app.rules.intervals import Interval

MINUTES_PER_DAY = 24 * 60


def get_weekday(local_date: date) -> int:
    """Return 0 for Sunday through 6 for Saturday."""
    return local_date.isoweekday() % 7


def get_local_date(instant: datetime, timezone: ZoneInfo) -> date:
    return instant.astimezone(timezone).date()


def get_month(local_date: date) -> str:
    """Return YYYY-MM, which sorts in time order."""
    return local_date.isoformat()[:7]


@lru_cache(maxsize=256)
def list_month_dates(month: str) -> tuple[date, ...]:
    first_date = date.fromisoformat(f"{month}-01")
    _, day_count = monthrange(first_date.year, first_date.month)
    return tuple(first_date + timedelta(days=offset) for offset in range(day_count))


@lru_cache(maxsize=4096)
def get_instant(local_date: date, minute_of_day: int, timezone: ZoneInfo) -> datetime:
    """Return the UTC instant of a wall-clock time. `minute_of_day` may be 1440, for 24:00."""
    midnight = datetime.combine(local_date, time(), timezone)
    return (midnight + timedelta(minutes=minute_of_day)).astimezone(UTC)


def get_date_range_interval(first_date: date, last_date: date, timezone: ZoneInfo) -> Interval:
    """Return the interval from the start of `first_date` to the end of `last_date`."""
    return Interval(
        get_instant(first_date, 0, timezone), get_instant(last_date, MINUTES_PER_DAY, timezone)
    )


def get_day_interval(local_date: date, timezone: ZoneInfo) -> Interval:
    return get_date_range_interval(local_date, local_date, timezone)


def format_local_time(instant: datetime, timezone: ZoneInfo) -> str:
    return instant.astimezone(timezone).strftime("%H:%M")
