"""A user's notifications from the branches where they still hold a role."""

from uuid import UUID

from sqlalchemy import ColumnElement, any_, bindparam, func, select, update
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import NotFoundError
from app.models.notifications import Notification
from app.models.organization import Branch, Employee
from app.schemas.common import Instant, Page, PageQuery
from app.schemas.events import EventType
from app.schemas.notifications import NotificationLink, NotificationResponse, UnreadSummary
from app.services.auth.access import GRANTS_QUERY
from app.services.context import BranchAccess, UserAccess
from app.services.events import publish_event
from app.services.pagination import SortKey, fetch_page
from app.services.queries import fetch_rows, get_response_columns

MAX_UNREAD_COUNT = 100

IS_IN_INBOX = (col(Notification.user_id) == bindparam("inbox_user_id")) & (
    col(Notification.branch_id) == any_(bindparam("branch_ids"))
)
IS_UNREAD = ~col(Notification.is_read)
NEWEST_FIRST = SortKey(
    [col(Notification.created_at), col(Notification.id)], tuple[Instant, UUID], is_descending=True
)
NEWEST_FIRST_ORDER = [column.desc() for column in NEWEST_FIRST.columns]

NOTIFICATIONS_QUERY = select(
    *get_response_columns(Notification, NotificationResponse),
    col(Branch.name).label("branch_name"),
).join_from(Notification, Branch)

COUNTED_UNREAD_ROWS = (
    select(col(Notification.id))
    .where(IS_IN_INBOX, IS_UNREAD)
    .order_by(*NEWEST_FIRST_ORDER)
    .limit(MAX_UNREAD_COUNT)
    .subquery()
)
UNREAD_COUNT_QUERY = select(func.count()).select_from(COUNTED_UNREAD_ROWS)
UNREAD_SUMMARY_QUERY = (
    NOTIFICATIONS_QUERY.add_columns(UNREAD_COUNT_QUERY.label("unread_count"))
    .where(IS_IN_INBOX, IS_UNREAD)
    .order_by(*NEWEST_FIRST_ORDER)
    .limit(1)
)

BRANCH_IDS_QUERY = GRANTS_QUERY.with_only_columns(col(Branch.id)).where(
    col(Employee.user_id) == bindparam("user_id")
)


async def list_notifications(
    session: AsyncSession, user: UserAccess, query: PageQuery
) -> Page[NotificationResponse]:
    parameters = await _load_scope_parameters(session, user)
    statement = NOTIFICATIONS_QUERY.where(IS_IN_INBOX).params(parameters)
    return await fetch_page(session, NotificationResponse, statement, NEWEST_FIRST, query)


async def get_unread_summary(session: AsyncSession, user: UserAccess) -> UnreadSummary:
    parameters = await _load_scope_parameters(session, user)
    rows = await fetch_rows(session, UNREAD_SUMMARY_QUERY, parameters)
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


async def mark_linked_read(
    session: AsyncSession, access: BranchAccess, link: NotificationLink
) -> None:
    """Mark the caller's notifications that open `link`, once they have done what those ask."""
    statement = (
        update(Notification)
        .where(
            col(Notification.user_id) == access.user_id,
            col(Notification.employee_id) == access.employee_id,
            col(Notification.link) == link.model_dump(mode="json"),
            IS_UNREAD,
        )
        .values(is_read=True)
        .returning(col(Notification.id))
    )
    if await fetch_rows(session, statement):
        await publish_event(
            session,
            EventType.NOTIFICATION_READ,
            access.branch_id,
            employee_ids=[access.employee_id],
        )


async def _mark_read(
    session: AsyncSession, user: UserAccess, condition: ColumnElement[bool]
) -> bool:
    """Return whether any notification matched `condition`."""
    statement = (
        update(Notification)
        .where(IS_IN_INBOX, condition)
        .values(is_read=True)
        .returning(col(Notification.branch_id), col(Notification.employee_id))
    )
    rows = await fetch_rows(session, statement, await _load_scope_parameters(session, user))
    if rows:
        # For the user's other phones. One event is enough: a socket covers all their branches.
        branch_id, employee_id = rows[0]
        await publish_event(
            session, EventType.NOTIFICATION_READ, branch_id, employee_ids=[employee_id]
        )
    return bool(rows)


async def _load_scope_parameters(session: AsyncSession, user: UserAccess) -> dict[str, object]:
    """Return the parameters of `IS_IN_INBOX`."""
    rows = await fetch_rows(session, BRANCH_IDS_QUERY, {"user_id": user.user_id})
    return {"inbox_user_id": user.user_id, "branch_ids": [row.id for row in rows]}
