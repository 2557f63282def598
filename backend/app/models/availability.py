from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, Uuid
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlmodel import Field

from app.models.base import Entity


class StaffAvailability(Entity, table=True):
    """An employee's own hours and services at a branch. NULL follows the branch."""

    __tablename__ = "staff_availabilities"
    __table_args__ = (UniqueConstraint("branch_id", "employee_id"),)

    branch_id: UUID = Field(foreign_key="branches.id")
    employee_id: UUID = Field(foreign_key="employees.id")
    weekly_hours: list[dict[str, Any]] | None = Field(
        default=None, sa_type=JSONB(none_as_null=True)
    )
    service_ids: list[UUID] | None = Field(default=None, sa_type=ARRAY(Uuid))


class BlockedTime(Entity, table=True):
    __tablename__ = "blocked_times"
    __table_args__ = (
        Index(None, "branch_id", "end_at"),
        CheckConstraint("start_at < end_at", name="start_before_end"),
    )

    branch_id: UUID = Field(foreign_key="branches.id")
    staff_id: UUID = Field(foreign_key="employees.id")
    start_at: datetime
    end_at: datetime
    reason: str = ""


class BranchClosure(Entity, table=True):
    """Whole local days on which a branch is closed, `last_date` included."""

    __tablename__ = "branch_closures"
    __table_args__ = (CheckConstraint("first_date <= last_date", name="dates_in_order"),)

    branch_id: UUID = Field(foreign_key="branches.id", index=True)
    first_date: date
    last_date: date
    reason: str = ""
