"""The month whose settlement a branch still has to lock."""

from datetime import timedelta

from sqlalchemy import bindparam, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.organization import Employee
from app.models.payroll import PayTerms, Settlement
from app.rules.local_time import get_month
from app.services.context import BranchContext
from app.services.queries import fetch_rows

IS_BASED_AT_BRANCH = col(Employee.home_branch_id) == bindparam("branch_id")
HAS_LOCKED_SETTLEMENT = (
    select(col(Settlement.id))
    .join_from(Employee, Settlement)
    .where(
        IS_BASED_AT_BRANCH, col(Settlement.month) == bindparam("month"), col(Settlement.is_locked)
    )
    .exists()
)
HAS_PAID_EMPLOYEE = (
    select(col(PayTerms.id))
    .join_from(Employee, PayTerms)
    .where(
        IS_BASED_AT_BRANCH,
        col(PayTerms.first_month) <= bindparam("month"),
        col(Employee.hire_date) <= bindparam("last_date"),
        col(Employee.last_day).is_(None) | (col(Employee.last_day) >= bindparam("first_date")),
    )
    .exists()
)
IS_SETTLEMENT_DUE_QUERY = select(~HAS_LOCKED_SETTLEMENT & HAS_PAID_EMPLOYEE)


async def find_unsettled_month(session: AsyncSession, context: BranchContext) -> str | None:
    """Return last month, if someone based at the branch had pay terms and it is not locked."""
    last_date = context.today.replace(day=1) - timedelta(days=1)
    month = get_month(last_date)
    parameters = {
        "branch_id": context.branch_id,
        "month": month,
        "first_date": last_date.replace(day=1),
        "last_date": last_date,
    }
    [(is_due,)] = await fetch_rows(session, IS_SETTLEMENT_DUE_QUERY, parameters)
    return month if is_due else None
