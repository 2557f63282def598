from decimal import Decimal

import pytest

from app.rules.audit import AuditAction
from app.rules.default_roles import FRONT_DESK_ROLE
from app.rules.permissions import Module, Permission
from tests.support.organization import create_employee, disable_module
from tests.support.sales import (
    CASH,
    CASH_WITH_INVOICE,
    build_extra_line,
    build_open_order_body,
    build_sale_body,
    check_out_visit,
    list_audit_details,
    list_balances,
    list_orders,
    pay_open_order,
    sell_product,
)
from tests.support.server import get_body, get_error_code

TEN_PERCENT = {"kind": "percent", "value": "10"}


@pytest.fixture
async def front_desk_client(branch):
    return (await create_employee(branch, FRONT_DESK_ROLE.permissions)).client


@pytest.fixture
def check_out_with_discount(client, create_visit):
    """Check out items of 10.10 and 20.20, expecting a total of 0."""

    async def send_request(amount):
        return await check_out_visit(
            client,
            await create_visit(price=Decimal("10.10")),
            extra_lines=[build_extra_line("20.20")],
            discount={"kind": "amount", "value": amount},
            expected_total="0",
        )

    return send_request


async def test_program_sale_pays_grants_and_invoices_in_one_request(client, customer, program):
    order = get_body(await sell_product(client, customer, program, CASH_WITH_INVOICE))

    assert (order["status"], order["total"]) == ("paid", "3000.00")
    assert order["balance"]["uses_left"] == 10
    assert [invoice["number"] for invoice in order["invoices"]] == ["CEN-000001"]


async def test_retry_records_one_order_one_program_and_one_invoice(client, customer, program):
    body = build_sale_body(customer, program, CASH_WITH_INVOICE)
    first_order = get_body(await client.post("/checkout", json=body))

    assert get_body(await client.post("/checkout", json=body)) == first_order
    assert (len(await list_orders(client)), len(await list_balances(client))) == (1, 1)


async def test_retry_of_paying_an_open_order_returns_that_order(client, open_order):
    body = build_open_order_body(open_order)
    await client.post("/checkout", json=body)

    assert get_body(await client.post("/checkout", json=body))["id"] == open_order["id"]


async def test_second_checkout_of_an_appointment_is_refused(client, visit, paid_order):
    assert get_error_code(await check_out_visit(client, visit)) == "order_already_paid"


async def test_discount_may_equal_the_subtotal(check_out_with_discount):
    assert get_body(await check_out_with_discount("30.30"))["total"] == "0.00"


@pytest.mark.parametrize(
    ("amount", "expected_code"), [("30.31", "discount_above_subtotal"), ("-1", "invalid_input")]
)
async def test_discount_outside_the_subtotal_is_refused(
    check_out_with_discount, amount, expected_code
):
    assert get_error_code(await check_out_with_discount(amount)) == expected_code


async def test_discount_needs_its_permission(front_desk_client, visit):
    response = await check_out_visit(
        front_desk_client, visit, discount=TEN_PERCENT, expected_total="1080"
    )

    assert get_error_code(response) == "permission_denied"


async def test_front_desk_collects_a_discount_that_a_manager_saved(
    client, front_desk_client, visit
):
    response = await check_out_visit(
        client, visit, None, discount=TEN_PERCENT, expected_total="1080"
    )

    order = get_body(
        await pay_open_order(front_desk_client, get_body(response), discount=TEN_PERCENT)
    )

    assert (order["status"], order["total"]) == ("paid", "1080.00")


async def test_cash_above_the_total_gives_change(client, visit):
    order = get_body(await check_out_visit(client, visit, CASH | {"cash_received": "2000"}))

    assert order["change"] == "800.00"


async def test_cash_below_the_total_is_refused(client, visit):
    response = await check_out_visit(client, visit, CASH | {"cash_received": "1199.99"})

    assert get_error_code(response) == "cash_below_total"


async def test_repriced_product_is_refused(server, client, customer, program):
    await server.update_row(program, price=Decimal("3500.00"))

    assert get_error_code(await sell_product(client, customer, program)) == "price_changed"


async def test_extra_service_at_another_price_is_refused_with_its_price(client, visit, service):
    line = build_extra_line("1000", service_id=service.id)

    response = await check_out_visit(client, visit, extra_lines=[line], expected_total="2200")

    assert response.json()["params"] == {"service_id": str(service.id), "price": "1200.00"}


async def test_order_that_a_colleague_opened_is_not_overwritten(client, visit, open_order):
    assert get_error_code(await check_out_visit(client, visit)) == "order_changed"


async def test_order_that_a_colleague_saved_again_is_not_overwritten(client, open_order):
    get_body(await pay_open_order(client, open_order, payment=None))

    assert get_error_code(await pay_open_order(client, open_order)) == "order_changed"


async def test_open_order_grants_nothing(client, customer, program):
    get_body(await sell_product(client, customer, program, payment=None))

    assert await list_balances(client) == []


async def test_open_order_keeps_the_terms_that_were_ordered(server, client, customer, program):
    open_order = get_body(await sell_product(client, customer, program, payment=None))
    await server.update_row(program, price=Decimal("9000.00"), use_count=5)

    order = get_body(await pay_open_order(client, open_order))

    assert (order["total"], order["balance"]["uses_left"]) == ("3000.00", 10)


async def test_archived_product_is_not_sold(server, client, customer, program):
    await server.update_row(program, is_archived=True)

    assert get_error_code(await sell_product(client, customer, program)) == "product_archived"


async def test_refused_invoice_undoes_the_whole_sale(branch, client, customer, program):
    await disable_module(branch, Module.INVOICES)

    response = await sell_product(client, customer, program, CASH_WITH_INVOICE)

    assert get_error_code(response) == "module_disabled"
    assert (await list_orders(client), await list_balances(client)) == ([], [])


async def test_invoice_at_checkout_needs_its_permission(branch, visit):
    cashier = await create_employee(
        branch, [Permission.APPOINTMENTS_ALL, Permission.ORDERS_CHECKOUT]
    )

    response = await check_out_visit(cashier.client, visit, CASH_WITH_INVOICE)

    assert get_error_code(response) == "permission_denied"


async def test_request_with_two_targets_is_refused(client, visit, customer, program):
    response = await sell_product(client, customer, program, appointment_id=visit.id)

    assert get_error_code(response) == "invalid_input"


async def test_audit_entry_names_the_customer_by_id_only(branch, customer, paid_order):
    [details] = await list_audit_details(branch, AuditAction.ORDER_PAID)

    assert details["customer_id"] == str(customer.id)
    assert customer.name not in str(details)
