from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.catalog import ServiceCategory
from app.schemas.catalog import CategoryRequest, CategoryResponse
from app.schemas.events import EventType
from app.services.context import BranchAccess
from app.services.events import publish_event
from app.services.queries import load_entity


async def load_category(
    session: AsyncSession, access: BranchAccess, category_id: UUID
) -> ServiceCategory:
    scope = col(ServiceCategory.branch_id) == access.branch_id
    return await load_entity(session, ServiceCategory, category_id, scope)


async def create_category(
    session: AsyncSession, access: BranchAccess, request: CategoryRequest
) -> CategoryResponse:
    category = ServiceCategory(branch_id=access.branch_id, name=request.name)
    session.add(category)
    await publish_event(session, EventType.CATALOG_CHANGED, access.branch_id)
    return CategoryResponse.model_validate(category)


async def update_category(
    session: AsyncSession, access: BranchAccess, category_id: UUID, request: CategoryRequest
) -> CategoryResponse:
    category = await load_category(session, access, category_id)
    category.name = request.name
    await publish_event(session, EventType.CATALOG_CHANGED, access.branch_id)
    return CategoryResponse.model_validate(category)


async def delete_category(session: AsyncSession, access: BranchAccess, category_id: UUID) -> None:
    """The category's services stay, without a category."""
    await session.delete(await load_category(session, access, category_id))
    await publish_event(session, EventType.CATALOG_CHANGED, access.branch_id)
