from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Boolean, Index, literal_column
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from app.models.base import Entity, create_enum_type
from app.rules.audit import AuditAction

# The predicate of a partial index. With a bound parameter, the planner could not match it.
HAS_REASON = literal_column("details ? 'reason'", Boolean)


class AuditEntry(Entity, table=True):
    """Append-only. Triggers allow only removing `reason` from a deleted customer's `details`."""

    __tablename__ = "audit_entries"
    __table_args__ = (
        Index(None, "branch_id", "created_at", "id"),
        Index(None, "branch_id", "action", "created_at"),
        Index(None, "branch_id", "actor_id", "created_at"),
        Index("ix_audit_entries_with_reason", "entity_id", postgresql_where=HAS_REASON),
    )

    branch_id: UUID = Field(foreign_key="branches.id")
    actor_id: UUID = Field(foreign_key="employees.id")
    action: AuditAction = Field(sa_type=create_enum_type(AuditAction))
    entity_id: UUID
    details: dict[str, Any] = Field(sa_type=JSONB)
    created_at: datetime
