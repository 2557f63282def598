from uuid import uuid4

import pytest

from tests.support.appointments import build_booking_body, create_appointment, get_day_schedule
from tests.support.availability import create_blocked_time, create_closure
from tests.support.catalog import create_resource, create_service
from tests.support.organization import create_branch
from tests.support.server import get_body, get_error_code, get_instant


@pytest.mark.parametrize("time", ["09:00", "11:00", "13:00", "17:00"])
async def test_time_that_touches_a_boundary_is_accepted(book_appointment, time):
    assert (await book_appointment(time)).is_success


@pytest.mark.parametrize(
    ("time", "expected_code"),
    [("08:30", "outside_hours"), ("11:30", "during_break"), ("17:30", "outside_hours")],
)
async def test_time_that_crosses_a_boundary_is_refused(book_appointment, time, expected_code):
    assert get_error_code(await book_appointment(time)) == expected_code


async def test_service_that_spans_the_whole_break_is_refused(branch, book_appointment):
    long_service = await create_service(branch, duration_minutes=120)

    response = await book_appointment("11:30", service_id=long_service.id)

    assert response.json()["params"] == {"start_time": "12:00", "end_time": "13:00"}


async def test_end_is_the_start_plus_the_service_duration(book_appointment):
    assert get_body(await book_appointment("09:00"))["end_at"] == "2027-03-02T02:00:00Z"


async def test_start_with_another_offset_is_stored_in_utc(book_appointment):
    appointment = get_body(await book_appointment("09:00", start_at="2027-03-01T17:00:00-08:00"))

    assert appointment["start_at"] == "2027-03-02T01:00:00Z"


@pytest.mark.parametrize("start_at", ["2027-03-02T10:00:00", "9999-12-31T23:59:00Z"])
async def test_naive_or_distant_start_is_refused(book_appointment, start_at):
    assert get_error_code(await book_appointment("10:00", start_at=start_at)) == "invalid_input"


async def test_staff_can_record_a_past_appointment(book_appointment):
    assert (await book_appointment("10:00", "2027-02-01")).is_success


async def test_overlap_of_one_staff_member_is_refused(book_appointment):
    await book_appointment("10:00")

    assert get_error_code(await book_appointment("10:30")) == "staff_overlap"


async def test_overlap_at_another_branch_reveals_only_the_staff_name(
    branch, coach, book_appointment
):
    await create_appointment(await create_branch(branch), "10:00", staff=coach)

    error = (await book_appointment("10:30")).json()

    assert (error["code"], error["params"]) == ("staff_booked_elsewhere", {"name": "Coach A"})


async def test_staff_member_who_is_not_bookable_is_refused(server, coach, book_appointment):
    await server.update_row(coach.employee, is_bookable=False)

    assert get_error_code(await book_appointment("10:00")) == "staff_not_bookable"


async def test_closure_refuses_its_local_date(branch, book_appointment):
    await create_closure(branch)

    assert get_error_code(await book_appointment("17:00")) == "branch_closed"


async def test_blocked_time_is_refused(branch, coach, book_appointment):
    await create_blocked_time(branch, coach)

    assert get_error_code(await book_appointment("10:00")) == "blocked_time"


@pytest.fixture
async def half_used_room(branch):
    """A room for 2 that holds 10:00–10:30 and 10:30–11:00."""
    room = await create_resource(branch, capacity=2)
    short_service = await create_service(branch, duration_minutes=30)
    for time in ["10:00", "10:30"]:
        await create_appointment(branch, time, service=short_service, resource_id=room.id)
    return room


async def test_capacity_counts_simultaneous_use(half_used_room, book_appointment):
    assert (await book_appointment("10:00", resource_id=half_used_room.id)).is_success


async def test_full_resource_is_refused(branch, half_used_room, book_appointment):
    await create_appointment(branch, "10:00", resource_id=half_used_room.id)
    short_service = await create_service(branch, duration_minutes=30)

    response = await book_appointment(
        "10:15", service_id=short_service.id, resource_id=half_used_room.id
    )

    assert get_error_code(response) == "resource_at_capacity"


async def test_required_resource_is_assigned_from_the_free_ones(
    server, branch, service, book_appointment
):
    await server.update_row(service, is_resource_required=True)
    await create_appointment(branch, "10:00", resource_id=(await create_resource(branch)).id)
    await create_resource(branch, name="Free room")

    assert get_body(await book_appointment("10:00"))["resource_name"] == "Free room"


async def test_required_resource_is_refused_when_none_is_free(server, service, book_appointment):
    await server.update_row(service, is_resource_required=True)

    assert get_error_code(await book_appointment("10:00")) == "resource_required"


async def test_repeated_request_creates_one_appointment(client, book_appointment):
    idempotency_key = uuid4()
    for _ in range(2):
        get_body(await book_appointment("10:00", idempotency_key=idempotency_key))

    assert len((await get_day_schedule(client))["appointments"]) == 1


async def test_key_reused_with_another_body_is_refused(book_appointment):
    idempotency_key = uuid4()
    await book_appointment("10:00", idempotency_key=idempotency_key)

    response = await book_appointment("14:00", idempotency_key=idempotency_key)

    assert get_error_code(response) == "idempotency_key_reused"


async def test_refused_request_frees_its_key(book_appointment):
    idempotency_key = uuid4()
    await book_appointment("12:00", idempotency_key=idempotency_key)

    assert (await book_appointment("14:00", idempotency_key=idempotency_key)).is_success


async def test_coach_cannot_book_a_colleague(coach, other_coach, customer, service):
    body = build_booking_body(customer, service, other_coach, get_instant("10:00"))

    response = await coach.client.post("/appointments", json=body)

    assert get_error_code(response) == "permission_denied"
