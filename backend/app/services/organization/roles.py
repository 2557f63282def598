"""Roles, and the guards that stop an employee from handing out more access than they hold."""

from uuid import UUID

from sqlalchemy import select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ErrorCode, ForbiddenError, NotFoundError
from app.models.organization import Role
from app.rules.permissions import DEFAULT_ROLES
from app.schemas.employees import RoleResponse
from app.services.auth.access import load_access_by_branch
from app.services.context import BranchAccess
from app.services.queries import fetch_models, get_response_columns


def build_default_roles(brand_id: UUID) -> list[Role]:
    return [
        Role(
            brand_id=brand_id,
            name=template.name,
            permissions=list(template.permissions),
            report_groups=list(template.report_groups),
        )
        for template in DEFAULT_ROLES
    ]


async def list_roles(session: AsyncSession, access: BranchAccess) -> list[RoleResponse]:
    statement = (
        select(*get_response_columns(Role, RoleResponse))
        .where(col(Role.brand_id) == access.brand_id)
        .order_by(col(Role.id))
    )
    return await fetch_models(session, RoleResponse, statement)


async def require_grantable_roles(
    session: AsyncSession, access: BranchAccess, role_ids: list[UUID]
) -> None:
    roles_by_id = {role.id: role for role in await list_roles(session, access)}
    for role_id in role_ids:
        if role_id not in roles_by_id:
            raise NotFoundError("Role", role_id)
        if not _includes_access(access, roles_by_id[role_id]):
            raise ForbiddenError(
                ErrorCode.PERMISSION_ESCALATION,
                f"role_id={role_id} holds access that employee_id={access.employee_id} lacks",
            )


async def require_editable_employee(
    session: AsyncSession, access: BranchAccess, employee_id: UUID
) -> None:
    """Refuse if the employee holds any access, at any branch, that the caller lacks there."""
    caller_access = await load_access_by_branch(session, access.employee_id, access.now)
    target_access = await load_access_by_branch(session, employee_id, access.now)
    for branch_id, target in target_access.items():
        caller = caller_access.get(branch_id)
        if caller is None or not _includes_access(caller, target):
            raise ForbiddenError(
                ErrorCode.PERMISSION_ESCALATION,
                f"employee_id={employee_id} holds access that the caller lacks",
            )
        if target.is_default_merchant:
            caller.require_default_merchant()


def _includes_access(holder: BranchAccess, other: BranchAccess | RoleResponse) -> bool:
    has_permissions = holder.permissions.issuperset(other.permissions)
    return has_permissions and holder.report_groups.issuperset(other.report_groups)
