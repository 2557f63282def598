"""The pages' text and formats, all read from one message table in locales/."""

import json
from datetime import date
from decimal import Decimal
from pathlib import Path

from babel import dates, numbers

from app.errors import ErrorCode, ErrorParam

LOCALE = "en"
MESSAGES: dict[str, str] = json.loads(
    (Path(__file__).parent / "locales" / f"{LOCALE}.json").read_text(encoding="utf-8")
)


def get_message(key: str, /, **params: object) -> str:
    return MESSAGES[key].format(**params)


def describe_error(code: ErrorCode, /, **params: ErrorParam) -> str:
    key = f"errors.{code}"
    return get_message(key if key in MESSAGES else "errors.internal_error", **params)


def format_date(local_date: date, style: str) -> str:
    return dates.format_date(local_date, MESSAGES[f"formats.{style}"], locale=LOCALE)


def format_duration(total_minutes: int) -> str:
    hours, minutes = divmod(total_minutes, 60)
    if hours == 0:
        return get_message("duration.minutes", minutes=minutes)
    key = "duration.hours_minutes" if minutes else "duration.hours"
    return get_message(key, hours=hours, minutes=minutes)


def format_money(amount: Decimal, currency: str) -> str:
    if amount != amount.to_integral_value():
        return numbers.format_currency(amount, currency, locale=LOCALE)
    pattern = MESSAGES["formats.whole_amount"]
    return numbers.format_currency(amount, currency, pattern, LOCALE, currency_digits=False)
