import asyncio
from itertools import cycle

from tests.support.appointments import build_booking_body
from tests.support.classes import (
    build_class_body,
    change_seat,
    create_class_service,
    create_class_session,
    enroll_customer,
    enroll_new_customers,
    get_roster,
    list_booked_names,
    update_class,
)
from tests.support.concurrency import count_status_codes
from tests.support.customers import create_customer
from tests.support.server import get_instant


async def test_30_bookings_of_a_class_for_12_give_12_seats(worker_clients, branch, client):
    class_session = await create_class_session(branch, capacity=12)
    customers = [await create_customer(branch) for _ in range(30)]

    responses = await asyncio.gather(
        *(
            enroll_customer(worker_client, class_session, customer)
            for worker_client, customer in zip(cycle(worker_clients), customers)
        )
    )

    assert count_status_codes(responses) == {200: 12, 409: 18}
    assert len((await get_roster(client, class_session))["seats"]) == 12


async def test_cancellations_during_a_move_promote_into_the_moved_class(
    worker_clients, branch, client
):
    class_session = await create_class_session(branch, capacity=4)
    seats = await enroll_new_customers(branch, class_session, *"ABCDEFGHI")
    cancellations = [
        change_seat(worker_client, seat, "cancel")
        for worker_client, seat in zip(cycle(worker_clients), seats)
    ]
    move = update_class(worker_clients[0], class_session, start_at=get_instant("14:00"))

    await asyncio.gather(*cancellations, move)

    assert await list_booked_names(client, class_session) == list("EFGH")
    roster = await get_roster(client, class_session)
    assert {seat["start_at"] for seat in roster["seats"]} == {"2027-03-02T06:00:00Z"}


async def test_coach_gets_either_a_class_or_an_appointment(
    worker_clients, branch, customer, service, coach
):
    class_service = await create_class_service(branch)
    class_client, appointment_client = worker_clients
    requests = []
    for _ in range(5):
        booking_body = build_booking_body(customer, service, coach, get_instant("10:00"))
        requests += [
            class_client.post("/class-sessions", json=build_class_body(class_service, coach)),
            appointment_client.post("/appointments", json=booking_body),
        ]

    responses = await asyncio.gather(*requests)

    assert count_status_codes(responses) == {200: 1, 409: 9}
