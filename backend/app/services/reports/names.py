"""Looks up the records that a report's rows refer to, by ids in text form."""

from collections.abc import Container, Iterable, Sequence

from sqlalchemy import Executable, Text, Uuid, bindparam, cast, func, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.organization import Employee
from app.services.queries import ResultRow, fetch_rows
from app.services.reports.scope import ReportScope

# One comma-separated parameter, since the driver converts the items of a list one by one.
REQUESTED_IDS = select(cast(func.string_to_table(bindparam("ids", type_=Text), ","), Uuid))
STAFF_NAMES_QUERY = (
    select(cast(col(Employee.id), Text).label("id_text"), col(Employee.name))
    .where(col(Employee.id).in_(REQUESTED_IDS))
    .order_by(col(Employee.name), col(Employee.id))
)

# Pairs of an id, as text, and a name, in the order of the names.
Names = Iterable[Sequence[str]]


async def fetch_rows_by_id(
    session: AsyncSession, statement: Executable, ids: Iterable[str]
) -> Sequence[ResultRow]:
    """Run a statement that reads `REQUESTED_IDS`."""
    return await fetch_rows(session, statement, {"ids": ",".join(ids)})


async def load_staff_names(session: AsyncSession, ids: Iterable[str]) -> Names:
    return await fetch_rows_by_id(session, STAFF_NAMES_QUERY, ids)


def list_branch_names(scope: ReportScope, ids: Container[str]) -> Names:
    branches = sorted(scope.branches, key=lambda access: access.branch_name)
    names = [(str(access.branch_id), access.branch_name) for access in branches]
    return [(branch_id, name) for branch_id, name in names if branch_id in ids]
