"""The day schedule and the open slots, as staff see them."""

from datetime import date, timedelta

from sqlalchemy import bindparam, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import NotFoundError
from app.models.appointments import Appointment
from app.models.classes import ClassSession
from app.rules.availability import BranchCalendar, BusyKind, list_non_working_intervals
from app.rules.conflicts import assign_resource, find_conflict
from app.rules.hours import find_day_hours
from app.rules.intervals import Interval
from app.rules.local_time import get_day_interval, get_local_date
from app.rules.slots import build_booking, build_open_slots
from app.schemas.appointments import AppointmentSummary
from app.schemas.catalog import ServiceResponse
from app.schemas.classes import ClassSessionSummary
from app.schemas.schedule import (
    DayScheduleResponse,
    OpenSlotResponse,
    OpenSlotsQuery,
    SlotConflictQuery,
    SlotConflictResponse,
    SlotQuery,
    StaffMember,
    UnavailablePeriod,
    describe_conflict,
)
from app.services.appointments.busy_times import UNAVAILABLE_TIMES_QUERY, fetch_busy_times
from app.services.appointments.calendar import list_candidate_resources, load_calendar
from app.services.appointments.reads import IS_INDIVIDUAL, SUMMARY_QUERY, get_appointment
from app.services.appointments.scope import get_own_staff_id, require_access_to_staff
from app.services.appointments.staff import list_bookable_staff
from app.services.catalog.service_items import load_service
from app.services.classes.reads import CLASS_SUMMARY_QUERY, load_class_session
from app.services.context import BranchAccess
from app.services.organization.business_hours import load_weekly_hours
from app.services.queries import build_models, build_padded_union, fetch_rows

# One statement for both, which keeps the day schedule within five.
ENTRIES = build_padded_union(
    SUMMARY_QUERY.where(col(Appointment.branch_id) == bindparam("branch_id"), IS_INDIVIDUAL),
    CLASS_SUMMARY_QUERY.where(col(ClassSession.branch_id) == bindparam("branch_id")),
)
DAY_ENTRIES_QUERY = (
    select(ENTRIES)
    .where(ENTRIES.c.start_at >= bindparam("day_start"), ENTRIES.c.start_at < bindparam("day_end"))
    .order_by(ENTRIES.c.start_at, ENTRIES.c.id)
)


async def list_visible_staff(
    session: AsyncSession, access: BranchAccess, *, for_update: bool = False
) -> list[StaffMember]:
    own_staff_id = get_own_staff_id(access)
    staff_ids = [own_staff_id] if own_staff_id else None
    return await list_bookable_staff(session, access.branch_id, staff_ids, for_update=for_update)


async def get_day_schedule(
    session: AsyncSession, access: BranchAccess, local_date: date
) -> DayScheduleResponse:
    day = get_day_interval(local_date, access.timezone)
    weekly_hours = await load_weekly_hours(session, access.branch_id)
    staff = await list_visible_staff(session, access)
    appointments, class_sessions = await _list_day_entries(session, access, day)
    unavailable_rows = await fetch_busy_times(
        session, access, UNAVAILABLE_TIMES_QUERY, day, [member.id for member in staff]
    )
    non_working_periods = [
        UnavailablePeriod(
            kind=BusyKind.NOT_WORKING,
            staff_id=member.id,
            start_at=interval.start,
            end_at=interval.end,
        )
        for member in staff
        for interval in list_non_working_intervals(
            member.weekly_hours, member.last_day, local_date, access.timezone
        )
    ]
    return DayScheduleResponse(
        hours=find_day_hours(weekly_hours, local_date),
        staff=staff,
        appointments=appointments,
        class_sessions=class_sessions,
        unavailable_periods=non_working_periods + build_models(UnavailablePeriod, unavailable_rows),
    )


async def list_open_slots(
    session: AsyncSession, access: BranchAccess, query: OpenSlotsQuery
) -> list[OpenSlotResponse]:
    service = await _load_slot_service(session, access, query)
    calendar = await _load_slot_calendar(session, access, query, service, query.date)
    slot_interval = timedelta(minutes=access.slot_interval_minutes)
    return [
        OpenSlotResponse(
            start_at=slot.start_at, staff_ids=[booking.staff_id for booking in slot.bookings]
        )
        for slot in build_open_slots(
            calendar, service, query.date, slot_interval, query.resource_id
        )
    ]


async def get_slot_conflict(
    session: AsyncSession, access: BranchAccess, query: SlotConflictQuery
) -> SlotConflictResponse:
    """Apply the conflict rule to any start time, without reserving it."""
    service = await _load_slot_service(session, access, query)
    local_date = get_local_date(query.start_at, access.timezone)
    calendar = await _load_slot_calendar(session, access, query, service, local_date)
    booking = build_booking(service, query.staff_id, query.start_at, query.resource_id)
    conflict = find_conflict(calendar, assign_resource(calendar, booking))
    return SlotConflictResponse(conflict=describe_conflict(conflict, access.timezone))


async def _list_day_entries(
    session: AsyncSession, access: BranchAccess, day: Interval
) -> tuple[list[AppointmentSummary], list[ClassSessionSummary]]:
    statement = DAY_ENTRIES_QUERY
    if own_staff_id := get_own_staff_id(access):
        statement = statement.where(ENTRIES.c.staff_id == own_staff_id)
    parameters = {"branch_id": access.branch_id, "day_start": day.start, "day_end": day.end}
    rows = await fetch_rows(session, statement, parameters)
    return (
        build_models(AppointmentSummary, [row for row in rows if row.customer_id is not None]),
        build_models(ClassSessionSummary, [row for row in rows if row.customer_id is None]),
    )


async def _load_slot_service(
    session: AsyncSession, access: BranchAccess, query: SlotQuery
) -> ServiceResponse:
    """Load the service, with the duration that an edited appointment or class was booked with."""
    service = ServiceResponse.model_validate(await load_service(session, access, query.service_id))
    edited: AppointmentSummary | ClassSession | None = None
    if query.appointment_id is not None:
        edited = await get_appointment(session, access, query.appointment_id)
    elif query.class_session_id is not None:
        edited = await load_class_session(session, access, query.class_session_id)
    if edited is not None and edited.service_id == service.id:
        service.duration_minutes = (edited.end_at - edited.start_at) // timedelta(minutes=1)
    return service


async def _load_slot_calendar(
    session: AsyncSession,
    access: BranchAccess,
    query: SlotQuery,
    service: ServiceResponse,
    local_date: date,
) -> BranchCalendar:
    staff = await list_visible_staff(session, access)
    if query.staff_id is not None:
        require_access_to_staff(access, query.staff_id)
        staff = [member for member in staff if member.id == query.staff_id]
        if not staff:
            raise NotFoundError("Bookable employee", query.staff_id)
    resources = await list_candidate_resources(
        session, access, query.resource_id, is_resource_required=service.is_resource_required
    )
    day = get_day_interval(local_date, access.timezone)
    edited_id = query.appointment_id or query.class_session_id
    return await load_calendar(session, access, day, staff, resources, ignored_record_id=edited_id)
