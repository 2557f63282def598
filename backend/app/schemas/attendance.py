from datetime import date, datetime
from uuid import UUID

from app.rules.attendance import AttendanceDay, AttendanceTotals
from app.rules.punches import ClockMode, PunchKind
from app.schemas.attendance_requests import AttendanceRequestSummary
from app.schemas.common import ResponseModel


class PunchResponse(ResponseModel):
    """`is_late` means that the punch reached the server over 5 minutes after `punched_at`."""

    id: UUID
    kind: PunchKind
    punched_at: datetime
    work_date: date
    branch_name: str
    received_at: datetime
    is_late: bool
    edit_reason: str | None


class AttendanceMonthResponse(ResponseModel):
    """`timezone` is that of the employee's home branch."""

    employee_id: UUID
    employee_name: str
    clock_mode: ClockMode
    timezone: str
    is_locked: bool
    totals: AttendanceTotals
    days: list[AttendanceDay]
    punches: list[PunchResponse]
    requests: list[AttendanceRequestSummary]


class EmployeeAttendance(ResponseModel):
    employee_id: UUID
    employee_name: str
    totals: AttendanceTotals


class ClockedInEmployee(ResponseModel):
    id: UUID
    name: str
    since: datetime


class HomeAttendance(ResponseModel):
    """`approval_count` counts the pending requests that the caller may decide."""

    clocked_in: list[ClockedInEmployee]
    approval_count: int
