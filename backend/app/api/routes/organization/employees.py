from http import HTTPStatus
from uuid import UUID

from app.api.dependencies import DatabaseSession, EmployeesAccess, MemberAccess, limit_per_address
from app.api.routing import create_branch_router
from app.schemas.employees import (
    EmployeeCreateRequest,
    EmployeeDetail,
    EmployeeNameRequest,
    EmployeeResponse,
    EmployeeUpdateRequest,
    EmploymentRequest,
    RehireRequest,
    RoleAssignmentRequest,
)
from app.schemas.events import Topic
from app.services.organization import (
    employee_detail,
    employees,
    employment,
    hiring,
    invitations,
    profiles,
    role_assignments,
)

router = create_branch_router(Topic.EMPLOYEES)

# For the routes that can send an email.
INVITATION_LIMIT = limit_per_address(invitations.INVITATIONS_PER_ADDRESS)


@router.put("/own-name", status_code=HTTPStatus.NO_CONTENT)
async def update_own_name(
    body: EmployeeNameRequest, session: DatabaseSession, access: MemberAccess
) -> None:
    await profiles.update_own_name(session, access, body)


@router.get("/employees")
async def list_employees(
    session: DatabaseSession, access: EmployeesAccess
) -> list[EmployeeResponse]:
    return await employees.list_employees(session, access)


@router.post("/employees", dependencies=[INVITATION_LIMIT])
async def add_employee(
    body: EmployeeCreateRequest, session: DatabaseSession, access: EmployeesAccess
) -> EmployeeDetail:
    return await hiring.add_employee(session, access, body)


@router.get("/employees/{employee_id}")
async def get_employee(
    employee_id: UUID, session: DatabaseSession, access: EmployeesAccess
) -> EmployeeDetail:
    return await employee_detail.get_employee(session, access, employee_id)


@router.put("/employees/{employee_id}", dependencies=[INVITATION_LIMIT])
async def update_employee(
    employee_id: UUID,
    body: EmployeeUpdateRequest,
    session: DatabaseSession,
    access: EmployeesAccess,
) -> EmployeeDetail:
    return await profiles.update_employee(session, access, employee_id, body)


@router.post(
    "/employees/{employee_id}/invitation",
    status_code=HTTPStatus.NO_CONTENT,
    dependencies=[INVITATION_LIMIT],
)
async def resend_invitation(
    employee_id: UUID, session: DatabaseSession, access: EmployeesAccess
) -> None:
    await invitations.resend_invitation(session, access, employee_id)


@router.put("/employees/{employee_id}/roles", status_code=HTTPStatus.NO_CONTENT)
async def assign_roles(
    employee_id: UUID,
    body: RoleAssignmentRequest,
    session: DatabaseSession,
    access: EmployeesAccess,
) -> None:
    await role_assignments.assign_roles(session, access, employee_id, body.role_ids)


@router.put("/employees/{employee_id}/employment")
async def update_employment(
    employee_id: UUID, body: EmploymentRequest, session: DatabaseSession, access: EmployeesAccess
) -> EmployeeDetail:
    return await employment.update_employment(session, access, employee_id, body)


@router.post("/employees/{employee_id}/rehire", dependencies=[INVITATION_LIMIT])
async def rehire_employee(
    employee_id: UUID, body: RehireRequest, session: DatabaseSession, access: EmployeesAccess
) -> EmployeeDetail:
    return await hiring.rehire_employee(session, access, employee_id, body)
