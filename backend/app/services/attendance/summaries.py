"""A cache of each employee's month, for the lists of a whole branch.

A job fills it and `edit_period` deletes what a write outdates, both under the employee's row lock.
A reader computes whatever is missing. Payslips, settlements and exports never read it.
"""

import asyncio
from collections.abc import Sequence
from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import Text, bindparam, cast, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.organization import Branch, Brand, Employee
from app.models.payroll import CachedMonthSummary
from app.rules.attendance import AttendanceTotals, get_totals_expiry
from app.rules.local_time import get_month
from app.rules.payroll import calculate_pay
from app.services.attendance.employments import (
    EMPLOYMENTS_QUERY,
    IS_HOME_BRANCH,
    Employment,
    build_month_filter,
)
from app.services.attendance.months import EmployeeMonth, load_employee_months
from app.services.queries import fetch_models, fetch_rows

IS_VALID_SUMMARY = (
    (col(CachedMonthSummary.employee_id) == Employee.id)
    & (col(CachedMonthSummary.month) == bindparam("month"))
    & (col(CachedMonthSummary.computed_at) <= bindparam("now"))
    & (col(CachedMonthSummary.expires_at) > bindparam("now"))
    & (col(CachedMonthSummary.timezone) == Branch.timezone)
    & (col(CachedMonthSummary.currency) == Brand.currency)
)
# One row for each employee. `summary_json` is NULL if none is valid.
SUMMARIES_QUERY = (
    select(col(Employee.id), cast(col(CachedMonthSummary.summary), Text).label("summary_json"))
    .join_from(Employee, Branch, IS_HOME_BRANCH)
    .join(Brand, col(Brand.id) == Branch.brand_id)
    .outerjoin(CachedMonthSummary, IS_VALID_SUMMARY)
)
BRANCH_SUMMARIES_QUERY = SUMMARIES_QUERY.where(
    col(Branch.id) == bindparam("branch_id"), col(CachedMonthSummary.employee_id).is_not(None)
)
MISSING_SUMMARIES_QUERY = SUMMARIES_QUERY.where(col(CachedMonthSummary.employee_id).is_(None))

UPSERT_STATEMENT = insert(CachedMonthSummary).on_conflict_do_update(
    index_elements=["employee_id", "month"], set_=insert(CachedMonthSummary).excluded
)
DELETE_STATEMENT = delete(CachedMonthSummary).where(
    col(CachedMonthSummary.employee_id) == bindparam("employee_id"),
    col(CachedMonthSummary.month).between(bindparam("first_month"), bindparam("last_month")),
)


class MonthSummary(BaseModel):
    """The pay is an estimate, which a stored settlement overrides."""

    totals: AttendanceTotals
    has_pay_terms: bool
    currency: str
    net: Decimal


async def load_month_summaries(
    session: AsyncSession, employments: list[Employment], month: str, now: datetime
) -> dict[UUID, MonthSummary]:
    """Return the summaries by employee id. `employments` share one home branch."""
    if not employments:
        return {}
    parameters = {"branch_id": employments[0].home_branch_id, "month": month, "now": now}
    rows = await fetch_rows(session, BRANCH_SUMMARIES_QUERY, parameters)
    summaries = {
        employee_id: MonthSummary.model_validate_json(summary_json)
        for employee_id, summary_json in rows
    }
    if uncached := [employment for employment in employments if employment.id not in summaries]:
        for employee_month in await load_employee_months(session, uncached, month, now):
            summaries[employee_month.employment.id] = _build_summary(employee_month)
            await asyncio.sleep(0)
    return summaries


async def list_uncached_employee_ids(
    session: AsyncSession, month: str, now: datetime
) -> list[UUID]:
    statement = MISSING_SUMMARIES_QUERY.where(build_month_filter(month))
    return [row.id for row in await fetch_rows(session, statement, {"month": month, "now": now})]


async def cache_month_summaries(
    session: AsyncSession, employee_ids: Sequence[UUID], month: str, now: datetime
) -> None:
    """Skips the employees whom another transaction has locked."""
    statement = EMPLOYMENTS_QUERY.where(col(Employee.id).in_(employee_ids)).with_for_update(
        key_share=True, skip_locked=True
    )
    employments = await fetch_models(session, Employment, statement)
    if not employments:
        return
    values = [
        {
            "employee_id": item.employment.id,
            "month": month,
            "summary": _build_summary(item).model_dump(mode="json"),
            "timezone": item.employment.timezone.key,
            "currency": item.employment.currency,
            "computed_at": now,
            "expires_at": get_totals_expiry(item.records, now, item.employment.timezone),
        }
        for item in await load_employee_months(session, employments, month, now)
    ]
    connection = await session.connection()
    await connection.execute(UPSERT_STATEMENT, values)


async def delete_month_summaries(
    session: AsyncSession, employee_id: UUID, first_date: date, last_date: date
) -> None:
    parameters = {
        "employee_id": employee_id,
        "first_month": get_month(first_date),
        "last_month": get_month(last_date),
    }
    connection = await session.connection()
    await connection.execute(DELETE_STATEMENT, parameters)


def _build_summary(employee_month: EmployeeMonth) -> MonthSummary:
    calculation = calculate_pay(employee_month.records, employee_month.totals)
    return MonthSummary(
        totals=employee_month.totals,
        has_pay_terms=calculation.has_pay_terms,
        currency=calculation.currency,
        net=calculation.net,
    )
