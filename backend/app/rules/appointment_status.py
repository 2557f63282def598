"""The statuses of an appointment and the changes allowed between them."""

from datetime import datetime
from enum import StrEnum, auto

from app.errors import ConflictError, ErrorCode


class AppointmentStatus(StrEnum):
    BOOKED = auto()
    CHECKED_IN = auto()
    COMPLETED = auto()
    CANCELLED = auto()
    NO_SHOW = auto()


class AppointmentSource(StrEnum):
    STAFF = auto()
    VISITOR = auto()


class PaymentStatus(StrEnum):
    """Follows the appointment's order. Without one, or with an open one, it is `unpaid`."""

    UNPAID = auto()
    PAID = auto()
    REFUNDED = auto()


# An appointment in one of these statuses has no outcome yet, and can be moved.
OPEN_STATUSES = (AppointmentStatus.BOOKED, AppointmentStatus.CHECKED_IN)

# An appointment in one of these statuses occupies neither its staff member nor its resource.
RELEASED_STATUSES = (AppointmentStatus.CANCELLED, AppointmentStatus.NO_SHOW)

ALLOWED_SOURCE_STATUSES: dict[AppointmentStatus, tuple[AppointmentStatus, ...]] = {
    AppointmentStatus.BOOKED: RELEASED_STATUSES,
    AppointmentStatus.COMPLETED: OPEN_STATUSES,
    AppointmentStatus.CANCELLED: OPEN_STATUSES,
    AppointmentStatus.NO_SHOW: (AppointmentStatus.BOOKED,),
}


def validate_status_change(
    status: AppointmentStatus, new_status: AppointmentStatus, start_at: datetime, now: datetime
) -> None:
    if status not in ALLOWED_SOURCE_STATUSES[new_status]:
        raise ConflictError(
            ErrorCode.APPOINTMENT_STATUS_CHANGED,
            f"cannot change status={status} to new_status={new_status}",
            status=status,
        )
    records_outcome = new_status in (AppointmentStatus.COMPLETED, AppointmentStatus.NO_SHOW)
    if records_outcome and status == AppointmentStatus.BOOKED and now < start_at:
        raise ConflictError(
            ErrorCode.APPOINTMENT_NOT_STARTED,
            f"new_status={new_status} requires start_at={start_at} to be before now={now}",
        )


def get_status_after_payment(
    status: AppointmentStatus,
    payment_status: PaymentStatus,
    *,
    has_started: bool,
    was_checked_in: bool,
) -> AppointmentStatus:
    """A payment completes an appointment that is in progress, and voiding it reopens one."""
    is_in_progress = status == AppointmentStatus.CHECKED_IN or (
        status == AppointmentStatus.BOOKED and has_started
    )
    if payment_status == PaymentStatus.PAID and is_in_progress:
        return AppointmentStatus.COMPLETED
    if payment_status == PaymentStatus.UNPAID and status == AppointmentStatus.COMPLETED:
        return AppointmentStatus.CHECKED_IN if was_checked_in else AppointmentStatus.BOOKED
    return status
