"""Giving several appointments to other staff, or cancelling them. Times and resources stay."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import replace
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.appointments import Appointment
from app.models.organization import Employee
from app.rules.appointment_status import AppointmentStatus, PaymentStatus
from app.rules.availability import BranchCalendar
from app.rules.conflicts import find_conflict, require_no_conflict
from app.rules.permissions import Permission
from app.schemas.appointments import AppointmentSummary
from app.schemas.employees import EmployeeOption
from app.schemas.events import EventType
from app.schemas.reassignments import (
    ReassignableBooking,
    Reassignment,
    ReassignmentOptions,
    ReassignmentQuery,
)
from app.schemas.schedule import StaffMember
from app.services.appointments.affected import build_staff_booking, list_upcoming_appointments
from app.services.appointments.announcements import announce_changes
from app.services.appointments.booking import advance_version, require_open_status
from app.services.appointments.calendar import load_sparse_calendar
from app.services.appointments.reads import build_appointment_scope
from app.services.appointments.staff import list_bookable_staff
from app.services.appointments.staff_notifications import notify_staff
from app.services.context import BranchAccess
from app.services.events import publish_event
from app.services.messaging.appointment_messages import message_customers
from app.services.organization.employees import build_branch_staff_filter, build_organization_filter
from app.services.queries import build_date_filters, load_entities, load_entity
from app.services.sales.appointment_orders import cancel_order, lock_appointment_orders


async def list_reassignment_options(
    session: AsyncSession, access: BranchAccess, query: ReassignmentQuery
) -> ReassignmentOptions:
    await load_entity(session, Employee, query.staff_id, build_organization_filter(access))
    appointments = await list_upcoming_appointments(
        session,
        access,
        col(Appointment.staff_id) == query.staff_id,
        *build_date_filters(
            col(Appointment.start_at), query.first_date, query.last_date, access.timezone
        ),
    )
    return await find_free_colleagues(session, access, appointments)


async def find_free_colleagues(
    session: AsyncSession, access: BranchAccess, appointments: list[AppointmentSummary]
) -> ReassignmentOptions:
    if not appointments:
        return ReassignmentOptions(staff=[], bookings=[])
    staff = await list_bookable_staff(session, access.branch_id)
    calendar = await _load_calendar(session, access, appointments, staff)
    cancellable_ids = await _list_cancellable_ids(session, access, appointments)
    bookings = [
        ReassignableBooking(
            appointment=appointment,
            free_staff_ids=_list_free_staff_ids(calendar, appointment),
            is_cancellable=appointment.id in cancellable_ids,
        )
        for appointment in appointments
    ]
    _suggest_staff(calendar, bookings)
    return ReassignmentOptions(
        staff=[EmployeeOption.model_validate(member) for member in staff], bookings=bookings
    )


async def apply_reassignments(
    session: AsyncSession, access: BranchAccess, reassignments: list[Reassignment]
) -> None:
    """Apply all of `reassignments`, or raise the first conflict."""
    if not reassignments:
        return
    appointments = await _lock_next_versions(session, access, reassignments)
    cancelled = [appointments[item.appointment_id] for item in reassignments if not item.staff_id]
    if cancelled:
        access.require_permission(Permission.APPOINTMENTS_CANCEL)
    if new_staff_ids := {
        item.appointment_id: item.staff_id for item in reassignments if item.staff_id
    }:
        await _assign_staff(session, access, appointments, new_staff_ids)
    for appointment in cancelled:
        appointment.status = AppointmentStatus.CANCELLED

    for appointment_id, order in (await lock_appointment_orders(session, appointments)).items():
        if appointment_id in new_staff_ids:
            order.staff_id = new_staff_ids[appointment_id]
        else:
            cancel_order(access, order)
    await announce_changes(session, access, EventType.APPOINTMENT_STATUS_CHANGED, cancelled)


async def _load_calendar(
    session: AsyncSession,
    access: BranchAccess,
    appointments: Sequence[Appointment | AppointmentSummary],
    staff: list[StaffMember],
) -> BranchCalendar:
    intervals = [build_staff_booking(appointment).interval for appointment in appointments]
    return await load_sparse_calendar(session, access, intervals, staff, [])


def _list_free_staff_ids(calendar: BranchCalendar, appointment: AppointmentSummary) -> list[UUID]:
    booking = build_staff_booking(appointment)
    return [
        staff_id
        for staff_id in calendar.staff
        if find_conflict(calendar, replace(booking, staff_id=staff_id)) is None
    ]


def _suggest_staff(calendar: BranchCalendar, bookings: list[ReassignableBooking]) -> None:
    """Keep each customer with one colleague where possible, and otherwise spread the bookings."""
    suggestion_counts = Counter[UUID]()
    staff_ids_by_customer: dict[UUID, UUID] = {}
    for booking in bookings:
        appointment = booking.appointment
        free_staff_ids = _list_free_staff_ids(calendar, appointment)
        if not free_staff_ids:
            continue
        staff_id = staff_ids_by_customer.get(appointment.customer_id)
        if staff_id is None or staff_id not in free_staff_ids:
            staff_id = min(free_staff_ids, key=lambda free_id: suggestion_counts[free_id])
        booking.suggested_staff_id = staff_id
        staff_ids_by_customer[appointment.customer_id] = staff_id
        suggestion_counts[staff_id] += 1
        calendar.add_booking(replace(build_staff_booking(appointment), staff_id=staff_id))


async def _list_cancellable_ids(
    session: AsyncSession, access: BranchAccess, appointments: list[AppointmentSummary]
) -> set[UUID]:
    if Permission.APPOINTMENTS_CANCEL not in access.permissions:
        return set()
    statement = select(Appointment.id).where(
        col(Appointment.id).in_([appointment.id for appointment in appointments]),
        Appointment.payment_status != PaymentStatus.PAID,
    )
    return set(await session.exec(statement))


async def _lock_next_versions(
    session: AsyncSession, access: BranchAccess, reassignments: list[Reassignment]
) -> dict[UUID, Appointment]:
    appointment_ids = [item.appointment_id for item in reassignments]
    scope = build_appointment_scope(access)
    appointments = await load_entities(
        session, Appointment, appointment_ids, scope, for_update=True
    )
    for item in reassignments:
        appointment = appointments[item.appointment_id]
        advance_version(appointment, item.version)
        require_open_status(appointment)
    return appointments


async def _assign_staff(
    session: AsyncSession,
    access: BranchAccess,
    appointments: dict[UUID, Appointment],
    new_staff_ids: dict[UUID, UUID],
) -> None:
    """`new_staff_ids` is keyed by appointment id."""
    reassigned = [appointments[appointment_id] for appointment_id in new_staff_ids]
    previous_staff_ids = {appointment.staff_id for appointment in reassigned}
    staff_ids = set(new_staff_ids.values())
    await load_entities(session, Employee, staff_ids, build_branch_staff_filter(access.branch_id))
    staff = await list_bookable_staff(session, access.branch_id, list(staff_ids), for_update=True)
    calendar = await _load_calendar(session, access, reassigned, staff)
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
