"""The hours and leave of the employees whose home branch is in the report. It holds no pay."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import date
from itertools import chain
from operator import attrgetter
from typing import Any
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.rules.attendance import AttendanceTotals
from app.rules.reports import ReportPeriod, calculate_change_percent
from app.schemas.reports import AttendanceReport, DayAttendance, NamedAttendance
from app.services.attendance.summaries import list_employee_summaries, list_worked_minutes
from app.services.reports.names import list_branch_names
from app.services.reports.scope import ReportScope


async def get_attendance_report(session: AsyncSession, scope: ReportScope) -> AttendanceReport:
    branch_ids, now = scope.branch_ids, scope.branches[0].now
    summaries = await list_employee_summaries(session, branch_ids, scope.period.month, now)
    previous_minutes = await list_worked_minutes(
        session, branch_ids, scope.previous_period.month, now
    )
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
        for branch_id, name in list_branch_names(scope, totals_by_branch)
    ]
    minutes = [summary.month.worked_minutes_by_day for summary in summaries]
    minutes_by_date = _sum_minutes_by_date(minutes, scope.period)
    previous_minutes_by_date = _sum_minutes_by_date(previous_minutes, scope.previous_period)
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


def _sum_minutes_by_date(
    employee_minutes: list[list[int]], period: ReportPeriod
) -> dict[date, int]:
    """Return the minutes of each date of `period`, or no dates if `employee_minutes` is empty."""
    day_columns = zip(*employee_minutes, strict=True)
    return dict(zip(period.list_dates(), map(sum, day_columns), strict=False))


def _sum_totals(rows: list[NamedAttendance]) -> dict[str, Any]:
    """Return the fields of `AttendanceTotals`. Rounding removes the float error of leave days."""
    return {
        name: round(sum(map(attrgetter(name), rows)), 3) for name in AttendanceTotals.model_fields
    }


def _sort_rows(rows: Iterable[NamedAttendance]) -> list[NamedAttendance]:
    return sorted(rows, key=lambda row: (-row.worked_minutes, row.name, row.id))
