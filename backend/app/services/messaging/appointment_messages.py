"""Tells customers of a booking, a move or a cancellation."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.appointments import Appointment
from app.rules.appointment_status import AppointmentStatus
from app.rules.codes import format_code
from app.rules.languages import Language
from app.rules.message_text import (
    render_appointment_line,
)
from app.rules.messages import MessageKind
from app.schemas.events import EventType
from app.services.appointments.reads import SUMMARY_QUERY, AppointmentRecord
from app.services.context import BranchContext
from app.services.messaging.channel_settings import find_channel
from app.services.messaging.sending import MessageDraft, enqueue_messages
from app.services.queries import ResultRow, bind_any_id, fetch_rows

APPOINTMENTS_QUERY = SUMMARY_QUERY.add_columns(
    col(Appointment.check_in_code), col(Appointment.visitor_language)
).order_by(col(Appointment.start_at))
APPOINTMENTS_BY_ID_QUERY = APPOINTMENTS_QUERY.where(col(Appointment.id) == bind_any_id("ids"))

# By the event and the status that it left the appointment in.
MESSAGE_KINDS = {
    (EventType.APPOINTMENT_CREATED, AppointmentStatus.BOOKED): MessageKind.BOOKING,
    (EventType.APPOINTMENT_MOVED, AppointmentStatus.BOOKED): MessageKind.MOVE,
    (EventType.APPOINTMENT_STATUS_CHANGED, AppointmentStatus.BOOKED): MessageKind.BOOKING,
    (EventType.APPOINTMENT_STATUS_CHANGED, AppointmentStatus.CANCELLED): MessageKind.CANCELLATION,
    (EventType.WAITLIST_PROMOTED, AppointmentStatus.BOOKED): MessageKind.WAITLIST_PROMOTION,
}


async def message_customers(
    session: AsyncSession,
    context: BranchContext,
    event_type: EventType,
    appointments: Sequence[AppointmentRecord],
) -> None:
    """Send each customer one message about their appointments that have not started."""
    kinds_by_id = {
        appointment.id: kind
        for appointment in appointments
        if appointment.start_at > context.now
        and (kind := MESSAGE_KINDS.get((event_type, appointment.status)))
    }
    channel = await find_channel(session, context) if kinds_by_id else None
    if channel is None:
        return

    groups: dict[tuple[UUID, MessageKind], list[ResultRow]] = {}
    for row in await fetch_rows(session, APPOINTMENTS_BY_ID_QUERY, {"ids": list(kinds_by_id)}):
        groups.setdefault((row.customer_id, kinds_by_id[row.id]), []).append(row)
    drafts = [build_appointment_draft(context, kind, rows) for (_, kind), rows in groups.items()]
    await enqueue_messages(session, context, channel, drafts)


def build_appointment_draft(
    context: BranchContext, kind: MessageKind, rows: Sequence[ResultRow]
) -> MessageDraft:
    """`rows` are one customer's rows of `APPOINTMENTS_QUERY`."""
    first_row, is_single = rows[0], len(rows) == 1
    language = choose_message_language(context, rows)
    return MessageDraft(
        kind=kind,
        customer_id=first_row.customer_id,
        language=language,
        params={
            "appointments": render_appointment_lines(context, language, rows),
            "check_in_code": format_code(first_row.check_in_code),
        },
        appointment_id=first_row.id if is_single else None,
        appointment_start_at=first_row.start_at if is_single else None,
    )


def choose_message_language(context: BranchContext, rows: Sequence[ResultRow]) -> Language:
    """Return the first `visitor_language` of `rows`, or else the brand's language."""
    visitor_languages = (row.visitor_language for row in rows if row.visitor_language)
    return Language(next(visitor_languages, context.brand_language))


def render_appointment_lines(
    context: BranchContext, language: Language, rows: Sequence[ResultRow]
) -> str:
    return "\n".join(
        render_appointment_line(
            language, row.service_name, row.staff_name, row.start_at, context.timezone
        )
        for row in rows
    )
