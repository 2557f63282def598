import pytest

from app.rules.permissions import Module
from tests.support.contracts import (
    archive_template,
    build_signature,
    create_template,
    list_stored_contracts,
)
from tests.support.organization import disable_module
from tests.support.sales import create_program, list_orders, pay_open_order, sell_product
from tests.support.server import get_body, get_error_code


@pytest.fixture
async def template(branch):
    return await create_template(branch, "{{name}} buys {{item}} for {{price}}.")


@pytest.fixture
async def program(branch, template):
    return await create_program(branch, contract_template_id=template.id)


@pytest.fixture
async def signature(client, customer, program):
    params = {"customer_id": customer.id, "product_id": program.id}
    return build_signature(get_body(await client.get("/checkout", params=params))["contract"])


async def test_sale_without_a_signature_is_refused_and_stores_no_order(client, customer, program):
    response = await sell_product(client, customer, program)

    assert get_error_code(response) == "contract_required"
    assert await list_orders(client) == []


async def test_signed_sale_stores_the_contract(branch, client, customer, program, signature):
    get_body(await sell_product(client, customer, program, signature=signature))

    [contract] = await list_stored_contracts(branch)
    assert contract.text == "Hana Sato buys 10 sessions for NT$3,000."


async def test_unsigned_open_order_needs_a_signature_to_be_paid(client, customer, program):
    order = get_body(await sell_product(client, customer, program, payment=None))

    assert get_error_code(await pay_open_order(client, order)) == "contract_required"


async def test_signed_open_order_is_paid_without_another_signature(
    client, customer, program, signature
):
    order = get_body(
        await sell_product(client, customer, program, payment=None, signature=signature)
    )

    assert get_body(await pay_open_order(client, order))["status"] == "paid"


async def test_disabled_module_waives_the_contract(branch, client, customer, program):
    await disable_module(branch, Module.CONTRACTS)

    assert get_body(await sell_product(client, customer, program))["status"] == "paid"


async def test_archiving_the_template_waives_the_contract(client, customer, program, template):
    await archive_template(client, template)

    assert get_body(await sell_product(client, customer, program))["status"] == "paid"
