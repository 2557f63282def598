"""The kinds of notification, and when the day's summary is due."""

from datetime import date, datetime, timedelta
from enum import StrEnum, auto
from zoneinfo import ZoneInfo

from app.rules.local_time import get_instant, get_local_date, get_weekday
from app.rules.permissions import Module, Permission

# A summary that an outage delayed for longer than this is dropped.
MAX_SUMMARY_DELAY = timedelta(hours=6)

# Values for a kind's text. The one named `date` is an ISO date, which each language formats.
NotificationParams = dict[str, str | int]


class NotificationKind(StrEnum):
    APPOINTMENT_BOOKED = auto()
    APPOINTMENT_BOOKED_BY_VISITOR = auto()
    APPOINTMENT_BATCH_BOOKED = auto()
    APPOINTMENT_MOVED = auto()
    APPOINTMENT_REASSIGNED = auto()
    APPOINTMENT_CANCELLED = auto()
    APPOINTMENT_RESTORED = auto()
    APPOINTMENT_CHECKED_IN = auto()
    DAY_SUMMARY = auto()


OWN_APPOINTMENTS = (Module.APPOINTMENTS, Permission.APPOINTMENTS_OWN)

# The module that must be enabled, and the permission that every recipient must hold, if any.
KIND_REQUIREMENTS: dict[NotificationKind, tuple[Module, Permission | None]] = {
    NotificationKind.APPOINTMENT_BOOKED: OWN_APPOINTMENTS,
    NotificationKind.APPOINTMENT_BOOKED_BY_VISITOR: OWN_APPOINTMENTS,
    NotificationKind.APPOINTMENT_BATCH_BOOKED: OWN_APPOINTMENTS,
    NotificationKind.APPOINTMENT_MOVED: OWN_APPOINTMENTS,
    NotificationKind.APPOINTMENT_REASSIGNED: OWN_APPOINTMENTS,
    NotificationKind.APPOINTMENT_CANCELLED: OWN_APPOINTMENTS,
    NotificationKind.APPOINTMENT_RESTORED: OWN_APPOINTMENTS,
    NotificationKind.APPOINTMENT_CHECKED_IN: OWN_APPOINTMENTS,
    NotificationKind.DAY_SUMMARY: (Module.APPOINTMENTS, None),
}


class LinkTarget(StrEnum):
    """What a notification opens. The app maps each to a screen."""

    APPOINTMENT = auto()
    SCHEDULE = auto()


class DevicePlatform(StrEnum):
    IOS = auto()
    ANDROID = auto()


def find_due_summary_date(
    weekday: int, close_minute: int, timezone: ZoneInfo, now: datetime
) -> date | None:
    """Return the local date on `weekday` whose closing time has just passed, if there is one."""
    today = get_local_date(now, timezone)
    latest_date = today - timedelta(days=(get_weekday(today) - weekday) % 7)
    close_at = get_instant(latest_date, close_minute, timezone)
    return latest_date if close_at <= now < close_at + MAX_SUMMARY_DELAY else None
