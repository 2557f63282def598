import pytest

from tests.support.classes import (
    change_seat,
    enroll_customer,
    get_roster,
    list_booked_names,
    list_message_recipients,
    list_waiting_names,
    update_class,
)
from tests.support.messaging import connect_channel
from tests.support.server import get_body, get_error_code, get_instant


async def test_cancellation_promotes_the_oldest_entry(client, class_session, seats):
    get_body(await change_seat(client, seats[0], "cancel"))

    assert await list_booked_names(client, class_session) == ["Ben", "Zoe"]
    assert await list_waiting_names(client, class_session) == ["Cal"]


async def test_promoted_customer_is_messaged(branch, client, seats):
    await connect_channel(branch)

    get_body(await change_seat(client, seats[0], "cancel"))

    assert await list_message_recipients(client, "waitlist_promotion") == ["Zoe"]


@pytest.mark.parametrize(("capacity", "expected_names"), [(3, ["Cal"]), (9, [])])
async def test_raised_capacity_promotes_in_order(
    client, class_session, seats, capacity, expected_names
):
    get_body(await update_class(client, class_session, capacity=capacity))

    assert await list_waiting_names(client, class_session) == expected_names


async def test_nobody_is_promoted_after_the_start(server, client, class_session, seats):
    server.set_time(get_instant("10:05"))

    get_body(await change_seat(client, seats[0], "cancel"))

    assert await list_booked_names(client, class_session) == ["Ben"]


async def test_coach_gives_the_seat_of_a_no_show_to_any_entry(server, coach, class_session, seats):
    server.set_time(get_instant("10:05"))
    get_body(await change_seat(coach.client, seats[0], "no-show"))
    last_entry = (await get_roster(coach.client, class_session))["waitlist"][-1]

    get_body(await coach.client.post(f"/waitlist-entries/{last_entry['id']}/promote"))

    assert await list_booked_names(coach.client, class_session) == ["Ben", "Cal"]


async def test_entry_cannot_be_promoted_into_a_full_class(client, class_session, seats):
    entry = (await get_roster(client, class_session))["waitlist"][0]

    response = await client.post(f"/waitlist-entries/{entry['id']}/promote")

    assert get_error_code(response) == "class_full"


async def test_withdrawn_entry_is_not_promoted(client, class_session, seats):
    entry = (await get_roster(client, class_session))["waitlist"][0]
    get_body(await client.post(f"/waitlist-entries/{entry['id']}/withdraw"))

    get_body(await change_seat(client, seats[0], "cancel"))

    assert await list_booked_names(client, class_session) == ["Ben", "Cal"]


async def test_customer_waits_once(client, class_session, seats, customer):
    get_body(await enroll_customer(client, class_session, customer, should_join_waitlist=True))

    response = await enroll_customer(client, class_session, customer, should_join_waitlist=True)

    assert get_error_code(response) == "already_on_waitlist"


async def test_deleting_an_attendee_promotes_the_oldest_entry(client, class_session, seats):
    get_body(await client.delete(f"/customers/{seats[0]['customer_id']}"))

    assert await list_booked_names(client, class_session) == ["Ben", "Zoe"]


async def test_deleting_a_waiting_customer_removes_the_entry(client, class_session, seats):
    entry = (await get_roster(client, class_session))["waitlist"][0]

    get_body(await client.delete(f"/customers/{entry['customer_id']}"))

    assert await list_waiting_names(client, class_session) == ["Cal"]
