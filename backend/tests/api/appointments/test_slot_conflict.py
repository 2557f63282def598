from tests.support.appointments import create_appointment
from tests.support.catalog import create_resource, create_service
from tests.support.server import get_body, get_instant


async def request_conflict(client, service, staff, time, **params):
    params |= {
        "service_id": service.id,
        "staff_id": staff.id,
        "start_at": get_instant(time).isoformat(),
    }
    return await client.get("/slot-conflict", params=params)


async def test_free_time_between_open_slots_has_no_conflict(client, coach, service):
    response = await request_conflict(client, service, coach, "09:15")

    assert get_body(response)["conflict"] is None


async def test_taken_time_names_the_overlapping_appointment(branch, client, coach, service):
    await create_appointment(branch, "10:00", staff=coach, service=service)

    response = await request_conflict(client, service, coach, "09:15")

    assert get_body(response)["conflict"] == {
        "code": "staff_overlap",
        "params": {"name": coach.employee.name, "start_time": "10:00", "end_time": "11:00"},
    }


async def test_edited_appointment_does_not_conflict_with_itself(branch, client, coach, service):
    appointment = await create_appointment(branch, "10:00", staff=coach, service=service)

    response = await request_conflict(
        client, service, coach, "10:15", appointment_id=appointment.id
    )

    assert get_body(response)["conflict"] is None


async def test_any_free_resource_satisfies_a_service_that_requires_one(branch, client, coach):
    service = await create_service(branch, is_resource_required=True)
    await create_resource(branch)

    response = await request_conflict(client, service, coach, "10:00")

    assert get_body(response)["conflict"] is None


async def test_coach_cannot_check_the_time_of_a_colleague(coach, other_coach, service):
    response = await request_conflict(coach.client, service, other_coach, "10:00")

    assert response.status_code == 403
