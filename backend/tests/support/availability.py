from datetime import date

from app.models.availability import BlockedTime, BranchClosure
from tests.support.organization import create_employee
from tests.support.server import DEFAULT_DATE, get_body, get_instant


async def create_blocked_time(branch, staff=None):
    """Insert blocked time from 10:00 to 11:00 on the default date."""
    blocked_time = BlockedTime(
        branch_id=branch.id,
        staff_id=(staff or await create_employee(branch)).id,
        start_at=get_instant("10:00"),
        end_at=get_instant("11:00"),
    )
    return await branch.server.insert_row(blocked_time)


async def create_closure(branch, first_date=DEFAULT_DATE, last_date=None):
    closure = BranchClosure(
        branch_id=branch.id,
        first_date=date.fromisoformat(first_date),
        last_date=date.fromisoformat(last_date or first_date),
    )
    return await branch.server.insert_row(closure)


def get_affected_ids(response):
    return [item["id"] for item in get_body(response)["affected_appointments"]]
