"""A report's sums by each dimension, from the stored totals and the rows of stale days."""

from datetime import date
from functools import cache
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Date,
    Executable,
    bindparam,
    case,
    cast,
    func,
    literal_column,
    select,
    true,
    union_all,
)
from sqlalchemy.dialects.postgresql import JSONPATH, array
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.organization import Branch
from app.models.stored_totals import BranchInvalidation, BranchTotals
from app.services.queries import RowQuery, bind_any_id, build_local_date, fetch_rows
from app.services.reports.facts import (
    ANY_FULL_ACCESS_BRANCH_ID,
    FactSource,
    build_entries_query,
)
from app.services.reports.scope import ReportScope
from app.services.reports.sums import Breakdown

FIRST_DATE = bindparam("first_date", type_=Date)
# The report's period and the previous one. An array parameter would hide the number of rows from
# the planner, which would then plan each execution anew.
PERIODS = (
    func.unnest(
        array([FIRST_DATE, bindparam("previous_first_date", type_=Date)]),
        array([bindparam("last_date", type_=Date), bindparam("previous_last_date", type_=Date)]),
    )
    .table_valued("first_date", "last_date")
    .render_derived()
)

# Null stands for every date.
INVALIDATED_DATE = build_local_date(col(BranchInvalidation.instant), col(Branch.timezone))
STALE_DATE = func.coalesce(INVALIDATED_DATE, PERIODS.c.first_date)
FIRST_STALE_DATE = (
    select(STALE_DATE)
    .where(col(BranchInvalidation.branch_id) == Branch.id, PERIODS.c.first_date <= STALE_DATE)
    .order_by(col(BranchInvalidation.instant).nulls_first())
    .limit(literal_column("1"))
    .correlate_except(BranchInvalidation)
    .scalar_subquery()
)
# Stored totals count every row, so they do not serve a caller who sees only some.
HAS_FULL_ACCESS = col(Branch.id) == ANY_FULL_ACCESS_BRANCH_ID
FIRST_LIVE_DATE = case(
    (HAS_FULL_ACCESS, func.least(FIRST_STALE_DATE, PERIODS.c.last_date + 1)),
    else_=PERIODS.c.first_date,
)
# Each period of each branch. Its days from `first_live_date` are summed from the source rows.
BRANCH_PERIODS = (
    select(
        col(Branch.id).label("branch_id"),
        col(Branch.timezone),
        PERIODS.c.first_date,
        PERIODS.c.last_date,
        FIRST_LIVE_DATE.label("first_live_date"),
    )
    .join_from(Branch, PERIODS, true())
    .where(col(Branch.id) == bind_any_id("branch_ids"))
    .cte("branch_periods")
)
LIVE_DAY_OFFSET = func.generate_series(
    0, BRANCH_PERIODS.c.last_date - BRANCH_PERIODS.c.first_live_date
)
LIVE_DAYS = select(
    *BRANCH_PERIODS.c["branch_id", "timezone", "first_date"],
    (BRANCH_PERIODS.c.first_live_date + LIVE_DAY_OFFSET).label("local_date"),
).subquery()
# The previous period needs only its totals, and so only the entries of one dimension.
BRANCH_ENTRIES_PATH = cast('strict $[*] ? (@[0] == "branch")', JSONPATH)


async def fetch_breakdowns(
    session: AsyncSession, scope: ReportScope, source: FactSource
) -> tuple[Breakdown, Breakdown]:
    """Return the breakdown of the period, and that of the previous one by branch only.

    One statement reads the invalidations, the totals and the rows, so they share a snapshot.
    """
    parameters = source.get_scope_parameters(scope.branches) | {
        "first_date": scope.period.first_date,
        "last_date": scope.period.last_date,
        "previous_first_date": scope.previous_period.first_date,
        "previous_last_date": scope.previous_period.last_date,
    }
    current, previous = Breakdown(source.measures), Breakdown(source.measures)
    for first_date, entries in await fetch_rows(session, _build_periods_query(source), parameters):
        breakdown = current if first_date == scope.period.first_date else previous
        breakdown.add_entries(entries)
    return current, previous


def build_stored_entries_query(
    source: FactSource,
    branch_id: UUID | ColumnElement[UUID],
    month_start: date | ColumnElement[date],
    end_date: date | ColumnElement[date],
) -> RowQuery:
    """Select the stored totals of a month's days before `end_date`, if any of them has rows."""
    local_date = col(BranchTotals.local_date)
    return (
        select(col(BranchTotals.entries))
        .where(
            col(BranchTotals.branch_id) == branch_id,
            col(BranchTotals.source_name) == source.name,
            local_date >= month_start,
            local_date < end_date,
        )
        .order_by(local_date.desc())
        .limit(literal_column("1"))
    )


@cache
def _build_periods_query(source: FactSource) -> Executable:
    """Select lists of entries, each with its period's first date."""
    periods = BRANCH_PERIODS.c
    stored_totals = build_stored_entries_query(
        source, periods.branch_id, periods.first_date, periods.first_live_date
    ).lateral()
    entries = case(
        (periods.first_date == FIRST_DATE, stored_totals.c.entries),
        else_=func.jsonb_path_query_array(stored_totals.c.entries, BRANCH_ENTRIES_PATH),
    )
    is_visible = (source.branch_id == ANY_FULL_ACCESS_BRANCH_ID) | source.own_rows_filter
    return union_all(
        select(periods.first_date, entries).join_from(BRANCH_PERIODS, stored_totals, true()),
        build_entries_query(source, LIVE_DAYS, "first_date", is_visible),
    )
