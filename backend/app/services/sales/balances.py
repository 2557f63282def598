"""Reading customers' programs and tickets within the caller's scope."""

from collections.abc import Set
from datetime import date
from functools import lru_cache
from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, case, literal, or_, select, true
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.balances import IS_NEARLY_USED_UP, Balance, LedgerEntry
from app.models.customers import Customer
from app.models.organization import Branch, Employee
from app.rules.balances import (
    EXPIRY_WARNING_PERIOD,
    FINAL_REASONS,
    OUTSTANDING_STATES,
    PREPAID_MODULES,
    USABLE_STATES,
    BalanceState,
)
from app.schemas.balances import (
    BalanceDetail,
    BalanceListQuery,
    BalanceSummary,
    LedgerEntryResponse,
)
from app.schemas.common import Page
from app.services.context import BranchAccess, BranchContext
from app.services.customers.scope import (
    build_customer_id_filter,
    build_customer_scope,
    load_unlocked_customer,
)
from app.services.pagination import SortKey, fetch_page
from app.services.queries import RowQuery, fetch_models, get_response_columns, require_found
from app.services.sales.covered_services import build_service_names_column
from app.services.sales.products import load_product

EXPIRY_COLUMNS = [col(Balance.expires_on), col(Balance.id)]
EARLIEST_EXPIRY_FIRST = SortKey(EXPIRY_COLUMNS, tuple[date, UUID])
LATEST_EXPIRY_FIRST = SortKey(EXPIRY_COLUMNS, tuple[date, UUID], is_descending=True)


async def list_balances(
    session: AsyncSession, access: BranchAccess, query: BalanceListQuery
) -> Page[BalanceSummary]:
    """Outstanding balances start with the earliest expiry, any other list with the latest."""
    conditions = [build_balance_scope(access)]
    if query.kind:
        access.require_module(PREPAID_MODULES[query.kind])
        conditions.append(col(Balance.kind) == query.kind)
    if query.customer_id:
        customer = await load_unlocked_customer(session, access, query.customer_id)
        conditions.append(col(Balance.customer_id) == customer.id)
    if query.product_id:
        product = await load_product(session, access, query.product_id)
        conditions.append(col(Balance.product_id) == product.id)
    states = frozenset(query.states or BalanceState)
    if query.states:
        conditions.append(build_states_filter(states, access.today))
    if query.is_low:
        conditions.append(build_low_filter(access.today))

    statement = _build_summary_query(access.today).where(*conditions)
    is_outstanding = query.is_low or states <= OUTSTANDING_STATES
    sort_key = EARLIEST_EXPIRY_FIRST if is_outstanding else LATEST_EXPIRY_FIRST
    return await fetch_page(session, BalanceSummary, statement, sort_key, query)


async def list_usable_balances(
    session: AsyncSession, context: BranchContext, customer_id: UUID
) -> list[BalanceSummary]:
    return await list_balance_summaries(
        session,
        context,
        col(Balance.customer_id) == customer_id,
        _build_enabled_kinds_filter(context),
        build_states_filter(USABLE_STATES, context.today),
    )


async def list_balance_summaries(
    session: AsyncSession, context: BranchContext, *conditions: ColumnElement[bool]
) -> list[BalanceSummary]:
    """Return the matches in order of expiry. `conditions` must hold the caller's scope."""
    statement = _build_summary_query(context.today).where(*conditions).order_by(*EXPIRY_COLUMNS)
    return await fetch_models(session, BalanceSummary, statement)


async def load_balance_summary(
    session: AsyncSession, context: BranchContext, balance_id: UUID
) -> BalanceSummary:
    """Applies no scope, so the caller must have loaded or created the balance."""
    statement = _build_single_summary_query(context.today)
    [summary] = await fetch_models(session, BalanceSummary, statement, {"balance_id": balance_id})
    return summary


async def get_balance(
    session: AsyncSession, access: BranchAccess, balance_id: UUID
) -> BalanceDetail:
    summaries = await list_balance_summaries(
        session, access, col(Balance.id) == balance_id, build_customer_scope(access)
    )
    summary = require_found(summaries, "Balance", balance_id)
    access.require_module(PREPAID_MODULES[summary.kind])
    ledger = await _list_ledger_entries(session, access, balance_id)
    is_adjustable = FINAL_REASONS.isdisjoint(entry.reason for entry in ledger)
    return BalanceDetail(**summary.model_dump(), ledger=ledger, is_adjustable=is_adjustable)


def build_balance_scope(access: BranchAccess) -> ColumnElement[bool]:
    """Match the balances that the caller may list."""
    is_in_brand = (col(Balance.brand_id) == access.brand_id) & _build_enabled_kinds_filter(access)
    deleted_customer_ids = (
        select(col(Customer.id))
        .where(col(Customer.brand_id) == access.brand_id, col(Customer.is_anonymized))
        .correlate(None)
    )
    is_in_scope = build_customer_id_filter(access, col(Balance.customer_id))
    # NOT IN hashes the ids once. NOT EXISTS may be planned as a comparison of every pair.
    return is_in_brand & is_in_scope & col(Balance.customer_id).not_in(deleted_customer_ids)


def build_states_filter(states: Set[BalanceState], today: date) -> ColumnElement[bool]:
    is_outstanding = (col(Balance.uses_left) > 0) & (col(Balance.expires_on) >= today)
    if states == OUTSTANDING_STATES:
        return is_outstanding
    conditions = _build_state_filters(today)
    is_in_states = or_(*(conditions[state] for state in sorted(states)))
    if states <= OUTSTANDING_STATES:
        # Implied by the states, but it lets the index scan start after the expired balances.
        return is_in_states & is_outstanding
    return is_in_states


def build_low_filter(today: date) -> ColumnElement[bool]:
    return and_(IS_NEARLY_USED_UP, build_states_filter(USABLE_STATES, today))


async def _list_ledger_entries(
    session: AsyncSession, access: BranchAccess, balance_id: UUID
) -> list[LedgerEntryResponse]:
    is_at_branch = col(LedgerEntry.branch_id) == access.branch_id
    is_visible_customer = (col(Customer.id) == Balance.customer_id) & build_customer_scope(access)
    statement: RowQuery = (
        select(
            col(LedgerEntry.id),
            col(LedgerEntry.reason),
            col(LedgerEntry.use_change),
            col(LedgerEntry.uses_left),
            col(LedgerEntry.expires_on),
            col(LedgerEntry.suspension_first_date),
            col(LedgerEntry.suspension_last_date),
            col(LedgerEntry.note),
            col(LedgerEntry.created_at),
            case((is_at_branch, col(LedgerEntry.order_id))).label("order_id"),
            col(Employee.name).label("actor_name"),
            col(Branch.name).label("branch_name"),
            col(Customer.name).label("counterpart_name"),
        )
        .join_from(LedgerEntry, Employee, col(Employee.id) == LedgerEntry.actor_id)
        .join(Branch, col(Branch.id) == LedgerEntry.branch_id)
        .outerjoin(Balance, col(Balance.id) == LedgerEntry.counterpart_balance_id)
        .outerjoin(Customer, is_visible_customer)
        .where(col(LedgerEntry.balance_id) == balance_id)
        .order_by(col(LedgerEntry.id).desc())
    )
    return await fetch_models(session, LedgerEntryResponse, statement)


def _build_enabled_kinds_filter(context: BranchContext) -> ColumnElement[bool]:
    # With IN, a prepared statement would build an array for each row.
    disabled_kinds = [
        kind for kind, module in PREPAID_MODULES.items() if module not in context.modules
    ]
    return and_(true(), *(col(Balance.kind) != kind for kind in disabled_kinds))


@lru_cache(maxsize=4)
def _build_state_filters(today: date) -> dict[BalanceState, ColumnElement[bool]]:
    has_uses, expires_on = col(Balance.uses_left) > 0, col(Balance.expires_on)
    last_warning_date = today + EXPIRY_WARNING_PERIOD
    # Null for a balance without a suspension.
    is_suspended = literal(today).between(
        col(Balance.suspension_first_date), col(Balance.suspension_last_date)
    )
    has_available_uses = has_uses & is_suspended.is_not(True)
    return {
        BalanceState.ACTIVE: has_available_uses & (expires_on > last_warning_date),
        BalanceState.EXPIRING: expires_on.between(today, last_warning_date) & has_available_uses,
        BalanceState.SUSPENDED: has_uses & is_suspended,
        BalanceState.EXPIRED: has_uses & (expires_on < today),
        BalanceState.USED_UP: ~has_uses,
    }


@lru_cache(maxsize=4)
def _build_summary_query(today: date) -> RowQuery:
    conditions = _build_state_filters(today)
    return select(
        *get_response_columns(Balance, BalanceSummary),
        col(Customer.name).label("customer_name"),
        build_service_names_column(col(Balance.service_keys)),
        case(*((conditions[state], state.value) for state in BalanceState)).label("state"),
    ).join_from(Balance, Customer)


@lru_cache(maxsize=4)
def _build_single_summary_query(today: date) -> RowQuery:
    return _build_summary_query(today).where(col(Balance.id) == bindparam("balance_id"))
