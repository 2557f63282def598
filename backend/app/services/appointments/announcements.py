"""What follows every change to an appointment, in the same transaction."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.orm.attributes import get_history
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.appointments import Appointment
from app.rules.permissions import Permission
from app.schemas.events import EventType
from app.services.appointments.reads import AppointmentRecord
from app.services.appointments.staff_notifications import notify_reassignment, notify_staff
from app.services.context import BranchContext
from app.services.events import publish_event
from app.services.messaging.appointment_messages import message_customers

SCHEDULE_FIELDS = ("start_at", "staff_id", "service_id", "resource_id")


async def announce_change(
    session: AsyncSession,
    context: BranchContext,
    event_type: EventType,
    appointment: AppointmentRecord,
    *,
    previous_staff_id: UUID | None = None,
) -> None:
    is_resource_change = isinstance(appointment, Appointment) and _is_resource_change_only(
        appointment
    )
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
    if not is_resource_change:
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


def _is_resource_change_only(appointment: Appointment) -> bool:
    """Reads the unflushed changes of `appointment`, so call it before the next statement."""
    changed_fields = [
        name for name in SCHEDULE_FIELDS if get_history(appointment, name).has_changes()
    ]
    return changed_fields == ["resource_id"]
