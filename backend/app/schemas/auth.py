from uuid import UUID

from pydantic import Field

from app.rules.permissions import EmployeeStatus, Module, Permission, ReportGroup
from app.schemas.common import Email, RequestModel, ResponseModel


class SignInCodeRequest(RequestModel):
    email: Email


class VerifyCodeRequest(RequestModel):
    email: Email
    code: str = Field(pattern=r"^[0-9]{6}$")


class SessionResponse(ResponseModel):
    token: str


class BrandResponse(ResponseModel):
    id: UUID
    name: str
    logo_file_id: UUID | None
    primary_color: str
    currency: str
    phone_region: str


class BranchResponse(ResponseModel):
    id: UUID
    name: str
    address: str
    timezone: str
    is_head_office: bool


class MembershipEmployee(ResponseModel):
    id: UUID
    name: str
    status: EmployeeStatus
    home_branch_id: UUID


class Membership(ResponseModel):
    """What the signed-in user is, and may do, at one branch."""

    brand: BrandResponse
    branch: BranchResponse
    employee: MembershipEmployee
    role_names: list[str]
    permissions: list[Permission]
    report_groups: list[ReportGroup]
    modules: list[Module]
    is_default_merchant: bool
    is_organization_creator: bool


class AccountResponse(ResponseModel):
    user_id: UUID
    email: str
    can_set_up_business: bool
    memberships: list[Membership]
