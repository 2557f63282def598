"""The messages for one open app. They cover every branch of its user."""

import asyncio
import random
from collections.abc import AsyncIterator
from time import monotonic
from uuid import UUID

from app.errors import ErrorCode, ForbiddenError
from app.schemas.events import ControlMessage, ControlType, EventType, RealtimeEvent
from app.services.auth.access import load_user_access_by_branch
from app.services.auth.sessions import load_user_access
from app.services.context import BranchAccess
from app.services.events import EventEnvelope
from app.services.runtime import Runtime

# Each heartbeat checks access again, which catches what ends with time alone.
HEARTBEAT_INTERVAL_SECONDS = 25


class Subscription:
    def __init__(self, runtime: Runtime, session_id: UUID) -> None:
        self.session_id = session_id
        # None until access has been loaded for the first time.
        self.user_id: UUID | None = None
        self._runtime = runtime
        self._access_by_branch: dict[UUID, BranchAccess] = {}
        self._queue: asyncio.Queue[EventEnvelope | ControlType | None] = asyncio.Queue()
        # With jitter, sockets that reconnect together do not all reload their access at once.
        self._heartbeat_deadline = monotonic() + HEARTBEAT_INTERVAL_SECONDS * random.uniform(0.5, 1)

    def may_receive_event(self, envelope: EventEnvelope) -> bool:
        return self.user_id is None or bool(self._list_affected_branches(envelope))

    def enqueue_item(self, item: EventEnvelope | ControlType) -> None:
        self._queue.put_nowait(item)

    def close(self) -> None:
        self._queue.put_nowait(None)

    async def stream_messages(self) -> AsyncIterator[RealtimeEvent | ControlMessage]:
        """Yield messages until `close` is called.

        Raises `UnauthenticatedError` when the session ends, and `ForbiddenError` when the user
        loses a branch.
        """
        while (item := await self._wait_for_item()) is not None:
            if isinstance(item, ControlType):
                await self._reload_access()
                yield ControlMessage(type=item)
                continue
            if item.event.type == EventType.ACCESS_CHANGED:
                await self._reload_access()
            for access in self._list_affected_branches(item):
                if item.is_visible_to(access):
                    yield item.event.model_copy(update={"branch_id": access.branch_id})

    def _list_affected_branches(self, envelope: EventEnvelope) -> list[BranchAccess]:
        if envelope.brand_id is None:
            access = self._access_by_branch.get(envelope.event.branch_id)
            return [access] if access else []
        return [
            access
            for access in self._access_by_branch.values()
            if access.brand_id == envelope.brand_id
        ]

    async def _wait_for_item(self) -> EventEnvelope | ControlType | None:
        try:
            async with asyncio.timeout(self._heartbeat_deadline - monotonic()):
                return await self._queue.get()
        except TimeoutError:
            self._heartbeat_deadline = monotonic() + HEARTBEAT_INTERVAL_SECONDS
            return ControlType.HEARTBEAT

    async def _reload_access(self) -> None:
        now = self._runtime.adapters.clock.get_now()
        async with self._runtime.session_factory.begin() as session:
            user = await load_user_access(session, self.session_id, now)
            access_by_branch = await load_user_access_by_branch(session, user)
        if lost_branch_ids := self._access_by_branch.keys() - access_by_branch.keys():
            raise ForbiddenError(
                ErrorCode.BRANCH_ACCESS_DENIED,
                f"user_id={user.user_id} lost access to branch_ids={lost_branch_ids}",
            )
        self.user_id = user.user_id
        self._access_by_branch = access_by_branch
