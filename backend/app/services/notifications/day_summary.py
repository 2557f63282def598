"""The figures that managers receive when their branch closes for the day."""

from collections import Counter
from datetime import date, datetime

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.appointments import Appointment
from app.models.notifications import DaySummaryCheckpoint
from app.models.organization import Branch, BusinessHours
from app.rules.appointment_status import OPEN_STATUSES, AppointmentStatus
from app.rules.local_time import get_day_interval
from app.rules.notifications import LinkTarget, NotificationKind, find_due_summary_date
from app.rules.permissions import ReportGroup
from app.schemas.notifications import NotificationLink
from app.services.appointments.reads import build_start_filter
from app.services.auth.branch_context import BRANCH_CONTEXT_QUERY, build_branch_context
from app.services.context import BranchContext
from app.services.notifications.sending import NotificationDraft, send_notifications
from app.services.queries import fetch_rows

CLOSING_TIMES_QUERY = (
    BRANCH_CONTEXT_QUERY.add_columns(
        col(BusinessHours.weekday),
        col(BusinessHours.close_minute),
        col(DaySummaryCheckpoint.last_date),
    )
    .join(BusinessHours, col(BusinessHours.branch_id) == Branch.id)
    .outerjoin(DaySummaryCheckpoint, col(DaySummaryCheckpoint.branch_id) == Branch.id)
)


async def list_due_summaries(
    session: AsyncSession, now: datetime
) -> list[tuple[BranchContext, date]]:
    due_summaries = []
    for row in await fetch_rows(session, CLOSING_TIMES_QUERY):
        context = build_branch_context(row, now)
        local_date = find_due_summary_date(row.weekday, row.close_minute, context.timezone, now)
        if local_date is not None and local_date != row.last_date:
            due_summaries.append((context, local_date))
    return due_summaries


async def send_day_summary(session: AsyncSession, context: BranchContext, local_date: date) -> None:
    """Notify at most once per branch and date, and not for a day without appointments."""
    if not await _advance_checkpoint(session, context, local_date):
        return
    is_on_date = build_start_filter(get_day_interval(local_date, context.timezone))
    statuses = await session.exec(
        select(Appointment.status).where(Appointment.branch_id == context.branch_id, is_on_date)
    )
    status_counts = Counter(statuses.all())
    if not status_counts:
        return
    draft = NotificationDraft(
        kind=NotificationKind.DAY_SUMMARY,
        params={
            "date": local_date.isoformat(),
            "completed_count": status_counts[AppointmentStatus.COMPLETED],
            "open_count": sum(status_counts[status] for status in OPEN_STATUSES),
            "no_show_count": status_counts[AppointmentStatus.NO_SHOW],
            "cancelled_count": status_counts[AppointmentStatus.CANCELLED],
        },
        link=NotificationLink(target=LinkTarget.SCHEDULE, date=local_date),
        permission=ReportGroup.APPOINTMENTS,
    )
    await send_notifications(session, context, [draft])


async def _advance_checkpoint(
    session: AsyncSession, context: BranchContext, local_date: date
) -> bool:
    """Return False if it is at `local_date` already. Waits for a concurrent transaction."""
    statement = (
        insert(DaySummaryCheckpoint)
        .values(branch_id=context.branch_id, last_date=local_date)
        .on_conflict_do_update(
            index_elements=["branch_id"],
            set_={"last_date": local_date},
            where=col(DaySummaryCheckpoint.last_date) < local_date,
        )
        .returning(col(DaySummaryCheckpoint.branch_id))
    )
    return bool(await fetch_rows(session, statement))
