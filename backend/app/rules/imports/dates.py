"""Reads date spellings, and decides whether a column puts the day or the month first."""

import re
from collections.abc import Mapping
from datetime import date, datetime, timedelta
from enum import StrEnum, auto
from functools import lru_cache

from dateutil import parser

from app.errors import ErrorCode, InvalidInputError
from app.rules.imports.values import CellError, RowErrorCode, normalize_width

YEAR_RANGE = range(1970, 2200)
# Taiwan's calendar counts years from 1912.
MINGUO_YEAR_OFFSET = 1911
SERIAL_DATE_EPOCH = date(1899, 12, 30)
# They differ in year, month and day, so only a complete date is read alike with both.
PARSER_DEFAULTS = (datetime.fromisoformat("2000-01-01"), datetime.fromisoformat("2004-03-03"))
MAX_DATE_LENGTH = 50

SERIAL_DATE_PATTERN = re.compile(r"(\d{5})(?:\.\d+)?")
YEAR_FIRST_PATTERN = re.compile(
    r"(?:民國)? ?(\d{3,4}) ?[-/.年] ?(\d\d?) ?[-/.月] ?(\d\d?)(?: ?日)?(?:[ T].*)?"
)
YEAR_LAST_PATTERN = re.compile(r"(\d\d?)[-/. ]+(\d\d?)[-/. ]+\d")
COMPACT_DATE_PATTERN = re.compile(r"(\d{3,4})(\d\d)(\d\d)")


class DateOrder(StrEnum):
    DAY_FIRST = auto()
    MONTH_FIRST = auto()


def parse_date(text: str, order: DateOrder) -> date:
    """`order` matters only if both readings are dates. A time of day is dropped."""
    parsed_date = _find_date(text, order)
    if parsed_date is None:
        raise CellError(RowErrorCode.INVALID_DATE, text)
    return parsed_date


def resolve_date_order(
    texts_by_row: Mapping[int, str], chosen_order: DateOrder | None
) -> DateOrder:
    """Return the order that a column's dates prove, or else `chosen_order`. Never guess."""
    proven_orders = {order for text in texts_by_row.values() if (order := _find_proven_order(text))}
    if len(proven_orders) == 1:
        return proven_orders.pop()
    if chosen_order:
        return chosen_order

    for row_number, text in texts_by_row.items():
        day_first = _find_date(text, DateOrder.DAY_FIRST)
        month_first = _find_date(text, DateOrder.MONTH_FIRST)
        if day_first and month_first and day_first != month_first:
            raise InvalidInputError(
                ErrorCode.IMPORT_DATE_ORDER_REQUIRED,
                f"row={row_number} has the ambiguous date value={text!r}: pass date_order",
                row=row_number,
                value=text,
                day_first=day_first.isoformat(),
                month_first=month_first.isoformat(),
            )
    # No date of the column depends on the order.
    return DateOrder.DAY_FIRST


def _find_proven_order(text: str) -> DateOrder | None:
    """A valid numeric date with a day above 12, such as 13/04/2027, proves the order."""
    match = YEAR_LAST_PATTERN.match(normalize_width(text))
    if not match or not _find_date(text, DateOrder.DAY_FIRST):
        return None
    if int(match[1]) > 12:
        return DateOrder.DAY_FIRST
    return DateOrder.MONTH_FIRST if int(match[2]) > 12 else None


def _find_date(text: str, order: DateOrder) -> date | None:
    if not 0 < len(text) <= MAX_DATE_LENGTH:
        return None
    try:
        parsed_date = _convert_date(normalize_width(text), order)
    except (ValueError, ArithmeticError):
        return None
    return parsed_date if parsed_date.year in YEAR_RANGE else None


@lru_cache(maxsize=8192)
def _convert_date(text: str, order: DateOrder) -> date:
    if match := SERIAL_DATE_PATTERN.fullmatch(text):
        return SERIAL_DATE_EPOCH + timedelta(days=int(match[1]))
    if match := YEAR_FIRST_PATTERN.fullmatch(text) or COMPACT_DATE_PATTERN.fullmatch(text):
        year, month, day = map(int, match.groups())
        return date(year + MINGUO_YEAR_OFFSET if year < 1000 else year, month, day)

    is_day_first = order == DateOrder.DAY_FIRST
    readings = {
        parser.parse(text, default=default, dayfirst=is_day_first, ignoretz=True).date()
        for default in PARSER_DEFAULTS
    }
    if len(readings) > 1:
        raise ValueError(f"text={text!r} lacks a day, a month or a year")
    return readings.pop()
