"""The facts that decide whether a time can be booked."""

from dataclasses import dataclass, field
from datetime import date
from enum import StrEnum, auto
from uuid import UUID
from zoneinfo import ZoneInfo

from app.rules.hours import DayHours, get_open_intervals
from app.rules.intervals import Interval, subtract_intervals
from app.rules.local_time import get_day_interval


class BusyKind(StrEnum):
    BRANCH_CLOSURE = auto()
    NOT_WORKING = auto()
    BLOCKED_TIME = auto()
    LEAVE = auto()
    APPOINTMENT = auto()
    OTHER_BRANCH_APPOINTMENT = auto()


@dataclass(frozen=True, slots=True)
class BusyPeriod:
    kind: BusyKind
    interval: Interval


@dataclass
class StaffCalendar:
    """`weekly_hours=None` means the branch's hours; `service_ids=None` means every service."""

    name: str
    weekly_hours: list[DayHours] | None = None
    service_ids: list[UUID] | None = None
    busy_periods: list[BusyPeriod] = field(default_factory=list)


@dataclass
class ResourceCalendar:
    name: str
    capacity: int
    is_archived: bool = False
    used_intervals: list[Interval] = field(default_factory=list)


@dataclass(frozen=True, slots=True)
class Booking:
    """The time, staff member and resource that an appointment would occupy."""

    interval: Interval
    service_id: UUID
    staff_id: UUID
    resource_id: UUID | None
    is_resource_required: bool


@dataclass
class BranchCalendar:
    """A branch's hours, bookable staff and resources, with their busy times in some date range."""

    timezone: ZoneInfo
    weekly_hours: list[DayHours]
    staff: dict[UUID, StaffCalendar]
    resources: dict[UUID, ResourceCalendar] = field(default_factory=dict)
    closures: list[Interval] = field(default_factory=list)

    def add_booking(self, booking: Booking) -> None:
        period = BusyPeriod(BusyKind.APPOINTMENT, booking.interval)
        self.staff[booking.staff_id].busy_periods.append(period)
        if booking.resource_id is not None:
            self.resources[booking.resource_id].used_intervals.append(booking.interval)


def get_non_working_intervals(
    weekly_hours: list[DayHours] | None, local_date: date, timezone: ZoneInfo
) -> list[Interval]:
    """Return the parts of `local_date` outside an employee's own `weekly_hours`."""
    if weekly_hours is None:
        return []
    return subtract_intervals(
        get_day_interval(local_date, timezone),
        get_open_intervals(weekly_hours, local_date, timezone),
    )
