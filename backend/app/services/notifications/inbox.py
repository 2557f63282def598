"""A user's notifications from the branches where they still hold a role."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, func, select, update
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import NotFoundError
from app.models.notifications import Notification
from app.models.organization import Branch, Employee
from app.schemas.common import Page, PageQuery
from app.schemas.events import EventType
from app.schemas.notifications import NotificationResponse, UnreadSummary
from app.services.auth.access import GRANTS_QUERY
from app.services.context import UserAccess
from app.services.events import publish_event
from app.services.pagination import SortKey, fetch_page
from app.services.queries import fetch_rows, get_response_columns

MAX_UNREAD_COUNT = 100

IS_UNREAD = ~col(Notification.is_read)
NEWEST_FIRST = SortKey(
    [col(Notification.created_at), col(Notification.id)], tuple[datetime, UUID], is_descending=True
)

NOTIFICATIONS_QUERY = select(
    *get_response_columns(Notification, NotificationResponse),
    col(Branch.name).label("branch_name"),
).join_from(Notification, Branch)

BRANCH_IDS_QUERY = GRANTS_QUERY.with_only_columns(col(Branch.id)).where(
    col(Employee.user_id) == bindparam("user_id")
)


async def list_notifications(
    session: AsyncSession, user: UserAccess, query: PageQuery
) -> Page[NotificationResponse]:
    statement = NOTIFICATIONS_QUERY.where(await _load_inbox_scope(session, user))
    return await fetch_page(session, NotificationResponse, statement, NEWEST_FIRST, query)


async def get_unread_summary(session: AsyncSession, user: UserAccess) -> UnreadSummary:
    is_match = await _load_inbox_scope(session, user) & IS_UNREAD
    counted_rows = select(col(Notification.id)).where(is_match).limit(MAX_UNREAD_COUNT).subquery()
    unread_count = select(func.count()).select_from(counted_rows).label("unread_count")
    statement = (
        NOTIFICATIONS_QUERY.add_columns(unread_count)
        .where(is_match)
        .order_by(*(column.desc() for column in NEWEST_FIRST.columns))
        .limit(1)
    )
    rows = await fetch_rows(session, statement)
    if not rows:
        return UnreadSummary(count=0, latest=None)
    return UnreadSummary(
        count=rows[0].unread_count, latest=NotificationResponse.model_validate(rows[0])
    )


async def mark_one_read(session: AsyncSession, user: UserAccess, notification_id: UUID) -> None:
    if not await _mark_read(session, user, col(Notification.id) == notification_id):
        raise NotFoundError("Notification", notification_id)


async def mark_all_read(session: AsyncSession, user: UserAccess) -> None:
    await _mark_read(session, user, IS_UNREAD)


async def _mark_read(
    session: AsyncSession, user: UserAccess, condition: ColumnElement[bool]
) -> bool:
    """Return whether any notification matched `condition`."""
    statement = (
        update(Notification)
        .where(await _load_inbox_scope(session, user), condition)
        .values(is_read=True)
        .returning(col(Notification.branch_id), col(Notification.employee_id))
    )
    rows = await fetch_rows(session, statement)
    if rows:
        # For the user's other phones. One event is enough: a socket covers all their branches.
        branch_id, employee_id = rows[0]
        await publish_event(
            session, EventType.NOTIFICATION_READ, branch_id, employee_ids=[employee_id]
        )
    return bool(rows)


async def _load_inbox_scope(session: AsyncSession, user: UserAccess) -> ColumnElement[bool]:
    rows = await fetch_rows(session, BRANCH_IDS_QUERY, {"user_id": user.user_id})
    is_at_own_branch = col(Notification.branch_id).in_({row.id for row in rows})
    return (col(Notification.user_id) == user.user_id) & is_at_own_branch
