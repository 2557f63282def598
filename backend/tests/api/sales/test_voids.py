from decimal import Decimal

import pytest
from sqlalchemy.exc import IntegrityError

from app.rules.audit import AuditAction
from tests.support.customers import create_customer
from tests.support.sales import (
    CASH_WITH_INVOICE,
    build_prepaid_payment,
    check_out_visit,
    create_paid_order,
    get_revenue,
    get_uses_left,
    list_audit_details,
    refund_order,
    transfer_ticket,
    void_invoice,
    void_order,
)
from tests.support.server import get_body, get_error_code, get_instant


@pytest.fixture
async def order_of_800(client, create_visit, paid_order):
    """The day's second order, after one of 1200."""
    visit = await create_visit(price=Decimal("800.00"))
    return get_body(await check_out_visit(client, visit, CASH_WITH_INVOICE))


async def test_voided_order_is_excluded_from_the_revenue(client, order_of_800):
    await void_order(client, order_of_800["id"])

    assert await get_revenue(client) == "1200.00"


async def test_voided_invoice_stays_in_the_revenue(client, order_of_800):
    get_body(await void_invoice(client, order_of_800["invoices"][0]["id"]))

    assert await get_revenue(client) == "2000.00"


async def test_void_also_voids_the_invoice(client, paid_order):
    [invoice] = get_body(await void_order(client, paid_order["id"]))["invoices"]

    assert invoice["void_reason"] == "Mistake"


async def test_voiding_a_redemption_twice_restores_one_use(client, visit, ticket):
    order = get_body(await check_out_visit(client, visit, build_prepaid_payment(ticket)))

    await void_order(client, order["id"])
    await void_order(client, order["id"])

    assert await get_uses_left(client, ticket) == 4


async def test_void_removes_what_was_granted(client, ticket):
    await void_order(client, ticket.order_id)

    assert await get_uses_left(client, ticket) == 0


async def test_sale_of_a_used_ticket_is_not_voided(client, visit, ticket):
    await check_out_visit(client, visit, build_prepaid_payment(ticket))

    assert get_error_code(await void_order(client, ticket.order_id)) == "sold_balance_used"


async def test_sale_of_a_transferred_ticket_is_not_voided(branch, client, ticket):
    await transfer_ticket(client, ticket.id, await create_customer(branch))

    assert get_error_code(await void_order(client, ticket.order_id)) == "sold_balance_used"


async def test_order_is_not_voided_after_local_midnight(server, client, paid_order):
    server.set_time(get_instant("00:00", "2027-03-03"))

    assert get_error_code(await void_order(client, paid_order["id"])) == "void_period_ended"


async def test_open_order_is_voided_on_any_day(server, client, open_order):
    server.set_time(get_instant("09:00", "2027-03-09"))

    assert get_body(await void_order(client, open_order["id"]))["status"] == "void"


async def test_refunded_order_is_not_voided(client, paid_order):
    await refund_order(client, paid_order["id"], "100")

    assert get_error_code(await void_order(client, paid_order["id"])) == "order_refunded"


async def test_blank_reason_is_refused(client, paid_order):
    response = await client.post(f"/orders/{paid_order['id']}/void", json={"reason": " "})

    assert response.json()["params"] == {"field": "reason"}


async def test_void_is_audited_with_its_reason(branch, client, paid_order):
    await void_order(client, paid_order["id"])

    [details] = await list_audit_details(branch, AuditAction.ORDER_VOIDED)
    assert (details["total"], details["reason"]) == ("1200.00", "Mistake")


async def test_visit_is_paid_again_after_two_voids(client, visit):
    for _ in range(2):
        order = get_body(await check_out_visit(client, visit))
        get_body(await void_order(client, order["id"]))

    assert get_body(await check_out_visit(client, visit))["status"] == "paid"


async def test_database_refuses_a_second_order_of_a_paid_visit(server, branch, visit, paid_order):
    other_order = await create_paid_order(branch)

    with pytest.raises(IntegrityError, match="uq_orders_appointment_id_not_void"):
        await server.update_row(other_order, appointment_id=visit.id, status="open")
