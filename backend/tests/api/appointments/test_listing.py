from app.rules.appointment_status import AppointmentStatus
from tests.support.appointments import create_appointment
from tests.support.availability import create_closure
from tests.support.organization import build_day_hours
from tests.support.server import DEFAULT_DATE, get_body


async def get_page(client, **params):
    return get_body(await client.get("/appointments", params={"first_date": DEFAULT_DATE} | params))


async def list_ids(client, **params):
    return [item["id"] for item in (await get_page(client, **params))["items"]]


async def list_month_days(client, **params):
    return get_body(await client.get("/schedule/month", params={"date": DEFAULT_DATE} | params))


async def get_month_counts(client, **params):
    days = await list_month_days(client, **params)
    return {day["date"]: day["appointment_count"] for day in days if day["appointment_count"]}


async def list_closed_dates(client):
    return [day["date"] for day in await list_month_days(client) if day["is_closed"]]


async def test_list_runs_from_the_first_local_date_in_time_order(branch, client):
    later = await create_appointment(branch, "09:00", "2027-04-20")
    earlier = await create_appointment(branch, "00:30")
    await create_appointment(branch, "23:00", "2027-03-01")

    assert await list_ids(client) == [str(earlier.id), str(later.id)]


async def test_list_ends_with_the_last_date(branch, client):
    included = await create_appointment(branch, "23:00")
    await create_appointment(branch, "00:00", "2027-03-03")

    assert await list_ids(client, last_date=DEFAULT_DATE) == [str(included.id)]


async def test_next_page_continues_within_one_start_time(branch, client):
    appointments = [await create_appointment(branch, "10:00") for _ in range(3)]

    first_page = await get_page(client, limit=2)

    assert await list_ids(client, cursor=first_page["next_cursor"]) == [str(appointments[2].id)]


async def test_unfiltered_list_includes_cancelled_appointments(branch, client):
    cancelled = await create_appointment(branch, status=AppointmentStatus.CANCELLED)

    assert await list_ids(client) == [str(cancelled.id)]


async def test_list_filters_by_status(branch, client):
    for status in AppointmentStatus:
        await create_appointment(branch, status=status)

    page = await get_page(client, statuses=["cancelled", "no_show"])

    assert [item["status"] for item in page["items"]] == ["cancelled", "no_show"]


async def test_list_filters_by_staff(branch, client, coach):
    appointment = await create_appointment(branch, staff=coach)
    await create_appointment(branch)

    assert await list_ids(client, staff_ids=[coach.id]) == [str(appointment.id)]


async def test_staff_filter_does_not_widen_the_scope_of_a_coach(branch, coach, other_coach):
    own_appointment = await create_appointment(branch, staff=coach)
    await create_appointment(branch, staff=other_coach)

    listed_ids = await list_ids(coach.client, staff_ids=[coach.id, other_coach.id])

    assert listed_ids == [str(own_appointment.id)]


async def test_month_has_an_entry_for_each_date(client):
    assert len(await list_month_days(client, date="2028-02-10")) == 29


async def test_month_counts_by_local_date(branch, client):
    for date in ["2027-02-28", "2027-03-01", "2027-03-01", "2027-03-31", "2027-04-01"]:
        await create_appointment(branch, "00:30", date)

    assert await get_month_counts(client) == {"2027-03-01": 2, "2027-03-31": 1}


async def test_unfiltered_month_omits_cancelled_appointments(branch, client):
    await create_appointment(branch, status=AppointmentStatus.CANCELLED)

    assert await get_month_counts(client) == {}


async def test_month_counts_the_filtered_status(branch, client):
    await create_appointment(branch, status=AppointmentStatus.CANCELLED)
    await create_appointment(branch, date="2027-03-03")

    assert await get_month_counts(client, statuses=["cancelled"]) == {DEFAULT_DATE: 1}


async def test_month_of_a_coach_counts_only_their_own(branch, coach):
    await create_appointment(branch, staff=coach)
    await create_appointment(branch)

    assert await get_month_counts(coach.client) == {DEFAULT_DATE: 1}


async def test_month_marks_a_closure_that_began_in_the_previous_month(branch, client):
    await create_closure(branch, "2027-02-27", "2027-03-02")

    assert await list_closed_dates(client) == ["2027-03-01", "2027-03-02"]


async def test_month_marks_closed_weekdays(client):
    weekly_hours = [build_day_hours(weekday) for weekday in range(1, 7)]
    get_body(await client.put("/business-hours", json={"weekly_hours": weekly_hours}))

    assert await list_closed_dates(client) == [f"2027-03-{day:02d}" for day in (7, 14, 21, 28)]
