from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.organization import Employee
from app.rules.permissions import Permission
from app.services.context import BranchAccess
from app.services.organization.employees import (
    build_branch_staff_filter,
    require_home_branch_permission,
)
from app.services.queries import load_entity


async def load_employee_record(
    session: AsyncSession, access: BranchAccess, employee_id: UUID, *, for_update: bool = False
) -> Employee:
    """Load the caller, or an employee of this branch whom they manage at the home branch."""
    scope = (
        (col(Employee.id) == access.employee_id)
        | (col(Employee.home_branch_id) == access.branch_id)
        | build_branch_staff_filter(access.branch_id)
    )
    employee = await load_entity(session, Employee, employee_id, scope, for_update=for_update)
    if employee.id != access.employee_id:
        await require_home_branch_permission(session, access, employee, Permission.EMPLOYEES_EDIT)
    return employee
