"""Requests that manage employees and roles."""

from datetime import date

from app.rules.default_roles import COACH_ROLE
from app.rules.permissions import EmployeeStatus, Permission
from tests.support.notifications import remove_roles
from tests.support.organization import create_employee
from tests.support.server import DEFAULT_DATE, generate_email, get_body

RECRUITER_PERMISSIONS = [*COACH_ROLE.permissions, Permission.EMPLOYEES_EDIT]


async def add_employee(client, role, email=None):
    body = {"name": "Mia", "email": email or generate_email(), "is_bookable": True}
    return await client.post("/employees", json=body | {"role_ids": [role.id]})


async def get_employee(client, employee_id):
    return get_body(await client.get(f"/employees/{employee_id}"))


async def update_employee(client, employee_id, **changes):
    body = await get_employee(client, employee_id) | {"employee_number": "A1"} | changes
    return await client.put(f"/employees/{employee_id}", json=body)


async def assign_roles(client, actor, *roles):
    body = {"role_ids": [role.id for role in roles]}
    return await client.put(f"/employees/{actor.id}/roles", json=body)


def build_role_body(permissions=COACH_ROLE.permissions, report_groups=(), name="Trainer"):
    return {"name": name, "permissions": list(permissions), "report_groups": list(report_groups)}


def build_departure_body(last_day=DEFAULT_DATE, **overrides):
    return {
        "last_day": last_day,
        "should_end_access_now": False,
        "reassignments": [],
        "customer_handovers": [],
    } | overrides


async def end_employment(client, actor, last_day=DEFAULT_DATE, **overrides):
    body = build_departure_body(last_day, **overrides)
    return await client.put(f"/employees/{actor.id}/departure", json=body)


def build_reassignment(appointment, staff):
    """`staff=None` cancels."""
    return {
        "appointment_id": appointment.id,
        "version": appointment.version,
        "staff_id": staff and staff.id,
    }


async def create_former_employee(branch):
    actor = await create_employee(branch, status=EmployeeStatus.LEFT, last_day=date(2026, 12, 31))
    await remove_roles(branch, actor)
    return actor


async def get_membership(branch, actor):
    account = get_body(await branch.server.create_client(actor.token).get("/account"))
    return next(item for item in account["memberships"] if item["branch"]["id"] == str(branch.id))
