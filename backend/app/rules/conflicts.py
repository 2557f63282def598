"""The scheduling conflict rule, shared by create, edit, move, copy, restore and slots."""

from dataclasses import dataclass, replace
from datetime import date
from uuid import UUID
from zoneinfo import ZoneInfo

from app.errors import ConflictError, ErrorCode, ErrorParam
from app.rules.availability import Booking, BranchCalendar, BusyKind, ResourceCalendar
from app.rules.intervals import Interval, count_peak_overlap
from app.rules.local_time import format_local_time, get_local_date

STAFF_CONFLICT_CODES = {
    BusyKind.NOT_WORKING: ErrorCode.STAFF_NOT_WORKING,
    BusyKind.BLOCKED_TIME: ErrorCode.BLOCKED_TIME,
    BusyKind.LEAVE: ErrorCode.STAFF_ON_LEAVE,
    BusyKind.APPOINTMENT: ErrorCode.STAFF_OVERLAP,
    BusyKind.OTHER_BRANCH_APPOINTMENT: ErrorCode.STAFF_BOOKED_ELSEWHERE,
}


@dataclass(frozen=True, slots=True)
class Conflict:
    """`name` is the staff member's or resource's; `interval` is the conflicting period."""

    code: ErrorCode
    name: str | None = None
    interval: Interval | None = None

    def get_params(self, timezone: ZoneInfo) -> dict[str, ErrorParam]:
        params: dict[str, ErrorParam] = {}
        if self.name is not None:
            params["name"] = self.name
        if self.interval is not None:
            params["start_time"] = format_local_time(self.interval.start, timezone)
            end_time = format_local_time(self.interval.end, timezone)
            params["end_time"] = "24:00" if end_time == "00:00" else end_time
        return params


def find_conflict(calendar: BranchCalendar, booking: Booking) -> Conflict | None:
    local_date = get_local_date(booking.interval.start, calendar.timezone)
    return (
        _find_branch_conflict(calendar, booking.interval, local_date)
        or _find_staff_conflict(calendar, booking, local_date)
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
    return replace(booking, resource_id=find_free_resource_id(calendar, booking.interval))


def find_free_resource_id(calendar: BranchCalendar, interval: Interval) -> UUID | None:
    for resource_id, resource in calendar.resources.items():
        if _find_usage_conflict(resource, interval) is None:
            return resource_id
    return None


def _find_branch_conflict(
    calendar: BranchCalendar, interval: Interval, local_date: date
) -> Conflict | None:
    day = calendar.find_open_day(local_date)
    if day is None or not day.opening_interval.contains(interval):
        return Conflict(ErrorCode.OUTSIDE_HOURS)
    for break_interval in day.break_intervals:
        if break_interval.overlaps(interval):
            return Conflict(ErrorCode.DURING_BREAK, interval=break_interval)
    for closure in calendar.closures:
        if closure.overlaps(interval):
            return Conflict(ErrorCode.BRANCH_CLOSED)
    return None


def _find_staff_conflict(
    calendar: BranchCalendar, booking: Booking, local_date: date
) -> Conflict | None:
    """`booking` lies within the branch's hours, so only the periods of `local_date` can overlap."""
    staff = calendar.staff.get(booking.staff_id)
    if staff is None:
        return Conflict(ErrorCode.STAFF_NOT_BOOKABLE)
    if staff.service_ids is not None and booking.service_id not in staff.service_ids:
        return Conflict(ErrorCode.SERVICE_NOT_OFFERED, staff.name)
    for period in staff.list_day_periods(local_date, calendar.timezone):
        if period.interval.overlaps(booking.interval):
            is_private = period.kind == BusyKind.OTHER_BRANCH_APPOINTMENT
            code = STAFF_CONFLICT_CODES[period.kind]
            return Conflict(code, staff.name, None if is_private else period.interval)
    return None


def _find_resource_conflict(calendar: BranchCalendar, booking: Booking) -> Conflict | None:
    if booking.resource_id is None:
        return Conflict(ErrorCode.RESOURCE_REQUIRED) if booking.is_resource_required else None
    return _find_usage_conflict(calendar.resources[booking.resource_id], booking.interval)


def _find_usage_conflict(resource: ResourceCalendar, interval: Interval) -> Conflict | None:
    if resource.is_archived:
        return Conflict(ErrorCode.RESOURCE_ARCHIVED, resource.name)
    if count_peak_overlap(interval, resource.used_intervals) >= resource.capacity:
        return Conflict(ErrorCode.RESOURCE_AT_CAPACITY, resource.name)
    return None
