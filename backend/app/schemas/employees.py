from datetime import date
from uuid import UUID

from pydantic import Field

from app.rules.employment import EmploymentGap
from app.rules.permissions import EmployeeStatus
from app.rules.punches import ClockMode
from app.schemas.common import (
    SINGLE_LINE_PATTERN,
    Email,
    LocalDate,
    Name,
    RequestModel,
    ResponseModel,
)

MAX_ROLE_COUNT = 20


class EmployeeNameRequest(RequestModel):
    name: Name


class EmployeeFields(EmployeeNameRequest):
    email: Email
    is_bookable: bool


class EmployeeCreateRequest(EmployeeFields):
    role_ids: list[UUID] = Field(min_length=1, max_length=MAX_ROLE_COUNT)


class EmployeeUpdateRequest(EmployeeFields):
    employee_number: str = Field(min_length=1, max_length=20, pattern=SINGLE_LINE_PATTERN)


class RoleAssignmentRequest(RequestModel):
    """An empty `role_ids` removes the employee from the branch."""

    role_ids: list[UUID] = Field(max_length=MAX_ROLE_COUNT)


class RehireRequest(RequestModel):
    rehire_date: LocalDate
    role_ids: list[UUID] = Field(min_length=1, max_length=MAX_ROLE_COUNT)


class EmploymentRequest(RequestModel):
    """`home_branch_id` is a branch where the employee holds a role."""

    hire_date: LocalDate
    clock_mode: ClockMode
    home_branch_id: UUID


class EmployeeResponse(ResponseModel):
    """`role_names` are the employee's roles at the requested branch."""

    id: UUID
    name: str
    email: str
    employee_number: str
    status: EmployeeStatus
    has_signed_in: bool
    is_bookable: bool
    role_names: list[str]
    hire_date: date
    last_day: date | None
    clock_mode: ClockMode
    home_branch_id: UUID


class EmployeeOption(ResponseModel):
    id: UUID
    name: str


class EmployeeBranch(ResponseModel):
    id: UUID
    name: str
    role_ids: list[UUID]
    role_names: list[str]


class UncoveredBookings(ResponseModel):
    """An employee's bookings after their last day, or at a branch where they hold no role."""

    branch_id: UUID
    branch_name: str
    booking_count: int
    first_date: date


class EmployeeDetail(EmployeeResponse):
    """`branches` are the home branch and those where the employee holds a role."""

    branches: list[EmployeeBranch]
    employment_gaps: list[EmploymentGap]
    uncovered_bookings: list[UncoveredBookings]
    is_default_merchant: bool
    is_editable: bool
