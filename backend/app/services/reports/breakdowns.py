"""Sums the same rows by several dimensions in one scan."""

from collections import defaultdict
from collections.abc import Collection, Mapping
from datetime import date, datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Date,
    SQLColumnExpression,
    cast,
    func,
    literal_column,
    select,
)
from sqlalchemy.sql.selectable import LateralFromClause
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.organization import Branch, Employee
from app.services.queries import RowQuery, fetch_rows

NamedColumns = Mapping[str, SQLColumnExpression[Any]]
# The sum of each measure, by its name. A measure without rows is 0.
Sums = defaultdict[str, Decimal]


class Breakdowns:
    """The sums of all rows, and those for each value of each dimension."""

    def __init__(self, dimension_names: Collection[str]) -> None:
        self.totals: Sums = defaultdict(Decimal)
        self.by_dimension: dict[str, defaultdict[Any, Sums]] = {
            name: defaultdict(lambda: defaultdict(Decimal)) for name in dimension_names
        }

    def add_amount(
        self, dimension_values: Mapping[str, Any], measure: str, amount: Decimal
    ) -> None:
        self.totals[measure] += amount
        for name, sums_by_value in self.by_dimension.items():
            sums_by_value[dimension_values[name]][measure] += amount


async def fetch_breakdowns(
    session: AsyncSession, source: RowQuery, measures: NamedColumns, dimensions: NamedColumns
) -> Breakdowns:
    """Sum `measures` over the rows of `source`, which needs a FROM and a WHERE but no columns."""
    columns = {**dimensions, **measures}
    facts = source.add_columns(*(column.label(name) for name, column in columns.items())).subquery()
    dimension_columns = [facts.c[name] for name in dimensions]
    statement = select(
        *dimension_columns,
        *(func.grouping(facts.c[name]).label(f"ignores_{name}") for name in dimensions),
        *(func.coalesce(func.sum(facts.c[name]), 0).label(name) for name in measures),
    ).group_by(func.grouping_sets(*dimension_columns, literal_column("()")))

    breakdowns = Breakdowns(dimensions)
    for row in await fetch_rows(session, statement):
        values = row._asdict()
        dimension = next((name for name in dimensions if not values[f"ignores_{name}"]), None)
        sums = (
            breakdowns.by_dimension[dimension][values[dimension]]
            if dimension
            else breakdowns.totals
        )
        sums.update({name: Decimal(values[name]) for name in measures})
    return breakdowns


async def fetch_totals(session: AsyncSession, source: RowQuery, measures: NamedColumns) -> Sums:
    return (await fetch_breakdowns(session, source, measures, dimensions={})).totals


async def load_names(
    session: AsyncSession, model: type[Branch | Employee], ids: Collection[UUID]
) -> list[tuple[UUID, str]]:
    """Return the id and the name of each row, in the order of the names."""
    statement = select(col(model.id), col(model.name)).where(col(model.id).in_(list(ids)))
    rows = await fetch_rows(session, statement.order_by(col(model.name), col(model.id)))
    return [(row.id, row.name) for row in rows]


def build_local_date(instant: SQLColumnExpression[datetime]) -> ColumnElement[date]:
    """For a query that joins `Branch`."""
    return cast(func.timezone(col(Branch.timezone), instant), Date)


def build_lookup(correlated_query: RowQuery) -> LateralFromClause:
    """Return a subquery that runs through an index for each outer row.

    OFFSET 0 keeps the planner from making it a hash join, which would read the whole history.
    """
    return correlated_query.offset(literal_column("0")).lateral()
