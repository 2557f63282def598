from datetime import UTC, datetime

from icalendar import Calendar, Event

from app.errors import ErrorCode, UnrecognizedCodeError
from app.rules.appointment_status import AppointmentStatus
from app.schemas.visitors import VisitorBooking


def build_calendar_file(booking: VisitorBooking, now: datetime) -> bytes:
    """Return `booking` as an iCalendar file."""
    if booking.check_in_code is None:
        raise UnrecognizedCodeError(
            ErrorCode.BOOKING_LINK_NOT_RECOGNIZED, "a waitlist entry has no calendar file"
        )
    location_parts = [booking.brand.name, booking.branch.name, booking.branch.address]
    event = Event()
    event.add("uid", f"{booking.check_in_code}@foyer")
    event.add("dtstamp", now)
    event.add("dtstart", booking.start_at.astimezone(UTC))
    event.add("dtend", booking.end_at.astimezone(UTC))
    event.add("summary", f"{booking.service_name} · {booking.brand.name}")
    event.add("location", ", ".join(filter(None, location_parts)))
    # Google Calendar ignores the URL property.
    event.add("description", booking.url)
    event.add("url", booking.url)
    event.add(
        "status", "CANCELLED" if booking.status == AppointmentStatus.CANCELLED else "CONFIRMED"
    )

    calendar = Calendar()
    calendar.add("version", "2.0")
    calendar.add("prodid", "-//Foyer//Visitor booking//EN")
    calendar.add_component(event)
    return bytes(calendar.to_ical())
