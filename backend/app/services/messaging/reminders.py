"""Reminds customers of the appointments that start within `REMINDER_LEAD_TIME`."""

from datetime import datetime

from sqlalchemy import exists
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.appointments import Appointment
from app.models.messaging import BranchChannel, Message
from app.models.organization import Branch
from app.rules.appointment_status import AppointmentStatus
from app.rules.intervals import Interval
from app.rules.messages import REMINDER_LEAD_TIME, MessageKind
from app.rules.permissions import Module
from app.services.appointments.reads import build_start_filter
from app.services.auth.branch_context import BRANCH_CONTEXT_QUERY, build_branch_context
from app.services.context import BranchContext
from app.services.messaging.appointment_messages import APPOINTMENTS_QUERY, build_appointment_draft
from app.services.messaging.channel_settings import CHANNEL_QUERY
from app.services.messaging.sending import build_reachable_filter, enqueue_messages
from app.services.queries import fetch_rows

REQUIRED_MODULES = {Module.APPOINTMENTS, Module.MESSAGING}

CONNECTED_BRANCHES_QUERY = BRANCH_CONTEXT_QUERY.join(
    BranchChannel, col(BranchChannel.branch_id) == Branch.id
)

# A confirmation within the lead time counts too, or a reminder would follow it minutes later.
IS_REMINDED = exists().where(
    col(Message.appointment_id) == Appointment.id,
    col(Message.customer_id) == Appointment.customer_id,
    col(Message.appointment_start_at) == Appointment.start_at,
    col(Message.created_at) >= col(Appointment.start_at) - REMINDER_LEAD_TIME,
)
UNREMINDED_QUERY = APPOINTMENTS_QUERY.where(
    col(Appointment.status) == AppointmentStatus.BOOKED, ~IS_REMINDED
)


async def list_reminding_branches(session: AsyncSession, now: datetime) -> list[BranchContext]:
    rows = await fetch_rows(session, CONNECTED_BRANCHES_QUERY)
    contexts = [build_branch_context(row, now) for row in rows]
    return [context for context in contexts if context.modules >= REQUIRED_MODULES]


async def enqueue_due_reminders(session: AsyncSession, context: BranchContext) -> None:
    """The lock on the branch's channel lets one worker at a time find and queue them."""
    locking_query = CHANNEL_QUERY.with_for_update(skip_locked=True)
    channel = (await session.exec(locking_query, params={"branch_id": context.branch_id})).first()
    if channel is None or MessageKind.REMINDER in channel.disabled_kinds:
        return
    statement = UNREMINDED_QUERY.where(
        col(Appointment.branch_id) == context.branch_id,
        build_start_filter(Interval(context.now, context.now + REMINDER_LEAD_TIME)),
        build_reachable_filter(channel.type),
    )
    drafts = [
        build_appointment_draft(context, MessageKind.REMINDER, [row])
        for row in await fetch_rows(session, statement)
    ]
    await enqueue_messages(session, context, channel, drafts)
