"""Looks up the records that a report's rows refer to, by ids in text form."""

from collections.abc import Iterable, Sequence
from functools import cache

from sqlalchemy import Executable, Text, Uuid, bindparam, cast, func, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.organization import Branch, Employee
from app.services.queries import ResultRow, RowQuery, fetch_rows

# One comma-separated parameter, since the driver converts the items of a list one by one.
REQUESTED_IDS = select(cast(func.string_to_table(bindparam("ids", type_=Text), ","), Uuid))


async def fetch_rows_by_id(
    session: AsyncSession, statement: Executable, ids: Iterable[str]
) -> Sequence[ResultRow]:
    """Run a statement that reads `REQUESTED_IDS`."""
    return await fetch_rows(session, statement, {"ids": ",".join(ids)})


async def load_names(
    session: AsyncSession, model: type[Branch | Employee], ids: Iterable[str]
) -> Sequence[ResultRow]:
    """Return the id, as text, and the name of each row, in the order of the names."""
    return await fetch_rows_by_id(session, _build_names_query(model), ids)


@cache
def _build_names_query(model: type[Branch | Employee]) -> RowQuery:
    return (
        select(cast(col(model.id), Text).label("id_text"), col(model.name))
        .where(col(model.id).in_(REQUESTED_IDS))
        .order_by(col(model.name), col(model.id))
    )
