from app.errors import ErrorCode, ErrorParam
from app.rules.languages import Language
from app.rules.translation import CATALOGS, get_text


def describe_error(language: Language, code: ErrorCode, /, **params: ErrorParam) -> str:
    """A `code` without a text for visitors is described as an internal error."""
    key = f"web.errors.{code}"
    if key not in CATALOGS[language]:
        key = "web.errors.internal_error"
    return get_text(language, key, **params)
