"""Requests in every status, and punches from the start of the month before last."""

from collections.abc import Iterator
from datetime import date, timedelta
from typing import Any

from sqlalchemy import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.attendance import AttendanceRequest, Punch
from app.models.base import generate_id
from app.models.organization import Employee
from app.rules.attendance_requests import RequestKind, RequestStatus
from app.rules.availability import BusyKind, BusyPeriod
from app.rules.languages import Language
from app.rules.local_time import get_day_interval, get_instant, get_weekday
from app.rules.punches import SLOT_KINDS, PunchKind
from app.rules.translation import get_text
from app.services.attendance.leave_types import DEFAULT_PAID_PERCENTS, build_default_leave_types
from dev.demo.business import DEMO_TIMEZONE, DemoBusiness
from dev.demo.staff import OWNER

WORKING_WEEKDAYS = [1, 2, 3, 4, 5]
# By clock mode, the minute of day of each slot.
SLOT_MINUTES = {4: [535, 720, 778, 1080], 6: [535, 720, 765, 930, 945, 1080]}
OVERTIME_START_MINUTE = 1095

# A day offset counts working days from today.
# Username, day offset, type, status and reason.
LEAVE = [
    ("jonas", -17, "personal", RequestStatus.APPROVED, "Moving house"),
    ("jonas", -6, "annual", RequestStatus.APPROVED, ""),
    ("mia", -19, "sick", RequestStatus.APPROVED, "Flu"),
    ("theo", 3, "annual", RequestStatus.APPROVED, "Sister’s wedding"),
    ("jonas", 5, "annual", RequestStatus.REJECTED, "Long weekend"),
    ("priya", 2, "personal", RequestStatus.PENDING, "Visa appointment"),
    ("carla", 4, "annual", RequestStatus.PENDING, ""),
]
# Username, day offset, minutes, status and reason.
OVERTIME = [
    ("jonas", -20, 180, RequestStatus.APPROVED, "Members’ evening"),
    ("jonas", -14, 120, RequestStatus.APPROVED, "Covered Theo’s class"),
    ("mia", -16, 150, RequestStatus.APPROVED, "Stocktaking"),
    ("dana", -1, 90, RequestStatus.PENDING, "Late delivery"),
]
# Username and day offset of the day whose last punch is missing, with a correction requested.
UNPAIRED_DAY = ("jonas", -2)


def get_month_start(demo: DemoBusiness, months_back: int) -> date:
    first_date = demo.today.replace(day=1)
    for _ in range(months_back):
        first_date = (first_date - timedelta(days=1)).replace(day=1)
    return first_date


async def seed_attendance(session: AsyncSession, demo: DemoBusiness) -> None:
    """Runs before the appointments are seeded, so that they avoid approved leave."""
    brands = {demo_branch.brand.id: demo_branch.brand for demo_branch in demo.branches.values()}
    for brand in brands.values():
        session.add_all(build_default_leave_types(brand))
    requests = [*_build_leave(demo), *_build_overtime(demo), _build_correction(demo)]
    session.add_all(requests)
    await session.flush()

    first_date = get_month_start(demo, months_back=2)
    dates = [first_date + timedelta(days=n) for n in range((demo.today - first_date).days + 1)]
    requests_by_day = {(request.employee_id, request.first_date): request for request in requests}
    punches = [
        punch
        for username, employee in demo.employees.items()
        for day in dates
        if username != OWNER.username
        if day == demo.today or get_weekday(day) in WORKING_WEEKDAYS
        for punch in _build_punches(demo, employee, day, requests_by_day.get((employee.id, day)))
    ]
    await (await session.connection()).execute(insert(Punch), punches)


def _get_working_date(demo: DemoBusiness, day_offset: int) -> date:
    step = timedelta(days=1 if day_offset > 0 else -1)
    day = demo.today
    for _ in range(abs(day_offset)):
        day += step
        while get_weekday(day) not in WORKING_WEEKDAYS:
            day += step
    return day


def _build_request(
    demo: DemoBusiness,
    kind: RequestKind,
    username: str,
    day_offset: int,
    status: RequestStatus,
    reason: str,
) -> AttendanceRequest:
    employee = demo.employees[username]
    day = _get_working_date(demo, day_offset)
    created_at = min(get_instant(day, 21 * 60, DEMO_TIMEZONE), demo.now - timedelta(hours=1))
    request = AttendanceRequest(
        employee_id=employee.id,
        branch_id=employee.home_branch_id,
        kind=kind,
        status=status,
        first_date=day,
        last_date=day,
        reason=reason,
        created_at=created_at,
    )
    if status != RequestStatus.PENDING:
        request.decided_by_id = demo.employees[OWNER.username].id
        request.decided_at = created_at + timedelta(minutes=40)
    return request


def _build_leave(demo: DemoBusiness) -> Iterator[AttendanceRequest]:
    for username, day_offset, leave_type, status, reason in LEAVE:
        request = _build_request(demo, RequestKind.LEAVE, username, day_offset, status, reason)
        interval = get_day_interval(request.first_date, DEMO_TIMEZONE)
        request.start_at, request.end_at = interval.start, interval.end
        name_key = f"defaults.leave_types.{leave_type}"
        request.leave_type_name = get_text(Language.ENGLISH, name_key)
        request.paid_percent = DEFAULT_PAID_PERCENTS[name_key]
        for demo_branch in demo.branches.values():
            calendar = demo_branch.staff_calendars.get(request.employee_id)
            if calendar and status == RequestStatus.APPROVED:
                calendar.add_period(BusyPeriod(BusyKind.LEAVE, interval))
        yield request


def _build_overtime(demo: DemoBusiness) -> Iterator[AttendanceRequest]:
    for username, day_offset, minutes, status, reason in OVERTIME:
        request = _build_request(demo, RequestKind.OVERTIME, username, day_offset, status, reason)
        request.minutes = minutes
        yield request


def _build_correction(demo: DemoBusiness) -> AttendanceRequest:
    request = _build_request(
        demo, RequestKind.CORRECTION, *UNPAIRED_DAY, RequestStatus.PENDING, "Phone battery died"
    )
    request.punch_kind = PunchKind.SLOT4
    request.punched_at = get_instant(request.first_date, 18 * 60, DEMO_TIMEZONE)
    return request


def _build_punches(
    demo: DemoBusiness, employee: Employee, day: date, request: AttendanceRequest | None
) -> list[dict[str, Any]]:
    """Return the rows of one day's punches, which agree with that day's `request`."""
    minutes_by_kind = {
        kind: minute + demo.random.randint(-4, 4)
        for kind, minute in zip(SLOT_KINDS, SLOT_MINUTES[employee.clock_mode], strict=False)
    }
    match request:
        case AttendanceRequest(kind=RequestKind.LEAVE, status=RequestStatus.APPROVED):
            return []
        case AttendanceRequest(kind=RequestKind.OVERTIME, minutes=int(minutes)):
            minutes_by_kind[PunchKind.OT_START] = OVERTIME_START_MINUTE
            minutes_by_kind[PunchKind.OT_END] = OVERTIME_START_MINUTE + minutes + 4
        case AttendanceRequest(kind=RequestKind.CORRECTION):
            del minutes_by_kind[PunchKind.SLOT4]
    return [
        {
            "id": generate_id(),
            "employee_id": employee.id,
            "branch_id": employee.home_branch_id,
            "kind": kind,
            "punched_at": punched_at,
            "work_date": day,
            "received_at": punched_at,
        }
        for kind, minute in minutes_by_kind.items()
        if (punched_at := get_instant(day, minute, DEMO_TIMEZONE)) <= demo.now
    ]
