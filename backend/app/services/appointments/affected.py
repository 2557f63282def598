"""Finds the bookings that a change of hours, services or closures has left in conflict."""

from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.appointments import Appointment
from app.rules.appointment_status import AppointmentStatus
from app.rules.availability import Booking, BusyKind
from app.rules.conflicts import find_conflict
from app.rules.intervals import Interval
from app.schemas.appointments import AppointmentSummary
from app.schemas.organization import AffectedAppointmentsResponse
from app.services.appointments.calendar import load_calendar
from app.services.appointments.reads import list_appointment_summaries
from app.services.appointments.staff import list_bookable_staff
from app.services.context import BranchAccess


async def list_affected_appointments(
    session: AsyncSession, access: BranchAccess, staff_ids: list[UUID] | None = None
) -> AffectedAppointmentsResponse:
    """Check the upcoming appointments of `staff_ids`, or of all bookable staff for None."""
    staff = await list_bookable_staff(session, access.branch_id, staff_ids)
    is_with_staff = col(Appointment.staff_id).in_([member.id for member in staff])
    upcoming = await list_upcoming_appointments(session, access, is_with_staff)
    last_end_at = max((appointment.end_at for appointment in upcoming), default=access.now)
    calendar = await load_calendar(session, access, Interval(access.now, last_end_at), staff, [])
    # Stored appointments cannot overlap each other, and each would conflict with itself.
    for member in calendar.staff.values():
        member.busy_periods = [
            period for period in member.busy_periods if period.kind != BusyKind.APPOINTMENT
        ]
    return AffectedAppointmentsResponse(
        affected_appointments=[
            appointment
            for appointment in upcoming
            if find_conflict(calendar, build_staff_booking(appointment))
        ]
    )


async def list_appointments_during(
    session: AsyncSession,
    access: BranchAccess,
    interval: Interval,
    *conditions: ColumnElement[bool],
) -> AffectedAppointmentsResponse:
    """Return the upcoming appointments that overlap `interval`, which has become unavailable."""
    appointments = await list_upcoming_appointments(
        session,
        access,
        col(Appointment.start_at) < interval.end,
        col(Appointment.end_at) > interval.start,
        *conditions,
    )
    return AffectedAppointmentsResponse(affected_appointments=appointments)


async def list_upcoming_appointments(
    session: AsyncSession, access: BranchAccess, *conditions: ColumnElement[bool]
) -> list[AppointmentSummary]:
    return await list_appointment_summaries(
        session,
        access,
        col(Appointment.start_at) >= access.now,
        col(Appointment.status) == AppointmentStatus.BOOKED,
        *conditions,
    )


def build_staff_booking(appointment: AppointmentSummary | Appointment) -> Booking:
    """Leave out the resource, which the appointment already holds."""
    return Booking(
        interval=Interval(appointment.start_at, appointment.end_at),
        service_id=appointment.service_id,
        staff_id=appointment.staff_id,
        resource_id=None,
        is_resource_required=False,
    )
