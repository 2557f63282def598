"""One order with its lines, invoices, refunds and balance. Every write answers with this."""

from dataclasses import dataclass, field
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Label, bindparam, select
from sqlalchemy.orm import Mapped
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.balances import Balance
from app.models.invoices import Invoice
from app.models.orders import Order, Refund
from app.models.organization import Employee
from app.rules.orders import MONEY_TENDERS, OrderStatus
from app.rules.permissions import Module
from app.rules.pricing import LineItem
from app.schemas.orders import InvoiceResponse, LineResponse, OrderDetail, RefundResponse
from app.services.context import BranchAccess
from app.services.queries import fetch_models, fetch_rows, get_response_columns, load_entity
from app.services.sales.balances import load_balance_summary
from app.services.sales.ledger import find_order_balance
from app.services.sales.order_lines import list_lines
from app.services.sales.order_listing import CUSTOMER_NAME_QUERY
from app.services.sales.order_scope import build_order_scope
from app.services.sales.reversal_limits import (
    find_void_refusal,
    quote_refund,
    sum_transferred_value,
)


def _build_name_column(employee_id: Mapped[UUID | None], label: str) -> Label[str]:
    name_query = select(col(Employee.name)).where(col(Employee.id) == employee_id)
    return name_query.scalar_subquery().label(label)


NAMES_QUERY = select(
    CUSTOMER_NAME_QUERY.scalar_subquery().label("customer_name"),
    _build_name_column(col(Order.staff_id), "staff_name"),
    _build_name_column(col(Order.paid_by_id), "paid_by_name"),
    _build_name_column(col(Order.voided_by_id), "voided_by_name"),
).where(col(Order.id) == bindparam("order_id"))

INVOICES_QUERY = (
    select(*get_response_columns(Invoice, InvoiceResponse))
    .where(col(Invoice.order_id) == bindparam("order_id"))
    .order_by(col(Invoice.sequence_number).desc())
)

REFUNDS_QUERY = (
    select(*get_response_columns(Refund, RefundResponse), col(Employee.name).label("actor_name"))
    .join_from(Refund, Employee)
    .where(col(Refund.order_id) == bindparam("order_id"))
    .order_by(col(Refund.id).desc())
)


@dataclass(frozen=True)
class OrderRecords:
    """What belongs to an order. The defaults are those of one that has just been checked out."""

    lines: list[LineItem]
    balance: Balance | None
    invoices: list[InvoiceResponse]
    refunds: list[RefundResponse] = field(default_factory=list)
    transferred_value: Decimal = Decimal(0)


async def get_order(session: AsyncSession, access: BranchAccess, order_id: UUID) -> OrderDetail:
    order = await load_entity(session, Order, order_id, build_order_scope(access))
    return await describe_order(session, access, order)


async def describe_order(session: AsyncSession, access: BranchAccess, order: Order) -> OrderDetail:
    balance = await find_order_balance(session, order)
    records = await load_order_records(session, access, order, balance)
    return await prepare_order_detail(session, access, order, records)


async def load_order_records(
    session: AsyncSession, access: BranchAccess, order: Order, balance: Balance | None
) -> OrderRecords:
    return OrderRecords(
        lines=await list_lines(session, order.id),
        balance=balance,
        invoices=await _list_invoices(session, access, order),
        refunds=await _list_refunds(session, order),
        transferred_value=await sum_transferred_value(session, order, balance),
    )


async def prepare_order_detail(
    session: AsyncSession, access: BranchAccess, order: Order, records: OrderRecords
) -> OrderDetail:
    lines, balance = records.lines, records.balance
    [names] = await fetch_rows(session, NAMES_QUERY, {"order_id": order.id})
    return OrderDetail(
        **order.model_dump(),
        **names._asdict(),
        title=lines[0].name,
        lines=[LineResponse.model_validate(line) for line in lines],
        change=None if order.cash_received is None else order.cash_received - order.total,
        balance=await load_balance_summary(session, access, balance.id) if balance else None,
        invoices=records.invoices,
        refunds=records.refunds,
        is_voidable=order.status in (OrderStatus.OPEN, OrderStatus.PAID)
        and find_void_refusal(access, order, balance) is None,
        refund_quote=quote_refund(access, order, balance, records.transferred_value),
    )


async def _list_invoices(
    session: AsyncSession, access: BranchAccess, order: Order
) -> list[InvoiceResponse]:
    if Module.INVOICES not in access.modules or order.tender not in MONEY_TENDERS:
        return []
    return await fetch_models(session, InvoiceResponse, INVOICES_QUERY, {"order_id": order.id})


async def _list_refunds(session: AsyncSession, order: Order) -> list[RefundResponse]:
    if order.status != OrderStatus.REFUNDED:
        return []
    return await fetch_models(session, RefundResponse, REFUNDS_QUERY, {"order_id": order.id})
