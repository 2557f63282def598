"""What a report sums, and the one query that sums it from the source rows."""

from collections.abc import Callable, Iterable, Mapping
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from decimal import Decimal
from operator import add
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    DateTime,
    FromClause,
    SQLColumnExpression,
    Text,
    case,
    cast,
    func,
    or_,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB, array

from app.models.stored_totals import TotalsEntry
from app.rules.permissions import Permission, ReportGroup
from app.services.context import BranchAccess
from app.services.queries import RowQuery, build_local_date, build_lookup

NamedColumns = Mapping[str, SQLColumnExpression[Any]]

# Where the end of summer time repeats midnight, PostgreSQL picks the second one.
REPEATED_MIDNIGHT_MARGIN = timedelta(hours=1)


class Dimension(NamedTuple):
    """`parse_value` converts a value of `column` back from its text form.

    Ids stay text, because parsing and hashing hundreds of UUIDs would take longer than the sums.
    """

    column: SQLColumnExpression[Any]
    parse_value: Callable[[str], Any] = str


@dataclass(frozen=True, kw_only=True, eq=False)
class FactSource:
    """The rows that a report counts. `rows` needs a FROM and a WHERE but no columns.

    `build_scope` matches a branch's visible rows, which are all with `full_access_permission`.
    """

    report_group: ReportGroup
    rows: RowQuery
    branch_id: SQLColumnExpression[UUID]
    instant: SQLColumnExpression[datetime]
    measures: NamedColumns
    extra_dimensions: Mapping[str, Dimension]
    build_scope: Callable[[BranchAccess], ColumnElement[bool]]
    full_access_permission: Permission

    def build_dimensions(self, days: FromClause) -> dict[str, Dimension]:
        return {
            "day": Dimension(days.c.local_date, date.fromisoformat),
            "branch": Dimension(days.c.branch_id),
            **self.extra_dimensions,
        }

    def list_restricted_branch_ids(self, branches: list[BranchAccess]) -> list[UUID]:
        """Return the branches where the caller sees only some of the rows."""
        permission = self.full_access_permission
        return [access.branch_id for access in branches if permission not in access.permissions]

    def build_visibility_filters(self, branches: list[BranchAccess]) -> list[ColumnElement[bool]]:
        """For rows of `branches`. The list is empty if the caller sees all of them."""
        if not self.list_restricted_branch_ids(branches):
            return []
        # IS TRUE makes a subquery of the scope run once, instead of as a join for each day.
        return [or_(*map(self.build_scope, branches)).is_(True)]


def build_entries_query(
    source: FactSource, days: FromClause, key_name: str, *conditions: ColumnElement[bool]
) -> RowQuery:
    """Select each value of the column `key_name` of `days`, with its list of `TotalsEntry`.

    `days` has one row for each day to sum, with `branch_id`, `timezone` and `local_date`.
    """
    dimensions = source.build_dimensions(days)
    facts = build_lookup(
        source.rows.add_columns(
            *(dimension.column.label(name) for name, dimension in dimensions.items()),
            *(column.label(name) for name, column in source.measures.items()),
        )
        .where(*_build_day_filters(source, days), *conditions)
        .correlate(days)
    )
    dimension_columns = [facts.c[name] for name in dimensions]
    dimension_name = case(*((func.grouping(facts.c[name]) == 0, name) for name in dimensions))
    sums = array([func.coalesce(func.sum(facts.c[name]), 0) for name in source.measures])
    # The columns outside a row's grouping set are null, which concat skips.
    value = func.concat(*dimension_columns)
    entry = func.jsonb_build_array(dimension_name, value, cast(sums, ARRAY(Text)))
    entries = (
        select(days.c[key_name], entry.label("entry"))
        .join_from(days, facts, true())
        .group_by(days.c[key_name], func.grouping_sets(*dimension_columns))
        .subquery()
    )
    key = entries.c[key_name]
    return select(key, func.jsonb_agg(entries.c.entry, type_=JSONB)).group_by(key)


def sum_entries(entries: Iterable[TotalsEntry]) -> dict[tuple[str, str], list[Decimal]]:
    """Return the sums of the measures for each dimension and value."""
    sums_by_key: dict[tuple[str, str], list[Decimal]] = {}
    for dimension, value, amount_texts in entries:
        amounts = list(map(Decimal, amount_texts))
        if earlier_amounts := sums_by_key.get((dimension, value)):
            amounts = list(map(add, earlier_amounts, amounts))
        sums_by_key[dimension, value] = amounts
    return sums_by_key


def _build_day_filters(source: FactSource, days: FromClause) -> list[ColumnElement[bool]]:
    """The bounds on the instant serve the index, and the local date decides."""
    midnight = cast(days.c.local_date, DateTime)
    return [
        source.branch_id == days.c.branch_id,
        source.instant >= func.timezone(days.c.timezone, midnight - REPEATED_MIDNIGHT_MARGIN),
        source.instant < func.timezone(days.c.timezone, midnight + timedelta(days=1)),
        build_local_date(source.instant, days.c.timezone) == days.c.local_date,
    ]
