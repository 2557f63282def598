"""Delivery of one notification to one phone."""

from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import bindparam
from sqlmodel import col, delete

from app.adapters.push import InvalidPushTokenError, PushToken
from app.models.auth import User, UserSession
from app.models.notifications import DeviceToken, Notification
from app.rules.push_text import render_push_text
from app.schemas.notifications import NotificationReference
from app.services.notifications.inbox import NOTIFICATIONS_QUERY
from app.services.outbox import DeliveryAttempt
from app.services.queries import fetch_rows
from app.services.runtime import Runtime

PUSH_QUERY = (
    NOTIFICATIONS_QUERY.add_columns(
        col(DeviceToken.token), col(DeviceToken.platform), col(User.language)
    )
    .join(DeviceToken, col(DeviceToken.employee_id) == Notification.employee_id)
    .join(UserSession, col(UserSession.id) == DeviceToken.session_id)
    .join(User, col(User.id) == UserSession.user_id)
    .where(
        col(Notification.id) == bindparam("notification_id"),
        col(DeviceToken.id) == bindparam("device_token_id"),
    )
)


class PushPayload(BaseModel):
    notification_id: UUID
    device_token_id: UUID


async def deliver_push(runtime: Runtime, attempt: DeliveryAttempt) -> None:
    """Send nothing if the notification or the token was deleted after the push was queued."""
    payload = PushPayload.model_validate(attempt.payload)
    async with runtime.session_factory.begin() as session:
        rows = await fetch_rows(session, PUSH_QUERY, payload.model_dump())
    if not rows:
        return

    [row] = rows
    title, body = render_push_text(row.language, row.kind, row.params, row.branch_name)
    data = NotificationReference.model_validate(row).model_dump(mode="json")
    device_token = PushToken(row.token, row.platform)
    try:
        await runtime.adapters.push_sender.send(device_token, title, body, data)
    except InvalidPushTokenError:
        async with runtime.session_factory.begin() as session:
            await session.exec(delete(DeviceToken).where(col(DeviceToken.token) == row.token))
