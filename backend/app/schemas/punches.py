from datetime import date, datetime

from app.rules.punches import ClockMode, PunchKind
from app.schemas.common import (
    IdempotentRequest,
    Instant,
    LocalDate,
    Reason,
    RequestModel,
    ResponseModel,
)


class ClockPunchRequest(IdempotentRequest):
    """`punched_at` is the phone's time of the tap, however much later the request is sent."""

    kind: PunchKind
    punched_at: Instant


class ClockPunch(ResponseModel):
    kind: PunchKind
    punched_at: datetime
    work_date: date


class ClockResponse(ResponseModel):
    """The caller's recent punches at all branches, in time order, and their home `timezone`."""

    clock_mode: ClockMode
    timezone: str
    punches: list[ClockPunch]


class AuditedChangeRequest(RequestModel):
    reason: Reason


class ManualPunchRequest(AuditedChangeRequest):
    kind: PunchKind
    work_date: LocalDate
    punched_at: Instant


class ManualPunchCreateRequest(ManualPunchRequest, IdempotentRequest):
    pass
