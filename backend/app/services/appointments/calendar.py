"""Loads the `BranchCalendar` that the conflict and slot rules read."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select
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
from app.services.appointments.busy_times import (
    BUSY_TIMES_QUERY,
    fetch_busy_times,
    fetch_overlapping_times,
)
from app.services.context import BranchContext
from app.services.organization.business_hours import load_weekly_hours
from app.services.queries import ResultRow, fetch_models, get_response_columns

RESOURCES_QUERY = select(*get_response_columns(Resource, ResourceResponse)).order_by(
    col(Resource.id)
)


async def list_resources(
    session: AsyncSession,
    context: BranchContext,
    condition: ColumnElement[bool],
    *,
    for_update: bool,
) -> list[ResourceResponse]:
    statement = RESOURCES_QUERY.where(col(Resource.branch_id) == context.branch_id, condition)
    if for_update:
        statement = statement.with_for_update(key_share=True)
    return await fetch_models(session, ResourceResponse, statement)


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
    resources = await list_resources(session, context, is_candidate, for_update=for_update)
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
    ignored_record_id: UUID | None = None,
) -> BranchCalendar:
    """Load what occupies `staff` and `resources` within `interval`.

    Before a write, load `staff` and then `resources` with `for_update=True`: the locks keep the
    calendar valid until the transaction ends.
    """
    staff_ids = [member.id for member in staff]
    busy_rows = await fetch_busy_times(session, context, BUSY_TIMES_QUERY, interval, staff_ids)
    if ignored_record_id is not None:
        busy_rows = [row for row in busy_rows if row.record_id != ignored_record_id]
    return await _prepare_calendar(session, context, staff, resources, busy_rows)


async def load_sparse_calendar(
    session: AsyncSession,
    context: BranchContext,
    intervals: list[Interval],
    staff: list[StaffMember],
    resources: list[ResourceResponse],
) -> BranchCalendar:
    """Like `load_calendar`, for `intervals` that lie weeks apart. It omits the time between."""
    staff_ids = [member.id for member in staff]
    busy_rows = await fetch_overlapping_times(session, context, intervals, staff_ids)
    return await _prepare_calendar(session, context, staff, resources, busy_rows)


async def _prepare_calendar(
    session: AsyncSession,
    context: BranchContext,
    staff: list[StaffMember],
    resources: list[ResourceResponse],
    busy_rows: Sequence[ResultRow],
) -> BranchCalendar:
    calendar = BranchCalendar(
        timezone=context.timezone,
        weekly_hours=await load_weekly_hours(session, context.branch_id),
        staff={
            member.id: StaffCalendar(
                member.name, member.weekly_hours, member.service_ids, member.last_day
            )
            for member in staff
        },
        resources={
            resource.id: ResourceCalendar(resource.name, resource.capacity, resource.is_archived)
            for resource in resources
        },
    )
    for kind, start_at, end_at, staff_id, resource_id, *_ in busy_rows:
        period = BusyPeriod(BusyKind(kind), Interval(start_at, end_at))
        if period.kind == BusyKind.BRANCH_CLOSURE:
            calendar.closures.append(period.interval)
        if staff_calendar := calendar.staff.get(staff_id):
            staff_calendar.add_period(period)
        if resource_calendar := calendar.resources.get(resource_id):
            resource_calendar.used_intervals.append(period.interval)
    return calendar
