"""A clock that each request can set, so that tests pass at any hour and on any weekday."""

from contextvars import ContextVar
from datetime import UTC, datetime

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Receive, Scope, Send

TIME_HEADER = "X-Dev-Time"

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
        header = Headers(scope=scope).get(TIME_HEADER) if "headers" in scope else None
        token = request_time.set(datetime.fromisoformat(header) if header else None)
        try:
            await self._app(scope, receive, send)
        finally:
            request_time.reset(token)
