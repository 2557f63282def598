"""Changes to a branch's settings."""

from dataclasses import replace
from zoneinfo import ZoneInfo

from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.organization import Branch
from app.rules.audit import AuditAction
from app.rules.hours import DayHours
from app.rules.permissions import Module
from app.schemas.events import EventType
from app.schemas.organization import (
    AffectedAppointmentsResponse,
    BranchProfile,
    BranchProfileRequest,
)
from app.services.appointments.affected import list_affected_appointments
from app.services.audit import apply_audited_update, record_audit_entry
from app.services.context import BranchAccess
from app.services.contracts.activation import activate_finished_employees
from app.services.events import publish_event
from app.services.organization.business_hours import store_weekly_hours


async def lock_branch_for_editing(session: AsyncSession, access: BranchAccess) -> Branch:
    access.require_head_office_access()
    return await session.get_one(Branch, access.branch_id, with_for_update={"key_share": True})


async def get_branch_profile(session: AsyncSession, access: BranchAccess) -> BranchProfile:
    return BranchProfile.model_validate(await session.get_one(Branch, access.branch_id))


async def update_branch_profile(
    session: AsyncSession, access: BranchAccess, request: BranchProfileRequest
) -> AffectedAppointmentsResponse:
    """Appointments keep their instants, so a new time zone can put them outside the hours."""
    branch = await lock_branch_for_editing(session, access)
    apply_audited_update(session, access, AuditAction.BRANCH_UPDATED, branch, request)
    await publish_event(session, EventType.ACCESS_CHANGED, branch.id)
    if request.timezone == access.timezone.key:
        return AffectedAppointmentsResponse(affected_appointments=[])
    return await list_affected_appointments(
        session, replace(access, timezone=ZoneInfo(request.timezone))
    )


async def update_business_hours(
    session: AsyncSession, access: BranchAccess, weekly_hours: list[DayHours]
) -> AffectedAppointmentsResponse:
    branch = await lock_branch_for_editing(session, access)
    await store_weekly_hours(session, branch.id, weekly_hours)
    record_audit_entry(
        session, access, AuditAction.HOURS_CHANGED, branch.id, weekly_hours=weekly_hours
    )
    await publish_event(session, EventType.AVAILABILITY_CHANGED, branch.id)
    return await list_affected_appointments(session, access)


async def switch_module(
    session: AsyncSession, access: BranchAccess, module: Module, *, is_enabled: bool
) -> None:
    branch = await lock_branch_for_editing(session, access)
    branch.modules = {**branch.modules, module: is_enabled}
    if module == Module.CONTRACTS:
        await activate_finished_employees(session, access.organization_id)
    record_audit_entry(
        session,
        access,
        AuditAction.MODULE_SWITCHED,
        branch.id,
        module=module,
        is_enabled=is_enabled,
    )
    await publish_event(session, EventType.ACCESS_CHANGED, branch.id)
