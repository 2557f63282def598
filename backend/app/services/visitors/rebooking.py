"""The way from a private link back to the booking steps."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Label, exists, select
from sqlalchemy.orm import Mapped
from sqlmodel import col

from app.models.audit import AuditEntry
from app.models.organization import Branch
from app.rules.audit import AuditAction
from app.rules.permissions import Module
from app.schemas.visitors import VisitorRebooking
from app.services.visitors.access import VisitorAccess


def build_known_code_column(branch_id: Mapped[UUID], booked_at: Mapped[datetime]) -> Label[str]:
    """Select the branch's `booking_code`, or NULL if it has been replaced since `booked_at`.

    A replacement revokes the old code, so a link obtained with that must not reveal the new one.
    """
    is_replaced = (
        exists()
        .where(
            col(AuditEntry.branch_id) == branch_id,
            col(AuditEntry.action) == AuditAction.BOOKING_CODE_REGENERATED,
            col(AuditEntry.created_at) >= booked_at,
        )
        .correlate_except(AuditEntry)
    )
    return (
        select(col(Branch.booking_code))
        .where(col(Branch.id) == branch_id, ~is_replaced)
        .label("booking_code")
    )


def build_rebooking_offer(
    access: VisitorAccess, booking_code: str | None, service_id: UUID
) -> VisitorRebooking | None:
    if booking_code is None or Module.VISITOR_BOOKING not in access.modules:
        return None
    return VisitorRebooking(booking_code=booking_code, service_id=service_id)
