from uuid import UUID

from pydantic import Field

from app.rules.permissions import Permission, ReportGroup
from app.schemas.common import Name, RequestModel, ResponseModel


class RoleRequest(RequestModel):
    name: Name
    permissions: list[Permission] = Field(max_length=len(Permission))
    report_groups: list[ReportGroup] = Field(max_length=len(ReportGroup))


class RoleResponse(ResponseModel):
    """`employee_count` spans the brand. `is_grantable` holds for the caller at this branch."""

    id: UUID
    name: str
    permissions: list[Permission]
    report_groups: list[ReportGroup]
    employee_count: int
    is_grantable: bool
    is_editable: bool
