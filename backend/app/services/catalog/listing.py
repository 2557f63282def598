from uuid import UUID

from sqlalchemy import select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.catalog import Resource, ServiceCategory, ServiceItem
from app.schemas.catalog import CatalogResponse, CategoryResponse, ResourceResponse, ServiceResponse
from app.services.queries import ModelT, fetch_models, get_response_columns


async def get_catalog(session: AsyncSession, branch_id: UUID) -> CatalogResponse:
    """Return a branch's whole catalog in creation order, archived items included."""
    return CatalogResponse(
        categories=await _list_items(session, branch_id, ServiceCategory, CategoryResponse),
        services=await _list_items(session, branch_id, ServiceItem, ServiceResponse),
        resources=await _list_items(session, branch_id, Resource, ResourceResponse),
    )


async def _list_items(
    session: AsyncSession,
    branch_id: UUID,
    table_model: type[ServiceCategory | ServiceItem | Resource],
    response_model: type[ModelT],
) -> list[ModelT]:
    statement = (
        select(*get_response_columns(table_model, response_model))
        .where(col(table_model.branch_id) == branch_id)
        .order_by(col(table_model.id))
    )
    return await fetch_models(session, response_model, statement)
