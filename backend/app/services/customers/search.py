"""The customer list, its search, and the lookup of customers who share a phone number."""

import re
from uuid import UUID

from sqlalchemy import ColumnElement, Text, and_, func, null, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import InvalidInputError
from app.models.customers import Customer
from app.rules.customer_details import (
    convert_national_prefix,
    extract_phone_digits,
    normalize_phone,
    normalize_search_text,
)
from app.schemas.common import LongText, Page
from app.schemas.customers import CustomerListQuery, CustomerSummary
from app.services.context import BranchAccess
from app.services.customers.scope import build_active_customer_scope, build_own_customers_filter
from app.services.pagination import SortKey, fetch_page
from app.services.queries import fetch_models, get_response_columns

MAX_DUPLICATE_COUNT = 5

CUSTOMERS_QUERY = select(*get_response_columns(Customer, CustomerSummary))
NAME_CHARACTERS = func.string_to_array(Customer.search_name, null(), type_=ARRAY(Text))

INDEXED_SORT_KEY = SortKey([col(Customer.search_name), col(Customer.id)], tuple[LongText, UUID])
# The same order, as an expression that no index provides. PostgreSQL then finds the matches
# through a search index. It would otherwise scan the names in order until a page is full, which
# reads most of the table for a common surname that sorts last.
UNINDEXED_SORT_KEY = SortKey(
    [func.concat(Customer.search_name), col(Customer.id)], tuple[LongText, UUID]
)

# One letter or two digits match so many rows that the scan in name order fills a page sooner.
UNSELECTIVE_SEARCH_PATTERN = re.compile(r"[a-z]|[0-9]{0,2}")
# ASCII only, because a database with locale C extracts no trigram from other characters.
TRIGRAM_PATTERN = re.compile(r"[a-z0-9]{3}")


async def list_customers(
    session: AsyncSession, access: BranchAccess, query: CustomerListQuery
) -> Page[CustomerSummary]:
    statement = CUSTOMERS_QUERY.where(build_active_customer_scope(access))
    if query.is_own:
        statement = statement.where(build_own_customers_filter(access.employee_id))

    search_text = normalize_search_text(query.search)
    digits = extract_phone_digits(search_text)
    if digits:
        statement = statement.where(_build_phone_filter(digits, access.phone_region))
    elif search_text:
        statement = statement.where(_build_name_filter(search_text))

    is_unselective = UNSELECTIVE_SEARCH_PATTERN.fullmatch(
        digits.lstrip("0") if digits else search_text
    )
    sort_key = INDEXED_SORT_KEY if is_unselective else UNINDEXED_SORT_KEY
    return await fetch_page(session, CustomerSummary, statement, sort_key, query)


async def list_customers_with_phone(
    session: AsyncSession, access: BranchAccess, phone: str
) -> list[CustomerSummary]:
    """An incomplete `phone` matches nobody, since the app asks while it is being typed."""
    try:
        stored_phone = normalize_phone(phone, access.phone_region)
    except InvalidInputError:
        return []
    statement = (
        CUSTOMERS_QUERY.where(
            build_active_customer_scope(access), col(Customer.phone) == stored_phone
        )
        .order_by(col(Customer.created_at), col(Customer.id))
        .limit(MAX_DUPLICATE_COUNT)
    )
    return await fetch_models(session, CustomerSummary, statement)


def _build_phone_filter(digits: str, phone_region: str) -> ColumnElement[bool]:
    """Match `digits` anywhere in the number, or as the start of its national form."""
    phone = col(Customer.phone)
    if e164_prefix := convert_national_prefix(digits, phone_region):
        return phone.contains(digits) | phone.startswith(e164_prefix)
    return phone.contains(digits)


def _build_name_filter(search_text: str) -> ColumnElement[bool]:
    """Match the names that hold every word of `search_text`, in any order."""
    words = search_text.split()
    if TRIGRAM_PATTERN.search(search_text):
        return and_(*(col(Customer.search_name).contains(word, autoescape=True) for word in words))
    # strpos, unlike LIKE, keeps the planner from scanning the whole trigram index.
    return and_(
        NAME_CHARACTERS.contains(list("".join(words))),
        *(func.strpos(Customer.search_name, word) > 0 for word in words),
    )
