"""Reassigning a departing employee's bookings and customers, at every branch at once."""

from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, bindparam, func, select, update
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import NotFoundError
from app.models.customers import Customer
from app.models.organization import Brand, Employee, RoleAssignment
from app.rules.intervals import Interval
from app.rules.local_time import get_day_interval
from app.rules.permissions import EmployeeStatus, Permission
from app.schemas.common import MAX_INSTANT
from app.schemas.departures import (
    BrandCustomers,
    CustomerHandover,
    DeparturePreview,
    DepartureTerms,
)
from app.schemas.employees import EmployeeOption
from app.services.appointments.staff_reassignment import list_staff_bookings
from app.services.organization.events import publish_brand_change
from app.services.organization.guards import Editor
from app.services.queries import RowQuery, bind_any_id, fetch_models, fetch_rows

CUSTOMER_COUNTS_QUERY: RowQuery = (
    select(
        col(Brand.id).label("brand_id"),
        col(Brand.name).label("brand_name"),
        func.count().label("customer_count"),
    )
    .join_from(Customer, Brand)
    .where(col(Customer.coach_id) == bindparam("coach_id"))
    .group_by(col(Brand.id))
    .order_by(col(Brand.id))
)

COACHES_QUERY = (
    select(col(Employee.id), col(Employee.name))
    .join(RoleAssignment)
    .where(
        col(RoleAssignment.branch_id) == bind_any_id("branch_ids"),
        col(Employee.id) != bindparam("departing_id"),
        col(Employee.status) == EmployeeStatus.ACTIVE,
        col(Employee.is_bookable),
        col(Employee.last_day).is_(None),
    )
    .distinct()
    .order_by(col(Employee.name))
)


async def preview_handover(
    session: AsyncSession, editor: Editor, employee_id: UUID, terms: DepartureTerms, now: datetime
) -> DeparturePreview:
    def get_interval(timezone: ZoneInfo) -> Interval:
        last_day_end = get_day_interval(terms.last_day, timezone).end
        return Interval(now if terms.should_end_access_now else last_day_end, MAX_INSTANT)

    bookings = await list_staff_bookings(session, editor, employee_id, now, get_interval)
    brands = await _list_brand_customers(session, editor, employee_id)
    return DeparturePreview(**dict(bookings), brands=brands)


async def reassign_customers(
    session: AsyncSession, editor: Editor, employee_id: UUID, handover: CustomerHandover
) -> None:
    coaches = await _list_coaches(session, editor, handover.brand_id, employee_id)
    if handover.coach_id not in {coach.id for coach in coaches}:
        raise NotFoundError("Coach", handover.coach_id)
    is_in_brand = col(Customer.brand_id) == handover.brand_id
    await replace_coach(session, employee_id, handover.coach_id, is_in_brand)
    await publish_brand_change(session, handover.brand_id)


async def replace_coach(
    session: AsyncSession,
    coach_id: UUID,
    new_coach_id: UUID | None,
    *conditions: ColumnElement[bool],
) -> None:
    await session.exec(
        update(Customer)
        .where(col(Customer.coach_id) == coach_id, *conditions)
        .values(coach_id=new_coach_id, version=col(Customer.version) + 1)
    )


async def _list_brand_customers(
    session: AsyncSession, editor: Editor, employee_id: UUID
) -> list[BrandCustomers]:
    parameters = {"coach_id": employee_id}
    return [
        BrandCustomers(
            **row._asdict(), coaches=await _list_coaches(session, editor, row.brand_id, employee_id)
        )
        for row in await fetch_rows(session, CUSTOMER_COUNTS_QUERY, parameters)
    ]


async def _list_coaches(
    session: AsyncSession, editor: Editor, brand_id: UUID, departing_id: UUID
) -> list[EmployeeOption]:
    """Return the staff who stay, at the brand's branches where the caller may assign coaches."""
    branch_ids = [
        access.branch_id
        for access in editor.access_by_branch.values()
        if access.brand_id == brand_id and Permission.CUSTOMERS_ALL in access.permissions
    ]
    parameters = {"branch_ids": branch_ids, "departing_id": departing_id}
    return await fetch_models(session, EmployeeOption, COACHES_QUERY, parameters)
