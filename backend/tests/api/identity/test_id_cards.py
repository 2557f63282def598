from app.rules.permissions import EmployeeStatus
from tests.support.organization import assign_role, create_branch, create_employee
from tests.support.server import get_body


async def get_card(client, employee):
    return get_body(await client.get(f"/employees/{employee.id}/id-card"))


async def test_card_of_a_colleague_from_another_branch_names_their_home_branch(branch, coach):
    colleague = await create_employee(await create_branch(branch))

    assert (await get_card(coach.client, colleague))["branch"]["name"] == "Riverside"


async def test_card_names_the_current_branch_where_its_holder_has_a_role(branch, client):
    colleague = await create_employee(await create_branch(branch))
    await assign_role(branch, colleague)

    assert (await get_card(client, colleague))["branch"]["name"] == "Central"


async def test_card_reports_that_its_holder_left(branch, client):
    former_employee = await create_employee(branch, status=EmployeeStatus.LEFT)

    assert (await get_card(client, former_employee))["status"] == "left"
