"""Builds a branch's sales history as plain rows, which insert far faster than entities."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import text
from sqlmodel import SQLModel
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.appointments import Appointment
from app.models.balances import Balance, LedgerEntry, Product
from app.models.base import generate_id
from app.models.catalog import ServiceItem
from app.models.invoices import Invoice, InvoiceCounter
from app.models.orders import Order, OrderLine, Refund
from app.rules.balances import LedgerReason, ProductTerms
from app.rules.invoices import build_invoice_prefix, format_invoice_number
from app.rules.local_time import get_local_date
from app.rules.orders import MONEY_TENDERS, OrderKind, OrderStatus, Tender
from app.rules.pricing import LineItem
from dev.demo.business import DEMO_TIMEZONE, DemoBranch

Row = dict[str, Any]


async def insert_rows(session: AsyncSession, model: type[SQLModel], rows: list[Row]) -> None:
    """Insert `rows` through one JSON parameter. A missing key becomes NULL."""
    table = model.__tablename__
    statement = text(
        f"INSERT INTO {table} SELECT * FROM json_populate_recordset(NULL::{table}, :rows)"
    )
    await session.flush()
    connection = await session.connection()
    await connection.execute(statement, {"rows": to_json(rows).decode()})


@dataclass
class SalesRecords:
    """Every order has one line and no discount, and is paid when it is opened, or never."""

    demo_branch: DemoBranch
    orders: list[Row] = field(default_factory=list)
    lines_by_order_id: dict[UUID, LineItem] = field(default_factory=dict)
    balances: list[Balance] = field(default_factory=list)
    ledger_entries: list[Row] = field(default_factory=list)
    refunds: list[Refund] = field(default_factory=list)

    def __post_init__(self) -> None:
        self.branch_id = self.demo_branch.branch.id
        # The front desk, where the branch has one.
        self.cashier_id = min(self.demo_branch.home_staff, key=lambda staff: staff.is_bookable).id

    def open_visit_order(self, visit: Appointment, service: ServiceItem) -> Row:
        return self._open_order(
            LineItem(service.name, visit.price, service_id=service.id),
            visit.end_at,
            kind=OrderKind.APPOINTMENT,
            customer_id=visit.customer_id,
            appointment_id=visit.id,
            staff_id=visit.staff_id,
        )

    def open_product_order(self, customer_id: UUID, product: Product, opened_at: datetime) -> Row:
        return self._open_order(
            LineItem(product.name, product.price),
            opened_at,
            kind=OrderKind(product.kind),
            customer_id=customer_id,
            product_id=product.id,
            product_terms=ProductTerms.model_validate(product),
            staff_id=self.cashier_id,
        )

    def pay_order(self, order: Row, tender: Tender) -> None:
        order.update(
            status=OrderStatus.PAID,
            tender=tender,
            paid_at=order["created_at"],
            paid_by_id=self.cashier_id,
        )

    def void_order(self, order: Row, reason: str) -> None:
        order.update(
            status=OrderStatus.VOID,
            voided_at=order["created_at"],
            voided_by_id=self.demo_branch.brand.default_merchant_id,
            void_reason=reason,
        )

    def sell_product(
        self, customer_id: UUID, product: Product, tender: Tender, sold_at: datetime
    ) -> tuple[Row, Balance]:
        order = self.open_product_order(customer_id, product, sold_at)
        self.pay_order(order, tender)
        balance = Balance(
            brand_id=product.brand_id,
            customer_id=customer_id,
            kind=product.kind,
            product_id=product.id,
            order_id=order["id"],
            name=product.name,
            service_keys=product.service_keys,
            uses_total=product.use_count,
            value=product.price,
            expires_on=get_local_date(sold_at, DEMO_TIMEZONE) + timedelta(product.validity_days),
            created_at=sold_at,
        )
        self.balances.append(balance)
        self._change_balance(balance, product.use_count, LedgerReason.SALE, order, sold_at)
        return order, balance

    def redeem_balance(self, order: Row, balance: Balance) -> None:
        self.pay_order(order, Tender(balance.kind))
        self._change_balance(balance, -1, LedgerReason.REDEMPTION, order, order["paid_at"])

    def refund_sale(self, order: Row, balance: Balance, reason: str, refunded_at: datetime) -> None:
        order.update(status=OrderStatus.REFUNDED, refunded_total=order["total"])
        self.refunds.append(
            Refund(
                branch_id=self.branch_id,
                order_id=order["id"],
                actor_id=self.demo_branch.brand.default_merchant_id,
                amount=order["total"],
                tender=order["tender"],
                reason=reason,
                created_at=refunded_at,
            )
        )
        self._change_balance(
            balance, -balance.uses_left, LedgerReason.SALE_REFUNDED, order, refunded_at
        )

    async def insert_all(self, session: AsyncSession) -> None:
        lines = [
            {**vars(line), "order_id": order_id, "position": 0, "net_amount": line.amount}
            for order_id, line in self.lines_by_order_id.items()
        ]
        prefix = build_invoice_prefix(self.demo_branch.branch.name)
        invoices = self._build_invoices(prefix)
        counter = InvoiceCounter(branch_id=self.branch_id, prefix=prefix, last_number=len(invoices))
        await insert_rows(session, Order, self.orders)
        await insert_rows(session, OrderLine, lines)
        await insert_rows(session, Invoice, invoices)
        session.add_all([counter, *self.balances, *self.refunds])
        await insert_rows(session, LedgerEntry, self.ledger_entries)

    def _open_order(self, line: LineItem, opened_at: datetime, **values: object) -> Row:
        order: Row = {
            "id": generate_id(),
            "branch_id": self.branch_id,
            "status": OrderStatus.OPEN,
            "subtotal": line.amount,
            "discount": 0,
            "total": line.amount,
            "refunded_total": 0,
            "version": 1,
            "created_at": opened_at,
            "effective_at": opened_at,
            **values,
        }
        self.orders.append(order)
        self.lines_by_order_id[order["id"]] = line
        return order

    def _change_balance(
        self,
        balance: Balance,
        use_change: int,
        reason: LedgerReason,
        order: Row,
        changed_at: datetime,
    ) -> None:
        balance.uses_left += use_change
        self.ledger_entries.append(
            {
                "id": generate_id(),
                "balance_id": balance.id,
                "branch_id": self.branch_id,
                "actor_id": self.cashier_id,
                "reason": reason,
                "use_change": use_change,
                "uses_left": balance.uses_left,
                "order_id": order["id"],
                "created_at": changed_at,
            }
        )

    def _build_invoices(self, prefix: str) -> list[Row]:
        brand, branch = self.demo_branch.brand, self.demo_branch.branch
        seller = {
            "branch_id": branch.id,
            "brand_name": brand.name,
            "branch_name": branch.name,
            "branch_address": branch.address,
            "seller_tax_id": branch.tax_id,
            "currency": brand.currency,
        }
        orders = [order for order in self.orders if order.get("tender") in MONEY_TENDERS]
        orders.sort(key=lambda order: order["paid_at"])
        invoices = []
        for sequence_number, order in enumerate(orders, start=1):
            line = self.lines_by_order_id[order["id"]]
            invoices.append(
                {
                    **seller,
                    "id": generate_id(),
                    "order_id": order["id"],
                    "sequence_number": sequence_number,
                    "number": format_invoice_number(prefix, sequence_number),
                    "lines": [{**vars(line), "amount": line.amount}],
                    "subtotal": line.amount,
                    "discount": 0,
                    "total": line.amount,
                    "issued_at": order["paid_at"],
                }
            )
        return invoices
