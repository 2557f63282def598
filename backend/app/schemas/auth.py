from datetime import datetime
from uuid import UUID

from pydantic import Field

from app.rules.languages import Language
from app.rules.permissions import EmployeeStatus, Module, Permission, ReportGroup
from app.schemas.common import Email, RequestModel, ResponseModel, ShortText


class SignInCodeRequest(RequestModel):
    email: Email


class VerifyCodeRequest(RequestModel):
    """`language` is the phone's. It becomes the user's at their first sign-in."""

    email: Email
    code: str = Field(pattern=r"^[0-9]{6}$")
    device_name: ShortText = ""
    language: Language = Language.ENGLISH


class SessionResponse(ResponseModel):
    token: str


class BrandResponse(ResponseModel):
    id: UUID
    name: str
    logo_file_id: UUID | None
    primary_color: str
    currency: str
    phone_region: str
    language: Language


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
    default_merchant_name: str
    is_organization_creator: bool


class AccountResponse(ResponseModel):
    user_id: UUID
    email: str
    language: Language
    can_set_up_business: bool
    memberships: list[Membership]


class LanguageRequest(RequestModel):
    language: Language


class SignedInDevice(ResponseModel):
    """`id` is the session's."""

    id: UUID
    device_name: str
    created_at: datetime
    last_used_at: datetime
    is_current: bool
