import pytest

from app.rules.permissions import Permission
from tests.support.attendance import MARCH, save_salary
from tests.support.organization import create_employee
from tests.support.sales import create_paid_order
from tests.support.server import get_body, get_instant


@pytest.fixture
async def auditor(branch):
    return await create_employee(branch, [Permission.AUDIT_LOG_VIEW])


async def list_entries(client, **params):
    return get_body(await client.get("/audit-log", params=params))["items"]


async def rename_self(actor, name):
    get_body(await actor.client.put("/own-name", json={"name": name}))


async def test_entries_are_paged_newest_first(client, coach):
    for name in ("First", "Second", "Third"):
        await rename_self(coach, name)
    first_page = get_body(await client.get("/audit-log", params={"limit": 2}))

    [entry] = await list_entries(client, cursor=first_page["next_cursor"])

    assert entry["details"]["after"] == {"name": "First"}


async def test_filter_by_actor(branch, client, coach):
    await rename_self(branch.owner, "Alex")
    await rename_self(coach, "Jo")

    entries = await list_entries(client, actor_id=coach.id)

    assert [entry["actor_name"] for entry in entries] == ["Jo"]


async def test_filter_by_action(client, coach):
    await rename_self(coach, "Jo")
    get_body(await save_salary(client, coach, MARCH))

    entries = await list_entries(client, actions=["pay_terms_saved"])

    assert [entry["action"] for entry in entries] == ["pay_terms_saved"]


async def test_filter_by_local_date(server, client, coach):
    await rename_self(coach, "Tuesday")
    server.set_time(get_instant("00:00", "2027-03-03"))
    await rename_self(coach, "Wednesday")

    [entry] = await list_entries(client, first_date="2027-03-03", last_date="2027-03-03")

    assert entry["details"]["after"] == {"name": "Wednesday"}


async def test_actors_are_those_with_entries(client, coach, other_coach):
    await rename_self(coach, "Jo")

    actors = get_body(await client.get("/audit-log/actors"))

    assert [actor["name"] for actor in actors] == ["Jo"]


async def test_entries_of_another_branch_are_left_out(client, second_branch):
    await rename_self(second_branch.owner, "Alex")

    assert await list_entries(client) == []


async def test_salary_permission_shows_pay(client, coach):
    get_body(await save_salary(client, coach, MARCH))

    [entry] = await list_entries(client)

    assert entry["details"]["pay"]["monthly_salary"] == "40000.00"


async def test_pay_is_stripped_without_the_salary_permission(client, coach, auditor):
    get_body(await save_salary(client, coach, MARCH))

    [entry] = await list_entries(auditor.client)

    assert "pay" not in entry["details"]


async def test_pay_is_stripped_after_a_change_of_home_branch(
    server, client, coach, admin, second_branch
):
    get_body(await save_salary(client, coach, MARCH))
    await server.update_row(coach.employee, home_branch_id=second_branch.id)

    [entry] = await list_entries(admin.client)

    assert "pay" not in entry["details"]


async def test_sale_names_its_customer(branch, client, customer):
    await create_paid_order(branch, customer)

    [entry] = await list_entries(client, actions=["order_paid"])

    assert entry["details"]["customer_name"] == customer.name


async def test_customer_outside_the_readers_scope_is_not_named(branch, auditor, customer):
    await create_paid_order(branch, customer)

    [entry] = await list_entries(auditor.client, actions=["order_paid"])

    assert "customer_name" not in entry["details"]
