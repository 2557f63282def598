"""Reserving time: lock, load the calendar, apply the conflict rule."""

from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.appointments import Appointment
from app.models.catalog import Resource, ServiceItem
from app.models.organization import Employee
from app.rules.availability import Booking, BranchCalendar
from app.rules.codes import generate_code
from app.rules.conflicts import assign_resource, find_conflict, require_no_conflict
from app.schemas.catalog import ResourceResponse
from app.schemas.schedule import StaffMember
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
    staff, resources = await _lock_staff_and_resources(session, context, booking)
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


async def reserve_weekly_bookings(
    session: AsyncSession, context: BranchContext, bookings: list[Booking]
) -> list[Booking]:
    """Like `reserve_booking` for the first of `bookings`. A later one that conflicts is left out.

    `bookings` differ only in their week, so they cannot conflict with each other.
    """
    staff, resources = await _lock_staff_and_resources(session, context, bookings[0])
    intervals = [booking.interval for booking in bookings]
    calendar = await load_sparse_calendar(session, context, intervals, staff, resources)
    first_booking, *later_bookings = (assign_resource(calendar, booking) for booking in bookings)
    require_no_conflict(calendar, first_booking)
    free_bookings = [booking for booking in later_bookings if not find_conflict(calendar, booking)]
    return [first_booking, *free_bookings]


async def _lock_staff_and_resources(
    session: AsyncSession, context: BranchContext, booking: Booking
) -> tuple[list[StaffMember], list[ResourceResponse]]:
    staff = await list_bookable_staff(
        session, context.branch_id, [booking.staff_id], for_update=True
    )
    if not staff:
        # An id from outside the branch is not found. A non-bookable employee is a conflict.
        is_at_branch = build_branch_staff_filter(context.branch_id)
        await load_entity(session, Employee, booking.staff_id, is_at_branch)
    resources = await list_candidate_resources(
        session,
        context,
        booking.resource_id,
        is_resource_required=booking.is_resource_required,
        for_update=True,
    )
    return staff, resources


async def load_target_calendar(
    session: AsyncSession, context: BranchContext, bookings: list[Booking], *, for_update: bool
) -> BranchCalendar:
    """Load the staff, resources and busy times that decide whether `bookings` fit."""
    staff_ids = list({booking.staff_id for booking in bookings})
    staff = await list_bookable_staff(session, context.branch_id, staff_ids, for_update=for_update)
    resources = await _list_target_resources(session, context, bookings, for_update=for_update)
    intervals = [booking.interval for booking in bookings]
    return await load_sparse_calendar(session, context, intervals, staff, resources)


async def _list_target_resources(
    session: AsyncSession, context: BranchContext, bookings: list[Booking], *, for_update: bool
) -> list[ResourceResponse]:
    resource_ids = {booking.resource_id for booking in bookings if booking.resource_id}
    is_needed: ColumnElement[bool] = col(Resource.id).in_(resource_ids)
    if any(booking.is_resource_required and not booking.resource_id for booking in bookings):
        is_needed |= ~col(Resource.is_archived)
    elif not resource_ids:
        return []
    return await list_resources(session, context, is_needed, for_update=for_update)


def build_appointment(
    context: BranchContext, booking: Booking, service: ServiceItem, customer_id: UUID
) -> Appointment:
    return Appointment(**build_appointment_row(context, booking, service.price, customer_id))


def build_appointment_row(
    context: BranchContext, booking: Booking, price: Decimal, customer_id: UUID
) -> dict[str, Any]:
    """The caller adds `id` before `insert_rows`."""
    return {
        "branch_id": context.branch_id,
        "customer_id": customer_id,
        "service_id": booking.service_id,
        "staff_id": booking.staff_id,
        "resource_id": booking.resource_id,
        "start_at": booking.interval.start,
        "end_at": booking.interval.end,
        "check_in_code": generate_code(),
        "price": price,
        "created_by_id": context.actor_id,
        "created_at": context.now,
    }
