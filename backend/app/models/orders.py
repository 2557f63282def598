from datetime import datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from app.models.base import Entity, create_enum_type
from app.rules.orders import OrderKind, OrderStatus, Tender


class Order(Entity, table=True):
    __tablename__ = "orders"
    __table_args__ = (
        Index(None, "branch_id", "effective_at", "id"),
        # Most orders are paid visits, which the first index finds as fast.
        Index(
            None, "branch_id", "status", "effective_at", postgresql_where=text("status <> 'paid'")
        ),
        Index(
            None,
            "branch_id",
            "kind",
            "effective_at",
            postgresql_where=text("kind <> 'appointment'"),
        ),
        Index(None, "customer_id", "effective_at"),
        Index(None, "staff_id", "branch_id", "effective_at"),
        # Nulls are distinct, so void orders may repeat. A partial index would serve fewer lookups.
        Index(
            "uq_orders_appointment_id_not_void",
            "appointment_id",
            text("nullif(status = 'void', true)"),
            unique=True,
        ),
        CheckConstraint("discount BETWEEN 0 AND subtotal", name="discount_within_subtotal"),
        CheckConstraint("total = subtotal - discount", name="total_matches"),
        CheckConstraint("refunded_total BETWEEN 0 AND total", name="refunds_within_total"),
    )

    branch_id: UUID = Field(foreign_key="branches.id")
    customer_id: UUID = Field(foreign_key="customers.id")
    kind: OrderKind = Field(sa_type=create_enum_type(OrderKind))
    status: OrderStatus = Field(default=OrderStatus.OPEN, sa_type=create_enum_type(OrderStatus))
    appointment_id: UUID | None = Field(default=None, foreign_key="appointments.id")
    product_id: UUID | None = Field(default=None, foreign_key="products.id", index=True)
    # `ProductTerms` as ordered, so that an edit of the product leaves an open order alone.
    product_terms: dict[str, Any] | None = Field(default=None, sa_type=JSONB(none_as_null=True))
    # Who is credited: the appointment's staff member, or the seller of the product.
    staff_id: UUID = Field(foreign_key="employees.id")
    subtotal: Decimal = Decimal(0)
    discount: Decimal = Decimal(0)
    discount_percent: Decimal | None = None
    # With a prepaid tender this is the value of the visit, and no money was taken.
    total: Decimal = Decimal(0)
    refunded_total: Decimal = Decimal(0)
    tender: Tender | None = Field(default=None, sa_type=create_enum_type(Tender))
    cash_received: Decimal | None = None
    # Counts the saves of the lines, so it is 0 until the order is stored.
    version: int = 0
    created_at: datetime
    # `paid_at` once paid, else `created_at`: the time that lists and reports go by.
    effective_at: datetime
    paid_at: datetime | None = None
    paid_by_id: UUID | None = Field(default=None, foreign_key="employees.id")
    voided_at: datetime | None = None
    voided_by_id: UUID | None = Field(default=None, foreign_key="employees.id")
    # Null when the cancellation of its appointment voided the order. Empty once erased.
    void_reason: str | None = None


class OrderLine(SQLModel, table=True):
    """The line at position 0 is the appointment's service or the product."""

    __tablename__ = "order_lines"

    order_id: UUID = Field(primary_key=True, foreign_key="orders.id", ondelete="CASCADE")
    position: int = Field(primary_key=True)
    service_id: UUID | None = Field(default=None, foreign_key="service_items.id", index=True)
    name: str
    unit_price: Decimal
    quantity: int
    # The line's share of the order's total, which is its amount after the discount.
    net_amount: Decimal


class Refund(Entity, table=True):
    """Append-only. Triggers allow only emptying the `reason` of a deleted customer's refund."""

    __tablename__ = "refunds"
    __table_args__ = (
        Index(None, "branch_id", "created_at"),
        CheckConstraint("amount >= 0", name="amount_not_negative"),
    )

    branch_id: UUID = Field(foreign_key="branches.id")
    order_id: UUID = Field(foreign_key="orders.id", index=True)
    actor_id: UUID = Field(foreign_key="employees.id")
    amount: Decimal
    tender: Tender = Field(sa_type=create_enum_type(Tender))
    reason: str
    created_at: datetime
