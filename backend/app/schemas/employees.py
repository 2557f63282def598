from datetime import date
from uuid import UUID

from pydantic import Field

from app.rules.permissions import EmployeeStatus, Permission, ReportGroup
from app.rules.punches import ClockMode
from app.schemas.common import Email, LocalDate, Name, RequestModel, ResponseModel


class EmployeeUpdateRequest(RequestModel):
    name: Name
    is_bookable: bool
    role_ids: list[UUID] = Field(min_length=1, max_length=20)


class EmployeeCreateRequest(EmployeeUpdateRequest):
    email: Email


class EmploymentRequest(RequestModel):
    """`home_branch_id` is a branch where the employee holds a role."""

    hire_date: LocalDate
    clock_mode: ClockMode
    home_branch_id: UUID


class EmployeeResponse(ResponseModel):
    """`role_ids` are the employee's roles at the requested branch."""

    id: UUID
    name: str
    email: str
    employee_number: str
    status: EmployeeStatus
    is_bookable: bool
    role_ids: list[UUID]
    hire_date: date
    last_day: date | None
    clock_mode: ClockMode
    home_branch_id: UUID


class EmployeeBranch(ResponseModel):
    id: UUID
    name: str


class EmployeeDetail(EmployeeResponse):
    """`branches` are the home branch and those where the employee holds a role."""

    branches: list[EmployeeBranch]


class RoleResponse(ResponseModel):
    id: UUID
    name: str
    permissions: list[Permission]
    report_groups: list[ReportGroup]
