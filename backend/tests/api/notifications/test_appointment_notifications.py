import pytest
from sqlmodel import select

from app.models.notifications import Notification
from app.rules.appointment_status import AppointmentStatus
from app.rules.permissions import Permission
from app.schemas.events import EventType
from app.services.appointments.announcements import announce_changes
from app.services.auth.access import load_access_by_branch
from tests.support.appointments import build_booking_body, create_appointment, get_appointment
from tests.support.customers import create_customer
from tests.support.notifications import list_notification_kinds, list_notifications, register_device
from tests.support.organization import create_employee
from tests.support.server import get_body, get_instant
from tests.support.statements import record_statements


@pytest.fixture
async def appointment(branch, coach):
    return await create_appointment(branch, staff=coach)


async def move_appointment(client, appointment, staff):
    body = {
        "version": 1,
        "staff_id": staff.id,
        "resource_id": None,
        "start_at": get_instant("14:00"),
    }
    get_body(await client.post(f"/appointments/{appointment.id}/move", json=body))


async def announce_as_owner(
    session, branch, appointments, event_type=EventType.APPOINTMENT_CREATED
):
    access_by_branch = await load_access_by_branch(session, branch.owner.id, branch.server.now)
    await announce_changes(session, access_by_branch[branch.id], event_type, appointments)


async def count_batch_statements(server, branch, staff_count):
    appointments = []
    for _ in range(staff_count):
        staff = await create_employee(branch)
        await register_device(server, staff.token)
        appointments += [
            await create_appointment(branch, time, staff=staff) for time in ("09:00", "10:00")
        ]
    with record_statements(server) as statements:
        async with server.begin_transaction() as session:
            await announce_as_owner(session, branch, appointments)
    return len(statements)


async def test_booking_notifies_its_staff_member_in_branch_time(server, book_appointment, coach):
    await book_appointment("10:00")

    [notification] = await list_notifications(server, coach)
    assert notification["kind"] == "appointment_booked"
    assert notification["params"] == {
        "customer_name": "Hana Sato",
        "service_name": "Personal training",
        "date": "2027-03-02",
        "time": "10:00",
    }


async def test_notification_links_to_the_appointment(server, book_appointment, coach):
    appointment = get_body(await book_appointment("10:00"))

    [notification] = await list_notifications(server, coach)
    assert notification["link"]["record_id"] == appointment["id"]


async def test_notification_is_found_by_the_customer_it_names(
    server, book_appointment, coach, customer
):
    await book_appointment("10:00")

    statement = select(Notification.employee_id).where(Notification.customer_id == customer.id)
    assert await server.fetch_all(statement) == [coach.id]


async def test_visitor_booking_and_cancellation_notify(server, visitor, coach):
    await visitor.cancel_booking(get_body(await visitor.book_slot()))

    assert await list_notification_kinds(server, coach) == [
        "appointment_cancelled",
        "appointment_booked_by_visitor",
    ]


async def test_undoing_a_check_in_adds_no_notification(server, client, appointment, coach):
    server.set_time(get_instant("09:30"))

    get_body(await client.post(f"/appointments/{appointment.id}/check-in"))
    get_body(await client.delete(f"/appointments/{appointment.id}/check-in"))

    assert await list_notification_kinds(server, coach) == ["appointment_checked_in"]


async def test_booking_does_not_notify_colleagues(server, book_appointment, other_coach):
    get_body(await book_appointment("10:00"))

    assert await list_notifications(server, other_coach) == []


async def test_own_booking_does_not_notify(server, branch, service, coach):
    customer = await create_customer(branch, coach_id=coach.id)
    body = build_booking_body(customer, service, coach, get_instant("10:00"))

    get_body(await coach.client.post("/appointments", json=body))

    assert await list_notifications(server, coach) == []


async def test_staff_member_who_may_not_see_appointments_is_not_notified(
    server, branch, book_appointment
):
    staff = await create_employee(branch, [Permission.PUNCHES_OWN])

    get_body(await book_appointment("10:00", staff_id=staff.id))

    assert await list_notifications(server, staff) == []


async def test_move_gives_the_new_time(server, client, appointment, coach):
    await move_appointment(client, appointment, coach)

    [notification] = await list_notifications(server, coach)
    assert (notification["kind"], notification["params"]["time"]) == ("appointment_moved", "14:00")


async def test_reassignment_notifies_both_staff_members(
    server, client, appointment, coach, other_coach
):
    await move_appointment(client, appointment, other_coach)

    assert await list_notification_kinds(server, coach) == ["appointment_reassigned"]
    assert await list_notification_kinds(server, other_coach) == ["appointment_booked"]


async def test_taking_over_an_appointment_does_not_notify_the_actor(server, branch, appointment):
    manager = await create_employee(branch, Permission)

    await move_appointment(manager.client, appointment, manager)

    assert await list_notifications(server, manager) == []


async def test_cancellation_and_its_undo_both_notify(server, client, appointment, coach):
    await client.post(f"/appointments/{appointment.id}/cancel")
    await client.post(f"/appointments/{appointment.id}/restore")

    assert await list_notification_kinds(server, coach) == [
        "appointment_restored",
        "appointment_cancelled",
    ]


async def test_editing_a_note_does_not_notify(server, client, appointment, coach):
    body = await get_appointment(client, appointment.id) | {"notes": "Sore knee"}

    get_body(await client.put(f"/appointments/{appointment.id}", json=body))

    assert await list_notifications(server, coach) == []


@pytest.mark.parametrize(
    "event_type", [EventType.APPOINTMENT_STATUS_CHANGED, EventType.APPOINTMENT_CREATED]
)
async def test_check_in_and_walk_in_notify_as_checked_in(server, branch, coach, event_type):
    appointment = await create_appointment(branch, staff=coach, status=AppointmentStatus.CHECKED_IN)

    async with server.begin_transaction() as session:
        await announce_as_owner(session, branch, [appointment], event_type)

    assert await list_notification_kinds(server, coach) == ["appointment_checked_in"]


async def test_rollback_leaves_no_notification(server, branch, appointment, coach):
    async with server.begin_transaction() as session:
        await announce_as_owner(session, branch, [appointment])
        await session.rollback()

    assert await list_notifications(server, coach) == []


async def test_batch_makes_one_notification_with_its_earliest_start(server, branch, coach):
    appointments = [
        await create_appointment(branch, time, staff=coach) for time in ("15:00", "09:00", "11:00")
    ]

    async with server.begin_transaction() as session:
        await announce_as_owner(session, branch, appointments)

    [notification] = await list_notifications(server, coach)
    assert notification["params"] == {"appointment_count": 3, "date": "2027-03-02", "time": "09:00"}


async def test_batch_statement_count_does_not_grow_with_staff(server, branch):
    expected_count = await count_batch_statements(server, branch, staff_count=1)

    assert await count_batch_statements(server, branch, staff_count=4) == expected_count
