"""Inserting rows without entities, which cost far more CPU to build and flush."""

from collections.abc import Mapping, Sequence
from functools import cache

from pydantic_core import to_json
from sqlalchemy import JSON, Insert, Text, bindparam, column, func, insert, select
from sqlalchemy.orm import class_mapper
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.base import Entity
from app.services.queries import execute_statement


async def insert_rows(
    session: AsyncSession, model: type[Entity], rows: Sequence[Mapping[str, object]]
) -> None:
    """Insert `rows` in one statement, as one JSON parameter.

    All rows have the same keys, which include each field of `model` that has a `default_factory`.
    """
    if rows:
        statement = _build_insert_statement(model, tuple(rows[0]))
        await execute_statement(session, statement, {"rows": to_json(rows).decode()})


@cache
def _build_insert_statement(model: type[Entity], column_names: tuple[str, ...]) -> Insert:
    # INSERT ... SELECT would call a `default_factory` once, and give its value to every row.
    for name, field in model.model_fields.items():
        if field.default_factory and name not in column_names:
            raise ValueError(f"rows lack {model.__name__}.{name}, which has a default_factory")
    columns = class_mapper(model).columns
    source = (
        func.json_to_recordset(bindparam("rows", type_=Text).cast(JSON))
        .table_valued(*(column(name, columns[name].type) for name in column_names))
        .render_derived(with_types=True)
    )
    return insert(model).from_select(column_names, select(source))
