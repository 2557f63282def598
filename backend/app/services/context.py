"""Who is acting, where and when. Services take one of these in place of a request."""

from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from app.errors import ErrorCode, ForbiddenError
from app.rules.languages import Language
from app.rules.local_time import get_local_date
from app.rules.permissions import EmployeeStatus, Module, Permission, ReportGroup


@dataclass(frozen=True, kw_only=True)
class UserAccess:
    """A signed-in user, outside any branch."""

    session_id: UUID
    user_id: UUID
    email: str
    language: Language
    now: datetime


@dataclass(frozen=True, kw_only=True)
class BranchContext:
    """A branch at one instant. Visitors and jobs act with this alone."""

    organization_id: UUID
    brand_id: UUID
    branch_id: UUID
    timezone: ZoneInfo
    currency: str
    phone_region: str
    brand_language: Language
    slot_interval_minutes: int
    modules: frozenset[Module]
    now: datetime

    @property
    def today(self) -> date:
        return get_local_date(self.now, self.timezone)

    @property
    def actor_id(self) -> UUID | None:
        return None

    def require_module(self, module: Module) -> None:
        if module not in self.modules:
            raise ForbiddenError(
                ErrorCode.MODULE_DISABLED,
                f"module={module} is disabled at branch_id={self.branch_id}",
            )


@dataclass(frozen=True, kw_only=True)
class BranchAccess(BranchContext):
    """A signed-in employee at one of their branches."""

    branch_name: str
    user_id: UUID
    employee_id: UUID
    employee_status: EmployeeStatus
    permissions: frozenset[Permission]
    report_groups: frozenset[ReportGroup]
    is_head_office: bool
    is_default_merchant: bool
    is_organization_creator: bool

    @property
    def actor_id(self) -> UUID:
        return self.employee_id

    def can_use(self, permission: Permission, module: Module) -> bool:
        return permission in self.permissions and module in self.modules

    def require_permission(self, permission: Permission) -> None:
        if permission not in self.permissions:
            raise ForbiddenError(
                ErrorCode.PERMISSION_DENIED,
                f"permission={permission} is required at branch_id={self.branch_id}",
            )

    def require_report_group(self, report_group: ReportGroup) -> None:
        if report_group not in self.report_groups:
            raise ForbiddenError(
                ErrorCode.PERMISSION_DENIED,
                f"report_group={report_group} is required at branch_id={self.branch_id}",
            )

    def require_default_merchant(self) -> None:
        if not self.is_default_merchant:
            raise ForbiddenError(
                ErrorCode.DEFAULT_MERCHANT_REQUIRED,
                f"employee_id={self.employee_id} is not the default merchant "
                f"of brand_id={self.brand_id}",
            )

    def require_head_office_access(self) -> None:
        """Call before changing the branch's profile, hours or modules."""
        if self.is_head_office:
            self.require_default_merchant()
