"""Creating, editing and moving an appointment, by staff."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ConflictError, ErrorCode
from app.models.appointments import Appointment
from app.models.catalog import ServiceItem
from app.models.classes import ClassSession
from app.rules.appointment_status import OPEN_STATUSES
from app.rules.availability import Booking
from app.rules.intervals import Interval
from app.rules.slots import build_booking
from app.schemas.appointments import (
    AppointmentCreateRequest,
    AppointmentDetail,
    AppointmentMoveRequest,
    AppointmentPosition,
    AppointmentUpdateRequest,
)
from app.schemas.events import EventType
from app.services.appointments.announcements import announce_change
from app.services.appointments.reads import get_appointment
from app.services.appointments.reservation import (
    build_appointment_row,
    reserve_booking,
)
from app.services.appointments.scope import lock_appointment, require_access_to_staff
from app.services.catalog.service_items import load_individual_service, load_service
from app.services.context import BranchAccess
from app.services.customers.scope import load_customer
from app.services.idempotency import claim_request
from app.services.inserts import insert_rows
from app.services.sales.appointment_orders import apply_appointment_edit
from app.services.versions import require_version


async def create_appointment(
    session: AsyncSession, access: BranchAccess, request: AppointmentCreateRequest
) -> AppointmentDetail:
    require_access_to_staff(access, request.staff_id)
    claim = await claim_request(session, access.branch_id, request, access.now)
    if claim.is_repeat:
        return await get_appointment(session, access, claim.result_id)

    customer = await load_customer(session, access, request.customer_id)
    service = await load_individual_service(session, access, request.service_id)
    booking = build_booking(service, request.staff_id, request.start_at, request.resource_id)
    booking = await reserve_booking(session, access, booking)

    row = build_appointment_row(access, booking, service.price, customer.id)
    await insert_rows(session, Appointment, [row | {"id": claim.result_id, "notes": request.notes}])
    detail = await get_appointment(session, access, claim.result_id)
    await announce_change(session, access, EventType.APPOINTMENT_CREATED, detail)
    return detail


async def move_appointment(
    session: AsyncSession,
    access: BranchAccess,
    appointment_id: UUID,
    request: AppointmentMoveRequest,
) -> AppointmentDetail:
    appointment = await _lock_expected_version(session, access, appointment_id, request.version)
    await _reschedule_appointment(session, access, appointment, appointment.service_id, request)
    await apply_appointment_edit(session, access, appointment)
    return await get_appointment(session, access, appointment.id)


async def update_appointment(
    session: AsyncSession,
    access: BranchAccess,
    appointment_id: UUID,
    request: AppointmentUpdateRequest,
) -> AppointmentDetail:
    appointment = await _lock_expected_version(session, access, appointment_id, request.version)
    appointment.notes = request.notes
    if request.customer_id != appointment.customer_id:
        require_open_status(appointment)
        require_individual_appointment(appointment)
        appointment.customer_id = (await load_customer(session, access, request.customer_id)).id

    schedule_fields = {"service_id", "staff_id", "resource_id", "start_at"}
    requested_schedule = request.model_dump(include=schedule_fields)
    if requested_schedule == appointment.model_dump(include=schedule_fields):
        # No conflict check: a note can be edited even after the hours have changed.
        appointment.version += 1
        await announce_change(session, access, EventType.APPOINTMENT_UPDATED, appointment)
    else:
        await _reschedule_appointment(session, access, appointment, request.service_id, request)
    await apply_appointment_edit(session, access, appointment)
    return await get_appointment(session, access, appointment.id)


def build_rebooking(
    record: Appointment | ClassSession,
    service: ServiceItem,
    position: AppointmentPosition | Appointment,
) -> Booking:
    """Place `record` at `position`, with the duration that it was booked with."""
    duration = record.end_at - record.start_at
    return Booking(
        interval=Interval(position.start_at, position.start_at + duration),
        service_id=service.id,
        staff_id=position.staff_id,
        resource_id=position.resource_id,
        is_resource_required=service.is_resource_required,
    )


async def _lock_expected_version(
    session: AsyncSession, access: BranchAccess, appointment_id: UUID, expected_version: int
) -> Appointment:
    appointment = await lock_appointment(session, access, appointment_id)
    require_version(appointment, expected_version)
    return appointment


def require_individual_appointment(appointment: Appointment) -> None:
    if appointment.class_session_id is not None:
        raise ConflictError(
            ErrorCode.SEAT_NOT_MOVABLE,
            f"appointment_id={appointment.id} is a seat of "
            f"class_session_id={appointment.class_session_id}",
        )


def require_open_status(appointment: Appointment) -> None:
    if appointment.status not in OPEN_STATUSES:
        raise ConflictError(
            ErrorCode.APPOINTMENT_NOT_MOVABLE,
            f"appointment_id={appointment.id} has status={appointment.status}",
        )


async def _reschedule_appointment(
    session: AsyncSession,
    access: BranchAccess,
    appointment: Appointment,
    service_id: UUID,
    position: AppointmentPosition,
) -> None:
    require_open_status(appointment)
    require_individual_appointment(appointment)
    require_access_to_staff(access, position.staff_id)
    if service_id == appointment.service_id:
        service = await load_service(session, access, service_id)
        booking = build_rebooking(appointment, service, position)
    else:
        service = await load_individual_service(session, access, service_id)
        booking = build_booking(service, position.staff_id, position.start_at, position.resource_id)
        appointment.price = service.price
    booking = await reserve_booking(session, access, booking, ignored_record_id=appointment.id)

    # A message names no resource, so a change of only the resource sends none.
    should_message_customer = (
        booking.service_id != appointment.service_id
        or booking.staff_id != appointment.staff_id
        or booking.interval.start != appointment.start_at
    )
    previous_staff_id = appointment.staff_id
    appointment.service_id = booking.service_id
    appointment.staff_id = booking.staff_id
    appointment.resource_id = booking.resource_id
    appointment.start_at = booking.interval.start
    appointment.end_at = booking.interval.end
    appointment.version += 1
    await announce_change(
        session,
        access,
        EventType.APPOINTMENT_MOVED,
        appointment,
        previous_staff_id=previous_staff_id,
        should_message_customer=should_message_customer,
    )
