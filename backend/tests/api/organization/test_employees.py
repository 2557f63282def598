import pytest

from app.rules.permissions import COACH_ROLE, Permission, ReportGroup
from tests.support.organization import assign_role, create_branch, create_employee, create_role
from tests.support.server import generate_email, get_body, get_error_code

RECRUITER_PERMISSIONS = [*COACH_ROLE.permissions, Permission.EMPLOYEES_EDIT]


@pytest.fixture
async def role(branch):
    return await create_role(branch)


@pytest.fixture
async def recruiter(branch):
    return await create_employee(branch, RECRUITER_PERMISSIONS)


async def add_employee(client, role, email=None):
    body = {"name": "Mia", "email": email or generate_email(), "is_bookable": True}
    return await client.post("/employees", json=body | {"role_ids": [role.id]})


async def update_employee(client, actor, role):
    body = {"name": "Renamed", "is_bookable": True, "role_ids": [role.id]}
    return await client.put(f"/employees/{actor.id}", json=body)


async def test_added_employee_can_open_the_branch(server, branch, client, role):
    email = generate_email()
    get_body(await add_employee(client, role, email))

    employee_client = server.create_client(await server.create_token(email))

    assert (await employee_client.get(f"/branches/{branch.id}/home")).is_success


async def test_employee_numbers_run_in_sequence(client, role):
    employees = [get_body(await add_employee(client, role)) for _ in range(2)]

    assert [employee["employee_number"] for employee in employees] == ["0001", "0002"]


async def test_colleague_from_another_branch_keeps_their_record(branch, client, role):
    colleague = await create_employee(await create_branch(branch), name="Jonas")

    employee = get_body(await add_employee(client, role, colleague.email))

    assert (employee["id"], employee["name"]) == (str(colleague.id), "Jonas")


async def test_adding_an_employee_twice_is_refused(client, role, coach):
    response = await add_employee(client, role, coach.email)

    assert get_error_code(response) == "employee_already_at_branch"


async def test_update_replaces_the_roles_at_the_branch(client, role, coach):
    employee = get_body(await update_employee(client, coach, role))

    assert employee["role_ids"] == [str(role.id)]


async def test_granting_a_permission_that_the_caller_lacks_is_refused(branch, recruiter):
    role = await create_role(branch, [Permission.SALARIES_MANAGE])

    assert get_error_code(await add_employee(recruiter.client, role)) == "permission_escalation"


async def test_granting_a_report_group_that_the_caller_lacks_is_refused(branch, recruiter):
    role = await create_role(branch, [], [ReportGroup.REVENUE])

    assert get_error_code(await add_employee(recruiter.client, role)) == "permission_escalation"


async def test_editing_an_employee_with_more_access_is_refused(branch, recruiter, role):
    admin = await create_employee(branch, Permission)

    response = await update_employee(recruiter.client, admin, role)

    assert get_error_code(response) == "permission_escalation"


async def test_renaming_needs_the_permission_at_the_home_branch(branch, recruiter, role):
    home_branch = await create_branch(branch)
    guest = await create_employee(home_branch)
    await assign_role(branch, guest)
    await assign_role(home_branch, recruiter)

    response = await update_employee(recruiter.client, guest, role)

    assert get_error_code(response) == "permission_denied"
