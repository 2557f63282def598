"""A write for a customer, while another transaction deletes them or merges them away."""

import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import func, text
from sqlmodel import select

from app.models.appointments import Appointment
from app.models.balances import Balance
from app.schemas.customer_merges import CustomerMergeRequest
from app.services.auth.access import load_access_by_branch
from app.services.customers import deletion, merge
from tests.support import sales
from tests.support.appointments import build_booking_body, create_appointment
from tests.support.customers import create_customer
from tests.support.sales_operations import merge_customers
from tests.support.server import get_body, get_error_code, get_instant
from tests.support.visitors import VISITOR_PHONE, Visitor

LOCK_TIMEOUT_SECONDS = 10
BLOCKED_QUERY = text(
    "SELECT 1 FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


@pytest.fixture(params=["booking", "copy", "sale", "transfer"])
async def send_write(request, branch, customer, service, coach):
    """Send one kind of write for `customer` through the given client."""
    other_customer, program = await create_customer(branch), await sales.create_program(branch)
    booking_body = build_booking_body(customer, service, coach, get_instant("10:00"))
    match request.param:
        case "booking":
            return lambda client: client.post("/appointments", json=booking_body)
        case "copy":
            source = await create_appointment(branch, customer=customer)
            copy_body = {
                "idempotency_key": uuid4(),
                "appointment_ids": [source.id],
                "week_count": 1,
            }
            return lambda client: client.post("/appointment-copies", json=copy_body)
        case "sale":
            return lambda client: sales.sell_product(client, customer, program)
        case "transfer":
            ticket = await sales.create_balance(branch, other_customer)
            return lambda client: sales.transfer_ticket(client, ticket.id, customer)


@pytest.fixture(params=["deletion", "anonymization", "merge"])
async def send_during_removal(request, server, branch, customer):
    """Remove `customer`, and commit only once the given request is waiting for a lock."""
    kept_customer = await create_customer(branch)
    if request.param == "anonymization":
        await sales.create_paid_order(branch, customer)

    async def remove_customer(session):
        access = (await load_access_by_branch(session, branch.owner.id, server.now))[branch.id]
        if request.param == "merge":
            merge_request = CustomerMergeRequest(
                idempotency_key=uuid4(), customer_id=kept_customer.id, duplicate_id=customer.id
            )
            await merge.merge_customers(session, access, merge_request)
        else:
            await deletion.delete_customer(session, server.runtime.settings, access, customer.id)

    async def send_request(pending_request):
        async with server.begin_transaction() as session:
            await remove_customer(session)
            task = asyncio.create_task(pending_request)
            await wait_until_blocking(session)
        return await task

    return send_request


async def wait_until_blocking(session):
    async with asyncio.timeout(LOCK_TIMEOUT_SECONDS):
        while not (await session.exec(BLOCKED_QUERY)).first():
            continue


async def count_records(server, customer):
    counts = [
        await server.fetch_all(select(func.count()).where(model.customer_id == customer.id))
        for model in (Appointment, Balance)
    ]
    return sum(count for [count] in counts)


async def test_write_that_waits_for_a_removal_is_refused(client, send_write, send_during_removal):
    response = await send_during_removal(send_write(client))

    assert get_error_code(response) == "not_found"


async def test_visitor_is_not_matched_to_a_customer_being_removed(
    server, branch, customer, coach, service, send_during_removal
):
    await server.update_row(customer, phone=VISITOR_PHONE)
    visitor = Visitor(server.create_client(), branch.row.booking_code, service)

    get_body(await send_during_removal(visitor.book_slot()))

    statement = select(Appointment.customer_id).where(Appointment.staff_id == coach.id)
    [booked_customer_id] = await server.fetch_all(statement)
    assert booked_customer_id != customer.id


async def test_simultaneous_write_leaves_nothing_on_a_merged_duplicate(
    worker_clients, server, branch, customer, send_write
):
    kept_customer = await create_customer(branch)

    write_response, merge_response = await asyncio.gather(
        send_write(worker_clients[0]), merge_customers(worker_clients[1], kept_customer, customer)
    )

    get_body(merge_response)
    assert write_response.status_code in (200, 404)
    assert await count_records(server, customer) == 0


async def test_one_of_two_opposite_merges_succeeds(worker_clients, branch, customer):
    other_customer = await create_customer(branch)

    responses = await asyncio.gather(
        merge_customers(worker_clients[0], customer, other_customer),
        merge_customers(worker_clients[1], other_customer, customer),
    )

    assert sorted(response.status_code for response in responses) == [204, 404]
