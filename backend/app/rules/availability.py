"""The facts that decide whether a time can be booked."""

from dataclasses import dataclass, field
from datetime import date
from enum import StrEnum, auto
from uuid import UUID
from zoneinfo import ZoneInfo

from app.rules.hours import DayHours, OpenDay, find_open_day, list_open_intervals
from app.rules.intervals import Interval, subtract_intervals
from app.rules.local_time import get_day_interval


class BusyKind(StrEnum):
    """Where periods overlap, a conflict names the kind that is listed first.

    A class session counts as one appointment.
    """

    BRANCH_CLOSURE = auto()
    NOT_WORKING = auto()
    BLOCKED_TIME = auto()
    LEAVE = auto()
    APPOINTMENT = auto()
    OTHER_BRANCH_APPOINTMENT = auto()


BUSY_KIND_RANKS = {kind: rank for rank, kind in enumerate(BusyKind)}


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
    last_day: date | None = None
    busy_periods: list[BusyPeriod] = field(default_factory=list)
    _period_cache: dict[date, list[BusyPeriod]] = field(default_factory=dict, init=False)

    def list_day_periods(self, local_date: date, timezone: ZoneInfo) -> list[BusyPeriod]:
        """Return the busy and non-working periods of `local_date`, in `BusyKind` order."""
        if local_date not in self._period_cache:
            day = get_day_interval(local_date, timezone)
            periods = [period for period in self.busy_periods if period.interval.overlaps(day)]
            periods += [
                BusyPeriod(BusyKind.NOT_WORKING, interval)
                for interval in list_non_working_intervals(
                    self.weekly_hours, self.last_day, local_date, timezone
                )
            ]
            periods.sort(key=lambda period: BUSY_KIND_RANKS[period.kind])
            self._period_cache[local_date] = periods
        return self._period_cache[local_date]

    def add_period(self, period: BusyPeriod) -> None:
        self.busy_periods.append(period)
        self._period_cache.clear()


@dataclass
class ResourceCalendar:
    name: str
    capacity: int
    is_archived: bool = False
    used_intervals: list[Interval] = field(default_factory=list)


@dataclass(frozen=True, slots=True)
class Booking:
    """The time, staff member and resource that an appointment or a class would occupy."""

    interval: Interval
    service_id: UUID
    staff_id: UUID
    resource_id: UUID | None
    is_resource_required: bool


@dataclass
class BranchCalendar:
    """A branch's hours, bookable staff and resources, with their busy times in some date range.

    A date is computed once and cached. After the first conflict check, change the calendar through
    `add_booking` only.
    """

    timezone: ZoneInfo
    weekly_hours: list[DayHours]
    staff: dict[UUID, StaffCalendar]
    resources: dict[UUID, ResourceCalendar] = field(default_factory=dict)
    closures: list[Interval] = field(default_factory=list)
    _day_cache: dict[date, OpenDay | None] = field(default_factory=dict, init=False)

    def find_open_day(self, local_date: date) -> OpenDay | None:
        if local_date not in self._day_cache:
            self._day_cache[local_date] = find_open_day(
                self.weekly_hours, local_date, self.timezone
            )
        return self._day_cache[local_date]

    def add_booking(self, booking: Booking) -> None:
        self.staff[booking.staff_id].add_period(BusyPeriod(BusyKind.APPOINTMENT, booking.interval))
        if booking.resource_id is not None:
            self.resources[booking.resource_id].used_intervals.append(booking.interval)


def list_non_working_intervals(
    weekly_hours: list[DayHours] | None, last_day: date | None, local_date: date, timezone: ZoneInfo
) -> list[Interval]:
    """Return the parts of `local_date` outside an employee's `weekly_hours` or after `last_day`."""
    if last_day is not None and local_date > last_day:
        return [get_day_interval(local_date, timezone)]
    if weekly_hours is None:
        return []
    return subtract_intervals(
        get_day_interval(local_date, timezone),
        list_open_intervals(weekly_hours, local_date, timezone),
    )
