"""An order's lines, and the totals that follow from them."""

from collections.abc import Sequence
from dataclasses import asdict
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.orders import Order, OrderLine
from app.rules.pricing import Discount, DiscountKind, LineItem, allocate_total, calculate_totals
from app.services.queries import fetch_rows

LINES_QUERY = (
    select(
        col(OrderLine.name),
        col(OrderLine.unit_price),
        col(OrderLine.quantity),
        col(OrderLine.service_id),
    )
    .where(col(OrderLine.order_id) == bindparam("order_id"))
    .order_by(col(OrderLine.position))
)


async def list_lines(session: AsyncSession, order_id: UUID) -> list[LineItem]:
    rows = await fetch_rows(session, LINES_QUERY, {"order_id": order_id})
    return [LineItem(**row._asdict()) for row in rows]


def get_discount(order: Order) -> Discount:
    if order.discount_percent is None:
        return Discount(DiscountKind.AMOUNT, order.discount)
    return Discount(DiscountKind.PERCENT, order.discount_percent)


def price_order(
    order: Order, lines: Sequence[LineItem], discount: Discount, currency: str
) -> list[OrderLine]:
    """Set the totals of `order`, and return the rows to pass to `store_order`."""
    totals = calculate_totals(lines, discount, currency)
    order.sqlmodel_update(asdict(totals))
    order.discount_percent = discount.value if discount.kind == DiscountKind.PERCENT else None
    net_amounts = allocate_total(lines, totals, currency)
    return [
        OrderLine(
            order_id=order.id, position=position, net_amount=net_amounts[position], **asdict(line)
        )
        for position, line in enumerate(lines)
    ]


async def store_order(session: AsyncSession, order: Order, lines: Sequence[OrderLine]) -> None:
    """Write `order`, with `lines` in place of any that it had."""
    has_stored_lines = order.version > 0
    order.version += 1
    session.add(order)
    await session.flush()
    if has_stored_lines:
        await session.exec(delete(OrderLine).where(col(OrderLine.order_id) == order.id))
    session.add_all(lines)
