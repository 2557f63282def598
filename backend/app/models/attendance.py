from datetime import date, datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlmodel import Field

from app.models.base import Entity, create_enum_type
from app.rules.attendance_requests import RequestKind, RequestStatus
from app.rules.punches import PunchKind


class Punch(Entity, table=True):
    """`punched_at` is the phone's time and `received_at` the server's."""

    __tablename__ = "punches"
    __table_args__ = (
        Index(None, "employee_id", "work_date"),
        Index(None, "branch_id", "punched_at"),
        # A day has each slot once, but any number of overtime intervals.
        Index(
            "uq_punches_slot",
            "employee_id",
            "work_date",
            "kind",
            unique=True,
            postgresql_where=text("kind NOT IN ('ot_start', 'ot_end')"),
        ),
    )

    employee_id: UUID = Field(foreign_key="employees.id")
    branch_id: UUID = Field(foreign_key="branches.id")
    kind: PunchKind = Field(sa_type=create_enum_type(PunchKind))
    punched_at: datetime
    work_date: date
    received_at: datetime
    is_late: bool = False
    # Set when a manager or an approved correction wrote the punch.
    edit_reason: str | None = None


class LeaveType(Entity, table=True):
    __tablename__ = "leave_types"
    __table_args__ = (CheckConstraint("paid_percent BETWEEN 0 AND 100", name="paid_percent"),)

    brand_id: UUID = Field(foreign_key="brands.id", index=True)
    name: str
    paid_percent: int


class AttendanceRequest(Entity, table=True):
    """A request for leave, overtime or a punch correction. `last_date` is included."""

    __tablename__ = "attendance_requests"
    __table_args__ = (
        Index(None, "employee_id", "last_date"),
        Index(None, "employee_id", "end_at"),
        Index(None, "status", "employee_id"),
        CheckConstraint("first_date <= last_date", name="dates_in_order"),
        CheckConstraint("start_at < end_at", name="start_before_end"),
    )

    employee_id: UUID = Field(foreign_key="employees.id")
    # Where it was submitted. The employee's home branch decides it.
    branch_id: UUID = Field(foreign_key="branches.id")
    kind: RequestKind = Field(sa_type=create_enum_type(RequestKind))
    status: RequestStatus = Field(
        default=RequestStatus.PENDING, sa_type=create_enum_type(RequestStatus)
    )
    first_date: date
    last_date: date
    # The length of overtime, or of leave for part of a day.
    minutes: int | None = None
    reason: str
    created_at: datetime

    # Leave. The type is copied, so that editing or removing it changes nobody's pay.
    leave_type_name: str | None = None
    paid_percent: int | None = None
    start_at: datetime | None = None
    end_at: datetime | None = None

    # Correction.
    punch_id: UUID | None = Field(
        default=None, foreign_key="punches.id", ondelete="SET NULL", index=True
    )
    punch_kind: PunchKind | None = Field(default=None, sa_type=create_enum_type(PunchKind))
    punched_at: datetime | None = None

    decided_by_id: UUID | None = Field(default=None, foreign_key="employees.id")
    decided_at: datetime | None = None
    decision_note: str = ""
