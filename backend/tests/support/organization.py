"""Builds organizations, brands, branches and employees directly in the database."""

from dataclasses import dataclass
from datetime import date
from uuid import uuid4

from app.models.auth import User
from app.models.base import generate_id
from app.models.organization import (
    Branch,
    Brand,
    BusinessHours,
    Employee,
    Organization,
    Role,
    RoleAssignment,
)
from app.rules.default_roles import COACH_ROLE
from app.services.auth.sessions import create_session
from app.services.inserts import insert_rows
from tests.support.server import DEFAULT_TIMEZONE, ApiClient, Server, generate_email


def build_day_hours(weekday, open_hour=9, close_hour=18, breaks=((12, 13),)):
    return {
        "weekday": weekday,
        "open_minute": open_hour * 60,
        "close_minute": close_hour * 60,
        "breaks": [{"start_minute": start * 60, "end_minute": end * 60} for start, end in breaks],
    }


DEFAULT_WEEKLY_HOURS = [build_day_hours(weekday) for weekday in range(7)]


@dataclass
class Actor:
    """A signed-in employee. `client` sends requests under `/branches/<id>`."""

    employee: Employee
    email: str
    token: str
    client: ApiClient

    @property
    def id(self):
        return self.employee.id


@dataclass
class BranchFixture:
    """Open daily 09:00–18:00 with a 12:00–13:00 break. `owner` is the default merchant."""

    server: Server
    brand: Brand
    row: Branch
    owner: Actor

    @property
    def id(self):
        return self.row.id

    def create_client(self, actor):
        return self.server.create_client(actor.token, f"/branches/{self.id}")


async def create_organization(server, timezone=DEFAULT_TIMEZONE):
    """Return the head office of a new organization."""
    user = _build_user(server)
    organization = Organization(creator_user_id=user.id, created_at=server.now)
    brand = _build_brand(organization.id, default_merchant_id=generate_id())
    branch = Branch(brand_id=brand.id, name="Central", timezone=timezone, is_head_office=True)
    employee = _build_employee(
        brand, branch, user, id=brand.default_merchant_id, name="Owner", is_bookable=False
    )
    async with server.begin_transaction() as session:
        await _insert_in_order(session, user, organization, brand, branch, employee)
        await _insert_default_hours(session, branch)
        owner = _create_actor(session, server, branch, employee, user.email)
    return BranchFixture(server, brand, branch, owner)


async def create_brand(sibling):
    """Return the head office of a new brand in the organization of `sibling`."""
    brand = _build_brand(sibling.brand.organization_id, sibling.owner.id)
    return await create_branch(sibling, await sibling.server.insert_row(brand), is_head_office=True)


async def create_branch(sibling, brand=None, **values):
    """Return a new branch of the brand of `sibling`."""
    server, owner, brand = sibling.server, sibling.owner, brand or sibling.brand
    values = {"name": "Riverside", "timezone": DEFAULT_TIMEZONE} | values
    branch = Branch(brand_id=brand.id, **values)
    async with server.begin_transaction() as session:
        await _insert_in_order(session, branch)
        await _insert_default_hours(session, branch)
        branch_owner = _create_actor(session, server, branch, owner.employee, owner.email)
    return BranchFixture(server, brand, branch, branch_owner)


async def create_role(branch, permissions=COACH_ROLE.permissions, report_groups=(), name="Role"):
    return await branch.server.insert_row(_build_role(branch, permissions, report_groups, name))


async def assign_role(branch, actor, permissions=COACH_ROLE.permissions, report_groups=()):
    role = await create_role(branch, permissions, report_groups)
    assignment = RoleAssignment(employee_id=actor.id, branch_id=branch.id, role_id=role.id)
    return await branch.server.insert_row(assignment)


async def create_employee(branch, permissions=COACH_ROLE.permissions, report_groups=(), **values):
    server = branch.server
    user = _build_user(server)
    employee = _build_employee(branch.brand, branch.row, user, **values)
    role = _build_role(branch, permissions, report_groups, "Role")
    assignment = RoleAssignment(employee_id=employee.id, branch_id=branch.id, role_id=role.id)
    async with server.begin_transaction() as session:
        await _insert_in_order(session, user, employee, role, assignment)
        return _create_actor(session, server, branch.row, employee, user.email)


async def disable_module(branch, module):
    await branch.server.update_row(branch.row, modules={module: False})


def _build_user(server):
    return User(email=generate_email(), created_at=server.now, first_signed_in_at=server.now)


def _build_role(branch, permissions, report_groups, name):
    return Role(
        brand_id=branch.brand.id,
        name=name,
        permissions=list(permissions),
        report_groups=list(report_groups),
    )


def _build_brand(organization_id, default_merchant_id):
    return Brand(
        organization_id=organization_id,
        default_merchant_id=default_merchant_id,
        name="Northside",
        primary_color="#0E7466",
        currency="TWD",
        phone_region="TW",
    )


def _build_employee(brand, branch, user, **values):
    defaults = {"name": "Employee", "employee_number": f"E{uuid4()}", "hire_date": date(2026, 1, 1)}
    return Employee(
        organization_id=brand.organization_id,
        user_id=user.id,
        home_branch_id=branch.id,
        **defaults | values,
    )


async def _insert_in_order(session, *rows):
    for row in rows:
        session.add(row)
        await session.flush()


async def _insert_default_hours(session, branch):
    rows = [day | {"id": generate_id(), "branch_id": branch.id} for day in DEFAULT_WEEKLY_HOURS]
    await insert_rows(session, BusinessHours, rows)


def _create_actor(session, server, branch, employee, email):
    token = create_session(session, server.runtime.settings, employee.user_id, server.now)
    return Actor(employee, email, token, server.create_client(token, f"/branches/{branch.id}"))
