from datetime import date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic import Field

from app.errors import ErrorCode, ErrorParam
from app.rules.appointment_status import AppointmentSource, AppointmentStatus
from app.rules.availability import BusyKind
from app.rules.conflicts import Conflict
from app.rules.hours import DayHours
from app.schemas.appointments import AppointmentSummary
from app.schemas.classes import ClassSessionSummary
from app.schemas.common import Instant, LocalDate, Page, PageQuery, RequestModel, ResponseModel


class StaffMember(ResponseModel):
    """`weekly_hours=null` means the branch's hours; `service_ids=null` means every service."""

    id: UUID
    name: str
    weekly_hours: list[DayHours] | None
    service_ids: list[UUID] | None
    # For the conflict rule. Colleagues are not told that someone is leaving.
    last_day: date | None = Field(default=None, exclude=True)


class UnavailablePeriod(ResponseModel):
    """Time that cannot be booked. Without `staff_id` it covers the whole branch."""

    kind: BusyKind
    staff_id: UUID | None
    start_at: datetime
    end_at: datetime
    record_id: UUID | None = None
    reason: str = ""


class DayScheduleResponse(ResponseModel):
    """`appointments` omits the seats of `class_sessions`."""

    hours: DayHours | None
    staff: list[StaffMember]
    appointments: list[AppointmentSummary]
    class_sessions: list[ClassSessionSummary]
    unavailable_periods: list[UnavailablePeriod]


class ScheduleFilter(RequestModel):
    """An empty list does not filter. A class matches each status that one of its seats has."""

    staff_ids: list[UUID] = Field(default=[], max_length=100)
    statuses: list[AppointmentStatus] = Field(default=[], max_length=len(AppointmentStatus))


class ScheduleListQuery(ScheduleFilter, PageQuery):
    """Both dates are included. Without `last_date` the list has no end."""

    first_date: LocalDate
    last_date: LocalDate | None = None


class ScheduleEntryPage(Page[AppointmentSummary | ClassSessionSummary]):
    """Individual appointments and class sessions, in start order."""


class AppointmentListQuery(ScheduleListQuery):
    source: AppointmentSource | None = None
    service_id: UUID | None = None


class MonthScheduleQuery(ScheduleFilter):
    """`date` is any date of the month."""

    date: LocalDate


class MonthDay(ResponseModel):
    """The counts omit seats, and omit cancellations unless the filter names that status."""

    date: date
    appointment_count: int
    class_count: int
    is_closed: bool


class ConflictResponse(ResponseModel):
    """Why a time cannot be booked, with the code and params that a refusal would have."""

    code: ErrorCode
    params: dict[str, ErrorParam]


def describe_conflict(conflict: Conflict | None, timezone: ZoneInfo) -> ConflictResponse | None:
    if conflict is None:
        return None
    return ConflictResponse(code=conflict.code, params=conflict.get_params(timezone))


class SlotQuery(RequestModel):
    """`appointment_id` or `class_session_id` names the edited record, whose time counts as free."""

    service_id: UUID
    staff_id: UUID | None = None
    resource_id: UUID | None = None
    appointment_id: UUID | None = None
    class_session_id: UUID | None = None


class OpenSlotsQuery(SlotQuery):
    date: LocalDate


class SlotConflictQuery(SlotQuery):
    start_at: Instant
    staff_id: UUID


class SlotConflictResponse(ResponseModel):
    """`conflict` is null if the time is free."""

    conflict: ConflictResponse | None


class OpenSlotResponse(ResponseModel):
    start_at: datetime
    staff_ids: list[UUID]
