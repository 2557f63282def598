"""Resolves what an employee may do at a branch."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, or_, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ErrorCode, ForbiddenError
from app.models.auth import UserSession
from app.models.organization import Branch, Brand, Employee, Organization, Role, RoleAssignment
from app.rules.permissions import (
    EmployeeStatus,
    Permission,
    ReportGroup,
    get_effective_permissions,
)
from app.services.auth.branch_context import build_branch_context
from app.services.auth.sessions import load_user_access
from app.services.context import BranchAccess, UserAccess
from app.services.queries import ResultRow, RowQuery, fetch_rows

ALL_PERMISSIONS = frozenset(Permission)
ALL_REPORT_GROUPS = frozenset(ReportGroup)

IS_DEFAULT_MERCHANT = col(Brand.default_merchant_id) == Employee.id

# One row per employee, branch and role. A default merchant has a row even without a role.
GRANTS_QUERY: RowQuery = (
    select(
        col(Employee.organization_id),
        col(Employee.user_id),
        col(Employee.id).label("employee_id"),
        col(Employee.status).label("employee_status"),
        col(Branch.brand_id),
        col(Branch.id).label("branch_id"),
        col(Branch.name).label("branch_name"),
        col(Branch.timezone),
        col(Branch.modules),
        col(Branch.is_head_office),
        col(Branch.slot_interval_minutes),
        col(Brand.currency),
        col(Brand.phone_region),
        col(Brand.language).label("brand_language"),
        col(Role.permissions),
        col(Role.report_groups),
        IS_DEFAULT_MERCHANT.label("is_default_merchant"),
        (col(Organization.creator_user_id) == Employee.user_id).label("is_organization_creator"),
    )
    .select_from(Employee)
    .join(Organization, col(Organization.id) == Employee.organization_id)
    .join(Brand, col(Brand.organization_id) == Employee.organization_id)
    .join(Branch, col(Branch.brand_id) == Brand.id)
    .outerjoin(
        RoleAssignment,
        (col(RoleAssignment.employee_id) == Employee.id)
        & (col(RoleAssignment.branch_id) == Branch.id),
    )
    .outerjoin(Role, col(Role.id) == RoleAssignment.role_id)
    .where(
        col(Employee.status) != EmployeeStatus.LEFT,
        or_(col(Role.id).is_not(None), IS_DEFAULT_MERCHANT),
    )
)

EMPLOYEE_GRANTS_QUERY = GRANTS_QUERY.where(col(Employee.id) == bindparam("employee_id"))
USER_GRANTS_QUERY = GRANTS_QUERY.where(col(Employee.user_id) == bindparam("user_id"))
SESSION_GRANTS_QUERY = GRANTS_QUERY.join(
    UserSession, col(UserSession.user_id) == Employee.user_id
).where(
    col(UserSession.id) == bindparam("session_id"),
    col(UserSession.expires_at) > bindparam("now"),
    col(Branch.id) == bindparam("branch_id"),
)


async def load_branch_access(
    session: AsyncSession, session_id: UUID, branch_id: UUID, now: datetime
) -> BranchAccess:
    parameters = {"session_id": session_id, "branch_id": branch_id, "now": now}
    grants = await fetch_rows(session, SESSION_GRANTS_QUERY, parameters)
    if not grants:
        user = await load_user_access(session, session_id, now)
        raise ForbiddenError(
            ErrorCode.BRANCH_ACCESS_DENIED,
            f"user_id={user.user_id} has no role at branch_id={branch_id}",
        )
    return build_branch_access(list(grants), now)


async def load_access_by_branch(
    session: AsyncSession, employee_id: UUID, now: datetime
) -> dict[UUID, BranchAccess]:
    """Return an employee's access at each of their branches, by branch id."""
    grants = await fetch_rows(session, EMPLOYEE_GRANTS_QUERY, {"employee_id": employee_id})
    return _build_access_by_branch(list(grants), now)


async def load_user_access_by_branch(
    session: AsyncSession, user: UserAccess
) -> dict[UUID, BranchAccess]:
    """Return a user's access at their branches in every organization, by branch id."""
    grants = await fetch_rows(session, USER_GRANTS_QUERY, {"user_id": user.user_id})
    return _build_access_by_branch(list(grants), user.now)


async def list_branch_user_ids(session: AsyncSession, branch_id: UUID) -> set[UUID]:
    grants = await fetch_rows(session, GRANTS_QUERY.where(col(Branch.id) == branch_id))
    return {grant.user_id for grant in grants}


def _build_access_by_branch(grants: list[ResultRow], now: datetime) -> dict[UUID, BranchAccess]:
    return {
        branch_id: build_branch_access(branch_grants, now)
        for branch_id, branch_grants in group_grants_by_branch(grants).items()
    }


def group_grants_by_branch(grants: list[ResultRow]) -> dict[UUID, list[ResultRow]]:
    grants_by_branch: dict[UUID, list[ResultRow]] = {}
    for grant in grants:
        grants_by_branch.setdefault(grant.branch_id, []).append(grant)
    return grants_by_branch


def build_branch_access(grants: list[ResultRow], now: datetime) -> BranchAccess:
    """Merge the `GRANTS_QUERY` rows of one employee at one branch."""
    first_grant = grants[0]
    if first_grant.is_default_merchant:
        permissions, report_groups = ALL_PERMISSIONS, ALL_REPORT_GROUPS
    else:
        permissions = get_effective_permissions(
            permission for grant in grants for permission in grant.permissions
        )
        report_groups = frozenset(
            ReportGroup(group) for grant in grants for group in grant.report_groups
        )
    return BranchAccess(
        **vars(build_branch_context(first_grant, now)),
        branch_name=first_grant.branch_name,
        user_id=first_grant.user_id,
        employee_id=first_grant.employee_id,
        employee_status=first_grant.employee_status,
        permissions=permissions,
        report_groups=report_groups,
        is_head_office=first_grant.is_head_office,
        is_default_merchant=first_grant.is_default_merchant,
        is_organization_creator=first_grant.is_organization_creator,
    )
