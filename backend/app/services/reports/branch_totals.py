"""Recomputes the month-to-date totals that writes have invalidated."""

from datetime import date
from functools import cache
from itertools import groupby
from uuid import UUID

from sqlalchemy import Date, bindparam, delete, func, select, true
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.organization import Branch
from app.models.stored_totals import BranchInvalidation, BranchTotals
from app.rules.local_time import get_month, list_month_dates
from app.services.advisory_locks import try_advisory_lock
from app.services.queries import RowQuery, build_local_date, fetch_rows
from app.services.reports.appointments import APPOINTMENT_FACTS
from app.services.reports.breakdowns import INVALIDATED_DATE, build_stored_entries_query
from app.services.reports.facts import FactSource, build_entries_query
from app.services.reports.performance import PERFORMANCE_FACTS
from app.services.reports.revenue_facts import PAYMENT_FACTS, REFUND_FACTS
from app.services.reports.sums import Breakdown

FACT_SOURCES = [PAYMENT_FACTS, REFUND_FACTS, APPOINTMENT_FACTS, PERFORMANCE_FACTS]

# One row for each date of the parameter `dates`.
REQUESTED_DATES = (
    func.unnest(bindparam("dates", type_=ARRAY(Date))).table_valued("local_date").render_derived()
)
BRANCH_DAYS = (
    select(col(Branch.id).label("branch_id"), col(Branch.timezone), REQUESTED_DATES.c.local_date)
    .join_from(Branch, REQUESTED_DATES, true())
    .where(col(Branch.id) == bindparam("branch_id"))
    .subquery()
)


async def list_stale_branch_ids(session: AsyncSession) -> list[UUID]:
    statement = select(col(BranchInvalidation.branch_id)).distinct()
    return [row.branch_id for row in await fetch_rows(session, statement)]


async def refresh_branch(session: AsyncSession, branch_id: UUID) -> None:
    """Does nothing while another transaction refreshes the branch.

    The invalidations are deleted before the rows are read. A write that commits later keeps its
    invalidation, so its dates stay stale.
    """
    if not await try_advisory_lock(session, f"branch totals {branch_id}"):
        return
    claim = (
        delete(BranchInvalidation)
        .where(col(BranchInvalidation.branch_id) == Branch.id, col(Branch.id) == branch_id)
        .returning(INVALIDATED_DATE)
    )
    stale_dates = {local_date for (local_date,) in await fetch_rows(session, claim)}
    if None in stale_dates:
        await session.exec(delete(BranchTotals).where(col(BranchTotals.branch_id) == branch_id))
        stale_dates = await _list_dates_with_rows(session, branch_id)

    for _, month_dates in groupby(sorted(stale_dates), key=get_month):
        first_stale_date = min(month_dates)
        for source in FACT_SOURCES:
            await _refresh_rest_of_month(session, source, branch_id, first_stale_date)


async def _list_dates_with_rows(session: AsyncSession, branch_id: UUID) -> set[date]:
    timezone = select(col(Branch.timezone)).where(col(Branch.id) == branch_id).scalar_subquery()
    dates: set[date] = set()
    for source in FACT_SOURCES:
        local_date = build_local_date(source.instant, timezone).label("local_date")
        statement = select(local_date).where(source.branch_id == branch_id).distinct()
        dates.update(row.local_date for row in await fetch_rows(session, statement))
    return dates


async def _refresh_rest_of_month(
    session: AsyncSession, source: FactSource, branch_id: UUID, first_date: date
) -> None:
    dates = list(list_month_dates(get_month(first_date))[first_date.day - 1 :])
    await session.exec(
        delete(BranchTotals).where(
            col(BranchTotals.branch_id) == branch_id,
            col(BranchTotals.source_name) == source.name,
            col(BranchTotals.local_date).between(first_date, dates[-1]),
        )
    )
    earlier_rows = await fetch_rows(
        session,
        build_stored_entries_query(source, branch_id, first_date.replace(day=1), first_date),
    )
    month_to_date = Breakdown(source.measures)
    if earlier_rows:
        month_to_date.add_entries(earlier_rows[0].entries)
    parameters = {"branch_id": branch_id, "dates": dates}
    for local_date, day_entries in await fetch_rows(session, _build_days_query(source), parameters):
        month_to_date.add_entries(day_entries)
        session.add(
            BranchTotals(
                branch_id=branch_id,
                source_name=source.name,
                local_date=local_date,
                entries=month_to_date.build_entries(),
            )
        )


@cache
def _build_days_query(source: FactSource) -> RowQuery:
    return build_entries_query(source, BRANCH_DAYS, "local_date").order_by("local_date")
