"""Cursor paging. A cursor holds the sort key of the previous page's last row."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import SQLColumnExpression, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ErrorCode, InvalidInputError
from app.schemas.common import Page, PageQuery
from app.services.queries import ModelT, ResultRow, RowQuery, build_models, fetch_rows


class SortKey:
    """Columns that order rows uniquely. `value_type` is the tuple type of their values."""

    def __init__(
        self,
        columns: Sequence[SQLColumnExpression[Any]],
        value_type: type[tuple[Any, ...]],
        *,
        is_descending: bool = False,
    ) -> None:
        self.columns = columns
        self.is_descending = is_descending
        self._value_adapter: TypeAdapter[tuple[Any, ...]] = TypeAdapter(value_type)

    def encode_cursor(self, values: tuple[Any, ...]) -> str:
        return urlsafe_b64encode(self._value_adapter.dump_json(values)).decode()

    def decode_cursor(self, cursor: str) -> tuple[Any, ...]:
        try:
            return self._value_adapter.validate_json(urlsafe_b64decode(cursor))
        except ValueError as error:
            raise InvalidInputError(
                ErrorCode.INVALID_INPUT, "cursor is malformed", field="cursor"
            ) from error


async def fetch_page(
    session: AsyncSession,
    model: type[ModelT],
    statement: RowQuery,
    sort_key: SortKey,
    query: PageQuery,
) -> Page[ModelT]:
    rows = await fetch_page_rows(session, statement, sort_key, query)
    return build_page(model, rows, sort_key, query.limit)


async def fetch_page_rows(
    session: AsyncSession, statement: RowQuery, sort_key: SortKey, query: PageQuery
) -> list[ResultRow]:
    """Return up to `query.limit + 1` rows. The extra one shows that another page follows."""
    columns = sort_key.columns
    if query.cursor:
        row_key, cursor_key = tuple_(*columns), sort_key.decode_cursor(query.cursor)
        statement = statement.where(
            row_key < cursor_key if sort_key.is_descending else row_key > cursor_key
        )
    statement = (
        statement.add_columns(*(column.label(None) for column in columns))
        .order_by(*(column.desc() if sort_key.is_descending else column for column in columns))
        .limit(query.limit + 1)
    )
    return list(await fetch_rows(session, statement))


def build_page(
    model: type[ModelT], rows: Sequence[ResultRow], sort_key: SortKey, limit: int
) -> Page[ModelT]:
    next_cursor = None
    if len(rows) > limit:
        next_cursor = sort_key.encode_cursor(rows[limit - 1][-len(sort_key.columns) :])
    return Page(items=build_models(model, rows[:limit]), next_cursor=next_cursor)
