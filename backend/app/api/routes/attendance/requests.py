from typing import Annotated
from uuid import UUID

from fastapi import Query

from app.api.dependencies import DatabaseSession, MemberAccess, require_permission
from app.api.routing import create_branch_router
from app.rules.permissions import Module, Permission
from app.schemas.attendance_requests import (
    ApprovalsQuery,
    AttendanceRequestDetail,
    AttendanceRequestSummary,
    BranchApprovalCount,
    CorrectionSubmission,
    LeaveSubmission,
    LeaveTypeResponse,
    OvertimeSubmission,
    RequestDecision,
)
from app.schemas.common import Page, PageQuery
from app.schemas.events import Topic
from app.services.attendance import decisions, leave_types, request_reads, submissions
from app.services.attendance.employments import load_employment
from app.services.context import BranchAccess

router = create_branch_router(Topic.ATTENDANCE)

RequesterAccess = Annotated[
    BranchAccess, require_permission(Permission.REQUESTS_OWN, Module.ATTENDANCE)
]
ApproverAccess = Annotated[
    BranchAccess, require_permission(Permission.REQUESTS_APPROVE, Module.ATTENDANCE)
]


@router.get("/requests")
async def list_own_requests(
    query: Annotated[PageQuery, Query()], session: DatabaseSession, access: RequesterAccess
) -> Page[AttendanceRequestSummary]:
    return await request_reads.list_own_requests(session, access, query)


@router.get("/requests/leave-types")
async def list_own_leave_types(
    session: DatabaseSession, access: RequesterAccess
) -> list[LeaveTypeResponse]:
    """List the types that the caller can request: those of their home branch's brand."""
    employment = await load_employment(session, access, access.employee_id)
    return await leave_types.list_leave_types(session, employment.home_brand_id)


@router.post("/requests/leave")
async def request_leave(
    body: LeaveSubmission, session: DatabaseSession, access: RequesterAccess
) -> AttendanceRequestDetail:
    return await submissions.submit_request(session, access, body)


@router.post("/requests/overtime")
async def request_overtime(
    body: OvertimeSubmission, session: DatabaseSession, access: RequesterAccess
) -> AttendanceRequestDetail:
    return await submissions.submit_request(session, access, body)


@router.post("/requests/correction")
async def request_correction(
    body: CorrectionSubmission, session: DatabaseSession, access: RequesterAccess
) -> AttendanceRequestDetail:
    return await submissions.submit_request(session, access, body)


@router.get("/requests/{request_id}")
async def get_attendance_request(
    request_id: UUID, session: DatabaseSession, access: MemberAccess
) -> AttendanceRequestDetail:
    """Requires `requests_own` for the caller's, and otherwise `requests_approve`."""
    access.require_module(Module.ATTENDANCE)
    return await request_reads.get_request(session, access, request_id)


@router.post("/requests/{request_id}/withdrawal")
async def withdraw_request(
    request_id: UUID, session: DatabaseSession, access: RequesterAccess
) -> AttendanceRequestDetail:
    return await decisions.withdraw_request(session, access, request_id)


@router.post("/requests/{request_id}/decision")
async def decide_request(
    request_id: UUID, body: RequestDecision, session: DatabaseSession, access: ApproverAccess
) -> AttendanceRequestDetail:
    return await decisions.decide_request(session, access, request_id, body)


@router.get("/approvals")
async def list_approvals(
    query: Annotated[ApprovalsQuery, Query()], session: DatabaseSession, access: ApproverAccess
) -> Page[AttendanceRequestSummary]:
    return await request_reads.list_approvals(session, access, query)


@router.get("/approvals/counts")
async def list_approval_counts(
    session: DatabaseSession, access: ApproverAccess
) -> list[BranchApprovalCount]:
    """Count the pending requests at each branch where the caller may decide them."""
    return await request_reads.list_approval_counts(session, access)
