from http import HTTPStatus
from uuid import UUID

from app.api.dependencies import DatabaseSession, MemberAccess, SettingsAccess
from app.api.routing import create_branch_router
from app.schemas.catalog import (
    CatalogResponse,
    CategoryRequest,
    CategoryResponse,
    RemovalResponse,
    ResourceRequest,
    ResourceResponse,
    ServiceRequest,
    ServiceResponse,
)
from app.schemas.events import Topic
from app.services.catalog import categories, listing, resources, service_items

router = create_branch_router(Topic.CATALOG)


@router.get("/catalog")
async def get_catalog(session: DatabaseSession, access: MemberAccess) -> CatalogResponse:
    return await listing.get_catalog(session, access.branch_id)


@router.post("/categories")
async def create_category(
    body: CategoryRequest, session: DatabaseSession, access: SettingsAccess
) -> CategoryResponse:
    return await categories.create_category(session, access, body)


@router.put("/categories/{category_id}")
async def update_category(
    category_id: UUID, body: CategoryRequest, session: DatabaseSession, access: SettingsAccess
) -> CategoryResponse:
    return await categories.update_category(session, access, category_id, body)


@router.delete("/categories/{category_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_category(
    category_id: UUID, session: DatabaseSession, access: SettingsAccess
) -> None:
    await categories.delete_category(session, access, category_id)


@router.post("/services")
async def create_service(
    body: ServiceRequest, session: DatabaseSession, access: SettingsAccess
) -> ServiceResponse:
    return await service_items.create_service(session, access, body)


@router.put("/services/{service_id}")
async def update_service(
    service_id: UUID, body: ServiceRequest, session: DatabaseSession, access: SettingsAccess
) -> ServiceResponse:
    return await service_items.update_service(session, access, service_id, body)


@router.delete("/services/{service_id}")
async def remove_service(
    service_id: UUID, session: DatabaseSession, access: SettingsAccess
) -> RemovalResponse:
    return await service_items.remove_service(session, access, service_id)


@router.post("/resources")
async def create_resource(
    body: ResourceRequest, session: DatabaseSession, access: SettingsAccess
) -> ResourceResponse:
    return await resources.create_resource(session, access, body)


@router.put("/resources/{resource_id}")
async def update_resource(
    resource_id: UUID, body: ResourceRequest, session: DatabaseSession, access: SettingsAccess
) -> ResourceResponse:
    return await resources.update_resource(session, access, resource_id, body)


@router.delete("/resources/{resource_id}")
async def remove_resource(
    resource_id: UUID, session: DatabaseSession, access: SettingsAccess
) -> RemovalResponse:
    return await resources.remove_resource(session, access, resource_id)
