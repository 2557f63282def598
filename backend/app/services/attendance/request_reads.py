"""Reading requests: one's own from any branch, and others' at their home branch."""

from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, false, func, or_, select
from sqlalchemy.orm import aliased
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.attendance import AttendanceRequest, Punch
from app.models.organization import Branch, Employee
from app.rules.attendance_requests import ACTIVE_STATUSES, RequestStatus
from app.rules.intervals import Interval
from app.rules.permissions import Module, Permission
from app.schemas.attendance_requests import (
    ApprovalsQuery,
    AttendanceRequestDetail,
    AttendanceRequestSummary,
    BranchApprovalCount,
)
from app.schemas.common import Page, PageQuery
from app.services.appointments.affected import count_bookings_during, list_appointments_during
from app.services.attendance.employments import IS_HOME_BRANCH, require_read_permission
from app.services.auth.access import load_access_by_branch
from app.services.context import BranchAccess
from app.services.pagination import SortKey, fetch_page
from app.services.payroll.month_lock import is_period_locked
from app.services.queries import (
    RowQuery,
    fetch_models,
    fetch_rows,
    get_response_columns,
    has_matching_row,
    require_found,
)

Decider = aliased(Employee)

IS_REQUESTER = col(Employee.id) == AttendanceRequest.employee_id
IS_PENDING = col(AttendanceRequest.status) == RequestStatus.PENDING

DATE_ORDER = [col(AttendanceRequest.last_date), col(AttendanceRequest.id)]
EARLIEST_FIRST = SortKey(DATE_ORDER, tuple[date, UUID])
LATEST_FIRST = SortKey(DATE_ORDER, tuple[date, UUID], is_descending=True)

SUMMARY_QUERY = (
    select(
        *get_response_columns(AttendanceRequest, AttendanceRequestSummary),
        col(Employee.name).label("employee_name"),
        col(Employee.clock_mode),
        col(Branch.timezone),
    )
    .join_from(AttendanceRequest, Employee, IS_REQUESTER)
    .join(Branch, IS_HOME_BRANCH)
)
DETAIL_QUERY = (
    SUMMARY_QUERY.add_columns(
        col(AttendanceRequest.reason),
        col(AttendanceRequest.paid_percent),
        col(AttendanceRequest.created_at),
        col(AttendanceRequest.decided_at),
        col(AttendanceRequest.decision_note),
        col(Decider.name).label("decided_by_name"),
        col(Punch.punched_at).label("replaced_punched_at"),
    )
    .outerjoin(Decider, col(Decider.id) == AttendanceRequest.decided_by_id)
    .outerjoin(Punch, (col(Punch.id) == AttendanceRequest.punch_id) & IS_PENDING)
)
PENDING_COUNTS_QUERY: RowQuery = (
    select(col(Employee.home_branch_id).label("branch_id"), func.count().label("pending_count"))
    .join_from(AttendanceRequest, Employee, IS_REQUESTER)
    .where(IS_PENDING)
    .group_by(col(Employee.home_branch_id))
)


async def get_request(
    session: AsyncSession, access: BranchAccess, request_id: UUID
) -> AttendanceRequestDetail:
    statement = DETAIL_QUERY.where(
        col(AttendanceRequest.id) == request_id,
        (col(Employee.id) == access.employee_id)
        | (col(Employee.home_branch_id) == access.branch_id),
    )
    details = await fetch_models(session, AttendanceRequestDetail, statement)
    detail = require_found(details, "AttendanceRequest", request_id)
    require_read_permission(
        access, detail.employee_id, own=Permission.REQUESTS_OWN, others=Permission.REQUESTS_APPROVE
    )

    detail.can_decide = await can_decide_for(session, access, detail.employee_id)
    detail.is_locked = await is_period_locked(
        session, detail.employee_id, detail.first_date, detail.last_date
    )
    if detail.start_at and detail.end_at and detail.status in ACTIVE_STATUSES:
        interval = Interval(detail.start_at, detail.end_at)
        await _add_affected_appointments(session, access, detail, interval)
    return detail


async def can_decide_for(session: AsyncSession, access: BranchAccess, employee_id: UUID) -> bool:
    is_employee = col(Employee.id) == employee_id
    return await has_matching_row(session, is_employee, _build_approver_scope(access))


async def list_own_requests(
    session: AsyncSession, access: BranchAccess, query: PageQuery
) -> Page[AttendanceRequestSummary]:
    statement = SUMMARY_QUERY.where(col(AttendanceRequest.employee_id) == access.employee_id)
    return await fetch_page(session, AttendanceRequestSummary, statement, LATEST_FIRST, query)


async def list_active_requests(
    session: AsyncSession, employee_id: UUID, first_date: date, last_date: date
) -> list[AttendanceRequestSummary]:
    statement = SUMMARY_QUERY.where(
        col(AttendanceRequest.employee_id) == employee_id,
        col(AttendanceRequest.last_date) >= first_date,
        col(AttendanceRequest.first_date) <= last_date,
        col(AttendanceRequest.status).in_(ACTIVE_STATUSES),
    ).order_by(*DATE_ORDER)
    return await fetch_models(session, AttendanceRequestSummary, statement)


async def list_approvals(
    session: AsyncSession, access: BranchAccess, query: ApprovalsQuery
) -> Page[AttendanceRequestSummary]:
    status_filter = IS_PENDING if query.is_pending else ~IS_PENDING
    statement = SUMMARY_QUERY.where(_build_approver_scope(access), status_filter)
    sort_key = EARLIEST_FIRST if query.is_pending else LATEST_FIRST
    return await fetch_page(session, AttendanceRequestSummary, statement, sort_key, query)


async def count_approvals(session: AsyncSession, access: BranchAccess) -> int:
    """Count the pending requests that the caller may decide at the current branch."""
    if Permission.REQUESTS_APPROVE not in access.permissions:
        return 0
    rows = await fetch_rows(session, PENDING_COUNTS_QUERY.where(_build_approver_scope(access)))
    return sum(row.pending_count for row in rows)


async def list_approval_counts(
    session: AsyncSession, access: BranchAccess
) -> list[BranchApprovalCount]:
    """Like `count_approvals`, for each of the caller's branches that has any."""
    access_by_branch = await load_access_by_branch(session, access.employee_id, access.now)
    scope = or_(*map(_build_approver_scope, access_by_branch.values()))
    return await fetch_models(session, BranchApprovalCount, PENDING_COUNTS_QUERY.where(scope))


def _build_approver_scope(access: BranchAccess) -> ColumnElement[bool]:
    """Match the employees whose requests the caller may decide."""
    if not access.can_use(Permission.REQUESTS_APPROVE, Module.ATTENDANCE):
        return false()
    is_home_staff = col(Employee.home_branch_id) == access.branch_id
    if access.is_default_merchant:
        return is_home_staff
    return is_home_staff & (col(Employee.id) != access.employee_id)


async def _add_affected_appointments(
    session: AsyncSession, access: BranchAccess, detail: AttendanceRequestDetail, interval: Interval
) -> None:
    employee_id = detail.employee_id
    detail.other_appointment_count = await count_bookings_during(
        session, access, interval, employee_id
    )
    if access.can_use(Permission.APPOINTMENTS_OWN, Module.APPOINTMENTS):
        visible = await list_appointments_during(session, access, interval, employee_id)
        detail.affected_appointments = visible.affected_appointments
        detail.affected_class_sessions = visible.affected_class_sessions
        detail.other_appointment_count -= visible.total_count
