import asyncio

import pytest

from app.models.invoices import InvoiceCounter
from tests.support import sales
from tests.support.appointments import create_appointment
from tests.support.concurrency import count_status_codes, post_concurrently
from tests.support.customers import create_customer
from tests.support.server import get_body


@pytest.mark.parametrize("last_number", [0, 41])
async def test_10_simultaneous_payments_take_consecutive_numbers(
    worker_clients, server, branch, customer, last_number
):
    if last_number:
        await server.insert_row(
            InvoiceCounter(branch_id=branch.id, prefix="CEN", last_number=last_number)
        )
    program = await sales.create_program(branch)
    bodies = [sales.build_sale_body(customer, program, sales.CASH_WITH_INVOICE) for _ in range(10)]

    responses = await post_concurrently(worker_clients, "/checkout", bodies)

    numbers = sorted(get_body(response)["invoices"][0]["number"] for response in responses)
    assert numbers == [f"CEN-{last_number + offset:06d}" for offset in range(1, 11)]


async def test_simultaneous_retries_record_one_sale(worker_clients, branch, customer):
    body = sales.build_sale_body(customer, await sales.create_program(branch))

    responses = await post_concurrently(worker_clients, "/checkout", [body] * 6)

    assert len({get_body(response)["id"] for response in responses}) == 1


async def test_ticket_is_redeemed_only_if_its_checkout_succeeds(
    worker_clients, branch, client, customer
):
    ticket = await sales.create_balance(branch, customer)
    visit = await create_appointment(branch, customer=customer)
    payments = [sales.CASH, sales.build_prepaid_payment(ticket)]

    responses = await post_concurrently(
        worker_clients,
        "/checkout",
        [sales.build_visit_body(visit, payment) for payment in payments],
    )

    assert count_status_codes(responses) == {200: 1, 409: 1}
    assert await sales.get_uses_left(client, ticket) == (3 if responses[1].is_success else 4)


async def test_last_use_pays_one_of_two_open_orders(worker_clients, branch, client, customer):
    product = await sales.create_ticket_product(branch, use_count=1)
    ticket = await sales.create_balance(branch, customer, product)
    visits = [await create_appointment(branch, customer=customer) for _ in range(2)]
    orders = [get_body(await sales.check_out_visit(client, visit, None)) for visit in visits]
    payment = sales.build_prepaid_payment(ticket)

    await post_concurrently(
        worker_clients,
        "/checkout",
        [sales.build_open_order_body(order, payment) for order in orders],
    )

    stored_orders = await sales.list_orders(client, kind="appointment")
    assert sorted(order["status"] for order in stored_orders) == ["open", "paid"]
    assert await sales.get_uses_left(client, ticket) == 0


async def test_one_of_6_transfers_of_a_ticket_succeeds(worker_clients, branch):
    ticket, recipient = await sales.create_balance(branch), await create_customer(branch)

    responses = await asyncio.gather(
        *(sales.transfer_ticket(client, ticket.id, recipient) for client in worker_clients * 3)
    )

    assert count_status_codes(responses) == {200: 1, 409: 5}


async def test_simultaneous_refunds_stay_within_the_total_of_4000(worker_clients, branch):
    order = await sales.create_paid_order(branch)

    responses = await asyncio.gather(
        *(sales.refund_order(client, order.id, "1500") for client in worker_clients * 2)
    )

    assert count_status_codes(responses) == {200: 2, 422: 2}


async def test_either_the_redemption_or_the_void_of_its_ticket_succeeds(
    worker_clients, branch, customer
):
    ticket = await sales.create_balance(branch, customer)
    visit = await create_appointment(branch, customer=customer)

    responses = await asyncio.gather(
        sales.check_out_visit(worker_clients[0], visit, sales.build_prepaid_payment(ticket)),
        sales.void_order(worker_clients[1], ticket.order_id),
    )

    assert count_status_codes(responses) == {200: 1, 409: 1}


async def test_either_the_payment_or_the_cancellation_succeeds(worker_clients, branch):
    visit = await create_appointment(branch)

    responses = await asyncio.gather(
        sales.check_out_visit(worker_clients[0], visit),
        worker_clients[1].post(f"/appointments/{visit.id}/cancel"),
    )

    assert count_status_codes(responses) == {200: 1, 409: 1}
