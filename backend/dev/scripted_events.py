"""A stand-in for /ws that emits scripted events: `DEV_SCRIPTED_EVENTS=1 npm run dev`.

After the script it drops the connection, which exercises the app's reconnection.
"""

import asyncio
from contextlib import suppress

from fastapi import FastAPI, WebSocket, WebSocketDisconnect, status
from fastapi.routing import APIWebSocketRoute

from app.api.dependencies import AppRuntime
from app.schemas.events import (
    EVENT_TOPICS,
    ControlMessage,
    ControlType,
    EventType,
    RealtimeEvent,
    SocketCredentials,
)
from app.services.auth.access import load_user_access_by_branch
from app.services.auth.sessions import decode_session_id, load_user_access

STEP_DELAY_SECONDS = 3
SCRIPT = [
    EventType.APPOINTMENT_CREATED,
    EventType.NOTIFICATION_CREATED,
    EventType.APPOINTMENT_MOVED,
    EventType.APPOINTMENT_STATUS_CHANGED,
]


async def emit_scripted_events(websocket: WebSocket, runtime: AppRuntime) -> None:
    """Send each step of `SCRIPT` for every branch of the signed-in user."""
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        credentials = SocketCredentials.model_validate_json(await websocket.receive_text())
        session_id = decode_session_id(credentials.token, runtime.settings)
        async with runtime.session_factory.begin() as session:
            user = await load_user_access(session, session_id, runtime.adapters.clock.get_now())
            branch_ids = list(await load_user_access_by_branch(session, user))

        await websocket.send_text(ControlMessage(type=ControlType.READY).model_dump_json())
        for event_type in SCRIPT:
            await asyncio.sleep(STEP_DELAY_SECONDS)
            topic = EVENT_TOPICS[event_type]
            for branch_id in branch_ids:
                event = RealtimeEvent(
                    type=event_type, topic=topic, branch_id=branch_id, entity_id=None
                )
                await websocket.send_text(event.model_dump_json())
        await websocket.close(status.WS_1012_SERVICE_RESTART)


def replace_event_socket(app: FastAPI) -> None:
    app.router.routes.insert(0, APIWebSocketRoute("/ws", emit_scripted_events))
