from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.rules.orders import OrderKind, OrderStatus, Tender
from app.schemas.balances import BalanceSummary
from app.schemas.common import (
    SINGLE_LINE_PATTERN,
    IdempotentRequest,
    LocalDate,
    Money,
    MoneyInput,
    PageQuery,
    Reason,
    RequestModel,
    ResponseModel,
)

# An empty string means that the buyer gave none.
TaxId = Annotated[str, Field(max_length=32, pattern=SINGLE_LINE_PATTERN)]


class OrderFilter(RequestModel):
    """The dates are inclusive. An order's date is the day it was paid, or else opened."""

    kind: OrderKind | None = None
    status: OrderStatus | None = None
    tender: Tender | None = None
    customer_id: UUID | None = None
    staff_id: UUID | None = None
    product_id: UUID | None = None
    first_date: LocalDate | None = None
    last_date: LocalDate | None = None


class OrderListQuery(OrderFilter, PageQuery):
    pass


class RevenueQuery(RequestModel):
    first_date: LocalDate
    last_date: LocalDate


class VoidRequest(RequestModel):
    reason: Reason


class RefundRequest(IdempotentRequest):
    """A redemption is refunded with an `amount` of 0 and its own `tender`."""

    amount: MoneyInput
    tender: Tender
    reason: Reason


class InvoiceIssueRequest(IdempotentRequest):
    buyer_tax_id: TaxId


class LineResponse(ResponseModel):
    service_id: UUID | None
    name: str
    unit_price: Money
    quantity: int
    amount: Money


class InvoiceResponse(ResponseModel):
    id: UUID
    number: str
    brand_name: str
    branch_name: str
    branch_address: str
    seller_tax_id: str
    buyer_tax_id: str | None
    currency: str
    lines: list[LineResponse]
    subtotal: Money
    discount: Money
    total: Money
    issued_at: datetime
    voided_at: datetime | None
    void_reason: str | None


class RefundResponse(ResponseModel):
    id: UUID
    amount: Money
    tender: Tender
    reason: str
    actor_name: str
    created_at: datetime


class RefundQuote(ResponseModel):
    proposed_amount: Money
    max_amount: Money


class OrderSummary(ResponseModel):
    """`title` is the name of the first line. `effective_at` is the time paid, or else opened."""

    id: UUID
    kind: OrderKind
    status: OrderStatus
    title: str
    customer_id: UUID
    customer_name: str
    total: Money
    refunded_total: Money
    tender: Tender | None
    effective_at: datetime


class OrderDetail(OrderSummary):
    """`balance` is the one granted or redeemed. `refund_quote` is null with nothing to refund."""

    appointment_id: UUID | None
    staff_id: UUID
    staff_name: str
    lines: list[LineResponse]
    subtotal: Money
    discount: Money
    discount_percent: Money | None
    cash_received: Money | None
    change: Money | None
    paid_by_name: str | None
    voided_at: datetime | None
    voided_by_name: str | None
    void_reason: str | None
    balance: BalanceSummary | None
    invoices: list[InvoiceResponse]
    refunds: list[RefundResponse]
    is_voidable: bool
    refund_quote: RefundQuote | None


class OrderStaffOption(ResponseModel):
    id: UUID
    name: str


class RevenueTotals(ResponseModel):
    """`revenue` is `taken` less `refunded`."""

    taken: Money
    refunded: Money
    revenue: Money


class TenderTotals(RevenueTotals):
    tender: Tender
    payment_count: int
