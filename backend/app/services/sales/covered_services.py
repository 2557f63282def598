"""The services that programs and tickets name by their brand-wide key."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Label, any_, func, select
from sqlalchemy.orm import Mapped
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import NotFoundError
from app.models.balances import Balance, Product
from app.models.catalog import ServiceItem
from app.models.organization import Branch
from app.schemas.products import BrandService
from app.services.context import BranchContext
from app.services.queries import fetch_models, has_matching_row

# The copies of a service share a key, and a branch may have renamed its copy.
SERVICE_NAME = func.min(col(ServiceItem.name))

BRAND_SERVICES_QUERY = (
    select(
        col(ServiceItem.service_key),
        SERVICE_NAME.label("name"),
        func.array_agg(col(Branch.name).distinct()).label("branch_names"),
        func.bool_and(col(ServiceItem.is_archived)).label("is_archived"),
    )
    .join_from(ServiceItem, Branch)
    .group_by(col(ServiceItem.service_key))
    .order_by(SERVICE_NAME, col(ServiceItem.service_key))
)


def build_service_names_column(service_keys: Mapped[list[UUID]]) -> Label[list[str]]:
    names = (
        select(SERVICE_NAME)
        .where(col(ServiceItem.service_key) == any_(service_keys))
        .group_by(col(ServiceItem.service_key))
        .order_by(SERVICE_NAME)
    )
    return func.array(names.scalar_subquery()).label("service_names")


async def list_brand_services(session: AsyncSession, context: BranchContext) -> list[BrandService]:
    statement = BRAND_SERVICES_QUERY.where(col(Branch.brand_id) == context.brand_id)
    return await fetch_models(session, BrandService, statement)


async def validate_service_keys(
    session: AsyncSession, context: BranchContext, service_keys: Collection[UUID]
) -> None:
    known_keys = {service.service_key for service in await list_brand_services(session, context)}
    for service_key in service_keys:
        if service_key not in known_keys:
            raise NotFoundError("ServiceItem", service_key)


async def is_service_covered(
    session: AsyncSession, context: BranchContext, service_key: UUID
) -> bool:
    """Return whether a product or a customer's balance names `service_key`."""
    for model in (Product, Balance):
        is_in_brand = col(model.brand_id) == context.brand_id
        if await has_matching_row(
            session, is_in_brand, col(model.service_keys).contains([service_key])
        ):
            return True
    return False
