"""Which employees a branch may access, and the list of them."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, exists, func, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ConflictError, ErrorCode
from app.models.auth import User
from app.models.organization import Employee, Role, RoleAssignment
from app.rules.permissions import EmployeeStatus, Permission
from app.schemas.employees import EmployeeResponse
from app.services.context import BranchAccess, BranchContext
from app.services.organization.guards import Editor, require_included_employee
from app.services.queries import fetch_models, get_response_columns, load_entity

EMPLOYEES_QUERY = (
    select(
        *get_response_columns(Employee, EmployeeResponse),
        func.coalesce(User.email, "").label("email"),
        col(User.first_signed_in_at).is_not(None).label("has_signed_in"),
    )
    .join_from(Employee, User)
    .order_by(col(Employee.name))
)


def build_organization_filter(context: BranchContext) -> ColumnElement[bool]:
    return col(Employee.organization_id) == context.organization_id


def build_branch_staff_filter(branch_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """Match the employees who hold a role at the branch."""
    return exists().where(
        col(RoleAssignment.employee_id) == Employee.id, col(RoleAssignment.branch_id) == branch_id
    )


def build_employee_scope(context: BranchContext) -> ColumnElement[bool]:
    """Also match former employees, who hold no role, at their home branch."""
    is_at_home_branch = col(Employee.home_branch_id) == context.branch_id
    is_at_branch = is_at_home_branch | build_branch_staff_filter(context.branch_id)
    return build_organization_filter(context) & is_at_branch


async def list_employees(
    session: AsyncSession, access: BranchAccess, *conditions: ColumnElement[bool]
) -> list[EmployeeResponse]:
    role_names = (
        select(col(Role.name))
        .join(RoleAssignment)
        .where(
            col(RoleAssignment.employee_id) == Employee.id,
            col(RoleAssignment.branch_id) == access.branch_id,
        )
        .order_by(col(Role.id))
    )
    statement = EMPLOYEES_QUERY.add_columns(
        func.array(role_names.scalar_subquery()).label("role_names")
    ).where(build_employee_scope(access), *conditions)
    return await fetch_models(session, EmployeeResponse, statement)


async def load_editable_employee(
    session: AsyncSession,
    access: BranchAccess,
    editor: Editor,
    employee_id: UUID,
    *,
    for_update: bool = True,
) -> Employee:
    scope = build_employee_scope(access)
    employee = await load_entity(session, Employee, employee_id, scope, for_update=for_update)
    await require_included_employee(session, editor, employee_id, access.now)
    editor.require_home_branch_permission(employee, Permission.EMPLOYEES_EDIT)
    return employee


def require_current_employee(employee: Employee) -> None:
    if employee.status == EmployeeStatus.LEFT:
        raise ConflictError(
            ErrorCode.EMPLOYEE_HAS_LEFT,
            f"employee_id={employee.id} left with last_day={employee.last_day}",
        )
