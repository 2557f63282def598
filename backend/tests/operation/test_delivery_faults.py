"""The real SMTP, push and webhook adapters, against loopback servers that hang, refuse or fail."""

import asyncio
from dataclasses import replace
from functools import partial

import pytest

from app.adapters import email, push
from app.adapters.messaging import webhook
from app.adapters.messaging.provider import ConfiguredChannelProvider
from app.config import EmailCredential, WebhookCredential
from app.jobs.outbox import drain_outbox
from tests.api.notifications.conftest import empty_outbox  # noqa: F401  (an autouse fixture)
from tests.support.customers import create_customer
from tests.support.faults import reserve_closed_port, run_tcp_server
from tests.support.loopback import wait_until
from tests.support.messaging import connect_channel, list_messages
from tests.support.notifications import register_device
from tests.support.server import get_body
from tests.support.smtp import create_smtp_sender
from tests.support.webhooks import build_webhook_entry

CUSTOMER_EMAIL = "hana@example.com"
# Each failure quotes the customer, as real servers do.
SMTP_FAILURE = f"421 No service for {CUSTOMER_EMAIL}\r\n"
ERROR_BODY = f'{{"error": "No service for {CUSTOMER_EMAIL}"}}'
HTTP_FAILURE = f"HTTP/1.1 500 Error\r\nContent-Length: {len(ERROR_BODY)}\r\n\r\n{ERROR_BODY}"
SYSTEMS = ["smtp", "webhook", "push"]


async def send_no_reply(reader, _writer):
    await reader.read()


async def send_failure(system, reader, writer):
    if system == "smtp":
        writer.write(SMTP_FAILURE.encode())
    else:
        await reader.readline()
        writer.write(HTTP_FAILURE.encode())
    await reader.read()


@pytest.fixture
async def customer(branch):
    return await create_customer(branch, email=CUSTOMER_EMAIL)


@pytest.fixture
def connect_system(server, branch, coach, system):
    """Make each booking send something to `system`, at a loopback port."""

    async def connect_to_port(port):
        url = f"http://127.0.0.1:{port}"
        owner = {"organization_id": branch.brand.organization_id}
        credentials = {
            "smtp": EmailCredential(type="email", **owner),
            "webhook": WebhookCredential(**build_webhook_entry(url) | owner),
        }
        email_sender = create_smtp_sender(port, security="none")
        adapters = replace(
            server.adapters,
            push_sender=push.GorushPushSender(url, "app.foyer.mobile"),
            message_channels=ConfiguredChannelProvider(
                credentials, email_sender, server.adapters.clock
            ),
        )
        server.app.state.runtime = replace(server.runtime, adapters=adapters)
        if system == "push":
            await register_device(server, coach.token)
        else:
            get_body(await connect_channel(branch, system))

    return connect_to_port


@pytest.fixture(params=["hang", "refuse", "fail"])
async def faulty_system(request, system, connect_system, monkeypatch):
    match request.param:
        case "hang":
            for adapter_module in (email, push, webhook):
                monkeypatch.setattr(adapter_module, "SEND_TIMEOUT_SECONDS", 0.05)
            faulty_server = run_tcp_server(send_no_reply)
        case "refuse":
            faulty_server = reserve_closed_port()
        case "fail":
            faulty_server = run_tcp_server(partial(send_failure, system))
    async with faulty_server as port:
        await connect_system(port)
        yield


@pytest.mark.parametrize("system", SYSTEMS)
async def test_booking_completes_while_a_delivery_hangs(server, connect_system, book_appointment):
    writers = []

    async def hold_connection(reader, writer):
        writers.append(writer)
        await reader.read()

    async with run_tcp_server(hold_connection) as port:
        await connect_system(port)
        get_body(await book_appointment("10:00"))
        delivery_task = asyncio.create_task(drain_outbox(server.runtime))
        [writer] = await wait_until(lambda: writers)

        response = await book_appointment("14:00")
        was_delivery_pending = not delivery_task.done()
        writer.close()
        await delivery_task

    assert response.is_success
    assert was_delivery_pending


@pytest.mark.parametrize("system", ["smtp", "webhook"])
async def test_staff_see_the_confirmation_as_failed(
    server, client, faulty_system, book_appointment
):
    get_body(await book_appointment("10:00"))

    await drain_outbox(server.runtime)

    [message] = await list_messages(client)
    assert (message["status"], message["failure_reason"]) == ("failed", "unreachable")


@pytest.mark.parametrize("system", SYSTEMS)
async def test_failure_is_logged_without_the_customer(
    server, faulty_system, book_appointment, caplog
):
    get_body(await book_appointment("10:00"))

    await drain_outbox(server.runtime)

    [message] = [text for text in caplog.messages if text.startswith("delivery failed")]
    assert CUSTOMER_EMAIL not in message
