"""Contract templates and their placeholders."""

import json
import re
from collections.abc import Mapping
from enum import StrEnum, auto
from hashlib import sha256

from app.errors import ErrorCode, InvalidInputError


class TemplateKind(StrEnum):
    CUSTOMER = auto()
    ONBOARDING = auto()


class SigningOrigin(StrEnum):
    STAFF_PHONE = auto()
    SALE = auto()
    VISITOR_BOOKING = auto()
    ONBOARDING = auto()


class Placeholder(StrEnum):
    NAME = auto()
    DATE = auto()
    BRAND = auto()
    BRANCH = auto()
    ADDRESS = auto()
    ITEM = auto()
    PRICE = auto()
    EMPLOYEE_NUMBER = auto()
    HIRE_DATE = auto()


PlaceholderValues = Mapping[Placeholder, str]

COMMON_PLACEHOLDERS = [
    Placeholder.NAME,
    Placeholder.DATE,
    Placeholder.BRAND,
    Placeholder.BRANCH,
    Placeholder.ADDRESS,
]
PLACEHOLDERS_BY_KIND = {
    TemplateKind.CUSTOMER: [*COMMON_PLACEHOLDERS, Placeholder.ITEM, Placeholder.PRICE],
    TemplateKind.ONBOARDING: [
        *COMMON_PLACEHOLDERS,
        Placeholder.EMPLOYEE_NUMBER,
        Placeholder.HIRE_DATE,
    ],
}

PLACEHOLDER_PATTERN = re.compile(r"\{\{([^{}]*)\}\}")
NAME_TOKEN = "{{name}}"
MISSING_VALUE = "________"


def validate_placeholders(kind: TemplateKind, body: str) -> None:
    for match in PLACEHOLDER_PATTERN.finditer(body):
        if match[1] not in PLACEHOLDERS_BY_KIND[kind]:
            raise InvalidInputError(
                ErrorCode.UNKNOWN_PLACEHOLDER,
                f"placeholder={match[0]} does not exist for kind={kind}",
                field="body",
                placeholder=match[1],
            )


def fill_placeholders(body: str, values: PlaceholderValues) -> list[str]:
    """Return the text, split wherever the name belongs if `values` does not hold it yet."""
    parts = [body] if Placeholder.NAME in values else body.split(NAME_TOKEN)
    return [
        PLACEHOLDER_PATTERN.sub(
            lambda match: values.get(Placeholder(match[1])) or MISSING_VALUE, part
        )
        for part in parts
    ]


def compute_digest(title: str, text_parts: list[str]) -> str:
    return sha256(json.dumps([title, text_parts]).encode()).hexdigest()
