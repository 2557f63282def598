"""All the text that Foyer sends to customers."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple
from zoneinfo import ZoneInfo

from babel import Locale
from babel.dates import format_datetime

from app.rules.messages import MessageKind


class MessageTemplate(NamedTuple):
    subject: str
    body: str


@dataclass(frozen=True, kw_only=True)
class MessageTexts:
    """One language. Every body can use `{customer_name}` and `{business_name}`."""

    locale: Locale
    start_pattern: str
    business_name: str
    appointment_line: str
    email_footer: str
    templates: Mapping[MessageKind, MessageTemplate]

    def render_business_name(self, brand_name: str, branch_name: str) -> str:
        return self.business_name.format(brand_name=brand_name, branch_name=branch_name)

    def render_appointment_line(
        self, service_name: str, staff_name: str, start_at: datetime, timezone: ZoneInfo
    ) -> str:
        start = format_datetime(start_at, self.start_pattern, timezone, self.locale)
        return self.appointment_line.format(
            start=start, service_name=service_name, staff_name=staff_name
        )

    def render_subject(self, kind: MessageKind, business_name: str) -> str:
        return self.templates[kind].subject.format(business_name=business_name)

    def render_body(self, kind: MessageKind, params: Mapping[str, str]) -> str:
        return self.templates[kind].body.format_map(params)


MESSAGE_TEXTS = MessageTexts(
    locale=Locale("en"),
    start_pattern="EEE d MMM, HH:mm",
    business_name="{brand_name} {branch_name}",
    appointment_line="{start} · {service_name} with {staff_name}",
    email_footer="To stop these messages, open {opt_out_url}",
    templates={
        MessageKind.BOOKING: MessageTemplate(
            "You’re booked at {business_name}",
            "Hi {customer_name}, you’re booked at {business_name}:\n{appointments}",
        ),
        MessageKind.MOVE: MessageTemplate(
            "Your booking at {business_name} has changed",
            "Hi {customer_name}, your booking at {business_name} has changed to:\n{appointments}",
        ),
        MessageKind.CANCELLATION: MessageTemplate(
            "Your booking at {business_name} is cancelled",
            "Hi {customer_name}, your booking at {business_name} is cancelled:\n{appointments}",
        ),
        MessageKind.REMINDER: MessageTemplate(
            "See you soon at {business_name}",
            "Hi {customer_name}, see you soon at {business_name}:\n{appointments}\n"
            "Your check-in code is {check_in_code}.",
        ),
        MessageKind.WAITLIST_PROMOTION: MessageTemplate(
            "A seat opened up at {business_name}",
            "Hi {customer_name}, a seat opened up at {business_name} and it’s yours:\n"
            "{appointments}\nYour check-in code is {check_in_code}.",
        ),
        MessageKind.WAITLIST_CANCELLATION: MessageTemplate(
            "A class at {business_name} is cancelled",
            "Hi {customer_name}, a class you were waiting for at {business_name} is cancelled:\n"
            "{appointments}",
        ),
        MessageKind.MANUAL: MessageTemplate("A message from {business_name}", "{text}"),
        MessageKind.TEST: MessageTemplate(
            "A test message from {business_name}",
            "Hi {customer_name}, this is a test message from {business_name}. You can ignore it.",
        ),
    },
)
