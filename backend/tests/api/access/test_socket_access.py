"""The socket's part of the access table: who may connect, and who receives each change."""

import json
from dataclasses import dataclass

import pytest

from app.rules.permissions import EmployeeStatus, Permission
from app.schemas.events import EventType
from app.services.auth.sessions import SESSION_LIFETIME
from tests.api.access.sending import (
    CASES,
    create_foreign_branch,
    create_request_values,
    parametrize_cases,
    send_request,
)
from tests.api.access.table import Level
from tests.support.organization import create_branch, create_employee
from tests.support.realtime import (
    connect_socket,
    receive_message,
    receive_until_close,
    wait_for_close_code,
)
from tests.support.server import get_body


@dataclass(frozen=True)
class EventCase:
    """The route `operation_id` sends `event_type` to holders of `permission`, or to all."""

    operation_id: str
    event_type: EventType
    permission: Permission | None = None
    level: Level = Level.BRANCH


EVENT_CASES = [
    EventCase("create_appointment", EventType.APPOINTMENT_CREATED, Permission.APPOINTMENTS_ALL),
    EventCase("move_appointment", EventType.APPOINTMENT_MOVED, Permission.APPOINTMENTS_ALL),
    EventCase("create_blocked_time", EventType.AVAILABILITY_CHANGED, Permission.APPOINTMENTS_ALL),
    EventCase("cancel_class_session", EventType.CLASS_SESSION_CHANGED, Permission.APPOINTMENTS_ALL),
    EventCase("update_customer", EventType.CUSTOMER_CHANGED, Permission.CUSTOMERS_ALL, Level.BRAND),
    EventCase("create_product", EventType.SALES_CHANGED, Permission.ORDERS_CHECKOUT, Level.BRAND),
    EventCase("void_invoice", EventType.SALES_CHANGED, Permission.ORDERS_CHECKOUT),
    EventCase("decide_request", EventType.REQUEST_CHANGED, Permission.REQUESTS_APPROVE),
    EventCase("create_service", EventType.CATALOG_CHANGED),
]


@pytest.fixture
def observe_case(server, branch, open_socket):
    """Run a case as the owner, and return the types of the events that `observer` receives."""

    async def collect_event_types(case, observer):
        route_case = next(item for item in CASES if item.operation_id == case.operation_id)
        values = await create_request_values(route_case, branch)
        owner_socket = await open_socket(branch.owner)
        socket = await open_socket(observer)

        get_body(await send_request(server.create_client(branch.owner.token), route_case, values))
        while (await receive_message(owner_socket))["type"] != case.event_type:
            pass
        # The close follows every event that is already queued for the socket.
        get_body(await server.create_client(observer.token).post("/auth/sign-out"))
        return {message["type"] for message in await receive_until_close(socket)}

    return collect_event_types


@pytest.fixture
def get_close_code(server, server_url):
    async def connect_with_token(token):
        async with connect_socket(server_url, server.now) as socket:
            await socket.send(json.dumps({"token": token}))
            return await wait_for_close_code(socket)

    return connect_with_token


async def test_socket_without_token_is_refused(get_close_code):
    assert await get_close_code(None) == 4401


async def test_token_with_a_foreign_signature_is_refused(coach, other_coach, get_close_code):
    claims, _ = coach.token.rsplit(".", 1)
    _, signature = other_coach.token.rsplit(".", 1)

    assert await get_close_code(f"{claims}.{signature}") == 4401


async def test_expired_session_is_refused(server, coach, get_close_code):
    server.set_time(server.now + SESSION_LIFETIME)

    assert await get_close_code(coach.token) == 4401


async def test_revoked_session_is_refused(server, coach, get_close_code):
    get_body(await server.create_client(coach.token).post("/auth/sign-out"))

    assert await get_close_code(coach.token) == 4401


@parametrize_cases(EVENT_CASES)
async def test_required_permission_is_enough(case, branch, observe_case):
    employee = await create_employee(branch, [case.permission] if case.permission else [])

    assert case.event_type in await observe_case(case, employee)


@parametrize_cases([case for case in EVENT_CASES if case.permission])
async def test_every_other_permission_is_not_enough(case, branch, observe_case):
    employee = await create_employee(branch, set(Permission) - {case.permission})

    assert case.event_type not in await observe_case(case, employee)


@parametrize_cases(EVENT_CASES)
async def test_employee_outside_the_branch_or_brand_receives_nothing(case, branch, observe_case):
    foreign_employee = await create_employee(
        await create_foreign_branch(branch, case.level), Permission
    )

    assert await observe_case(case, foreign_employee) == set()


# One case for each way of routing: by permission, to a whole brand, and to everyone at a branch.
ROUTING_CASES = [
    case
    for case in EVENT_CASES
    if case.operation_id in {"create_appointment", "update_customer", "create_service"}
]


@parametrize_cases(ROUTING_CASES)
async def test_employee_of_another_organization_receives_nothing(case, branch, observe_case):
    foreign_branch = await create_foreign_branch(branch, Level.ORGANIZATION)

    assert await observe_case(case, foreign_branch.owner) == set()


@pytest.mark.parametrize("status", [EmployeeStatus.ONBOARDING, EmployeeStatus.LEFT])
@parametrize_cases(ROUTING_CASES)
async def test_inactive_employee_receives_nothing(case, status, branch, observe_case):
    employee = await create_employee(branch, Permission, status=status)

    assert await observe_case(case, employee) == set()


@parametrize_cases([case for case in EVENT_CASES if case.level == Level.BRAND])
async def test_brand_event_needs_the_permission_at_the_receiving_branch(case, branch, observe_case):
    other_permissions = set(Permission) - {case.permission}
    employee = await create_employee(await create_branch(branch), other_permissions)

    assert await observe_case(case, employee) == set()
