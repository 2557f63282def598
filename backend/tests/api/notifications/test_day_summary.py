import asyncio

import pytest

from app.factory import create_app
from app.rules.default_roles import MANAGER_ROLE
from app.rules.permissions import Module
from app.services.notifications.day_summary import list_due_summaries, send_day_summary
from tests.support.appointments import create_appointment
from tests.support.loopback import serve_app, wait_until
from tests.support.notifications import list_notification_kinds, list_notifications
from tests.support.organization import create_employee, create_organization, disable_module
from tests.support.server import DEFAULT_DATE, get_instant


@pytest.fixture
async def manager(branch):
    return await create_employee(branch, MANAGER_ROLE.permissions, MANAGER_ROLE.report_groups)


@pytest.fixture
async def appointment(branch, coach):
    return await create_appointment(branch, staff=coach)


async def send_due_summary(branch, time, date=DEFAULT_DATE):
    """Run the job's steps for `branch` alone, and skip the branches of other tests."""
    async with branch.server.begin_transaction() as session:
        for context, local_date in await list_due_summaries(session, get_instant(time, date)):
            if context.branch_id == branch.id:
                await send_day_summary(session, context, local_date)


async def test_summary_counts_the_days_appointments_by_status(server, branch, manager):
    for status in ("completed", "booked", "checked_in", "no_show"):
        await create_appointment(branch, status=status)
    await create_appointment(branch, date="2027-03-03", status="cancelled")

    await send_due_summary(branch, "18:00")

    [notification] = await list_notifications(server, manager)
    assert notification["params"] == {
        "date": "2027-03-02",
        "completed_count": 1,
        "open_count": 2,
        "no_show_count": 1,
        "cancelled_count": 0,
    }


async def test_coach_gets_no_summary(server, branch, coach, appointment):
    await send_due_summary(branch, "18:00")

    assert await list_notifications(server, coach) == []


async def test_day_without_appointments_has_no_summary(server, branch, manager):
    await send_due_summary(branch, "18:00")

    assert await list_notifications(server, manager) == []


async def test_disabled_module_sends_no_summary(server, branch, manager, appointment):
    await disable_module(branch, Module.APPOINTMENTS)

    await send_due_summary(branch, "18:00")

    assert await list_notifications(server, manager) == []


async def test_concurrent_workers_send_one_summary(server, branch, manager, appointment):
    await asyncio.gather(*(send_due_summary(branch, "18:00") for _ in range(4)))

    assert await list_notification_kinds(server, manager) == ["day_summary"]


async def test_next_day_has_its_own_summary(server, branch, manager, appointment):
    await create_appointment(branch, date="2027-03-03")

    await send_due_summary(branch, "18:00")
    await send_due_summary(branch, "18:00", "2027-03-03")

    assert await list_notification_kinds(server, manager) == ["day_summary", "day_summary"]


async def test_running_worker_sends_the_summary_in_the_branchs_zone(server):
    branch = await create_organization(server, "America/New_York")
    await create_appointment(branch)
    server.set_time(get_instant("18:05", timezone="America/New_York"))

    async with serve_app(create_app(server.runtime.settings, server.adapters)):
        kinds = await wait_until(lambda: list_notification_kinds(server, branch.owner))

    assert kinds == ["day_summary"]
