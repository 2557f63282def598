"""Visitor booking. The `Visitor…` responses need no login, so each lists its own fields."""

from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from app.rules.appointment_status import AppointmentStatus
from app.schemas.common import (
    IdempotentRequest,
    Instant,
    LocalDate,
    Money,
    Name,
    RequestModel,
    ResponseModel,
)
from app.schemas.contracts import ContractDraft, Signature


class BookingSettingsRequest(RequestModel):
    slot_interval_minutes: int = Field(ge=5, le=120, multiple_of=5)
    booking_window_days: int = Field(ge=1, le=365)


class BookingSettingsResponse(ResponseModel):
    booking_code: str
    booking_url: str
    slot_interval_minutes: int
    booking_window_days: int


class VisitorBrand(ResponseModel):
    name: str
    logo_file_id: UUID | None
    primary_color: str
    currency: str


class VisitorBranch(ResponseModel):
    name: str
    address: str
    timezone: str


class VisitorStaffMember(ResponseModel):
    id: UUID
    name: str


class VisitorService(ResponseModel):
    id: UUID
    name: str
    duration_minutes: int
    price: Money
    is_class: bool
    staff_ids: list[UUID]


class VisitorCategory(ResponseModel):
    """`name` is null for the services without a category."""

    name: str | None
    services: list[VisitorService]


class VisitorCatalog(ResponseModel):
    """What a branch offers to visitors, from `first_date` to `last_date` inclusive."""

    brand: VisitorBrand
    branch: VisitorBranch
    first_date: date
    last_date: date
    categories: list[VisitorCategory]
    staff: list[VisitorStaffMember]


class VisitorSlotsQuery(RequestModel):
    service_id: UUID
    date: LocalDate
    staff_id: UUID | None = None


class VisitorClassSession(ResponseModel):
    id: UUID
    start_at: datetime
    staff_name: str
    free_seat_count: int


class VisitorSlots(ResponseModel):
    """A class has `class_sessions` in place of `start_times`.

    `next_open_date` is only searched for when both are empty.
    """

    start_times: list[datetime] = Field(default_factory=list)
    class_sessions: list[VisitorClassSession] = Field(default_factory=list)
    next_open_date: date | None = None


class VisitorContract(ResponseModel):
    """`draft` is null if the service requires no contract."""

    draft: ContractDraft | None


class VisitorBookingRequest(IdempotentRequest):
    """Without `staff_id`, the free staff member with the fewest bookings that day is assigned.

    A class requires `class_session_id`. `should_join_waitlist` applies only if it is full.
    """

    service_id: UUID
    staff_id: UUID | None
    start_at: Instant
    class_session_id: UUID | None = None
    should_join_waitlist: bool = False
    name: Name
    phone: Name
    signature: Signature | None = None


class VisitorRebooking(ResponseModel):
    """What opens the booking steps at the service of an earlier booking."""

    booking_code: str
    service_id: UUID


class VisitorBooking(ResponseModel):
    """`url` is the private link, and `token` the secret in it.

    A waitlist entry has no `check_in_code`. `waitlist_position` counts from 1. `rebooking` is null
    if visitor booking is switched off, or the booking code has been replaced since the booking.
    """

    token: str
    url: str
    brand: VisitorBrand
    branch: VisitorBranch
    visitor_name: str
    service_name: str
    staff_name: str
    start_at: datetime
    end_at: datetime
    price: Money
    status: AppointmentStatus | Literal["waitlisted"]
    check_in_code: str | None = None
    waitlist_position: int | None = None
    has_ended: bool
    can_cancel: bool
    rebooking: VisitorRebooking | None = None
