from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlmodel import Field

from app.models.base import Entity, create_enum_type, generate_id
from app.rules.languages import Language


class ClassSession(Entity, table=True):
    """One occurrence of a class. It occupies the coach and the resource for all of its seats."""

    __tablename__ = "class_sessions"
    __table_args__ = (
        Index(None, "branch_id", "start_at"),
        Index(None, "staff_id", "start_at"),
        Index(None, "service_id", "start_at"),
        CheckConstraint("start_at < end_at", name="start_before_end"),
        CheckConstraint("capacity > 0", name="capacity_positive"),
        ExcludeConstraint(
            ("staff_id", "="),
            (text("tstzrange(start_at, end_at)"), "&&"),
            where=text("NOT is_cancelled"),
            name="ex_class_sessions_staff_overlap",
        ),
    )

    branch_id: UUID = Field(foreign_key="branches.id")
    # Shared by the weekly sessions that one request created.
    series_id: UUID = Field(default_factory=generate_id, index=True)
    service_id: UUID = Field(foreign_key="service_items.id")
    staff_id: UUID = Field(foreign_key="employees.id")
    resource_id: UUID | None = Field(default=None, foreign_key="resources.id", index=True)
    start_at: datetime
    end_at: datetime
    capacity: int
    is_cancelled: bool = False
    version: int = 1
    created_at: datetime


class WaitlistEntry(Entity, table=True):
    """A request for a seat, in id order. Promotion replaces it with a seat of the same id."""

    __tablename__ = "waitlist_entries"

    class_session_id: UUID = Field(foreign_key="class_sessions.id", index=True)
    customer_id: UUID = Field(foreign_key="customers.id", index=True)
    visitor_name: str | None = None
    visitor_token: str | None = Field(default=None, unique=True)
    visitor_language: Language | None = Field(default=None, sa_type=create_enum_type(Language))
    # A withdrawn entry is kept, so that its private link still resolves.
    is_withdrawn: bool = False
    # Null for a visitor.
    created_by_id: UUID | None = Field(default=None, foreign_key="employees.id")
    created_at: datetime
