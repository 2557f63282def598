"""Creation of a business, and of its further brands and branches."""

from uuid import UUID
from zoneinfo import ZoneInfo

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.config import Settings
from app.errors import ErrorCode, ForbiddenError
from app.models.auth import User
from app.models.base import generate_id
from app.models.catalog import ServiceItem
from app.models.organization import Branch, Brand, Employee, Organization, Role, RoleAssignment
from app.rules.audit import AuditAction
from app.rules.languages import Language
from app.rules.local_time import get_local_date
from app.rules.money import round_money
from app.schemas.organization import (
    BranchSetupRequest,
    BrandSetupRequest,
    BusinessSetupRequest,
    SetupResponse,
)
from app.services.attendance.leave_types import build_default_leave_types
from app.services.audit import record_audit_entry
from app.services.context import BranchAccess, UserAccess
from app.services.idempotency import claim_request
from app.services.organization.business_hours import store_weekly_hours
from app.services.organization.hiring import allocate_employee_number
from app.services.organization.roles import build_default_roles


async def set_up_business(
    session: AsyncSession, settings: Settings, user: UserAccess, request: BusinessSetupRequest
) -> SetupResponse:
    if not settings.allows_signup(user.email):
        raise ForbiddenError(
            ErrorCode.SIGNUP_NOT_ALLOWED, f"user_id={user.user_id} is not in SIGNUP_ALLOWLIST"
        )
    claim = await claim_request(session, user.user_id, request, user.now)
    if not claim.is_repeat:
        await _create_business(session, user, request, claim.result_id)
    return SetupResponse(branch_id=claim.result_id)


async def add_brand(
    session: AsyncSession, access: BranchAccess, request: BrandSetupRequest
) -> SetupResponse:
    if not access.is_organization_creator:
        raise ForbiddenError(
            ErrorCode.ORGANIZATION_CREATOR_REQUIRED,
            f"user_id={access.user_id} did not create organization_id={access.organization_id}",
        )
    claim = await claim_request(session, access.user_id, request, access.now)
    if not claim.is_repeat:
        user = await session.get_one(User, access.user_id)
        brand = await _create_brand(
            session,
            access.organization_id,
            access.employee_id,
            request,
            claim.result_id,
            user.language,
        )
        await _assign_first_role(session, access.employee_id, brand.id, claim.result_id)
        record_audit_entry(session, access, AuditAction.BRAND_CREATED, brand.id, name=brand.name)
    return SetupResponse(branch_id=claim.result_id)


async def add_branch(
    session: AsyncSession, access: BranchAccess, request: BranchSetupRequest
) -> SetupResponse:
    access.require_default_merchant()
    claim = await claim_request(session, access.user_id, request, access.now)
    if not claim.is_repeat:
        branch = Branch(id=claim.result_id, brand_id=access.brand_id, **request.branch.model_dump())
        await _store_branch(session, branch, request)
        await _assign_first_role(session, access.employee_id, access.brand_id, branch.id)
        record_audit_entry(session, access, AuditAction.BRANCH_CREATED, branch.id, name=branch.name)
    return SetupResponse(branch_id=claim.result_id)


async def _create_business(
    session: AsyncSession, user: UserAccess, request: BusinessSetupRequest, head_office_id: UUID
) -> None:
    organization = Organization(creator_user_id=user.user_id, created_at=user.now)
    session.add(organization)
    await session.flush()

    owner_id = generate_id()
    brand = await _create_brand(
        session, organization.id, owner_id, request, head_office_id, user.language
    )
    session.add(
        Employee(
            id=owner_id,
            organization_id=organization.id,
            user_id=user.user_id,
            home_branch_id=head_office_id,
            name=request.owner_name,
            employee_number=await allocate_employee_number(session, organization.id),
            hire_date=get_local_date(user.now, ZoneInfo(request.branch.timezone)),
        )
    )
    await _assign_first_role(session, owner_id, brand.id, head_office_id)


async def _create_brand(
    session: AsyncSession,
    organization_id: UUID,
    default_merchant_id: UUID,
    request: BrandSetupRequest,
    head_office_id: UUID,
    language: Language,
) -> Brand:
    """Create a brand with its default roles and leave types, its head office and one service."""
    brand = Brand(
        organization_id=organization_id,
        default_merchant_id=default_merchant_id,
        language=language,
        **request.brand.model_dump(),
    )
    session.add(brand)
    await session.flush()

    session.add_all(build_default_roles(brand))
    session.add_all(build_default_leave_types(brand))
    head_office = Branch(
        id=head_office_id, brand_id=brand.id, is_head_office=True, **request.branch.model_dump()
    )
    await _store_branch(session, head_office, request)
    session.add(
        ServiceItem(
            branch_id=head_office_id,
            name=request.service.name,
            duration_minutes=request.service.duration_minutes,
            price=round_money(request.service.price, brand.currency),
        )
    )
    return brand


async def _store_branch(session: AsyncSession, branch: Branch, request: BranchSetupRequest) -> None:
    session.add(branch)
    await session.flush()
    await store_weekly_hours(session, branch.id, request.weekly_hours)


async def _assign_first_role(
    session: AsyncSession, employee_id: UUID, brand_id: UUID, branch_id: UUID
) -> None:
    """Assign the brand's oldest role, which is Owner unless it was edited."""
    role_ids = select(Role.id).where(Role.brand_id == brand_id).order_by(col(Role.id))
    if role_id := (await session.exec(role_ids)).first():
        session.add(RoleAssignment(employee_id=employee_id, branch_id=branch_id, role_id=role_id))
