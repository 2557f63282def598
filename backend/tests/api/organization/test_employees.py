import pytest

from app.jobs.outbox import drain_outbox
from tests.support.organization import assign_role, create_employee
from tests.support.server import generate_email, get_body, get_error_code
from tests.support.team import (
    add_employee,
    assign_roles,
    create_former_employee,
    get_employee,
    get_membership,
    update_employee,
)


@pytest.fixture
async def invitee(client, role):
    return get_body(await add_employee(client, role))


async def list_email_subjects(server, recipient):
    await drain_outbox(server.runtime)
    emails = server.adapters.email_sender.sent_emails
    return [email.subject for email in emails if email.recipient == recipient]


async def test_added_employee_can_open_the_branch(server, branch, invitee):
    employee_client = server.create_client(await server.create_token(invitee["email"]))

    assert (await employee_client.get(f"/branches/{branch.id}/home")).is_success


async def test_added_employee_receives_an_invitation(server, invitee):
    assert await list_email_subjects(server, invitee["email"]) == ["Join Northside on Foyer"]


async def test_invitation_can_be_sent_again(server, client, invitee):
    get_body(await client.post(f"/employees/{invitee['id']}/invitation"))

    assert len(await list_email_subjects(server, invitee["email"])) == 2


async def test_employee_numbers_run_in_sequence(client, role):
    employees = [get_body(await add_employee(client, role)) for _ in range(2)]

    assert [employee["employee_number"] for employee in employees] == ["0001", "0002"]


async def test_colleague_from_another_branch_keeps_their_record(second_branch, client, role):
    colleague = await create_employee(second_branch, name="Jonas")

    employee = get_body(await add_employee(client, role, colleague.email))

    assert (employee["id"], employee["name"]) == (str(colleague.id), "Jonas")


async def test_adding_an_employee_twice_is_refused(client, role, coach):
    response = await add_employee(client, role, coach.email)

    assert get_error_code(response) == "employee_already_at_branch"


async def test_inviting_a_former_employee_is_refused(branch, client, role):
    former = await create_former_employee(branch)

    assert get_error_code(await add_employee(client, role, former.email)) == "employee_has_left"


async def test_employee_number_can_be_changed(client, coach):
    employee = get_body(await update_employee(client, coach.id, employee_number="T-17"))

    assert employee["employee_number"] == "T-17"


async def test_number_of_another_employee_is_refused(client, coach, invitee):
    response = await update_employee(client, coach.id, employee_number=invitee["employee_number"])

    assert get_error_code(response) == "employee_number_taken"


async def test_corrected_address_receives_the_invitation(server, client, invitee):
    email = generate_email()

    get_body(await update_employee(client, invitee["id"], email=email))

    assert len(await list_email_subjects(server, email)) == 1


async def test_mistyped_address_loses_its_access(server, client, invitee):
    get_body(await update_employee(client, invitee["id"], email=generate_email()))

    previous_user_client = server.create_client(await server.create_token(invitee["email"]))

    assert get_body(await previous_user_client.get("/account"))["memberships"] == []


async def test_address_of_another_employee_is_refused(client, invitee, coach):
    response = await update_employee(client, invitee["id"], email=coach.email)

    assert get_error_code(response) == "employee_email_taken"


async def test_assignment_replaces_the_roles_at_the_branch(client, role, coach):
    get_body(await assign_roles(client, coach, role))

    [employee_branch] = (await get_employee(client, coach.id))["branches"]
    assert employee_branch["role_ids"] == [str(role.id)]


async def test_assignment_grants_access_to_another_branch(second_branch, role, coach):
    get_body(await assign_roles(second_branch.owner.client, coach, role))

    assert (await second_branch.create_client(coach).get("/home")).is_success


async def test_removing_every_role_revokes_access_to_the_branch(second_branch, coach):
    await assign_role(second_branch, coach)

    get_body(await assign_roles(second_branch.owner.client, coach))

    response = await second_branch.create_client(coach).get("/home")
    assert get_error_code(response) == "branch_access_denied"


async def test_home_branch_keeps_a_role(client, coach):
    assert get_error_code(await assign_roles(client, coach)) == "home_branch_role_required"


async def test_employee_changes_their_own_name(branch, coach):
    get_body(await coach.client.put("/own-name", json={"name": "Jo"}))

    assert (await get_membership(branch, coach))["employee"]["name"] == "Jo"


async def test_invitation_follows_the_language_of_the_brand(server, branch, invitee):
    await server.update_row(branch.brand, language="zh-Hant")

    assert await list_email_subjects(server, invitee["email"]) == ["Northside 邀請你加入 Foyer"]
