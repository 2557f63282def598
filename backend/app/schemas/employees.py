from uuid import UUID

from pydantic import Field

from app.rules.permissions import EmployeeStatus, Permission, ReportGroup
from app.schemas.common import Email, Name, RequestModel, ResponseModel


class EmployeeUpdateRequest(RequestModel):
    name: Name
    is_bookable: bool
    role_ids: list[UUID] = Field(min_length=1, max_length=20)


class EmployeeCreateRequest(EmployeeUpdateRequest):
    email: Email


class EmployeeResponse(ResponseModel):
    """`role_ids` are the employee's roles at the requested branch."""

    id: UUID
    name: str
    email: str
    employee_number: str
    status: EmployeeStatus
    is_bookable: bool
    role_ids: list[UUID]


class RoleResponse(ResponseModel):
    id: UUID
    name: str
    permissions: list[Permission]
    report_groups: list[ReportGroup]
