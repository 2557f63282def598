from typing import Any
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ConflictError, ErrorCode, NotFoundError
from app.models.catalog import ServiceItem
from app.models.classes import ClassSession
from app.rules.audit import AuditAction
from app.rules.money import round_money
from app.schemas.catalog import RemovalResponse, ServiceRequest, ServiceResponse
from app.services.catalog.categories import load_category
from app.services.catalog.changes import delete_or_archive, record_catalog_change
from app.services.context import BranchAccess, BranchContext
from app.services.contracts.templates import load_customer_template
from app.services.queries import has_matching_row
from app.services.sales.covered_services import is_service_covered

SERVICE_QUERY = select(ServiceItem).where(
    ServiceItem.id == bindparam("service_id"), ServiceItem.branch_id == bindparam("branch_id")
)


async def load_service(
    session: AsyncSession, context: BranchContext, service_id: UUID
) -> ServiceItem:
    parameters = {"service_id": service_id, "branch_id": context.branch_id}
    service = (await session.exec(SERVICE_QUERY, params=parameters)).first()
    if service is None:
        raise NotFoundError("ServiceItem", service_id)
    return service


async def load_active_service(
    session: AsyncSession, context: BranchContext, service_id: UUID
) -> ServiceItem:
    service = await load_service(session, context, service_id)
    if service.is_archived:
        raise ConflictError(
            ErrorCode.SERVICE_ARCHIVED, f"service_id={service_id} is archived", name=service.name
        )
    return service


async def load_individual_service(
    session: AsyncSession, context: BranchContext, service_id: UUID
) -> ServiceItem:
    """Load an active service that is not a class."""
    service = await load_active_service(session, context, service_id)
    if service.class_capacity is not None:
        raise ConflictError(
            ErrorCode.SERVICE_IS_CLASS,
            f"service_id={service_id} can only be booked through a class session",
            name=service.name,
        )
    return service


async def create_service(
    session: AsyncSession, access: BranchAccess, request: ServiceRequest
) -> ServiceResponse:
    values = await _prepare_service_values(session, access, request)
    service = ServiceItem(branch_id=access.branch_id, **values)
    session.add(service)
    await record_catalog_change(session, access, AuditAction.SERVICE_CREATED, service)
    return ServiceResponse.model_validate(service)


async def update_service(
    session: AsyncSession, access: BranchAccess, service_id: UUID, request: ServiceRequest
) -> ServiceResponse:
    """Saving an archived service restores it. Existing appointments keep their time and price."""
    service = await load_service(session, access, service_id)
    if service.class_capacity is not None and request.class_capacity is None:
        await _require_no_upcoming_classes(session, access, service_id)
    service.sqlmodel_update(await _prepare_service_values(session, access, request))
    service.is_archived = False
    await record_catalog_change(session, access, AuditAction.SERVICE_UPDATED, service)
    return ServiceResponse.model_validate(service)


async def remove_service(
    session: AsyncSession, access: BranchAccess, service_id: UUID
) -> RemovalResponse:
    service = await load_service(session, access, service_id)
    await record_catalog_change(session, access, AuditAction.SERVICE_REMOVED, service)
    if await is_service_covered(session, access, service.service_key):
        service.is_archived = True
        return RemovalResponse(is_archived=True)
    return await delete_or_archive(session, service)


async def _require_no_upcoming_classes(
    session: AsyncSession, access: BranchAccess, service_id: UUID
) -> None:
    if await has_matching_row(
        session,
        col(ClassSession.service_id) == service_id,
        col(ClassSession.start_at) > access.now,
        ~col(ClassSession.is_cancelled),
    ):
        raise ConflictError(
            ErrorCode.SERVICE_HAS_UPCOMING_CLASSES,
            f"class_capacity is required while service_id={service_id} has upcoming sessions",
        )


async def _prepare_service_values(
    session: AsyncSession, access: BranchAccess, request: ServiceRequest
) -> dict[str, Any]:
    if request.category_id is not None:
        await load_category(session, access, request.category_id)
    if request.contract_template_id is not None:
        await load_customer_template(session, access, request.contract_template_id)
    return {**request.model_dump(), "price": round_money(request.price, access.currency)}
