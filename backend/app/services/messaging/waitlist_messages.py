"""Tells the customers on a waitlist that its class is cancelled."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.classes import ClassSession, WaitlistEntry
from app.rules.messages import MessageKind
from app.services.classes.reads import ENTRY_CLASS_QUERY, IS_WAITING
from app.services.context import BranchContext
from app.services.messaging.appointment_messages import (
    choose_message_language,
    render_appointment_lines,
)
from app.services.messaging.channel_settings import find_channel
from app.services.messaging.sending import MessageDraft, enqueue_messages
from app.services.queries import ResultRow, RowQuery, fetch_rows

WAITING_CUSTOMERS_QUERY: RowQuery = (
    ENTRY_CLASS_QUERY.add_columns(
        col(WaitlistEntry.customer_id),
        col(WaitlistEntry.visitor_language),
    )
    .where(
        col(ClassSession.id).in_(bindparam("class_session_ids")),
        col(ClassSession.start_at) > bindparam("now"),
        IS_WAITING,
    )
    .order_by(col(ClassSession.start_at))
)


async def message_cancelled_waitlists(
    session: AsyncSession, context: BranchContext, class_session_ids: Sequence[UUID]
) -> None:
    """Send each waiting customer one message. Call it before their entries are withdrawn."""
    channel = await find_channel(session, context)
    if channel is None:
        return

    parameters = {"class_session_ids": class_session_ids, "now": context.now}
    rows_by_customer: dict[UUID, list[ResultRow]] = defaultdict(list)
    for row in await fetch_rows(session, WAITING_CUSTOMERS_QUERY, parameters):
        rows_by_customer[row.customer_id].append(row)
    drafts = [_build_draft(context, rows) for rows in rows_by_customer.values()]
    await enqueue_messages(session, context, channel, drafts)


def _build_draft(context: BranchContext, rows: Sequence[ResultRow]) -> MessageDraft:
    """`rows` are one customer's rows of `WAITING_CUSTOMERS_QUERY`."""
    language = choose_message_language(context, rows)
    return MessageDraft(
        kind=MessageKind.WAITLIST_CANCELLATION,
        customer_id=rows[0].customer_id,
        language=language,
        params={"appointments": render_appointment_lines(context, language, rows)},
    )
