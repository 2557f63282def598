"""The one decision on scheduling conflicts: for create, edit, move, copy, restore and slots."""

from dataclasses import dataclass, replace
from zoneinfo import ZoneInfo

from app.errors import ConflictError, ErrorCode, ErrorParam
from app.rules.availability import Booking, BranchCalendar, BusyKind, get_non_working_intervals
from app.rules.hours import find_day_hours, get_break_intervals, get_opening_interval
from app.rules.intervals import Interval, count_peak_overlap
from app.rules.local_time import format_local_time, get_local_date

# In order of precedence.
STAFF_CONFLICT_CODES = {
    BusyKind.BLOCKED_TIME: ErrorCode.BLOCKED_TIME,
    BusyKind.LEAVE: ErrorCode.STAFF_ON_LEAVE,
    BusyKind.APPOINTMENT: ErrorCode.STAFF_OVERLAP,
    BusyKind.OTHER_BRANCH_APPOINTMENT: ErrorCode.STAFF_BOOKED_ELSEWHERE,
}


@dataclass(frozen=True, slots=True)
class Conflict:
    """`name` is the staff member's or resource's; `interval` is the period in the way."""

    code: ErrorCode
    name: str | None = None
    interval: Interval | None = None

    def get_params(self, timezone: ZoneInfo) -> dict[str, ErrorParam]:
        params: dict[str, ErrorParam] = {}
        if self.name is not None:
            params["name"] = self.name
        if self.interval is not None:
            params["start_time"] = format_local_time(self.interval.start, timezone)
            params["end_time"] = format_local_time(self.interval.end, timezone)
        return params


def find_conflict(calendar: BranchCalendar, booking: Booking) -> Conflict | None:
    return (
        _find_branch_conflict(calendar, booking.interval)
        or _find_staff_conflict(calendar, booking)
        or _find_resource_conflict(calendar, booking)
    )


def require_no_conflict(calendar: BranchCalendar, booking: Booking) -> None:
    if conflict := find_conflict(calendar, booking):
        raise ConflictError(
            conflict.code,
            f"cannot book staff_id={booking.staff_id} at "
            f"start_at={booking.interval.start.isoformat()}: {conflict.code}",
            **conflict.get_params(calendar.timezone),
        )


def assign_resource(calendar: BranchCalendar, booking: Booking) -> Booking:
    """Give `booking` the first free resource, if it requires one and has none."""
    if booking.resource_id is not None or not booking.is_resource_required:
        return booking
    for resource_id in calendar.resources:
        candidate = replace(booking, resource_id=resource_id)
        if _find_resource_conflict(calendar, candidate) is None:
            return candidate
    return booking


def _find_branch_conflict(calendar: BranchCalendar, interval: Interval) -> Conflict | None:
    timezone = calendar.timezone
    local_date = get_local_date(interval.start, timezone)
    day = find_day_hours(calendar.weekly_hours, local_date)
    if day is None or not get_opening_interval(day, local_date, timezone).contains(interval):
        return Conflict(ErrorCode.OUTSIDE_HOURS)
    for break_interval in get_break_intervals(day, local_date, timezone):
        if break_interval.overlaps(interval):
            return Conflict(ErrorCode.DURING_BREAK, interval=break_interval)
    if any(closure.overlaps(interval) for closure in calendar.closures):
        return Conflict(ErrorCode.BRANCH_CLOSED)
    return None


def _find_staff_conflict(calendar: BranchCalendar, booking: Booking) -> Conflict | None:
    staff = calendar.staff.get(booking.staff_id)
    if staff is None:
        return Conflict(ErrorCode.STAFF_NOT_BOOKABLE)
    if staff.service_ids is not None and booking.service_id not in staff.service_ids:
        return Conflict(ErrorCode.SERVICE_NOT_OFFERED, staff.name)

    local_date = get_local_date(booking.interval.start, calendar.timezone)
    non_working = get_non_working_intervals(staff.weekly_hours, local_date, calendar.timezone)
    if any(interval.overlaps(booking.interval) for interval in non_working):
        return Conflict(ErrorCode.STAFF_NOT_WORKING, staff.name)

    overlapping = [busy for busy in staff.busy_periods if busy.interval.overlaps(booking.interval)]
    for kind, code in STAFF_CONFLICT_CODES.items():
        for period in overlapping:
            if period.kind == kind:
                is_private = kind == BusyKind.OTHER_BRANCH_APPOINTMENT
                return Conflict(code, staff.name, None if is_private else period.interval)
    return None


def _find_resource_conflict(calendar: BranchCalendar, booking: Booking) -> Conflict | None:
    if booking.resource_id is None:
        return Conflict(ErrorCode.RESOURCE_REQUIRED) if booking.is_resource_required else None
    resource = calendar.resources[booking.resource_id]
    if resource.is_archived:
        return Conflict(ErrorCode.RESOURCE_ARCHIVED, resource.name)
    if count_peak_overlap(booking.interval, resource.used_intervals) >= resource.capacity:
        return Conflict(ErrorCode.RESOURCE_AT_CAPACITY, resource.name)
    return None
