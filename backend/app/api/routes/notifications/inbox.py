from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.api.dependencies import DatabaseSession, SignedInUser
from app.schemas.common import Page, PageQuery
from app.schemas.events import Topic
from app.schemas.notifications import NotificationResponse, UnreadSummary
from app.services.notifications import inbox

router = APIRouter(prefix="/notifications", tags=[Topic.NOTIFICATIONS])


@router.get("")
async def list_notifications(
    query: Annotated[PageQuery, Query()], session: DatabaseSession, user: SignedInUser
) -> Page[NotificationResponse]:
    return await inbox.list_notifications(session, user, query)


@router.get("/unread")
async def get_unread_summary(session: DatabaseSession, user: SignedInUser) -> UnreadSummary:
    return await inbox.get_unread_summary(session, user)


@router.post("/read", status_code=HTTPStatus.NO_CONTENT)
async def mark_all_notifications_read(session: DatabaseSession, user: SignedInUser) -> None:
    await inbox.mark_all_read(session, user)


@router.post("/{notification_id}/read", status_code=HTTPStatus.NO_CONTENT)
async def mark_notification_read(
    notification_id: UUID, session: DatabaseSession, user: SignedInUser
) -> None:
    await inbox.mark_one_read(session, user, notification_id)
