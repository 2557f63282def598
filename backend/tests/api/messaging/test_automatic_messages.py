from uuid import uuid4

import pytest

from app.jobs.outbox import drain_outbox
from app.rules.permissions import Module
from dev.messaging import EMAIL_CREDENTIAL_REF
from tests.support.appointments import create_appointment
from tests.support.catalog import create_resource
from tests.support.messaging import (
    connect_channel,
    list_message_kinds,
    list_messages,
    move_appointment,
    opt_out_customer,
)
from tests.support.organization import disable_module
from tests.support.sales import create_paid_order
from tests.support.server import get_body, get_instant
from tests.support.statements import count_statements
from tests.support.visitors import VISITOR_PHONE


async def test_booking_is_confirmed_in_branch_time(server, channel, book_appointment):
    await book_appointment("10:00")

    await drain_outbox(server.runtime)

    assert [message.body for message in channel.sent_messages] == [
        "Hi Hana Sato, you’re booked at Northside Central:\n"
        "Tue 2 Mar, 10:00 · Personal training with Coach A"
    ]


async def test_booking_does_not_wait_for_the_channel(client, channel, book_appointment):
    get_body(await book_appointment("10:00"))

    [message] = await list_messages(client)
    assert (message["status"], channel.sent_messages) == ("queued", [])


async def test_branch_without_a_channel_adds_one_statement_to_a_booking(
    server, branch, book_appointment
):
    await connect_channel(branch, credential_ref=None)
    statement_count = await count_statements(server, book_appointment("10:00"))

    await disable_module(branch, Module.MESSAGING)

    assert await count_statements(server, book_appointment("14:00")) == statement_count - 1


async def test_move_names_the_new_time(client, book_appointment):
    appointment = get_body(await book_appointment("10:00"))

    await move_appointment(client, appointment, start_at=get_instant("15:00"))

    message, _ = await list_messages(client)
    assert "has changed to:\nTue 2 Mar, 15:00" in message["body"]


async def test_change_of_room_sends_nothing(branch, client, book_appointment):
    appointment = get_body(await book_appointment("10:00"))

    await move_appointment(client, appointment, resource_id=(await create_resource(branch)).id)

    assert await list_message_kinds(client) == ["booking"]


async def test_move_to_the_same_position_sends_nothing(client, book_appointment):
    appointment = get_body(await book_appointment("10:00"))

    await move_appointment(client, appointment)

    assert await list_message_kinds(client) == ["booking"]


async def test_restored_booking_is_confirmed_after_its_cancellation(branch, client):
    appointment = await create_appointment(branch)

    for action in ("cancel", "restore"):
        get_body(await client.post(f"/appointments/{appointment.id}/{action}"))

    assert await list_message_kinds(client) == ["booking", "cancellation"]


async def test_batch_copy_sends_a_customer_one_message(branch, client, customer):
    sources = [
        await create_appointment(branch, time, customer=customer) for time in ("10:00", "14:00")
    ]
    body = {
        "idempotency_key": uuid4(),
        "appointment_ids": [source.id for source in sources],
        "week_count": 4,
    }

    get_body(await client.post("/appointment-copies", json=body))

    [message] = await list_messages(client)
    assert message["body"].count("Personal training") == 8


async def test_name_typed_by_a_visitor_is_not_sent_to_the_matched_customer(
    server, client, customer, visitor
):
    await server.update_row(customer, phone=VISITOR_PHONE)

    get_body(await visitor.book_slot(name="Someone Else"))

    [message] = await list_messages(client)
    assert message["body"].startswith("Hi Hana Sato")


async def test_booking_in_the_past_sends_nothing(client, book_appointment):
    get_body(await book_appointment("10:00", "2027-03-01"))

    assert await list_messages(client) == []


@pytest.mark.parametrize("kind", ["booking", "move", "cancellation"])
async def test_each_kind_can_be_disabled(branch, client, book_appointment, kind):
    await connect_channel(branch, disabled_kinds=[kind])

    appointment = get_body(await book_appointment("10:00"))
    await move_appointment(client, appointment, start_at=get_instant("15:00"))
    await client.post(f"/appointments/{appointment['id']}/cancel")

    assert set(await list_message_kinds(client)) == {"booking", "move", "cancellation"} - {kind}


async def test_opted_out_customer_is_not_messaged(client, customer, book_appointment):
    await opt_out_customer(client, customer)

    get_body(await book_appointment("10:00"))

    assert await list_messages(client) == []


async def test_email_channel_omits_a_customer_without_email(branch, client, book_appointment):
    await connect_channel(branch, EMAIL_CREDENTIAL_REF)

    get_body(await book_appointment("10:00"))

    assert await list_messages(client) == []


@pytest.mark.parametrize("has_paid_order", [True, False])
async def test_deleting_a_customer_erases_their_messages(
    branch, client, customer, book_appointment, has_paid_order
):
    if has_paid_order:
        await create_paid_order(branch, customer)
    get_body(await book_appointment("10:00"))

    get_body(await client.delete(f"/customers/{customer.id}"))

    assert await list_messages(client) == []
