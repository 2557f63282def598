from uuid import uuid4

from tests.support.appointments import create_appointment, get_day_schedule
from tests.support.availability import create_blocked_time, get_affected_ids
from tests.support.server import get_body, get_error_code, get_instant


def build_body(staff, start_time="10:00", end_time="11:00", **overrides):
    return {
        "idempotency_key": uuid4(),
        "staff_id": staff.id,
        "start_at": get_instant(start_time),
        "end_at": get_instant(end_time),
        "reason": "Dentist",
    } | overrides


async def test_coach_blocks_their_own_time(coach):
    get_body(await coach.client.post("/blocked-times", json=build_body(coach)))

    [period] = (await get_day_schedule(coach.client))["unavailable_periods"]
    assert (period["kind"], period["reason"]) == ("blocked_time", "Dentist")


async def test_coach_cannot_block_the_time_of_a_colleague(coach, other_coach):
    response = await coach.client.post("/blocked-times", json=build_body(other_coach))

    assert get_error_code(response) == "permission_denied"


async def test_coach_cannot_reassign_blocked_time_to_a_colleague(branch, coach, other_coach):
    path = f"/blocked-times/{(await create_blocked_time(branch, coach)).id}"

    response = await coach.client.put(path, json=build_body(other_coach))

    assert get_error_code(response) == "permission_denied"


async def test_coach_cannot_remove_the_blocked_time_of_a_colleague(branch, coach):
    blocked_time = await create_blocked_time(branch)

    response = await coach.client.delete(f"/blocked-times/{blocked_time.id}")

    assert get_error_code(response) == "not_found"


async def test_empty_period_is_refused(client, coach):
    response = await client.post("/blocked-times", json=build_body(coach, "10:00", "10:00"))

    assert get_error_code(response) == "period_end_before_start"


async def test_blocked_time_lists_only_the_bookings_that_it_overlaps(branch, client, coach):
    overlapping = await create_appointment(branch, "10:30", staff=coach)
    await create_appointment(branch, "09:00", staff=coach)
    await create_appointment(branch, "10:00")

    response = await client.post("/blocked-times", json=build_body(coach))

    assert get_affected_ids(response) == [str(overlapping.id)]


async def test_repeated_request_blocks_once(client, coach):
    body = build_body(coach)

    for _ in range(2):
        get_body(await client.post("/blocked-times", json=body))

    assert len((await get_day_schedule(client))["unavailable_periods"]) == 1


async def test_edited_blocked_time_refuses_its_new_time(branch, client, coach, book_appointment):
    path = f"/blocked-times/{(await create_blocked_time(branch, coach)).id}"

    get_body(await client.put(path, json=build_body(coach, "14:00", "15:00")))

    assert get_error_code(await book_appointment("14:00")) == "blocked_time"


async def test_removed_blocked_time_can_be_booked(branch, client, coach, book_appointment):
    blocked_time = await create_blocked_time(branch, coach)

    get_body(await client.delete(f"/blocked-times/{blocked_time.id}"))

    assert (await book_appointment("10:00")).is_success


async def test_refusal_gives_a_midnight_end_as_24_00(client, coach, book_appointment):
    body = build_body(coach, end_at=get_instant("00:00", "2027-03-03"))
    get_body(await client.post("/blocked-times", json=body))

    assert (await book_appointment("14:00")).json()["params"]["end_time"] == "24:00"
