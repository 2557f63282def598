"""Giving appointments and class sessions to other staff, or cancelling them. Their times stay."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.appointments import Appointment
from app.models.organization import Employee
from app.rules.appointment_status import AppointmentStatus
from app.rules.conflicts import require_no_conflict
from app.rules.permissions import Permission
from app.schemas.events import EventType
from app.schemas.reassignments import (
    Reassignment,
)
from app.services.appointments.affected import build_staff_booking
from app.services.appointments.announcements import announce_changes
from app.services.appointments.booking import require_open_status
from app.services.appointments.calendar import load_sparse_calendar
from app.services.appointments.reads import IS_INDIVIDUAL
from app.services.appointments.scope import build_appointment_scope
from app.services.appointments.staff import list_bookable_staff
from app.services.appointments.staff_notifications import notify_staff
from app.services.classes.cancellation import cancel_rosters
from app.services.classes.editing import change_class_coach
from app.services.classes.locks import Roster, lock_rosters
from app.services.context import BranchAccess
from app.services.events import publish_event
from app.services.messaging.appointment_messages import message_customers
from app.services.organization.employees import build_branch_staff_filter
from app.services.queries import load_entities
from app.services.sales.appointment_orders import cancel_order, lock_appointment_orders
from app.services.versions import advance_version


async def apply_reassignments(
    session: AsyncSession, access: BranchAccess, reassignments: list[Reassignment]
) -> None:
    """Apply all of `reassignments`, or raise the first conflict."""
    class_items = {item.class_session_id: item for item in reassignments if item.class_session_id}
    appointment_items = {item.appointment_id: item for item in reassignments if item.appointment_id}
    staff_ids = {item.staff_id for item in reassignments if item.staff_id}
    if any(item.staff_id is None for item in reassignments):
        access.require_permission(Permission.APPOINTMENTS_CANCEL)

    rosters = await lock_rosters(session, access, list(class_items))
    # A seat changes only together with its class session.
    scope = build_appointment_scope(access) & IS_INDIVIDUAL
    appointments = await load_entities(
        session, Appointment, list(appointment_items), scope, for_update=True
    )
    is_branch_staff = build_branch_staff_filter(access.branch_id)
    await load_entities(session, Employee, staff_ids, is_branch_staff, for_update=True)

    await _reassign_appointments(session, access, appointments, appointment_items)
    await _reassign_classes(session, access, rosters, class_items)


async def _reassign_appointments(
    session: AsyncSession,
    access: BranchAccess,
    appointments: dict[UUID, Appointment],
    items: dict[UUID, Reassignment],
) -> None:
    new_staff_ids, cancelled = {}, []
    for appointment_id, item in items.items():
        appointment = appointments[appointment_id]
        advance_version(appointment, item.version)
        require_open_status(appointment)
        if item.staff_id:
            new_staff_ids[appointment_id] = item.staff_id
        else:
            appointment.status = AppointmentStatus.CANCELLED
            cancelled.append(appointment)
    if new_staff_ids:
        await _assign_staff(session, access, appointments, new_staff_ids)

    for appointment_id, order in (await lock_appointment_orders(session, appointments)).items():
        if appointment_id in new_staff_ids:
            order.staff_id = new_staff_ids[appointment_id]
        else:
            cancel_order(access, order)
    await announce_changes(session, access, EventType.APPOINTMENT_STATUS_CHANGED, cancelled)


async def _reassign_classes(
    session: AsyncSession,
    access: BranchAccess,
    rosters: dict[UUID, Roster],
    items: dict[UUID, Reassignment],
) -> None:
    cancelled = []
    for class_session_id, item in items.items():
        roster = rosters[class_session_id]
        advance_version(roster.class_session, item.version)
        if item.staff_id:
            await change_class_coach(session, access, roster, item.staff_id)
        else:
            cancelled.append(roster)
    if cancelled:
        await cancel_rosters(session, access, cancelled)


async def _assign_staff(
    session: AsyncSession,
    access: BranchAccess,
    appointments: dict[UUID, Appointment],
    new_staff_ids: dict[UUID, UUID],
) -> None:
    """`new_staff_ids` is keyed by appointment id. The caller holds the locks of those staff."""
    reassigned = [appointments[appointment_id] for appointment_id in new_staff_ids]
    previous_staff_ids = {appointment.staff_id for appointment in reassigned}
    staff_ids = set(new_staff_ids.values())
    staff = await list_bookable_staff(session, access.branch_id, list(staff_ids))
    intervals = [build_staff_booking(appointment).interval for appointment in reassigned]
    calendar = await load_sparse_calendar(session, access, intervals, staff, [])
    for appointment in reassigned:
        appointment.staff_id = new_staff_ids[appointment.id]
        booking = build_staff_booking(appointment)
        require_no_conflict(calendar, booking)
        calendar.add_booking(booking)

    await publish_event(
        session,
        EventType.APPOINTMENT_MOVED,
        access.branch_id,
        permission=Permission.APPOINTMENTS_ALL,
        employee_ids=previous_staff_ids | staff_ids,
    )
    # To their new staff these are new bookings.
    await notify_staff(session, access, EventType.APPOINTMENT_CREATED, reassigned)
    await message_customers(session, access, EventType.APPOINTMENT_MOVED, reassigned)
