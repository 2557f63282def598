"""Inviting a new employee, and rehiring a former one."""

from datetime import date
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ConflictError, ErrorCode, InvalidInputError
from app.models.organization import Employee
from app.rules.audit import AuditAction
from app.rules.employment import EmploymentGap
from app.rules.permissions import EmployeeStatus
from app.schemas.employees import EmployeeCreateRequest, EmployeeDetail, RehireRequest
from app.services.auth.users import get_or_create_user_id
from app.services.context import BranchAccess
from app.services.contracts.activation import start_onboarding
from app.services.organization.employee_detail import get_employee
from app.services.organization.employees import (
    build_branch_staff_filter,
    build_organization_filter,
    require_current_employee,
)
from app.services.organization.employment import edit_employment_dates
from app.services.organization.guards import begin_access_change
from app.services.organization.invitations import enqueue_invitation
from app.services.organization.role_assignments import store_roles
from app.services.queries import has_matching_row, load_entity


async def add_employee(
    session: AsyncSession, access: BranchAccess, request: EmployeeCreateRequest
) -> EmployeeDetail:
    """Hire the holder of an email address, or bring in a colleague from another branch."""
    editor = await begin_access_change(session, access)
    employee = await _load_or_create_employee(session, access, request)
    require_current_employee(employee)
    is_at_branch = build_branch_staff_filter(access.branch_id)
    if await has_matching_row(session, col(Employee.id) == employee.id, is_at_branch):
        raise ConflictError(
            ErrorCode.EMPLOYEE_ALREADY_AT_BRANCH,
            f"employee_id={employee.id} already has a role at branch_id={access.branch_id}",
            field="email",
        )
    await store_roles(
        session, access, editor, employee, request.role_ids, AuditAction.EMPLOYEE_ADDED
    )
    await enqueue_invitation(session, access, employee)
    return await get_employee(session, access, employee.id)


async def rehire_employee(
    session: AsyncSession, access: BranchAccess, employee_id: UUID, request: RehireRequest
) -> EmployeeDetail:
    """Only the home branch rehires, since another would gain the employee's pay history."""
    editor = await begin_access_change(session, access)
    is_at_home_branch = col(Employee.home_branch_id) == access.branch_id
    employee = await load_entity(session, Employee, employee_id, is_at_home_branch, for_update=True)
    if employee.status != EmployeeStatus.LEFT or employee.last_day is None:
        raise ConflictError(
            ErrorCode.EMPLOYEE_STILL_EMPLOYED,
            f"employee_id={employee_id} has status={employee.status}",
        )
    if request.rehire_date <= employee.last_day:
        raise InvalidInputError(
            ErrorCode.REHIRE_DATE_TOO_EARLY,
            f"rehire_date={request.rehire_date} is not after last_day={employee.last_day}",
            field="rehire_date",
        )

    gap = EmploymentGap(last_day=employee.last_day, rehire_date=request.rehire_date)
    employee.status = EmployeeStatus.ACTIVE
    await start_onboarding(session, employee)
    await store_roles(
        session, access, editor, employee, request.role_ids, AuditAction.EMPLOYEE_REHIRED
    )
    async with edit_employment_dates(session, access, employee, request.rehire_date, date.max):
        employee.employment_gaps = [*employee.employment_gaps, gap.model_dump(mode="json")]
        employee.last_day = None
    await enqueue_invitation(session, access, employee)
    return await get_employee(session, access, employee_id)


async def allocate_employee_number(session: AsyncSession, organization_id: UUID) -> str:
    """Return the next number. The caller has created or locked the organization."""
    numbers = await session.exec(
        select(Employee.employee_number).where(Employee.organization_id == organization_id)
    )
    highest_number = max((int(number) for number in numbers if number.isdecimal()), default=0)
    return f"{highest_number + 1:04d}"


async def _load_or_create_employee(
    session: AsyncSession, access: BranchAccess, request: EmployeeCreateRequest
) -> Employee:
    user_id = await get_or_create_user_id(session, request.email, access.now)
    statement = select(Employee).where(
        build_organization_filter(access), Employee.user_id == user_id
    )
    employee = (await session.exec(statement)).first()
    if employee is None:
        employee = Employee(
            organization_id=access.organization_id,
            user_id=user_id,
            home_branch_id=access.branch_id,
            name=request.name,
            employee_number=await allocate_employee_number(session, access.organization_id),
            hire_date=access.today,
            is_bookable=request.is_bookable,
        )
        session.add(employee)
        await start_onboarding(session, employee)
    return employee
