"""Recomputes the stored months of employees that a write has invalidated or that have expired."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, exists, select, union
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.organization import Employee
from app.models.stored_totals import EmployeeInvalidation, EmployeeTotals
from app.rules.attendance import get_totals_expiry
from app.rules.local_time import get_local_date
from app.rules.reports import list_recent_months
from app.services.advisory_locks import try_advisory_lock
from app.services.attendance.employments import IS_HOME_BRANCH, Employment, list_employments
from app.services.attendance.months import EmployeeMonth, load_employee_months
from app.services.attendance.summaries import (
    IS_CURRENT,
    IS_HOME_BRAND,
    IS_INVALIDATED,
    build_month_summary,
)
from app.services.queries import fetch_rows

# Small, because the job shares the event loop with requests.
BATCH_SIZE = 20
# The current month, the 12 before it, and the one that the oldest is compared with.
STORED_MONTH_COUNT = 14
# The passing of time changes only this month and, through an open shift, the previous one.
EXPIRING_MONTH_COUNT = 2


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
    for employment in await list_employments(session, employee_ids):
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
        col(Employee.id) == EmployeeTotals.employee_id, IS_HOME_BRANCH, IS_HOME_BRAND, IS_CURRENT
    )
    statement = delete(EmployeeTotals).where(
        col(EmployeeTotals.employee_id).in_(employee_ids), IS_INVALIDATED | ~is_current
    )
    # Both deletions share a snapshot, so `IS_INVALIDATED` sees exactly the deleted invalidations.
    connection = await session.connection()
    await connection.execute(statement.add_cte(invalidations), {"now": now})


def _build_totals(employee_month: EmployeeMonth, now: datetime) -> EmployeeTotals:
    employment, records = employee_month.employment, employee_month.records
    totals = EmployeeTotals(
        employee_id=employment.id,
        month=records.month,
        timezone=employment.timezone.key,
        currency=employment.currency,
        computed_at=now,
    )
    today = get_local_date(now, employment.timezone)
    if records.month in list_recent_months(today, EXPIRING_MONTH_COUNT):
        totals.expires_at = get_totals_expiry(records, now, employment.timezone)
    if employment.overlaps_month(records.month):
        totals.summary = build_month_summary(employee_month).model_dump(mode="json")
    return totals
