"""The hours and leave of the employees whose home branch is in the report. It holds no pay."""

from collections import Counter
from collections.abc import Callable
from datetime import date
from typing import Any
from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.organization import Employee
from app.rules.attendance import AttendanceTotals
from app.rules.punches import measure_day
from app.rules.reports import ReportPeriod, calculate_change_percent
from app.schemas.reports import AttendanceReport, DayAttendance, NamedAttendance
from app.services.attendance.employments import EMPLOYMENTS_QUERY, Employment
from app.services.attendance.months import EmployeeMonth, load_employee_months, load_month_records
from app.services.queries import fetch_models
from app.services.reports.scope import ReportScope


async def build_attendance_report(session: AsyncSession, scope: ReportScope) -> AttendanceReport:
    branch_ids = [access.branch_id for access in scope.branches]
    statement = EMPLOYMENTS_QUERY.where(col(Employee.home_branch_id).in_(branch_ids))
    employments = await fetch_models(session, Employment, statement)
    months = await load_employee_months(
        session,
        _list_employed(employments, scope.period),
        scope.period.month,
        scope.branches[0].now,
    )

    minutes_by_date = _sum_minutes_by_date(months, scope.period)
    previous_minutes = await _load_worked_minutes(session, employments, scope.previous_period)
    return AttendanceReport(
        period=scope.period,
        previous_period=scope.previous_period,
        change_percent=calculate_change_percent(minutes_by_date.total(), previous_minutes),
        **_sum_totals(months),
        by_day=[
            DayAttendance(date=day, worked_minutes=minutes_by_date[day])
            for day in scope.period.list_dates()
        ],
        by_staff=_build_named_rows(months, lambda employment: (employment.id, employment.name)),
        by_branch=_build_named_rows(
            months, lambda employment: (employment.home_branch_id, employment.home_branch_name)
        ),
    )


def _list_employed(employments: list[Employment], period: ReportPeriod) -> list[Employment]:
    return [employment for employment in employments if employment.overlaps_month(period.month)]


async def _load_worked_minutes(
    session: AsyncSession, employments: list[Employment], period: ReportPeriod
) -> int:
    employed = _list_employed(employments, period)
    records_by_employee = await load_month_records(session, employed, period.month)
    return sum(
        measure_day(punches).worked_minutes
        for records in records_by_employee.values()
        for work_date, punches in records.punches_by_date.items()
        if work_date <= period.last_date
    )


def _sum_minutes_by_date(months: list[EmployeeMonth], period: ReportPeriod) -> Counter[date]:
    minutes_by_date: Counter[date] = Counter()
    for month in months:
        for day in month.days[: period.last_date.day]:
            minutes_by_date[day.date] += day.worked_minutes
    return minutes_by_date


def _sum_totals(months: list[EmployeeMonth]) -> dict[str, Any]:
    """Return the fields of `AttendanceTotals`. Rounding removes the float error of leave days."""
    return {
        name: round(sum(getattr(month.totals, name) for month in months), 3)
        for name in AttendanceTotals.model_fields
    }


def _build_named_rows(
    months: list[EmployeeMonth], get_id_and_name: Callable[[Employment], tuple[UUID, str]]
) -> list[NamedAttendance]:
    groups: dict[tuple[UUID, str], list[EmployeeMonth]] = {}
    for month in months:
        groups.setdefault(get_id_and_name(month.employment), []).append(month)
    rows = [
        NamedAttendance(id=row_id, name=name, **_sum_totals(group))
        for (row_id, name), group in groups.items()
    ]
    return sorted(rows, key=lambda row: (-row.worked_minutes, row.name))
