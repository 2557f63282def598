"""The hours and leave of the employees whose home branch is in the report. It holds no pay."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import date
from itertools import chain
from operator import attrgetter
from typing import Any
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.organization import Branch
from app.rules.attendance import AttendanceTotals
from app.rules.reports import ReportPeriod, calculate_change_percent
from app.schemas.reports import AttendanceReport, DayAttendance, NamedAttendance
from app.services.attendance.summaries import EmployeeSummary, list_employee_summaries
from app.services.reports.names import load_names
from app.services.reports.scope import ReportScope


async def get_attendance_report(session: AsyncSession, scope: ReportScope) -> AttendanceReport:
    summaries, previous_summaries = [
        await list_employee_summaries(
            session, scope.branch_ids, period.month, scope.branches[0].now
        )
        for period in (scope.period, scope.previous_period)
    ]
    staff_rows_by_branch: dict[UUID, list[NamedAttendance]] = defaultdict(list)
    for summary in summaries:
        staff_rows_by_branch[summary.home_branch_id].append(
            NamedAttendance(id=summary.id, name=summary.name, **vars(summary.month.totals))
        )
    totals_by_branch = {
        str(branch_id): _sum_totals(rows) for branch_id, rows in staff_rows_by_branch.items()
    }
    branch_rows = [
        NamedAttendance(id=branch_id, name=name, **totals_by_branch[branch_id])
        for branch_id, name in await load_names(session, Branch, totals_by_branch)
    ]
    minutes_by_date = _sum_minutes_by_date(summaries, scope.period)
    previous_minutes_by_date = _sum_minutes_by_date(previous_summaries, scope.previous_period)
    return AttendanceReport(
        period=scope.period,
        previous_period=scope.previous_period,
        change_percent=calculate_change_percent(
            sum(minutes_by_date.values()), sum(previous_minutes_by_date.values())
        ),
        **_sum_totals(branch_rows),
        by_day=[
            DayAttendance(date=day, worked_minutes=minutes_by_date.get(day, 0))
            for day in scope.period.list_dates()
        ],
        by_staff=_sort_rows(chain.from_iterable(staff_rows_by_branch.values())),
        by_branch=_sort_rows(branch_rows),
    )


def _sum_minutes_by_date(summaries: list[EmployeeSummary], period: ReportPeriod) -> dict[date, int]:
    """Return the worked minutes of each date of `period`, or no dates if `summaries` is empty."""
    day_columns = zip(*(summary.month.worked_minutes_by_day for summary in summaries), strict=True)
    return dict(zip(period.list_dates(), map(sum, day_columns), strict=False))


def _sum_totals(rows: list[NamedAttendance]) -> dict[str, Any]:
    """Return the fields of `AttendanceTotals`. Rounding removes the float error of leave days."""
    return {
        name: round(sum(map(attrgetter(name), rows)), 3) for name in AttendanceTotals.model_fields
    }


def _sort_rows(rows: Iterable[NamedAttendance]) -> list[NamedAttendance]:
    return sorted(rows, key=lambda row: (-row.worked_minutes, row.name, row.id))
