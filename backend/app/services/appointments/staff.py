"""The staff who can be booked at a branch."""

from functools import cache
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.availability import StaffAvailability
from app.models.organization import Employee
from app.rules.permissions import EmployeeStatus
from app.schemas.schedule import StaffMember
from app.services.organization.employees import build_branch_staff_filter
from app.services.queries import RowQuery, fetch_models, get_response_columns, require_found

STAFF_QUERY = (
    select(
        *get_response_columns(Employee, StaffMember),
        col(StaffAvailability.weekly_hours),
        col(StaffAvailability.service_ids),
    )
    .outerjoin_from(
        Employee,
        StaffAvailability,
        (col(StaffAvailability.employee_id) == Employee.id)
        & (col(StaffAvailability.branch_id) == bindparam("branch_id")),
    )
    .where(build_branch_staff_filter(bindparam("branch_id")))
)

BOOKABLE_STAFF_QUERY = STAFF_QUERY.where(
    col(Employee.status) == EmployeeStatus.ACTIVE, col(Employee.is_bookable)
).order_by(col(Employee.id))


async def list_bookable_staff(
    session: AsyncSession,
    branch_id: UUID,
    staff_ids: list[UUID] | None = None,
    *,
    for_update: bool = False,
) -> list[StaffMember]:
    """Return the bookable staff among `staff_ids`, or all of them for None."""
    statement = _build_bookable_query(has_staff_ids=staff_ids is not None, for_update=for_update)
    parameters = {"branch_id": branch_id, "staff_ids": staff_ids}
    return await fetch_models(session, StaffMember, statement, parameters)


async def get_staff_member(session: AsyncSession, branch_id: UUID, staff_id: UUID) -> StaffMember:
    """Return an employee of the branch with their hours and services, bookable or not."""
    statement = STAFF_QUERY.where(col(Employee.id) == staff_id)
    members = await fetch_models(session, StaffMember, statement, {"branch_id": branch_id})
    return require_found(members, "Employee", staff_id)


@cache
def _build_bookable_query(*, has_staff_ids: bool, for_update: bool) -> RowQuery:
    statement = BOOKABLE_STAFF_QUERY
    if has_staff_ids:
        statement = statement.where(col(Employee.id).in_(bindparam("staff_ids")))
    if for_update:
        statement = statement.with_for_update(of=Employee, key_share=True)
    return statement
