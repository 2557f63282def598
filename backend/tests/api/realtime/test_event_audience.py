from uuid import uuid4

import pytest

from app.rules.default_roles import FRONT_DESK_ROLE
from app.rules.permissions import EmployeeStatus, Module, Permission
from app.schemas.events import EventType
from tests.support.notifications import create_notification
from tests.support.organization import assign_role, create_branch, create_employee, disable_module
from tests.support.realtime import receive_message
from tests.support.server import get_body


@pytest.fixture
def collect_event_types(branch, commit_event):
    """Return the types sent to a socket so far. Events are ordered, so a marker ends the list."""

    async def collect_until_marker(socket):
        await commit_event(EventType.ACCESS_CHANGED, branch)
        event_types = []
        while (message := await receive_message(socket))["type"] != EventType.ACCESS_CHANGED:
            event_types.append(message["type"])
        return event_types

    return collect_until_marker


async def test_front_desk_receives_a_booking_as_ids(branch, open_socket, book_appointment):
    socket = await open_socket(await create_employee(branch, FRONT_DESK_ROLE.permissions))

    appointment = get_body(await book_appointment("10:00"))

    assert await receive_message(socket) == {
        "type": "appointment.created",
        "topic": "appointments",
        "branch_id": str(branch.id),
        "entity_id": appointment["id"],
    }


async def test_coach_receives_their_own_booking(
    coach, open_socket, book_appointment, collect_event_types
):
    socket = await open_socket(coach)

    await book_appointment("10:00")

    assert await collect_event_types(socket) == ["appointment.created", "notification.created"]


async def test_coach_does_not_receive_a_colleagues_booking(
    other_coach, open_socket, book_appointment, collect_event_types
):
    socket = await open_socket(other_coach)

    get_body(await book_appointment("10:00"))

    assert await collect_event_types(socket) == []


async def test_own_booking_needs_the_own_scope_permission(
    branch, open_socket, book_appointment, collect_event_types
):
    staff = await create_employee(branch, [Permission.PUNCHES_OWN])
    socket = await open_socket(staff)

    get_body(await book_appointment("10:00", staff_id=staff.id))

    assert await collect_event_types(socket) == []


async def test_branch_without_a_role_sends_nothing(
    branch, coach, open_socket, commit_event, collect_event_types
):
    socket = await open_socket(coach)

    await commit_event(EventType.CATALOG_CHANGED, await create_branch(branch))

    assert await collect_event_types(socket) == []


async def test_disabled_module_sends_nothing(
    branch, open_socket, commit_event, collect_event_types
):
    await disable_module(branch, Module.APPOINTMENTS)
    socket = await open_socket(branch.owner)

    await commit_event(EventType.APPOINTMENT_MOVED, branch)

    assert await collect_event_types(socket) == []


async def test_onboarding_employee_receives_no_booking(
    branch, open_socket, book_appointment, collect_event_types
):
    socket = await open_socket(
        await create_employee(branch, Permission, status=EmployeeStatus.ONBOARDING)
    )

    get_body(await book_appointment("10:00"))

    assert await collect_event_types(socket) == []


async def test_granted_permission_applies_to_an_open_socket(
    branch, other_coach, open_socket, commit_event, book_appointment
):
    socket = await open_socket(other_coach)
    await assign_role(branch, other_coach, [Permission.APPOINTMENTS_ALL])

    await commit_event(EventType.ACCESS_CHANGED, branch)
    await book_appointment("10:00")

    assert (await receive_message(socket))["type"] == "access.changed"
    assert (await receive_message(socket))["type"] == "appointment.created"


async def test_role_at_a_further_branch_reaches_an_open_socket(
    branch, coach, open_socket, commit_event
):
    socket = await open_socket(coach)
    riverside = await create_branch(branch)

    await assign_role(riverside, coach)
    await commit_event(EventType.ACCESS_CHANGED, riverside)

    assert (await receive_message(socket))["branch_id"] == str(riverside.id)


async def test_marking_as_read_reaches_the_users_other_phone(server, branch, coach, open_socket):
    await create_notification(branch, coach)
    socket = await open_socket(coach)

    await server.create_client(await server.create_token(coach.email)).post("/notifications/read")

    assert (await receive_message(socket))["type"] == "notification.read"


async def test_audience_larger_than_one_notify_payload_is_reached(
    branch, coach, open_socket, commit_event, collect_event_types
):
    socket = await open_socket(coach)
    employee_ids = [*(uuid4() for _ in range(400)), coach.id]

    await commit_event(EventType.NOTIFICATION_CREATED, branch, employee_ids=employee_ids)

    assert await collect_event_types(socket) == ["notification.created"]
