import pytest

from tests.support.appointments import create_appointment
from tests.support.catalog import create_resource, create_service
from tests.support.server import get_body, get_error_code, get_instant


@pytest.fixture
async def appointment(branch, coach):
    return await create_appointment(branch, "10:00", staff=coach)


async def send_action(client, appointment, action):
    return await client.post(f"/appointments/{appointment.id}/{action}")


@pytest.mark.parametrize("action", ["cancel", "no-show"])
async def test_released_time_can_be_booked(server, client, appointment, book_appointment, action):
    server.set_time(get_instant("10:10"))

    get_body(await send_action(client, appointment, action))

    assert (await book_appointment("10:00")).is_success


@pytest.mark.parametrize("action", ["no-show", "complete"])
async def test_outcome_before_the_start_is_refused(client, appointment, action):
    response = await send_action(client, appointment, action)

    assert get_error_code(response) == "appointment_not_started"


async def test_started_appointment_can_be_completed(server, client, appointment):
    server.set_time(get_instant("10:00"))

    assert get_body(await send_action(client, appointment, "complete"))["status"] == "completed"


async def test_cancellation_can_be_undone(client, appointment):
    await send_action(client, appointment, "cancel")

    assert get_body(await send_action(client, appointment, "restore"))["status"] == "booked"


async def test_restore_is_refused_once_the_time_is_taken(client, appointment, book_appointment):
    await send_action(client, appointment, "cancel")
    await book_appointment("10:30")

    assert get_error_code(await send_action(client, appointment, "restore")) == "staff_overlap"


async def test_restore_assigns_a_resource_that_the_service_now_requires(branch, client):
    room = await create_resource(branch)
    service = await create_service(branch, is_resource_required=True)
    appointment = await create_appointment(branch, service=service, status="cancelled")

    restored = get_body(await send_action(client, appointment, "restore"))

    assert restored["resource_id"] == str(room.id)


async def test_undoing_a_cancellation_needs_the_cancel_permission(client, coach, appointment):
    await send_action(client, appointment, "cancel")

    response = await send_action(coach.client, appointment, "restore")

    assert get_error_code(response) == "permission_denied"


async def test_second_cancellation_is_refused(client, appointment):
    await send_action(client, appointment, "cancel")

    response = await send_action(client, appointment, "cancel")

    assert get_error_code(response) == "appointment_status_changed"
