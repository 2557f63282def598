from uuid import uuid4

from dev.clock import TIME_HEADER
from tests.support.appointments import create_appointment
from tests.support.catalog import create_resource
from tests.support.concurrency import count_status_codes, post_concurrently
from tests.support.server import get_body, get_instant


async def post_during_hours(worker_clients, path, bodies):
    headers = {TIME_HEADER: get_instant("10:00").isoformat()}
    keyed_bodies = [{"idempotency_key": uuid4()} | body for body in bodies]
    return await post_concurrently(worker_clients, path, keyed_bodies, headers)


async def count_created_copies(worker_clients, bodies):
    responses = await post_during_hours(worker_clients, "/appointment-copies", bodies)
    return sum(get_body(response)["created_count"] for response in responses)


async def test_simultaneous_batches_create_each_copy_once(worker_clients, branch):
    source_ids = [(await create_appointment(branch)).id for _ in range(3)]
    bodies = [{"appointment_ids": source_ids, "week_count": 4}] * 8

    assert await count_created_copies(worker_clients, bodies) == 12


async def test_simultaneous_copies_do_not_exceed_the_capacity_of_a_room(worker_clients, branch):
    room = await create_resource(branch, capacity=2)
    sources = [await create_appointment(branch, resource_id=room.id) for _ in range(8)]
    bodies = [{"appointment_ids": [source.id], "week_count": 1} for source in sources]

    assert await count_created_copies(worker_clients, bodies) == 2


async def test_two_coaches_take_two_of_six_walk_ins(worker_clients, service, coach, other_coach):
    body = {"customer_id": None, "customer_name": "Ivy", "service_id": service.id, "staff_id": None}

    responses = await post_during_hours(worker_clients, "/walk-ins", [body] * 6)

    assert count_status_codes(responses) == {200: 2, 409: 4}
