from datetime import timedelta

import pytest
from sqlmodel import select

from app.jobs.outbox import drain_outbox
from app.jobs.retention import prune_expired_rows
from app.models.auth import SignInCode, UserSession
from app.models.outbox import OutboxEntry
from app.models.request_tracking import IdempotencyKey, RateLimitCounter
from app.services import retention
from tests.support.attendance import build_clock_body, get_attendance, send_punch
from tests.support.messaging import create_reachable_customer, send_message
from tests.support.notifications import create_notification, list_notifications, register_device
from tests.support.server import generate_email, get_body


async def prune_after(server, duration):
    server.set_time(server.now + duration)
    await prune_expired_rows(server.runtime)


async def count_rows(server, condition):
    return len(await server.fetch_all(select(1).where(condition)))


@pytest.fixture
async def code_email(server):
    """An address that has just requested a sign-in code."""
    email = generate_email()
    get_body(await server.create_client().post("/auth/request-code", json={"email": email}))
    return email


@pytest.mark.parametrize(("minutes", "expected_count"), [(9, 1), (10, 0)])
async def test_code_is_kept_until_it_expires(server, code_email, minutes, expected_count):
    await prune_after(server, timedelta(minutes=minutes))

    assert await count_rows(server, SignInCode.email == code_email) == expected_count


@pytest.mark.parametrize(("minutes", "expected_count"), [(14, 1), (15, 0)])
async def test_rate_limit_counter_is_kept_for_its_window(
    server, code_email, minutes, expected_count
):
    await prune_after(server, timedelta(minutes=minutes))

    assert await count_rows(server, RateLimitCounter.key.endswith(code_email)) == expected_count


@pytest.mark.parametrize(("days", "expected_count"), [(179, 1), (180, 0)])
async def test_session_is_kept_until_it_expires(server, coach, days, expected_count):
    await register_device(server, coach.token)

    await prune_after(server, timedelta(days=days))

    assert await count_rows(server, UserSession.user_id == coach.employee.user_id) == expected_count


@pytest.mark.parametrize(("days", "expected_count"), [(179, 1), (180, 0)])
async def test_idempotency_key_is_kept_for_180_days(server, coach, days, expected_count):
    get_body(await send_punch(coach.client, "slot1", "08:00"))

    await prune_after(server, timedelta(days=days))

    assert await count_rows(server, IdempotencyKey.scope_id == coach.id) == expected_count


@pytest.mark.parametrize("days", [60, 365])
async def test_punch_sent_again_after_pruning_is_stored_once(server, branch, coach, days):
    body = build_clock_body("slot1", "08:00")
    get_body(await coach.client.post("/clock/punches", json=body))
    await prune_after(server, timedelta(days=days))
    coach.token = await server.create_token(coach.email)
    coach.client = branch.create_client(coach)

    get_body(await coach.client.post("/clock/punches", json=body))

    assert len((await get_attendance(coach))["punches"]) == 1


async def test_old_notifications_are_deleted_beyond_one_batch(server, branch, monkeypatch):
    await prune_expired_rows(server.runtime)
    monkeypatch.setattr(retention, "BATCH_SIZE", 2)
    for _ in range(5):
        await create_notification(branch, created_at=server.now - timedelta(days=180))
    recent = await create_notification(branch, created_at=server.now - timedelta(days=179))

    await prune_expired_rows(server.runtime)

    assert [row["id"] for row in await list_notifications(server, branch.owner)] == [str(recent.id)]


async def test_sent_outbox_entry_is_deleted(server, branch, client):
    message = get_body(await send_message(client, await create_reachable_customer(branch)))
    is_entry = OutboxEntry.payload["message_id"].astext == message["id"]
    assert await count_rows(server, is_entry) == 1

    await drain_outbox(server.runtime)

    assert await count_rows(server, is_entry) == 0
