"""What a report sums, and the one query that sums it from the source rows."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    DateTime,
    FromClause,
    Integer,
    SQLColumnExpression,
    Text,
    Uuid,
    bindparam,
    case,
    cast,
    func,
    literal_column,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB, array

from app.rules.permissions import Permission
from app.services.context import BranchAccess
from app.services.queries import RowQuery, bind_any_id, build_local_date, build_lookup

NamedColumns = Mapping[str, SQLColumnExpression[Any]]

# Where the end of summer time repeats midnight, PostgreSQL picks the second one.
REPEATED_MIDNIGHT_MARGIN = timedelta(hours=1)

CALLER_ID = bindparam("caller_id", type_=Uuid)
ANY_FULL_ACCESS_BRANCH_ID = bind_any_id("full_access_branch_ids")
ZERO = literal_column("0", Integer)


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
    extra_dimensions: NamedColumns
    own_rows_filter: ColumnElement[bool]
    full_access_permission: Permission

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
    dimensions = {"day": days.c.local_date, "branch": days.c.branch_id, **source.extra_dimensions}
    facts = build_lookup(
        source.rows.add_columns(
            *(column.label(name) for name, column in dimensions.items()),
            *(column.label(name) for name, column in source.measures.items()),
        )
        .where(*_build_day_filters(source, days), *conditions)
        .correlate(days)
    )
    dimension_columns = [facts.c[name] for name in dimensions]
    dimension_name = case(*((func.grouping(facts.c[name]) == ZERO, name) for name in dimensions))
    sums = (
        select(
            days.c[key_name],
            dimension_name.label("dimension"),
            # The columns outside a row's grouping set are null, which concat skips.
            func.concat(*dimension_columns).label("value"),
            *(func.coalesce(func.sum(facts.c[name]), ZERO).label(name) for name in source.measures),
        )
        .join_from(days, facts, true())
        .group_by(days.c[key_name], func.grouping_sets(*dimension_columns))
        .subquery("sums")
    )
    # The aggregates of one group read its rows in the same order, so the lists stay aligned.
    amount_lists = array([func.array_agg(sums.c[name]) for name in source.measures])
    entry = func.jsonb_build_array(
        sums.c.dimension, func.array_agg(sums.c.value), cast(amount_lists, ARRAY(Text))
    )
    entries = (
        select(sums.c[key_name], entry.label("entry"))
        .group_by(sums.c[key_name], sums.c.dimension)
        .subquery()
    )
    key = entries.c[key_name]
    return select(key, func.jsonb_agg(entries.c.entry, type_=JSONB)).group_by(key)


def _build_day_filters(source: FactSource, days: FromClause) -> list[ColumnElement[bool]]:
    """The bounds on the instant serve the index, and the local date decides."""
    midnight = cast(days.c.local_date, DateTime)
    return [
        source.branch_id == days.c.branch_id,
        source.instant >= func.timezone(days.c.timezone, midnight - REPEATED_MIDNIGHT_MARGIN),
        source.instant < func.timezone(days.c.timezone, midnight + timedelta(days=1)),
        build_local_date(source.instant, days.c.timezone) == days.c.local_date,
    ]
