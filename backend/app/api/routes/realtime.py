"""The WebSocket that tells open apps what has changed."""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from app.api.dependencies import AppRuntime
from app.errors import AppError, UnauthenticatedError
from app.schemas.events import SocketCredentials
from app.services.auth.sessions import decode_session_id
from app.services.realtime.hub import EventHub
from app.services.realtime.subscription import Subscription

AUTHENTICATION_TIMEOUT_SECONDS = 10
# A refusal closes the socket with this plus its HTTP status: 4401 or 4403.
CLOSE_CODE_BASE = 4000

router = APIRouter()


@router.websocket("/ws")
async def stream_events(websocket: WebSocket, runtime: AppRuntime) -> None:
    event_hub: EventHub = websocket.state.event_hub
    # Accepted first, because a phone cannot tell a refused handshake from a lost network.
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            session_id = decode_session_id(await _receive_token(websocket), runtime.settings)
            with event_hub.open_subscription(session_id) as subscription:
                await _forward_messages(subscription, websocket)
        except AppError as error:
            await websocket.close(CLOSE_CODE_BASE + error.status_code, error.code)


async def _receive_token(websocket: WebSocket) -> str:
    try:
        message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        return SocketCredentials.model_validate_json(message.get("text") or "").token
    except (TimeoutError, ValidationError) as error:
        raise UnauthenticatedError("the first message holds no token") from error


async def _forward_messages(subscription: Subscription, websocket: WebSocket) -> None:
    async def close_on_disconnect() -> None:
        while (await websocket.receive())["type"] != "websocket.disconnect":
            pass
        subscription.close()

    disconnect_task = asyncio.create_task(close_on_disconnect())
    try:
        async for message in subscription.stream_messages():
            if not disconnect_task.done():
                await websocket.send_text(message.model_dump_json())
    finally:
        disconnect_task.cancel()
