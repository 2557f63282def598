import asyncio
import secrets
from contextlib import AsyncExitStack

import pytest

from dev.clock import TIME_HEADER
from tests.support.appointments import create_appointment
from tests.support.concurrency import count_status_codes
from tests.support.organization import create_employee
from tests.support.server import ApiClient
from tests.support.visitors import Visitor, list_stored_appointments, list_stored_customers


@pytest.fixture
async def visitors(worker_urls, server, branch, service):
    """Eight visitors with addresses of their own, alternating between the two workers."""
    async with AsyncExitStack() as stack:
        visitors = []
        for url in worker_urls * 4:
            address = f"2001:db8::{secrets.token_hex(2)}:{secrets.token_hex(2)}"
            headers = {TIME_HEADER: server.now.isoformat(), "X-Forwarded-For": address}
            client = await stack.enter_async_context(
                ApiClient(base_url=url, headers=headers, timeout=60)
            )
            visitors.append(Visitor(client, branch.row.booking_code, service))
        yield visitors


async def test_three_simultaneous_visitors_share_two_staff_members(visitors, coach, other_coach):
    responses = await asyncio.gather(
        *(
            visitor.book_slot(phone=f"090012345{index}")
            for index, visitor in enumerate(visitors[:3])
        )
    )

    outcomes = [
        response.json().get("staff_name") or response.json()["code"] for response in responses
    ]
    assert sorted(outcomes) == ["Coach A", "Coach B", "slot_unavailable"]


async def test_simultaneous_bookings_with_one_new_number_stop_at_the_limit(visitors, branch):
    staff = [await create_employee(branch) for _ in visitors]

    await asyncio.gather(
        *(
            visitor.book_slot(staff_id=member.id)
            for visitor, member in zip(visitors, staff, strict=True)
        )
    )

    assert len(await list_stored_customers(branch)) == 1
    assert len(await list_stored_appointments(branch)) == 3


async def test_one_of_ten_simultaneous_scans_checks_in(worker_clients, branch):
    body = {"code": (await create_appointment(branch, "08:30")).check_in_code}

    responses = await asyncio.gather(
        *(client.post("/check-ins", json=body) for client in worker_clients * 5)
    )

    assert count_status_codes(responses) == {200: 1, 409: 9}
