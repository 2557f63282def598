from dataclasses import replace
from datetime import date, timedelta

from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.appointments import Appointment
from app.rules.appointment_status import AppointmentSource, AppointmentStatus
from app.rules.availability import BranchCalendar, ResourceCalendar
from app.rules.conflicts import assign_resource, find_conflict
from app.rules.intervals import Interval
from app.rules.local_time import get_instant
from app.rules.slots import build_booking
from dev.demo.business import DEMO_TIMEZONE, DemoBranch, DemoBusiness

PAST_DAY_COUNT = 70
FUTURE_DAY_COUNT = 14
NOTES = ["", "", "", "", "Left knee is still sore.", "Prefers a quiet session."]


async def seed_appointments(session: AsyncSession, demo: DemoBusiness) -> None:
    for demo_branch in demo.branches.values():
        for day_offset in range(-PAST_DAY_COUNT, FUTURE_DAY_COUNT + 1):
            local_date = demo.today + timedelta(days=day_offset)
            attempt_count = _get_attempt_count(demo, day_offset)
            demo_branch.appointments += _book_day(demo, demo_branch, local_date, attempt_count)
        session.add_all(demo_branch.appointments)


def _get_attempt_count(demo: DemoBusiness, day_offset: int) -> int:
    """Make today the busiest day, and the days ahead less and less booked."""
    if day_offset < 0:
        return demo.random.randint(2, 6)
    return max(2, 16 // (day_offset + 1))


def _book_day(
    demo: DemoBusiness, demo_branch: DemoBranch, local_date: date, attempt_count: int
) -> list[Appointment]:
    """Try random bookings for each coach, and keep those that the conflict rule accepts."""
    random = demo.random
    calendar = build_empty_calendar(demo_branch)
    services = [service for service in demo_branch.services if service.class_capacity is None]
    appointments = []
    for staff_id in calendar.staff:
        regulars = [customer for customer in demo_branch.customers if customer.coach_id == staff_id]
        for customer in random.sample(regulars, attempt_count):
            service = random.choice(services)
            start_at = get_instant(local_date, random.randrange(9, 18) * 60, DEMO_TIMEZONE)
            booking = assign_resource(calendar, build_booking(service, staff_id, start_at))
            if find_conflict(calendar, booking):
                continue
            calendar.add_booking(booking)
            is_visitor = random.random() < 0.2
            appointments.append(
                Appointment(
                    branch_id=demo_branch.branch.id,
                    customer_id=customer.id,
                    service_id=service.id,
                    staff_id=staff_id,
                    resource_id=booking.resource_id,
                    start_at=start_at,
                    end_at=booking.interval.end,
                    status=choose_status(demo, booking.interval),
                    source=AppointmentSource.VISITOR if is_visitor else AppointmentSource.STAFF,
                    price=service.price,
                    notes=random.choice(NOTES),
                    created_by_id=None if is_visitor else staff_id,
                    created_at=min(start_at, demo.now) - timedelta(days=5),
                )
            )
    return appointments


def build_empty_calendar(demo_branch: DemoBranch) -> BranchCalendar:
    return BranchCalendar(
        timezone=DEMO_TIMEZONE,
        weekly_hours=demo_branch.weekly_hours,
        staff={
            staff_id: replace(staff, busy_periods=list(staff.busy_periods))
            for staff_id, staff in demo_branch.staff_calendars.items()
        },
        resources={
            resource.id: ResourceCalendar(resource.name, resource.capacity)
            for resource in demo_branch.resources
        },
    )


def choose_status(demo: DemoBusiness, interval: Interval) -> AppointmentStatus:
    if interval.start > demo.now:
        return AppointmentStatus.BOOKED
    if interval.end > demo.now:
        return AppointmentStatus.CHECKED_IN
    outcomes = [AppointmentStatus.COMPLETED, AppointmentStatus.NO_SHOW, AppointmentStatus.CANCELLED]
    return demo.random.choices(outcomes, weights=[88, 6, 6])[0]
