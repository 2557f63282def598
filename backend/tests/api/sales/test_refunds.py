from uuid import uuid4

import pytest

from app.rules.audit import AuditAction
from tests.support.customers import create_customer
from tests.support.sales import (
    build_prepaid_payment,
    check_out_visit,
    get_order,
    get_revenue,
    get_uses_left,
    list_audit_details,
    refund_order,
    transfer_ticket,
)
from tests.support.server import get_body, get_error_code, get_instant


@pytest.fixture
async def redemption(client, visit, ticket):
    return get_body(await check_out_visit(client, visit, build_prepaid_payment(ticket)))


async def test_refunds_never_exceed_what_was_paid(client, paid_order):
    await refund_order(client, paid_order["id"], "700")

    response = await refund_order(client, paid_order["id"], "500.01")

    assert get_error_code(response) == "refund_above_limit"


async def test_refund_counts_on_its_own_date(server, client, paid_order):
    server.set_time(get_instant("09:00", "2027-03-05"))

    await refund_order(client, paid_order["id"], "500")

    revenues = [await get_revenue(client, date) for date in ("2027-03-02", "2027-03-05")]
    assert revenues == ["1200.00", "-500.00"]


async def test_retry_refunds_once(client, paid_order):
    key = uuid4()
    await refund_order(client, paid_order["id"], "500", idempotency_key=key)

    order = get_body(await refund_order(client, paid_order["id"], "500", idempotency_key=key))

    assert order["refunded_total"] == "500.00"


async def test_refund_that_changes_nothing_is_refused(client, paid_order):
    response = await refund_order(client, paid_order["id"], "0")

    assert get_error_code(response) == "refund_amount_required"


async def test_open_order_is_not_refunded(client, open_order):
    assert get_error_code(await refund_order(client, open_order["id"], "1")) == "order_not_paid"


async def test_money_is_not_refunded_as_a_ticket(client, paid_order):
    response = await refund_order(client, paid_order["id"], "1", tender="ticket")

    assert response.json()["params"] == {"field": "tender"}


async def test_quote_proposes_the_unused_share(client, ticket, redemption):
    quote = (await get_order(client, ticket.order_id))["refund_quote"]

    assert quote == {"proposed_amount": "3000.00", "max_amount": "4000.00"}


async def test_transferred_uses_are_not_refundable(branch, client, ticket, redemption):
    await transfer_ticket(client, ticket.id, await create_customer(branch))

    quote = (await get_order(client, ticket.order_id))["refund_quote"]

    assert quote == {"proposed_amount": "0.00", "max_amount": "1000.00"}


async def test_refund_of_a_sale_removes_the_remaining_uses(client, ticket, redemption):
    await refund_order(client, ticket.order_id, "3000")

    assert await get_uses_left(client, ticket) == 0


async def test_refunding_a_redemption_twice_restores_one_use(client, ticket, redemption):
    await refund_order(client, redemption["id"], "0", tender="ticket")
    await refund_order(client, redemption["id"], "0", tender="ticket")

    assert await get_uses_left(client, ticket) == 4


async def test_refund_of_a_redemption_pays_nothing(client, redemption):
    response = await refund_order(client, redemption["id"], "1200")

    assert get_error_code(response) == "refund_above_limit"


async def test_refund_is_audited_with_its_reason(branch, client, paid_order):
    await refund_order(client, paid_order["id"], "500")

    [details] = await list_audit_details(branch, AuditAction.ORDER_REFUNDED)
    assert (details["amount"], details["reason"]) == ("500.00", "Injury")
