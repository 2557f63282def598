import pytest

from app.rules.default_roles import MANAGER_ROLE
from tests.support.appointments import create_appointment, get_day_schedule
from tests.support.attendance import (
    create_leave_type,
    decide_request,
    grant_leave,
    request_leave,
    request_overtime,
)
from tests.support.notifications import list_notification_kinds, list_notifications
from tests.support.organization import assign_role, create_branch, create_employee
from tests.support.server import get_body, get_error_code


@pytest.fixture
async def leave_type(branch):
    return await create_leave_type(branch)


@pytest.fixture
async def manager(branch):
    return await create_employee(branch, MANAGER_ROLE.permissions)


@pytest.fixture
async def pending_leave(coach, leave_type):
    return get_body(await request_leave(coach.client, leave_type))


async def test_overlapping_leave_is_refused(coach, leave_type, pending_leave):
    response = await request_leave(coach.client, leave_type, "2027-03-01", "2027-03-03")

    assert get_error_code(response) == "request_overlap"


async def test_adjacent_parts_of_a_day_do_not_overlap(coach, leave_type):
    get_body(await request_leave(coach.client, leave_type, hours=(9, 11)))

    assert (await request_leave(coach.client, leave_type, hours=(11, 12))).is_success


async def test_second_overtime_request_for_a_date_is_refused(coach):
    get_body(await request_overtime(coach.client))

    assert get_error_code(await request_overtime(coach.client)) == "request_overlap"


@pytest.mark.parametrize(
    ("last_date", "hours", "expected_code"),
    [
        ("2027-03-01", None, "period_end_before_start"),
        (None, (11, 9), "period_end_before_start"),
        ("2027-03-03", (9, 11), "invalid_input"),
        ("2029-01-01", None, "leave_too_long"),
    ],
)
async def test_invalid_leave_period_is_refused(coach, leave_type, last_date, hours, expected_code):
    response = await request_leave(coach.client, leave_type, last_date=last_date, hours=hours)

    assert get_error_code(response) == expected_code


async def test_withdrawal_frees_the_dates(coach, leave_type, pending_leave):
    get_body(await coach.client.post(f"/requests/{pending_leave['id']}/withdrawal"))

    assert (await request_leave(coach.client, leave_type)).is_success


async def test_approved_request_cannot_be_withdrawn(branch, coach):
    request = await grant_leave(branch, coach)

    response = await coach.client.post(f"/requests/{request['id']}/withdrawal")

    assert get_error_code(response) == "request_already_decided"


async def test_manager_cannot_approve_their_own_request(manager):
    request = get_body(await request_overtime(manager.client))

    assert get_error_code(await decide_request(manager.client, request)) == "own_request_decision"


async def test_default_merchant_approves_their_own_request(client):
    request = get_body(await request_overtime(client))

    assert get_body(await decide_request(client, request))["status"] == "approved"


async def test_request_from_another_branch_goes_to_the_home_branch(server, branch, coach, manager):
    second_branch = await create_branch(branch)
    await assign_role(second_branch, coach)

    request = get_body(await request_overtime(second_branch.create_client(coach)))

    [notification] = await list_notifications(server, manager)
    assert notification["link"]["record_id"] == request["id"]
    assert get_body(await second_branch.owner.client.get("/approvals/counts")) == [
        {"branch_id": str(branch.id), "pending_count": 1}
    ]


async def test_decision_notifies_the_employee(server, client, coach, pending_leave):
    await decide_request(client, pending_leave, "rejected")

    assert await list_notification_kinds(server, coach) == ["request_rejected"]


async def test_decision_marks_only_its_own_notification_as_read(
    server, branch, coach, pending_leave
):
    get_body(await request_overtime(coach.client))

    await decide_request(branch.owner.client, pending_leave)

    notifications = await list_notifications(server, branch.owner)
    assert [item["kind"] for item in notifications if item["is_read"]] == ["leave_requested"]


async def test_home_counts_only_requests_that_the_caller_may_decide(manager, pending_leave):
    get_body(await request_overtime(manager.client))

    assert get_body(await manager.client.get("/home"))["attendance"]["approval_count"] == 1


async def test_leave_lists_local_appointments_and_counts_the_others(branch, coach, pending_leave):
    appointment = await create_appointment(branch, "10:00", staff=coach)
    await create_appointment(await create_branch(branch), "14:00", staff=coach)

    request = get_body(await branch.owner.client.get(f"/requests/{pending_leave['id']}"))

    assert [item["id"] for item in request["affected_appointments"]] == [str(appointment.id)]
    assert request["other_appointment_count"] == 1


async def test_approved_leave_blocks_a_booking(branch, coach, book_appointment):
    await grant_leave(branch, coach)

    assert get_error_code(await book_appointment("10:00")) == "staff_on_leave"


async def test_pending_leave_allows_a_booking(pending_leave, book_appointment):
    assert (await book_appointment("10:00")).is_success


async def test_cancelled_leave_allows_a_booking(branch, client, coach, book_appointment):
    get_body(await decide_request(client, await grant_leave(branch, coach), "cancelled"))

    assert (await book_appointment("10:00")).is_success


async def test_schedule_shows_leave_without_its_reason(branch, client, coach):
    await grant_leave(branch, coach, hours=(9, 11))

    [period] = (await get_day_schedule(client))["unavailable_periods"]

    assert (period["kind"], period["reason"], period["record_id"]) == ("leave", "", None)


async def test_editing_a_leave_type_keeps_existing_requests(client, leave_type, pending_leave):
    body = {"name": "Paid leave", "paid_percent": 100}

    get_body(await client.put(f"/leave-types/{leave_type.id}", json=body))

    assert get_body(await client.get(f"/requests/{pending_leave['id']}"))["paid_percent"] == 0
