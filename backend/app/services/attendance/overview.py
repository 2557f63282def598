"""The month of one employee, and the totals of a branch."""

from uuid import UUID

from sqlalchemy import select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.attendance import Punch
from app.models.organization import Branch
from app.rules.local_time import list_month_dates
from app.rules.permissions import Permission
from app.schemas.attendance import AttendanceMonthResponse, EmployeeAttendance, PunchResponse
from app.services.attendance.employments import load_employment, require_read_permission
from app.services.attendance.months import PUNCH_TIME_ORDER, load_employee_months
from app.services.attendance.request_reads import list_active_requests
from app.services.attendance.summaries import list_employee_summaries
from app.services.context import BranchAccess, BranchContext
from app.services.payroll.month_lock import is_period_locked
from app.services.queries import fetch_models, get_response_columns

PUNCH_DETAILS_QUERY = (
    select(*get_response_columns(Punch, PunchResponse), col(Branch.name).label("branch_name"))
    .join_from(Punch, Branch)
    .order_by(*PUNCH_TIME_ORDER)
)


async def get_attendance_month(
    session: AsyncSession, access: BranchAccess, employee_id: UUID, month: str
) -> AttendanceMonthResponse:
    require_read_permission(
        access, employee_id, own=Permission.PUNCHES_OWN, others=Permission.PUNCHES_EDIT
    )
    employment = await load_employment(session, access, employee_id)
    [employee_month] = await load_employee_months(session, [employment], month, access.now)
    first_date, *_, last_date = list_month_dates(month)
    punches_query = PUNCH_DETAILS_QUERY.where(
        col(Punch.employee_id) == employee_id, col(Punch.work_date).between(first_date, last_date)
    )
    return AttendanceMonthResponse(
        employee_id=employee_id,
        employee_name=employment.name,
        clock_mode=employment.clock_mode,
        timezone=employment.timezone.key,
        is_locked=await is_period_locked(session, employee_id, first_date, last_date),
        totals=employee_month.totals,
        days=employee_month.days,
        punches=await fetch_models(session, PunchResponse, punches_query),
        requests=await list_active_requests(session, employee_id, first_date, last_date),
    )


async def list_attendance_totals(
    session: AsyncSession, context: BranchContext, month: str
) -> list[EmployeeAttendance]:
    """Return the totals of each employee whose home branch this is. They hold no pay."""
    summaries = await list_employee_summaries(session, [context.branch_id], month, context.now)
    return [
        EmployeeAttendance(
            employee_id=summary.id, employee_name=summary.name, totals=summary.month.totals
        )
        for summary in summaries
    ]
