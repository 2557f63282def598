import asyncio
import inspect
import socket
from contextlib import asynccontextmanager

import uvicorn

WAIT_TIMEOUT_SECONDS = 20


async def wait_until(condition):
    """Poll `condition`, which may be asynchronous, and return its first truthy result."""
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while True:
            result = condition()
            if result := await result if inspect.isawaitable(result) else result:
                return result
            await asyncio.sleep(0.01)


@asynccontextmanager
async def serve_app(app):
    """Serve `app` with its lifespan on a loopback port, in this event loop. Yields its address."""
    uvicorn_server = uvicorn.Server(uvicorn.Config(app, log_config=None, access_log=False))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        serve_task = asyncio.create_task(uvicorn_server.serve([listener]))
        try:
            await wait_until(lambda: uvicorn_server.started)
            yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        finally:
            uvicorn_server.should_exit = True
            await serve_task
