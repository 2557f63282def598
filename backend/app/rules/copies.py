"""The start times of an appointment's copies."""

from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo


def list_copy_start_times(
    start_at: datetime, timezone: ZoneInfo, *, target_date: date | None, week_count: int | None
) -> list[datetime]:
    """Return the local time of `start_at` on `target_date`, or in `week_count` following weeks."""
    local_start = start_at.astimezone(timezone)
    if target_date is not None:
        dates = [target_date]
    else:
        dates = [
            local_start.date() + timedelta(weeks=index + 1) for index in range(week_count or 0)
        ]
    return [
        datetime.combine(local_date, local_start.time(), timezone).astimezone(UTC)
        for local_date in dates
    ]
