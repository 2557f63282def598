from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.organization import Employee
from app.rules.permissions import Permission
from app.services.context import BranchAccess
from app.services.organization.employees import (
    build_employee_scope,
)
from app.services.organization.guards import load_editor
from app.services.queries import load_entity


async def load_employee_record(
    session: AsyncSession, access: BranchAccess, employee_id: UUID, *, for_update: bool = False
) -> Employee:
    """Load the caller, or an employee of this branch whom they manage at the home branch."""
    scope = (col(Employee.id) == access.employee_id) | build_employee_scope(access)
    employee = await load_entity(session, Employee, employee_id, scope, for_update=for_update)
    if employee.id != access.employee_id:
        editor = await load_editor(session, access)
        editor.require_home_branch_permission(employee, Permission.EMPLOYEES_EDIT)
    return employee
