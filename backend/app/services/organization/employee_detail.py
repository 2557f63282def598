"""One employee's record, as the employee screen shows it."""

from uuid import UUID

from sqlalchemy import func, or_, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.organization import Branch, Employee, Role, RoleAssignment
from app.rules.employment import EmploymentGap
from app.rules.permissions import Permission
from app.schemas.employees import EmployeeBranch, EmployeeDetail, UncoveredBookings
from app.services.appointments.pending_bookings import PENDING_BOOKINGS
from app.services.auth.access import load_access_by_branch
from app.services.context import BranchAccess
from app.services.organization.employees import (
    build_branch_staff_filter,
    build_employee_scope,
    list_employees,
)
from app.services.organization.guards import load_editor
from app.services.queries import RowQuery, build_local_date, fetch_models, load_entity

BOOKING_DATE = build_local_date(PENDING_BOOKINGS.c.start_at, col(Branch.timezone))

UNCOVERED_BOOKINGS_QUERY: RowQuery = (
    select(
        col(Branch.id).label("branch_id"),
        col(Branch.name).label("branch_name"),
        func.count().label("booking_count"),
        func.min(BOOKING_DATE).label("first_date"),
    )
    .join_from(PENDING_BOOKINGS, Branch, col(Branch.id) == PENDING_BOOKINGS.c.branch_id)
    .join(Employee, col(Employee.id) == PENDING_BOOKINGS.c.staff_id)
    .where(
        or_(col(Employee.last_day) < BOOKING_DATE, ~build_branch_staff_filter(col(Branch.id))),
    )
    .group_by(col(Branch.id))
    .order_by(col(Branch.name))
)


async def get_employee(
    session: AsyncSession, access: BranchAccess, employee_id: UUID
) -> EmployeeDetail:
    employee = await load_entity(session, Employee, employee_id, build_employee_scope(access))
    [summary] = await list_employees(session, access, col(Employee.id) == employee_id)
    editor = await load_editor(session, access)
    target_access = (await load_access_by_branch(session, employee_id, access.now)).values()
    bookings_query = UNCOVERED_BOOKINGS_QUERY.where(
        PENDING_BOOKINGS.c.staff_id == employee_id, PENDING_BOOKINGS.c.start_at >= access.now
    )
    return EmployeeDetail(
        **summary.model_dump(),
        branches=await list_employee_branches(session, employee),
        employment_gaps=[EmploymentGap.model_validate(gap) for gap in employee.employment_gaps],
        uncovered_bookings=await fetch_models(session, UncoveredBookings, bookings_query),
        is_default_merchant=any(target.is_default_merchant for target in target_access),
        is_editable=editor.has_permission(employee.home_branch_id, Permission.EMPLOYEES_EDIT)
        and all(editor.includes_access(target) for target in target_access),
    )


async def list_employee_branches(session: AsyncSession, employee: Employee) -> list[EmployeeBranch]:
    is_own_assignment = (col(RoleAssignment.branch_id) == Branch.id) & (
        col(RoleAssignment.employee_id) == employee.id
    )
    statement = (
        select(
            col(Branch.id),
            col(Branch.name),
            func.array_remove(func.array_agg(col(Role.id)), None).label("role_ids"),
            func.array_remove(func.array_agg(col(Role.name)), None).label("role_names"),
        )
        .outerjoin_from(Branch, RoleAssignment, is_own_assignment)
        .outerjoin(Role, col(Role.id) == RoleAssignment.role_id)
        .where(col(Role.id).is_not(None) | (col(Branch.id) == employee.home_branch_id))
        .group_by(col(Branch.id))
        .order_by(col(Branch.name))
    )
    return await fetch_models(session, EmployeeBranch, statement)
