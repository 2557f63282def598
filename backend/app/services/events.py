"""Publishing of change events, and who may receive them."""

from collections.abc import Iterable
from uuid import UUID
from weakref import WeakKeyDictionary

from pydantic import BaseModel
from sqlalchemy import Text, bindparam, func, select
from sqlalchemy.event import listens_for
from sqlalchemy.orm import Session, SessionTransaction
from sqlmodel.ext.asyncio.session import AsyncSession

from app.rules.permissions import IMPLIED_PERMISSIONS, EmployeeStatus, Permission
from app.schemas.events import EVENT_TOPICS, TOPIC_MODULES, EventType, RealtimeEvent, Topic
from app.services.channels import Channel, notify_channel
from app.services.context import BranchAccess

# Keeps an envelope below NOTIFY's limit of 8,000 bytes.
MAX_EMPLOYEES_PER_ENVELOPE = 150

# One line of JSON for each event, since the driver would escape the items of a list in Python.
PAYLOAD_LINES = func.string_to_table(bindparam("payloads", type_=Text), "\n")
NOTIFY_ALL_STATEMENT = select(func.pg_notify(Channel.EVENTS.value, PAYLOAD_LINES))

# The entry of a transaction that is rolled back disappears with the transaction.
queued_payloads: WeakKeyDictionary[SessionTransaction, list[str]] = WeakKeyDictionary()


class EventEnvelope(BaseModel):
    """An event with its audience: see `publish_event`."""

    event: RealtimeEvent
    permission: Permission | None
    employee_ids: set[UUID]
    brand_id: UUID | None = None

    def is_visible_to(self, access: BranchAccess) -> bool:
        topic = self.event.topic
        if access.employee_status != EmployeeStatus.ACTIVE and topic != Topic.ACCOUNT:
            return False
        if topic in TOPIC_MODULES and TOPIC_MODULES[topic] not in access.modules:
            return False
        if self.permission is None:
            return not self.employee_ids or access.employee_id in self.employee_ids
        if access.employee_id in self.employee_ids:
            own_scope_permission = IMPLIED_PERMISSIONS.get(self.permission)
            return own_scope_permission is None or own_scope_permission in access.permissions
        return self.permission in access.permissions


async def publish_event(
    session: AsyncSession,
    event_type: EventType,
    branch_id: UUID,
    entity_id: UUID | None = None,
    *,
    permission: Permission | None = None,
    employee_ids: Iterable[UUID] = (),
    brand_id: UUID | None = None,
) -> None:
    """Send an event when the transaction commits.

    It is for the holders of `permission` at the branch and for `employee_ids`. With neither
    argument it is for everyone at the branch. `brand_id` extends it to that brand's branches.
    """
    event = RealtimeEvent(
        type=event_type, topic=EVENT_TOPICS[event_type], branch_id=branch_id, entity_id=entity_id
    )
    all_ids = list(employee_ids)
    for offset in range(0, max(len(all_ids), 1), MAX_EMPLOYEES_PER_ENVELOPE):
        chunk_ids = set(all_ids[offset : offset + MAX_EMPLOYEES_PER_ENVELOPE])
        envelope = EventEnvelope(
            event=event, permission=permission, employee_ids=chunk_ids, brand_id=brand_id
        )
        await _enqueue_payload(session, envelope.model_dump_json())


async def _enqueue_payload(session: AsyncSession, payload: str) -> None:
    transaction = session.sync_session.get_transaction()
    if transaction is None or session.in_nested_transaction():
        # PostgreSQL itself discards the payloads of a savepoint that is rolled back.
        await notify_channel(session, Channel.EVENTS, payload)
    else:
        queued_payloads.setdefault(transaction, []).append(payload)


@listens_for(Session, "before_commit")
def _send_queued_payloads(session: Session) -> None:
    """Send all events of a transaction in one statement."""
    transaction = session.get_transaction()
    if transaction is None or session.in_nested_transaction():
        return
    if payloads := queued_payloads.pop(transaction, None):
        session.connection().execute(NOTIFY_ALL_STATEMENT, {"payloads": "\n".join(payloads)})
