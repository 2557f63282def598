from functools import cache
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import bindparam, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.catalog import Resource, ServiceCategory, ServiceItem
from app.schemas.catalog import CatalogResponse, CategoryResponse, ResourceResponse, ServiceResponse
from app.services.queries import ModelT, RowQuery, fetch_models, get_response_columns

CatalogModel = type[ServiceCategory | ServiceItem | Resource]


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
    table_model: CatalogModel,
    response_model: type[ModelT],
) -> list[ModelT]:
    statement = _build_items_query(table_model, response_model)
    return await fetch_models(session, response_model, statement, {"branch_id": branch_id})


@cache
def _build_items_query(table_model: CatalogModel, response_model: type[BaseModel]) -> RowQuery:
    return (
        select(*get_response_columns(table_model, response_model))
        .where(col(table_model.branch_id) == bindparam("branch_id"))
        .order_by(col(table_model.id))
    )
