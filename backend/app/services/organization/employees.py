"""The employees of a branch."""

from uuid import UUID

import sqlmodel
from sqlalchemy import ColumnElement, delete, exists, func, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ConflictError, ErrorCode, ForbiddenError
from app.models.auth import User
from app.models.organization import Employee, Organization, RoleAssignment
from app.rules.audit import AuditAction
from app.rules.permissions import Permission
from app.schemas.employees import EmployeeCreateRequest, EmployeeResponse, EmployeeUpdateRequest
from app.schemas.events import EventType
from app.services.audit import record_audit_entry
from app.services.auth.access import load_access_by_branch
from app.services.auth.users import get_or_create_user_id
from app.services.context import BranchAccess
from app.services.contracts.activation import start_onboarding
from app.services.events import publish_event
from app.services.organization.roles import require_editable_employee, require_grantable_roles
from app.services.queries import fetch_models, get_response_columns, has_matching_row, load_entity

EMPLOYEES_QUERY = (
    select(
        *get_response_columns(Employee, EmployeeResponse),
        col(User.email),
        func.array_agg(col(RoleAssignment.role_id)).label("role_ids"),
    )
    .join_from(Employee, User)
    .join(RoleAssignment)
    .group_by(col(Employee.id), col(User.id))
    .order_by(col(Employee.name))
)


def build_branch_staff_filter(branch_id: UUID | ColumnElement[UUID]) -> ColumnElement[bool]:
    """Match the employees who hold a role at the branch."""
    return exists().where(
        col(RoleAssignment.employee_id) == Employee.id, col(RoleAssignment.branch_id) == branch_id
    )


async def list_employees(
    session: AsyncSession, access: BranchAccess, *conditions: ColumnElement[bool]
) -> list[EmployeeResponse]:
    is_at_branch = col(RoleAssignment.branch_id) == access.branch_id
    statement = EMPLOYEES_QUERY.where(is_at_branch, *conditions)
    return await fetch_models(session, EmployeeResponse, statement)


async def add_employee(
    session: AsyncSession, access: BranchAccess, request: EmployeeCreateRequest
) -> EmployeeResponse:
    """Hire the holder of an email address, or bring in a colleague from another branch."""
    await require_grantable_roles(session, access, request.role_ids)
    employee = await _get_or_create_employee(session, access, request)
    is_at_branch = build_branch_staff_filter(access.branch_id)
    if await has_matching_row(session, col(Employee.id) == employee.id, is_at_branch):
        raise ConflictError(
            ErrorCode.EMPLOYEE_ALREADY_AT_BRANCH,
            f"employee_id={employee.id} already has a role at branch_id={access.branch_id}",
            field="email",
        )
    return await _assign_roles(
        session, access, employee, request.role_ids, AuditAction.EMPLOYEE_ADDED
    )


async def update_employee(
    session: AsyncSession, access: BranchAccess, employee_id: UUID, request: EmployeeUpdateRequest
) -> EmployeeResponse:
    is_at_branch = build_branch_staff_filter(access.branch_id)
    employee = await load_entity(session, Employee, employee_id, is_at_branch, for_update=True)
    await require_editable_employee(session, access, employee.id)
    await require_grantable_roles(session, access, request.role_ids)
    if (employee.name, employee.is_bookable) != (request.name, request.is_bookable):
        await require_home_branch_permission(session, access, employee, Permission.EMPLOYEES_EDIT)
        employee.name = request.name
        employee.is_bookable = request.is_bookable
    return await _assign_roles(
        session, access, employee, request.role_ids, AuditAction.EMPLOYEE_UPDATED
    )


async def require_home_branch_permission(
    session: AsyncSession, access: BranchAccess, employee: Employee, permission: Permission
) -> None:
    caller_access = await load_access_by_branch(session, access.employee_id, access.now)
    home_access = caller_access.get(employee.home_branch_id)
    if home_access is None or permission not in home_access.permissions:
        raise ForbiddenError(
            ErrorCode.PERMISSION_DENIED,
            f"permission={permission} is required at home_branch_id={employee.home_branch_id}",
        )


async def allocate_employee_number(session: AsyncSession, organization_id: UUID) -> str:
    """Return the next number. The organization stays locked until the transaction ends."""
    await session.get_one(Organization, organization_id, with_for_update={"key_share": True})
    numbers = await session.exec(
        sqlmodel.select(Employee.employee_number).where(Employee.organization_id == organization_id)
    )
    highest_number = max((int(number) for number in numbers if number.isdecimal()), default=0)
    return f"{highest_number + 1:04d}"


async def _get_or_create_employee(
    session: AsyncSession, access: BranchAccess, request: EmployeeCreateRequest
) -> Employee:
    # Allocated first, because its lock also serialises two invitations of one address.
    employee_number = await allocate_employee_number(session, access.organization_id)
    user_id = await get_or_create_user_id(session, request.email, access.now)
    statement = sqlmodel.select(Employee).where(
        Employee.organization_id == access.organization_id, Employee.user_id == user_id
    )
    employee = (await session.exec(statement)).first()
    if employee is None:
        employee = Employee(
            organization_id=access.organization_id,
            user_id=user_id,
            home_branch_id=access.branch_id,
            name=request.name,
            employee_number=employee_number,
            hire_date=access.today,
            is_bookable=request.is_bookable,
        )
        session.add(employee)
        await start_onboarding(session, employee)
    return employee


async def _assign_roles(
    session: AsyncSession,
    access: BranchAccess,
    employee: Employee,
    role_ids: list[UUID],
    audit_action: AuditAction,
) -> EmployeeResponse:
    await session.exec(
        delete(RoleAssignment).where(
            col(RoleAssignment.employee_id) == employee.id,
            col(RoleAssignment.branch_id) == access.branch_id,
        )
    )
    session.add_all(
        RoleAssignment(employee_id=employee.id, branch_id=access.branch_id, role_id=role_id)
        for role_id in set(role_ids)
    )
    record_audit_entry(
        session, access, audit_action, employee.id, name=employee.name, role_ids=role_ids
    )
    await publish_event(session, EventType.ACCESS_CHANGED, access.branch_id, employee.id)
    [response] = await list_employees(session, access, col(Employee.id) == employee.id)
    return response
