from datetime import datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from app.models.base import Entity


class Invoice(Entity, table=True):
    """Triggers refuse DELETE, and every UPDATE but voiding the invoice and erasing its reason."""

    __tablename__ = "invoices"
    __table_args__ = (
        UniqueConstraint("branch_id", "sequence_number"),
        Index(
            "uq_invoices_order_id_not_void",
            "order_id",
            unique=True,
            postgresql_where=text("voided_at IS NULL"),
        ),
    )

    branch_id: UUID = Field(foreign_key="branches.id")
    order_id: UUID = Field(foreign_key="orders.id", index=True)
    sequence_number: int
    number: str
    brand_name: str
    branch_name: str
    branch_address: str
    seller_tax_id: str = ""
    buyer_tax_id: str | None = None
    currency: str
    lines: list[dict[str, Any]] = Field(sa_type=JSONB)
    subtotal: Decimal
    discount: Decimal
    total: Decimal
    issued_at: datetime
    voided_at: datetime | None = None
    void_reason: str | None = None


class InvoiceCounter(SQLModel, table=True):
    """Unlike a sequence, a row gives its number back when the transaction rolls back."""

    __tablename__ = "invoice_counters"

    branch_id: UUID = Field(primary_key=True, foreign_key="branches.id")
    # Fixed by the first invoice, so that renaming the branch does not start another series.
    prefix: str
    last_number: int
