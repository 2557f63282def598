from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.catalog import Resource
from app.rules.audit import AuditAction
from app.schemas.catalog import RemovalResponse, ResourceRequest, ResourceResponse
from app.services.catalog.changes import delete_or_archive, record_catalog_change
from app.services.context import BranchAccess, BranchContext
from app.services.queries import load_entity


async def load_resource(
    session: AsyncSession, context: BranchContext, resource_id: UUID
) -> Resource:
    scope = col(Resource.branch_id) == context.branch_id
    return await load_entity(session, Resource, resource_id, scope)


async def create_resource(
    session: AsyncSession, access: BranchAccess, request: ResourceRequest
) -> ResourceResponse:
    resource = Resource(branch_id=access.branch_id, **request.model_dump())
    session.add(resource)
    await record_catalog_change(session, access, AuditAction.RESOURCE_CREATED, resource)
    return ResourceResponse.model_validate(resource)


async def update_resource(
    session: AsyncSession, access: BranchAccess, resource_id: UUID, request: ResourceRequest
) -> ResourceResponse:
    """Saving an archived resource restores it."""
    resource = await load_resource(session, access, resource_id)
    resource.sqlmodel_update(request)
    resource.is_archived = False
    await record_catalog_change(session, access, AuditAction.RESOURCE_UPDATED, resource)
    return ResourceResponse.model_validate(resource)


async def remove_resource(
    session: AsyncSession, access: BranchAccess, resource_id: UUID
) -> RemovalResponse:
    resource = await load_resource(session, access, resource_id)
    await record_catalog_change(session, access, AuditAction.RESOURCE_REMOVED, resource)
    return await delete_or_archive(session, resource)
