"""One attempt to send a logged message."""

import logging
from datetime import datetime

from sqlalchemy import bindparam
from sqlmodel import col

from app.adapters.messaging.channel import MessageEnvelope, SendResult
from app.config import Settings
from app.errors import DeliveryError
from app.models.appointments import Appointment
from app.models.customers import Customer
from app.models.messaging import BranchChannel, Message
from app.models.organization import Branch, Brand
from app.rules.appointment_status import AppointmentStatus
from app.rules.message_text import (
    render_business_name,
    render_subject,
)
from app.rules.messages import UNDELIVERED_STATUSES, FailureReason, MessageKind
from app.rules.permissions import Module
from app.services.auth.branch_context import BRANCH_CONTEXT_QUERY, build_branch_context
from app.services.messaging.opt_out import build_opt_out_url
from app.services.messaging.outcomes import AttemptOutcome, store_outcome
from app.services.messaging.sending import MessagePayload
from app.services.outbox import DeliveryAttempt
from app.services.queries import ResultRow, fetch_rows
from app.services.runtime import Runtime

logger = logging.getLogger(__name__)

DELIVERY_QUERY = (
    BRANCH_CONTEXT_QUERY.add_columns(
        col(Brand.name).label("brand_name"),
        col(Branch.name).label("branch_name"),
        col(BranchChannel.credential_ref),
        col(Message.id).label("message_id"),
        col(Message.customer_id),
        col(Message.kind),
        col(Message.body),
        col(Message.language),
        col(Message.opt_out_token),
        col(Message.appointment_start_at),
        col(Customer.name).label("customer_name"),
        col(Customer.phone),
        col(Customer.email),
        col(Customer.is_opted_out),
        col(Appointment.status).label("appointment_status"),
    )
    .join(Message, col(Message.branch_id) == Branch.id)
    .join(Customer, col(Customer.id) == Message.customer_id)
    .outerjoin(BranchChannel, col(BranchChannel.branch_id) == Branch.id)
    # Finds no appointment if it has since been given another start or customer.
    .outerjoin(
        Appointment,
        (col(Appointment.id) == Message.appointment_id)
        & (col(Appointment.start_at) == Message.appointment_start_at)
        & (col(Appointment.customer_id) == Message.customer_id),
    )
    .where(
        col(Message.id) == bindparam("message_id"),
        col(Message.manual_retry_count) == bindparam("manual_retry_count"),
        col(Message.status).in_(UNDELIVERED_STATUSES),
    )
)


class MessageDeliveryError(DeliveryError):
    """Makes the outbox attempt the message again."""


async def deliver_message(runtime: Runtime, attempt: DeliveryAttempt) -> None:
    """Send nothing if the message was sent, retried manually or deleted after it was queued."""
    payload = MessagePayload.model_validate(attempt.payload)
    async with runtime.session_factory.begin() as session:
        rows = await fetch_rows(session, DELIVERY_QUERY, payload.model_dump())
    if not rows:
        return

    [row] = rows
    context = build_branch_context(row, runtime.adapters.clock.get_now())
    credentials = runtime.adapters.message_channels.list_credentials(context.organization_id)
    channel_type = credentials.get(row.credential_ref)
    if row.is_opted_out:
        result = SendResult(FailureReason.OPTED_OUT)
    elif _is_outdated(row, context.now):
        result = SendResult(FailureReason.OUTDATED)
    elif channel_type is None or Module.MESSAGING not in context.modules:
        result = SendResult(FailureReason.NO_CHANNEL)
    else:
        result = await _send_message(runtime, row)

    outcome = AttemptOutcome(
        result, channel_type, will_retry=result.is_retryable and not attempt.is_last
    )
    async with runtime.session_factory.begin() as session:
        await store_outcome(session, context, payload, outcome)
    if outcome.will_retry:
        raise MessageDeliveryError(f"message_id={row.message_id} reason={result.failure_reason}")


def _is_outdated(row: ResultRow, now: datetime) -> bool:
    """Return whether the body names an appointment that has since started or changed."""
    if row.appointment_start_at is None:
        return False
    is_cancellation = row.kind == MessageKind.CANCELLATION
    expected_status = AppointmentStatus.CANCELLED if is_cancellation else AppointmentStatus.BOOKED
    return bool(row.appointment_status != expected_status or row.appointment_start_at <= now)


async def _send_message(runtime: Runtime, row: ResultRow) -> SendResult:
    envelope = _build_envelope(runtime.settings, row)
    channel = runtime.adapters.message_channels.create_channel(row.credential_ref, envelope)
    try:
        return await channel.send(row.customer_id, row.body)
    except Exception as error:
        # Otherwise the message would stay queued. The error's text could hold the address.
        error_name = type(error).__name__
        logger.error("channel raised %s for message_id=%s", error_name, row.message_id)
        return SendResult(FailureReason.UNREACHABLE, error_name)


def _build_envelope(settings: Settings, row: ResultRow) -> MessageEnvelope:
    business_name = render_business_name(row.language, row.brand_name, row.branch_name)
    return MessageEnvelope(
        message_id=row.message_id,
        kind=row.kind,
        branch_id=row.branch_id,
        language=row.language,
        subject=render_subject(row.language, row.kind, business_name),
        customer_name=row.customer_name,
        phone=row.phone,
        email=row.email,
        opt_out_url=build_opt_out_url(settings, row.opt_out_token),
    )
