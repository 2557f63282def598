from datetime import datetime
from uuid import UUID

from pydantic import Field

from app.rules.appointment_status import AppointmentStatus, PaymentStatus
from app.schemas.appointments import AppointmentPosition, AppointmentSummary
from app.schemas.catalog import MAX_CLASS_CAPACITY, ClassCapacity
from app.schemas.common import IdempotentRequest, Money, RequestModel, ResponseModel, Version


class ClassSessionCreateRequest(AppointmentPosition, IdempotentRequest):
    """Creates a session at `start_at`, and one in each of the next `repeat_week_count` weeks."""

    service_id: UUID
    capacity: ClassCapacity
    repeat_week_count: int = Field(ge=0, le=51)


class ClassSessionUpdateRequest(AppointmentPosition):
    capacity: ClassCapacity
    version: Version


class ClassCancellationRequest(RequestModel):
    version: Version
    should_cancel_later_sessions: bool = False


class ClassCompletionRequest(RequestModel):
    """Checked-in seats and `attended_seat_ids` are completed. Other booked seats are no-shows."""

    attended_seat_ids: list[UUID] = Field(max_length=MAX_CLASS_CAPACITY)


class EnrollmentRequest(IdempotentRequest):
    """`should_join_waitlist` applies only if the class is full."""

    customer_id: UUID
    should_join_waitlist: bool = False


class ClassSeriesResponse(ResponseModel):
    created_ids: list[UUID]
    skipped_start_times: list[datetime]


class ClassSessionSummary(ResponseModel):
    """`seat_statuses` holds each status that at least one of the session's seats has."""

    id: UUID
    service_id: UUID
    service_name: str
    staff_id: UUID
    staff_name: str
    resource_id: UUID | None
    start_at: datetime
    end_at: datetime
    capacity: int
    booked_count: int
    waitlist_count: int
    seat_statuses: list[AppointmentStatus]
    is_cancelled: bool
    version: int


class RosterSeat(AppointmentSummary):
    payment_status: PaymentStatus


class WaitlistEntryResponse(ResponseModel):
    id: UUID
    customer_id: UUID
    customer_name: str
    created_at: datetime


class ClassSessionDetail(ClassSessionSummary):
    """`later_session_count` counts the later sessions of its series that are not cancelled."""

    resource_name: str | None
    price: Money
    later_session_count: int
    seats: list[RosterSeat]
    waitlist: list[WaitlistEntryResponse]
