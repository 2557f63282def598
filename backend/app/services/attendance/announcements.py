"""The events and notifications that follow a change to a request."""

from dataclasses import replace
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.attendance import AttendanceRequest
from app.rules.attendance_requests import RequestKind, RequestStatus
from app.rules.notifications import LinkTarget, NotificationKind, NotificationParams
from app.rules.permissions import Permission
from app.schemas.events import EventType
from app.schemas.notifications import NotificationLink
from app.services.attendance.employments import Employment
from app.services.context import BranchAccess
from app.services.events import publish_event
from app.services.notifications.sending import NotificationDraft, send_notifications

SUBMISSION_NOTIFICATION_KINDS = {
    RequestKind.LEAVE: NotificationKind.LEAVE_REQUESTED,
    RequestKind.OVERTIME: NotificationKind.OVERTIME_REQUESTED,
    RequestKind.CORRECTION: NotificationKind.CORRECTION_REQUESTED,
}
DECISION_NOTIFICATION_KINDS = {
    RequestStatus.APPROVED: NotificationKind.REQUEST_APPROVED,
    RequestStatus.REJECTED: NotificationKind.REQUEST_REJECTED,
    RequestStatus.CANCELLED: NotificationKind.REQUEST_CANCELLED,
}


def build_request_link(request_id: UUID) -> NotificationLink:
    return NotificationLink(target=LinkTarget.ATTENDANCE_REQUEST, record_id=request_id)


async def notify_at_home_branch(
    session: AsyncSession, access: BranchAccess, home_branch_id: UUID, draft: NotificationDraft
) -> None:
    """Send `draft` at `home_branch_id`, whichever branch the caller is acting at."""
    await send_notifications(session, replace(access, branch_id=home_branch_id), [draft])


async def announce_request(
    session: AsyncSession, access: BranchAccess, employment: Employment, request: AttendanceRequest
) -> None:
    """Tell the approvers of a pending request, and the employee of a decided one."""
    for branch_id in {employment.home_branch_id, request.branch_id}:
        await publish_event(
            session,
            EventType.REQUEST_CHANGED,
            branch_id,
            request.id,
            permission=Permission.REQUESTS_APPROVE,
            employee_ids=[employment.id],
        )

    link = build_request_link(request.id)
    params: NotificationParams = {
        "employee_name": employment.name,
        "date": request.first_date.isoformat(),
    }
    if request.status == RequestStatus.PENDING:
        draft = NotificationDraft(
            kind=SUBMISSION_NOTIFICATION_KINDS[request.kind],
            params=params,
            link=link,
            permission=Permission.REQUESTS_APPROVE,
        )
    elif kind := DECISION_NOTIFICATION_KINDS.get(request.status):
        draft = NotificationDraft(kind=kind, params=params, link=link, employee_ids=[employment.id])
    else:
        return
    await notify_at_home_branch(session, access, employment.home_branch_id, draft)
