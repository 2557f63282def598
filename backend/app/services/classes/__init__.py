"""Group classes. A seat is the appointment of one attendee."""
