"""The one way in which any area messages customers: `find_channel`, then `enqueue_messages`."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from functools import cache
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import ColumnElement, bindparam, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.base import generate_id
from app.models.customers import Customer
from app.models.messaging import BranchChannel, Message
from app.models.organization import Branch, Brand
from app.models.outbox import OutboxKind
from app.rules.codes import generate_link_token
from app.rules.languages import Language
from app.rules.message_text import (
    render_body,
    render_business_name,
)
from app.rules.messages import STAFF_SENT_KINDS, ChannelType, MessageKind
from app.services.context import BranchContext
from app.services.inserts import insert_rows
from app.services.outbox import enqueue_entries
from app.services.queries import ResultRow, RowQuery, bind_any_id, fetch_rows

RECIPIENTS_QUERY: RowQuery = (
    select(
        col(Customer.id),
        col(Customer.name),
        col(Brand.name).label("brand_name"),
        col(Branch.name).label("branch_name"),
    )
    .join_from(Customer, Brand)
    .join(Branch, col(Branch.brand_id) == Brand.id)
    .where(
        col(Customer.id) == bind_any_id("customer_ids"), col(Branch.id) == bindparam("branch_id")
    )
    # The lock leaves out a customer whom a concurrent transaction deletes or merges.
    .order_by(col(Customer.id))
    .with_for_update(read=True, key_share=True, of=Customer)
)


@dataclass(frozen=True, kw_only=True)
class MessageDraft:
    """`params` fill the template of `kind` in `language`."""

    kind: MessageKind
    customer_id: UUID
    language: Language
    params: Mapping[str, str]
    appointment_id: UUID | None = None
    appointment_start_at: datetime | None = None
    message_id: UUID = field(default_factory=generate_id)


class MessagePayload(BaseModel):
    """An outbox entry is obsolete once the message has a higher `manual_retry_count`."""

    message_id: UUID
    manual_retry_count: int


def build_reachable_filter(channel_type: ChannelType) -> ColumnElement[bool]:
    """Match the customers who may be messaged through a channel of `channel_type`."""
    accepts_messages = ~col(Customer.is_opted_out) & ~col(Customer.is_anonymized)
    if channel_type == ChannelType.EMAIL:
        return accepts_messages & col(Customer.email).is_not(None)
    return accepts_messages


async def enqueue_messages(
    session: AsyncSession,
    context: BranchContext,
    channel: BranchChannel,
    drafts: Sequence[MessageDraft],
) -> None:
    """Log messages in the caller's transaction, to be sent after its commit.

    Drafts of a disabled kind or for an unreachable customer are left out. The number of
    statements does not depend on the number of drafts.
    """
    enabled_drafts = [draft for draft in drafts if draft.kind not in channel.disabled_kinds]
    if not enabled_drafts:
        return
    parameters = {
        "branch_id": context.branch_id,
        "customer_ids": list({draft.customer_id for draft in enabled_drafts}),
    }
    statement = _build_recipients_query(channel.type)
    recipients = {row.id: row for row in await fetch_rows(session, statement, parameters)}
    reachable_drafts = [draft for draft in enabled_drafts if draft.customer_id in recipients]
    rows = [
        _build_message_row(context, channel, draft, recipients[draft.customer_id])
        for draft in reachable_drafts
    ]
    await insert_rows(session, Message, rows)
    payloads = [
        MessagePayload(message_id=draft.message_id, manual_retry_count=0)
        for draft in reachable_drafts
    ]
    await enqueue_entries(session, OutboxKind.MESSAGE, payloads)


@cache
def _build_recipients_query(channel_type: ChannelType) -> RowQuery:
    return RECIPIENTS_QUERY.where(build_reachable_filter(channel_type))


def _build_message_row(
    context: BranchContext, channel: BranchChannel, draft: MessageDraft, recipient: ResultRow
) -> dict[str, object]:
    business_name = render_business_name(
        draft.language, recipient.brand_name, recipient.branch_name
    )
    params = {"customer_name": recipient.name, "business_name": business_name, **draft.params}
    return {
        "id": draft.message_id,
        "branch_id": context.branch_id,
        "customer_id": draft.customer_id,
        "appointment_id": draft.appointment_id,
        "appointment_start_at": draft.appointment_start_at,
        "sender_id": context.actor_id if draft.kind in STAFF_SENT_KINDS else None,
        "kind": draft.kind,
        "channel_type": channel.type,
        "body": render_body(draft.language, draft.kind, params),
        "language": draft.language,
        "created_at": context.now,
        "opt_out_token": generate_link_token(),
    }
