"""Punches written by a manager or an approved correction. The audit log keeps the original."""

from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.attendance import Punch
from app.models.organization import Employee
from app.rules.audit import AuditAction
from app.rules.punches import SLOT_INDEXES, PunchRecord, validate_manual_punch
from app.schemas.punches import ManualPunchCreateRequest, ManualPunchRequest
from app.services.attendance.clock import publish_punch_change
from app.services.attendance.employments import Employment, load_employment, load_home_employment
from app.services.audit import record_audit_entry
from app.services.context import BranchAccess
from app.services.idempotency import claim_request
from app.services.payroll.month_lock import edit_period
from app.services.queries import load_entity

EDITABLE_FIELDS = {"kind", "punched_at", "work_date"}


async def add_punch(
    session: AsyncSession,
    access: BranchAccess,
    employee_id: UUID,
    request: ManualPunchCreateRequest,
) -> None:
    claim = await claim_request(session, access.branch_id, request, access.now)
    if not claim.is_repeat:
        employment = await load_home_employment(session, access, employee_id, for_update=True)
        await write_punch(session, access, employment, request, replaced_punch=None)


async def update_punch(
    session: AsyncSession, access: BranchAccess, punch_id: UUID, request: ManualPunchRequest
) -> None:
    employment, punch = await _lock_punch(session, access, punch_id)
    await write_punch(session, access, employment, request, punch)


async def remove_punch(
    session: AsyncSession, access: BranchAccess, punch_id: UUID, reason: str
) -> None:
    employment, punch = await _lock_punch(session, access, punch_id)
    async with edit_period(session, access, employment, punch.work_date, punch.work_date):
        await session.delete(punch)
    record_audit_entry(
        session,
        access,
        AuditAction.PUNCH_REMOVED,
        punch.id,
        employee_id=employment.id,
        reason=reason,
        before=punch.model_dump(include=EDITABLE_FIELDS | {"branch_id", "received_at"}),
    )
    await publish_punch_change(session, employment, [punch.branch_id])


async def write_punch(
    session: AsyncSession,
    access: BranchAccess,
    employment: Employment,
    request: ManualPunchRequest,
    replaced_punch: Punch | None,
    *,
    branch_id: UUID | None = None,
) -> None:
    """Change `replaced_punch`, or add a punch at `branch_id`, by default the current branch."""
    values = request.model_dump(include=EDITABLE_FIELDS)
    previous_values = replaced_punch and replaced_punch.model_dump(include=EDITABLE_FIELDS)
    punch = replaced_punch or Punch(
        employee_id=employment.id,
        branch_id=branch_id or access.branch_id,
        received_at=access.now,
        **values,
    )
    # A moved punch leaves one work date and enters another.
    async with (
        edit_period(session, access, employment, punch.work_date, punch.work_date),
        edit_period(session, access, employment, request.work_date, request.work_date),
    ):
        await validate_punch(session, access, employment, request, replaced_punch)
        punch.sqlmodel_update(values | {"edit_reason": request.reason, "is_late": False})
        session.add(punch)
    record_audit_entry(
        session,
        access,
        AuditAction.PUNCH_UPDATED if replaced_punch else AuditAction.PUNCH_ADDED,
        punch.id,
        employee_id=employment.id,
        reason=request.reason,
        before=previous_values,
        after=values,
    )
    await publish_punch_change(session, employment, [punch.branch_id])


async def validate_punch(
    session: AsyncSession,
    access: BranchAccess,
    employment: Employment,
    request: ManualPunchRequest,
    replaced_punch: Punch | None,
) -> None:
    day_punches = await session.exec(
        select(Punch).where(
            Punch.employee_id == employment.id, Punch.work_date == request.work_date
        )
    )
    other_punches = [
        PunchRecord(punch.kind, punch.punched_at, punch.work_date)
        for punch in day_punches
        if punch is not replaced_punch
    ]
    new_punch = PunchRecord(request.kind, request.punched_at, request.work_date)
    validate_manual_punch(new_punch, other_punches, employment.timezone, access.now)


async def find_replaced_punch(
    session: AsyncSession, employee_id: UUID, correction: ManualPunchRequest, punch_id: UUID | None
) -> Punch | None:
    """Return the punch `punch_id`, or without one, the punch in the slot of `correction`."""
    is_own = col(Punch.employee_id) == employee_id
    if punch_id is not None:
        return await load_entity(session, Punch, punch_id, is_own)
    if correction.kind not in SLOT_INDEXES:
        return None
    statement = select(Punch).where(
        is_own, Punch.work_date == correction.work_date, Punch.kind == correction.kind
    )
    return (await session.exec(statement)).first()


async def _lock_punch(
    session: AsyncSession, access: BranchAccess, punch_id: UUID
) -> tuple[Employment, Punch]:
    home_staff_ids = select(Employee.id).where(Employee.home_branch_id == access.branch_id)
    scope = col(Punch.employee_id).in_(home_staff_ids)
    punch = await load_entity(session, Punch, punch_id, scope)
    employment = await load_employment(session, access, punch.employee_id, for_update=True)
    # Read again, because the punch can change until the employee is locked.
    return employment, await load_entity(session, Punch, punch_id, scope, for_update=True)
