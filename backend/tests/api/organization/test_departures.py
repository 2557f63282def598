import pytest

from app.jobs.departures import complete_departures
from tests.support.appointments import create_appointment, get_appointment, get_day_schedule
from tests.support.attendance import AFTER_MARCH, create_pay_terms, lock_month
from tests.support.customers import create_customer
from tests.support.organization import assign_role, create_organization, create_role
from tests.support.server import DEFAULT_DATE, get_body, get_error_code, get_instant
from tests.support.team import add_employee, build_reassignment, end_employment, get_employee

NEXT_DATE = "2027-03-03"


@pytest.fixture
async def later_appointment(branch, coach):
    return await create_appointment(branch, "10:00", NEXT_DATE, staff=coach)


@pytest.fixture
async def own_customer(branch, coach):
    return await create_customer(branch, coach_id=coach.id)


async def preview_departure(client, actor, should_end_access_now=False):
    params = {"last_day": DEFAULT_DATE, "should_end_access_now": should_end_access_now}
    return get_body(await client.get(f"/employees/{actor.id}/departure/preview", params=params))


def list_booking_ids(preview):
    return [
        booking["record"]["id"] for branch in preview["branches"] for booking in branch["bookings"]
    ]


async def run_job_at(server, time, date):
    server.set_time(get_instant(time, date))
    await complete_departures(server.runtime)


async def rehire_employee(client, actor, role, rehire_date):
    body = {"rehire_date": rehire_date, "role_ids": [role.id]}
    return await client.post(f"/employees/{actor.id}/rehire", json=body)


async def get_coach_id(client, customer):
    return get_body(await client.get(f"/customers/{customer.id}"))["coach_id"]


async def test_access_lasts_through_the_last_day(server, client, coach):
    get_body(await end_employment(client, coach))

    await run_job_at(server, "23:59", DEFAULT_DATE)

    assert (await coach.client.get("/home")).is_success


async def test_sessions_end_at_local_midnight_after_the_last_day(server, client, coach):
    get_body(await end_employment(client, coach))

    await run_job_at(server, "00:00", NEXT_DATE)

    assert get_error_code(await coach.client.get("/home")) == "unauthenticated"


@pytest.mark.parametrize("terms", [{"should_end_access_now": True}, {"last_day": "2027-03-01"}])
async def test_sessions_end_at_once(client, coach, terms):
    get_body(await end_employment(client, coach, **terms))

    assert get_error_code(await coach.client.get("/home")) == "unauthenticated"


async def test_session_keeps_only_the_users_other_organization(server, client, coach):
    other_branch = await create_organization(server)
    get_body(
        await add_employee(other_branch.owner.client, await create_role(other_branch), coach.email)
    )

    get_body(await end_employment(client, coach, should_end_access_now=True))

    [membership] = get_body(await server.create_client(coach.token).get("/account"))["memberships"]
    assert membership["branch"]["id"] == str(other_branch.id)


async def test_cancelled_departure_keeps_access(server, client, coach):
    get_body(await end_employment(client, coach))
    get_body(await client.delete(f"/employees/{coach.id}/departure"))

    await run_job_at(server, "09:00", NEXT_DATE)

    assert (await coach.client.get("/home")).is_success


async def test_former_employee_stays_listed_at_the_home_branch(client, coach):
    get_body(await end_employment(client, coach, should_end_access_now=True))

    employees = get_body(await client.get("/employees"))

    assert [item["name"] for item in employees if item["status"] == "left"] == ["Coach A"]


async def test_default_merchant_cannot_leave(branch, client):
    assert (
        get_error_code(await end_employment(client, branch.owner))
        == "default_merchant_not_removable"
    )


async def test_last_day_before_the_hire_date_is_refused(client, coach):
    assert (
        get_error_code(await end_employment(client, coach, "2025-12-31"))
        == "last_day_before_hire_date"
    )


async def test_last_day_inside_a_locked_month_is_refused(server, client, coach):
    server.set_time(AFTER_MARCH)
    await lock_month(client)

    assert get_error_code(await end_employment(client, coach, "2027-03-30")) == "month_locked"


async def test_last_day_at_the_end_of_a_locked_month_is_accepted(server, client, coach):
    server.set_time(AFTER_MARCH)
    await lock_month(client)

    assert (await end_employment(client, coach, "2027-03-31")).is_success


async def test_booking_after_the_last_day_is_refused(client, coach, book_appointment):
    get_body(await end_employment(client, coach))

    assert get_error_code(await book_appointment("10:00", NEXT_DATE)) == "staff_not_working"


async def test_schedule_does_not_disclose_the_last_day(client, coach):
    get_body(await end_employment(client, coach))

    [member] = (await get_day_schedule(client))["staff"]

    assert "last_day" not in member


async def test_preview_lists_only_bookings_after_the_last_day(
    branch, client, coach, later_appointment
):
    await create_appointment(branch, "10:00", staff=coach)

    assert list_booking_ids(await preview_departure(client, coach)) == [str(later_appointment.id)]


async def test_preview_of_a_dismissal_includes_todays_bookings(branch, client, coach):
    appointment = await create_appointment(branch, "10:00", staff=coach)

    preview = await preview_departure(client, coach, should_end_access_now=True)

    assert list_booking_ids(preview) == [str(appointment.id)]


async def test_preview_only_counts_bookings_outside_the_callers_scope(
    recruiter, coach, later_appointment
):
    preview = await preview_departure(recruiter.client, coach)

    assert (preview["branches"], preview["hidden_booking_count"]) == ([], 1)


async def test_booking_at_another_branch_is_reassigned(client, second_branch, coach, other_coach):
    await assign_role(second_branch, coach)
    await assign_role(second_branch, other_coach)
    appointment = await create_appointment(second_branch, "10:00", NEXT_DATE, staff=coach)

    get_body(
        await end_employment(
            client, coach, reassignments=[build_reassignment(appointment, other_coach)]
        )
    )

    stored = await get_appointment(second_branch.owner.client, appointment.id)
    assert stored["staff_id"] == str(other_coach.id)


async def test_booking_of_another_employee_is_not_found(branch, client, coach):
    cancellation = build_reassignment(await create_appointment(branch), None)

    assert (
        get_error_code(await end_employment(client, coach, reassignments=[cancellation]))
        == "not_found"
    )


async def test_refused_reassignment_keeps_the_employment(
    branch, client, coach, other_coach, later_appointment
):
    await create_appointment(branch, "10:00", NEXT_DATE, staff=other_coach)

    await end_employment(
        client, coach, reassignments=[build_reassignment(later_appointment, other_coach)]
    )

    assert (await get_employee(client, coach.id))["last_day"] is None


@pytest.mark.parametrize("should_end_access_now", [False, True])
async def test_booking_that_was_left_out_is_reported(
    client, coach, later_appointment, should_end_access_now
):
    response = await end_employment(client, coach, should_end_access_now=should_end_access_now)

    [bookings] = get_body(response)["uncovered_bookings"]
    assert (bookings["booking_count"], bookings["first_date"]) == (1, NEXT_DATE)


async def test_booking_of_a_current_employee_is_not_reported(client, coach, later_appointment):
    assert (await get_employee(client, coach.id))["uncovered_bookings"] == []


async def test_customers_go_to_the_chosen_coach(branch, client, coach, other_coach, own_customer):
    handover = {"brand_id": branch.brand.id, "coach_id": other_coach.id}

    get_body(await end_employment(client, coach, customer_handovers=[handover]))

    assert await get_coach_id(client, own_customer) == str(other_coach.id)


async def test_remaining_customers_lose_their_coach(client, coach, own_customer):
    get_body(await end_employment(client, coach, should_end_access_now=True))

    assert await get_coach_id(client, own_customer) is None


async def test_rehired_employee_can_sign_in_again(server, branch, client, coach, role):
    get_body(await end_employment(client, coach, "2027-01-31"))
    get_body(await rehire_employee(client, coach, role, DEFAULT_DATE))

    coach_client = server.create_client(await server.create_token(coach.email))

    assert (await coach_client.get(f"/branches/{branch.id}/home")).is_success


async def test_rehire_date_must_follow_the_last_day(client, coach, role):
    get_body(await end_employment(client, coach, "2027-01-31"))

    assert (
        get_error_code(await rehire_employee(client, coach, role, "2027-01-31"))
        == "rehire_date_too_early"
    )


@pytest.mark.parametrize(
    ("month", "expected_net"),
    [("2026-12", "36000.00"), ("2027-01", "11612.90"), ("2027-03", "17419.35")],
)
async def test_days_between_employments_are_unpaid(
    server, branch, client, coach, role, month, expected_net
):
    server.set_time(AFTER_MARCH)
    await create_pay_terms(branch, coach)
    get_body(await end_employment(client, coach, "2027-01-10"))
    get_body(await rehire_employee(client, coach, role, "2027-03-17"))

    payslip = get_body(await client.get(f"/employees/{coach.id}/payslips/{month}"))

    assert payslip["calculation"]["net"] == expected_net
