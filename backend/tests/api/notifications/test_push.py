from unittest.mock import AsyncMock

import pytest
from sqlmodel import select

from app.adapters.push import InvalidPushTokenError
from app.jobs.outbox import drain_outbox
from app.models.notifications import DeviceToken
from app.services.auth.sessions import SESSION_LIFETIME
from tests.support.notifications import list_notifications, register_device
from tests.support.server import get_body, get_error_code


@pytest.fixture
def book_and_deliver(server, book_appointment):
    """Book the coach, drain the outbox and return the tokens that were sent a push."""

    async def run_booking():
        get_body(await book_appointment("10:00"))
        await drain_outbox(server.runtime)
        return sorted(push.device_token for push in server.adapters.push_sender.sent_pushes)

    return run_booking


async def test_push_text_names_branch_customer_and_time(server, device_token, book_and_deliver):
    await book_and_deliver()

    [push] = server.adapters.push_sender.list_pushes(device_token)
    assert push.title == "New booking · Central"
    assert push.body == "Hana Sato · Personal training · Tue 2 Mar, 10:00"


async def test_push_data_refers_to_the_inbox_row(server, coach, device_token, book_and_deliver):
    await book_and_deliver()

    [push] = server.adapters.push_sender.list_pushes(device_token)
    [notification] = await list_notifications(server, coach)
    assert push.data == {key: notification[key] for key in ("id", "branch_id", "link")}


async def test_each_phone_of_the_user_gets_a_push(server, coach, device_token, book_and_deliver):
    second_token = await register_device(server, await server.create_token(coach.email))

    assert await book_and_deliver() == sorted([device_token, second_token])


async def test_repeated_registration_gets_one_push(server, coach, device_token, book_and_deliver):
    await register_device(server, coach.token, device_token)

    assert await book_and_deliver() == [device_token]


async def test_new_token_replaces_the_sessions_old_one(
    server, coach, device_token, book_and_deliver
):
    new_token = await register_device(server, coach.token)

    assert await book_and_deliver() == [new_token]


async def test_token_registered_by_another_user_gets_no_push(
    server, other_coach, device_token, book_and_deliver
):
    await register_device(server, other_coach.token, device_token)

    assert await book_and_deliver() == []


async def test_removed_token_gets_no_push(server, coach, device_token, book_and_deliver):
    await server.create_client(coach.token).delete("/device-token")

    assert await book_and_deliver() == []


async def test_expired_session_gets_no_push(server, coach, book_and_deliver):
    now = server.now
    server.set_time(now - SESSION_LIFETIME)
    await register_device(server, await server.create_token(coach.email))
    server.set_time(now)

    assert await book_and_deliver() == []


async def test_sign_out_drops_a_queued_push(server, coach, device_token, book_appointment):
    get_body(await book_appointment("10:00"))

    await server.create_client(coach.token).post("/auth/sign-out")
    await drain_outbox(server.runtime)

    assert server.adapters.push_sender.list_pushes(device_token) == []


async def test_token_that_the_gateway_rejects_is_deleted(server, device_token, book_and_deliver):
    server.adapters.push_sender.send = AsyncMock(side_effect=InvalidPushTokenError)

    await book_and_deliver()

    assert (
        await server.fetch_all(select(DeviceToken).where(DeviceToken.token == device_token)) == []
    )


@pytest.mark.parametrize("token", ["", "a\x00b", "x" * 1025], ids=["empty", "nul", "long"])
async def test_malformed_token_is_refused(server, coach, token):
    body = {"token": token, "platform": "android"}

    response = await server.create_client(coach.token).put("/device-token", json=body)

    assert get_error_code(response) == "invalid_input"


async def test_push_follows_the_language_of_the_account(
    server, coach, device_token, book_and_deliver
):
    client = server.create_client(await server.create_token(coach.email))
    get_body(await client.put("/account/language", json={"language": "zh-Hant"}))

    await book_and_deliver()

    [push] = server.adapters.push_sender.list_pushes(device_token)
    assert push.title == "新預約 · Central"
    assert push.body == "Hana Sato · Personal training · 3/2（二）10:00"
