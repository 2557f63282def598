"""The schedule's lists and the month calendar, with their staff and status filters."""

from datetime import date
from operator import attrgetter
from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.appointments import Appointment
from app.models.classes import ClassSession
from app.models.organization import Employee
from app.rules.appointment_status import AppointmentStatus
from app.rules.hours import find_day_hours
from app.rules.intervals import Interval
from app.rules.local_time import get_date_range_interval, get_month, list_month_dates
from app.schemas.appointments import AppointmentSummary
from app.schemas.classes import ClassSessionSummary
from app.schemas.common import Instant, Page
from app.schemas.schedule import (
    AppointmentListQuery,
    MonthDay,
    MonthScheduleQuery,
    ScheduleEntryPage,
    ScheduleFilter,
    ScheduleListQuery,
)
from app.services.appointments.closures import list_closures
from app.services.appointments.reads import (
    EARLIEST_START_FIRST,
    IS_INDIVIDUAL,
    SUMMARY_QUERY,
    build_start_filter,
)
from app.services.appointments.scope import ScheduledModel, build_schedule_scope
from app.services.catalog.service_items import load_service
from app.services.classes.reads import CLASS_SUMMARY_QUERY, IS_SESSION_SEAT
from app.services.context import BranchAccess
from app.services.organization.business_hours import load_weekly_hours
from app.services.organization.employees import build_branch_staff_filter
from app.services.pagination import SortKey, fetch_page
from app.services.queries import build_date_filters, build_local_date, fetch_rows, load_entities

EARLIEST_CLASS_FIRST = SortKey(
    [col(ClassSession.start_at), col(ClassSession.id)], tuple[Instant, UUID]
)

CANCELLED_FILTERS: dict[ScheduledModel, ColumnElement[bool]] = {
    Appointment: col(Appointment.status) == AppointmentStatus.CANCELLED,
    ClassSession: col(ClassSession.is_cancelled).is_(True),
}


async def list_appointments(
    session: AsyncSession, access: BranchAccess, query: AppointmentListQuery
) -> Page[AppointmentSummary]:
    """Includes seats, as the reports do."""
    await _validate_staff_ids(session, access, query)
    conditions = _build_list_filters(access, Appointment, query)
    if query.source is not None:
        conditions.append(col(Appointment.source) == query.source)
    if query.service_id is not None:
        service = await load_service(session, access, query.service_id)
        conditions.append(col(Appointment.service_id) == service.id)
    statement = SUMMARY_QUERY.where(*conditions)
    return await fetch_page(session, AppointmentSummary, statement, EARLIEST_START_FIRST, query)


async def list_schedule_entries(
    session: AsyncSession, access: BranchAccess, query: ScheduleListQuery
) -> ScheduleEntryPage:
    """Merge one page of each table. Both sort by `(start_at, id)`, so they share a cursor."""
    await _validate_staff_ids(session, access, query)
    statement = SUMMARY_QUERY.where(IS_INDIVIDUAL, *_build_list_filters(access, Appointment, query))
    appointments = await fetch_page(
        session, AppointmentSummary, statement, EARLIEST_START_FIRST, query
    )
    statement = CLASS_SUMMARY_QUERY.where(*_build_list_filters(access, ClassSession, query))
    classes = await fetch_page(session, ClassSessionSummary, statement, EARLIEST_CLASS_FIRST, query)

    get_sort_values = attrgetter("start_at", "id")
    entries: list[AppointmentSummary | ClassSessionSummary] = [*appointments.items, *classes.items]
    entries.sort(key=get_sort_values)
    page = ScheduleEntryPage(items=entries[: query.limit], next_cursor=None)
    if len(entries) > query.limit or appointments.next_cursor or classes.next_cursor:
        page.next_cursor = EARLIEST_START_FIRST.encode_cursor(get_sort_values(page.items[-1]))
    return page


async def get_month_schedule(
    session: AsyncSession, access: BranchAccess, query: MonthScheduleQuery
) -> list[MonthDay]:
    await _validate_staff_ids(session, access, query)
    dates = list_month_dates(get_month(query.date))
    month = get_date_range_interval(dates[0], dates[-1], access.timezone)
    appointment_counts = await _count_by_date(session, access, Appointment, query, month)
    class_counts = await _count_by_date(session, access, ClassSession, query, month)
    weekly_hours = await load_weekly_hours(session, access.branch_id)
    closures = await list_closures(session, access.branch_id, dates[0])

    def is_closed(local_date: date) -> bool:
        return find_day_hours(weekly_hours, local_date) is None or any(
            closure.first_date <= local_date <= closure.last_date for closure in closures
        )

    return [
        MonthDay(
            date=local_date,
            appointment_count=appointment_counts.get(local_date, 0),
            class_count=class_counts.get(local_date, 0),
            is_closed=is_closed(local_date),
        )
        for local_date in dates
    ]


async def _count_by_date(
    session: AsyncSession,
    access: BranchAccess,
    model: ScheduledModel,
    schedule_filter: ScheduleFilter,
    interval: Interval,
) -> dict[date, int]:
    conditions = _build_filters(access, model, schedule_filter)
    if model is Appointment:
        conditions.append(IS_INDIVIDUAL)
    if not schedule_filter.statuses:
        conditions.append(~CANCELLED_FILTERS[model])
    local_date = build_local_date(col(model.start_at), access.timezone.key)
    statement = (
        select(local_date.label("local_date"), func.count().label("row_count"))
        .where(build_start_filter(interval, model), *conditions)
        .group_by("local_date")
    )
    return {row.local_date: row.row_count for row in await fetch_rows(session, statement)}


async def _validate_staff_ids(
    session: AsyncSession, access: BranchAccess, schedule_filter: ScheduleFilter
) -> None:
    if schedule_filter.staff_ids:
        # A report also names staff who no longer hold a role at the branch.
        has_appointment = exists().where(
            col(Appointment.staff_id) == Employee.id, col(Appointment.branch_id) == access.branch_id
        )
        is_at_branch = build_branch_staff_filter(access.branch_id) | has_appointment
        await load_entities(session, Employee, schedule_filter.staff_ids, is_at_branch)


def _build_list_filters(
    access: BranchAccess, model: ScheduledModel, query: ScheduleListQuery
) -> list[ColumnElement[bool]]:
    return _build_filters(access, model, query) + build_date_filters(
        col(model.start_at), query.first_date, query.last_date, access.timezone
    )


def _build_filters(
    access: BranchAccess, model: ScheduledModel, schedule_filter: ScheduleFilter
) -> list[ColumnElement[bool]]:
    conditions = [build_schedule_scope(access, model)]
    if schedule_filter.staff_ids:
        conditions.append(col(model.staff_id).in_(schedule_filter.staff_ids))
    if schedule_filter.statuses:
        conditions.append(_build_status_filter(model, schedule_filter.statuses))
    return conditions


def _build_status_filter(
    model: ScheduledModel, statuses: list[AppointmentStatus]
) -> ColumnElement[bool]:
    has_status = col(Appointment.status).in_(statuses)
    if model is Appointment:
        return has_status
    has_matching_seat = exists().where(IS_SESSION_SEAT, has_status)
    if AppointmentStatus.CANCELLED in statuses:
        return has_matching_seat | CANCELLED_FILTERS[ClassSession]
    return has_matching_seat
