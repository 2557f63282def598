"""The capacity of a class session. The caller holds the session's lock."""

from uuid import UUID

from sqlalchemy import ColumnElement, bindparam
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ConflictError, ErrorCode
from app.models.appointments import Appointment
from app.models.catalog import ServiceItem
from app.models.classes import ClassSession, WaitlistEntry
from app.rules.appointment_status import AppointmentSource
from app.services.appointments.affected import build_staff_booking
from app.services.appointments.reservation import build_appointment
from app.services.classes.reads import IS_SEAT_TAKEN
from app.services.context import BranchContext
from app.services.queries import fetch_rows

INHERITED_FIELDS = {
    "id",
    "class_session_id",
    "visitor_name",
    "visitor_token",
    "visitor_language",
    "created_by_id",
}

ATTENDEES_QUERY = select(Appointment.customer_id).where(
    Appointment.class_session_id == bindparam("class_session_id"), IS_SEAT_TAKEN
)
WITHDRAW_STATEMENT = update(WaitlistEntry).values(is_withdrawn=True)


def require_not_cancelled(class_session: ClassSession) -> None:
    if class_session.is_cancelled:
        raise ConflictError(
            ErrorCode.CLASS_CANCELLED, f"class_session_id={class_session.id} is cancelled"
        )


async def list_attendee_ids(session: AsyncSession, class_session: ClassSession) -> list[UUID]:
    """Return the customer id of each taken seat."""
    rows = await fetch_rows(session, ATTENDEES_QUERY, {"class_session_id": class_session.id})
    return [row.customer_id for row in rows]


async def is_seat_available(
    session: AsyncSession, class_session: ClassSession, customer_id: UUID
) -> bool:
    """Return False for a full class. Raise if the customer could not take a free seat either."""
    require_not_cancelled(class_session)
    attendee_ids = await list_attendee_ids(session, class_session)
    if customer_id in attendee_ids:
        raise ConflictError(
            ErrorCode.SEAT_ALREADY_BOOKED,
            f"the customer already holds a seat of class_session_id={class_session.id}",
        )
    return len(attendee_ids) < class_session.capacity


async def reserve_seat(
    session: AsyncSession, class_session: ClassSession, customer_id: UUID
) -> None:
    """Raise unless the customer can take a seat, which the caller then writes."""
    if not await is_seat_available(session, class_session, customer_id):
        raise ConflictError(
            ErrorCode.CLASS_FULL,
            f"class_session_id={class_session.id} is at capacity={class_session.capacity}",
        )
    await withdraw_entries(
        session,
        col(WaitlistEntry.class_session_id) == class_session.id,
        col(WaitlistEntry.customer_id) == customer_id,
    )


async def withdraw_entries(session: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    await session.exec(WITHDRAW_STATEMENT.where(*conditions))


def build_seat(
    context: BranchContext, class_session: ClassSession, service: ServiceItem, entry: WaitlistEntry
) -> Appointment:
    """The seat takes the id and the private link of `entry`."""
    booking = build_staff_booking(class_session)
    seat = build_appointment(context, booking, service, entry.customer_id)
    seat.sqlmodel_update(entry.model_dump(include=INHERITED_FIELDS))
    if entry.created_by_id is None:
        seat.source = AppointmentSource.VISITOR
    return seat
