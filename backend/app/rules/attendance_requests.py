"""The kinds and statuses of an employee's requests."""

from enum import StrEnum, auto

from app.errors import ConflictError, ErrorCode


class RequestKind(StrEnum):
    LEAVE = auto()
    OVERTIME = auto()
    CORRECTION = auto()


class RequestStatus(StrEnum):
    """The employee withdraws a pending request. An approver cancels an approved one."""

    PENDING = auto()
    APPROVED = auto()
    REJECTED = auto()
    WITHDRAWN = auto()
    CANCELLED = auto()


ACTIVE_STATUSES = (RequestStatus.PENDING, RequestStatus.APPROVED)


def require_status_transition(
    kind: RequestKind, status: RequestStatus, new_status: RequestStatus
) -> None:
    if new_status == RequestStatus.CANCELLED:
        # An approved correction has become a punch, which is edited instead.
        is_allowed = status == RequestStatus.APPROVED and kind != RequestKind.CORRECTION
    else:
        is_allowed = status == RequestStatus.PENDING
    if not is_allowed:
        raise ConflictError(
            ErrorCode.REQUEST_ALREADY_DECIDED,
            f"a request of kind={kind} cannot go from status={status} to status={new_status}",
        )
