"""Loads the `BranchCalendar` that the conflict and slot rules read."""

from uuid import UUID

from sqlalchemy import select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import NotFoundError
from app.models.catalog import Resource
from app.rules.availability import (
    BranchCalendar,
    BusyKind,
    BusyPeriod,
    ResourceCalendar,
    StaffCalendar,
)
from app.rules.intervals import Interval
from app.schemas.catalog import ResourceResponse
from app.schemas.schedule import StaffMember
from app.services.appointments.busy_times import BUSY_TIMES_QUERY, fetch_busy_times
from app.services.context import BranchContext
from app.services.organization.business_hours import load_weekly_hours
from app.services.queries import fetch_models, get_response_columns

RESOURCES_QUERY = select(*get_response_columns(Resource, ResourceResponse)).order_by(
    col(Resource.id)
)


async def list_candidate_resources(
    session: AsyncSession,
    context: BranchContext,
    resource_id: UUID | None,
    *,
    is_resource_required: bool,
    for_update: bool = False,
) -> list[ResourceResponse]:
    """Return the chosen resource, or every active one if a required resource is not chosen."""
    if resource_id is None and not is_resource_required:
        return []
    is_candidate = col(Resource.id) == resource_id if resource_id else ~col(Resource.is_archived)
    statement = RESOURCES_QUERY.where(col(Resource.branch_id) == context.branch_id, is_candidate)
    if for_update:
        statement = statement.with_for_update(key_share=True)
    resources = await fetch_models(session, ResourceResponse, statement)
    if resource_id is not None and not resources:
        raise NotFoundError("Resource", resource_id)
    return resources


async def load_calendar(
    session: AsyncSession,
    context: BranchContext,
    interval: Interval,
    staff: list[StaffMember],
    resources: list[ResourceResponse],
    *,
    ignored_appointment_id: UUID | None = None,
) -> BranchCalendar:
    """Load what occupies `staff` and `resources` within `interval`.

    Before a write, load `staff` and then `resources` with `for_update=True`: the locks keep the
    calendar true until the transaction ends.
    """
    calendar = BranchCalendar(
        timezone=context.timezone,
        weekly_hours=await load_weekly_hours(session, context.branch_id),
        staff={
            member.id: StaffCalendar(member.name, member.weekly_hours, member.service_ids)
            for member in staff
        },
        resources={
            resource.id: ResourceCalendar(resource.name, resource.capacity, resource.is_archived)
            for resource in resources
        },
    )
    staff_ids = list(calendar.staff)
    for row in await fetch_busy_times(session, context, BUSY_TIMES_QUERY, interval, staff_ids):
        if row.kind == BusyKind.APPOINTMENT and row.record_id == ignored_appointment_id:
            continue
        period = BusyPeriod(BusyKind(row.kind), Interval(row.start_at, row.end_at))
        if period.kind == BusyKind.BRANCH_CLOSURE:
            calendar.closures.append(period.interval)
        if row.staff_id in calendar.staff:
            calendar.staff[row.staff_id].busy_periods.append(period)
        if row.resource_id in calendar.resources:
            calendar.resources[row.resource_id].used_intervals.append(period.interval)
    return calendar
