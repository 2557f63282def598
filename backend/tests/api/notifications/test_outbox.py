import asyncio
from unittest.mock import AsyncMock

import pytest

from app.adapters.push import PushDeliveryError
from app.jobs.outbox import drain_outbox
from app.services import outbox
from tests.support.loopback import serve_app, wait_until
from tests.support.notifications import list_notification_kinds, register_device, retry_outbox
from tests.support.realtime import open_event_socket

pytestmark = pytest.mark.usefixtures("queued_push")


@pytest.fixture
async def queued_push(device_token, book_appointment):
    await book_appointment("10:00")


@pytest.fixture
def send_push(server):
    server.adapters.push_sender.send = AsyncMock()
    return server.adapters.push_sender.send


async def wait_forever(*_arguments):
    await asyncio.Event().wait()


@pytest.fixture
async def hanging_delivery(server, queued_push, send_push):
    send_push.side_effect = wait_forever
    task = asyncio.create_task(drain_outbox(server.runtime))
    await wait_until(lambda: send_push.call_count)
    yield task
    task.cancel()


async def test_delivered_push_is_not_sent_again(server, send_push):
    await drain_outbox(server.runtime)
    await retry_outbox(server)

    assert send_push.call_count == 1


async def test_failed_push_waits_for_its_retry_delay(server, send_push):
    send_push.side_effect = PushDeliveryError

    await drain_outbox(server.runtime)
    await drain_outbox(server.runtime)

    assert send_push.call_count == 1


async def test_failing_push_is_retried_up_to_the_attempt_limit(server, send_push):
    send_push.side_effect = PushDeliveryError

    for _ in range(outbox.MAX_ATTEMPT_COUNT + 2):
        await retry_outbox(server)

    assert send_push.call_count == outbox.MAX_ATTEMPT_COUNT


async def test_notification_is_stored_when_its_push_fails(server, coach, send_push):
    send_push.side_effect = PushDeliveryError

    await drain_outbox(server.runtime)

    assert await list_notification_kinds(server, coach) == ["appointment_booked"]


async def test_concurrent_runs_send_each_push_once(server, coach, book_appointment):
    for _ in range(outbox.BATCH_SIZE):
        await register_device(server, await server.create_token(coach.email))
    booking_times = ["13:00", "14:00", "15:00", "16:00", "17:00"]
    for time in booking_times:
        await book_appointment(time)

    await asyncio.gather(*(drain_outbox(server.runtime) for _ in range(4)))

    expected_count = 1 + len(booking_times) * (outbox.BATCH_SIZE + 1)
    assert len(server.adapters.push_sender.sent_pushes) == expected_count


async def test_hanging_gateway_holds_no_database_connection(server, hanging_delivery):
    assert server.runtime.engine.pool.checkedout() == 0


async def test_booking_completes_while_the_gateway_hangs(book_appointment, hanging_delivery):
    response = await book_appointment("14:00")

    assert response.is_success
    assert not hanging_delivery.done()


async def test_push_interrupted_by_a_shutdown_is_retried(server, send_push, hanging_delivery):
    hanging_delivery.cancel()
    send_push.side_effect = None

    await retry_outbox(server)

    assert send_push.call_count == 2


async def test_starting_worker_sends_what_was_queued_before(server, send_push):
    async with serve_app(server.app):
        assert await wait_until(lambda: send_push.call_count) == 1


async def test_running_worker_sends_before_its_next_poll(
    server, coach, book_appointment, send_push
):
    # The socket's `ready` message shows that the worker's listener has connected.
    async with serve_app(server.app) as url, open_event_socket(url, coach.token, server.now):
        await wait_until(lambda: send_push.call_count == 1)

        await book_appointment("14:00")

        assert await wait_until(lambda: send_push.call_count == 2)
