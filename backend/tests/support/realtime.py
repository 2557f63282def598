import asyncio
import json
from contextlib import asynccontextmanager, suppress

from websockets import ConnectionClosed
from websockets.asyncio.client import connect

from dev.clock import TIME_COOKIE
from tests.support.loopback import WAIT_TIMEOUT_SECONDS


def connect_socket(server_url, now):
    headers = {"Cookie": f"{TIME_COOKIE}={now.isoformat()}"}
    socket_url = f"{server_url.replace('http', 'ws')}/ws"
    return connect(socket_url, additional_headers=headers, max_queue=None, proxy=None)


@asynccontextmanager
async def open_event_socket(server_url, token, now):
    """Yield a socket that has sent `token` and received `ready`."""
    async with connect_socket(server_url, now) as socket:
        await socket.send(json.dumps({"token": token}))
        assert await receive_message(socket) == {"type": "ready"}
        yield socket


async def receive_message(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), WAIT_TIMEOUT_SECONDS))


async def wait_for_close_code(socket):
    await asyncio.wait_for(socket.wait_closed(), WAIT_TIMEOUT_SECONDS)
    return socket.close_code


async def receive_until_close(socket):
    """Return the remaining events, without heartbeats."""
    messages = []
    with suppress(ConnectionClosed):
        while True:
            messages.append(await receive_message(socket))
    return [message for message in messages if message["type"] != "heartbeat"]
