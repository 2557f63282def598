import asyncio
from itertools import cycle, islice

from tests.support.attendance import get_attendance, get_pay, lock_month, send_punch
from tests.support.server import get_body, get_error_code


async def test_punch_racing_with_the_lock_is_counted_or_refused(worker_clients, branch):
    punch_client, lock_client = worker_clients
    for month_number in range(1, 13):
        month = f"2026-{month_number:02d}"
        get_body(await send_punch(punch_client, "slot1", "09:00", f"{month}-10"))

        response, _ = await asyncio.gather(
            send_punch(punch_client, "slot2", "12:00", f"{month}-10"),
            lock_month(lock_client, month),
        )

        outcome = "stored" if response.is_success else get_error_code(response)
        worked_minutes = (await get_pay(branch.owner, month))["worked_minutes"]
        assert (outcome, worked_minutes) in {("stored", 180), ("month_locked", 0)}


async def test_simultaneous_duplicates_store_one_punch(worker_clients, branch):
    clients = islice(cycle(worker_clients), 10)

    await asyncio.gather(*(send_punch(client, "ot_start", "08:00") for client in clients))

    assert len((await get_attendance(branch.owner))["punches"]) == 1
