from pydantic import Field, field_validator

from app.schemas.common import IdempotentRequest, LocalDate, Reason


class SuspensionRequest(IdempotentRequest):
    """Both dates are included."""

    first_date: LocalDate
    last_date: LocalDate
    reason: Reason


class ExpiryExtensionRequest(IdempotentRequest):
    expires_on: LocalDate
    reason: Reason


class BalanceAdjustmentRequest(IdempotentRequest):
    use_change: int = Field(ge=-1000, le=1000)
    reason: Reason

    @field_validator("use_change")
    @classmethod
    def require_nonzero_change(cls, use_change: int) -> int:
        if use_change == 0:
            raise ValueError("use_change=0 would change nothing")
        return use_change
