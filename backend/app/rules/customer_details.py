"""The stored forms of a customer's phone number and name."""

import unicodedata

import phonenumbers

from app.errors import ErrorCode, InvalidInputError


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
    return " ".join(unaccented.split())
