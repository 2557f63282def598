"""Programs and tickets. They follow the same rules, so they share tables and differ by `kind`."""

from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Field

from app.models.base import Entity, create_enum_type
from app.rules.balances import LOW_USE_COUNT, LedgerReason, PrepaidKind

# The predicate of a partial index. A query repeats it as text, so that the planner matches it.
IS_NEARLY_USED_UP = text(
    f"balances.uses_left BETWEEN 1 AND {LOW_USE_COUNT} AND balances.uses_left < balances.uses_total"
)


class Product(Entity, table=True):
    """A program or a ticket product."""

    __tablename__ = "products"
    __table_args__ = (
        CheckConstraint("price >= 0", name="price_not_negative"),
        CheckConstraint("use_count > 0", name="use_count_positive"),
    )

    brand_id: UUID = Field(foreign_key="brands.id", index=True)
    kind: PrepaidKind = Field(sa_type=create_enum_type(PrepaidKind))
    name: str
    price: Decimal
    use_count: int
    validity_days: int
    # Empty means every service.
    service_keys: list[UUID] = Field(default_factory=list, sa_type=ARRAY(Uuid))
    contract_template_id: UUID | None = Field(default=None, foreign_key="contract_templates.id")
    is_archived: bool = False


class Balance(Entity, table=True):
    """A customer's program or ticket, with the name and services that it was sold with."""

    __tablename__ = "balances"
    __table_args__ = (
        Index(None, "brand_id", "expires_on", "id"),
        Index(None, "brand_id", "kind", "expires_on", "id"),
        Index(
            "ix_balances_nearly_used_up",
            "brand_id",
            "expires_on",
            "id",
            postgresql_where=IS_NEARLY_USED_UP,
        ),
        CheckConstraint("uses_left >= 0", name="uses_left_not_negative"),
    )

    brand_id: UUID = Field(foreign_key="brands.id")
    customer_id: UUID = Field(foreign_key="customers.id", index=True)
    kind: PrepaidKind = Field(sa_type=create_enum_type(PrepaidKind))
    product_id: UUID | None = Field(default=None, foreign_key="products.id", index=True)
    # Null unless a sale created the balance.
    order_id: UUID | None = Field(default=None, foreign_key="orders.id", unique=True)
    transferred_from_id: UUID | None = Field(default=None, foreign_key="balances.id", index=True)
    # Null unless an import created the balance: the keys of its records in the file.
    import_customer_key: str | None = None
    import_balance_key: str | None = None
    name: str
    service_keys: list[UUID] = Field(default_factory=list, sa_type=ARRAY(Uuid))
    uses_total: int
    # The sum of the balance's ledger. Only `services/sales/ledger.py` writes it.
    uses_left: int = 0
    # What was paid for `uses_total` uses.
    value: Decimal
    # Includes the days of a suspension from the moment that it is recorded.
    expires_on: date
    # The latest suspension, which may be over or not have started. Both dates are included.
    suspension_first_date: date | None = None
    suspension_last_date: date | None = None
    created_at: datetime


class LedgerEntry(Entity, table=True):
    """Append-only. Triggers allow only erasing the `note` of a deleted customer's entry."""

    __tablename__ = "ledger_entries"
    __table_args__ = (CheckConstraint("uses_left >= 0", name="uses_left_not_negative"),)

    balance_id: UUID = Field(foreign_key="balances.id", index=True)
    branch_id: UUID = Field(foreign_key="branches.id")
    actor_id: UUID = Field(foreign_key="employees.id")
    reason: LedgerReason = Field(sa_type=create_enum_type(LedgerReason))
    use_change: int
    # The balance's values after the change. The dates are null in rows older than their columns.
    uses_left: int
    expires_on: date | None = None
    suspension_first_date: date | None = None
    suspension_last_date: date | None = None
    # The explanation that the actor typed for a manual change.
    note: str | None = None
    order_id: UUID | None = Field(default=None, foreign_key="orders.id", index=True)
    # The other side of a transfer.
    counterpart_balance_id: UUID | None = Field(default=None, foreign_key="balances.id")
    created_at: datetime
