from uuid import uuid4

import pytest

from app.rules.default_roles import FRONT_DESK_ROLE
from app.rules.permissions import Permission
from tests.support import classes
from tests.support.appointments import create_appointment, get_appointment
from tests.support.attendance import create_leave_type, grant_leave
from tests.support.leave_reassignments import (
    build_class_reassignment,
    build_leave_reassignment_body,
    build_preview_query,
)
from tests.support.messaging import connect_channel
from tests.support.organization import create_branch, create_employee
from tests.support.server import get_body, get_error_code
from tests.support.team import build_reassignment, end_employment


@pytest.fixture
async def appointment(branch, coach):
    return await create_appointment(branch, "14:00", staff=coach)


@pytest.fixture
async def class_session(branch, coach):
    """Starts at 10:00, with Ben and Leo."""
    class_session = await classes.create_class_session(branch, staff=coach)
    await classes.enroll_new_customers(branch, class_session, "Ben", "Leo")
    return class_session


@pytest.fixture
async def leave_type(branch):
    return await create_leave_type(branch)


async def get_preview(client, staff, start_time="00:00"):
    params = build_preview_query(staff.id, start_time)
    return get_body(await client.get("/reassignments/leave", params=params))


async def list_bookings(*args):
    [branch] = (await get_preview(*args))["branches"]
    return branch["bookings"]


async def apply_reassignment(client, staff, *reassignments, **overrides):
    body = build_leave_reassignment_body(staff.id, reassignments=reassignments, **overrides)
    return await client.post("/reassignments/leave", json=body)


async def list_request_statuses(staff):
    return [request["status"] for request in get_body(await staff.client.get("/requests"))["items"]]


async def test_preview_lists_a_class_once_in_time_order(client, coach, appointment, class_session):
    bookings = await list_bookings(client, coach)

    assert [row["record"]["id"] for row in bookings] == [str(class_session.id), str(appointment.id)]


async def test_preview_covers_only_the_interval(client, coach, appointment, class_session):
    bookings = await list_bookings(client, coach, "13:00")

    assert [row["record"]["id"] for row in bookings] == [str(appointment.id)]


async def test_busy_colleague_is_not_offered_a_class(
    branch, client, coach, other_coach, class_session
):
    await create_appointment(branch, "10:00")

    [booking] = await list_bookings(client, coach)

    assert booking["free_staff_ids"] == [str(other_coach.id)]


async def test_class_with_a_paid_seat_is_not_cancellable(client, coach, class_session):
    await classes.check_out_seat(
        client, (await classes.get_roster(client, class_session))["seats"][0]
    )

    [booking] = await list_bookings(client, coach)

    assert not booking["is_cancellable"]


async def test_preview_only_counts_bookings_at_an_inaccessible_branch(branch, coach):
    await classes.create_class_session(await create_branch(branch), staff=coach)
    receptionist = await create_employee(branch, FRONT_DESK_ROLE.permissions)

    preview = await get_preview(receptionist.client, coach)

    assert (preview["branches"], preview["hidden_booking_count"]) == ([], 1)


async def test_existing_leave_is_shown_only_to_an_approver(branch, client, coach):
    await grant_leave(branch, coach)
    receptionist = await create_employee(branch, FRONT_DESK_ROLE.permissions)

    assert len((await get_preview(client, coach))["overlapping_leave"]) == 1
    assert (await get_preview(receptionist.client, coach))["overlapping_leave"] == []


async def test_retry_records_one_approved_leave(client, coach, leave_type):
    values = {"leave_type_id": leave_type.id, "idempotency_key": uuid4()}
    for _ in range(2):
        get_body(await apply_reassignment(client, coach, **values))

    assert await list_request_statuses(coach) == ["approved"]


async def test_seats_follow_a_reassigned_class(client, coach, other_coach, class_session):
    get_body(
        await apply_reassignment(
            client, coach, build_class_reassignment(class_session, other_coach)
        )
    )

    roster = await classes.get_roster(client, class_session)
    assert {row["staff_name"] for row in [roster, *roster["seats"]]} == {"Coach B"}


async def test_customers_are_told_of_each_outcome(
    branch, client, coach, other_coach, appointment, class_session
):
    get_body(await connect_channel(branch))
    items = [
        build_reassignment(appointment, other_coach),
        build_class_reassignment(class_session, None),
    ]

    get_body(await apply_reassignment(client, coach, *items))

    assert await classes.list_message_recipients(client, "move") == ["Hana Sato"]
    assert await classes.list_message_recipients(client, "cancellation") == ["Ben", "Leo"]


async def test_written_message_reaches_only_the_period(
    branch, client, coach, appointment, class_session
):
    get_body(await connect_channel(branch))
    morning = {"start_minute": 9 * 60, "end_minute": 12 * 60}

    get_body(await apply_reassignment(client, coach, part_of_day=morning, customer_message="Sorry"))

    assert await classes.list_message_recipients(client, "manual") == ["Ben", "Leo"]


async def test_written_message_requires_its_permission(branch, coach):
    scheduler = await create_employee(branch, [Permission.APPOINTMENTS_ALL])

    response = await apply_reassignment(scheduler.client, coach, customer_message="Sorry")

    assert get_error_code(response) == "permission_denied"


async def test_one_conflict_stores_nothing(
    branch, client, coach, other_coach, appointment, class_session, leave_type
):
    await create_appointment(branch, "10:00", staff=other_coach)
    items = [
        build_reassignment(appointment, other_coach),
        build_class_reassignment(class_session, other_coach),
    ]

    response = await apply_reassignment(client, coach, *items, leave_type_id=leave_type.id)

    assert get_error_code(response) == "staff_overlap"
    assert (await get_appointment(client, appointment.id))["staff_name"] == "Coach A"
    assert await list_request_statuses(coach) == []


async def test_class_of_another_employee_is_not_found(client, other_coach, class_session):
    response = await apply_reassignment(
        client, other_coach, build_class_reassignment(class_session, None)
    )

    assert get_error_code(response) == "not_found"


async def test_seat_cannot_be_reassigned_without_its_class(
    client, coach, other_coach, class_session
):
    seat = (await classes.get_roster(client, class_session))["seats"][0]
    item = {"appointment_id": seat["id"], "version": 1, "staff_id": other_coach.id}

    assert get_error_code(await apply_reassignment(client, coach, item)) == "not_found"


async def test_departure_reassigns_a_class(client, coach, other_coach, class_session):
    reassignments = [build_class_reassignment(class_session, other_coach)]

    get_body(await end_employment(client, coach, "2027-03-01", reassignments=reassignments))

    assert (await classes.get_roster(client, class_session))["staff_name"] == "Coach B"


async def test_class_left_by_a_departure_counts_as_one_booking(client, coach, class_session):
    employee = get_body(await end_employment(client, coach, "2027-03-01"))

    assert [row["booking_count"] for row in employee["uncovered_bookings"]] == [1]
