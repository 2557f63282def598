"""Whether an order can still be voided, and how much of it can be refunded.

`balance` is the one that the order granted, or was paid from.
"""

from decimal import Decimal

from sqlalchemy import bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ConflictError, ErrorCode
from app.models.balances import Balance
from app.models.orders import Order
from app.rules.local_time import get_local_date
from app.rules.money import calculate_share
from app.rules.orders import PREPAID_TENDER_KINDS, OrderStatus
from app.schemas.orders import RefundQuote
from app.services.context import BranchContext
from app.services.queries import fetch_rows

ZERO = Decimal(0)

TRANSFERRED_VALUES_QUERY = select(col(Balance.value)).where(
    Balance.transferred_from_id == bindparam("balance_id")
)


def find_void_refusal(
    context: BranchContext, order: Order, balance: Balance | None
) -> ConflictError | None:
    if order.paid_at is None:
        return None
    paid_on = get_local_date(order.paid_at, context.timezone)
    if paid_on != context.today:
        return ConflictError(
            ErrorCode.VOID_PERIOD_ENDED,
            f"order_id={order.id} has paid_on={paid_on}, not today={context.today}",
        )
    if balance and balance.order_id == order.id and balance.uses_left < balance.uses_total:
        return ConflictError(
            ErrorCode.SOLD_BALANCE_USED,
            f"balance_id={balance.id} has uses_left={balance.uses_left} "
            f"of uses_total={balance.uses_total}",
            kind=balance.kind,
        )
    return None


def quote_refund(
    context: BranchContext, order: Order, balance: Balance | None, transferred_value: Decimal
) -> RefundQuote | None:
    """Return None if a refund would neither pay money back nor change `balance`."""
    if order.status not in (OrderStatus.PAID, OrderStatus.REFUNDED):
        return None
    if order.tender in PREPAID_TENDER_KINDS:
        is_restored = order.status == OrderStatus.REFUNDED
        return None if is_restored else RefundQuote(proposed_amount=ZERO, max_amount=ZERO)

    remainder = order.total - order.refunded_total
    if balance is None:
        if remainder == 0 and order.status == OrderStatus.REFUNDED:
            return None
        return RefundQuote(proposed_amount=remainder, max_amount=remainder)

    max_amount = max(remainder - transferred_value, ZERO)
    if max_amount == 0 and balance.uses_left == 0:
        return None
    unused_share = calculate_share(
        balance.value, balance.uses_left, balance.uses_total, context.currency
    )
    return RefundQuote(proposed_amount=min(unused_share, max_amount), max_amount=max_amount)


async def sum_transferred_value(
    session: AsyncSession, order: Order, balance: Balance | None
) -> Decimal:
    """Return the value that transfers have taken out of the balance that `order` granted."""
    if balance is None or balance.order_id != order.id:
        return ZERO
    rows = await fetch_rows(session, TRANSFERRED_VALUES_QUERY, {"balance_id": balance.id})
    return sum((row.value for row in rows), ZERO)
