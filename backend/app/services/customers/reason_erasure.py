"""Erases the free text that staff typed about a customer's sales, which may identify them."""

from uuid import UUID

from sqlalchemy import Text, literal, union_all
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.audit import HAS_REASON, AuditEntry
from app.models.balances import Balance, LedgerEntry
from app.models.invoices import Invoice
from app.models.orders import Order, Refund


async def erase_sales_reasons(session: AsyncSession, customer_id: UUID) -> None:
    """The tables' triggers accept these updates only for a customer with `is_anonymized`."""
    order_ids = select(Order.id).where(Order.customer_id == customer_id)
    balance_ids = select(Balance.id).where(Balance.customer_id == customer_id)
    invoice_ids = select(Invoice.id).where(col(Invoice.order_id).in_(order_ids))
    audited_ids = union_all(order_ids, balance_ids, invoice_ids)

    await session.exec(
        update(Order)
        .where(col(Order.customer_id) == customer_id, col(Order.void_reason).is_not(None))
        .values(void_reason="")
    )
    await session.exec(
        update(Invoice)
        .where(col(Invoice.order_id).in_(order_ids), col(Invoice.void_reason).is_not(None))
        .values(void_reason="")
    )
    await session.exec(update(Refund).where(col(Refund.order_id).in_(order_ids)).values(reason=""))
    await session.exec(
        update(LedgerEntry)
        .where(col(LedgerEntry.balance_id).in_(balance_ids), col(LedgerEntry.note).is_not(None))
        .values(note=None)
    )
    await session.exec(
        update(AuditEntry)
        .where(col(AuditEntry.entity_id).in_(audited_ids), HAS_REASON)
        .values(details=col(AuditEntry.details).op("-")(literal("reason", Text)))
    )
