"""Weekly hours, of a branch or of an employee."""

from dataclasses import dataclass
from datetime import date
from typing import Annotated
from zoneinfo import ZoneInfo

from pydantic import AfterValidator, BaseModel, Field

from app.errors import ErrorCode, InvalidInputError
from app.rules.intervals import Interval, subtract_intervals
from app.rules.local_time import MINUTES_PER_DAY, get_instant, get_weekday

MinuteOfDay = Annotated[int, Field(ge=0, le=MINUTES_PER_DAY)]


class BreakTime(BaseModel):
    start_minute: MinuteOfDay
    end_minute: MinuteOfDay


class DayHours(BaseModel):
    """The hours of one weekday (0 is Sunday), in minutes after local midnight."""

    weekday: int = Field(ge=0, le=6)
    open_minute: MinuteOfDay
    close_minute: MinuteOfDay
    breaks: list[BreakTime] = Field(max_length=8)


def require_distinct_weekdays(weekly_hours: list[DayHours]) -> list[DayHours]:
    weekdays = [day.weekday for day in weekly_hours]
    if len(set(weekdays)) < len(weekdays):
        raise ValueError(f"weekdays must be distinct: weekdays={weekdays}")
    return weekly_hours


# A weekday without an entry is closed.
WeeklyHours = Annotated[
    list[DayHours], Field(max_length=7), AfterValidator(require_distinct_weekdays)
]


def validate_weekly_hours(weekly_hours: list[DayHours], field: str) -> None:
    """Raise for the first invalid day or break. `field` is the list's path in the request."""
    for day_index, day in enumerate(weekly_hours):
        day_field = f"{field}.{day_index}"
        if day.close_minute <= day.open_minute:
            raise InvalidInputError(
                ErrorCode.HOURS_CLOSE_BEFORE_OPEN,
                f"close_minute={day.close_minute} is not after open_minute={day.open_minute}",
                field=f"{day_field}.close_minute",
            )
        for break_index, break_time in enumerate(day.breaks):
            if error_code := _find_break_error(break_time, day, day.breaks[:break_index]):
                raise InvalidInputError(
                    error_code,
                    f"invalid break on weekday={day.weekday}: {break_time}",
                    field=f"{day_field}.breaks.{break_index}",
                )


def _find_break_error(
    break_time: BreakTime, day: DayHours, earlier_breaks: list[BreakTime]
) -> ErrorCode | None:
    if break_time.end_minute <= break_time.start_minute:
        return ErrorCode.BREAK_END_BEFORE_START
    if break_time.start_minute < day.open_minute or break_time.end_minute > day.close_minute:
        return ErrorCode.BREAK_OUTSIDE_HOURS
    if any(
        break_time.start_minute < other.end_minute and other.start_minute < break_time.end_minute
        for other in earlier_breaks
    ):
        return ErrorCode.BREAKS_OVERLAP
    return None


def find_day_hours(weekly_hours: list[DayHours], local_date: date) -> DayHours | None:
    weekday = get_weekday(local_date)
    return next((day for day in weekly_hours if day.weekday == weekday), None)


@dataclass(frozen=True, slots=True)
class OpenDay:
    """The hours of one date, as instants."""

    opening_interval: Interval
    break_intervals: list[Interval]


def find_open_day(
    weekly_hours: list[DayHours], local_date: date, timezone: ZoneInfo
) -> OpenDay | None:
    day = find_day_hours(weekly_hours, local_date)
    if day is None:
        return None

    def build_interval(start_minute: int, end_minute: int) -> Interval:
        return Interval(
            get_instant(local_date, start_minute, timezone),
            get_instant(local_date, end_minute, timezone),
        )

    return OpenDay(
        build_interval(day.open_minute, day.close_minute),
        [build_interval(item.start_minute, item.end_minute) for item in day.breaks],
    )


def list_open_intervals(
    weekly_hours: list[DayHours], local_date: date, timezone: ZoneInfo
) -> list[Interval]:
    """Return the hours of `local_date` less its breaks."""
    day = find_open_day(weekly_hours, local_date, timezone)
    return subtract_intervals(day.opening_interval, day.break_intervals) if day else []
