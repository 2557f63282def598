"""The text of push notifications. The app translates the inbox itself."""

from datetime import date
from typing import NamedTuple

from babel.dates import format_date

from app.rules.notifications import NotificationKind, NotificationParams


class PushText(NamedTuple):
    title: str
    body: str


LOCALE = "en"
DATE_PATTERN = "EEE d MMM"
MONTH_PATTERN = "MMMM y"
APPOINTMENT_BODY = "{customer_name} · {service_name} · {date}, {time}"
CLASS_BODY = "{service_name} · {date}, {time}"
REQUEST_BODY = "{employee_name} · {date}"
DECISION_BODY = "Your request for {date}"

PUSH_TEMPLATES = {
    NotificationKind.APPOINTMENT_BOOKED: PushText("New booking", APPOINTMENT_BODY),
    NotificationKind.APPOINTMENT_BOOKED_BY_VISITOR: PushText(
        "New online booking", APPOINTMENT_BODY
    ),
    NotificationKind.APPOINTMENT_BATCH_BOOKED: PushText(
        "{appointment_count} new bookings", "The first is on {date}, {time}"
    ),
    NotificationKind.APPOINTMENT_MOVED: PushText(
        "Booking moved", "{customer_name} · {service_name} · now {date}, {time}"
    ),
    NotificationKind.APPOINTMENT_REASSIGNED: PushText("Moved to a colleague", APPOINTMENT_BODY),
    NotificationKind.APPOINTMENT_CANCELLED: PushText("Booking cancelled", APPOINTMENT_BODY),
    NotificationKind.APPOINTMENT_RESTORED: PushText("Booking restored", APPOINTMENT_BODY),
    NotificationKind.APPOINTMENT_CHECKED_IN: PushText("Customer checked in", APPOINTMENT_BODY),
    NotificationKind.CLASS_SCHEDULED: PushText("New class to teach", CLASS_BODY),
    NotificationKind.CLASS_MOVED: PushText("Class moved", "{service_name} · now {date}, {time}"),
    NotificationKind.CLASS_REASSIGNED: PushText("Class moved to a colleague", CLASS_BODY),
    NotificationKind.CLASS_CANCELLED: PushText("Class cancelled", CLASS_BODY),
    NotificationKind.DAY_SUMMARY: PushText(
        "Summary for {date}",
        "{completed_count} done · {open_count} still open · {no_show_count} no-show · "
        "{cancelled_count} cancelled",
    ),
    NotificationKind.LEAVE_REQUESTED: PushText("Leave to approve", REQUEST_BODY),
    NotificationKind.OVERTIME_REQUESTED: PushText("Overtime to approve", REQUEST_BODY),
    NotificationKind.CORRECTION_REQUESTED: PushText("Correction to approve", REQUEST_BODY),
    NotificationKind.REQUEST_APPROVED: PushText("Request approved", DECISION_BODY),
    NotificationKind.REQUEST_REJECTED: PushText("Request rejected", DECISION_BODY),
    NotificationKind.REQUEST_CANCELLED: PushText("Approval cancelled", DECISION_BODY),
    NotificationKind.SETTLEMENT_READY: PushText(
        "Payslip to confirm", "Check your hours and pay for {month}"
    ),
    NotificationKind.MESSAGE_FAILED: PushText("Message not sent", "{customer_name} didn’t get it"),
}


def render_push_text(
    kind: NotificationKind, params: NotificationParams, branch_name: str
) -> PushText:
    values = dict(params)
    if iso_date := params.get("date"):
        values["date"] = format_date(date.fromisoformat(str(iso_date)), DATE_PATTERN, LOCALE)
    if month := params.get("month"):
        values["month"] = format_date(date.fromisoformat(f"{month}-01"), MONTH_PATTERN, LOCALE)
    title, body = (template.format_map(values) for template in PUSH_TEMPLATES[kind])
    return PushText(f"{title} · {branch_name}", body)
