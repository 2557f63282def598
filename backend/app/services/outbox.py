"""At-least-once delivery, after the commit, of what a transaction sends to other systems.

Attempts are timed by the database's clock, which all workers share.
"""

import asyncio
import logging
from collections.abc import Awaitable, Callable, Mapping, Sequence
from datetime import timedelta
from typing import Any
from uuid import UUID

from pydantic import BaseModel, Field
from sqlalchemy import bindparam, delete, func, insert, select, update
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import DeliveryError
from app.models.outbox import OutboxEntry, OutboxKind
from app.services.channels import Channel
from app.services.queries import execute_statement, fetch_models, get_response_columns
from app.services.runtime import Runtime

logger = logging.getLogger(__name__)

BATCH_SIZE = 20
MAX_ATTEMPT_COUNT = 8
# Doubles with each attempt, so the last one starts about an hour after the first.
FIRST_RETRY_DELAY = timedelta(seconds=30)
# Below FIRST_RETRY_DELAY, so that two attempts of one entry never overlap.
ATTEMPT_TIMEOUT_SECONDS = 20


class DeliveryAttempt(BaseModel):
    id: UUID
    kind: OutboxKind
    # Kept out of logs.
    payload: dict[str, Any] = Field(repr=False)
    attempt_count: int

    @property
    def is_last(self) -> bool:
        return self.attempt_count >= MAX_ATTEMPT_COUNT


# Returns when the entry needs no further attempt, and raises to have it retried. It must hold no
# transaction while it waits for another system.
DeliveryHandler = Callable[[Runtime, DeliveryAttempt], Awaitable[None]]

# RETURNING wakes the workers. PostgreSQL merges the identical notifications of a transaction.
ENQUEUE_STATEMENT = (
    insert(OutboxEntry)
    .values(next_attempt_at=func.now())
    .returning(func.pg_notify(Channel.OUTBOX.value, ""))
)
DELETE_STATEMENT = delete(OutboxEntry).where(col(OutboxEntry.id) == bindparam("entry_id"))

DUE_ENTRIES = (
    select(col(OutboxEntry.id))
    .where(col(OutboxEntry.next_attempt_at) <= func.now())
    .order_by(col(OutboxEntry.next_attempt_at))
    .limit(BATCH_SIZE)
    .with_for_update(skip_locked=True)
    .cte()
)
# A claim schedules the retry in advance, which also covers a worker that dies while sending.
CLAIM_STATEMENT = (
    update(OutboxEntry)
    .where(col(OutboxEntry.id) == DUE_ENTRIES.c.id)
    .values(
        attempt_count=col(OutboxEntry.attempt_count) + 1,
        next_attempt_at=func.now() + func.power(2, OutboxEntry.attempt_count) * FIRST_RETRY_DELAY,
    )
    .returning(*get_response_columns(OutboxEntry, DeliveryAttempt))
)


async def enqueue_entries(
    session: AsyncSession, kind: OutboxKind, payloads: Sequence[BaseModel]
) -> None:
    if not payloads:
        return
    rows = [{"kind": kind, "payload": payload.model_dump(mode="json")} for payload in payloads]
    await execute_statement(session, ENQUEUE_STATEMENT, rows)


async def deliver_due_entries(
    runtime: Runtime, handlers: Mapping[OutboxKind, DeliveryHandler]
) -> None:
    """Attempt every due entry once. Any number of calls may run at the same time."""
    while True:
        async with runtime.session_factory.begin() as session:
            attempts = await fetch_models(session, DeliveryAttempt, CLAIM_STATEMENT)
        await asyncio.gather(
            *(_run_attempt(runtime, handlers[attempt.kind], attempt) for attempt in attempts)
        )
        if len(attempts) < BATCH_SIZE:
            return


async def _run_attempt(
    runtime: Runtime, handler: DeliveryHandler, attempt: DeliveryAttempt
) -> None:
    try:
        await asyncio.wait_for(handler(runtime, attempt), ATTEMPT_TIMEOUT_SECONDS)
    except Exception as error:
        reason = error if isinstance(error, DeliveryError) else type(error).__name__
        logger.warning(
            "delivery failed: %s is_last=%s: %s", attempt, attempt.is_last, reason, exc_info=error
        )
        if not attempt.is_last:
            return
    async with runtime.session_factory.begin() as session:
        await execute_statement(session, DELETE_STATEMENT, {"entry_id": attempt.id})
