import pytest
from sqlalchemy.exc import IntegrityError

from tests.support.appointments import build_booking_body, create_appointment
from tests.support.catalog import create_resource
from tests.support.concurrency import count_status_codes, post_concurrently
from tests.support.organization import create_employee
from tests.support.server import get_body, get_instant

START_AT = get_instant("10:00")


async def test_one_of_50_bookings_of_a_staff_member_succeeds(
    worker_clients, customer, service, coach
):
    bodies = [build_booking_body(customer, service, coach, START_AT) for _ in range(50)]

    responses = await post_concurrently(worker_clients, "/appointments", bodies)

    assert count_status_codes(responses) == {200: 1, 409: 49}


async def test_room_for_3_accepts_3_of_20_bookings(worker_clients, branch, customer, service):
    room = await create_resource(branch, capacity=3)
    staff = [await create_employee(branch) for _ in range(20)]
    bodies = [
        build_booking_body(customer, service, member, START_AT, resource_id=room.id)
        for member in staff
    ]

    responses = await post_concurrently(worker_clients, "/appointments", bodies)

    assert count_status_codes(responses) == {200: 3, 409: 17}


async def test_simultaneous_retries_return_one_appointment(
    worker_clients, customer, service, coach
):
    body = build_booking_body(customer, service, coach, START_AT)

    responses = await post_concurrently(worker_clients, "/appointments", [body] * 10)

    assert len({get_body(response)["id"] for response in responses}) == 1


async def test_database_refuses_a_staff_overlap_that_skips_the_rule(branch, coach):
    await create_appointment(branch, "10:00", staff=coach)

    with pytest.raises(IntegrityError, match="ex_appointments_staff_overlap"):
        await create_appointment(branch, "10:30", staff=coach)
