"""A clock that each request can set, so that tests pass at any hour and on any weekday."""

from contextvars import ContextVar
from datetime import UTC, datetime

from starlette.requests import HTTPConnection
from starlette.types import ASGIApp, Receive, Scope, Send

TIME_HEADER = "X-Dev-Time"
# A browser cannot add a header to a WebSocket handshake, but it sends cookies.
TIME_COOKIE = "dev_time"

request_time: ContextVar[datetime | None] = ContextVar("request_time", default=None)


class DevClock:
    """Reads the request's `X-Dev-Time` header, else `fixed_time`, else the system time."""

    def __init__(self, fixed_time: datetime | None = None) -> None:
        self.fixed_time = fixed_time

    def get_now(self) -> datetime:
        return (request_time.get() or self.fixed_time or datetime.now(UTC)).astimezone(UTC)


class TimeHeaderMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        token = request_time.set(_read_requested_time(scope))
        try:
            await self._app(scope, receive, send)
        finally:
            request_time.reset(token)


def _read_requested_time(scope: Scope) -> datetime | None:
    match scope["type"]:
        case "http":
            time_text = HTTPConnection(scope).headers.get(TIME_HEADER)
        case "websocket":
            time_text = HTTPConnection(scope).cookies.get(TIME_COOKIE)
        case _:
            return None
    return datetime.fromisoformat(time_text) if time_text else None
