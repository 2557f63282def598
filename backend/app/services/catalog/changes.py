"""Steps that changes to services and to resources have in common."""

from sqlalchemy.exc import IntegrityError
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.balances import Product
from app.models.catalog import Resource, ServiceItem
from app.rules.audit import AuditAction
from app.schemas.catalog import RemovalResponse
from app.schemas.events import EventType
from app.services.audit import record_audit_entry
from app.services.context import BranchAccess
from app.services.events import publish_event


async def record_catalog_change(
    session: AsyncSession, access: BranchAccess, action: AuditAction, item: ServiceItem | Resource
) -> None:
    details = item.model_dump(exclude={"id", "branch_id"})
    record_audit_entry(session, access, action, item.id, **details)
    await publish_event(session, EventType.CATALOG_CHANGED, access.branch_id, item.id)


async def delete_or_archive(
    session: AsyncSession, item: ServiceItem | Resource | Product
) -> RemovalResponse:
    """Delete `item`, or archive it if a foreign key shows that it is in use."""
    model = type(item)
    try:
        async with session.begin_nested():
            await session.exec(delete(model).where(col(model.id) == item.id))
    except IntegrityError:
        item.is_archived = True
        return RemovalResponse(is_archived=True)
    return RemovalResponse(is_archived=False)
