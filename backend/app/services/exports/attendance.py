"""A month's totals and days of the employees whose home branch is the current one."""

from collections.abc import Iterator
from dataclasses import asdict

from sqlmodel.ext.asyncio.session import AsyncSession

from app.rules.attendance import AttendanceTotals, DayFlag
from app.rules.audit import AuditAction
from app.rules.punches import PunchKind
from app.services.attendance.employments import Employment, list_month_employments
from app.services.attendance.months import EmployeeMonth, load_employee_months
from app.services.context import BranchAccess
from app.services.exports.exporting import export_sheets
from app.services.exports.workbook import Sheet

EMPLOYEE_COLUMNS = ("employee_name", "employee_number")
TOTALS_COLUMNS = tuple(AttendanceTotals.model_fields)
DAY_COLUMNS = (
    "date",
    *PunchKind,
    "worked_minutes",
    "punched_overtime_minutes",
    "leave_day_count",
    *DayFlag,
)


def get_employee_values(employment: Employment) -> dict[str, object]:
    return {"employee_name": employment.name, "employee_number": employment.employee_number}


async def export_attendance(session: AsyncSession, access: BranchAccess, month: str) -> bytes:
    employments = await list_month_employments(session, access.branch_id, month)
    employee_months = await load_employee_months(session, employments, month, access.now)
    total_rows = (
        get_employee_values(item.employment) | item.totals.model_dump() for item in employee_months
    )
    day_rows = (row for item in employee_months for row in _generate_day_rows(item))
    sheets = [
        Sheet("summary", (*EMPLOYEE_COLUMNS, *TOTALS_COLUMNS), total_rows),
        Sheet("by_day", (*EMPLOYEE_COLUMNS, *DAY_COLUMNS), day_rows),
    ]
    return await export_sheets(
        session, access, AuditAction.ATTENDANCE_EXPORTED, sheets, month=month
    )


def _generate_day_rows(employee_month: EmployeeMonth) -> Iterator[dict[str, object]]:
    """Yield the days that have a punch, leave or a flag."""
    employment = employee_month.employment
    for day in employee_month.days:
        punches = employee_month.records.punches_by_date.get(day.date, [])
        if punches or day.leave_day_count or day.flags:
            times = {
                punch.kind: punch.punched_at.astimezone(employment.timezone).time()
                for punch in punches
            }
            yield {
                **get_employee_values(employment),
                **asdict(day),
                **{kind: times.get(kind) for kind in PunchKind},
                **{flag: flag in day.flags for flag in DayFlag},
            }
