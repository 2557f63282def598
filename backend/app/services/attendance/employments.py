"""Loads employees with what attendance and pay need to know of their home branch."""

from datetime import date
from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic import BaseModel
from sqlalchemy import bindparam, func, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import NotFoundError
from app.models.organization import Branch, Brand, Employee
from app.rules.employment import EmploymentGap, is_employment_date
from app.rules.local_time import list_month_dates
from app.rules.permissions import Permission
from app.rules.punches import ClockMode
from app.services.context import BranchAccess
from app.services.queries import (
    RowQuery,
    bind_any_id,
    fetch_models,
    get_response_columns,
    require_found,
)


class Employment(BaseModel):
    """`id` is the employee's. `timezone` and `currency` are those of the home branch."""

    id: UUID
    name: str
    employee_number: str
    hire_date: date
    last_day: date | None
    employment_gaps: list[EmploymentGap]
    clock_mode: ClockMode
    home_branch_id: UUID
    home_branch_name: str
    home_brand_id: UUID
    timezone: ZoneInfo
    currency: str

    def overlaps_month(self, month: str) -> bool:
        return any(
            is_employment_date(local_date, self.hire_date, self.last_day, self.employment_gaps)
            for local_date in list_month_dates(month)
        )


IS_HOME_BRANCH = col(Branch.id) == Employee.home_branch_id

# Subqueries, because a locking join would drop the row if the home branch changed meanwhile.
EMPLOYMENTS_QUERY: RowQuery = select(
    *get_response_columns(Employee, Employment),
    select(col(Branch.name)).where(IS_HOME_BRANCH).label("home_branch_name"),
    select(col(Branch.brand_id)).where(IS_HOME_BRANCH).label("home_brand_id"),
    select(col(Branch.timezone)).where(IS_HOME_BRANCH).label("timezone"),
    select(col(Brand.currency)).join_from(Branch, Brand).where(IS_HOME_BRANCH).label("currency"),
).order_by(col(Employee.id))

EMPLOYMENTS_BY_ID_QUERY = EMPLOYMENTS_QUERY.where(col(Employee.id) == bind_any_id("employee_ids"))
EMPLOYMENT_QUERY = EMPLOYMENTS_QUERY.where(
    col(Employee.id) == bindparam("employee_id"),
    (col(Employee.id) == bindparam("caller_id"))
    | (col(Employee.home_branch_id) == bindparam("branch_id")),
)
LOCKING_EMPLOYMENT_QUERY = EMPLOYMENT_QUERY.with_for_update(key_share=True)


async def load_employment(
    session: AsyncSession, access: BranchAccess, employee_id: UUID, *, for_update: bool = False
) -> Employment:
    """Load the caller, or an employee whose home branch is the current one."""
    statement = LOCKING_EMPLOYMENT_QUERY if for_update else EMPLOYMENT_QUERY
    parameters = {
        "employee_id": employee_id,
        "caller_id": access.employee_id,
        "branch_id": access.branch_id,
    }
    employments = await fetch_models(session, Employment, statement, parameters)
    return require_found(employments, "Employee", employee_id)


async def load_home_employment(
    session: AsyncSession, access: BranchAccess, employee_id: UUID, *, for_update: bool = False
) -> Employment:
    """Unlike `load_employment`, it does not find the caller outside their own home branch."""
    employment = await load_employment(session, access, employee_id, for_update=for_update)
    if employment.home_branch_id != access.branch_id:
        raise NotFoundError("Employee", employee_id)
    return employment


async def list_employments(session: AsyncSession, employee_ids: list[UUID]) -> list[Employment]:
    parameters = {"employee_ids": employee_ids}
    return await fetch_models(session, Employment, EMPLOYMENTS_BY_ID_QUERY, parameters)


async def list_month_employments(
    session: AsyncSession, branch_id: UUID, month: str, *, for_update: bool = False
) -> list[Employment]:
    """Return, by name, those with `branch_id` as home branch who were employed in `month`."""
    dates = list_month_dates(month)
    statement = EMPLOYMENTS_QUERY.where(
        col(Employee.home_branch_id) == branch_id,
        col(Employee.hire_date) <= dates[-1],
        func.coalesce(col(Employee.last_day), date.max) >= dates[0],
    )
    if for_update:
        statement = statement.with_for_update(key_share=True)
    candidates = await fetch_models(session, Employment, statement)
    employments = [employment for employment in candidates if employment.overlaps_month(month)]
    return sorted(employments, key=lambda employment: employment.name.casefold())


def require_read_permission(
    access: BranchAccess, employee_id: UUID, *, own: Permission, others: Permission
) -> None:
    """`others` opens any employee's record, and `own` only the caller's."""
    if others not in access.permissions:
        access.require_permission(own if employee_id == access.employee_id else others)
