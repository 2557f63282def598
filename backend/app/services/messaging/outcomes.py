"""Logs the outcome of an attempt, and notifies staff of a permanent failure."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Boolean, bindparam, update
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.adapters.messaging.channel import SENT, SendResult
from app.models.customers import Customer
from app.models.messaging import Message
from app.rules.messages import ChannelType, MessageStatus, get_status_after_attempt
from app.rules.notifications import LinkTarget, NotificationKind
from app.rules.permissions import Permission
from app.schemas.events import EventType
from app.schemas.notifications import NotificationLink
from app.services.context import BranchContext
from app.services.customers.scope import list_scope_employee_ids
from app.services.events import publish_event
from app.services.messaging.sending import MessagePayload
from app.services.notifications.sending import NotificationDraft, send_notifications
from app.services.queries import ResultRow, fetch_rows

CUSTOMER_LOCK_QUERY = (
    select(Customer)
    .join(Message, col(Message.customer_id) == Customer.id)
    .where(Message.id == bindparam("message_id"))
    .with_for_update(read=True, key_share=True, of=Customer)
)

IS_LATEST_ATTEMPT = col(Message.manual_retry_count) == bindparam("expected_retry_count")
# Sets the columns that its parameters name. Of a superseded attempt, only a success is stored.
OUTCOME_STATEMENT = (
    update(Message)
    .where(
        col(Message.id) == bindparam("message_id"),
        col(Message.status) != MessageStatus.SENT,
        IS_LATEST_ATTEMPT | bindparam("is_sent", type_=Boolean),
    )
    .returning(col(Message.id), col(Message.status), col(Message.sender_id))
)


@dataclass(frozen=True)
class AttemptOutcome:
    """`channel_type` is that of the branch at the time of the attempt, if it had a channel."""

    result: SendResult
    channel_type: ChannelType | None
    will_retry: bool


async def store_outcome(
    session: AsyncSession, context: BranchContext, payload: MessagePayload, outcome: AttemptOutcome
) -> None:
    # Deleting a customer locks the customer before their messages, so this does too.
    message_key = {"message_id": payload.message_id}
    customer = (await session.exec(CUSTOMER_LOCK_QUERY, params=message_key)).first()
    if customer is None:
        return
    parameters = {
        **message_key,
        "expected_retry_count": payload.manual_retry_count,
        "is_sent": outcome.result == SENT,
        **_build_outcome_values(context, outcome),
    }
    updated_rows = await fetch_rows(session, OUTCOME_STATEMENT, parameters)
    if not updated_rows:
        return

    [message] = updated_rows
    scope_employee_ids = await list_scope_employee_ids(session, customer)
    await publish_event(
        session,
        EventType.MESSAGE_CHANGED,
        context.branch_id,
        message.id,
        permission=Permission.CUSTOMERS_ALL,
        employee_ids=scope_employee_ids,
    )
    if message.status == MessageStatus.FAILED and not outcome.will_retry:
        draft = _build_failure_draft(message, customer, scope_employee_ids)
        await send_notifications(session, context, [draft])


def _build_outcome_values(context: BranchContext, outcome: AttemptOutcome) -> dict[str, object]:
    status = get_status_after_attempt(outcome.result.failure_reason)
    values: dict[str, object] = {
        "status": status,
        "failure_reason": outcome.result.failure_reason,
        "error_text": outcome.result.error_text,
        "will_retry": outcome.will_retry,
    }
    if outcome.channel_type:
        values["channel_type"] = outcome.channel_type
    if status == MessageStatus.SENT:
        values["sent_at"] = context.now
    return values


def _build_failure_draft(
    message: ResultRow, customer: Customer, scope_employee_ids: set[UUID]
) -> NotificationDraft:
    """Address the sender or, without one, everyone who could send the message again."""
    return NotificationDraft(
        kind=NotificationKind.MESSAGE_FAILED,
        params={"customer_name": customer.name},
        link=NotificationLink(target=LinkTarget.MESSAGE, record_id=message.id),
        employee_ids=[message.sender_id] if message.sender_id else scope_employee_ids,
        permission=None if message.sender_id else Permission.CUSTOMERS_ALL,
        customer_id=customer.id,
    )
