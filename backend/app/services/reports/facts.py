"""What a report sums, and the one query that sums it from the source rows."""

from collections import defaultdict
from collections.abc import Callable, Iterable, Iterator, Mapping
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from decimal import Decimal
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    DateTime,
    FromClause,
    SQLColumnExpression,
    Text,
    Uuid,
    bindparam,
    case,
    cast,
    func,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB, array

from app.models.stored_totals import TotalsEntry
from app.rules.permissions import Permission
from app.services.context import BranchAccess
from app.services.queries import RowQuery, bind_any_id, build_local_date, build_lookup

NamedColumns = Mapping[str, SQLColumnExpression[Any]]

# Where the end of summer time repeats midnight, PostgreSQL picks the second one.
REPEATED_MIDNIGHT_MARGIN = timedelta(hours=1)

CALLER_ID = bindparam("caller_id", type_=Uuid)
ANY_FULL_ACCESS_BRANCH_ID = bind_any_id("full_access_branch_ids")


class Dimension(NamedTuple):
    """`parse_value` converts a value of `column` back from its text form.

    Ids stay text, because parsing and hashing hundreds of UUIDs would take longer than the sums.
    """

    column: SQLColumnExpression[Any]
    parse_value: Callable[[str], Any] = str


@dataclass(frozen=True, kw_only=True, eq=False)
class FactSource:
    """The rows that a report counts. `rows` needs a FROM and a WHERE but no columns.

    `name` is stored with the totals.
    Without `full_access_permission`, a caller sees only the rows that match `own_rows_filter`.
    """

    name: str
    rows: RowQuery
    branch_id: SQLColumnExpression[UUID]
    instant: SQLColumnExpression[datetime]
    measures: NamedColumns
    extra_dimensions: Mapping[str, Dimension]
    own_rows_filter: ColumnElement[bool]
    full_access_permission: Permission

    def build_dimensions(self, days: FromClause) -> dict[str, Dimension]:
        return {
            "day": Dimension(days.c.local_date, date.fromisoformat),
            "branch": Dimension(days.c.branch_id),
            **self.extra_dimensions,
        }

    def get_scope_parameters(self, branches: list[BranchAccess]) -> dict[str, object]:
        permission = self.full_access_permission
        return {
            "caller_id": branches[0].employee_id,
            "branch_ids": [access.branch_id for access in branches],
            "full_access_branch_ids": [
                access.branch_id for access in branches if permission in access.permissions
            ],
        }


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


def sum_entries(entries: Iterable[TotalsEntry]) -> Iterator[tuple[str, str, list[Decimal]]]:
    """Yield each dimension and value once, with the sums of its measures."""
    groups: dict[str, dict[str, list[list[str]]]] = defaultdict(lambda: defaultdict(list))
    for dimension, value, amount_texts in entries:
        groups[dimension][value].append(amount_texts)
    for dimension, rows_by_value in groups.items():
        for value, rows in rows_by_value.items():
            yield dimension, value, _sum_columns(rows)


def _sum_columns(rows: list[list[str]]) -> list[Decimal]:
    if len(rows) == 1:
        return list(map(Decimal, rows[0]))
    return [sum(map(Decimal, column), Decimal()) for column in zip(*rows, strict=True)]


def _build_day_filters(source: FactSource, days: FromClause) -> list[ColumnElement[bool]]:
    """The bounds on the instant serve the index, and the local date decides."""
    midnight = cast(days.c.local_date, DateTime)
    return [
        source.branch_id == days.c.branch_id,
        source.instant >= func.timezone(days.c.timezone, midnight - REPEATED_MIDNIGHT_MARGIN),
        source.instant < func.timezone(days.c.timezone, midnight + timedelta(days=1)),
        build_local_date(source.instant, days.c.timezone) == days.c.local_date,
    ]
