"""Approving, rejecting, cancelling and withdrawing requests."""

from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ErrorCode, ForbiddenError
from app.models.attendance import AttendanceRequest
from app.models.organization import Employee
from app.rules.attendance_requests import RequestKind, RequestStatus, require_status_transition
from app.rules.audit import AuditAction
from app.rules.permissions import Permission
from app.schemas.attendance_requests import AttendanceRequestDetail, RequestDecision
from app.schemas.events import EventType
from app.schemas.punches import ManualPunchRequest
from app.services.attendance.announcements import announce_request, build_request_link
from app.services.attendance.employments import Employment, load_employment
from app.services.attendance.punch_edits import find_replaced_punch, write_punch
from app.services.attendance.request_reads import can_decide_for, get_request
from app.services.audit import record_audit_entry
from app.services.auth.access import load_access_by_branch
from app.services.context import BranchAccess
from app.services.events import publish_event
from app.services.notifications.inbox import mark_linked_read
from app.services.payroll.month_lock import edit_period
from app.services.queries import load_entity


async def decide_request(
    session: AsyncSession, access: BranchAccess, request_id: UUID, decision: RequestDecision
) -> AttendanceRequestDetail:
    home_staff_ids = select(Employee.id).where(Employee.home_branch_id == access.branch_id)
    scope = col(AttendanceRequest.employee_id).in_(home_staff_ids)
    employment, request = await _lock_request(session, access, request_id, scope)
    if not await can_decide_for(session, access, employment.id):
        raise ForbiddenError(
            ErrorCode.OWN_REQUEST_DECISION,
            f"employee_id={access.employee_id} cannot decide their own request_id={request_id}",
        )

    await _change_status(session, access, employment, request, decision.status)
    request.decision_note = decision.note
    if request.kind == RequestKind.CORRECTION and decision.status == RequestStatus.APPROVED:
        await _apply_correction(session, access, employment, request)
    if request.kind == RequestKind.LEAVE and decision.status != RequestStatus.REJECTED:
        await _publish_availability_change(session, access, employment.id)
    await mark_linked_read(session, access, build_request_link(request_id))
    record_audit_entry(
        session,
        access,
        AuditAction.REQUEST_DECIDED,
        request.id,
        **request.model_dump(include={"employee_id", "kind", "status", "first_date", "last_date"}),
    )
    return await get_request(session, access, request_id)


async def withdraw_request(
    session: AsyncSession, access: BranchAccess, request_id: UUID
) -> AttendanceRequestDetail:
    is_own = col(AttendanceRequest.employee_id) == access.employee_id
    employment, request = await _lock_request(session, access, request_id, is_own)
    await _change_status(session, access, employment, request, RequestStatus.WITHDRAWN)
    return await get_request(session, access, request_id)


async def _lock_request(
    session: AsyncSession, access: BranchAccess, request_id: UUID, scope: ColumnElement[bool]
) -> tuple[Employment, AttendanceRequest]:
    request = await load_entity(session, AttendanceRequest, request_id, scope)
    # With this lock, a concurrent booking is either refused or listed as affected.
    employment = await load_employment(session, access, request.employee_id, for_update=True)
    await session.refresh(request)
    return employment, request


async def _change_status(
    session: AsyncSession,
    access: BranchAccess,
    employment: Employment,
    request: AttendanceRequest,
    status: RequestStatus,
) -> None:
    require_status_transition(request.kind, request.status, status)
    async with edit_period(session, access, employment, request.first_date, request.last_date):
        request.status = status
        request.decided_by_id = access.employee_id
        request.decided_at = access.now
    await announce_request(session, access, employment, request)


async def _apply_correction(
    session: AsyncSession, access: BranchAccess, employment: Employment, request: AttendanceRequest
) -> None:
    correction = ManualPunchRequest(
        kind=request.punch_kind,
        work_date=request.first_date,
        punched_at=request.punched_at,
        reason=request.reason,
    )
    punch = await find_replaced_punch(session, employment.id, correction, request.punch_id)
    await write_punch(session, access, employment, correction, punch, branch_id=request.branch_id)


async def _publish_availability_change(
    session: AsyncSession, access: BranchAccess, employee_id: UUID
) -> None:
    """Leave blocks bookings at every branch of the employee."""
    for branch_id in await load_access_by_branch(session, employee_id, access.now):
        await publish_event(
            session,
            EventType.AVAILABILITY_CHANGED,
            branch_id,
            permission=Permission.APPOINTMENTS_ALL,
            employee_ids=[employee_id],
        )
