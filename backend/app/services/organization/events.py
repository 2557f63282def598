"""Tells open apps to reload their access, and with it everything else."""

from collections.abc import Iterable
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.organization import Branch, Employee, RoleAssignment
from app.schemas.events import EventType
from app.services.events import publish_event


async def publish_access_change(
    session: AsyncSession, branch_ids: Iterable[UUID], entity_id: UUID
) -> None:
    for branch_id in set(branch_ids):
        await publish_event(session, EventType.ACCESS_CHANGED, branch_id, entity_id)


async def publish_brand_change(session: AsyncSession, brand_id: UUID) -> None:
    branch_ids = await session.exec(select(Branch.id).where(Branch.brand_id == brand_id))
    await publish_access_change(session, branch_ids, brand_id)


async def publish_employee_change(session: AsyncSession, employee: Employee) -> None:
    branch_ids = await session.exec(
        select(RoleAssignment.branch_id).where(RoleAssignment.employee_id == employee.id)
    )
    await publish_access_change(session, [employee.home_branch_id, *branch_ids], employee.id)
