"""The longest period of a closure, a blocked time or a revenue total."""

from datetime import timedelta

from app.errors import ErrorCode, InvalidInputError

MAX_PERIOD_YEARS = 3
MAX_PERIOD_DURATION = timedelta(days=366 * MAX_PERIOD_YEARS)


def validate_period_duration(duration: timedelta, field: str) -> None:
    if duration > MAX_PERIOD_DURATION:
        raise InvalidInputError(
            ErrorCode.PERIOD_TOO_LONG,
            f"duration={duration} exceeds {MAX_PERIOD_DURATION}",
            field=field,
            max_years=MAX_PERIOD_YEARS,
        )
