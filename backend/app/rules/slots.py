"""Open slots: start times cut from the open intervals, then put to the conflict rule."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from typing import Protocol
from uuid import UUID

from app.rules.availability import Booking, BranchCalendar
from app.rules.conflicts import assign_resource, find_conflict
from app.rules.hours import get_open_intervals
from app.rules.intervals import Interval


class BookableService(Protocol):
    id: UUID
    duration_minutes: int
    is_resource_required: bool


@dataclass(frozen=True)
class OpenSlot:
    start_at: datetime
    bookings: list[Booking]


def build_booking(
    service: BookableService, staff_id: UUID, start_at: datetime, resource_id: UUID | None = None
) -> Booking:
    return Booking(
        interval=Interval(start_at, start_at + timedelta(minutes=service.duration_minutes)),
        service_id=service.id,
        staff_id=staff_id,
        resource_id=resource_id,
        is_resource_required=service.is_resource_required,
    )


def find_free_bookings(
    calendar: BranchCalendar,
    service: BookableService,
    start_at: datetime,
    resource_id: UUID | None = None,
) -> list[Booking]:
    """Return one conflict-free booking for each staff member who is free at `start_at`."""
    candidates = (
        assign_resource(calendar, build_booking(service, staff_id, start_at, resource_id))
        for staff_id in calendar.staff
    )
    return [booking for booking in candidates if find_conflict(calendar, booking) is None]


def find_open_slots(
    calendar: BranchCalendar,
    service: BookableService,
    local_date: date,
    slot_interval: timedelta,
    resource_id: UUID | None = None,
) -> list[OpenSlot]:
    slots = []
    for open_interval in get_open_intervals(calendar.weekly_hours, local_date, calendar.timezone):
        start_at = open_interval.start
        while start_at < open_interval.end:
            if bookings := find_free_bookings(calendar, service, start_at, resource_id):
                slots.append(OpenSlot(start_at, bookings))
            start_at += slot_interval
    return slots
