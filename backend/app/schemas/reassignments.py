from uuid import UUID

from pydantic import Field, field_validator

from app.schemas.appointments import AppointmentSummary
from app.schemas.common import LocalDate, RequestModel, ResponseModel
from app.schemas.employees import EmployeeOption


class ReassignmentQuery(RequestModel):
    """Selects the upcoming bookings of `staff_id`. Both dates are included."""

    staff_id: UUID
    first_date: LocalDate | None = None
    last_date: LocalDate | None = None


class ReassignableBooking(ResponseModel):
    """The suggestions of one response can all be accepted together."""

    appointment: AppointmentSummary
    free_staff_ids: list[UUID]
    suggested_staff_id: UUID | None = None
    is_cancellable: bool


class ReassignmentOptions(ResponseModel):
    staff: list[EmployeeOption]
    bookings: list[ReassignableBooking]


class Reassignment(RequestModel):
    """`staff_id=null` cancels the appointment."""

    appointment_id: UUID
    version: int
    staff_id: UUID | None


class ReassignmentRequest(RequestModel):
    reassignments: list[Reassignment] = Field(max_length=2000)

    @field_validator("reassignments")
    @classmethod
    def require_distinct_appointments(cls, items: list[Reassignment]) -> list[Reassignment]:
        if len({item.appointment_id for item in items}) < len(items):
            raise ValueError("an appointment_id appears more than once")
        return items
