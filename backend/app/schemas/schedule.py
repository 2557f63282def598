from datetime import datetime
from uuid import UUID

from app.rules.availability import BusyKind
from app.rules.hours import DayHours
from app.schemas.appointments import AppointmentSummary
from app.schemas.common import LocalDate, RequestModel, ResponseModel


class StaffMember(ResponseModel):
    """`weekly_hours=null` means the branch's hours; `service_ids=null` means every service."""

    id: UUID
    name: str
    weekly_hours: list[DayHours] | None
    service_ids: list[UUID] | None


class UnavailablePeriod(ResponseModel):
    """Time that cannot be booked. Without `staff_id` it covers the whole branch."""

    kind: BusyKind
    staff_id: UUID | None
    start_at: datetime
    end_at: datetime
    record_id: UUID | None = None
    reason: str = ""


class DayScheduleResponse(ResponseModel):
    hours: DayHours | None
    staff: list[StaffMember]
    appointments: list[AppointmentSummary]
    unavailable_periods: list[UnavailablePeriod]


class OpenSlotsQuery(RequestModel):
    """`appointment_id` names an appointment being edited, whose own time counts as free."""

    date: LocalDate
    service_id: UUID
    staff_id: UUID | None = None
    resource_id: UUID | None = None
    appointment_id: UUID | None = None


class OpenSlotResponse(ResponseModel):
    start_at: datetime
    staff_ids: list[UUID]
