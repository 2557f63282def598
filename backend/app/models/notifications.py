from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from app.models.base import Entity, create_enum_type
from app.rules.notifications import DevicePlatform, NotificationKind, NotificationParams


class Notification(Entity, table=True):
    """An inbox row. A user has one inbox for all their branches and organizations."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(
            "ix_notifications_unread",
            "user_id",
            "created_at",
            "id",
            postgresql_where=text("NOT is_read"),
        ),
    )

    user_id: UUID = Field(foreign_key="users.id")
    employee_id: UUID = Field(foreign_key="employees.id")
    branch_id: UUID = Field(foreign_key="branches.id")
    kind: NotificationKind = Field(sa_type=create_enum_type(NotificationKind))
    params: NotificationParams = Field(sa_type=JSONB)
    link: dict[str, Any] = Field(sa_type=JSONB)
    # Set when `params` name a customer, so that anonymising can find the row.
    customer_id: UUID | None = Field(
        default=None, foreign_key="customers.id", ondelete="CASCADE", index=True
    )
    is_read: bool = False
    created_at: datetime


class DeviceToken(Entity, table=True):
    """A phone's push token. It is deleted with the session that registered it."""

    __tablename__ = "device_tokens"
    __table_args__ = (UniqueConstraint("token", "employee_id"),)

    employee_id: UUID = Field(foreign_key="employees.id", index=True)
    session_id: UUID = Field(foreign_key="user_sessions.id", ondelete="CASCADE", index=True)
    token: str
    platform: DevicePlatform = Field(sa_type=create_enum_type(DevicePlatform))


class DaySummaryCheckpoint(SQLModel, table=True):
    """The latest local date for which a branch's summary has been handled."""

    __tablename__ = "day_summary_checkpoints"

    branch_id: UUID = Field(foreign_key="branches.id", primary_key=True)
    last_date: date
