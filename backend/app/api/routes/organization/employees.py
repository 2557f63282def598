from typing import Annotated
from uuid import UUID

from app.api.dependencies import DatabaseSession, require_permission
from app.api.routing import create_branch_router
from app.rules.permissions import Permission
from app.schemas.employees import (
    EmployeeCreateRequest,
    EmployeeDetail,
    EmployeeResponse,
    EmployeeUpdateRequest,
    EmploymentRequest,
    RoleResponse,
)
from app.schemas.events import Topic
from app.services.context import BranchAccess
from app.services.organization import employees, employment, roles

router = create_branch_router(Topic.EMPLOYEES)

EmployeesAccess = Annotated[BranchAccess, require_permission(Permission.EMPLOYEES_EDIT)]


@router.get("/employees")
async def list_employees(
    session: DatabaseSession, access: EmployeesAccess
) -> list[EmployeeResponse]:
    return await employees.list_employees(session, access)


@router.post("/employees")
async def add_employee(
    body: EmployeeCreateRequest, session: DatabaseSession, access: EmployeesAccess
) -> EmployeeResponse:
    return await employees.add_employee(session, access, body)


@router.get("/employees/{employee_id}")
async def get_employee(
    employee_id: UUID, session: DatabaseSession, access: EmployeesAccess
) -> EmployeeDetail:
    return await employment.get_employee(session, access, employee_id)


@router.put("/employees/{employee_id}")
async def update_employee(
    employee_id: UUID,
    body: EmployeeUpdateRequest,
    session: DatabaseSession,
    access: EmployeesAccess,
) -> EmployeeResponse:
    return await employees.update_employee(session, access, employee_id, body)


@router.put("/employees/{employee_id}/employment")
async def update_employment(
    employee_id: UUID, body: EmploymentRequest, session: DatabaseSession, access: EmployeesAccess
) -> EmployeeDetail:
    return await employment.update_employment(session, access, employee_id, body)


@router.get("/roles")
async def list_roles(session: DatabaseSession, access: EmployeesAccess) -> list[RoleResponse]:
    return await roles.list_roles(session, access)
