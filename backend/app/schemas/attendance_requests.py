from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from app.rules.attendance_requests import RequestKind, RequestStatus
from app.rules.local_time import MINUTES_PER_DAY
from app.rules.punches import ClockMode, PunchKind
from app.schemas.appointments import AppointmentSummary
from app.schemas.classes import ClassSessionSummary
from app.schemas.common import (
    IdempotentRequest,
    LocalDate,
    Name,
    PageQuery,
    Reason,
    RequestModel,
    ResponseModel,
    ShortText,
)
from app.schemas.punches import ManualPunchRequest


class LeaveTypeRequest(RequestModel):
    name: Name
    paid_percent: int = Field(ge=0, le=100)


class LeaveTypeResponse(ResponseModel):
    id: UUID
    name: str
    paid_percent: int


class PartOfDay(RequestModel):
    start_minute: int = Field(ge=0, lt=MINUTES_PER_DAY)
    end_minute: int = Field(gt=0, le=MINUTES_PER_DAY)


class LeavePeriod(RequestModel):
    """Dates and minutes are local to the home branch. `part_of_day` requires a single date."""

    first_date: LocalDate
    last_date: LocalDate
    part_of_day: PartOfDay | None = None


class LeaveSubmission(LeavePeriod, IdempotentRequest):
    leave_type_id: UUID
    reason: ShortText


class OvertimeSubmission(IdempotentRequest):
    work_date: LocalDate
    minutes: int = Field(ge=15, le=16 * 60)
    reason: Reason


class CorrectionSubmission(ManualPunchRequest, IdempotentRequest):
    """It replaces `punch_id`, or else the day's punch in the same slot, or else adds a punch."""

    punch_id: UUID | None = None


class RequestDecision(RequestModel):
    status: Literal[RequestStatus.APPROVED, RequestStatus.REJECTED, RequestStatus.CANCELLED]
    note: ShortText


class ApprovalsQuery(PageQuery):
    is_pending: bool = True


class AttendanceRequestSummary(ResponseModel):
    """`minutes` is null for a correction and for leave of whole days."""

    id: UUID
    employee_id: UUID
    employee_name: str
    clock_mode: ClockMode
    timezone: str
    kind: RequestKind
    status: RequestStatus
    first_date: date
    last_date: date
    minutes: int | None
    leave_type_name: str | None
    start_at: datetime | None
    end_at: datetime | None
    punch_kind: PunchKind | None
    punched_at: datetime | None


class AttendanceRequestDetail(AttendanceRequestSummary):
    """`other_appointment_count` counts affected bookings that the caller cannot open from here."""

    reason: str
    paid_percent: int | None
    created_at: datetime
    decided_by_name: str | None
    decided_at: datetime | None
    decision_note: str
    replaced_punched_at: datetime | None
    is_locked: bool = False
    can_decide: bool = False
    affected_appointments: list[AppointmentSummary] = Field(default_factory=list)
    affected_class_sessions: list[ClassSessionSummary] = Field(default_factory=list)
    other_appointment_count: int = 0


class BranchApprovalCount(ResponseModel):
    branch_id: UUID
    pending_count: int
