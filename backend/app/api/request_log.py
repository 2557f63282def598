import logging
from time import perf_counter
from uuid import uuid4

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.contextvars import bind_contextvars

logger = logging.getLogger(__name__)

REQUEST_ID_HEADER = "X-Request-Id"


class RequestLogMiddleware:
    """Gives each request an id, and logs it by its route's name instead of its URL.

    Wrap the whole app in it: `add_middleware` would not see the response to an unexpected error.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        request_id = uuid4().hex
        # Stays bound until the request's task ends, so uvicorn's record of an exception has it.
        bind_contextvars(request_id=request_id)
        start_seconds = perf_counter()
        status_code: int | None = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message)[REQUEST_ID_HEADER] = request_id
            await send(message)

        try:
            await self._app(scope, receive, send_with_request_id)
        finally:
            fields = {
                "method": scope["method"],
                "operation": scope["route"].name if "route" in scope else None,
                "status": status_code,
                "duration_ms": round((perf_counter() - start_seconds) * 1000, 1),
            }
            logger.info("request", extra=fields)
