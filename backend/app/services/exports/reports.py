"""A report as a summary sheet and one sheet for each of its breakdowns."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass

from sqlmodel.ext.asyncio.session import AsyncSession

from app.rules.audit import AuditAction
from app.rules.permissions import ReportGroup
from app.schemas.reports import Report, ReportQuery
from app.services.context import BranchAccess
from app.services.exports.attendance import TOTALS_COLUMNS
from app.services.exports.exporting import export_sheets
from app.services.exports.workbook import Sheet
from app.services.reports.appointments import get_appointments_report
from app.services.reports.attendance import get_attendance_report
from app.services.reports.performance import get_performance_report
from app.services.reports.revenue import get_revenue_report
from app.services.reports.scope import ReportScope, load_report_scope

APPOINTMENT_COLUMNS = ("appointment_count", "no_show_percent")
PERFORMANCE_COLUMNS = ("completed_count", "money", "prepaid", "total")


@dataclass(frozen=True)
class ReportLayout:
    """`breakdown_columns` has an entry for each list of the report, by field name."""

    get_report: Callable[[AsyncSession, ReportScope], Awaitable[Report]]
    summary_columns: tuple[str, ...]
    breakdown_columns: dict[str, tuple[str, ...]]


REPORT_LAYOUTS = {
    ReportGroup.REVENUE: ReportLayout(
        get_revenue_report,
        ("payment_count", "taken", "refunded", "revenue", "currency"),
        {
            "by_day": ("date", "revenue"),
            "by_staff": ("name", "revenue"),
            "by_tender": ("tender", "revenue"),
            "by_item": ("kind", "name", "revenue"),
            "by_branch": ("name", "revenue"),
        },
    ),
    ReportGroup.APPOINTMENTS: ReportLayout(
        get_appointments_report,
        APPOINTMENT_COLUMNS,
        {
            "by_day": ("date", *APPOINTMENT_COLUMNS),
            "by_staff": ("name", *APPOINTMENT_COLUMNS),
            "by_status": ("status", "appointment_count"),
            "by_source": ("source", *APPOINTMENT_COLUMNS),
            "by_branch": ("name", *APPOINTMENT_COLUMNS),
        },
    ),
    ReportGroup.PERFORMANCE: ReportLayout(
        get_performance_report,
        (*PERFORMANCE_COLUMNS, "currency"),
        {
            "by_day": ("date", *PERFORMANCE_COLUMNS),
            "by_staff": ("name", *PERFORMANCE_COLUMNS),
            "by_branch": ("name", *PERFORMANCE_COLUMNS),
        },
    ),
    ReportGroup.ATTENDANCE: ReportLayout(
        get_attendance_report,
        TOTALS_COLUMNS,
        {
            "by_day": ("date", "worked_minutes"),
            "by_staff": ("name", *TOTALS_COLUMNS),
            "by_branch": ("name", *TOTALS_COLUMNS),
        },
    ),
}


async def export_report(
    session: AsyncSession, access: BranchAccess, group: ReportGroup, query: ReportQuery
) -> bytes:
    layout = REPORT_LAYOUTS[group]
    scope = await load_report_scope(session, access, group, query)
    values = (await layout.get_report(session, scope)).model_dump()
    summary_columns = ("first_date", "last_date", *layout.summary_columns)
    sheets = [
        Sheet("summary", summary_columns, [values | values["period"]]),
        *(Sheet(key, columns, values[key]) for key, columns in layout.breakdown_columns.items()),
    ]
    return await export_sheets(
        session, access, AuditAction.REPORT_EXPORTED, sheets, report=group, month=query.month
    )
