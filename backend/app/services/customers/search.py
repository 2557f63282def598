import re
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.customers import Customer
from app.rules.customer_details import normalize_search_text
from app.schemas.common import LongText, Page
from app.schemas.customers import CustomerListQuery, CustomerSummary
from app.services.context import BranchAccess
from app.services.customers.scope import build_customer_scope
from app.services.pagination import SortKey, fetch_page
from app.services.queries import get_response_columns

CUSTOMERS_QUERY = select(*get_response_columns(Customer, CustomerSummary))
NAME_SORT_KEY = SortKey([col(Customer.search_name), col(Customer.id)], tuple[LongText, UUID])
PHONE_SEARCH_PATTERN = re.compile(r"[0-9 ()+-]*[0-9][0-9 ()+-]*")


async def list_customers(
    session: AsyncSession, access: BranchAccess, query: CustomerListQuery
) -> Page[CustomerSummary]:
    statement = CUSTOMERS_QUERY.where(build_customer_scope(access))
    if query.search:
        statement = statement.where(_build_search_filter(normalize_search_text(query.search)))
    return await fetch_page(session, CustomerSummary, statement, NAME_SORT_KEY, query)


def _build_search_filter(search_text: str) -> ColumnElement[bool]:
    if PHONE_SEARCH_PATTERN.fullmatch(search_text):
        # E.164 drops the leading zero of a number dialled within its country.
        digits = re.sub(r"\D", "", search_text).removeprefix("0")
        return col(Customer.phone).contains(digits)
    return col(Customer.search_name).contains(search_text, autoescape=True)
