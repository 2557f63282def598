"""Who is clocked in at a branch."""

from sqlalchemy import any_, bindparam, func, select
from sqlalchemy.orm import aliased
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.attendance import Punch
from app.models.organization import Employee
from app.rules.punches import CLOSING_KINDS, MAX_INTERVAL_DURATION, SLOT_INDEXES
from app.schemas.attendance import ClockedInEmployee
from app.services.attendance.clock import RECENT_PUNCHES_QUERY, WORK_DATE_LOOKBACK
from app.services.context import BranchContext
from app.services.queries import fetch_rows

BranchPunch = aliased(Punch)
BRANCH_EMPLOYEE_IDS_QUERY = select(col(BranchPunch.employee_id)).where(
    col(BranchPunch.branch_id) == bindparam("branch_id"),
    col(BranchPunch.punched_at) >= bindparam("since"),
)
# Includes their punches at other branches, where they may have clocked out.
BRANCH_STAFF_PUNCHES_QUERY = (
    RECENT_PUNCHES_QUERY.add_columns(col(Punch.employee_id), col(Employee.name))
    .join_from(Punch, Employee)
    .where(
        # ARRAY runs once. IN can be planned as a join that reads each employee's whole history.
        col(Punch.employee_id) == any_(func.array(BRANCH_EMPLOYEE_IDS_QUERY.scalar_subquery())),
        col(Punch.punched_at) >= bindparam("since"),
    )
)


async def list_clocked_in(session: AsyncSession, context: BranchContext) -> list[ClockedInEmployee]:
    """Return those whose latest slot or overtime punch opened an interval at this branch."""
    parameters = {
        "branch_id": context.branch_id,
        "since": context.now - MAX_INTERVAL_DURATION,
        "first_date": context.today - WORK_DATE_LOOKBACK,
    }
    rows = await fetch_rows(session, BRANCH_STAFF_PUNCHES_QUERY, parameters)
    latest_rows = {(row.employee_id, row.kind in SLOT_INDEXES): row for row in rows}
    employees = {
        row.employee_id: ClockedInEmployee(id=row.employee_id, name=row.name, since=row.punched_at)
        for row in latest_rows.values()
        if row.kind in CLOSING_KINDS and row.branch_id == context.branch_id
    }
    return list(employees.values())
