"""The text of messages to customers."""

from collections.abc import Mapping
from datetime import datetime
from zoneinfo import ZoneInfo

from app.rules.formatting import format_date
from app.rules.languages import Language
from app.rules.local_time import format_local_time, get_local_date
from app.rules.messages import MessageKind
from app.rules.translation import get_text


def render_business_name(language: Language, brand_name: str, branch_name: str) -> str:
    return get_text(
        language, "messages.business_name", brand_name=brand_name, branch_name=branch_name
    )


def render_appointment_line(
    language: Language, service_name: str, staff_name: str, start_at: datetime, timezone: ZoneInfo
) -> str:
    return get_text(
        language,
        "messages.appointment_line",
        date=format_date(language, get_local_date(start_at, timezone), "short"),
        time=format_local_time(start_at, timezone),
        service_name=service_name,
        staff_name=staff_name,
    )


def render_subject(language: Language, kind: MessageKind, business_name: str) -> str:
    return get_text(language, f"messages.{kind}.subject", business_name=business_name)


def render_body(language: Language, kind: MessageKind, params: Mapping[str, str]) -> str:
    return get_text(language, f"messages.{kind}.body", **params)
