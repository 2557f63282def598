from tests.support.classes import change_seat
from tests.support.server import get_body, get_instant


async def count_entries(client):
    today = get_body(await client.get("/home"))["appointments"]
    return {name: len(today[name]) for name in ("upcoming", "unfinished")}


async def test_class_is_listed_once(coach, seats):
    assert await count_entries(coach.client) == {"upcoming": 1, "unfinished": 0}


async def test_class_stays_upcoming_while_a_seat_awaits_check_in(server, coach, seats):
    server.set_time(get_instant("09:55"))
    get_body(await change_seat(coach.client, seats[0], "check-in"))

    assert await count_entries(coach.client) == {"upcoming": 1, "unfinished": 0}


async def test_ended_class_with_open_seats_is_unfinished(server, coach, seats):
    server.set_time(get_instant("11:00"))

    assert await count_entries(coach.client) == {"upcoming": 0, "unfinished": 1}
