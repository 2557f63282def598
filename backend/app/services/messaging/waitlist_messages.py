"""Tells the customers on a waitlist that its class is cancelled."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.catalog import ServiceItem
from app.models.classes import ClassSession, WaitlistEntry
from app.models.organization import Employee
from app.rules.message_text import MESSAGE_TEXTS
from app.rules.messages import MessageKind
from app.services.classes.reads import IS_WAITING
from app.services.context import BranchContext
from app.services.messaging.channel_settings import find_channel
from app.services.messaging.sending import MessageDraft, queue_messages
from app.services.queries import RowQuery, fetch_rows

WAITING_CUSTOMERS_QUERY: RowQuery = (
    select(
        col(WaitlistEntry.customer_id),
        col(ClassSession.start_at),
        col(ServiceItem.name).label("service_name"),
        col(Employee.name).label("staff_name"),
    )
    .join_from(WaitlistEntry, ClassSession)
    .join(ServiceItem, col(ServiceItem.id) == ClassSession.service_id)
    .join(Employee, col(Employee.id) == ClassSession.staff_id)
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
    lines_by_customer: dict[UUID, list[str]] = defaultdict(list)
    for row in await fetch_rows(session, WAITING_CUSTOMERS_QUERY, parameters):
        lines_by_customer[row.customer_id].append(
            MESSAGE_TEXTS.render_appointment_line(
                row.service_name, row.staff_name, row.start_at, context.timezone
            )
        )
    drafts = [
        MessageDraft(
            kind=MessageKind.WAITLIST_CANCELLATION,
            customer_id=customer_id,
            params={"appointments": "\n".join(lines)},
        )
        for customer_id, lines in lines_by_customer.items()
    ]
    await queue_messages(session, context, channel, drafts)
