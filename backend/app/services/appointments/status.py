"""Cancelling, completing, restoring and marking an appointment as a no-show."""

from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.appointments import Appointment
from app.rules.appointment_status import (
    RELEASED_STATUSES,
    AppointmentStatus,
    validate_status_change,
)
from app.rules.permissions import Permission
from app.schemas.appointments import AppointmentDetail
from app.schemas.events import EventType
from app.services.appointments.announcements import announce_change
from app.services.appointments.booking import build_rebooking
from app.services.appointments.reads import get_appointment
from app.services.appointments.reservation import reserve_booking
from app.services.appointments.scope import lock_appointment
from app.services.catalog.service_items import load_service
from app.services.classes.locks import lock_seat_session
from app.services.classes.seats import reserve_seat
from app.services.classes.waitlist import promote_waitlist
from app.services.context import BranchAccess, BranchContext
from app.services.sales.appointment_orders import apply_cancellation


async def change_status(
    session: AsyncSession, access: BranchAccess, appointment_id: UUID, new_status: AppointmentStatus
) -> AppointmentDetail:
    class_session = await lock_seat_session(session, access, col(Appointment.id) == appointment_id)
    appointment = await lock_appointment(session, access, appointment_id)
    validate_status_change(appointment.status, new_status, appointment.start_at, access.now)
    if appointment.status == AppointmentStatus.CANCELLED:
        access.require_permission(Permission.APPOINTMENTS_CANCEL)
    if appointment.status in RELEASED_STATUSES:
        if class_session is None:
            service = await load_service(session, access, appointment.service_id)
            booking = build_rebooking(appointment, service, appointment)
            appointment.resource_id = (await reserve_booking(session, access, booking)).resource_id
        else:
            await reserve_seat(session, class_session, appointment.customer_id)

    await store_status(session, access, appointment, new_status)
    if class_session is not None:
        await promote_waitlist(session, access, class_session)
    return await get_appointment(session, access, appointment.id)


async def store_status(
    session: AsyncSession,
    context: BranchContext,
    appointment: Appointment,
    new_status: AppointmentStatus,
    event_type: EventType = EventType.APPOINTMENT_STATUS_CHANGED,
) -> None:
    """Write and announce `new_status`. The caller locks `appointment` and validates first."""
    if new_status == AppointmentStatus.CHECKED_IN:
        appointment.checked_in_at = context.now
    elif new_status == AppointmentStatus.BOOKED:
        appointment.checked_in_at = None
    elif new_status == AppointmentStatus.CANCELLED:
        await apply_cancellation(session, context, appointment)
    appointment.status = new_status
    appointment.version += 1
    await announce_change(session, context, event_type, appointment)
