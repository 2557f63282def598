"""Deletes rows that no longer have a use. The outbox deletes each entry once it is delivered."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import SQLColumnExpression, delete, select, tuple_
from sqlalchemy.orm import class_mapper
from sqlmodel import SQLModel, col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.auth import SignInCode, UserSession
from app.models.notifications import Notification
from app.models.request_tracking import IdempotencyKey, RateLimitCounter

BATCH_SIZE = 5000
# A punch whose response was lost can wait in a phone's queue for weeks before it is sent again.
IDEMPOTENCY_KEY_RETENTION = timedelta(days=180)
NOTIFICATION_RETENTION = timedelta(days=180)


@dataclass(frozen=True)
class RetentionPolicy:
    """A row of `model` expires `duration` after its `timestamp`."""

    model: type[SQLModel]
    timestamp: SQLColumnExpression[datetime]
    duration: timedelta = timedelta(0)


RETENTION_POLICIES = [
    RetentionPolicy(SignInCode, col(SignInCode.expires_at)),
    RetentionPolicy(UserSession, col(UserSession.expires_at)),
    RetentionPolicy(RateLimitCounter, col(RateLimitCounter.window_end_at)),
    RetentionPolicy(IdempotencyKey, col(IdempotencyKey.created_at), IDEMPOTENCY_KEY_RETENTION),
    RetentionPolicy(Notification, col(Notification.created_at), NOTIFICATION_RETENTION),
]


async def delete_expired_batch(
    session: AsyncSession, policy: RetentionPolicy, now: datetime
) -> int:
    """Delete up to BATCH_SIZE rows that no other transaction has locked. Return their count."""
    key_columns = class_mapper(policy.model).primary_key
    expired_keys = (
        select(*key_columns)
        .where(policy.timestamp <= now - policy.duration)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    result = await session.exec(delete(policy.model).where(tuple_(*key_columns).in_(expired_keys)))
    return result.rowcount
