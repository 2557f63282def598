"""Checking a customer in, from the appointment or by its code."""

from uuid import UUID

from sqlalchemy import select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ConflictError, ErrorCode, UnrecognizedCodeError
from app.models.appointments import Appointment
from app.models.organization import Branch
from app.rules.appointment_status import AppointmentStatus
from app.rules.check_in import validate_check_in
from app.rules.codes import normalize_code
from app.rules.intervals import Interval
from app.schemas.appointments import AppointmentDetail
from app.schemas.events import EventType
from app.services.appointments.reads import get_appointment
from app.services.appointments.scope import build_appointment_scope, lock_appointment
from app.services.appointments.status import store_status
from app.services.context import BranchAccess
from app.services.queries import RowQuery, fetch_rows

APPOINTMENT_BRANCH_QUERY: RowQuery = select(
    col(Appointment.id), col(Appointment.branch_id), col(Branch.name).label("branch_name")
).join_from(Appointment, Branch)


async def check_in_appointment(
    session: AsyncSession, access: BranchAccess, appointment_id: UUID
) -> AppointmentDetail:
    appointment = await lock_appointment(session, access, appointment_id)
    interval = Interval(appointment.start_at, appointment.end_at)
    validate_check_in(appointment.status, interval, access.now, access.timezone)
    await store_status(session, access, appointment, AppointmentStatus.CHECKED_IN)
    return await get_appointment(session, access, appointment.id)


async def check_in_by_code(
    session: AsyncSession, access: BranchAccess, code: str
) -> AppointmentDetail:
    is_at_other_branch = col(Appointment.branch_id) != access.branch_id
    statement = APPOINTMENT_BRANCH_QUERY.where(
        col(Appointment.check_in_code) == normalize_code(code),
        col(Branch.brand_id) == access.brand_id,
        build_appointment_scope(access) | is_at_other_branch,
    )
    matches = await fetch_rows(session, statement)
    if not matches:
        raise UnrecognizedCodeError(
            ErrorCode.CODE_NOT_RECOGNIZED, "code matches no appointment in the caller's scope"
        )
    [match] = matches
    if match.branch_id != access.branch_id:
        raise ConflictError(
            ErrorCode.CHECK_IN_OTHER_BRANCH,
            f"code belongs to branch_id={match.branch_id}",
            branch=match.branch_name,
        )
    return await check_in_appointment(session, access, match.id)


async def undo_check_in(
    session: AsyncSession, access: BranchAccess, appointment_id: UUID
) -> AppointmentDetail:
    appointment = await lock_appointment(session, access, appointment_id)
    if appointment.status != AppointmentStatus.CHECKED_IN:
        raise ConflictError(
            ErrorCode.APPOINTMENT_STATUS_CHANGED,
            f"cannot undo a check-in with status={appointment.status}",
            status=appointment.status,
        )
    # Announced as an edit, because a change of status to `booked` means a restored booking.
    await store_status(
        session, access, appointment, AppointmentStatus.BOOKED, EventType.APPOINTMENT_UPDATED
    )
    return await get_appointment(session, access, appointment.id)
