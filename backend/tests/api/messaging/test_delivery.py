from unittest.mock import AsyncMock

import pytest
from sqlmodel import col, update

from app.adapters.messaging.channel import SENT
from app.jobs.outbox import drain_outbox
from app.models.messaging import Message
from app.rules.default_roles import COACH_ROLE, FRONT_DESK_ROLE
from app.rules.permissions import Permission
from app.services.outbox import MAX_ATTEMPT_COUNT
from dev.messaging import RecordingChannel
from tests.support.messaging import (
    REJECTED,
    UNREACHABLE,
    connect_channel,
    list_messages,
    move_appointment,
    opt_out_customer,
    send_message,
)
from tests.support.notifications import list_notification_kinds, retry_outbox
from tests.support.organization import create_employee
from tests.support.server import get_body, get_instant


@pytest.fixture
async def message(client, customer):
    return get_body(await send_message(client, customer))


async def get_outcome(client):
    [message] = await list_messages(client)
    return message["status"], message["failure_reason"], message["error_text"]


async def test_delivered_message_is_logged_as_sent(server, client, message):
    await drain_outbox(server.runtime)

    assert await get_outcome(client) == ("sent", None, "")


@pytest.mark.parametrize("result", [REJECTED, UNREACHABLE])
async def test_failure_is_logged_with_its_error_text(
    server, client, channel, customer, message, result
):
    channel.results_by_customer[customer.id] = result

    await drain_outbox(server.runtime)

    assert await get_outcome(client) == ("failed", result.failure_reason, result.error_text)


@pytest.mark.parametrize(("result", "expected_count"), [(UNREACHABLE, 1), (REJECTED, 0)])
async def test_only_an_unreachable_channel_is_retried_automatically(
    server, channel, customer, message, result, expected_count
):
    channel.results_by_customer[customer.id] = result
    await drain_outbox(server.runtime)
    channel.results_by_customer.clear()

    await retry_outbox(server)

    assert len(channel.sent_messages) == expected_count


@pytest.mark.parametrize("result", [REJECTED, UNREACHABLE])
async def test_repeated_manual_retry_sends_once(server, client, channel, customer, message, result):
    channel.results_by_customer[customer.id] = result
    await drain_outbox(server.runtime)
    channel.results_by_customer.clear()

    for _ in range(2):
        get_body(await client.post(f"/messages/{message['id']}/retry"))
    await retry_outbox(server)

    assert len(channel.sent_messages) == 1


@pytest.mark.parametrize(
    ("concurrent_change", "result", "expected_status"),
    [
        ({"manual_retry_count": 1}, REJECTED, "queued"),
        ({"manual_retry_count": 1}, SENT, "sent"),
        ({"status": "sent"}, REJECTED, "sent"),
    ],
    ids=["failure-after-retry", "success-after-retry", "failure-after-success"],
)
async def test_superseded_attempt_stores_only_a_success(
    server, client, customer, message, monkeypatch, concurrent_change, result, expected_status
):
    async def send_during_change(*_arguments):
        statement = update(Message).where(col(Message.customer_id) == customer.id)
        async with server.runtime.session_factory.begin() as session:
            await session.exec(statement.values(concurrent_change))
        return result

    monkeypatch.setattr(RecordingChannel, "send", send_during_change)

    await drain_outbox(server.runtime)

    [logged_message] = await list_messages(client)
    assert logged_message["status"] == expected_status


async def test_sender_is_notified_once_after_the_last_attempt(
    server, branch, channel, customer, message
):
    channel.results_by_customer[customer.id] = UNREACHABLE

    for _ in range(MAX_ATTEMPT_COUNT):
        await retry_outbox(server)

    assert await list_notification_kinds(server, branch.owner) == ["message_failed"]


@pytest.mark.parametrize(
    ("permissions", "expected_kinds"),
    [
        (FRONT_DESK_ROLE.permissions, ["message_failed"]),
        ([*COACH_ROLE.permissions, Permission.MESSAGES_SEND], []),
        ([Permission.CUSTOMERS_ALL], []),
    ],
    ids=["front-desk", "other-customers-only", "cannot-message"],
)
async def test_failed_automatic_message_notifies_those_who_can_open_it(
    server, branch, channel, customer, book_appointment, permissions, expected_kinds
):
    employee = await create_employee(branch, permissions)
    channel.results_by_customer[customer.id] = REJECTED
    await book_appointment("10:00")

    await drain_outbox(server.runtime)

    assert await list_notification_kinds(server, employee) == expected_kinds


async def test_opt_out_skips_a_queued_message(server, client, customer, message):
    await opt_out_customer(client, customer)

    await drain_outbox(server.runtime)

    assert await get_outcome(client) == ("skipped", "opted_out", "")


async def test_disconnecting_fails_a_queued_message(server, branch, client, message):
    await connect_channel(branch, credential_ref=None)

    await drain_outbox(server.runtime)

    assert await get_outcome(client) == ("failed", "no_channel", "")


async def test_unsent_confirmation_of_a_moved_booking_is_skipped(
    server, client, channel, book_appointment
):
    appointment = get_body(await book_appointment("10:00"))
    await move_appointment(client, appointment, start_at=get_instant("15:00"))

    await drain_outbox(server.runtime)

    assert [message.envelope.kind for message in channel.sent_messages] == ["move"]


async def test_exception_in_a_channel_is_logged_without_its_text(
    server, client, message, monkeypatch, caplog
):
    monkeypatch.setattr(RecordingChannel, "send", AsyncMock(side_effect=ValueError("whsec_abc")))

    await drain_outbox(server.runtime)

    assert await get_outcome(client) == ("failed", "unreachable", "ValueError")
    assert "whsec_abc" not in caplog.text
