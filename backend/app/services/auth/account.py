from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import aliased
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.config import Settings
from app.models.organization import Branch, Brand, Employee, Role
from app.schemas.auth import (
    AccountResponse,
    BranchResponse,
    BrandResponse,
    Membership,
    MembershipEmployee,
)
from app.services.auth.access import GRANTS_QUERY, build_branch_access, group_grants_by_branch
from app.services.context import UserAccess
from app.services.queries import ResultRow, fetch_rows

DefaultMerchant = aliased(Employee)

DEFAULT_MERCHANT_NAME_QUERY = select(col(DefaultMerchant.name)).where(
    col(DefaultMerchant.id) == Brand.default_merchant_id
)

MEMBERSHIPS_QUERY = GRANTS_QUERY.add_columns(
    col(Brand.name).label("brand_name"),
    col(Brand.logo_file_id),
    col(Brand.primary_color),
    DEFAULT_MERCHANT_NAME_QUERY.label("default_merchant_name"),
    col(Branch.address),
    col(Employee.name).label("employee_name"),
    col(Employee.home_branch_id),
    col(Role.name).label("role_name"),
).order_by(col(Brand.id), col(Branch.name), col(Role.id))


async def get_account(
    session: AsyncSession, settings: Settings, user: UserAccess
) -> AccountResponse:
    statement = MEMBERSHIPS_QUERY.where(col(Employee.user_id) == user.user_id)
    grants_by_branch = group_grants_by_branch(list(await fetch_rows(session, statement)))
    memberships = [_build_membership(grants, user.now) for grants in grants_by_branch.values()]
    return AccountResponse(
        user_id=user.user_id,
        email=user.email,
        language=user.language,
        can_set_up_business=settings.allows_signup(user.email),
        memberships=memberships,
    )


def _build_membership(grants: list[ResultRow], now: datetime) -> Membership:
    access = build_branch_access(grants, now)
    row = grants[0]
    return Membership(
        brand=BrandResponse(
            id=row.brand_id,
            name=row.brand_name,
            logo_file_id=row.logo_file_id,
            primary_color=row.primary_color,
            currency=row.currency,
            phone_region=row.phone_region,
            language=row.brand_language,
        ),
        branch=BranchResponse(
            id=row.branch_id,
            name=row.branch_name,
            address=row.address,
            timezone=row.timezone,
            is_head_office=row.is_head_office,
        ),
        employee=MembershipEmployee(
            id=row.employee_id,
            name=row.employee_name,
            status=row.employee_status,
            home_branch_id=row.home_branch_id,
        ),
        role_names=[grant.role_name for grant in grants if grant.role_name is not None],
        permissions=sorted(access.permissions),
        report_groups=sorted(access.report_groups),
        modules=sorted(access.modules),
        is_default_merchant=access.is_default_merchant,
        default_merchant_name=row.default_merchant_name,
        is_organization_creator=access.is_organization_creator,
    )
