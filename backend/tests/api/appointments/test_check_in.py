import pytest

from app.rules.appointment_status import AppointmentStatus
from tests.support.appointments import create_appointment
from tests.support.organization import create_branch
from tests.support.server import get_body, get_error_code, get_instant


@pytest.fixture
async def appointment(server, branch, coach):
    """Runs 10:00–11:00. The time is 09:30."""
    server.set_time(get_instant("09:30"))
    return await create_appointment(branch, "10:00", staff=coach)


async def send_code(client, code):
    return await client.post("/check-ins", json={"code": code})


@pytest.mark.parametrize("time", ["09:00", "09:30", "10:59:59"])
async def test_code_checks_in_from_an_hour_before_until_the_end(server, client, appointment, time):
    server.set_time(get_instant(time))

    assert get_body(await send_code(client, appointment.check_in_code))["status"] == "checked_in"


async def test_check_in_from_the_appointment_records_the_time(coach, appointment):
    response = await coach.client.post(f"/appointments/{appointment.id}/check-in")

    assert get_body(response)["checked_in_at"] == "2027-03-02T01:30:00Z"


async def test_letter_case_and_spaces_are_ignored(client, appointment):
    response = await send_code(client, " ".join(appointment.check_in_code.lower()))

    assert get_body(response)["id"] == str(appointment.id)


async def test_unknown_code_is_not_recognized(client):
    assert get_error_code(await send_code(client, "NOSUCHCODE")) == "code_not_recognized"


async def test_code_outside_a_coachs_scope_is_not_recognized(other_coach, appointment):
    response = await send_code(other_coach.client, appointment.check_in_code)

    assert get_error_code(response) == "code_not_recognized"


async def test_other_branch_is_named_before_the_status_is_considered(client, branch):
    other_branch = await create_branch(branch, name="Old Town")
    appointment = await create_appointment(other_branch, status=AppointmentStatus.CANCELLED)

    response = await send_code(client, appointment.check_in_code)

    assert get_error_code(response) == "check_in_other_branch"
    assert response.json()["params"] == {"branch": "Old Town"}


@pytest.mark.parametrize("time", ["06:00", "15:00"])
@pytest.mark.parametrize(
    ("status", "expected_code"),
    [
        (AppointmentStatus.CANCELLED, "check_in_cancelled"),
        (AppointmentStatus.NO_SHOW, "check_in_no_show"),
        (AppointmentStatus.CHECKED_IN, "already_checked_in"),
        (AppointmentStatus.COMPLETED, "already_checked_in"),
    ],
)
async def test_status_is_reported_before_the_time(client, branch, status, expected_code, time):
    appointment = await create_appointment(branch, time, status=status)

    assert get_error_code(await send_code(client, appointment.check_in_code)) == expected_code


async def test_code_of_a_cancelled_booking_does_not_check_in(client, appointment):
    await client.post(f"/appointments/{appointment.id}/cancel")

    assert (
        get_error_code(await send_code(client, appointment.check_in_code)) == "check_in_cancelled"
    )


async def test_early_check_in_names_the_local_opening_time(server, client, appointment):
    server.set_time(get_instant("08:59:59"))

    response = await send_code(client, appointment.check_in_code)

    assert get_error_code(response) == "check_in_too_early"
    assert response.json()["params"] == {"date": "2027-03-02", "time": "09:00"}


async def test_check_in_at_the_end_time_is_too_late(server, client, appointment):
    server.set_time(get_instant("11:00"))

    assert get_error_code(await send_code(client, appointment.check_in_code)) == "check_in_too_late"


async def test_check_in_can_be_undone(client, appointment):
    await send_code(client, appointment.check_in_code)

    detail = get_body(await client.delete(f"/appointments/{appointment.id}/check-in"))

    assert (detail["status"], detail["checked_in_at"]) == ("booked", None)


async def test_undo_does_not_restore_a_cancelled_appointment(client, appointment):
    await client.post(f"/appointments/{appointment.id}/cancel")

    response = await client.delete(f"/appointments/{appointment.id}/check-in")

    assert get_error_code(response) == "appointment_status_changed"
