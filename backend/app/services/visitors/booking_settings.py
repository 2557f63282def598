"""A branch's booking code, slot interval and booking window, as staff see and change them."""

from sqlmodel.ext.asyncio.session import AsyncSession

from app.config import Settings
from app.models.organization import Branch
from app.rules.audit import AuditAction
from app.rules.codes import generate_code
from app.schemas.events import EventType
from app.schemas.visitors import BookingSettingsRequest, BookingSettingsResponse
from app.services.audit import record_audit_entry
from app.services.context import BranchAccess
from app.services.events import publish_event
from app.services.organization.branches import lock_branch_for_editing
from app.services.visitors.links import build_booking_url


async def get_booking_settings(
    session: AsyncSession, settings: Settings, access: BranchAccess
) -> BookingSettingsResponse:
    branch = await session.get_one(Branch, access.branch_id)
    return BookingSettingsResponse(
        booking_code=branch.booking_code,
        booking_url=build_booking_url(settings, branch.booking_code),
        slot_interval_minutes=branch.slot_interval_minutes,
        booking_window_days=branch.booking_window_days,
    )


async def update_booking_settings(
    session: AsyncSession, access: BranchAccess, request: BookingSettingsRequest
) -> None:
    branch = await lock_branch_for_editing(session, access)
    values = request.model_dump()
    branch.sqlmodel_update(values)
    record_audit_entry(session, access, AuditAction.BOOKING_SETTINGS_CHANGED, branch.id, **values)
    await publish_event(session, EventType.AVAILABILITY_CHANGED, branch.id)


async def regenerate_booking_code(session: AsyncSession, access: BranchAccess) -> None:
    branch = await lock_branch_for_editing(session, access)
    branch.booking_code = generate_code()
    record_audit_entry(session, access, AuditAction.BOOKING_CODE_REGENERATED, branch.id)
    await publish_event(session, EventType.AVAILABILITY_CHANGED, branch.id)
