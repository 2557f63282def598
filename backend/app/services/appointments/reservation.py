"""Reserving time: lock, load the calendar, apply the conflict rule."""

from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.appointments import Appointment
from app.models.catalog import Resource, ServiceItem
from app.models.organization import Employee
from app.rules.availability import Booking, BranchCalendar
from app.rules.conflicts import assign_resource, require_no_conflict
from app.services.appointments.calendar import (
    list_candidate_resources,
    list_resources,
    load_calendar,
    load_sparse_calendar,
)
from app.services.appointments.staff import list_bookable_staff
from app.services.context import BranchContext
from app.services.organization.employees import build_branch_staff_filter
from app.services.queries import load_entity


async def reserve_booking(
    session: AsyncSession,
    context: BranchContext,
    booking: Booking,
    *,
    ignored_record_id: UUID | None = None,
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
        ignored_record_id=ignored_record_id,
    )
    booking = assign_resource(calendar, booking)
    require_no_conflict(calendar, booking)
    return booking


async def load_target_calendar(
    session: AsyncSession, context: BranchContext, bookings: list[Booking], *, for_update: bool
) -> BranchCalendar:
    """Load the staff, resources and busy times that decide whether `bookings` fit."""
    staff_ids = list({booking.staff_id for booking in bookings})
    staff = await list_bookable_staff(session, context.branch_id, staff_ids, for_update=for_update)

    resource_ids = {booking.resource_id for booking in bookings if booking.resource_id}
    is_needed: ColumnElement[bool] = col(Resource.id).in_(resource_ids)
    if any(booking.is_resource_required and not booking.resource_id for booking in bookings):
        is_needed |= ~col(Resource.is_archived)
    resources = await list_resources(session, context, is_needed, for_update=for_update)

    intervals = [booking.interval for booking in bookings]
    return await load_sparse_calendar(session, context, intervals, staff, resources)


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
