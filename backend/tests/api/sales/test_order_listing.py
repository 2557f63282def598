import pytest

from app.rules.default_roles import COACH_ROLE
from app.rules.permissions import Permission
from tests.support.customers import create_customer
from tests.support.organization import create_branch, create_employee
from tests.support.sales import create_paid_order, list_orders, pay_open_order, sell_product
from tests.support.server import get_body, get_instant


@pytest.fixture
async def later_order(server, branch, client, program, paid_order):
    """An open program order of another customer, from just after the next local midnight."""
    server.set_time(get_instant("00:00", "2027-03-03"))
    return get_body(await sell_product(client, await create_customer(branch), program, None))


async def list_order_ids(client, **params):
    return [order["id"] for order in await list_orders(client, **params)]


async def test_pages_run_from_newest_to_oldest(client, paid_order, later_order):
    first_page = get_body(await client.get("/orders", params={"limit": 1}))

    assert first_page["items"][0]["id"] == later_order["id"]
    assert await list_order_ids(client, cursor=first_page["next_cursor"]) == [paid_order["id"]]


@pytest.mark.parametrize("field", ["kind", "status", "tender", "customer_id", "staff_id"])
async def test_filter_keeps_only_matching_orders(client, paid_order, later_order, field):
    assert await list_order_ids(client, **{field: paid_order[field]}) == [paid_order["id"]]


async def test_date_range_ends_at_local_midnight(client, paid_order, later_order):
    assert await list_order_ids(client, last_date="2027-03-02") == [paid_order["id"]]


async def test_order_moves_to_the_date_of_its_payment(server, client, later_order):
    server.set_time(get_instant("09:00", "2027-03-05"))

    await pay_open_order(client, later_order)

    assert await list_order_ids(client, first_date="2027-03-05") == [later_order["id"]]


async def test_coach_with_checkout_sees_only_orders_of_own_customers(branch, paid_order):
    coach = await create_employee(branch, [*COACH_ROLE.permissions, Permission.ORDERS_CHECKOUT])
    own_order = await create_paid_order(branch, await create_customer(branch, coach_id=coach.id))

    assert await list_order_ids(coach.client) == [str(own_order.id)]


@pytest.fixture
async def other_branch_employee(branch):
    return await create_employee(await create_branch(branch))


async def list_staff_option_ids(client):
    return [option["id"] for option in get_body(await client.get("/order-staff"))]


async def test_staff_options_omit_an_employee_of_another_branch(client, other_branch_employee):
    assert str(other_branch_employee.id) not in await list_staff_option_ids(client)


async def test_staff_options_include_anyone_credited_with_an_order(
    server, branch, client, other_branch_employee
):
    await server.update_row(await create_paid_order(branch), staff_id=other_branch_employee.id)

    assert str(other_branch_employee.id) in await list_staff_option_ids(client)
