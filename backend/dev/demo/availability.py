"""A part-time coach, some blocked time and an upcoming closure, all at Riverside."""

from datetime import timedelta

from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.availability import BlockedTime, BranchClosure, StaffAvailability
from app.rules.availability import BusyKind, BusyPeriod, StaffCalendar
from app.rules.hours import DayHours
from app.rules.intervals import Interval
from app.rules.local_time import get_instant
from dev.demo.appointments import FUTURE_DAY_COUNT
from dev.demo.business import DEMO_TIMEZONE, DemoBranch, DemoBusiness

PART_TIME_HOURS = [
    DayHours(weekday=weekday, open_minute=9 * 60, close_minute=15 * 60, breaks=[])
    for weekday in range(1, 7)
]

# Username, days from today, start hour, end hour and reason.
BLOCKED_TIMES = [
    ("priya", 0, 14, 16, "First aid course"),
    ("jonas", 1, 9, 11, "Dentist"),
    ("mia", 2, 16, 18, "Interviews"),
]


async def seed_availability(session: AsyncSession, demo: DemoBusiness) -> None:
    """Also fills `staff_calendars`, so that the demo appointments avoid the unavailable time."""
    for demo_branch in demo.branches.values():
        demo_branch.staff_calendars = {
            employee.id: StaffCalendar(employee.name)
            for employee in demo_branch.home_staff
            if employee.is_bookable
        }
    riverside = demo.branches["Riverside"]
    _seed_part_time_coach(session, demo, riverside)
    _seed_blocked_times(session, demo, riverside)
    # This period is not stored. It keeps one coach free, so that a walk-in can be tried.
    next_hours = Interval(demo.now, demo.now + timedelta(hours=2))
    riverside.staff_calendars[demo.employees["mia"].id].add_period(
        BusyPeriod(BusyKind.BLOCKED_TIME, next_hours)
    )
    _seed_closure(session, demo, riverside)


def _seed_closure(session: AsyncSession, demo: DemoBusiness, demo_branch: DemoBranch) -> None:
    first_date = demo.today + timedelta(days=FUTURE_DAY_COUNT + 1)
    session.add(
        BranchClosure(
            branch_id=demo_branch.branch.id,
            first_date=first_date,
            last_date=first_date + timedelta(days=1),
            reason="New flooring",
        )
    )


def _seed_part_time_coach(
    session: AsyncSession, demo: DemoBusiness, demo_branch: DemoBranch
) -> None:
    employee = demo.employees["theo"]
    staff = demo_branch.staff_calendars[employee.id]
    staff.weekly_hours = PART_TIME_HOURS
    staff.service_ids = [
        service.id for service in demo_branch.services if not service.is_resource_required
    ]
    session.add(
        StaffAvailability(
            branch_id=demo_branch.branch.id,
            employee_id=employee.id,
            weekly_hours=[day.model_dump() for day in staff.weekly_hours],
            service_ids=staff.service_ids,
        )
    )


def _seed_blocked_times(session: AsyncSession, demo: DemoBusiness, demo_branch: DemoBranch) -> None:
    for username, day_offset, start_hour, end_hour, reason in BLOCKED_TIMES:
        local_date = demo.today + timedelta(days=day_offset)
        blocked_time = BlockedTime(
            branch_id=demo_branch.branch.id,
            staff_id=demo.employees[username].id,
            start_at=get_instant(local_date, start_hour * 60, DEMO_TIMEZONE),
            end_at=get_instant(local_date, end_hour * 60, DEMO_TIMEZONE),
            reason=reason,
        )
        session.add(blocked_time)
        interval = Interval(blocked_time.start_at, blocked_time.end_at)
        staff = demo_branch.staff_calendars[blocked_time.staff_id]
        staff.add_period(BusyPeriod(BusyKind.BLOCKED_TIME, interval))
