"""The customer list, its search, and the lookup of customers who share a phone number."""

from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, func, select, true
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import InvalidInputError
from app.models.customers import Customer
from app.rules.customer_details import extract_phone_digits, normalize_phone, normalize_search_text
from app.rules.permissions import Permission
from app.schemas.common import LongText, Page, PageQuery
from app.schemas.customers import CustomerListQuery, CustomerSummary
from app.services.context import BranchAccess
from app.services.customers.scope import (
    build_active_customer_scope,
    build_own_customer_ids_query,
    build_own_customers_filter,
)
from app.services.customers.search_filters import (
    build_name_filter,
    build_phone_filter,
    build_prefix_filter,
)
from app.services.pagination import SortKey, fetch_page_rows
from app.services.queries import ResultRow, RowQuery, fetch_models, fetch_rows, get_response_columns

MAX_DUPLICATE_COUNT = 5
# With more matches than this, a scan in name order fills a page sooner than sorting them does.
MAX_SORTED_MATCH_COUNT = 1000
# Higher, because one coach's customers may all sort late, as Chinese names do.
MAX_SORTED_OWN_COUNT = 2500
# This many digits match few enough phone numbers for their indexes to be the fastest start.
MIN_SELECTIVE_DIGIT_COUNT = 4

CUSTOMERS_QUERY = select(*get_response_columns(Customer, CustomerSummary))

OWN_IDS = build_own_customer_ids_query(bindparam("employee_id")).subquery()
OWN_COUNT_QUERY = select(func.count()).select_from(select(OWN_IDS).distinct().subquery())

SORT_KEY = SortKey([col(Customer.search_name), col(Customer.id)], tuple[LongText, UUID])


async def list_customers(
    session: AsyncSession, access: BranchAccess, query: CustomerListQuery
) -> Page[CustomerSummary]:
    scope = build_active_customer_scope(access)
    can_see_all = Permission.CUSTOMERS_ALL in access.permissions
    if query.is_own and can_see_all:
        scope &= build_own_customers_filter(access.employee_id)

    search_text = normalize_search_text(query.search)
    if digits := extract_phone_digits(search_text):
        rows = await _fetch_phone_matches(session, access, scope, digits, query)
    elif words := search_text.split():
        rows = await _fetch_name_matches(session, access.brand_id, scope, words, query)
    elif (can_see_all and not query.is_own) or await _has_many_own_customers(session, access):
        rows = await fetch_page_rows(session, _build_scan(access.brand_id, scope), SORT_KEY, query)
    else:
        rows = await _fetch_matches(session, access.brand_id, scope, query, MAX_SORTED_OWN_COUNT)
    items = [CustomerSummary.model_validate(row) for row in rows[: query.limit]]
    return Page(items=items, next_cursor=SORT_KEY.find_next_cursor(rows, query.limit))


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


async def _has_many_own_customers(session: AsyncSession, access: BranchAccess) -> bool:
    parameters = {"employee_id": access.employee_id}
    [(own_count,)] = await fetch_rows(session, OWN_COUNT_QUERY, parameters)
    return bool(own_count > MAX_SORTED_OWN_COUNT)


async def _fetch_phone_matches(
    session: AsyncSession,
    access: BranchAccess,
    scope: ColumnElement[bool],
    digits: str,
    query: PageQuery,
) -> list[ResultRow]:
    if len(digits) >= MIN_SELECTIVE_DIGIT_COUNT:
        # Otherwise a coach's search may start from everyone who ever booked with them.
        scope = _build_unindexed_filter(access.brand_id, scope)
    condition = scope & build_phone_filter(digits, access.phone_region)
    return await _fetch_matches(session, access.brand_id, condition, query, MAX_SORTED_MATCH_COUNT)


async def _fetch_name_matches(
    session: AsyncSession,
    brand_id: UUID,
    scope: ColumnElement[bool],
    words: list[str],
    query: PageQuery,
) -> list[ResultRow]:
    """The names that start with the first of `words` come before the other matches."""
    condition = scope & build_name_filter(words)
    has_prefix = build_prefix_filter(col(Customer.search_name), words[0])
    if query.cursor and not SORT_KEY.decode_cursor(query.cursor)[0].startswith(words[0]):
        return await _fetch_matches(
            session, brand_id, condition & ~has_prefix, query, MAX_SORTED_MATCH_COUNT
        )

    prefix_scan = _build_scan(brand_id, condition).where(has_prefix)
    rows = await fetch_page_rows(session, prefix_scan, SORT_KEY, query)
    if len(rows) <= query.limit:
        first_page = PageQuery(limit=query.limit)
        rows += await _fetch_matches(
            session, brand_id, condition & ~has_prefix, first_page, MAX_SORTED_MATCH_COUNT
        )
    return rows


async def _fetch_matches(
    session: AsyncSession,
    brand_id: UUID,
    condition: ColumnElement[bool],
    query: PageQuery,
    max_sorted_count: int,
) -> list[ResultRow]:
    """Scan the names in order for frequent matches, and use the indexes on `condition` otherwise.

    The planner's estimates are too coarse for this choice, and a wrong one reads most of the table.
    """
    rows = await _sort_first_matches(session, condition, query, max_sorted_count)
    if rows and rows[0].match_count > max_sorted_count:
        return await fetch_page_rows(session, _build_scan(brand_id, condition), SORT_KEY, query)
    return rows


async def _sort_first_matches(
    session: AsyncSession, condition: ColumnElement[bool], query: PageQuery, max_count: int
) -> list[ResultRow]:
    """The rows are the page only if their `match_count` is at most `max_count`."""
    # MATERIALIZED plans for all rows, which favours the indexes, and still stops at the limit.
    all_matches = (
        CUSTOMERS_QUERY.add_columns(col(Customer.search_name))
        .where(condition, *SORT_KEY.build_cursor_filters(query.cursor))
        .cte()
        .prefix_with("MATERIALIZED")
    )
    matches = select(all_matches).limit(max_count + 1).subquery()
    sort_columns = [matches.c.search_name.label(None), matches.c.id.label(None)]
    statement: RowQuery = (
        select(matches, func.count().over().label("match_count"), *sort_columns)
        .order_by(*sort_columns)
        .limit(query.limit + 1)
    )
    return list(await fetch_rows(session, statement))


def _build_scan(brand_id: UUID, condition: ColumnElement[bool]) -> RowQuery:
    return CUSTOMERS_QUERY.where(_build_unindexed_filter(brand_id, condition))


def _build_unindexed_filter(brand_id: UUID, condition: ColumnElement[bool]) -> ColumnElement[bool]:
    """IS TRUE makes `condition` a filter on the rows read, for which no index is used."""
    return (col(Customer.brand_id) == brand_id) & condition.is_(true())
