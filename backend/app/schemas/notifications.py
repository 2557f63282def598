from datetime import datetime
from uuid import UUID

from pydantic import Field

from app.rules.notifications import DevicePlatform, LinkTarget, NotificationKind, NotificationParams
from app.schemas.common import LocalDate, RequestModel, ResponseModel


class NotificationLink(ResponseModel):
    target: LinkTarget
    record_id: UUID | None = None
    date: LocalDate | None = None


class NotificationReference(ResponseModel):
    """What the app needs to open a notification. It is also the data of a push."""

    id: UUID
    branch_id: UUID
    link: NotificationLink


class NotificationResponse(NotificationReference):
    kind: NotificationKind
    params: NotificationParams
    branch_name: str
    is_read: bool
    created_at: datetime


class UnreadSummary(ResponseModel):
    """`count` stops at 100."""

    count: int
    latest: NotificationResponse | None


class DeviceTokenRequest(RequestModel):
    token: str = Field(max_length=1024, pattern=r"^[!-~]+$")
    platform: DevicePlatform
