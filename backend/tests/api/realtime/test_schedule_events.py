from uuid import uuid4

from app.schemas.events import EventType
from tests.support.appointments import create_appointment
from tests.support.availability import create_blocked_time, create_closure
from tests.support.realtime import receive_message
from tests.support.server import get_body


async def test_coach_receives_a_change_of_their_blocked_time(branch, client, coach, open_socket):
    blocked_time = await create_blocked_time(branch, coach)
    socket = await open_socket(coach)

    get_body(await client.delete(f"/blocked-times/{blocked_time.id}"))

    assert (await receive_message(socket))["type"] == "availability.changed"


async def test_coach_receives_a_change_of_a_closure(branch, client, coach, open_socket):
    closure = await create_closure(branch)
    socket = await open_socket(coach)

    get_body(await client.delete(f"/closures/{closure.id}"))

    assert (await receive_message(socket))["type"] == "availability.changed"


async def test_coach_receives_a_change_of_their_hours(client, coach, open_socket):
    socket = await open_socket(coach)
    body = {"weekly_hours": [], "service_ids": None}

    get_body(await client.put(f"/employees/{coach.id}/availability", json=body))

    assert (await receive_message(socket))["type"] == "availability.changed"


async def test_12_copies_send_one_event(branch, client, open_socket, commit_event):
    source = await create_appointment(branch)
    socket = await open_socket(branch.owner)
    body = {"idempotency_key": uuid4(), "appointment_ids": [source.id], "week_count": 12}

    get_body(await client.post("/appointment-copies", json=body))
    # Events are ordered, so this one marks the end of the batch's events.
    await commit_event(EventType.CATALOG_CHANGED, branch)

    event_types = [(await receive_message(socket))["type"] for _ in range(2)]
    assert event_types == ["appointment.created", "catalog.changed"]
