"""What staff send themselves: a written message, a test message, and a retry."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ConflictError, ErrorCode
from app.models.customers import Customer
from app.models.messaging import BranchChannel, Message
from app.models.outbox import OutboxKind
from app.rules.messages import ChannelType, MessageKind, MessageStatus
from app.schemas.messaging import (
    ChannelTestRequest,
    MessageCreateRequest,
    MessageResponse,
    Reachability,
)
from app.services.context import BranchAccess
from app.services.customers.scope import load_customer, load_unlocked_customer
from app.services.idempotency import claim_request
from app.services.messaging.channel_settings import load_channel
from app.services.messaging.log import build_message_scope, get_message
from app.services.messaging.sending import MessageDraft, MessagePayload, enqueue_messages
from app.services.outbox import enqueue_entries
from app.services.queries import load_entity


async def get_reachability(
    session: AsyncSession, access: BranchAccess, customer_id: UUID
) -> Reachability:
    customer = await load_unlocked_customer(session, access, customer_id)
    try:
        channel = await _load_channel_to(session, access, customer)
    except ConflictError as refusal:
        return Reachability(channel_type=None, refusal_code=refusal.code)
    return Reachability(channel_type=channel.type, refusal_code=None)


async def send_message(
    session: AsyncSession, access: BranchAccess, request: MessageCreateRequest
) -> MessageResponse:
    return await _enqueue_once(session, access, request, MessageKind.MANUAL, {"text": request.body})


async def send_test_message(
    session: AsyncSession, access: BranchAccess, request: ChannelTestRequest
) -> MessageResponse:
    return await _enqueue_once(session, access, request, MessageKind.TEST, {})


async def retry_message(
    session: AsyncSession, access: BranchAccess, message_id: UUID
) -> MessageResponse:
    """Queue a failed message again. Any other is left as it is, so a repeat sends nothing."""
    scope = build_message_scope(access)
    message = await load_entity(session, Message, message_id, scope, for_update=True)
    if message.status == MessageStatus.FAILED:
        customer = await load_unlocked_customer(session, access, message.customer_id)
        await _load_channel_to(session, access, customer)
        message.status = MessageStatus.QUEUED
        message.failure_reason = None
        message.error_text = ""
        message.will_retry = False
        message.manual_retry_count += 1
        payload = MessagePayload(
            message_id=message.id, manual_retry_count=message.manual_retry_count
        )
        await enqueue_entries(session, OutboxKind.MESSAGE, [payload])
    return await get_message(session, access, message_id)


async def _enqueue_once(
    session: AsyncSession,
    access: BranchAccess,
    request: MessageCreateRequest | ChannelTestRequest,
    kind: MessageKind,
    params: dict[str, str],
) -> MessageResponse:
    claim = await claim_request(session, access.branch_id, request, access.now)
    if not claim.is_repeat:
        customer = await load_customer(session, access, request.customer_id, for_update=True)
        channel = await _load_channel_to(session, access, customer)
        draft = MessageDraft(
            kind=kind,
            customer_id=customer.id,
            language=access.brand_language,
            params=params,
            message_id=claim.result_id,
        )
        await enqueue_messages(session, access, channel, [draft])
    return await get_message(session, access, claim.result_id)


async def _load_channel_to(
    session: AsyncSession, access: BranchAccess, customer: Customer
) -> BranchChannel:
    """Return the branch's channel, or raise the reason why it cannot reach `customer`."""
    channel = await load_channel(session, access)
    if customer.is_opted_out:
        raise ConflictError(ErrorCode.CUSTOMER_OPTED_OUT, f"customer_id={customer.id} opted out")
    if channel.type == ChannelType.EMAIL and customer.email is None:
        raise ConflictError(
            ErrorCode.CUSTOMER_HAS_NO_EMAIL, f"customer_id={customer.id} has no email"
        )
    return channel
