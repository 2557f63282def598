from typing import Annotated
from uuid import UUID

from app.api.dependencies import DatabaseSession, MemberAccess, require_permission
from app.api.routing import create_branch_router
from app.rules.balances import PrepaidKind
from app.rules.permissions import Permission
from app.schemas.catalog import RemovalResponse
from app.schemas.events import Topic
from app.schemas.products import BrandService, ProductCreateRequest, ProductRequest, ProductResponse
from app.services.context import BranchAccess
from app.services.sales import covered_services, products

router = create_branch_router(Topic.SALES)

# The module depends on the product's kind, so the service checks it.
ProductAccess = Annotated[BranchAccess, require_permission(Permission.PROGRAMS_EDIT)]


@router.get("/products")
async def list_products(
    kind: PrepaidKind, session: DatabaseSession, access: MemberAccess
) -> list[ProductResponse]:
    """The brand's programs or ticket products, archived ones included."""
    return await products.list_products(session, access, kind)


@router.post("/products")
async def create_product(
    body: ProductCreateRequest, session: DatabaseSession, access: ProductAccess
) -> ProductResponse:
    return await products.create_product(session, access, body)


@router.put("/products/{product_id}")
async def update_product(
    product_id: UUID, body: ProductRequest, session: DatabaseSession, access: ProductAccess
) -> ProductResponse:
    """Saving an archived product restores it."""
    return await products.update_product(session, access, product_id, body)


@router.delete("/products/{product_id}")
async def remove_product(
    product_id: UUID, session: DatabaseSession, access: ProductAccess
) -> RemovalResponse:
    """Archive a product that has orders, and delete any other."""
    return await products.remove_product(session, access, product_id)


@router.get("/brand-services")
async def list_brand_services(
    session: DatabaseSession, access: ProductAccess
) -> list[BrandService]:
    """The services that a product can cover."""
    return await covered_services.list_brand_services(session, access)
