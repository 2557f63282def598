from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from app.schemas.appointments import AppointmentSummary
from app.schemas.common import IdempotentRequest, LocalDate, RequestModel, ResponseModel
from app.schemas.schedule import ConflictResponse


class CopyOptions(RequestModel):
    """Copies each appointment to `target_date`, or into each of its next `week_count` weeks."""

    appointment_ids: list[UUID] = Field(min_length=1, max_length=100)
    target_date: LocalDate | None = None
    week_count: int | None = Field(default=None, ge=1, le=12)

    @model_validator(mode="after")
    def require_one_target(self) -> Self:
        if (self.target_date is None) == (self.week_count is None):
            raise ValueError("exactly one of target_date and week_count is required")
        return self


class CopyRequest(CopyOptions, IdempotentRequest):
    pass


class CopyTarget(ResponseModel):
    source_id: UUID
    start_at: datetime


class PlannedCopy(CopyTarget):
    """A copy with a `conflict` would be skipped."""

    conflict: ConflictResponse | None


class CopyPreviewResponse(ResponseModel):
    sources: list[AppointmentSummary]
    copies: list[PlannedCopy]


class CopyResponse(ResponseModel):
    created_count: int
    skipped_copies: list[CopyTarget]
