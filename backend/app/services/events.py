"""Publishing of change events through PostgreSQL's NOTIFY."""

from collections.abc import Iterable
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import bindparam, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.rules.permissions import Permission
from app.schemas.events import EVENT_TOPICS, EventType, RealtimeEvent
from app.services.queries import fetch_rows

EVENT_CHANNEL = "foyer_events"
NOTIFY_STATEMENT = select(func.pg_notify(EVENT_CHANNEL, bindparam("payload")))


class EventEnvelope(BaseModel):
    """An event with its audience: see `publish_event`."""

    event: RealtimeEvent
    permission: Permission | None
    employee_ids: set[UUID]


async def publish_event(
    session: AsyncSession,
    event_type: EventType,
    branch_id: UUID,
    entity_id: UUID | None = None,
    *,
    permission: Permission | None = None,
    employee_ids: Iterable[UUID] = (),
) -> None:
    """Send an event when the transaction commits.

    It is for the holders of `permission` at the branch and for `employee_ids`. With neither
    argument it is for everyone at the branch.
    """
    event = RealtimeEvent(
        type=event_type, topic=EVENT_TOPICS[event_type], branch_id=branch_id, entity_id=entity_id
    )
    envelope = EventEnvelope(event=event, permission=permission, employee_ids=set(employee_ids))
    await fetch_rows(session, NOTIFY_STATEMENT, {"payload": envelope.model_dump_json()})
