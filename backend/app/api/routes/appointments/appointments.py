from uuid import UUID

from app.api.dependencies import CancelAccess, DatabaseSession, ScheduleAccess
from app.api.routing import create_branch_router
from app.rules.appointment_status import AppointmentStatus
from app.schemas.appointments import (
    AppointmentCreateRequest,
    AppointmentDetail,
    AppointmentMoveRequest,
    AppointmentUpdateRequest,
)
from app.schemas.events import Topic
from app.services.appointments import booking, reads
from app.services.appointments.status import change_status

router = create_branch_router(Topic.APPOINTMENTS, "/appointments")


@router.post("")
async def create_appointment(
    body: AppointmentCreateRequest, session: DatabaseSession, access: ScheduleAccess
) -> AppointmentDetail:
    return await booking.create_appointment(session, access, body)


@router.get("/{appointment_id}")
async def get_appointment(
    appointment_id: UUID, session: DatabaseSession, access: ScheduleAccess
) -> AppointmentDetail:
    return await reads.get_appointment(session, access, appointment_id)


@router.put("/{appointment_id}")
async def update_appointment(
    appointment_id: UUID,
    body: AppointmentUpdateRequest,
    session: DatabaseSession,
    access: ScheduleAccess,
) -> AppointmentDetail:
    return await booking.update_appointment(session, access, appointment_id, body)


@router.post("/{appointment_id}/move")
async def move_appointment(
    appointment_id: UUID,
    body: AppointmentMoveRequest,
    session: DatabaseSession,
    access: ScheduleAccess,
) -> AppointmentDetail:
    return await booking.move_appointment(session, access, appointment_id, body)


@router.post("/{appointment_id}/cancel")
async def cancel_appointment(
    appointment_id: UUID, session: DatabaseSession, access: CancelAccess
) -> AppointmentDetail:
    return await change_status(session, access, appointment_id, AppointmentStatus.CANCELLED)


@router.post("/{appointment_id}/no-show")
async def mark_no_show(
    appointment_id: UUID, session: DatabaseSession, access: ScheduleAccess
) -> AppointmentDetail:
    return await change_status(session, access, appointment_id, AppointmentStatus.NO_SHOW)


@router.post("/{appointment_id}/complete")
async def complete_appointment(
    appointment_id: UUID, session: DatabaseSession, access: ScheduleAccess
) -> AppointmentDetail:
    return await change_status(session, access, appointment_id, AppointmentStatus.COMPLETED)


@router.post("/{appointment_id}/restore")
async def restore_appointment(
    appointment_id: UUID, session: DatabaseSession, access: ScheduleAccess
) -> AppointmentDetail:
    """Undo a cancellation or a no-show, if the time is still free."""
    return await change_status(session, access, appointment_id, AppointmentStatus.BOOKED)
