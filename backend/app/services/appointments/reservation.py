"""Reserving time: lock, load the calendar, apply the conflict rule."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.appointments import Appointment
from app.models.catalog import ServiceItem
from app.models.organization import Employee
from app.rules.availability import Booking
from app.rules.conflicts import assign_resource, require_no_conflict
from app.services.appointments.calendar import list_candidate_resources, load_calendar
from app.services.appointments.staff import list_bookable_staff
from app.services.context import BranchContext
from app.services.organization.employees import build_branch_staff_filter
from app.services.queries import load_entity


async def reserve_booking(
    session: AsyncSession,
    context: BranchContext,
    booking: Booking,
    *,
    ignored_appointment_id: UUID | None = None,
) -> Booking:
    """Return `booking` with its resource assigned, or raise its conflict.

    The staff member and the resources stay locked, so the caller can write the appointment.
    """
    staff = await list_bookable_staff(
        session, context.branch_id, [booking.staff_id], for_update=True
    )
    if not staff:
        # Tells an id from outside the branch (not found) from an employee who is not bookable.
        is_at_branch = build_branch_staff_filter(context.branch_id)
        await load_entity(session, Employee, booking.staff_id, is_at_branch)
    resources = await list_candidate_resources(
        session,
        context,
        booking.resource_id,
        is_resource_required=booking.is_resource_required,
        for_update=True,
    )
    calendar = await load_calendar(
        session,
        context,
        booking.interval,
        staff,
        resources,
        ignored_appointment_id=ignored_appointment_id,
    )
    booking = assign_resource(calendar, booking)
    require_no_conflict(calendar, booking)
    return booking


def build_appointment(
    context: BranchContext, booking: Booking, service: ServiceItem, customer_id: UUID
) -> Appointment:
    return Appointment(
        branch_id=context.branch_id,
        customer_id=customer_id,
        service_id=service.id,
        staff_id=booking.staff_id,
        resource_id=booking.resource_id,
        start_at=booking.interval.start,
        end_at=booking.interval.end,
        price=service.price,
        created_by_id=context.actor_id,
        created_at=context.now,
    )
