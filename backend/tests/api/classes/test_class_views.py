import pytest

from tests.support.appointments import create_appointment, get_day_schedule, list_open_slots
from tests.support.classes import create_class_session
from tests.support.server import DEFAULT_DATE, get_body, get_error_code
from tests.support.statements import record_statements


async def list_entries(client, **params):
    params = {"first_date": DEFAULT_DATE} | params
    return get_body(await client.get("/schedule/entries", params=params))


async def test_day_schedule_has_one_entry_for_a_class(client, seats):
    schedule = await get_day_schedule(client)

    [entry] = schedule["class_sessions"]
    assert (entry["booked_count"], entry["capacity"], entry["waitlist_count"]) == (2, 2, 2)
    assert schedule["appointments"] == []


async def test_day_schedule_takes_five_statements(server, branch, client, seats):
    await create_appointment(branch)

    with record_statements(server) as statements:
        await get_day_schedule(client)

    assert len(statements) == 5


async def test_day_schedule_of_a_coach_omits_a_colleagues_class(other_coach, class_session):
    assert (await get_day_schedule(other_coach.client))["class_sessions"] == []


async def test_coach_cannot_open_a_colleagues_roster(other_coach, class_session):
    response = await other_coach.client.get(f"/class-sessions/{class_session.id}")

    assert get_error_code(response) == "not_found"


async def test_pages_merge_classes_and_appointments_in_start_order(
    branch, client, class_session, seats
):
    records = [
        await create_appointment(branch, "09:00"),
        class_session,
        await create_class_session(branch, "11:00"),
        await create_appointment(branch, "14:00"),
    ]

    first_page = await list_entries(client, limit=2)
    last_page = await list_entries(client, limit=2, cursor=first_page["next_cursor"])

    listed_ids = [entry["id"] for entry in first_page["items"] + last_page["items"]]
    assert listed_ids == [str(record.id) for record in records]
    assert last_page["next_cursor"] is None


@pytest.mark.parametrize(("status", "expected_count"), [("booked", 1), ("no_show", 0)])
async def test_class_matches_the_statuses_of_its_seats(client, seats, status, expected_count):
    assert len((await list_entries(client, statuses=status))["items"]) == expected_count


async def test_month_counts_a_class_once(client, seats):
    days = get_body(await client.get("/schedule/month", params={"date": DEFAULT_DATE}))

    [day] = [day for day in days if day["date"] == DEFAULT_DATE]
    assert (day["class_count"], day["appointment_count"]) == (1, 0)


async def test_edited_class_does_not_block_its_own_time(client, class_service, class_session):
    slots = await list_open_slots(client, class_service, class_session_id=class_session.id)

    assert "2027-03-02T02:30:00Z" in [slot["start_at"] for slot in slots]
