from uuid import UUID

from pydantic import BaseModel
from pydantic_core import to_jsonable_python
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.audit import AuditEntry
from app.models.base import Entity
from app.rules.audit import AuditAction
from app.services.context import BranchAccess


def record_audit_entry(
    session: AsyncSession,
    access: BranchAccess,
    action: AuditAction,
    entity_id: UUID,
    /,
    **details: object,
) -> None:
    """Name a customer by id only. Pass free text as `reason`, the one detail that is erasable."""
    session.add(
        AuditEntry(
            branch_id=access.branch_id,
            actor_id=access.employee_id,
            action=action,
            entity_id=entity_id,
            details=to_jsonable_python(details),
            created_at=access.now,
        )
    )


def apply_audited_update(
    session: AsyncSession,
    access: BranchAccess,
    action: AuditAction,
    entity: Entity,
    request: BaseModel,
) -> None:
    """Copy the fields of `request` to `entity`, and record their values before and after."""
    values = request.model_dump()
    previous_values = entity.model_dump(include=set(values))
    entity.sqlmodel_update(values)
    record_audit_entry(session, access, action, entity.id, before=previous_values, after=values)
