"""A suspension makes a program unusable on a range of dates, and defers its expiry by as many."""

from datetime import date, timedelta
from typing import Protocol

from app.errors import ConflictError, ErrorCode, InvalidInputError

MAX_SUSPENSION_DURATION = timedelta(days=366)


class Suspendable(Protocol):
    """The dates are those of the latest suspension. Both are included, or both are None."""

    suspension_first_date: date | None
    suspension_last_date: date | None


def calculate_duration(first_date: date, last_date: date) -> timedelta:
    return last_date - first_date + timedelta(days=1)


def calculate_remaining_duration(balance: Suspendable, today: date) -> timedelta:
    """Return the suspended days from `today` on, which is zero once the suspension is over."""
    first_date, last_date = balance.suspension_first_date, balance.suspension_last_date
    if first_date is None or last_date is None or last_date < today:
        return timedelta(0)
    return calculate_duration(max(first_date, today), last_date)


def is_suspended_on(balance: Suspendable, local_date: date) -> bool:
    first_date, last_date = balance.suspension_first_date, balance.suspension_last_date
    if first_date is None or last_date is None:
        return False
    return first_date <= local_date <= last_date


def build_suspended_error(balance: Suspendable) -> ConflictError:
    first_date, last_date = str(balance.suspension_first_date), str(balance.suspension_last_date)
    return ConflictError(
        ErrorCode.PROGRAM_SUSPENDED,
        f"program is suspended from first_date={first_date} to last_date={last_date}",
        first_date=first_date,
        last_date=last_date,
    )


def validate_suspension_dates(
    first_date: date, last_date: date, *, today: date, expires_on: date
) -> None:
    if last_date < first_date:
        raise InvalidInputError(
            ErrorCode.PERIOD_END_BEFORE_START,
            f"last_date={last_date} is before first_date={first_date}",
        )
    if not today <= first_date <= expires_on:
        raise InvalidInputError(
            ErrorCode.SUSPENSION_START_OUT_OF_RANGE,
            f"first_date={first_date} is outside today={today} to expires_on={expires_on}",
            expires_on=expires_on.isoformat(),
        )
    if calculate_duration(first_date, last_date) > MAX_SUSPENSION_DURATION:
        raise InvalidInputError(
            ErrorCode.SUSPENSION_TOO_LONG,
            f"first_date={first_date} to last_date={last_date} exceeds {MAX_SUSPENSION_DURATION}",
        )
