import pytest
from sqlalchemy import text

from app.api.routes import realtime
from app.factory import create_app
from app.rules.permissions import EmployeeStatus
from app.schemas.events import EventType
from app.services import channels
from app.services.auth.sessions import SESSION_LIFETIME
from app.services.realtime import subscription
from dev import scripted_events
from tests.support.loopback import serve_app
from tests.support.notifications import remove_roles
from tests.support.realtime import (
    connect_socket,
    open_event_socket,
    receive_message,
    wait_for_close_code,
)

TERMINATE_LISTENER = text(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
    " WHERE datname = current_database() AND application_name = :name"
).bindparams(name=channels.LISTENER_NAME)


@pytest.fixture
def short_heartbeat(monkeypatch):
    monkeypatch.setattr(subscription, "HEARTBEAT_INTERVAL_SECONDS", 0.3)


@pytest.mark.parametrize("first_message", ['{"token": "invalid"}', "{}", "not json", b"binary"])
async def test_invalid_first_message_closes_with_4401(server, server_url, first_message):
    async with connect_socket(server_url, server.now) as socket:
        await socket.send(first_message)

        assert await wait_for_close_code(socket) == 4401


async def test_missing_first_message_closes_with_4401(server, server_url, monkeypatch):
    monkeypatch.setattr(realtime, "AUTHENTICATION_TIMEOUT_SECONDS", 0.05)

    async with connect_socket(server_url, server.now) as socket:
        assert await wait_for_close_code(socket) == 4401


async def test_idle_socket_receives_a_heartbeat(coach, open_socket, short_heartbeat):
    socket = await open_socket(coach)

    assert await receive_message(socket) == {"type": "heartbeat"}


async def test_sign_out_closes_with_4401(server, coach, open_socket):
    socket = await open_socket(coach)

    await server.create_client(coach.token).post("/auth/sign-out")

    assert await wait_for_close_code(socket) == 4401


async def test_session_expiry_closes_with_4401(server, coach, open_socket, short_heartbeat):
    socket = await open_socket(coach)

    server.set_time(server.now + SESSION_LIFETIME)

    assert await wait_for_close_code(socket) == 4401


async def test_lost_role_closes_with_4403(branch, coach, open_socket, commit_event):
    socket = await open_socket(coach)

    await remove_roles(branch, coach)
    await commit_event(EventType.ACCESS_CHANGED, branch)

    assert await wait_for_close_code(socket) == 4403


async def test_leaving_closes_with_4403_without_an_event(
    server, coach, open_socket, short_heartbeat
):
    socket = await open_socket(coach)

    await server.update_row(coach.employee, status=EmployeeStatus.LEFT)

    assert await wait_for_close_code(socket) == 4403


async def test_events_resume_after_the_listener_loses_the_database(
    server, coach, open_socket, book_appointment, monkeypatch
):
    monkeypatch.setattr(channels, "RECONNECT_DELAY_SECONDS", 0.05)
    socket = await open_socket(coach)

    await server.fetch_all(TERMINATE_LISTENER)

    assert await receive_message(socket) == {"type": "ready"}
    await book_appointment("10:00")
    assert (await receive_message(socket))["type"] == "appointment.created"


async def test_stand_in_socket_emits_its_script(server, coach, monkeypatch):
    monkeypatch.setattr(scripted_events, "STEP_DELAY_SECONDS", 0)
    app = create_app(server.runtime.settings, server.adapters, clock_jobs={})
    scripted_events.replace_event_socket(app)

    async with serve_app(app) as url, open_event_socket(url, coach.token, server.now) as socket:
        event_types = [(await receive_message(socket))["type"] for _ in scripted_events.SCRIPT]

    assert event_types == scripted_events.SCRIPT
