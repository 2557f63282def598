"""Copying a branch's services and hours to another branch of its brand."""

from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import NotFoundError
from app.models.catalog import Resource, ServiceCategory, ServiceItem
from app.models.organization import Branch
from app.rules.audit import AuditAction
from app.rules.permissions import Permission
from app.schemas.events import EventType
from app.schemas.organization import SettingsCopyRequest, SettingsCopyResponse
from app.services.audit import record_audit_entry
from app.services.context import BranchAccess
from app.services.events import publish_event
from app.services.organization.branches import update_business_hours
from app.services.organization.business_hours import load_weekly_hours
from app.services.organization.guards import load_editor
from app.services.queries import has_matching_row


async def copy_settings(
    session: AsyncSession, access: BranchAccess, request: SettingsCopyRequest
) -> SettingsCopyResponse:
    target = (await load_editor(session, access)).access_by_branch.get(request.target_branch_id)
    if target is None or target.brand_id != access.brand_id or target.branch_id == access.branch_id:
        raise NotFoundError("Branch", request.target_branch_id)
    target.require_permission(Permission.SETTINGS_EDIT)
    # The lock keeps a repeated request from copying a service twice.
    await session.get_one(Branch, target.branch_id, with_for_update={"key_share": True})

    response = SettingsCopyResponse()
    if request.should_copy_services:
        response = await _copy_services(session, access.branch_id, target)
    if request.should_copy_hours:
        weekly_hours = await load_weekly_hours(session, access.branch_id)
        result = await update_business_hours(session, target, weekly_hours)
        response.affected_appointment_count = result.total_count
    return response


async def _copy_services(
    session: AsyncSession, source_branch_id: UUID, target: BranchAccess
) -> SettingsCopyResponse:
    """Skip a service whose key or name the target has, so that its own prices stay."""
    sources = [
        service
        for service in await _list_services(session, source_branch_id)
        if not service.is_archived
    ]
    existing_services = await _list_services(session, target.branch_id)
    existing_keys = {service.service_key for service in existing_services}
    existing_names = {
        service.name.casefold() for service in existing_services if not service.is_archived
    }
    missing_services = [
        service
        for service in sources
        if service.service_key not in existing_keys
        and service.name.casefold() not in existing_names
    ]

    if missing_services:
        category_ids = await _copy_categories(session, missing_services, target.branch_id)
        session.add_all(
            ServiceItem(
                branch_id=target.branch_id,
                category_id=category_ids[service.category_id] if service.category_id else None,
                **service.model_dump(exclude={"id", "branch_id", "category_id"}),
            )
            for service in missing_services
        )
        service_names = [service.name for service in missing_services]
        record_audit_entry(
            session,
            target,
            AuditAction.SERVICES_COPIED,
            source_branch_id,
            service_names=service_names,
        )
        await publish_event(session, EventType.CATALOG_CHANGED, target.branch_id)

    has_resource = await has_matching_row(
        session, col(Resource.branch_id) == target.branch_id, ~col(Resource.is_archived)
    )
    needs_resource = any(service.is_resource_required for service in missing_services)
    return SettingsCopyResponse(
        copied_service_count=len(missing_services),
        skipped_service_count=len(sources) - len(missing_services),
        is_resource_missing=needs_resource and not has_resource,
    )


async def _list_services(session: AsyncSession, branch_id: UUID) -> list[ServiceItem]:
    statement = select(ServiceItem).where(ServiceItem.branch_id == branch_id)
    return list(await session.exec(statement.order_by(col(ServiceItem.id))))


async def _copy_categories(
    session: AsyncSession, services: list[ServiceItem], target_branch_id: UUID
) -> dict[UUID, UUID]:
    """Map the id of each category of `services` to the target's category of the same name."""
    existing = await session.exec(
        select(ServiceCategory).where(ServiceCategory.branch_id == target_branch_id)
    )
    ids_by_name = {category.name.casefold(): category.id for category in existing}
    is_used = col(ServiceCategory.id).in_([service.category_id for service in services])
    sources = list(
        await session.exec(select(ServiceCategory).where(is_used).order_by(col(ServiceCategory.id)))
    )
    for source in sources:
        if source.name.casefold() not in ids_by_name:
            category = ServiceCategory(branch_id=target_branch_id, name=source.name)
            session.add(category)
            ids_by_name[source.name.casefold()] = category.id
    await session.flush()
    return {source.id: ids_by_name[source.name.casefold()] for source in sources}
