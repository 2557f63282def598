"""The payments and refunds that the revenue report sums, each with a row for each order line."""

from decimal import Decimal
from typing import Any

from sqlalchemy import (
    ColumnElement,
    FromClause,
    Integer,
    SQLColumnExpression,
    case,
    cast,
    func,
    select,
    true,
)
from sqlmodel import col

from app.models.orders import Order, OrderLine, Refund
from app.rules.orders import MONEY_TENDERS, OrderStatus
from app.rules.permissions import Permission
from app.services.customers.scope import build_own_customer_ids_query
from app.services.queries import build_lookup
from app.services.reports.facts import CALLER_ID, FactSource, NamedColumns

LINES_QUERY = (
    select(col(OrderLine.position), col(OrderLine.service_id), col(OrderLine.net_amount))
    .where(col(OrderLine.order_id) == Order.id)
    .correlate(Order)
)
PAID_LINE = build_lookup(LINES_QUERY)
RUNNING_AMOUNT = func.sum(col(OrderLine.net_amount)).over(order_by=col(OrderLine.position))
REFUNDED_LINE = build_lookup(LINES_QUERY.add_columns(RUNNING_AMOUNT.label("running_amount")))

IS_OWN_ORDER = col(Order.customer_id).in_(build_own_customer_ids_query(CALLER_ID))


def _build_dimensions(line: FromClause, tender: SQLColumnExpression[Any]) -> NamedColumns:
    """An item is the id of a service or a product, or null for a line typed at checkout."""
    product_id = case((line.c.position == 0, col(Order.product_id)))
    return {
        "tender": tender,
        "item": func.coalesce(line.c.service_id, product_id),
        "staff": col(Order.staff_id),
    }


def _build_refund_share() -> ColumnElement[Decimal]:
    """Spread a refund over its order's lines. Rounding running sums makes the shares add up."""
    line = REFUNDED_LINE.c
    # Amounts are stored with their currency's number of decimal places.
    decimal_places = func.greatest(func.scale(Order.total), func.scale(Refund.amount))
    share_through_line, share_before_line = (
        func.round(col(Refund.amount) * amount / Order.total, decimal_places)
        for amount in (line.running_amount, line.running_amount - line.net_amount)
    )
    return share_through_line - share_before_line


PAYMENT_FACTS = FactSource(
    name="revenue",
    rows=select()
    .join_from(Order, PAID_LINE, true())
    .where(col(Order.status) != OrderStatus.VOID, col(Order.tender).in_(MONEY_TENDERS)),
    branch_id=col(Order.branch_id),
    instant=col(Order.effective_at),
    measures={
        "taken": PAID_LINE.c.net_amount,
        "payment_count": cast(PAID_LINE.c.position == 0, Integer),
    },
    extra_dimensions=_build_dimensions(PAID_LINE, col(Order.tender)),
    own_rows_filter=IS_OWN_ORDER,
    full_access_permission=Permission.CUSTOMERS_ALL,
)

REFUND_FACTS = FactSource(
    name="refunds",
    rows=select()
    .join_from(Refund, Order)
    .join(REFUNDED_LINE, true())
    .where(col(Refund.amount) > 0),
    branch_id=col(Refund.branch_id),
    instant=col(Refund.created_at),
    measures={"refunded": _build_refund_share()},
    extra_dimensions=_build_dimensions(REFUNDED_LINE, col(Refund.tender)),
    own_rows_filter=IS_OWN_ORDER,
    full_access_permission=Permission.CUSTOMERS_ALL,
)
