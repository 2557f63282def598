import pytest

from tests.support.classes import change_seat, create_seat, list_booked_names
from tests.support.server import get_body, get_error_code, get_instant


@pytest.fixture
def started_seats(server, seats):
    server.set_time(get_instant("10:55"))
    return seats


async def complete_class(client, class_session, *attended_seat_ids):
    body = {"attended_seat_ids": attended_seat_ids}
    return await client.post(f"/class-sessions/{class_session.id}/complete", json=body)


def get_statuses(response):
    return [seat["status"] for seat in get_body(response)["seats"]]


async def test_seat_that_is_not_listed_becomes_a_no_show(coach, class_session, started_seats):
    response = await complete_class(coach.client, class_session, started_seats[0]["id"])

    assert get_statuses(response) == ["completed", "no_show"]


async def test_checked_in_seat_is_completed_without_being_listed(
    client, class_session, started_seats
):
    get_body(await change_seat(client, started_seats[1], "check-in"))

    assert get_statuses(await complete_class(client, class_session)) == ["no_show", "completed"]


async def test_seat_with_an_outcome_keeps_it(client, class_session, started_seats):
    get_body(await change_seat(client, started_seats[0], "cancel"))
    get_body(await change_seat(client, started_seats[1], "complete"))

    response = await complete_class(client, class_session, started_seats[0]["id"])

    assert get_statuses(response) == ["cancelled", "completed"]


async def test_class_cannot_be_completed_before_its_start(client, class_session, seats):
    assert get_error_code(await complete_class(client, class_session)) == "appointment_not_started"


async def test_seat_of_another_class_changes_nothing(branch, client, class_session, started_seats):
    response = await complete_class(client, class_session, (await create_seat(branch)).id)

    assert get_error_code(response) == "not_found"
    assert await list_booked_names(client, class_session) == ["Ann", "Ben"]


async def test_coach_cannot_complete_the_class_of_a_colleague(
    other_coach, class_session, started_seats
):
    assert get_error_code(await complete_class(other_coach.client, class_session)) == "not_found"
