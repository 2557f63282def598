"""The hours and leave of the employees whose home branch is in the report. It holds no pay."""

from typing import Any
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.organization import Branch
from app.rules.attendance import AttendanceTotals
from app.rules.reports import ReportPeriod, calculate_change_percent
from app.schemas.reports import AttendanceReport, DayAttendance, NamedAttendance
from app.services.reports.breakdowns import load_names
from app.services.reports.employee_totals import EmployeeSummary, list_employee_summaries
from app.services.reports.scope import ReportScope


async def build_attendance_report(session: AsyncSession, scope: ReportScope) -> AttendanceReport:
    summaries, previous_summaries = [
        await list_employee_summaries(
            session, scope.branch_ids, period.month, scope.branches[0].now
        )
        for period in (scope.period, scope.previous_period)
    ]
    staff_rows = [
        NamedAttendance(id=summary.id, name=summary.name, **summary.totals) for summary in summaries
    ]
    return AttendanceReport(
        period=scope.period,
        previous_period=scope.previous_period,
        change_percent=calculate_change_percent(
            _sum_worked_minutes(summaries, scope.period),
            _sum_worked_minutes(previous_summaries, scope.previous_period),
        ),
        **_sum_totals(summaries),
        by_day=[
            DayAttendance(
                date=day,
                worked_minutes=sum(summary.worked_minutes_by_day[index] for summary in summaries),
            )
            for index, day in enumerate(scope.period.list_dates())
        ],
        by_staff=_sort_rows(staff_rows),
        by_branch=_sort_rows(await _build_branch_rows(session, summaries)),
    )


def _sum_worked_minutes(summaries: list[EmployeeSummary], period: ReportPeriod) -> int:
    return sum(sum(summary.worked_minutes_by_day[: period.last_date.day]) for summary in summaries)


def _sum_totals(summaries: list[EmployeeSummary]) -> dict[str, Any]:
    """Return the fields of `AttendanceTotals`. Rounding removes the float error of leave days."""
    return {
        name: round(sum(summary.totals[name] for summary in summaries), 3)
        for name in AttendanceTotals.model_fields
    }


async def _build_branch_rows(
    session: AsyncSession, summaries: list[EmployeeSummary]
) -> list[NamedAttendance]:
    summaries_by_branch: dict[UUID, list[EmployeeSummary]] = {}
    for summary in summaries:
        summaries_by_branch.setdefault(summary.home_branch_id, []).append(summary)
    return [
        NamedAttendance(id=branch_id, name=name, **_sum_totals(summaries_by_branch[branch_id]))
        for branch_id, name in await load_names(session, Branch, summaries_by_branch)
    ]


def _sort_rows(rows: list[NamedAttendance]) -> list[NamedAttendance]:
    return sorted(rows, key=lambda row: (-row.worked_minutes, row.name, row.id))
