"""A report's sums by each dimension, from the stored totals and the rows of stale days."""

from collections import defaultdict
from collections.abc import Collection
from datetime import date
from decimal import Decimal
from functools import cache
from typing import Any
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
from app.models.stored_totals import BranchInvalidation, BranchTotals, TotalsEntry
from app.services.queries import RowQuery, bind_any_id, build_local_date, fetch_rows
from app.services.reports.facts import (
    ANY_FULL_ACCESS_BRANCH_ID,
    FactSource,
    build_entries_query,
    sum_entries,
)
from app.services.reports.scope import ReportScope

# The sum of each measure, by its name. A measure without rows is 0.
Sums = defaultdict[str, Decimal]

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
    BRANCH_PERIODS, (BRANCH_PERIODS.c.first_live_date + LIVE_DAY_OFFSET).label("local_date")
).subquery()
# The previous period needs only its totals, and so only the entries of one dimension.
BRANCH_ENTRIES_PATH = cast('strict $[*] ? (@[0] == "branch")', JSONPATH)


class Breakdowns:
    """The sums of the period, those for each value of each dimension, and the previous period's."""

    def __init__(self, dimension_names: Collection[str]) -> None:
        self.totals: Sums = defaultdict(Decimal)
        self.previous_totals: Sums = defaultdict(Decimal)
        self.by_dimension: dict[str, defaultdict[Any, Sums]] = {
            name: defaultdict(lambda: defaultdict(Decimal)) for name in dimension_names
        }


async def fetch_breakdowns(
    session: AsyncSession, scope: ReportScope, source: FactSource
) -> Breakdowns:
    """One statement reads the invalidations, the totals and the rows, so they share a snapshot."""
    parameters = source.get_scope_parameters(scope.branches) | {
        "first_date": scope.period.first_date,
        "last_date": scope.period.last_date,
        "previous_first_date": scope.previous_period.first_date,
        "previous_last_date": scope.previous_period.last_date,
    }
    entries_by_first_date: dict[date, list[TotalsEntry]] = defaultdict(list)
    for first_date, entries in await fetch_rows(session, _build_periods_query(source), parameters):
        entries_by_first_date[first_date] += entries

    dimensions = source.build_dimensions(LIVE_DAYS)
    breakdowns = Breakdowns(dimensions)
    for name, text, amounts in sum_entries(entries_by_first_date[scope.period.first_date]):
        value = dimensions[name].parse_value(text) if text else None
        sums = defaultdict(Decimal, zip(source.measures, amounts, strict=True))
        breakdowns.by_dimension[name][value] = sums
    breakdowns.totals, breakdowns.previous_totals = (
        _sum_measures(source, entries_by_first_date[period.first_date])
        for period in (scope.period, scope.previous_period)
    )
    return breakdowns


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
        .limit(1)
    )


def _sum_measures(source: FactSource, entries: list[TotalsEntry]) -> Sums:
    """Each dimension covers every row once, so the entries of one add up to the totals."""
    totals: Sums = defaultdict(Decimal)
    for dimension, _, amount_texts in entries:
        if dimension == "branch":
            for measure, amount_text in zip(source.measures, amount_texts, strict=True):
                totals[measure] += Decimal(amount_text)
    return totals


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
