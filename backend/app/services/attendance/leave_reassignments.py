"""Recording an employee's leave and reassigning their bookings in one transaction."""

from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.appointments import Appointment
from app.models.organization import Employee
from app.rules.appointment_status import AppointmentStatus
from app.rules.attendance_requests import RequestStatus
from app.rules.intervals import Interval
from app.rules.local_time import get_local_date
from app.rules.messages import MessageKind
from app.rules.permissions import Module, Permission
from app.schemas.attendance_requests import (
    AttendanceRequestSummary,
    LeaveSubmission,
    RequestDecision,
)
from app.schemas.leave_reassignments import (
    LeaveReassignmentPreview,
    LeaveReassignmentQuery,
    LeaveReassignmentRequest,
)
from app.services.appointments.staff_reassignment import (
    list_staff_bookings,
    lock_staff_bookings,
    reassign_bookings,
)
from app.services.attendance.decisions import decide_request
from app.services.attendance.employments import load_employment
from app.services.attendance.leave_types import list_leave_types
from app.services.attendance.request_reads import can_decide_for, list_active_requests
from app.services.attendance.submissions import create_request, get_leave_interval
from app.services.context import BranchAccess
from app.services.idempotency import claim_request
from app.services.messaging.channel_settings import find_channel, load_channel
from app.services.messaging.sending import MessageDraft, enqueue_messages
from app.services.organization.employees import build_employee_scope
from app.services.organization.guards import load_editor
from app.services.queries import load_entity

REASSIGNMENT_MESSAGE_KINDS = frozenset({MessageKind.MOVE, MessageKind.CANCELLATION})


async def preview_leave_reassignment(
    session: AsyncSession, access: BranchAccess, query: LeaveReassignmentQuery
) -> LeaveReassignmentPreview:
    staff = await load_entity(session, Employee, query.staff_id, build_employee_scope(access))
    interval = Interval(query.start_at, query.end_at)
    editor = await load_editor(session, access)
    bookings = await list_staff_bookings(session, editor, staff.id, access.now, lambda _: interval)
    leave_types, overlapping_leave = [], []
    if await can_decide_for(session, access, staff.id):
        leave_types = await list_leave_types(session, access.brand_id)
        overlapping_leave = await _list_overlapping_leave(session, access, staff.id, interval)
    channel = await find_channel(session, access)
    return LeaveReassignmentPreview(
        **dict(bookings),
        leave_types=leave_types,
        overlapping_leave=overlapping_leave,
        has_message_channel=channel is not None,
        has_automatic_messages=channel is not None
        and REASSIGNMENT_MESSAGE_KINDS.isdisjoint(channel.disabled_kinds),
    )


async def apply_leave_reassignment(
    session: AsyncSession, access: BranchAccess, request: LeaveReassignmentRequest
) -> None:
    claim = await claim_request(session, access.branch_id, request, access.now)
    if claim.is_repeat:
        return
    staff = await load_entity(session, Employee, request.staff_id, build_employee_scope(access))
    interval = get_leave_interval(request, access.timezone)
    reassignments_by_branch = await lock_staff_bookings(
        session, access, staff.id, request.reassignments
    )
    if request.leave_type_id:
        await _record_approved_leave(session, access, request, claim.result_id)
    # Queued before the reassignment, while the bookings still identify the recipients.
    if request.customer_message:
        await _message_booked_customers(
            session, access, staff.id, interval, request.customer_message
        )
    await reassign_bookings(session, await load_editor(session, access), reassignments_by_branch)


async def _list_overlapping_leave(
    session: AsyncSession, access: BranchAccess, staff_id: UUID, interval: Interval
) -> list[AttendanceRequestSummary]:
    first_date = get_local_date(interval.start, access.timezone)
    last_date = get_local_date(interval.end, access.timezone)
    return [
        request
        for request in await list_active_requests(session, staff_id, first_date, last_date)
        if request.start_at
        and request.end_at
        and interval.overlaps(Interval(request.start_at, request.end_at))
    ]


async def _record_approved_leave(
    session: AsyncSession, access: BranchAccess, request: LeaveReassignmentRequest, leave_id: UUID
) -> None:
    access.require_module(Module.ATTENDANCE)
    access.require_permission(Permission.REQUESTS_APPROVE)
    employment = await load_employment(session, access, request.staff_id, for_update=True)
    submission = LeaveSubmission(**dict(request), reason="")
    await create_request(session, access, employment, submission, leave_id)
    approval = RequestDecision(status=RequestStatus.APPROVED, note="")
    await decide_request(session, access, leave_id, approval)


async def _message_booked_customers(
    session: AsyncSession, access: BranchAccess, staff_id: UUID, interval: Interval, text: str
) -> None:
    access.require_module(Module.MESSAGING)
    access.require_permission(Permission.MESSAGES_SEND)
    channel = await load_channel(session, access)
    statement = select(Appointment.customer_id).where(
        Appointment.branch_id == access.branch_id,
        Appointment.staff_id == staff_id,
        Appointment.status == AppointmentStatus.BOOKED,
        Appointment.start_at >= access.now,
        Appointment.start_at < interval.end,
        Appointment.end_at > interval.start,
    )
    drafts = [
        MessageDraft(
            kind=MessageKind.MANUAL,
            customer_id=customer_id,
            language=access.brand_language,
            params={"text": text},
        )
        for customer_id in await session.exec(statement.distinct())
    ]
    await enqueue_messages(session, access, channel, drafts)
