"""Reads one cell as people type it and as spreadsheets save it."""

import re
import unicodedata
from enum import StrEnum, auto
from functools import lru_cache

import phonenumbers
from pydantic import validate_email

from app.errors import InvalidInputError
from app.rules.customer_details import convert_national_prefix, normalize_phone

MAX_NAME_LENGTH = 100
MAX_NOTES_LENGTH = 2000
MAX_SESSION_COUNT = 1000
MAX_DISPLAYED_LENGTH = 40

PLACEHOLDERS = frozenset({"", "n/a", "#n/a", "none", "無"})
TRUE_WORDS = frozenset({"yes", "y", "true", "1", "x", "v", "是"})
FALSE_WORDS = frozenset({"", "no", "n", "false", "0", "否"})

IRREGULAR_SPACE_PATTERN = re.compile(r"[\x00-\x1f\xa0]+")
HAN_PATTERN = re.compile(r"[\u3400-\u9fff]+")
NATIONAL_DIGITS_PATTERN = re.compile(r"0[1-9][0-9]{6,12}")
DECIMAL_PHONE_PATTERN = re.compile(r"(\d+)[.,]0{1,2}")
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\d([.,]\d+)?e\+?\d+", re.IGNORECASE)
INTERNATIONAL_DIGITS_PATTERN = re.compile(r"[1-9]\d{10,14}")
SIMPLE_EMAIL_PATTERN = re.compile(r"(?=.{,64}$)([\w+-]+(?:\.[\w+-]+)*)@([\w.-]+)", re.ASCII)
SESSION_COUNT_PATTERN = re.compile(
    r"(\d{1,4})(?:[.,]0{1,2})? ?(?:sessions?|visits?|堂|次)?", re.IGNORECASE
)


class RowErrorCode(StrEnum):
    NAME_MISSING = auto()
    NAME_TOO_LONG = auto()
    NOTES_TOO_LONG = auto()
    INVALID_PHONE = auto()
    ROUNDED_PHONE = auto()
    INVALID_EMAIL = auto()
    INVALID_BOOLEAN = auto()
    INVALID_DATE = auto()
    INVALID_SESSION_COUNT = auto()
    EXTRA_CELLS = auto()
    AMBIGUOUS_CUSTOMER = auto()


class CellError(ValueError):
    def __init__(self, code: RowErrorCode, value: str) -> None:
        super().__init__(f"cell is invalid: code={code}")
        self.code = code
        self.value = value


def is_placeholder(text: str) -> bool:
    """Return whether `text` stands for no value, as "---" and "N/A" do."""
    return text.strip("-–—").lower() in PLACEHOLDERS


def shorten_value(text: str) -> str:
    """Return the start of `text` on one line, for a message or a sample."""
    line = " ".join(text.split())
    return line if len(line) <= MAX_DISPLAYED_LENGTH else f"{line[:MAX_DISPLAYED_LENGTH]}…"


def normalize_width(text: str) -> str:
    return unicodedata.normalize("NFKC", text)


def parse_name(text: str) -> str:
    name = IRREGULAR_SPACE_PATTERN.sub(" ", text).strip()
    if len(name) > MAX_NAME_LENGTH:
        raise CellError(RowErrorCode.NAME_TOO_LONG, text)
    return name


def join_name(first_name: str, last_name: str) -> str:
    """A Chinese name starts with the last name and has no space."""
    if HAN_PATTERN.fullmatch(last_name + first_name):
        return last_name + first_name
    return f"{first_name} {last_name}".strip()


def reorder_inverted_name(text: str) -> str:
    last_name, _, first_name = text.partition(",")
    return join_name(first_name.strip(), last_name.strip())


def parse_notes(text: str) -> str:
    if len(text) > MAX_NOTES_LENGTH:
        raise CellError(RowErrorCode.NOTES_TOO_LONG, text)
    return text


def parse_phone(text: str, phone_region: str) -> str:
    """Return E.164. A cell that was stored as a number has lost its leading "0" or "+"."""
    phone = normalize_width(text)
    if national_phone := _convert_valid_national_phone(phone, phone_region):
        return national_phone
    if SCIENTIFIC_NOTATION_PATTERN.fullmatch(phone):
        raise CellError(RowErrorCode.ROUNDED_PHONE, text)
    if match := DECIMAL_PHONE_PATTERN.fullmatch(phone):
        phone = match[1]
    if _is_foreign_without_plus(phone, phone_region):
        phone = f"+{phone}"
    try:
        return normalize_phone(phone, phone_region)
    except InvalidInputError as error:
        raise CellError(RowErrorCode.INVALID_PHONE, text) from error


def parse_email(text: str) -> str:
    try:
        # Validating the domain takes most of the time, and a list has few distinct ones.
        if match := SIMPLE_EMAIL_PATTERN.fullmatch(text):
            return f"{match[1]}@{_normalize_email_domain(match[2])}".lower()
        _, email = validate_email(normalize_width(text))
    except ValueError as error:
        raise CellError(RowErrorCode.INVALID_EMAIL, text) from error
    return email.lower()


def parse_boolean(text: str) -> bool:
    word = normalize_width(text).lower()
    if word not in TRUE_WORDS and word not in FALSE_WORDS:
        raise CellError(RowErrorCode.INVALID_BOOLEAN, text)
    return word in TRUE_WORDS


def parse_session_count(text: str) -> int:
    match = SESSION_COUNT_PATTERN.fullmatch(normalize_width(text))
    if not match or int(match[1]) > MAX_SESSION_COUNT:
        raise CellError(RowErrorCode.INVALID_SESSION_COUNT, text)
    return int(match[1])


def _convert_valid_national_phone(phone: str, phone_region: str) -> str | None:
    """Convert the usual spelling, "0900-123-456", without the cost of `phonenumbers.parse`."""
    digits = phone.replace(" ", "").replace("-", "")
    if not NATIONAL_DIGITS_PATTERN.fullmatch(digits):
        return None
    country_code = phonenumbers.country_code_for_region(phone_region)
    if not phonenumbers.is_valid_number(phonenumbers.PhoneNumber(country_code, int(digits))):
        return None
    return convert_national_prefix(digits, phone_region)


def _is_foreign_without_plus(phone: str, phone_region: str) -> bool:
    digits = phone.replace(" ", "")
    return (
        INTERNATIONAL_DIGITS_PATTERN.fullmatch(digits) is not None
        and not digits.startswith(str(phonenumbers.country_code_for_region(phone_region)))
        and not _is_valid_phone(digits, phone_region)
        and _is_valid_phone(f"+{digits}", phone_region)
    )


def _is_valid_phone(phone: str, phone_region: str) -> bool:
    try:
        return phonenumbers.is_valid_number(phonenumbers.parse(phone, phone_region))
    except phonenumbers.NumberParseException:
        return False


@lru_cache(maxsize=1024)
def _normalize_email_domain(domain: str) -> str:
    _, email = validate_email(f"user@{domain}")
    return email.removeprefix("user@")
