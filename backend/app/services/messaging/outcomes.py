"""Logs the outcome of an attempt, and tells staff of a message that failed for good."""

from dataclasses import dataclass
from uuid import UUID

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
    customer_query = (
        select(Customer)
        .join(Message, col(Message.customer_id) == Customer.id)
        .where(Message.id == payload.message_id)
        .with_for_update(read=True, key_share=True, of=Customer)
    )
    customer = (await session.exec(customer_query)).first()
    message = await session.get(Message, payload.message_id, with_for_update=True)
    if customer is None or message is None or message.status == MessageStatus.SENT:
        return
    is_superseded = message.manual_retry_count != payload.manual_retry_count
    if is_superseded and outcome.result != SENT:
        return

    message.status = get_status_after_attempt(outcome.result.failure_reason)
    message.failure_reason = outcome.result.failure_reason
    message.error_text = outcome.result.error_text
    message.will_retry = outcome.will_retry
    message.channel_type = outcome.channel_type or message.channel_type
    if message.status == MessageStatus.SENT:
        message.sent_at = context.now

    scope_employee_ids = await list_scope_employee_ids(session, customer)
    await publish_event(
        session,
        EventType.MESSAGE_CHANGED,
        context.branch_id,
        message.id,
        permission=Permission.CUSTOMERS_ALL,
        employee_ids=scope_employee_ids,
    )
    if message.status == MessageStatus.FAILED and not message.will_retry:
        draft = _build_failure_draft(message, customer, scope_employee_ids)
        await send_notifications(session, context, [draft])


def _build_failure_draft(
    message: Message, customer: Customer, scope_employee_ids: set[UUID]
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
