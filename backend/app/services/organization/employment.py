"""An employee's record, with their hire date, clock mode and home branch."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ErrorCode, ForbiddenError, InvalidInputError, NotFoundError
from app.models.organization import Branch, Employee, RoleAssignment
from app.rules.audit import AuditAction
from app.rules.permissions import Permission
from app.schemas.employees import EmployeeBranch, EmployeeDetail, EmploymentRequest
from app.schemas.events import EventType
from app.services.attendance.employments import EMPLOYMENTS_QUERY, Employment
from app.services.audit import record_audit_entry
from app.services.auth.access import load_access_by_branch
from app.services.context import BranchAccess
from app.services.contracts.activation import activate_finished_employees
from app.services.events import publish_event
from app.services.organization.employees import (
    build_branch_staff_filter,
    list_employees,
    require_home_branch_permission,
)
from app.services.organization.roles import require_editable_employee
from app.services.payroll.month_lock import edit_period
from app.services.queries import fetch_models, load_entity


async def get_employee(
    session: AsyncSession, access: BranchAccess, employee_id: UUID
) -> EmployeeDetail:
    employees = await list_employees(session, access, col(Employee.id) == employee_id)
    if not employees:
        raise NotFoundError("Employee", employee_id)
    [employee] = employees
    branches = await _list_branches(session, employee_id, employee.home_branch_id)
    return EmployeeDetail(**employee.model_dump(), branches=branches)


async def update_employment(
    session: AsyncSession, access: BranchAccess, employee_id: UUID, request: EmploymentRequest
) -> EmployeeDetail:
    is_at_branch = build_branch_staff_filter(access.branch_id)
    employee = await load_entity(session, Employee, employee_id, is_at_branch, for_update=True)
    await require_editable_employee(session, access, employee_id)
    await require_home_branch_permission(session, access, employee, Permission.EMPLOYEES_EDIT)
    previous_values = employee.model_dump(include=set(EmploymentRequest.model_fields))

    employee.clock_mode = request.clock_mode
    if request.hire_date != employee.hire_date:
        await _change_hire_date(session, access, employee, request.hire_date)
    if request.home_branch_id != employee.home_branch_id:
        await _change_home_branch(session, access, employee, request.home_branch_id)
        await activate_finished_employees(session, access.organization_id)

    record_audit_entry(
        session,
        access,
        AuditAction.EMPLOYMENT_UPDATED,
        employee_id,
        before=previous_values,
        after=request,
    )
    detail = await get_employee(session, access, employee_id)
    for branch in detail.branches:
        await publish_event(session, EventType.ACCESS_CHANGED, branch.id, employee_id)
    return detail


async def _list_branches(
    session: AsyncSession, employee_id: UUID, home_branch_id: UUID
) -> list[EmployeeBranch]:
    role_branch_ids = select(col(RoleAssignment.branch_id)).where(
        col(RoleAssignment.employee_id) == employee_id
    )
    statement = (
        select(col(Branch.id), col(Branch.name))
        .where(col(Branch.id).in_(role_branch_ids) | (col(Branch.id) == home_branch_id))
        .order_by(col(Branch.name))
    )
    return await fetch_models(session, EmployeeBranch, statement)


async def _change_hire_date(
    session: AsyncSession, access: BranchAccess, employee: Employee, hire_date: date
) -> None:
    if employee.last_day is not None and employee.last_day < hire_date:
        raise InvalidInputError(
            ErrorCode.HIRE_DATE_AFTER_LAST_DAY,
            f"hire_date={hire_date} is after last_day={employee.last_day}",
            field="hire_date",
        )
    statement = EMPLOYMENTS_QUERY.where(col(Employee.id) == employee.id)
    [employment] = await fetch_models(session, Employment, statement)
    # The later of the two dates is a day of the employment either way.
    first_date = min(employee.hire_date, hire_date)
    last_date = max(employee.hire_date, hire_date) - timedelta(days=1)
    async with edit_period(session, access, employment, first_date, last_date):
        employee.hire_date = employment.hire_date = hire_date


async def _change_home_branch(
    session: AsyncSession, access: BranchAccess, employee: Employee, branch_id: UUID
) -> None:
    previous_branch_id = employee.home_branch_id
    branches = await _list_branches(session, employee.id, previous_branch_id)
    if branch_id not in {branch.id for branch in branches}:
        raise NotFoundError("Branch", branch_id)
    employee.home_branch_id = branch_id
    await require_home_branch_permission(session, access, employee, Permission.EMPLOYEES_EDIT)

    caller_access = await load_access_by_branch(session, access.employee_id, access.now)
    gained = caller_access[branch_id].permissions - caller_access[previous_branch_id].permissions
    if Permission.SALARIES_MANAGE in gained:
        raise ForbiddenError(
            ErrorCode.PERMISSION_ESCALATION,
            f"home_branch_id={branch_id} would show the caller the pay of "
            f"employee_id={employee.id}",
        )
