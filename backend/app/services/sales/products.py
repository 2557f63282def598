"""The programs and ticket products that a brand sells."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.balances import Product
from app.rules.audit import AuditAction
from app.rules.balances import PREPAID_MODULES, PrepaidKind
from app.rules.money import round_money
from app.schemas.catalog import RemovalResponse
from app.schemas.products import ProductCreateRequest, ProductRequest, ProductResponse
from app.services.audit import record_audit_entry
from app.services.catalog.changes import delete_or_archive
from app.services.context import BranchAccess, BranchContext
from app.services.contracts.templates import load_customer_template
from app.services.queries import fetch_models, get_response_columns, load_entity
from app.services.sales.covered_services import build_service_names_column, validate_service_keys
from app.services.sales.events import publish_sales_change

PRODUCTS_QUERY = select(
    *get_response_columns(Product, ProductResponse),
    build_service_names_column(col(Product.service_keys)),
).order_by(col(Product.id))


async def load_product(session: AsyncSession, context: BranchContext, product_id: UUID) -> Product:
    product = await load_entity(session, Product, product_id, _build_product_scope(context))
    context.require_module(PREPAID_MODULES[product.kind])
    return product


async def list_products(
    session: AsyncSession, context: BranchContext, kind: PrepaidKind
) -> list[ProductResponse]:
    """Return the products in creation order, archived ones included."""
    context.require_module(PREPAID_MODULES[kind])
    statement = PRODUCTS_QUERY.where(_build_product_scope(context), col(Product.kind) == kind)
    return await fetch_models(session, ProductResponse, statement)


async def create_product(
    session: AsyncSession, access: BranchAccess, request: ProductCreateRequest
) -> ProductResponse:
    access.require_module(PREPAID_MODULES[request.kind])
    values = await _prepare_product_values(session, access, request)
    product = Product(brand_id=access.brand_id, **values)
    session.add(product)
    await _record_product_change(session, access, AuditAction.PRODUCT_CREATED, product)
    return await _get_product(session, product.id)


async def update_product(
    session: AsyncSession, access: BranchAccess, product_id: UUID, request: ProductRequest
) -> ProductResponse:
    """Saving an archived product restores it. Orders and balances keep their terms."""
    product = await load_product(session, access, product_id)
    product.sqlmodel_update(await _prepare_product_values(session, access, request))
    product.is_archived = False
    await _record_product_change(session, access, AuditAction.PRODUCT_UPDATED, product)
    return await _get_product(session, product.id)


async def remove_product(
    session: AsyncSession, access: BranchAccess, product_id: UUID
) -> RemovalResponse:
    product = await load_product(session, access, product_id)
    await _record_product_change(session, access, AuditAction.PRODUCT_REMOVED, product)
    return await delete_or_archive(session, product)


def _build_product_scope(context: BranchContext) -> ColumnElement[bool]:
    return col(Product.brand_id) == context.brand_id


async def _get_product(session: AsyncSession, product_id: UUID) -> ProductResponse:
    statement = PRODUCTS_QUERY.where(col(Product.id) == product_id)
    [product] = await fetch_models(session, ProductResponse, statement)
    return product


async def _prepare_product_values(
    session: AsyncSession, context: BranchContext, request: ProductRequest
) -> dict[str, Any]:
    await validate_service_keys(session, context, request.service_keys)
    if request.contract_template_id is not None:
        await load_customer_template(session, context, request.contract_template_id)
    return {**request.model_dump(), "price": round_money(request.price, context.currency)}


async def _record_product_change(
    session: AsyncSession, access: BranchAccess, action: AuditAction, product: Product
) -> None:
    details = product.model_dump(exclude={"id", "brand_id"})
    record_audit_entry(session, access, action, product.id, **details)
    await publish_sales_change(session, access, is_brand_wide=True)
