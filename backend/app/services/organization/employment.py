"""An employee's hire date, clock mode and home branch."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import date, timedelta
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ErrorCode, ForbiddenError, InvalidInputError, NotFoundError
from app.models.organization import Employee
from app.rules.audit import AuditAction
from app.rules.permissions import HOME_BRANCH_PERMISSIONS, Permission
from app.schemas.employees import EmployeeDetail, EmploymentRequest
from app.services.attendance.employments import Employment, list_employments
from app.services.audit import record_audit_entry
from app.services.context import BranchAccess
from app.services.contracts.activation import activate_finished_employees
from app.services.organization.employee_detail import get_employee, list_employee_branches
from app.services.organization.employees import load_editable_employee
from app.services.organization.events import publish_employee_change
from app.services.organization.guards import Editor, begin_access_change
from app.services.payroll.month_lock import edit_period

AUDITED_FIELDS = {"hire_date", "clock_mode", "home_branch_name"}


async def update_employment(
    session: AsyncSession, access: BranchAccess, employee_id: UUID, request: EmploymentRequest
) -> EmployeeDetail:
    editor = await begin_access_change(session, access)
    employee = await load_editable_employee(session, access, editor, employee_id)
    previous = await load_unscoped_employment(session, employee_id)

    employee.clock_mode = request.clock_mode
    if request.hire_date != employee.hire_date:
        _validate_hire_date(previous, request.hire_date)
        await _change_hire_date(session, access, employee, request.hire_date)
    if request.home_branch_id != employee.home_branch_id:
        await _change_home_branch(session, editor, employee, request.home_branch_id)
        await activate_finished_employees(session, access.organization_id)

    record_audit_entry(
        session,
        access,
        AuditAction.EMPLOYMENT_UPDATED,
        employee_id,
        before=previous.model_dump(include=AUDITED_FIELDS),
        after=(await load_unscoped_employment(session, employee_id)).model_dump(
            include=AUDITED_FIELDS
        ),
    )
    await publish_employee_change(session, employee)
    return await get_employee(session, access, employee_id)


async def load_unscoped_employment(session: AsyncSession, employee_id: UUID) -> Employment:
    [employment] = await list_employments(session, [employee_id])
    return employment


@asynccontextmanager
async def edit_employment_dates(
    session: AsyncSession,
    access: BranchAccess,
    employee: Employee,
    first_date: date,
    last_date: date,
) -> AsyncIterator[None]:
    """`edit_period` for a block that changes whether the locked `employee` is employed then."""
    employment = await load_unscoped_employment(session, employee.id)
    async with edit_period(session, access, employment, first_date, last_date):
        yield
        updated = await load_unscoped_employment(session, employee.id)
        employment.hire_date = updated.hire_date
        employment.last_day = updated.last_day
        employment.employment_gaps = updated.employment_gaps


def _validate_hire_date(employment: Employment, hire_date: date) -> None:
    gaps = employment.employment_gaps
    last_day = gaps[0].last_day if gaps else employment.last_day
    if last_day is not None and last_day < hire_date:
        raise InvalidInputError(
            ErrorCode.HIRE_DATE_AFTER_LAST_DAY,
            f"hire_date={hire_date} is after last_day={last_day}",
            field="hire_date",
        )


async def _change_hire_date(
    session: AsyncSession, access: BranchAccess, employee: Employee, hire_date: date
) -> None:
    # The later of the two dates is a day of the employment either way.
    first_date = min(employee.hire_date, hire_date)
    last_date = max(employee.hire_date, hire_date) - timedelta(days=1)
    async with edit_employment_dates(session, access, employee, first_date, last_date):
        employee.hire_date = hire_date


async def _change_home_branch(
    session: AsyncSession, editor: Editor, employee: Employee, branch_id: UUID
) -> None:
    if branch_id not in {branch.id for branch in await list_employee_branches(session, employee)}:
        raise NotFoundError("Branch", branch_id)
    previous_permissions = editor.access_by_branch[employee.home_branch_id].permissions
    employee.home_branch_id = branch_id
    editor.require_home_branch_permission(employee, Permission.EMPLOYEES_EDIT)

    gained_permissions = editor.access_by_branch[branch_id].permissions - previous_permissions
    if gained_permissions & HOME_BRANCH_PERMISSIONS:
        raise ForbiddenError(
            ErrorCode.PERMISSION_ESCALATION,
            f"home_branch_id={branch_id} would give the caller access to the attendance or pay of "
            f"employee_id={employee.id}",
        )
