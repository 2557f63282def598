import asyncio

import pytest

from app.jobs.reminders import send_reminders
from app.rules.codes import format_code
from tests.support.messaging import (
    connect_channel,
    list_message_kinds,
    list_messages,
    move_appointment,
)
from tests.support.server import DEFAULT_DATE, get_body, get_instant

TOMORROW = "2027-03-03"


@pytest.fixture
async def appointment(book_appointment):
    return get_body(await book_appointment("10:00", TOMORROW))


async def run_job_at(server, time, date=DEFAULT_DATE):
    server.set_time(get_instant(time, date))
    await send_reminders(server.runtime)


async def count_reminders(client):
    return (await list_message_kinds(client)).count("reminder")


@pytest.mark.parametrize(("time", "expected_count"), [("09:59", 0), ("10:01", 1)])
async def test_reminder_is_due_24_hours_ahead(server, client, appointment, time, expected_count):
    await run_job_at(server, time)

    assert await count_reminders(client) == expected_count


async def test_reminder_holds_the_check_in_code(server, client, appointment):
    await run_job_at(server, "10:01")

    reminder, _ = await list_messages(client)
    assert format_code(appointment["check_in_code"]) in reminder["body"]


async def test_concurrent_and_later_runs_remind_once(server, client, appointment):
    await asyncio.gather(*(run_job_at(server, "10:01") for _ in range(4)))
    await run_job_at(server, "10:06")

    assert await count_reminders(client) == 1


async def test_moved_appointment_is_reminded_again(server, client, appointment):
    await run_job_at(server, "10:01")
    await move_appointment(client, appointment, start_at=get_instant("15:00", TOMORROW))

    await run_job_at(server, "15:01")

    assert await count_reminders(client) == 2


async def test_confirmation_within_24_hours_replaces_the_reminder(server, client, book_appointment):
    get_body(await book_appointment("15:00"))

    await run_job_at(server, "08:05")

    assert await list_message_kinds(client) == ["booking"]


async def test_cancelled_appointment_is_not_reminded(server, client, appointment):
    get_body(await client.post(f"/appointments/{appointment['id']}/cancel"))

    await run_job_at(server, "10:01")

    assert await count_reminders(client) == 0


async def test_reminders_can_be_disabled(server, branch, client, appointment):
    await connect_channel(branch, disabled_kinds=["reminder"])

    await run_job_at(server, "10:01")

    assert await count_reminders(client) == 0
