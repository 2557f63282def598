"""Changes to a balance. No other module writes `uses_left` or the ledger."""

from collections.abc import Mapping
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.balances import Balance, LedgerEntry
from app.models.orders import Order, OrderLine
from app.rules.balances import PREPAID_MODULES, LedgerReason, PrepaidKind, ProductTerms
from app.rules.orders import PREPAID_TENDER_KINDS, OrderKind
from app.services.context import BranchAccess, BranchContext
from app.services.queries import load_entity

ORDER_BALANCE_QUERY = (
    select(Balance)
    .join(LedgerEntry, col(LedgerEntry.balance_id) == Balance.id)
    .where(LedgerEntry.order_id == bindparam("order_id"))
    .limit(1)
)


async def lock_balance(
    session: AsyncSession,
    context: BranchContext,
    balance_id: UUID,
    *conditions: ColumnElement[bool],
) -> Balance:
    scope = and_(col(Balance.brand_id) == context.brand_id, *conditions)
    balance = await load_entity(session, Balance, balance_id, scope, for_update=True)
    context.require_module(PREPAID_MODULES[balance.kind])
    return balance


def involves_balance(order: Order) -> bool:
    """Return whether `order` sells a balance or is paid from one."""
    return order.kind != OrderKind.APPOINTMENT or order.tender in PREPAID_TENDER_KINDS


async def find_order_balance(session: AsyncSession, order: Order) -> Balance | None:
    """Return the balance that `order` granted, or was paid from."""
    if not involves_balance(order):
        return None
    return (await session.exec(ORDER_BALANCE_QUERY, params={"order_id": order.id})).first()


def change_balance(
    session: AsyncSession,
    access: BranchAccess,
    balance: Balance,
    use_change: int,
    reason: LedgerReason,
    *,
    order_id: UUID | None = None,
    counterpart_balance_id: UUID | None = None,
    note: str | None = None,
) -> None:
    """The caller locks `balance` and validates first."""
    balance.uses_left += use_change
    details = {"order_id": order_id, "counterpart_balance_id": counterpart_balance_id, "note": note}
    session.add(_build_ledger_entry(access, balance, use_change, reason, details))


async def open_balance(
    session: AsyncSession, access: BranchAccess, balance: Balance, reason: LedgerReason
) -> None:
    """Store a new, empty `balance` and credit its `uses_total`."""
    await open_balances(session, access, [balance], reason)


async def open_balances(
    session: AsyncSession, access: BranchAccess, balances: list[Balance], reason: LedgerReason
) -> None:
    for balance in balances:
        balance.uses_left = balance.uses_total
    session.add_all(balances)
    await session.flush()
    for balance in balances:
        details = {
            "order_id": balance.order_id,
            "counterpart_balance_id": balance.transferred_from_id,
        }
        session.add(_build_ledger_entry(access, balance, balance.uses_total, reason, details))


def build_sold_balance(context: BranchContext, order: Order, product_line: OrderLine) -> Balance:
    terms = ProductTerms.model_validate(order.product_terms)
    return Balance(
        brand_id=context.brand_id,
        customer_id=order.customer_id,
        kind=PrepaidKind(order.kind),
        product_id=order.product_id,
        order_id=order.id,
        name=product_line.name,
        service_keys=terms.service_keys,
        uses_total=terms.use_count,
        value=product_line.net_amount,
        expires_on=context.today + timedelta(days=terms.validity_days),
        created_at=context.now,
    )


def _build_ledger_entry(
    access: BranchAccess,
    balance: Balance,
    use_change: int,
    reason: LedgerReason,
    details: Mapping[str, Any],
) -> LedgerEntry:
    """`balance` already includes `use_change`."""
    return LedgerEntry(
        balance_id=balance.id,
        branch_id=access.branch_id,
        actor_id=access.employee_id,
        reason=reason,
        use_change=use_change,
        uses_left=balance.uses_left,
        expires_on=balance.expires_on,
        suspension_first_date=balance.suspension_first_date,
        suspension_last_date=balance.suspension_last_date,
        created_at=access.now,
        **details,
    )
