"""Cursor paging. A cursor holds the sort key of the previous page's last row."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, SQLColumnExpression, tuple_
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

    def find_next_cursor(self, rows: Sequence[ResultRow], limit: int) -> str | None:
        """Each of `rows` ends with its sort values. Return None for the last page."""
        if len(rows) <= limit:
            return None
        return self.encode_cursor(rows[limit - 1][-len(self.columns) :])

    def build_cursor_filters(self, cursor: str | None) -> list[ColumnElement[bool]]:
        """Match the rows that follow `cursor`. The list is empty for the first page."""
        if not cursor:
            return []
        row_key, cursor_key = tuple_(*self.columns), self.decode_cursor(cursor)
        return [row_key < cursor_key if self.is_descending else row_key > cursor_key]


async def fetch_page(
    session: AsyncSession,
    model: type[ModelT],
    statement: RowQuery,
    sort_key: SortKey,
    query: PageQuery,
) -> Page[ModelT]:
    rows = await fetch_page_rows(session, statement, sort_key, query)
    items = build_models(model, rows[: query.limit])
    return Page(items=items, next_cursor=sort_key.find_next_cursor(rows, query.limit))


async def fetch_page_rows(
    session: AsyncSession, statement: RowQuery, sort_key: SortKey, query: PageQuery
) -> list[ResultRow]:
    """Return up to `query.limit + 1` rows. The extra one shows that another page follows."""
    columns = sort_key.columns
    statement = (
        statement.add_columns(*(column.label(None) for column in columns))
        .where(*sort_key.build_cursor_filters(query.cursor))
        .order_by(*(column.desc() if sort_key.is_descending else column for column in columns))
        .limit(query.limit + 1)
    )
    return list(await fetch_rows(session, statement))
