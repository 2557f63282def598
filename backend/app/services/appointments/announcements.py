"""What follows every change to an appointment, in the same transaction."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.rules.permissions import Permission
from app.schemas.events import EventType
from app.services.appointments.reads import AppointmentRecord
from app.services.appointments.staff_notifications import notify_reassignment, notify_staff
from app.services.context import BranchContext
from app.services.events import publish_event
from app.services.messaging.appointment_messages import message_customers


async def announce_change(
    session: AsyncSession,
    context: BranchContext,
    event_type: EventType,
    appointment: AppointmentRecord,
    *,
    previous_staff_id: UUID | None = None,
    should_message_customer: bool = True,
) -> None:
    await publish_event(
        session,
        event_type,
        context.branch_id,
        appointment.id,
        permission=Permission.APPOINTMENTS_ALL,
        employee_ids={appointment.staff_id, previous_staff_id or appointment.staff_id},
    )
    if previous_staff_id is not None and previous_staff_id != appointment.staff_id:
        await notify_reassignment(session, context, appointment, previous_staff_id)
    else:
        await notify_staff(session, context, event_type, [appointment])
    if should_message_customer:
        await message_customers(session, context, event_type, [appointment])


async def announce_changes(
    session: AsyncSession,
    context: BranchContext,
    event_type: EventType,
    appointments: Sequence[AppointmentRecord],
) -> None:
    """Announce a batch, in a number of statements that does not depend on its size."""
    if not appointments:
        return
    await publish_event(
        session,
        event_type,
        context.branch_id,
        permission=Permission.APPOINTMENTS_ALL,
        employee_ids={appointment.staff_id for appointment in appointments},
    )
    await notify_staff(session, context, event_type, appointments)
    await message_customers(session, context, event_type, appointments)
