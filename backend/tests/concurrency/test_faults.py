"""A fault interrupts a stream of checkouts, punches and messages, and the clients retry."""

import asyncio
from contextlib import AsyncExitStack, suppress
from http import HTTPStatus
from itertools import cycle
from uuid import uuid4

import httpx
import pytest
from sqlmodel import column, func, select, table, update
from websockets import CloseCode, ConnectionClosed

from app.database import POOL_SIZE
from app.models.attendance import Punch
from app.models.invoices import Invoice
from app.models.messaging import Message
from app.models.orders import Order
from app.models.outbox import OutboxEntry
from app.services.channels import LISTENER_NAME, Channel, notify_channel
from tests.api.notifications.conftest import empty_outbox  # noqa: F401  (an autouse fixture)
from tests.support import sales
from tests.support.attendance import build_clock_body, send_punch
from tests.support.faults import run_response_dropping_proxy, terminate_connections
from tests.support.loopback import wait_until
from tests.support.messaging import create_reachable_customer
from tests.support.realtime import open_event_socket, receive_message, wait_for_close_code
from tests.support.server import get_body
from tests.support.workers import create_owner_client, run_worker

COUNT_PER_KIND = 12
CONCURRENT_REQUEST_COUNT = 6
FAULT_REQUEST_INDEX = 15
LISTENERS_QUERY = (
    select(column("pid"))
    .select_from(table("pg_stat_activity"))
    .where(
        column("datname") == func.current_database(),
        column("application_name") == LISTENER_NAME,
        column("query").contains(Channel.OUTBOX.value),
    )
)
EXPECTED_STATE = {
    "order_count": COUNT_PER_KIND,
    "punch_count": COUNT_PER_KIND,
    "invoice_numbers": list(range(1, COUNT_PER_KIND + 1)),
    "message_statuses": ["sent"] * COUNT_PER_KIND,
}


@pytest.fixture
async def requests(branch):
    customer = await create_reachable_customer(branch)
    program = await sales.create_program(branch)
    return [
        request
        for day in range(1, COUNT_PER_KIND + 1)
        for request in [
            ("/checkout", sales.build_sale_body(customer, program, sales.CASH_WITH_INVOICE)),
            ("/clock/punches", build_clock_body("slot1", "09:00", f"2027-02-{day:02d}")),
            ("/messages", {"idempotency_key": uuid4(), "customer_id": customer.id, "body": "Hi"}),
        ]
    ]


@pytest.fixture
async def extra_worker(database_url):
    """A third worker, which the test may kill."""
    with run_worker(database_url) as worker:
        yield worker


@pytest.fixture
async def open_socket(server, branch, worker_urls):
    async with AsyncExitStack() as stack:
        yield lambda: stack.enter_async_context(
            open_event_socket(worker_urls[1], branch.owner.token, server.now)
        )


@pytest.fixture
def disconnect_database(server, database_url):
    async def terminate_and_reset_own_pool():
        await terminate_connections(database_url)
        await server.runtime.engine.dispose()

    return terminate_and_reset_own_pool


async def send_with_retries(clients, path, body):
    """Try `clients` in turn until one is answered. Return the number of failed attempts."""
    for failure_count, client in zip(range(20), cycle(clients)):
        with suppress(httpx.TransportError):
            response = await client.post(path, json=body)
            if response.status_code != HTTPStatus.SERVICE_UNAVAILABLE:
                get_body(response)
                return failure_count
    raise AssertionError(f"every attempt at path={path} failed")


async def send_stream(clients, requests, inject_fault=None):
    """Call `inject_fault` while requests are in flight. Return the number of failed attempts."""
    semaphore = asyncio.Semaphore(CONCURRENT_REQUEST_COUNT)

    async def send_request(index):
        async with semaphore:
            if inject_fault and index == FAULT_REQUEST_INDEX:
                await inject_fault()
            return await send_with_retries(clients, *requests[index])

    return sum(await asyncio.gather(*map(send_request, range(len(requests)))))


async def wait_for_empty_outbox(server):
    """The workers deliver the entries. This only skips the retry delay of an interrupted one."""

    async def wake_workers():
        await asyncio.sleep(0.1)
        async with server.begin_transaction() as session:
            result = await session.exec(update(OutboxEntry).values(next_attempt_at=func.now()))
            await notify_channel(session, Channel.OUTBOX)
        return result.rowcount == 0

    await wait_until(wake_workers)


async def load_final_state(branch):
    async def fetch_values(column):
        statement = select(column).where(column.class_.branch_id == branch.id)
        return sorted(await branch.server.fetch_all(statement))

    await wait_for_empty_outbox(branch.server)
    return {
        "order_count": len(await fetch_values(Order.id)),
        "punch_count": len(await fetch_values(Punch.id)),
        "invoice_numbers": await fetch_values(Invoice.sequence_number),
        "message_statuses": await fetch_values(Message.status),
    }


async def wait_for_recovery(server, worker_clients):
    """Wait until no worker holds a dead connection and each has a new listener."""
    # A pool hands out its connections in rotation.
    for client in worker_clients * POOL_SIZE:
        await client.get(client.base_url.join("/health"))

    async def has_every_listener():
        return len(await server.fetch_all(LISTENERS_QUERY)) == len(worker_clients)

    await wait_until(has_every_listener)


async def resume_socket(socket, open_new_socket):
    """Do as the app does: wait for `ready`, and reconnect if the server closes the socket."""
    try:
        while await receive_message(socket) != {"type": "ready"}:
            pass
    except ConnectionClosed:
        return await open_new_socket()
    return socket


async def test_killed_worker_loses_and_repeats_nothing(
    extra_worker, worker_clients, branch, requests
):
    async def kill_worker():
        extra_worker.process.kill()

    async with create_owner_client(extra_worker.url, branch) as client:
        failure_count = await send_stream([client, worker_clients[0]], requests, kill_worker)

    assert failure_count > 0
    assert await load_final_state(branch) == EXPECTED_STATE


async def test_dropped_responses_repeat_nothing(worker_urls, worker_clients, branch, requests):
    async with (
        run_response_dropping_proxy(worker_urls[0]) as proxy_url,
        create_owner_client(proxy_url, branch) as client,
    ):
        failure_count = await send_stream([client, worker_clients[1]], requests)

    assert failure_count == len(requests)
    assert await load_final_state(branch) == EXPECTED_STATE


async def test_database_disconnect_loses_and_repeats_nothing(
    server, worker_clients, branch, requests, disconnect_database
):
    failure_count = await send_stream(worker_clients, requests, disconnect_database)
    await wait_for_recovery(server, worker_clients)

    assert failure_count > 0
    assert await load_final_state(branch) == EXPECTED_STATE


async def test_socket_resumes_after_a_database_disconnect(
    server, worker_clients, open_socket, disconnect_database
):
    socket = await open_socket()
    await disconnect_database()
    await wait_for_recovery(server, worker_clients)
    socket = await resume_socket(socket, open_socket)

    get_body(await send_punch(worker_clients[0], "slot1", "08:00"))

    assert (await receive_message(socket))["type"] == "punch.changed"


async def test_socket_resumes_on_another_worker_after_its_worker_is_killed(
    server, branch, extra_worker, worker_clients, open_socket
):
    async with open_event_socket(extra_worker.url, branch.owner.token, server.now) as socket:
        extra_worker.process.kill()
        # The app reconnects after every close code but 4401 and 4403.
        assert await wait_for_close_code(socket) == CloseCode.ABNORMAL_CLOSURE
    resumed_socket = await open_socket()

    get_body(await send_punch(worker_clients[0], "slot1", "08:00"))

    assert (await receive_message(resumed_socket))["type"] == "punch.changed"
