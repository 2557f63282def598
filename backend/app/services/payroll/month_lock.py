"""The lock on a settled month. Every write that touches a month goes through `edit_period`."""

from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from datetime import date
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ConflictError, ErrorCode
from app.models.payroll import Settlement
from app.rules.local_time import get_month
from app.services.attendance.employments import Employment
from app.services.context import BranchAccess
from app.services.payroll.storage import refresh_settlement
from app.services.queries import ResultRow, fetch_rows

SETTLED_MONTHS_QUERY = (
    select(col(Settlement.month), col(Settlement.is_locked))
    .where(
        col(Settlement.employee_id) == bindparam("employee_id"),
        col(Settlement.month).between(bindparam("first_month"), bindparam("last_month")),
    )
    .order_by(col(Settlement.month))
)


@asynccontextmanager
async def edit_period(
    session: AsyncSession,
    access: BranchAccess,
    employment: Employment,
    first_date: date,
    last_date: date,
) -> AsyncIterator[None]:
    """Refuse if a month of the period is locked. After the block, update its settlements.

    The caller holds the employee's row lock. Locking a month takes the same lock, so a write is
    either counted in the settlement or refused.
    """
    settled_months = await _fetch_settled_months(session, employment.id, first_date, last_date)
    if locked_month := _find_locked_month(settled_months):
        raise ConflictError(
            ErrorCode.MONTH_LOCKED,
            f"month={locked_month} is locked for employee_id={employment.id}",
            month=locked_month,
        )
    yield
    for row in settled_months:
        await refresh_settlement(session, access, employment, row.month)


async def is_period_locked(
    session: AsyncSession, employee_id: UUID, first_date: date, last_date: date
) -> bool:
    """Return whether `edit_period` would refuse."""
    settled_months = await _fetch_settled_months(session, employee_id, first_date, last_date)
    return _find_locked_month(settled_months) is not None


def _find_locked_month(settled_months: Sequence[ResultRow]) -> str | None:
    return next((row.month for row in settled_months if row.is_locked), None)


async def _fetch_settled_months(
    session: AsyncSession, employee_id: UUID, first_date: date, last_date: date
) -> Sequence[ResultRow]:
    parameters = {
        "employee_id": employee_id,
        "first_month": get_month(first_date),
        "last_month": get_month(last_date),
    }
    return await fetch_rows(session, SETTLED_MONTHS_QUERY, parameters)
