from sqlmodel import select

from app.models.organization import Employee
from app.services.attendance.employee_totals import refresh_employees
from app.services.reports.branch_totals import refresh_branch
from tests.support.server import get_body


async def request_report(client, group, month="2027-03", branches=()):
    params = {"month": month, "branch_ids": [str(branch.id) for branch in branches]}
    return await client.get(f"/reports/{group}", params=params)


async def get_report(*args, **kwargs):
    return get_body(await request_report(*args, **kwargs))


def index_rows(rows, key_field, value_field):
    """Return the value of each row by its key, without the rows whose value is 0."""
    return {row[key_field]: row[value_field] for row in rows if float(row[value_field])}


async def refresh_totals(branch):
    """Do the work of the job for one branch and its employees."""
    server = branch.server
    employee_ids = await server.fetch_all(
        select(Employee.id).where(Employee.home_branch_id == branch.id)
    )
    async with server.begin_transaction() as session:
        await refresh_branch(session, branch.id)
        await refresh_employees(session, employee_ids, server.now)
