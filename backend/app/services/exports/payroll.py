"""A month's pay of the employees whose home branch is the current one, as on their payslips."""

from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.payroll import Settlement
from app.rules.audit import AuditAction
from app.services.attendance.employments import list_month_employments
from app.services.attendance.months import EmployeeMonth, load_employee_months
from app.services.context import BranchAccess
from app.services.exports.attendance import EMPLOYEE_COLUMNS, get_employee_values
from app.services.exports.exporting import export_sheets
from app.services.exports.workbook import Sheet
from app.services.payroll.payslips import get_calculation, get_settlement_status
from app.services.payroll.storage import load_settlements

PAYROLL_COLUMNS = (
    *EMPLOYEE_COLUMNS,
    "status",
    "is_locked",
    "worked_minutes",
    "approved_overtime_minutes",
    "leave_day_count",
    "monthly_salary",
    "hourly_overtime_rate",
    "overtime_pay",
    "gross",
    "deductions",
    "net",
    "currency",
)


async def export_payroll(session: AsyncSession, access: BranchAccess, month: str) -> bytes:
    employments = await list_month_employments(session, access.branch_id, month)
    settlements = await load_settlements(session, employments, month)
    rows = (
        _build_row(employee_month, settlements.get(employee_month.employment.id))
        for employee_month in await load_employee_months(session, employments, month, access.now)
    )
    sheets = [Sheet("payroll", PAYROLL_COLUMNS, rows)]
    return await export_sheets(session, access, AuditAction.PAYROLL_EXPORTED, sheets, month=month)


def _build_row(employee_month: EmployeeMonth, settlement: Settlement | None) -> dict[str, object]:
    calculation = get_calculation(employee_month, settlement)
    return {
        **get_employee_values(employee_month.employment),
        **calculation.model_dump(),
        **calculation.terms.model_dump(),
        "status": get_settlement_status(settlement),
        "is_locked": settlement is not None and settlement.is_locked,
    }
