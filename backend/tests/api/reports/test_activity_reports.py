import pytest

from tests.support.appointments import create_appointment
from tests.support.attendance import create_punch
from tests.support.notifications import remove_roles
from tests.support.reports import get_report, index_rows, refresh_totals
from tests.support.server import get_body

STATUSES = ["completed", "completed", "checked_in", "no_show", "cancelled"]


@pytest.fixture
async def appointments(branch, coach, service):
    for hour, status in enumerate(STATUSES, start=10):
        await create_appointment(branch, f"{hour}:00", staff=coach, service=service, status=status)
    await create_appointment(branch, source="visitor")


async def count_listed_appointments(client, **filters):
    params = {"first_date": "2027-03-01"} | filters
    return len(get_body(await client.get("/appointments", params=params))["items"])


async def create_shift(branch, employee, date, end_time):
    await create_punch(branch, employee, "09:00", date, "slot1")
    await create_punch(branch, employee, end_time, date, "slot2")


async def test_appointments_are_counted_by_status(client, appointments):
    report = await get_report(client, "appointments")

    assert index_rows(report["by_status"], "status", "appointment_count") == {
        "booked": 1,
        "checked_in": 1,
        "completed": 2,
        "cancelled": 1,
        "no_show": 1,
    }


async def test_sources_leave_out_cancelled_appointments(client, appointments):
    report = await get_report(client, "appointments")

    assert index_rows(report["by_source"], "source", "appointment_count") == {
        "staff": 4,
        "visitor": 1,
    }


async def test_no_show_rate_ignores_cancelled_and_still_booked_appointments(client, appointments):
    assert (await get_report(client, "appointments"))["no_show_percent"] == 25


async def test_list_filters_by_source(client, appointments):
    assert await count_listed_appointments(client, source="visitor") == 1


async def test_list_filters_by_service(client, service, appointments):
    assert await count_listed_appointments(client, service_id=str(service.id)) == len(STATUSES)


async def test_list_filters_by_a_former_staff_member(branch, client, coach, appointments):
    await remove_roles(branch, coach)

    assert await count_listed_appointments(client, staff_ids=[str(coach.id)]) == len(STATUSES)


async def test_attendance_sums_the_worked_minutes_of_each_employee(
    branch, client, coach, other_coach
):
    await create_shift(branch, coach, "2027-03-01", "12:00")
    await create_shift(branch, other_coach, "2027-03-01", "10:00")

    report = await get_report(client, "attendance")

    assert index_rows(report["by_staff"], "name", "worked_minutes") == {
        "Coach A": 180,
        "Coach B": 60,
    }
    assert report["worked_minutes"] == 240


async def test_previous_attendance_adds_stored_and_stale_totals(branch, client, coach, other_coach):
    await create_shift(branch, coach, "2027-02-01", "10:00")
    await refresh_totals(branch)
    await create_shift(branch, other_coach, "2027-02-01", "10:00")
    await create_shift(branch, coach, "2027-03-01", "12:00")

    assert (await get_report(client, "attendance"))["change_percent"] == 50


async def test_attendance_is_compared_with_the_same_days_of_the_previous_month(
    branch, client, coach
):
    for date, end_time in [
        ("2027-02-01", "11:00"),
        ("2027-02-20", "11:00"),
        ("2027-03-01", "12:00"),
    ]:
        await create_shift(branch, coach, date, end_time)

    assert (await get_report(client, "attendance"))["change_percent"] == 50
