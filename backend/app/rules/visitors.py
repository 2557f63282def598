"""What a visitor may book and cancel, and who serves them."""

from datetime import datetime

from app.rules.appointment_status import AppointmentStatus, PaymentStatus
from app.rules.availability import Booking, BranchCalendar, BusyKind

MAX_FUTURE_BOOKING_COUNT = 3

APPOINTMENT_KINDS = (BusyKind.APPOINTMENT, BusyKind.OTHER_BRANCH_APPOINTMENT)


def choose_least_booked(calendar: BranchCalendar, candidates: list[Booking]) -> Booking:
    """Return the first candidate whose staff member has the fewest appointments in `calendar`."""

    def count_appointments(booking: Booking) -> int:
        busy_periods = calendar.staff[booking.staff_id].busy_periods
        return sum(period.kind in APPOINTMENT_KINDS for period in busy_periods)

    return min(candidates, key=count_appointments)


def can_visitor_cancel(
    status: AppointmentStatus, payment_status: PaymentStatus, start_at: datetime, now: datetime
) -> bool:
    is_paid = payment_status == PaymentStatus.PAID
    return status == AppointmentStatus.BOOKED and not is_paid and now < start_at
