"""A channel for each branch, and the messages about its next appointments."""

from datetime import timedelta

from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.appointments import Appointment
from app.models.messaging import BranchChannel, Message
from app.rules.codes import format_code
from app.rules.message_text import (
    render_appointment_line,
    render_body,
    render_business_name,
)
from app.rules.messages import ChannelType, FailureReason, MessageKind, MessageStatus
from dev.demo.business import DEMO_TIMEZONE, DemoBranch, DemoBusiness
from dev.messaging import WEBHOOK_CREDENTIAL_REF

MESSAGE_COUNT = 12
MESSAGE_INTERVAL = timedelta(minutes=11)
KINDS = [MessageKind.REMINDER, MessageKind.BOOKING, MessageKind.REMINDER, MessageKind.MOVE]


async def seed_messaging(session: AsyncSession, demo: DemoBusiness) -> None:
    for demo_branch in demo.branches.values():
        channel = BranchChannel(
            branch_id=demo_branch.branch.id,
            type=ChannelType.WEBHOOK,
            credential_ref=WEBHOOK_CREDENTIAL_REF,
        )
        upcoming = [visit for visit in demo_branch.appointments if visit.start_at > demo.now]
        messages = [
            _build_message(demo, demo_branch, appointment, index)
            for index, appointment in enumerate(upcoming[:MESSAGE_COUNT])
        ]
        _mark_failed(messages[1])
        session.add_all([channel, *messages])


def _build_message(
    demo: DemoBusiness, demo_branch: DemoBranch, appointment: Appointment, index: int
) -> Message:
    customer_names = {customer.id: customer.name for customer in demo_branch.customers}
    service_names = {service.id: service.name for service in demo_branch.services}
    staff_names = {employee.id: employee.name for employee in demo.employees.values()}
    language = demo_branch.brand.language
    params = {
        "customer_name": customer_names[appointment.customer_id],
        "business_name": render_business_name(
            language, demo_branch.brand.name, demo_branch.branch.name
        ),
        "appointments": render_appointment_line(
            language,
            service_names[appointment.service_id],
            staff_names[appointment.staff_id],
            appointment.start_at,
            DEMO_TIMEZONE,
        ),
        "check_in_code": format_code(appointment.check_in_code),
    }
    kind = KINDS[index % len(KINDS)]
    sent_at = demo.now - index * MESSAGE_INTERVAL
    return Message(
        branch_id=appointment.branch_id,
        customer_id=appointment.customer_id,
        appointment_id=appointment.id,
        appointment_start_at=appointment.start_at,
        kind=kind,
        channel_type=ChannelType.WEBHOOK,
        body=render_body(language, kind, params),
        language=language,
        status=MessageStatus.SENT,
        created_at=sent_at,
        sent_at=sent_at,
    )


def _mark_failed(message: Message) -> None:
    message.status = MessageStatus.FAILED
    message.failure_reason = FailureReason.REJECTED
    message.error_text = "HTTP 422: The customer has not added this account as a friend"
    message.sent_at = None
