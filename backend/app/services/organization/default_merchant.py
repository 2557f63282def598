"""Making another employee a brand's default merchant."""

from uuid import UUID

from sqlalchemy import select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import NotFoundError
from app.models.auth import User
from app.models.organization import Branch, Brand, Employee, RoleAssignment
from app.rules.audit import AuditAction
from app.rules.permissions import EmployeeStatus
from app.schemas.employees import EmployeeOption
from app.services.audit import record_audit_entry
from app.services.context import BranchAccess
from app.services.organization.events import publish_brand_change
from app.services.organization.guards import lock_organization
from app.services.queries import fetch_models, load_entity

# An address that nobody has signed in with could be mistyped, and would then own the brand.
CANDIDATES_QUERY = (
    select(col(Employee.id), col(Employee.name))
    .join_from(Employee, User)
    .join(RoleAssignment, col(RoleAssignment.employee_id) == Employee.id)
    .join(Branch, col(Branch.id) == RoleAssignment.branch_id)
    .where(
        col(Employee.status) == EmployeeStatus.ACTIVE,
        col(Employee.last_day).is_(None),
        col(User.first_signed_in_at).is_not(None),
    )
    .distinct()
    .order_by(col(Employee.name))
)


async def list_default_merchant_candidates(
    session: AsyncSession, access: BranchAccess
) -> list[EmployeeOption]:
    access.require_default_merchant()
    statement = CANDIDATES_QUERY.where(
        col(Branch.brand_id) == access.brand_id, col(Employee.id) != access.employee_id
    )
    return await fetch_models(session, EmployeeOption, statement)


async def transfer_default_merchant(
    session: AsyncSession, access: BranchAccess, employee_id: UUID
) -> None:
    """The caller keeps only what their roles grant."""
    await lock_organization(session, access.organization_id)
    candidates = await list_default_merchant_candidates(session, access)
    if employee_id not in {candidate.id for candidate in candidates}:
        raise NotFoundError("Employee", employee_id)
    # `access` was resolved before the lock, so another transfer may have committed since.
    is_held_by_caller = col(Brand.default_merchant_id) == access.employee_id
    brand = await load_entity(session, Brand, access.brand_id, is_held_by_caller)
    brand.default_merchant_id = employee_id
    record_audit_entry(
        session, access, AuditAction.DEFAULT_MERCHANT_CHANGED, brand.id, employee_id=employee_id
    )
    await publish_brand_change(session, brand.id)
