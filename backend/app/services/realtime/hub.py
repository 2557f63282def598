"""Routes what one worker's listener receives to that worker's subscriptions."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from app.schemas.events import ControlType, EventType
from app.services.auth.access import list_branch_user_ids
from app.services.events import EventEnvelope
from app.services.realtime.subscription import Subscription
from app.services.runtime import Runtime


class EventHub:
    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
        self._subscriptions: set[Subscription] = set()
        self._has_listener_connected = False

    @contextmanager
    def open_subscription(self, session_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription(self._runtime, session_id)
        if self._has_listener_connected:
            subscription.enqueue_item(ControlType.READY)
        self._subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions.remove(subscription)

    def announce_ready(self) -> None:
        """Call whenever the listener connects, so that apps refetch what it missed."""
        self._has_listener_connected = True
        for subscription in self._subscriptions:
            subscription.enqueue_item(ControlType.READY)

    async def dispatch_event(self, payload: str) -> None:
        envelope = EventEnvelope.model_validate_json(payload)
        branch_id = envelope.event.branch_id
        member_user_ids: set[UUID] = set()
        if envelope.event.type == EventType.ACCESS_CHANGED and self._subscriptions:
            # The subscription of a user who has just joined does not cover the branch yet.
            async with self._runtime.session_factory.begin() as session:
                member_user_ids = await list_branch_user_ids(session, branch_id)
        for subscription in self._subscriptions:
            if subscription.may_receive_event(envelope) or subscription.user_id in member_user_ids:
                subscription.enqueue_item(envelope)

    async def recheck_session(self, payload: str) -> None:
        session_id = UUID(payload)
        for subscription in self._subscriptions:
            if subscription.session_id == session_id:
                subscription.enqueue_item(ControlType.HEARTBEAT)
