"""Finding customers who may be the same person."""

from uuid import UUID

from sqlalchemy import CompoundSelect, Subquery, func, or_, select, true, union_all
from sqlalchemy.orm import class_mapper
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.customers import Customer
from app.schemas.customer_merges import CustomerMergeSuggestion
from app.schemas.customers import CustomerSummary
from app.services.context import BranchAccess
from app.services.customers.scope import build_active_customer_scope, load_unlocked_customer
from app.services.customers.search import CUSTOMERS_QUERY
from app.services.queries import RowQuery, fetch_models, fetch_rows

MAX_CANDIDATE_COUNT = 10
MAX_SUGGESTION_COUNT = 100
# Only the newest customers are compared with all the others, which bounds the cost of the list.
SCANNED_CUSTOMER_COUNT = 1000

OLDER_CUSTOMERS = class_mapper(Customer).local_table.alias()


async def list_merge_candidates(
    session: AsyncSession, access: BranchAccess, customer_id: UUID
) -> list[CustomerSummary]:
    """Return those who share the customer's name or phone number. Both together come first."""
    customer = await load_unlocked_customer(session, access, customer_id)
    matches = [col(Customer.search_name) == customer.search_name]
    if customer.phone:
        matches.insert(0, col(Customer.phone) == customer.phone)
    statement = (
        CUSTOMERS_QUERY.where(
            build_active_customer_scope(access), col(Customer.id) != customer_id, or_(*matches)
        )
        .order_by(*(match.desc().nulls_last() for match in matches), col(Customer.id))
        .limit(MAX_CANDIDATE_COUNT)
    )
    return await fetch_models(session, CustomerSummary, statement)


async def list_merge_suggestions(
    session: AsyncSession, access: BranchAccess
) -> list[CustomerMergeSuggestion]:
    """Pair each recent customer with the oldest one that they probably duplicate."""
    scope = build_active_customer_scope(access)
    recent = (
        CUSTOMERS_QUERY.add_columns(
            col(Customer.brand_id), col(Customer.search_name), col(Customer.email)
        )
        .where(scope)
        .order_by(col(Customer.id).desc())
        .limit(SCANNED_CUSTOMER_COUNT)
        .subquery()
    )
    original = (
        CUSTOMERS_QUERY.where(scope, col(Customer.id).in_(_build_older_matches_query(recent)))
        .order_by(col(Customer.created_at), col(Customer.id))
        .limit(1)
        .lateral()
    )
    statement: RowQuery = (
        select(
            original,
            recent.c.id.label("duplicate_id"),
            recent.c.name.label("duplicate_name"),
            recent.c.phone.label("duplicate_phone"),
        )
        .join_from(recent, original, true())
        .order_by(recent.c.id.desc())
        .limit(MAX_SUGGESTION_COUNT)
    )
    return [
        CustomerMergeSuggestion(
            customer=CustomerSummary.model_validate(row),
            duplicate=CustomerSummary(
                id=row.duplicate_id, name=row.duplicate_name, phone=row.duplicate_phone
            ),
        )
        for row in await fetch_rows(session, statement)
    ]


def _build_older_matches_query(recent: Subquery) -> CompoundSelect[UUID]:
    """Families share a phone number and strangers share a name, so neither is enough alone."""
    older, newer = OLDER_CUSTOMERS.c, recent.c
    has_same_name = older.search_name == newer.search_name
    # Null when either has no phone number.
    has_same_phone = older.phone == newer.phone
    is_part_of_name = or_(
        func.strpos(older.search_name, newer.search_name) > 0,
        func.strpos(newer.search_name, older.search_name) > 0,
    )
    older_ids = (
        select(older.id)
        .where(older.brand_id == newer.brand_id, older.id < newer.id)
        .correlate(recent)
    )
    # Apart, the first case needs only an index. Joined by OR, they read the row of each namesake.
    return union_all(
        older_ids.where(has_same_name, has_same_phone.is_not(False)),
        older_ids.where(has_same_name, newer.email.is_not(None), older.email == newer.email),
        older_ids.where(has_same_phone, is_part_of_name),
    )
