"""What the holder of a booking's private link can see and do."""

from typing import Any

from sqlalchemy import bindparam
from sqlalchemy import select as select_columns
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.config import Settings
from app.errors import ConflictError, ErrorCode, UnrecognizedCodeError
from app.models.appointments import Appointment
from app.models.catalog import ServiceItem
from app.models.organization import Employee
from app.rules.appointment_status import AppointmentStatus
from app.rules.visitors import can_visitor_cancel
from app.schemas.visitors import VisitorBooking
from app.services.appointments.status import store_status
from app.services.classes.locks import lock_seat_session
from app.services.classes.waitlist import promote_waitlist
from app.services.queries import fetch_rows, get_response_columns
from app.services.visitors.access import VisitorAccess
from app.services.visitors.links import build_private_url
from app.services.visitors.rebooking import build_known_code_column, build_rebooking_offer
from app.services.visitors.waitlist import find_entry_fields, withdraw_visitor_entry

# The customer is not joined: a visitor sees only the name that they typed.
BOOKING_QUERY = (
    select_columns(
        *get_response_columns(Appointment, VisitorBooking),
        col(Appointment.payment_status),
        col(Appointment.service_id),
        col(ServiceItem.name).label("service_name"),
        col(Employee.name).label("staff_name"),
        build_known_code_column(col(Appointment.branch_id), col(Appointment.created_at)),
    )
    .join_from(Appointment, ServiceItem)
    .join(Employee, col(Employee.id) == Appointment.staff_id)
    .where(col(Appointment.visitor_token) == bindparam("token"))
)


async def get_visitor_booking(
    session: AsyncSession, settings: Settings, access: VisitorAccess, token: str
) -> VisitorBooking:
    fields = (
        await _find_appointment_fields(session, access, token)
        or await find_entry_fields(session, token)
        # A promotion between the two reads has replaced the entry with an appointment.
        or await _find_appointment_fields(session, access, token)
    )
    if fields is None:
        raise UnrecognizedCodeError(
            ErrorCode.BOOKING_LINK_NOT_RECOGNIZED, "token no longer matches a booking"
        )
    return VisitorBooking(
        **fields,
        token=token,
        url=build_private_url(settings, token),
        brand=access.brand,
        branch=access.branch,
        has_ended=fields["end_at"] <= access.now,
        rebooking=build_rebooking_offer(access, fields["booking_code"], fields["service_id"]),
    )


async def cancel_visitor_booking(session: AsyncSession, access: VisitorAccess, token: str) -> None:
    """Cancelling twice succeeds, so that a retry after a lost response does too."""
    await withdraw_visitor_entry(session, access, token)
    has_token = col(Appointment.visitor_token) == token
    class_session = await lock_seat_session(session, access, has_token)
    statement = select(Appointment).where(has_token).with_for_update(key_share=True)
    appointment = (await session.exec(statement)).first()
    if appointment is None or appointment.status == AppointmentStatus.CANCELLED:
        return
    if not can_visitor_cancel(
        appointment.status, appointment.payment_status, appointment.start_at, access.now
    ):
        raise ConflictError(
            ErrorCode.BOOKING_NOT_CANCELLABLE,
            f"cannot cancel with status={appointment.status} and start_at={appointment.start_at}",
        )
    await store_status(session, access, appointment, AppointmentStatus.CANCELLED)
    if class_session is not None:
        await promote_waitlist(session, access, class_session)


async def _find_appointment_fields(
    session: AsyncSession, access: VisitorAccess, token: str
) -> dict[str, Any] | None:
    rows = await fetch_rows(session, BOOKING_QUERY, {"token": token})
    if not rows:
        return None
    [row] = rows
    can_cancel = can_visitor_cancel(row.status, row.payment_status, row.start_at, access.now)
    return {**row._asdict(), "can_cancel": can_cancel}
