from typing import Self
from uuid import UUID

from pydantic import Field, field_validator, model_validator

from app.schemas.appointments import AppointmentSummary
from app.schemas.classes import ClassSessionSummary
from app.schemas.common import LocalDate, RequestModel, ResponseModel, Version
from app.schemas.employees import EmployeeOption


class ReassignmentQuery(RequestModel):
    """Selects the upcoming bookings of `staff_id`. Both dates are included."""

    staff_id: UUID
    first_date: LocalDate | None = None
    last_date: LocalDate | None = None


class ReassignableBooking(ResponseModel):
    """The suggestions of one response can all be accepted together."""

    record: AppointmentSummary | ClassSessionSummary
    free_staff_ids: list[UUID]
    suggested_staff_id: UUID | None = None
    is_cancellable: bool


class ReassignmentOptions(ResponseModel):
    staff: list[EmployeeOption]
    bookings: list[ReassignableBooking]


class BranchBookings(ReassignmentOptions):
    branch_id: UUID
    branch_name: str
    timezone: str


class StaffBookings(ResponseModel):
    """`hidden_booking_count` counts the bookings that the caller may not see or reassign."""

    branches: list[BranchBookings]
    hidden_booking_count: int


class Reassignment(RequestModel):
    """Names either an appointment or a class session. `staff_id=null` cancels it."""

    appointment_id: UUID | None = None
    class_session_id: UUID | None = None
    version: Version
    staff_id: UUID | None

    @model_validator(mode="after")
    def require_one_record(self) -> Self:
        if (self.appointment_id is None) == (self.class_session_id is None):
            raise ValueError("exactly one of appointment_id and class_session_id is required")
        return self


class ReassignmentRequest(RequestModel):
    reassignments: list[Reassignment] = Field(max_length=2000)

    @field_validator("reassignments")
    @classmethod
    def require_distinct_records(cls, items: list[Reassignment]) -> list[Reassignment]:
        if len({item.appointment_id or item.class_session_id for item in items}) < len(items):
            raise ValueError("an appointment_id or class_session_id appears more than once")
        return items
