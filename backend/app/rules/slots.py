"""Open slots: start times within the open intervals that pass the conflict rule."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from typing import Protocol
from uuid import UUID

from app.rules.availability import Booking, BranchCalendar
from app.rules.conflicts import find_conflict, find_free_resource_id
from app.rules.hours import list_open_intervals
from app.rules.intervals import Interval


class BookableService(Protocol):
    id: UUID
    duration_minutes: int
    is_resource_required: bool


@dataclass(frozen=True)
class OpenSlot:
    start_at: datetime
    bookings: list[Booking]


def get_service_interval(service: BookableService, start_at: datetime) -> Interval:
    return Interval(start_at, start_at + timedelta(minutes=service.duration_minutes))


def build_booking(
    service: BookableService, staff_id: UUID, start_at: datetime, resource_id: UUID | None = None
) -> Booking:
    return Booking(
        interval=get_service_interval(service, start_at),
        service_id=service.id,
        staff_id=staff_id,
        resource_id=resource_id,
        is_resource_required=service.is_resource_required,
    )


def list_free_bookings(
    calendar: BranchCalendar,
    service: BookableService,
    start_at: datetime,
    resource_id: UUID | None = None,
) -> list[Booking]:
    """Return one conflict-free booking for each staff member who is free at `start_at`."""
    return list(iterate_free_bookings(calendar, service, start_at, resource_id))


def iterate_free_bookings(
    calendar: BranchCalendar,
    service: BookableService,
    start_at: datetime,
    resource_id: UUID | None = None,
) -> Iterator[Booking]:
    """Like `list_free_bookings`, for a caller that may stop at the first."""
    interval = get_service_interval(service, start_at)
    if resource_id is None and service.is_resource_required:
        resource_id = find_free_resource_id(calendar, interval)
    for staff_id in calendar.staff:
        booking = Booking(interval, service.id, staff_id, resource_id, service.is_resource_required)
        if find_conflict(calendar, booking) is None:
            yield booking


def list_start_times(
    calendar: BranchCalendar, local_date: date, slot_interval: timedelta
) -> list[datetime]:
    start_times = []
    for open_interval in list_open_intervals(calendar.weekly_hours, local_date, calendar.timezone):
        start_at = open_interval.start
        while start_at < open_interval.end:
            start_times.append(start_at)
            start_at += slot_interval
    return start_times


def build_open_slots(
    calendar: BranchCalendar,
    service: BookableService,
    local_date: date,
    slot_interval: timedelta,
    resource_id: UUID | None = None,
) -> list[OpenSlot]:
    return [
        OpenSlot(start_at, bookings)
        for start_at in list_start_times(calendar, local_date, slot_interval)
        if (bookings := list_free_bookings(calendar, service, start_at, resource_id))
    ]
