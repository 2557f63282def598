from uuid import UUID

from app.rules.permissions import EmployeeStatus
from app.schemas.auth import BranchResponse, BrandResponse
from app.schemas.common import ResponseModel


class EmployeePhoto(ResponseModel):
    employee_id: UUID
    file_id: UUID


class IdCard(ResponseModel):
    """`branch` is the requested one if the employee has a role there, or else their home branch."""

    employee_id: UUID
    name: str
    employee_number: str
    status: EmployeeStatus
    role_names: list[str]
    brand: BrandResponse
    branch: BranchResponse
