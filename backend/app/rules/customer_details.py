"""The stored forms of a customer's phone number and name."""

import re
import unicodedata

import phonenumbers

from app.errors import ErrorCode, InvalidInputError

PHONE_SEARCH_PATTERN = re.compile(r"[0-9 ().+-]+")
# Letters that Unicode does not decompose, and the apostrophe that the iOS keyboard types.
ASCII_EQUIVALENTS = str.maketrans("øđłı’", "odli'")


def normalize_phone(phone: str, phone_region: str) -> str:
    """Return `phone` in E.164. A number without a country code belongs to `phone_region`."""
    invalid_phone_error = InvalidInputError(
        ErrorCode.INVALID_PHONE,
        f"phone is not a possible number in phone_region={phone_region}",
        field="phone",
    )
    try:
        number = phonenumbers.parse(phone, phone_region)
    except phonenumbers.NumberParseException as error:
        raise invalid_phone_error from error
    validation_result = phonenumbers.is_possible_number_with_reason(number)
    if validation_result != phonenumbers.ValidationResult.IS_POSSIBLE:
        raise invalid_phone_error
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def normalize_search_text(text: str) -> str:
    """Fold letter case, accents, character width and repeated spaces."""
    decomposed = unicodedata.normalize("NFKD", text.casefold())
    unaccented = "".join(char for char in decomposed if not unicodedata.combining(char))
    return " ".join(unaccented.translate(ASCII_EQUIVALENTS).split())


def extract_phone_digits(search_text: str) -> str:
    """Return the digits of `search_text`, or "" unless it is part of a phone number."""
    return re.sub(r"\D", "", search_text) if PHONE_SEARCH_PATTERN.fullmatch(search_text) else ""


def convert_national_prefix(digits: str, phone_region: str) -> str | None:
    """Return "+886912" for "0912" in Taiwan, or None if `digits` lack the region's trunk prefix."""
    trunk_prefix = phonenumbers.ndd_prefix_for_region(phone_region, strip_non_digits=True)
    if not trunk_prefix or not digits.startswith(trunk_prefix):
        return None
    country_code = phonenumbers.country_code_for_region(phone_region)
    return f"+{country_code}{digits.removeprefix(trunk_prefix)}"
