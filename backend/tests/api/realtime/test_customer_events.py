from uuid import uuid4

from app.schemas.events import EventType
from tests.support.customers import create_customer
from tests.support.realtime import receive_message
from tests.support.sales_operations import merge_customers
from tests.support.server import get_body


async def add_customer(client, coach):
    body = {"idempotency_key": uuid4(), "name": "Ivy Chen", "phone": "", "coach_id": coach.id}
    get_body(await client.post("/customers", json=body))


async def test_coach_receives_a_change_of_their_customer(client, coach, open_socket):
    socket = await open_socket(coach)

    await add_customer(client, coach)

    assert (await receive_message(socket))["type"] == "customer.changed"


async def test_coach_receives_no_change_of_another_customer(
    branch, client, coach, other_coach, open_socket, commit_event
):
    socket = await open_socket(coach)

    await add_customer(client, other_coach)
    await commit_event(EventType.CATALOG_CHANGED, branch)

    assert (await receive_message(socket))["type"] == "catalog.changed"


async def test_coach_of_the_duplicate_receives_a_merge(
    branch, client, coach, other_coach, open_socket
):
    customer = await create_customer(branch, coach_id=other_coach.id)
    duplicate = await create_customer(branch, coach_id=coach.id)
    socket = await open_socket(coach)

    get_body(await merge_customers(client, customer, duplicate))

    assert (await receive_message(socket))["type"] == "customer.changed"
