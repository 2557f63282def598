"""New requests for leave, overtime and punch corrections."""

from datetime import timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ConflictError, ErrorCode, InvalidInputError
from app.models.attendance import AttendanceRequest
from app.rules.attendance_requests import ACTIVE_STATUSES, RequestKind, RequestStatus
from app.rules.intervals import Interval
from app.rules.local_time import get_date_range_interval, get_instant
from app.schemas.attendance_requests import (
    AttendanceRequestDetail,
    CorrectionSubmission,
    LeavePeriod,
    LeaveSubmission,
    OvertimeSubmission,
)
from app.services.attendance.announcements import announce_request
from app.services.attendance.employments import Employment, load_employment
from app.services.attendance.leave_types import load_leave_type
from app.services.attendance.punch_edits import find_replaced_punch, validate_punch
from app.services.attendance.request_reads import get_request
from app.services.context import BranchAccess
from app.services.idempotency import claim_request
from app.services.payroll.month_lock import edit_period
from app.services.queries import has_matching_row

MAX_LEAVE_DURATION = timedelta(days=366)

Submission = LeaveSubmission | OvertimeSubmission | CorrectionSubmission


async def submit_request(
    session: AsyncSession, access: BranchAccess, submission: Submission
) -> AttendanceRequestDetail:
    """Store the caller's own request and notify its approvers."""
    claim = await claim_request(session, access.employee_id, submission, access.now)
    if not claim.is_repeat:
        employment = await load_employment(session, access, access.employee_id, for_update=True)
        request = await create_request(session, access, employment, submission, claim.result_id)
        await announce_request(session, access, employment, request)
    return await get_request(session, access, claim.result_id)


async def create_request(
    session: AsyncSession,
    access: BranchAccess,
    employment: Employment,
    submission: Submission,
    request_id: UUID,
) -> AttendanceRequest:
    """Store a pending request without notifying anyone. `employment` must be locked."""
    match submission:
        case LeaveSubmission():
            values = await _prepare_leave_values(session, employment, submission)
        case OvertimeSubmission():
            values = _build_overtime_values(submission)
        case CorrectionSubmission():
            values = await _prepare_correction_values(session, access, employment, submission)
    request = AttendanceRequest(
        id=request_id,
        employee_id=employment.id,
        branch_id=access.branch_id,
        reason=submission.reason,
        created_at=access.now,
        **values,
    )
    async with edit_period(session, access, employment, request.first_date, request.last_date):
        if await has_matching_row(session, *_build_overlap_filters(request)):
            raise ConflictError(
                ErrorCode.REQUEST_OVERLAP,
                f"another request of kind={request.kind} overlaps "
                f"first_date={request.first_date}, last_date={request.last_date}",
            )
        session.add(request)
    return request


def get_leave_interval(period: LeavePeriod, timezone: ZoneInfo) -> Interval:
    first_date, last_date = period.first_date, period.last_date
    interval = get_date_range_interval(first_date, last_date, timezone)
    if part := period.part_of_day:
        if first_date != last_date:
            raise InvalidInputError(
                ErrorCode.INVALID_INPUT,
                f"part_of_day requires first_date={first_date} to equal last_date={last_date}",
            )
        interval = Interval(
            get_instant(first_date, part.start_minute, timezone),
            get_instant(first_date, part.end_minute, timezone),
        )
    if interval.end <= interval.start:
        raise InvalidInputError(
            ErrorCode.PERIOD_END_BEFORE_START,
            f"end_at={interval.end} is not after start_at={interval.start}",
        )
    if last_date - first_date >= MAX_LEAVE_DURATION:
        raise InvalidInputError(
            ErrorCode.LEAVE_TOO_LONG,
            f"first_date={first_date} to last_date={last_date} exceeds {MAX_LEAVE_DURATION}",
        )
    return interval


async def _prepare_leave_values(
    session: AsyncSession, employment: Employment, submission: LeaveSubmission
) -> dict[str, Any]:
    leave_type = await load_leave_type(session, employment.home_brand_id, submission.leave_type_id)
    interval = get_leave_interval(submission, employment.timezone)
    minutes = (interval.end - interval.start) // timedelta(minutes=1)
    return {
        "kind": RequestKind.LEAVE,
        "first_date": submission.first_date,
        "last_date": submission.last_date,
        "minutes": minutes if submission.part_of_day else None,
        "leave_type_name": leave_type.name,
        "paid_percent": leave_type.paid_percent,
        "start_at": interval.start,
        "end_at": interval.end,
    }


def _build_overtime_values(submission: OvertimeSubmission) -> dict[str, Any]:
    return {
        "kind": RequestKind.OVERTIME,
        "first_date": submission.work_date,
        "last_date": submission.work_date,
        "minutes": submission.minutes,
    }


async def _prepare_correction_values(
    session: AsyncSession,
    access: BranchAccess,
    employment: Employment,
    submission: CorrectionSubmission,
) -> dict[str, Any]:
    punch = await find_replaced_punch(session, employment.id, submission, submission.punch_id)
    await validate_punch(session, access, employment, submission, punch)
    return {
        "kind": RequestKind.CORRECTION,
        "first_date": submission.work_date,
        "last_date": submission.work_date,
        "punch_id": punch.id if punch else None,
        "punch_kind": submission.kind,
        "punched_at": submission.punched_at,
    }


def _build_overlap_filters(request: AttendanceRequest) -> list[ColumnElement[bool]]:
    filters = [
        col(AttendanceRequest.employee_id) == request.employee_id,
        col(AttendanceRequest.kind) == request.kind,
        col(AttendanceRequest.status).in_(ACTIVE_STATUSES),
        col(AttendanceRequest.first_date) <= request.last_date,
        col(AttendanceRequest.last_date) >= request.first_date,
    ]
    if request.kind == RequestKind.LEAVE:
        filters.append(col(AttendanceRequest.start_at) < request.end_at)
        filters.append(col(AttendanceRequest.end_at) > request.start_at)
    if request.kind == RequestKind.CORRECTION:
        # A punch can be corrected again once the earlier correction is decided.
        filters.append(col(AttendanceRequest.status) == RequestStatus.PENDING)
        filters.append(col(AttendanceRequest.punch_kind) == request.punch_kind)
    return filters
