from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.organization import Branch, Brand, Employee, Role, RoleAssignment
from app.schemas.identity import IdCard
from app.services.context import BranchAccess
from app.services.organization.employees import build_organization_filter
from app.services.queries import load_entity


async def get_id_card(session: AsyncSession, access: BranchAccess, employee_id: UUID) -> IdCard:
    employee = await load_entity(session, Employee, employee_id, build_organization_filter(access))
    statement = (
        select(RoleAssignment.branch_id, Role.name)
        .join_from(RoleAssignment, Role)
        .where(RoleAssignment.employee_id == employee.id)
        .order_by(col(Role.id))
    )
    role_names_by_branch: dict[UUID, list[str]] = {}
    for branch_id, role_name in await session.exec(statement):
        role_names_by_branch.setdefault(branch_id, []).append(role_name)

    has_role_at_branch = access.branch_id in role_names_by_branch
    branch = await session.get_one(
        Branch, access.branch_id if has_role_at_branch else employee.home_branch_id
    )
    return IdCard(
        employee_id=employee.id,
        name=employee.name,
        employee_number=employee.employee_number,
        status=employee.status,
        role_names=role_names_by_branch.get(branch.id, []),
        brand=await session.get_one(Brand, branch.brand_id),
        branch=branch,
    )
