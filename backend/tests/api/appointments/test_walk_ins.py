from uuid import uuid4

import pytest

from tests.support.appointments import create_appointment
from tests.support.catalog import create_resource, create_service
from tests.support.customers import list_customer_names
from tests.support.server import get_body, get_error_code, get_instant


@pytest.fixture(autouse=True)
def set_opening_time(server):
    server.set_time(get_instant("10:07:42"))


@pytest.fixture
def create_walk_in(client, service, coach):
    async def send_request(client=client, **overrides):
        body = {
            "idempotency_key": uuid4(),
            "customer_id": None,
            "customer_name": "Ivy Chen",
            "service_id": service.id,
            "staff_id": None,
        }
        return await client.post("/walk-ins", json=body | overrides)

    return send_request


async def test_walk_in_starts_in_the_current_minute(create_walk_in):
    assert get_body(await create_walk_in())["start_at"] == "2027-03-02T02:07:00Z"


async def test_walk_in_is_checked_in(create_walk_in):
    appointment = get_body(await create_walk_in())

    assert appointment["status"] == "checked_in"
    assert appointment["checked_in_at"] == "2027-03-02T02:07:42Z"


async def test_name_alone_creates_a_customer(client, create_walk_in):
    get_body(await create_walk_in())

    assert await list_customer_names(client) == ["Ivy Chen"]


async def test_existing_customer_is_used(create_walk_in, customer):
    appointment = get_body(await create_walk_in(customer_id=customer.id))

    assert appointment["customer_id"] == str(customer.id)


async def test_least_booked_free_staff_member_is_assigned(
    branch, create_walk_in, coach, other_coach
):
    await create_appointment(branch, "15:00", staff=coach)

    assert get_body(await create_walk_in())["staff_id"] == str(other_coach.id)


async def test_required_resource_is_assigned(branch, create_walk_in):
    room = await create_resource(branch)
    service = await create_service(branch, is_resource_required=True)

    assert get_body(await create_walk_in(service_id=service.id))["resource_id"] == str(room.id)


async def test_busy_chosen_staff_member_is_refused(branch, create_walk_in, coach):
    await create_appointment(branch, "11:00", staff=coach)

    assert get_error_code(await create_walk_in(staff_id=coach.id)) == "staff_overlap"


async def test_refused_walk_in_leaves_no_customer(server, client, create_walk_in):
    server.set_time(get_instant("12:10"))

    assert get_error_code(await create_walk_in()) == "no_staff_free_now"
    assert await list_customer_names(client) == []


async def test_walk_in_of_a_busy_coach_is_not_given_to_a_colleague(
    branch, create_walk_in, coach, other_coach
):
    await create_appointment(branch, "10:00", staff=coach)

    assert get_error_code(await create_walk_in(coach.client)) == "no_staff_free_now"


async def test_coach_cannot_choose_a_colleague(create_walk_in, coach, other_coach):
    response = await create_walk_in(coach.client, staff_id=other_coach.id)

    assert get_error_code(response) == "permission_denied"


async def test_later_retry_returns_the_first_walk_in(server, create_walk_in, other_coach):
    idempotency_key = uuid4()
    first_result = get_body(await create_walk_in(idempotency_key=idempotency_key))
    server.set_time(get_instant("10:09"))

    assert get_body(await create_walk_in(idempotency_key=idempotency_key)) == first_result


async def test_staff_list_gives_the_conflict_of_each_busy_member(
    branch, client, service, coach, other_coach
):
    await create_appointment(branch, "10:00", staff=coach)

    staff = get_body(await client.get("/walk-ins/staff", params={"service_id": service.id}))

    codes = {member["name"]: member["conflict"] and member["conflict"]["code"] for member in staff}
    assert codes == {"Coach A": "staff_overlap", "Coach B": None}
