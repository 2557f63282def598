"""Dates, durations and amounts as a language writes them. The patterns match the app's."""

from datetime import date
from decimal import Decimal
from typing import Literal

from babel import dates, numbers

from app.rules.languages import Language
from app.rules.translation import LOCALES, get_text

DateStyle = Literal["day", "weekday", "short", "long", "month", "month_year", "day_month_year"]


def format_date(language: Language, local_date: date, style: DateStyle) -> str:
    pattern = get_text(language, f"formats.date.{style}")
    return dates.format_date(local_date, pattern, LOCALES[language])


def format_duration(language: Language, total_minutes: int) -> str:
    hours, minutes = divmod(total_minutes, 60)
    if hours == 0:
        return get_text(language, "formats.duration.minutes", minutes=minutes)
    key = "formats.duration.hours_minutes" if minutes else "formats.duration.hours"
    return get_text(language, key, hours=hours, minutes=minutes)


def format_money(language: Language, amount: Decimal, currency: str) -> str:
    """A whole `amount` has no fraction digits."""
    locale = LOCALES[language]
    if amount != amount.to_integral_value():
        return numbers.format_currency(amount, currency, locale=locale)
    pattern = get_text(language, "formats.whole_amount")
    return numbers.format_currency(amount, currency, pattern, locale, currency_digits=False)
