"""When an appointment can be checked in."""

from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from app.errors import ConflictError, ErrorCode, ErrorParam
from app.rules.appointment_status import AppointmentStatus
from app.rules.intervals import Interval
from app.rules.local_time import format_local_time, get_local_date

CHECK_IN_LEAD_TIME = timedelta(minutes=60)

REFUSAL_CODES = {
    AppointmentStatus.CANCELLED: ErrorCode.CHECK_IN_CANCELLED,
    AppointmentStatus.NO_SHOW: ErrorCode.CHECK_IN_NO_SHOW,
    AppointmentStatus.CHECKED_IN: ErrorCode.ALREADY_CHECKED_IN,
    AppointmentStatus.COMPLETED: ErrorCode.ALREADY_CHECKED_IN,
}


def validate_check_in(
    status: AppointmentStatus, interval: Interval, now: datetime, timezone: ZoneInfo
) -> None:
    if status != AppointmentStatus.BOOKED:
        raise ConflictError(REFUSAL_CODES[status], f"cannot check in with status={status}")

    opens_at = interval.start - CHECK_IN_LEAD_TIME
    if now < opens_at:
        raise ConflictError(
            ErrorCode.CHECK_IN_TOO_EARLY,
            f"now={now} is before opens_at={opens_at}",
            **_build_time_params(opens_at, timezone),
        )
    if now >= interval.end:
        raise ConflictError(
            ErrorCode.CHECK_IN_TOO_LATE,
            f"now={now} is not before end_at={interval.end}",
            **_build_time_params(interval.end, timezone),
        )


def _build_time_params(instant: datetime, timezone: ZoneInfo) -> dict[str, ErrorParam]:
    return {
        "date": get_local_date(instant, timezone).isoformat(),
        "time": format_local_time(instant, timezone),
    }
