"""The appointment list and the month calendar, with their staff and status filters."""

from calendar import monthrange
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, Date, bindparam, cast, exists, func, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.appointments import Appointment
from app.models.organization import Employee
from app.rules.appointment_status import AppointmentStatus
from app.rules.hours import find_day_hours
from app.rules.local_time import get_date_range_interval, get_day_interval
from app.schemas.appointments import AppointmentSummary
from app.schemas.common import Instant, Page
from app.schemas.schedule import AppointmentListQuery, MonthDay, MonthScheduleQuery, ScheduleFilter
from app.services.appointments.closures import list_closures
from app.services.appointments.reads import (
    SUMMARY_QUERY,
    build_appointment_scope,
    build_start_filter,
)
from app.services.catalog.service_items import load_service
from app.services.context import BranchAccess
from app.services.organization.business_hours import load_weekly_hours
from app.services.organization.employees import build_branch_staff_filter
from app.services.pagination import SortKey, fetch_page
from app.services.queries import fetch_rows, load_entities

START_SORT_KEY = SortKey([col(Appointment.start_at), col(Appointment.id)], tuple[Instant, UUID])

LOCAL_START = func.timezone(bindparam("timezone"), col(Appointment.start_at))
DAILY_COUNTS_QUERY = select(
    cast(LOCAL_START, Date).label("local_date"), func.count().label("appointment_count")
).group_by("local_date")


async def list_appointments(
    session: AsyncSession, access: BranchAccess, query: AppointmentListQuery
) -> Page[AppointmentSummary]:
    start_at = col(Appointment.start_at)
    conditions = await _build_conditions(session, access, query)
    conditions.append(start_at >= get_day_interval(query.first_date, access.timezone).start)
    if query.last_date is not None:
        conditions.append(start_at < get_day_interval(query.last_date, access.timezone).end)
    if query.source is not None:
        conditions.append(col(Appointment.source) == query.source)
    if query.service_id is not None:
        service = await load_service(session, access, query.service_id)
        conditions.append(col(Appointment.service_id) == service.id)
    statement = SUMMARY_QUERY.where(*conditions)
    return await fetch_page(session, AppointmentSummary, statement, START_SORT_KEY, query)


async def get_month_schedule(
    session: AsyncSession, access: BranchAccess, query: MonthScheduleQuery
) -> list[MonthDay]:
    _, day_count = monthrange(query.date.year, query.date.month)
    dates = [query.date.replace(day=day) for day in range(1, day_count + 1)]
    counts = await _count_by_date(session, access, query, dates[0], dates[-1])
    weekly_hours = await load_weekly_hours(session, access.branch_id)
    closures = await list_closures(session, access.branch_id, dates[0])

    def is_closed(local_date: date) -> bool:
        return find_day_hours(weekly_hours, local_date) is None or any(
            closure.first_date <= local_date <= closure.last_date for closure in closures
        )

    return [
        MonthDay(
            date=local_date,
            appointment_count=counts.get(local_date, 0),
            is_closed=is_closed(local_date),
        )
        for local_date in dates
    ]


async def _count_by_date(
    session: AsyncSession,
    access: BranchAccess,
    schedule_filter: ScheduleFilter,
    first_date: date,
    last_date: date,
) -> dict[date, int]:
    interval = get_date_range_interval(first_date, last_date, access.timezone)
    conditions = await _build_conditions(session, access, schedule_filter)
    if not schedule_filter.statuses:
        conditions.append(col(Appointment.status) != AppointmentStatus.CANCELLED)
    statement = DAILY_COUNTS_QUERY.where(build_start_filter(interval), *conditions)
    rows = await fetch_rows(session, statement, {"timezone": access.timezone.key})
    return {row.local_date: row.appointment_count for row in rows}


async def _build_conditions(
    session: AsyncSession, access: BranchAccess, schedule_filter: ScheduleFilter
) -> list[ColumnElement[bool]]:
    conditions = [build_appointment_scope(access)]
    if schedule_filter.staff_ids:
        # A report also names staff who no longer hold a role at the branch.
        has_appointment = exists().where(
            col(Appointment.staff_id) == Employee.id, col(Appointment.branch_id) == access.branch_id
        )
        is_at_branch = build_branch_staff_filter(access.branch_id) | has_appointment
        staff = await load_entities(session, Employee, schedule_filter.staff_ids, is_at_branch)
        conditions.append(col(Appointment.staff_id).in_(list(staff)))
    if schedule_filter.statuses:
        conditions.append(col(Appointment.status).in_(schedule_filter.statuses))
    return conditions
