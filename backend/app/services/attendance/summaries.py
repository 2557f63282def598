"""Each employee's month for lists and reports: stored where it is valid, and otherwise computed.

Payslips, stored settlements and the payroll export are always computed from the records.
"""

import asyncio
from datetime import datetime
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import Text, and_, bindparam, cast, func, or_, select, true, tuple_
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.organization import Branch, Brand, Employee
from app.models.stored_totals import EmployeeInvalidation, EmployeeTotals
from app.rules.attendance import AttendanceTotals
from app.rules.payroll import calculate_pay
from app.services.attendance.employments import IS_HOME_BRANCH, list_employments
from app.services.attendance.months import EmployeeMonth, load_employee_months
from app.services.queries import RowQuery, bind_any_id, build_lookup, fetch_rows

IS_HOME_BRAND = col(Brand.id) == Branch.brand_id
IS_CURRENT = and_(
    col(EmployeeTotals.timezone) == Branch.timezone,
    col(EmployeeTotals.currency) == Brand.currency,
    col(EmployeeTotals.computed_at) <= bindparam("now"),
    col(EmployeeTotals.expires_at).is_(None) | (col(EmployeeTotals.expires_at) > bindparam("now")),
)
# IN hashes the invalidations once. EXISTS may scan them again for each employee.
IS_INVALIDATED = or_(
    col(EmployeeTotals.employee_id).in_(
        select(col(EmployeeInvalidation.employee_id)).where(
            col(EmployeeInvalidation.month).is_(None)
        )
    ),
    tuple_(col(EmployeeTotals.employee_id), col(EmployeeTotals.month)).in_(
        select(col(EmployeeInvalidation.employee_id), col(EmployeeInvalidation.month)).where(
            col(EmployeeInvalidation.month).is_not(None)
        )
    ),
)
VALID_TOTALS = build_lookup(
    select(true().label("is_stored"), col(EmployeeTotals.summary))
    .where(
        col(EmployeeTotals.employee_id) == Employee.id,
        col(EmployeeTotals.month) == bindparam("month"),
        IS_CURRENT,
        ~IS_INVALIDATED,
    )
    .correlate(Employee, Branch, Brand)
)
# One row for each employee, whether or not valid totals are stored.
EMPLOYEE_ROWS: RowQuery = (
    select()
    .join_from(Employee, Branch, IS_HOME_BRANCH)
    .join(Brand, IS_HOME_BRAND)
    .outerjoin(VALID_TOTALS, true())
    .where(col(Employee.home_branch_id) == bind_any_id("branch_ids"))
)
SUMMARY = VALID_TOTALS.c.summary
STORED_SUMMARIES_QUERY = EMPLOYEE_ROWS.add_columns(
    col(Employee.id),
    col(Employee.name),
    col(Employee.home_branch_id),
    VALID_TOTALS.c.is_stored,
    cast(SUMMARY, Text),
)
STORED_MINUTES_QUERY = EMPLOYEE_ROWS.add_columns(
    func.json_agg(SUMMARY["worked_minutes_by_day"]).filter(SUMMARY.is_not(None)),
    func.array_agg(col(Employee.id)).filter(VALID_TOTALS.c.is_stored.is_(None)),
)


class MonthSummary(BaseModel):
    """The pay is an estimate, which a stored settlement overrides."""

    totals: AttendanceTotals
    worked_minutes_by_day: list[int]
    has_pay_terms: bool
    currency: str
    net: Decimal


class EmployeeSummary(NamedTuple):
    id: UUID
    name: str
    home_branch_id: UUID
    month: MonthSummary


async def list_employee_summaries(
    session: AsyncSession, branch_ids: list[UUID], month: str, now: datetime
) -> list[EmployeeSummary]:
    """Return, by name, those with a home branch in `branch_ids` who were employed in `month`."""
    parameters = {"branch_ids": branch_ids, "month": month, "now": now}
    rows = await fetch_rows(session, STORED_SUMMARIES_QUERY, parameters)
    summaries, stale_ids = [], []
    for employee_id, name, home_branch_id, is_stored, summary_json in rows:
        if not is_stored:
            stale_ids.append(employee_id)
        elif summary_json:
            month_summary = MonthSummary.model_validate_json(summary_json)
            summaries.append(EmployeeSummary(employee_id, name, home_branch_id, month_summary))
    if stale_ids:
        summaries += await _compute_summaries(session, stale_ids, month, now)
    return sorted(summaries, key=lambda summary: (summary.name.casefold(), summary.id))


async def list_worked_minutes(
    session: AsyncSession, branch_ids: list[UUID], month: str, now: datetime
) -> list[list[int]]:
    """Return only `worked_minutes_by_day` of each summary of `list_employee_summaries`."""
    parameters = {"branch_ids": branch_ids, "month": month, "now": now}
    [(stored_minutes, stale_ids)] = await fetch_rows(session, STORED_MINUTES_QUERY, parameters)
    computed = await _compute_summaries(session, stale_ids, month, now) if stale_ids else []
    return [*(stored_minutes or []), *(summary.month.worked_minutes_by_day for summary in computed)]


def build_month_summary(employee_month: EmployeeMonth) -> MonthSummary:
    calculation = calculate_pay(employee_month.records, employee_month.totals)
    return MonthSummary(
        totals=employee_month.totals,
        worked_minutes_by_day=[day.worked_minutes for day in employee_month.days],
        has_pay_terms=calculation.has_pay_terms,
        currency=calculation.currency,
        net=calculation.net,
    )


async def _compute_summaries(
    session: AsyncSession, employee_ids: list[UUID], month: str, now: datetime
) -> list[EmployeeSummary]:
    candidates = await list_employments(session, employee_ids)
    employments = [employment for employment in candidates if employment.overlaps_month(month)]
    if not employments:
        return []
    summaries = []
    for employee_month in await load_employee_months(session, employments, month, now):
        employment = employee_month.employment
        summaries.append(
            EmployeeSummary(
                id=employment.id,
                name=employment.name,
                home_branch_id=employment.home_branch_id,
                month=build_month_summary(employee_month),
            )
        )
        await asyncio.sleep(0)
    return summaries
