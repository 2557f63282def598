from datetime import datetime

from app.rules.appointment_status import AppointmentStatus
from tests.support.appointments import create_appointment, get_day_schedule, list_open_slots
from tests.support.organization import build_day_hours
from tests.support.server import get_body, get_error_code, get_instant


def get_start_times(slots):
    return [datetime.fromisoformat(slot["start_at"]) for slot in slots]


async def test_schedule_holds_the_hours_of_its_weekday(client):
    assert (await get_day_schedule(client))["hours"] == build_day_hours(weekday=2)


async def test_schedule_covers_the_local_day(branch, client):
    after_midnight = await create_appointment(branch, "00:30")
    await create_appointment(branch, "00:30", "2027-03-03")

    schedule = await get_day_schedule(client)

    assert [item["id"] for item in schedule["appointments"]] == [str(after_midnight.id)]


async def test_coach_sees_only_their_own_appointments(branch, coach, other_coach):
    own_appointment = await create_appointment(branch, staff=coach)
    await create_appointment(branch, staff=other_coach)

    schedule = await get_day_schedule(coach.client)

    assert [item["id"] for item in schedule["appointments"]] == [str(own_appointment.id)]


async def test_coach_cannot_open_the_appointment_of_a_colleague(branch, coach):
    appointment = await create_appointment(branch)

    response = await coach.client.get(f"/appointments/{appointment.id}")

    assert get_error_code(response) == "not_found"


async def test_empty_day_has_14_open_slots(client, coach, service):
    morning = ["09:00", "09:30", "10:00", "10:30", "11:00"]
    afternoon = ["13:00", "13:30", "14:00", "14:30", "15:00", "15:30", "16:00", "16:30", "17:00"]

    slots = await list_open_slots(client, service)

    assert get_start_times(slots) == [get_instant(time) for time in morning + afternoon]


async def test_slot_lists_only_free_staff(branch, client, coach, other_coach, service):
    await create_appointment(branch, "09:00", staff=coach)

    slots = await list_open_slots(client, service)

    assert slots[0]["staff_ids"] == [str(other_coach.id)]


async def test_edited_appointment_does_not_block_its_own_slots(branch, client, coach, service):
    appointment = await create_appointment(branch, "09:00", staff=coach, service=service)

    assert len(await list_open_slots(client, service, appointment_id=appointment.id)) == 14


async def test_home_counts_today_by_status(branch, client):
    for status in AppointmentStatus:
        await create_appointment(branch, status=status)

    today = get_body(await client.get("/home"))["appointments"]

    count_names = ["total_count", "checked_in_count", "completed_count", "no_show_count"]
    assert [today[name] for name in count_names] == [4, 1, 1, 1]


async def test_home_lists_booked_appointments_that_have_not_ended(server, branch, client):
    await create_appointment(branch, "09:00")
    next_appointment = await create_appointment(branch, "10:00")
    server.set_time(get_instant("10:05"))

    today = get_body(await client.get("/home"))["appointments"]

    assert [item["id"] for item in today["upcoming"]] == [str(next_appointment.id)]


async def test_home_lists_own_appointments_that_await_an_outcome(server, branch, coach):
    ended = await create_appointment(branch, "09:00", staff=coach)
    await create_appointment(branch, "10:00", staff=coach, status=AppointmentStatus.COMPLETED)
    arrived = await create_appointment(
        branch, "11:00", staff=coach, status=AppointmentStatus.CHECKED_IN
    )
    await create_appointment(branch, "14:00", staff=coach)
    server.set_time(get_instant("11:05"))

    today = get_body(await coach.client.get("/home"))["appointments"]

    assert [item["id"] for item in today["unfinished"]] == [str(ended.id), str(arrived.id)]


async def test_home_omits_the_unfinished_appointments_of_colleagues(branch, client, coach):
    await create_appointment(branch, staff=coach, status=AppointmentStatus.CHECKED_IN)

    assert get_body(await client.get("/home"))["appointments"]["unfinished"] == []
