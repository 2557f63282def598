"""Money taken less refunds. Each counts on its own date, and a redemption takes no money."""

from decimal import Decimal
from itertools import groupby
from uuid import UUID

from sqlalchemy import ColumnElement, Integer, case, cast, func, literal, select, true
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.balances import Product
from app.models.catalog import ServiceItem
from app.models.orders import Order, OrderLine, Refund
from app.models.organization import Branch, Employee
from app.rules.money import round_money
from app.rules.orders import MONEY_TENDERS, OrderStatus
from app.rules.pricing import LineItem, Totals, allocate_total
from app.rules.reports import ReportPeriod, calculate_change_percent
from app.schemas.reports import (
    DayRevenue,
    ItemRevenue,
    NamedRevenue,
    RevenueItemKind,
    RevenueReport,
    TenderRevenue,
)
from app.services.context import BranchAccess
from app.services.queries import RowQuery, fetch_rows
from app.services.reports.breakdowns import (
    Breakdowns,
    NamedColumns,
    Sums,
    build_local_date,
    build_lookup,
    fetch_breakdowns,
    fetch_totals,
    load_names,
)
from app.services.reports.scope import ReportScope
from app.services.sales.order_scope import build_order_scope

LINE = build_lookup(
    select(col(OrderLine.position), col(OrderLine.service_id), col(OrderLine.net_amount))
    .where(col(OrderLine.order_id) == Order.id)
    .correlate(Order)
)
IS_FIRST_LINE = LINE.c.position == 0

PAYMENT_MEASURES: NamedColumns = {
    "taken": LINE.c.net_amount,
    "payment_count": cast(IS_FIRST_LINE, Integer),
}
PAYMENT_DIMENSIONS: NamedColumns = {
    "day": build_local_date(col(Order.effective_at)),
    "tender": col(Order.tender),
    # The id of a service or a product, and null for a line that was typed at checkout.
    "item": func.coalesce(LINE.c.service_id, case((IS_FIRST_LINE, col(Order.product_id)))),
    "staff": col(Order.staff_id),
    "branch": col(Order.branch_id),
}
REFUND_DIMENSIONS: NamedColumns = {
    **PAYMENT_DIMENSIONS,
    "day": build_local_date(col(Refund.created_at)),
    "tender": col(Refund.tender),
}


async def build_revenue_report(session: AsyncSession, scope: ReportScope) -> RevenueReport:
    currency = scope.require_single_currency()
    source = _build_payments_source(scope, scope.period).join(LINE, true())
    breakdowns = await fetch_breakdowns(session, source, PAYMENT_MEASURES, PAYMENT_DIMENSIONS)
    await _add_refunds(session, scope, breakdowns, currency)
    totals, sums_by = breakdowns.totals, breakdowns.by_dimension
    revenue = _calculate_revenue(totals, currency)
    return RevenueReport(
        period=scope.period,
        previous_period=scope.previous_period,
        change_percent=calculate_change_percent(
            revenue, await _sum_previous_revenue(session, scope)
        ),
        currency=currency,
        revenue=revenue,
        taken=round_money(totals["taken"], currency),
        refunded=round_money(totals["refunded"], currency),
        payment_count=int(totals["payment_count"]),
        by_day=[
            DayRevenue(date=day, revenue=_calculate_revenue(sums_by["day"][day], currency))
            for day in scope.period.list_dates()
        ],
        by_tender=[
            TenderRevenue(
                tender=tender, revenue=_calculate_revenue(sums_by["tender"][tender], currency)
            )
            for tender in MONEY_TENDERS
        ],
        by_item=await _build_item_rows(session, sums_by["item"], currency),
        by_staff=await _build_named_rows(session, Employee, sums_by["staff"], currency),
        by_branch=await _build_named_rows(session, Branch, sums_by["branch"], currency),
    )


def _calculate_revenue(sums: Sums, currency: str) -> Decimal:
    return round_money(sums["taken"] - sums["refunded"], currency)


def _build_payments_source(scope: ReportScope, period: ReportPeriod) -> RowQuery:
    return (
        select()
        .join_from(Order, Branch)
        .where(
            scope.build_filter(period, col(Order.effective_at), build_order_scope),
            col(Order.status) != OrderStatus.VOID,
            col(Order.tender).in_(MONEY_TENDERS),
        )
    )


def _build_refund_scope(access: BranchAccess) -> ColumnElement[bool]:
    return (col(Refund.branch_id) == access.branch_id) & build_order_scope(access)


def _build_refunds_source(scope: ReportScope, period: ReportPeriod) -> RowQuery:
    return (
        select()
        .join_from(Refund, Order)
        .join(Branch, col(Branch.id) == Refund.branch_id)
        .where(
            scope.build_filter(period, col(Refund.created_at), _build_refund_scope),
            col(Refund.amount) > 0,
        )
    )


async def _sum_previous_revenue(session: AsyncSession, scope: ReportScope) -> Decimal:
    payments_source = _build_payments_source(scope, scope.previous_period)
    refunds_source = _build_refunds_source(scope, scope.previous_period)
    payments = await fetch_totals(session, payments_source, {"amount": col(Order.total)})
    refunds = await fetch_totals(session, refunds_source, {"amount": col(Refund.amount)})
    return payments["amount"] - refunds["amount"]


async def _add_refunds(
    session: AsyncSession, scope: ReportScope, breakdowns: Breakdowns, currency: str
) -> None:
    """Add the measure `refunded`. A refund is spread over its order's lines like a discount."""
    statement = (
        _build_refunds_source(scope, scope.period)
        .join(LINE, true())
        .add_columns(col(Refund.id), col(Refund.amount), col(Order.total), LINE.c.net_amount)
        .add_columns(*(column.label(name) for name, column in REFUND_DIMENSIONS.items()))
        .order_by(col(Refund.id), LINE.c.position)
    )
    all_rows = await fetch_rows(session, statement)
    for _, refund_rows in groupby(all_rows, key=lambda row: row.id):
        rows = list(refund_rows)
        paid_amount, refund_amount = rows[0].total, rows[0].amount
        lines = [LineItem(name="", unit_price=row.net_amount) for row in rows]
        totals = Totals(paid_amount, paid_amount - refund_amount, refund_amount)
        for row, share in zip(rows, allocate_total(lines, totals, currency), strict=True):
            breakdowns.add_amount(row._asdict(), "refunded", share)


async def _build_named_rows(
    session: AsyncSession,
    model: type[Branch | Employee],
    sums_by_id: dict[UUID, Sums],
    currency: str,
) -> list[NamedRevenue]:
    rows = [
        NamedRevenue(id=row_id, name=name, revenue=_calculate_revenue(sums_by_id[row_id], currency))
        for row_id, name in await load_names(session, model, sums_by_id)
    ]
    return sorted(rows, key=lambda row: row.revenue, reverse=True)


async def _build_item_rows(
    session: AsyncSession, sums_by_id: dict[UUID | None, Sums], currency: str
) -> list[ItemRevenue]:
    """The copies of one service at several branches share a row."""
    item_ids = [item_id for item_id in sums_by_id if item_id]
    services_query: RowQuery = select(
        literal(RevenueItemKind.SERVICE.value),
        col(ServiceItem.id),
        col(ServiceItem.name),
        col(ServiceItem.service_key),
    ).where(col(ServiceItem.id).in_(item_ids))
    products_query: RowQuery = select(
        col(Product.kind), col(Product.id), col(Product.name), col(Product.id).label("key")
    ).where(col(Product.id).in_(item_ids))
    items_query = services_query.union_all(products_query).order_by("name", "id")

    rows_by_key: dict[UUID | None, ItemRevenue] = {}
    for kind, item_id, name, key in await fetch_rows(session, items_query):
        row = rows_by_key.setdefault(
            key, ItemRevenue(kind=kind, id=item_id, name=name, revenue=Decimal(0))
        )
        row.revenue += _calculate_revenue(sums_by_id[item_id], currency)
    if None in sums_by_id:
        revenue = _calculate_revenue(sums_by_id[None], currency)
        rows_by_key[None] = ItemRevenue(
            kind=RevenueItemKind.OTHER, id=None, name=None, revenue=revenue
        )
    return sorted(rows_by_key.values(), key=lambda row: row.revenue, reverse=True)
