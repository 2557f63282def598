"""Finds the bookings that a change of hours, services or closures has left in conflict."""

from collections.abc import Sequence
from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.appointments import Appointment
from app.models.classes import ClassSession
from app.rules.appointment_status import AppointmentStatus
from app.rules.availability import Booking, BranchCalendar, BusyKind
from app.rules.conflicts import find_conflict
from app.rules.intervals import Interval
from app.schemas.appointments import AppointmentSummary
from app.schemas.classes import ClassSessionSummary
from app.schemas.organization import AffectedAppointmentsResponse
from app.services.appointments.calendar import load_calendar
from app.services.appointments.reads import IS_INDIVIDUAL, SUMMARY_QUERY, list_appointment_summaries
from app.services.appointments.scope import (
    ScheduledModel,
    build_bound_scope,
    build_bound_staff_filter,
    get_scope_parameters,
)
from app.services.appointments.staff import list_bookable_staff
from app.services.classes.reads import CLASS_SUMMARY_QUERY, list_class_summaries
from app.services.context import BranchAccess
from app.services.queries import RowQuery, fetch_models

PENDING_FILTERS: dict[ScheduledModel, ColumnElement[bool]] = {
    Appointment: IS_INDIVIDUAL & (col(Appointment.status) == AppointmentStatus.BOOKED),
    ClassSession: ~col(ClassSession.is_cancelled),
}


async def list_affected_appointments(
    session: AsyncSession, access: BranchAccess, staff_ids: list[UUID] | None = None
) -> AffectedAppointmentsResponse:
    """Check the upcoming bookings of `staff_ids`, or of all bookable staff for None."""
    staff = await list_bookable_staff(session, access.branch_id, staff_ids)
    bookable_ids = [member.id for member in staff]
    appointments = await list_upcoming_appointments(
        session, access, col(Appointment.staff_id).in_(bookable_ids)
    )
    class_sessions = await list_upcoming_class_sessions(
        session, access, col(ClassSession.staff_id).in_(bookable_ids)
    )
    records: list[AppointmentSummary | ClassSessionSummary] = [*appointments, *class_sessions]
    last_end_at = max((record.end_at for record in records), default=access.now)
    calendar = await load_calendar(session, access, Interval(access.now, last_end_at), staff, [])
    affected_ids = list_conflicting_ids(calendar, records)
    return AffectedAppointmentsResponse(
        affected_appointments=[record for record in appointments if record.id in affected_ids],
        affected_class_sessions=[record for record in class_sessions if record.id in affected_ids],
    )


def list_conflicting_ids(
    calendar: BranchCalendar, records: Sequence[AppointmentSummary | ClassSessionSummary]
) -> set[UUID]:
    """Return the ids of the stored `records` whose time is unavailable. Changes `calendar`."""
    # Stored bookings cannot overlap each other, and each would conflict with itself.
    for member in calendar.staff.values():
        member.busy_periods = [
            period for period in member.busy_periods if period.kind != BusyKind.APPOINTMENT
        ]
    return {record.id for record in records if find_conflict(calendar, build_staff_booking(record))}


async def list_appointments_during(
    session: AsyncSession, access: BranchAccess, interval: Interval, staff_id: UUID | None = None
) -> AffectedAppointmentsResponse:
    """Return the upcoming appointments and classes of `staff_id`, or of all, in `interval`."""
    parameters = get_scope_parameters(access) | _get_overlap_parameters(access, interval, staff_id)
    return AffectedAppointmentsResponse(
        affected_appointments=await fetch_models(
            session, AppointmentSummary, _build_overlap_query(Appointment), parameters
        ),
        affected_class_sessions=await fetch_models(
            session, ClassSessionSummary, _build_overlap_query(ClassSession), parameters
        ),
    )


async def count_bookings_during(
    session: AsyncSession, access: BranchAccess, interval: Interval, staff_id: UUID
) -> int:
    """Count what `list_appointments_during` lists, at every branch and in any caller's scope."""
    parameters = _get_overlap_parameters(access, interval, staff_id)
    total_count = 0
    for model in PENDING_FILTERS:
        statement = select(func.count()).where(_build_overlap_filter(model))
        total_count += (await session.exec(statement, params=parameters)).one()
    return total_count


async def list_upcoming_appointments(
    session: AsyncSession, access: BranchAccess, *conditions: ColumnElement[bool]
) -> list[AppointmentSummary]:
    """Omits seats, which change only together with their class session."""
    is_upcoming = _build_upcoming_filter(Appointment, access)
    return await list_appointment_summaries(session, access, is_upcoming, *conditions)


async def list_upcoming_class_sessions(
    session: AsyncSession, access: BranchAccess, *conditions: ColumnElement[bool]
) -> list[ClassSessionSummary]:
    is_upcoming = _build_upcoming_filter(ClassSession, access)
    return await list_class_summaries(session, access, is_upcoming, *conditions)


def build_staff_booking(
    record: AppointmentSummary | Appointment | ClassSessionSummary | ClassSession,
) -> Booking:
    """Leave out the resource, which `record` already holds."""
    return Booking(
        interval=Interval(record.start_at, record.end_at),
        service_id=record.service_id,
        staff_id=record.staff_id,
        resource_id=None,
        is_resource_required=False,
    )


def _build_upcoming_filter(model: ScheduledModel, access: BranchAccess) -> ColumnElement[bool]:
    return PENDING_FILTERS[model] & (col(model.start_at) >= access.now)


@cache
def _build_overlap_query(model: ScheduledModel) -> RowQuery:
    query = SUMMARY_QUERY if model is Appointment else CLASS_SUMMARY_QUERY
    return query.where(build_bound_scope(model), _build_overlap_filter(model)).order_by(
        col(model.start_at), col(model.id)
    )


def _build_overlap_filter(model: ScheduledModel) -> ColumnElement[bool]:
    """Match the upcoming bookings that `_get_overlap_parameters` describes."""
    return and_(
        PENDING_FILTERS[model],
        col(model.start_at) >= bindparam("now"),
        col(model.start_at) < bindparam("range_end"),
        col(model.end_at) > bindparam("range_start"),
        build_bound_staff_filter(model, "staff_id"),
    )


def _get_overlap_parameters(
    access: BranchAccess, interval: Interval, staff_id: UUID | None
) -> dict[str, object]:
    return {
        "now": access.now,
        "range_start": interval.start,
        "range_end": interval.end,
        "staff_id": staff_id,
    }
