import pytest

from app.rules.appointment_status import AppointmentStatus
from tests.support.appointments import create_appointment, get_appointment
from tests.support.catalog import create_service
from tests.support.server import get_body, get_error_code, get_instant


@pytest.fixture
async def appointment(book_appointment):
    return get_body(await book_appointment("09:00"))


async def move_appointment(client, appointment, **changes):
    return await client.post(f"/appointments/{appointment['id']}/move", json=appointment | changes)


async def update_appointment(client, appointment, **changes):
    return await client.put(f"/appointments/{appointment['id']}", json=appointment | changes)


async def test_move_may_overlap_its_own_old_time(client, appointment):
    moved = get_body(await move_appointment(client, appointment, start_at=get_instant("09:15")))

    assert moved["start_at"] == "2027-03-02T01:15:00Z"


async def test_move_keeps_the_booked_duration(server, client, service, appointment):
    await server.update_row(service, duration_minutes=90)

    moved = get_body(await move_appointment(client, appointment, start_at=get_instant("10:00")))

    assert moved["end_at"] == "2027-03-02T03:00:00Z"


async def test_move_onto_a_busy_colleague_is_refused(branch, client, other_coach, appointment):
    await create_appointment(branch, "09:00", staff=other_coach)

    response = await move_appointment(client, appointment, staff_id=other_coach.id)

    assert get_error_code(response) == "staff_overlap"


async def test_refused_move_changes_nothing(client, appointment):
    await move_appointment(client, appointment, start_at=get_instant("12:00"))

    assert await get_appointment(client, appointment["id"]) == appointment


async def test_save_from_a_stale_version_is_refused(client, appointment):
    await move_appointment(client, appointment, start_at=get_instant("10:00"))

    response = await update_appointment(client, appointment, notes="Late")

    assert get_error_code(response) == "stale_version"


async def test_edited_notes_make_the_previous_version_stale(client, appointment):
    await update_appointment(client, appointment, notes="Late")

    response = await update_appointment(client, appointment, notes="Early")

    assert get_error_code(response) == "stale_version"


async def test_longer_service_that_overlaps_the_next_booking_changes_nothing(
    branch, client, appointment, book_appointment
):
    await book_appointment("10:00")
    long_service = await create_service(branch, duration_minutes=90)

    response = await update_appointment(client, appointment, service_id=long_service.id)

    assert get_error_code(response) == "staff_overlap"
    assert await get_appointment(client, appointment["id"]) == appointment


async def test_new_service_sets_the_price(branch, client, appointment):
    cheap_service = await create_service(branch, price=500)

    updated = get_body(await update_appointment(client, appointment, service_id=cheap_service.id))

    assert updated["price"] == "500"


async def test_note_can_be_edited_outside_the_current_hours(branch, client):
    appointment = await get_appointment(client, (await create_appointment(branch, "20:00")).id)

    assert get_body(await update_appointment(client, appointment, notes="Late"))["notes"] == "Late"


async def test_completed_appointment_cannot_move(branch, client):
    row = await create_appointment(branch, status=AppointmentStatus.COMPLETED)
    appointment = await get_appointment(client, row.id)

    response = await move_appointment(client, appointment, start_at=get_instant("14:00"))

    assert get_error_code(response) == "appointment_not_movable"


async def test_coach_cannot_move_an_appointment_to_a_colleague(coach, other_coach, appointment):
    response = await move_appointment(coach.client, appointment, staff_id=other_coach.id)

    assert get_error_code(response) == "permission_denied"
