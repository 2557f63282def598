import pytest

from app.rules.permissions import Permission
from tests.support.appointments import create_appointment, get_appointment
from tests.support.notifications import list_notification_kinds
from tests.support.organization import create_employee
from tests.support.sales import check_out_visit
from tests.support.server import get_body, get_error_code
from tests.support.team import build_reassignment


@pytest.fixture
async def appointment(branch, coach, customer):
    return await create_appointment(branch, "10:00", staff=coach, customer=customer)


async def list_bookings(client, staff):
    response = await client.get("/reassignments/options", params={"staff_id": staff.id})
    return get_body(response)["bookings"]


async def send_reassignments(client, *reassignments):
    return await client.post("/reassignments", json={"reassignments": reassignments})


async def test_only_free_colleagues_are_offered(branch, client, coach, other_coach, appointment):
    await create_appointment(branch, "10:30", staff=await create_employee(branch))

    [booking] = await list_bookings(client, coach)

    assert booking["free_staff_ids"] == [str(other_coach.id)]


async def test_nobody_is_suggested_when_nobody_is_free(client, coach, appointment):
    [booking] = await list_bookings(client, coach)

    assert booking["suggested_staff_id"] is None


async def test_one_customers_bookings_get_one_colleague(
    branch, client, coach, other_coach, customer, appointment
):
    await create_employee(branch)
    await create_appointment(branch, "14:00", staff=coach, customer=customer)

    bookings = await list_bookings(client, coach)

    assert {booking["suggested_staff_id"] for booking in bookings} == {str(other_coach.id)}


async def test_paid_booking_is_not_cancellable(client, coach, appointment):
    get_body(await check_out_visit(client, appointment))

    [booking] = await list_bookings(client, coach)

    assert not booking["is_cancellable"]


async def test_one_request_reassigns_and_cancels(branch, client, coach, other_coach, appointment):
    second = await create_appointment(branch, "14:00", staff=coach)

    get_body(
        await send_reassignments(
            client, build_reassignment(appointment, other_coach), build_reassignment(second, None)
        )
    )

    assert (await get_appointment(client, appointment.id))["staff_id"] == str(other_coach.id)
    assert (await get_appointment(client, second.id))["status"] == "cancelled"


async def test_simultaneous_bookings_cannot_share_a_colleague(
    branch, client, other_coach, appointment
):
    simultaneous = await create_appointment(branch, "10:00")

    response = await send_reassignments(
        client,
        build_reassignment(appointment, other_coach),
        build_reassignment(simultaneous, other_coach),
    )

    assert get_error_code(response) == "staff_overlap"


async def test_stale_version_is_refused(server, client, other_coach, appointment):
    await server.update_row(appointment, version=2)

    response = await send_reassignments(client, build_reassignment(appointment, other_coach))

    assert get_error_code(response) == "stale_version"


async def test_cancelling_needs_its_permission(branch, appointment):
    scheduler = await create_employee(branch, [Permission.APPOINTMENTS_ALL])

    response = await send_reassignments(scheduler.client, build_reassignment(appointment, None))

    assert get_error_code(response) == "permission_denied"


async def test_new_staff_member_gets_one_notification(
    server, branch, client, coach, other_coach, appointment
):
    second = await create_appointment(branch, "14:00", staff=coach)

    await send_reassignments(
        client,
        build_reassignment(appointment, other_coach),
        build_reassignment(second, other_coach),
    )

    assert await list_notification_kinds(server, other_coach) == ["appointment_batch_booked"]
