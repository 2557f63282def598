"""The kinds of notification, and when the day's summary is due."""

from datetime import date, datetime, timedelta
from enum import StrEnum, auto
from zoneinfo import ZoneInfo

from app.rules.local_time import get_instant, get_local_date, get_weekday
from app.rules.permissions import Module, Permission

# A summary that an outage delayed for longer than this is dropped.
MAX_SUMMARY_DELAY = timedelta(hours=6)

# Values for a kind's text. Each language formats `date` (YYYY-MM-DD) and `month` (YYYY-MM).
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
    CLASS_SCHEDULED = auto()
    CLASS_MOVED = auto()
    CLASS_REASSIGNED = auto()
    CLASS_CANCELLED = auto()
    DAY_SUMMARY = auto()
    LEAVE_REQUESTED = auto()
    OVERTIME_REQUESTED = auto()
    CORRECTION_REQUESTED = auto()
    REQUEST_APPROVED = auto()
    REQUEST_REJECTED = auto()
    REQUEST_CANCELLED = auto()
    SETTLEMENT_READY = auto()
    MESSAGE_FAILED = auto()


OWN_APPOINTMENTS = (Module.APPOINTMENTS, Permission.APPOINTMENTS_OWN)
APPROVALS = (Module.ATTENDANCE, Permission.REQUESTS_APPROVE)
OWN_REQUESTS = (Module.ATTENDANCE, Permission.REQUESTS_OWN)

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
    NotificationKind.CLASS_SCHEDULED: OWN_APPOINTMENTS,
    NotificationKind.CLASS_MOVED: OWN_APPOINTMENTS,
    NotificationKind.CLASS_REASSIGNED: OWN_APPOINTMENTS,
    NotificationKind.CLASS_CANCELLED: OWN_APPOINTMENTS,
    NotificationKind.DAY_SUMMARY: (Module.APPOINTMENTS, None),
    NotificationKind.LEAVE_REQUESTED: APPROVALS,
    NotificationKind.OVERTIME_REQUESTED: APPROVALS,
    NotificationKind.CORRECTION_REQUESTED: APPROVALS,
    NotificationKind.REQUEST_APPROVED: OWN_REQUESTS,
    NotificationKind.REQUEST_REJECTED: OWN_REQUESTS,
    NotificationKind.REQUEST_CANCELLED: OWN_REQUESTS,
    NotificationKind.SETTLEMENT_READY: (Module.PAYROLL, Permission.PAYSLIPS_OWN),
    NotificationKind.MESSAGE_FAILED: (Module.MESSAGING, Permission.MESSAGES_SEND),
}


class LinkTarget(StrEnum):
    """What a notification opens. The app maps each to a screen."""

    APPOINTMENT = auto()
    CLASS_SESSION = auto()
    SCHEDULE = auto()
    ATTENDANCE_REQUEST = auto()
    PAYSLIP = auto()
    MESSAGE = auto()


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
