import re
from enum import StrEnum


class Language(StrEnum):
    """Values are BCP 47 tags."""

    ENGLISH = "en"
    TRADITIONAL_CHINESE = "zh-Hant"


LANGUAGES_BY_PRIMARY_SUBTAG = {language.partition("-")[0]: language for language in Language}

# One entry of an Accept-Language header, such as `zh-tw;q=0.8`.
LANGUAGE_RANGE_PATTERN = re.compile(
    r"(?P<subtag>[a-z]+)(-[a-z0-9-]+)?(\s*;\s*q=(?P<weight>[01](\.[0-9]{0,3})?))?"
)


def find_accepted_language(accept_language: str) -> Language | None:
    """Return the supported language with the highest weight, and the first one in a tie."""
    best_language, best_weight = None, 0.0
    for language_range in accept_language.lower().split(","):
        if match := LANGUAGE_RANGE_PATTERN.fullmatch(language_range.strip()):
            language = LANGUAGES_BY_PRIMARY_SUBTAG.get(match["subtag"])
            weight = float(match["weight"] or 1)
            if language and weight > best_weight:
                best_language, best_weight = language, weight
    return best_language
