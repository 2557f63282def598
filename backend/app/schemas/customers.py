from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from app.schemas.balances import BalanceSummary
from app.schemas.common import (
    Email,
    IdempotentRequest,
    LongText,
    Name,
    PageQuery,
    RequestModel,
    ResponseModel,
    ShortText,
    Version,
)


class CustomerListQuery(PageQuery):
    """`is_own` keeps the customers who are assigned to the caller or have booked with them."""

    search: ShortText = ""
    is_own: bool = False


class AppointmentSubset(StrEnum):
    UPCOMING = auto()
    UNPAID = auto()


class CustomerAppointmentsQuery(PageQuery):
    """A `subset` starts with the earliest appointment, and the full list with the latest."""

    subset: AppointmentSubset | None = None


class CustomerFields(RequestModel):
    """An empty `phone` means that the customer gave none."""

    name: Name
    phone: ShortText
    email: Email | None = None
    notes: LongText = ""
    coach_id: UUID | None = None


class CustomerCreateRequest(CustomerFields, IdempotentRequest):
    pass


class CustomerUpdateRequest(CustomerFields):
    version: Version


class CustomerSummary(ResponseModel):
    id: UUID
    name: str
    phone: str | None


class CustomerDetail(CustomerSummary):
    email: str | None
    notes: str
    coach_id: UUID | None
    coach_name: str | None
    version: int
    is_opted_out: bool
    is_anonymized: bool
    merged_into_id: UUID | None
    created_at: datetime


class CoachResponse(ResponseModel):
    id: UUID
    name: str


class CustomerDeletionPreview(ResponseModel):
    """`balances` are the usable ones. Both they and the bookings span all branches."""

    will_anonymize: bool
    balances: list[BalanceSummary]
    future_booking_count: int
