"""The conditions that a search text puts on a customer's name or phone number."""

import sys
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, and_, func
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import col

from app.models.customers import Customer
from app.rules.customer_details import convert_national_prefix

LAST_CHARACTER = chr(sys.maxunicode)

NAME_NGRAMS = func.list_ngrams(Customer.search_name, type_=ARRAY(Text))


def build_prefix_filter(column: SQLColumnExpression[Any], prefix: str) -> ColumnElement[bool]:
    """A range, because the generic plan of a prepared LIKE cannot use a B-tree index."""
    return (column >= prefix) & (column <= prefix + LAST_CHARACTER)


def build_phone_filter(digits: str, phone_region: str) -> ColumnElement[bool]:
    """Match `digits` anywhere in the number, or as the start of its national form."""
    phone = col(Customer.phone)
    has_digits = phone.like(f"%{digits}%")
    if e164_prefix := convert_national_prefix(digits, phone_region):
        return has_digits | build_prefix_filter(phone, e164_prefix)
    return has_digits


def build_name_filter(words: list[str]) -> ColumnElement[bool]:
    """Match the names that hold all of `words`, in any order."""
    ngrams = [word[index : index + 2] for word in words for index in range(max(len(word) - 1, 1))]
    return and_(
        *(func.strpos(Customer.search_name, word) > 0 for word in words),
        # Implied by the above, and there for the index. Last, because it is slow to evaluate.
        NAME_NGRAMS.contains(ngrams),
    )
