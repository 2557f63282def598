"""Tells staff what someone else did to their appointments."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.rules.appointment_status import AppointmentStatus
from app.rules.local_time import format_local_time, get_local_date
from app.rules.notifications import LinkTarget, NotificationKind, NotificationParams
from app.schemas.appointments import AppointmentSummary
from app.schemas.events import EventType
from app.schemas.notifications import NotificationLink
from app.services.appointments.reads import AppointmentRecord, load_summaries
from app.services.context import BranchContext
from app.services.notifications.sending import NotificationDraft, send_notifications

STATUS_CHANGE_KINDS = {
    AppointmentStatus.BOOKED: NotificationKind.APPOINTMENT_RESTORED,
    AppointmentStatus.CHECKED_IN: NotificationKind.APPOINTMENT_CHECKED_IN,
    AppointmentStatus.CANCELLED: NotificationKind.APPOINTMENT_CANCELLED,
}


async def notify_staff(
    session: AsyncSession,
    context: BranchContext,
    event_type: EventType,
    appointments: Sequence[AppointmentRecord],
) -> None:
    """Several new bookings of one staff member make one notification."""
    kinds_by_id = {
        appointment.id: kind
        for appointment in appointments
        if appointment.staff_id != context.actor_id
        and (kind := _choose_kind(context, event_type, appointment.status))
    }
    if not kinds_by_id:
        return

    summaries = [record for record in appointments if isinstance(record, AppointmentSummary)]
    if len(summaries) < len(appointments):
        summaries = await load_summaries(session, list(kinds_by_id))
    groups: dict[tuple[UUID, NotificationKind], list[AppointmentSummary]] = {}
    for summary in summaries:
        if kind := kinds_by_id.get(summary.id):
            groups.setdefault((summary.staff_id, kind), []).append(summary)
    drafts = []
    for (_, kind), summaries in groups.items():
        if kind == NotificationKind.APPOINTMENT_BOOKED and len(summaries) > 1:
            drafts.append(_build_batch_draft(context, summaries))
        else:
            drafts += [_build_draft(context, kind, summary) for summary in summaries]
    await send_notifications(session, context, drafts)


async def notify_reassignment(
    session: AsyncSession,
    context: BranchContext,
    appointment: AppointmentRecord,
    previous_staff_id: UUID,
) -> None:
    [summary] = await load_summaries(session, [appointment.id])
    booking_draft = _build_draft(context, NotificationKind.APPOINTMENT_BOOKED, summary)
    reassignment_draft = replace(
        booking_draft,
        kind=NotificationKind.APPOINTMENT_REASSIGNED,
        # The appointment itself may now be outside the previous staff member's scope.
        link=build_schedule_link(context, summary.start_at),
        employee_ids=[previous_staff_id],
    )
    await send_notifications(session, context, [booking_draft, reassignment_draft])


def _choose_kind(
    context: BranchContext, event_type: EventType, status: AppointmentStatus
) -> NotificationKind | None:
    match event_type:
        case EventType.APPOINTMENT_CREATED if status == AppointmentStatus.CHECKED_IN:
            return NotificationKind.APPOINTMENT_CHECKED_IN
        case EventType.APPOINTMENT_CREATED if context.actor_id is None:
            return NotificationKind.APPOINTMENT_BOOKED_BY_VISITOR
        case EventType.APPOINTMENT_CREATED | EventType.WAITLIST_PROMOTED:
            return NotificationKind.APPOINTMENT_BOOKED
        case EventType.APPOINTMENT_MOVED:
            return NotificationKind.APPOINTMENT_MOVED
        case EventType.APPOINTMENT_STATUS_CHANGED:
            return STATUS_CHANGE_KINDS.get(status)
        case _:
            return None


def _build_draft(
    context: BranchContext, kind: NotificationKind, summary: AppointmentSummary
) -> NotificationDraft:
    names = {"customer_name": summary.customer_name, "service_name": summary.service_name}
    return NotificationDraft(
        kind=kind,
        params={**names, **describe_start(context, summary.start_at)},
        link=NotificationLink(target=LinkTarget.APPOINTMENT, record_id=summary.id),
        employee_ids=[summary.staff_id],
        customer_id=summary.customer_id,
    )


def _build_batch_draft(
    context: BranchContext, summaries: list[AppointmentSummary]
) -> NotificationDraft:
    earliest = min(summaries, key=lambda summary: summary.start_at)
    return NotificationDraft(
        kind=NotificationKind.APPOINTMENT_BATCH_BOOKED,
        params={"appointment_count": len(summaries), **describe_start(context, earliest.start_at)},
        link=build_schedule_link(context, earliest.start_at),
        employee_ids=[earliest.staff_id],
    )


def build_schedule_link(context: BranchContext, start_at: datetime) -> NotificationLink:
    local_date = get_local_date(start_at, context.timezone)
    return NotificationLink(target=LinkTarget.SCHEDULE, date=local_date)


def describe_start(context: BranchContext, start_at: datetime) -> NotificationParams:
    return {
        "date": get_local_date(start_at, context.timezone).isoformat(),
        "time": format_local_time(start_at, context.timezone),
    }
