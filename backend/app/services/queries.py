"""Query helpers shared by all services."""

from collections.abc import Collection, Mapping, Sequence
from datetime import date, datetime
from functools import cache
from typing import Any, TypeVar
from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic import BaseModel
from sqlalchemy import (
    ColumnElement,
    Date,
    Executable,
    Row,
    Select,
    SQLColumnExpression,
    Subquery,
    Uuid,
    any_,
    bindparam,
    cast,
    func,
    literal_column,
    null,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session, class_mapper
from sqlalchemy.sql.selectable import LateralFromClause
from sqlmodel import SQLModel, col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from app.errors import NotFoundError
from app.models.base import Entity
from app.rules.local_time import get_day_interval

EntityT = TypeVar("EntityT", bound=Entity)
ModelT = TypeVar("ModelT", bound=BaseModel)

ResultRow = Row[*tuple[Any, ...]]
RowQuery = Select[*tuple[Any, ...]]


def get_response_columns(
    table_model: type[SQLModel], response_model: type[BaseModel]
) -> list[ColumnElement[Any]]:
    """Return the columns of `table_model` that `response_model` has a field for."""
    columns = class_mapper(table_model).columns
    return [column for column in columns if column.name in response_model.model_fields]


def bind_any_id(parameter_name: str) -> ColumnElement[Any]:
    """Compare a column with this to match a list of ids. Unlike IN, the SQL text is constant."""
    return any_(bindparam(parameter_name, type_=ARRAY(Uuid)))


def build_padded_union(*queries: RowQuery) -> Subquery:
    """UNION ALL `queries` by column name, with NULL for each column that a query lacks."""
    null_columns = {
        name: cast(null(), column.type).label(name)
        for query in queries
        for name, column in query.selected_columns.items()
    }
    padded_queries = []
    for query in queries:
        columns = {**null_columns, **dict(query.selected_columns.items())}
        padded_queries.append(query.with_only_columns(*columns.values()))
    return union_all(*padded_queries).subquery()


def build_lookup(correlated_query: RowQuery) -> LateralFromClause:
    """Return a subquery that runs through an index for each outer row.

    OFFSET 0 keeps the planner from making it a hash join, which would read the whole history.
    """
    return correlated_query.offset(literal_column("0")).lateral()


async def fetch_rows(
    session: AsyncSession, statement: Executable, parameters: Mapping[str, Any] | None = None
) -> Sequence[ResultRow]:
    """Run `statement` on the session's connection, which skips the cost of building entities."""

    def flush_and_fetch(sync_session: Session) -> Sequence[ResultRow]:
        sync_session.flush()
        return sync_session.connection().execute(statement, parameters).all()

    # Each awaited call of the session starts a greenlet, so the steps share one call.
    return await session.run_sync(flush_and_fetch)


async def execute_statement(
    session: AsyncSession,
    statement: Executable,
    parameters: Mapping[str, Any] | Sequence[Mapping[str, Any]],
) -> None:
    """Like `fetch_rows`, for a statement whose result is not needed."""

    def flush_and_execute(sync_session: Session) -> None:
        sync_session.flush()
        sync_session.connection().execute(statement, parameters).close()

    await session.run_sync(flush_and_execute)


def build_models(model: type[ModelT], rows: Sequence[ResultRow]) -> list[ModelT]:
    if not rows:
        return []
    column_names = rows[0]._fields
    return [model.model_validate(dict(zip(column_names, row, strict=True))) for row in rows]


async def fetch_models(
    session: AsyncSession,
    model: type[ModelT],
    statement: Executable,
    parameters: Mapping[str, Any] | None = None,
) -> list[ModelT]:
    """Run `statement` and fill one `model` from each row, by column name."""
    return build_models(model, await fetch_rows(session, statement, parameters))


def require_found(matches: Sequence[ModelT], entity_name: str, entity_id: UUID) -> ModelT:
    """Return the result of a query for `entity_id`, or raise `NotFoundError` if it has none."""
    if not matches:
        raise NotFoundError(entity_name, entity_id)
    return matches[0]


async def load_entity(
    session: AsyncSession,
    model: type[EntityT],
    entity_id: UUID,
    scope: ColumnElement[bool],
    *,
    for_update: bool = False,
) -> EntityT:
    """Load a row by id. `scope` confines the id to what the caller may access."""
    statement = _build_entity_query(model, for_update).where(scope)
    result = await session.exec(statement, params={"entity_id": entity_id})
    entity: EntityT | None = result.first()
    if entity is None:
        raise NotFoundError(model.__name__, entity_id)
    return entity


async def load_entities(
    session: AsyncSession,
    model: type[EntityT],
    entity_ids: Collection[UUID],
    scope: ColumnElement[bool],
    *,
    for_update: bool = False,
) -> dict[UUID, EntityT]:
    """Load rows by id in one statement. Every id must be within `scope`."""
    statement = _build_entities_query(model, for_update).where(scope)
    result = await session.exec(statement, params={"entity_ids": list(entity_ids)})
    entities = {entity.id: entity for entity in result}
    for entity_id in entity_ids:
        if entity_id not in entities:
            raise NotFoundError(model.__name__, entity_id)
    return entities


@cache
def _build_entity_query(model: type[EntityT], for_update: bool) -> SelectOfScalar[EntityT]:
    statement = select(model).where(col(model.id) == bindparam("entity_id"))
    return _add_row_lock(statement) if for_update else statement


@cache
def _build_entities_query(model: type[EntityT], for_update: bool) -> SelectOfScalar[EntityT]:
    statement = select(model).where(col(model.id).in_(bindparam("entity_ids")))
    return _add_row_lock(statement.order_by(col(model.id))) if for_update else statement


def _add_row_lock(statement: SelectOfScalar[EntityT]) -> SelectOfScalar[EntityT]:
    # key_share=True renders FOR NO KEY UPDATE, which does not block foreign key checks.
    return statement.with_for_update(key_share=True).execution_options(populate_existing=True)


async def has_matching_row(session: AsyncSession, *conditions: ColumnElement[bool]) -> bool:
    return bool(await fetch_rows(session, select(1).where(*conditions).limit(1)))


def build_date_filters(
    instant: SQLColumnExpression[datetime],
    first_date: date | None,
    last_date: date | None,
    timezone: ZoneInfo,
) -> list[ColumnElement[bool]]:
    """Match instants from `first_date` through `last_date`. None leaves that end open."""
    conditions = []
    if first_date:
        conditions.append(instant >= get_day_interval(first_date, timezone).start)
    if last_date:
        conditions.append(instant < get_day_interval(last_date, timezone).end)
    return conditions


def build_local_date(
    instant: SQLColumnExpression[Any] | datetime, timezone: SQLColumnExpression[str] | str
) -> ColumnElement[date]:
    return cast(func.timezone(timezone, instant), Date)
