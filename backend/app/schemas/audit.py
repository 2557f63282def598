from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import Field

from app.rules.audit import AuditAction
from app.schemas.common import LocalDate, PageQuery, ResponseModel


class AuditLogQuery(PageQuery):
    """An empty `actions` does not filter. Both dates are included."""

    actions: list[AuditAction] = Field(default=[], max_length=200)
    actor_id: UUID | None = None
    first_date: LocalDate | None = None
    last_date: LocalDate | None = None


class AuditEntryResponse(ResponseModel):
    """`details` also name the people whose ids they hold, as far as the caller may see them."""

    id: UUID
    action: AuditAction
    entity_id: UUID
    actor_name: str
    details: dict[str, Any]
    created_at: datetime
