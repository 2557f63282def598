from datetime import date
from uuid import UUID

from pydantic import Field

from app.rules.hours import WeeklyHours
from app.schemas.common import (
    IdempotentRequest,
    Instant,
    LocalDate,
    RequestModel,
    ResponseModel,
    ShortText,
)


class StaffAvailabilityRequest(RequestModel):
    """`weekly_hours=null` means the branch's hours; `service_ids=null` means every service."""

    weekly_hours: WeeklyHours | None
    service_ids: list[UUID] | None = Field(min_length=1, max_length=1000)


class BlockedTimeRequest(RequestModel):
    staff_id: UUID
    start_at: Instant
    end_at: Instant
    reason: ShortText


class BlockedTimeCreateRequest(BlockedTimeRequest, IdempotentRequest):
    pass


class ClosureRequest(RequestModel):
    """The branch is closed on both dates and on those between."""

    first_date: LocalDate
    last_date: LocalDate
    reason: ShortText


class ClosureCreateRequest(ClosureRequest, IdempotentRequest):
    pass


class ClosureResponse(ResponseModel):
    id: UUID
    first_date: date
    last_date: date
    reason: str
