"""Events about the records of a brand reach all its branches."""

import pytest

from app.rules.permissions import Permission
from app.schemas.events import EventType
from tests.support.appointments import create_appointment
from tests.support.contracts import archive_template, create_template
from tests.support.customers import create_customer
from tests.support.imports import CUSTOMERS_SAMPLE, import_file
from tests.support.messaging import opt_out_customer
from tests.support.organization import assign_role, create_branch, create_employee
from tests.support.realtime import receive_message
from tests.support.sales import (
    check_out_visit,
    create_balance,
    create_program,
    refund_order,
    transfer_ticket,
    void_order,
)
from tests.support.sales_operations import adjust_balance
from tests.support.server import get_body

BALANCE_CHANGES = {
    "adjustment": lambda client, balance, _: adjust_balance(client, balance, 1),
    "transfer": lambda client, balance, recipient: transfer_ticket(client, balance.id, recipient),
    "void": lambda client, balance, _: void_order(client, balance.order_id),
    "refund": lambda client, balance, _: refund_order(client, balance.order_id, "100"),
}


@pytest.fixture
async def riverside(branch):
    return await create_branch(branch)


@pytest.fixture
async def riverside_manager(riverside):
    return await create_employee(riverside, Permission)


async def test_customer_change_names_the_receivers_branch(
    client, customer, riverside, riverside_manager, open_socket
):
    socket = await open_socket(riverside_manager)

    await opt_out_customer(client, customer)

    assert await receive_message(socket) == {
        "type": "customer.changed",
        "topic": "customers",
        "branch_id": str(riverside.id),
        "entity_id": str(customer.id),
    }


async def test_coach_receives_a_customer_change_at_each_of_their_branches(
    branch, client, coach, riverside, open_socket
):
    await assign_role(riverside, coach)
    socket = await open_socket(coach)

    await opt_out_customer(client, await create_customer(branch, coach_id=coach.id))

    branch_ids = {(await receive_message(socket))["branch_id"] for _ in range(2)}
    assert branch_ids == {str(branch.id), str(riverside.id)}


async def test_import_reaches_another_branch(client, riverside_manager, open_socket):
    socket = await open_socket(riverside_manager)

    await import_file(client, CUSTOMERS_SAMPLE)

    assert (await receive_message(socket))["type"] == "customer.changed"


async def test_product_change_reaches_another_branch(
    branch, client, riverside_manager, open_socket
):
    program = await create_program(branch)
    socket = await open_socket(riverside_manager)

    get_body(await client.delete(f"/products/{program.id}"))

    assert (await receive_message(socket))["type"] == "sales.changed"


async def test_product_sale_reaches_another_branch(branch, riverside_manager, open_socket):
    socket = await open_socket(riverside_manager)

    await create_balance(branch)

    assert (await receive_message(socket))["type"] == "sales.changed"


@pytest.mark.parametrize("change_name", BALANCE_CHANGES)
async def test_balance_change_reaches_another_branch(
    change_name, branch, client, customer, riverside_manager, open_socket
):
    balance = await create_balance(branch)
    socket = await open_socket(riverside_manager)

    get_body(await BALANCE_CHANGES[change_name](client, balance, customer))

    assert (await receive_message(socket))["type"] == "sales.changed"


async def test_cash_payment_of_a_visit_stays_at_its_branch(
    branch, client, riverside, riverside_manager, open_socket, commit_event
):
    socket = await open_socket(riverside_manager)

    get_body(await check_out_visit(client, await create_appointment(branch)))
    await commit_event(EventType.CATALOG_CHANGED, riverside)

    assert (await receive_message(socket))["type"] == "catalog.changed"


async def test_template_change_reaches_another_branch(
    branch, client, riverside_manager, open_socket
):
    template = await create_template(branch)
    socket = await open_socket(riverside_manager)

    await archive_template(client, template)

    assert (await receive_message(socket))["type"] == EventType.CONTRACT_CHANGED
