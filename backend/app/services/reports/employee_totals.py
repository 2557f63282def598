"""Each employee's attendance by month: stored where it is valid, and otherwise computed."""

from collections.abc import Collection
from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Uuid, and_, any_, bindparam, delete, exists, select, true, union
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.organization import Branch, Employee
from app.models.report_totals import EmployeeInvalidation, EmployeeTotals
from app.rules.attendance import get_totals_expiry
from app.rules.local_time import get_local_date
from app.rules.reports import list_recent_months
from app.services.attendance.employments import EMPLOYMENTS_QUERY, IS_HOME_BRANCH, Employment
from app.services.attendance.months import EmployeeMonth, load_employee_months
from app.services.queries import fetch_models, fetch_rows
from app.services.reports.facts import build_lookup
from app.services.reports.locks import try_advisory_lock

# Small, because the job shares the event loop with requests.
BATCH_SIZE = 20
# The current month, the 12 before it, and the one that the oldest is compared with.
STORED_MONTH_COUNT = 14
# The passing of time changes only this month and, through an open shift, the previous one.
EXPIRING_MONTH_COUNT = 2

IS_CURRENT = and_(
    col(EmployeeTotals.timezone) == Branch.timezone,
    col(EmployeeTotals.computed_at) <= bindparam("now"),
    col(EmployeeTotals.expires_at).is_(None) | (col(EmployeeTotals.expires_at) > bindparam("now")),
)
IS_INVALIDATED = exists().where(
    col(EmployeeInvalidation.employee_id) == EmployeeTotals.employee_id,
    col(EmployeeInvalidation.month).is_(None)
    | (col(EmployeeInvalidation.month) == EmployeeTotals.month),
)
VALID_TOTALS = build_lookup(
    select(col(EmployeeTotals.totals), col(EmployeeTotals.worked_minutes_by_day))
    .where(
        col(EmployeeTotals.employee_id) == Employee.id,
        col(EmployeeTotals.month) == bindparam("month"),
        IS_CURRENT,
        ~IS_INVALIDATED,
    )
    .correlate(Employee, Branch)
)
# One row for each employee, with a null `worked_minutes_by_day` unless valid totals are stored.
STORED_SUMMARIES_QUERY = (
    select(col(Employee.id), col(Employee.name), col(Employee.home_branch_id), VALID_TOTALS)
    .join_from(Employee, Branch, IS_HOME_BRANCH)
    .outerjoin(VALID_TOTALS, true())
    .where(col(Employee.home_branch_id) == any_(bindparam("branch_ids", type_=ARRAY(Uuid))))
)


class EmployeeSummary(NamedTuple):
    """One month. `totals` has the fields of `AttendanceTotals`."""

    id: UUID
    name: str
    home_branch_id: UUID
    totals: dict[str, Any]
    worked_minutes_by_day: list[int]


async def list_employee_summaries(
    session: AsyncSession, branch_ids: list[UUID], month: str, now: datetime
) -> list[EmployeeSummary]:
    """Return those with a home branch in `branch_ids` who were employed in `month`."""
    parameters = {"branch_ids": branch_ids, "month": month, "now": now}
    rows = await fetch_rows(session, STORED_SUMMARIES_QUERY, parameters)
    summaries = [EmployeeSummary(*row) for row in rows if row.totals]
    if stale_ids := [row.id for row in rows if row.worked_minutes_by_day is None]:
        employments = await _load_employments(session, stale_ids)
        employed = [employment for employment in employments if employment.overlaps_month(month)]
        summaries += map(
            _summarize_month, await load_employee_months(session, employed, month, now)
        )
    return summaries


async def refresh_batch(session: AsyncSession, now: datetime) -> int:
    """Refresh up to `BATCH_SIZE` employees and return their count.

    Does nothing while another transaction refreshes employees.
    """
    if not await try_advisory_lock(session, "employee totals"):
        return 0
    statement = union(
        select(col(EmployeeInvalidation.employee_id)),
        select(col(EmployeeTotals.employee_id)).where(col(EmployeeTotals.expires_at) < now),
    ).limit(BATCH_SIZE)
    employee_ids = [row.employee_id for row in await fetch_rows(session, statement)]
    if employee_ids:
        await refresh_employees(session, employee_ids, now)
    return len(employee_ids)


async def refresh_employees(session: AsyncSession, employee_ids: list[UUID], now: datetime) -> None:
    """Delete the invalidations before reading any record, so that a later write keeps its own."""
    await _delete_stale_totals(session, employee_ids, now)
    stored_query = select(col(EmployeeTotals.employee_id), col(EmployeeTotals.month)).where(
        col(EmployeeTotals.employee_id).in_(employee_ids)
    )
    stored_keys = {tuple(row) for row in await fetch_rows(session, stored_query)}

    employments_by_month: dict[str, list[Employment]] = {}
    for employment in await _load_employments(session, employee_ids):
        today = get_local_date(now, employment.timezone)
        for month in list_recent_months(today, STORED_MONTH_COUNT):
            if (employment.id, month) not in stored_keys:
                employments_by_month.setdefault(month, []).append(employment)
    for month, employments in employments_by_month.items():
        employee_months = await load_employee_months(session, employments, month, now)
        session.add_all(_build_totals(employee_month, now) for employee_month in employee_months)


async def _delete_stale_totals(
    session: AsyncSession, employee_ids: list[UUID], now: datetime
) -> None:
    invalidations = (
        delete(EmployeeInvalidation)
        .where(col(EmployeeInvalidation.employee_id).in_(employee_ids))
        .returning(col(EmployeeInvalidation.id))
        .cte()
    )
    is_current = exists().where(
        col(Employee.id) == EmployeeTotals.employee_id, IS_HOME_BRANCH, IS_CURRENT
    )
    statement = delete(EmployeeTotals).where(
        col(EmployeeTotals.employee_id).in_(employee_ids), IS_INVALIDATED | ~is_current
    )
    # Both deletions share a snapshot, so `IS_INVALIDATED` sees exactly the deleted invalidations.
    connection = await session.connection()
    await connection.execute(statement.add_cte(invalidations), {"now": now})


async def _load_employments(
    session: AsyncSession, employee_ids: Collection[UUID]
) -> list[Employment]:
    statement = EMPLOYMENTS_QUERY.where(col(Employee.id).in_(employee_ids))
    return await fetch_models(session, Employment, statement)


def _summarize_month(month: EmployeeMonth) -> EmployeeSummary:
    return EmployeeSummary(
        id=month.employment.id,
        name=month.employment.name,
        home_branch_id=month.employment.home_branch_id,
        totals=month.totals.model_dump(),
        worked_minutes_by_day=[day.worked_minutes for day in month.days],
    )


def _build_totals(month: EmployeeMonth, now: datetime) -> EmployeeTotals:
    employment, summary = month.employment, _summarize_month(month)
    today = get_local_date(now, employment.timezone)
    can_expire = month.records.month in list_recent_months(today, EXPIRING_MONTH_COUNT)
    return EmployeeTotals(
        employee_id=employment.id,
        month=month.records.month,
        timezone=employment.timezone.key,
        computed_at=now,
        expires_at=get_totals_expiry(month.records, now, employment.timezone)
        if can_expire
        else None,
        totals=summary.totals if employment.overlaps_month(month.records.month) else None,
        worked_minutes_by_day=summary.worked_minutes_by_day,
    )
