"""What follows every change to a class session, in the same transaction."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.catalog import ServiceItem
from app.models.classes import ClassSession
from app.rules.notifications import LinkTarget, NotificationKind
from app.rules.permissions import Permission
from app.schemas.events import EventType
from app.schemas.notifications import NotificationLink
from app.services.appointments.staff_notifications import build_schedule_link, describe_start
from app.services.context import BranchContext
from app.services.events import publish_event
from app.services.notifications.sending import NotificationDraft, send_notifications


async def publish_class_change(
    session: AsyncSession, context: BranchContext, staff_ids: Iterable[UUID]
) -> None:
    await publish_event(
        session,
        EventType.CLASS_SESSION_CHANGED,
        context.branch_id,
        permission=Permission.APPOINTMENTS_ALL,
        employee_ids=staff_ids,
    )


async def announce_to_coaches(
    session: AsyncSession,
    context: BranchContext,
    kind: NotificationKind,
    class_sessions: Sequence[ClassSession],
    services: Iterable[ServiceItem],
) -> None:
    """Publish the change, and send each session's current coach a notification of `kind`."""
    await publish_class_change(session, context, {record.staff_id for record in class_sessions})
    service_names = {service.id: service.name for service in services}
    drafts = [
        NotificationDraft(
            kind=kind,
            params={
                "service_name": service_names[record.service_id],
                **describe_start(context, record.start_at),
            },
            link=_build_link(context, kind, record),
            employee_ids=[record.staff_id],
        )
        for record in class_sessions
    ]
    await send_notifications(session, context, drafts)


def _build_link(
    context: BranchContext, kind: NotificationKind, class_session: ClassSession
) -> NotificationLink:
    if kind == NotificationKind.CLASS_REASSIGNED:
        # The session itself may now be outside the previous coach's scope.
        return build_schedule_link(context, class_session.start_at)
    return NotificationLink(target=LinkTarget.CLASS_SESSION, record_id=class_session.id)
