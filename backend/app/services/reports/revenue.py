"""Money taken less refunds. Each counts on its own date, and a redemption takes no money."""

from collections import defaultdict
from collections.abc import Sequence
from decimal import Decimal
from itertools import groupby

from sqlalchemy import Integer, Text, bindparam, case, cast, func, literal, select, true
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.balances import Product
from app.models.catalog import ServiceItem
from app.models.orders import Order, OrderLine, Refund
from app.models.organization import Branch
from app.rules.money import round_money
from app.rules.orders import MONEY_TENDERS, OrderStatus, Tender
from app.rules.permissions import Permission, ReportGroup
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
from app.services.customers.scope import build_own_customer_ids_query
from app.services.queries import (
    ResultRow,
    RowQuery,
    bind_any_id,
    build_local_date,
    build_lookup,
    fetch_rows,
)
from app.services.reports.breakdowns import Breakdowns, Sums, fetch_breakdowns
from app.services.reports.facts import CALLER_ID, Dimension, FactSource, NamedColumns
from app.services.reports.names import (
    REQUESTED_IDS,
    Names,
    fetch_rows_by_id,
    list_branch_names,
    load_staff_names,
)
from app.services.reports.scope import ReportScope

LINE = build_lookup(
    select(col(OrderLine.position), col(OrderLine.service_id), col(OrderLine.net_amount))
    .where(col(OrderLine.order_id) == Order.id)
    .correlate(Order)
)
IS_FIRST_LINE = LINE.c.position == 0
# The id of a service or a product, and null for a line that was typed at checkout.
ITEM_ID = func.coalesce(LINE.c.service_id, case((IS_FIRST_LINE, col(Order.product_id))))

PAYMENT_FACTS = FactSource(
    report_group=ReportGroup.REVENUE,
    rows=select()
    .join_from(Order, LINE, true())
    .where(col(Order.status) != OrderStatus.VOID, col(Order.tender).in_(MONEY_TENDERS)),
    branch_id=col(Order.branch_id),
    instant=col(Order.effective_at),
    measures={"taken": LINE.c.net_amount, "payment_count": cast(IS_FIRST_LINE, Integer)},
    extra_dimensions={
        "tender": Dimension(col(Order.tender), Tender),
        "item": Dimension(ITEM_ID),
        "staff": Dimension(col(Order.staff_id)),
    },
    own_rows_filter=col(Order.customer_id).in_(build_own_customer_ids_query(CALLER_ID)),
    full_access_permission=Permission.CUSTOMERS_ALL,
)

REFUND_DATE = build_local_date(col(Refund.created_at), col(Branch.timezone))
# Refunds are few, so they are always read from their rows.
REFUND_ROWS: RowQuery = (
    select()
    .join_from(Refund, Order)
    .join(Branch, col(Branch.id) == Refund.branch_id)
    .where(
        col(Refund.amount) > 0,
        col(Refund.branch_id) == bind_any_id("branch_ids"),
        col(Refund.created_at).between(bindparam("start_at"), bindparam("end_at")),
        REFUND_DATE.between(bindparam("first_date"), bindparam("last_date")),
        PAYMENT_FACTS.build_visibility_filter(),
    )
)
REFUND_DIMENSIONS: NamedColumns = {
    "day": REFUND_DATE,
    "branch": cast(col(Refund.branch_id), Text),
    "tender": col(Refund.tender),
    "item": cast(ITEM_ID, Text),
    "staff": cast(col(Order.staff_id), Text),
}
REFUND_TOTAL_QUERY = REFUND_ROWS.add_columns(func.sum(col(Refund.amount)))
REFUND_LINES_QUERY = (
    REFUND_ROWS.join(LINE, true())
    .add_columns(col(Refund.id), col(Refund.amount), col(Order.total), LINE.c.net_amount)
    .add_columns(*(column.label(name) for name, column in REFUND_DIMENSIONS.items()))
    .order_by(col(Refund.id), LINE.c.position)
)

SERVICES_QUERY: RowQuery = select(
    literal(RevenueItemKind.SERVICE.value),
    cast(col(ServiceItem.id), Text).label("id"),
    col(ServiceItem.name),
    cast(col(ServiceItem.service_key), Text).label("key"),
).where(col(ServiceItem.id).in_(REQUESTED_IDS))
PRODUCTS_QUERY: RowQuery = select(
    col(Product.kind),
    cast(col(Product.id), Text).label("id"),
    col(Product.name),
    cast(col(Product.id), Text).label("key"),
).where(col(Product.id).in_(REQUESTED_IDS))
ITEMS_QUERY = SERVICES_QUERY.union_all(PRODUCTS_QUERY).order_by("name", "id")


async def get_revenue_report(session: AsyncSession, scope: ReportScope) -> RevenueReport:
    currency = scope.require_single_currency()
    breakdowns = await fetch_breakdowns(session, scope, PAYMENT_FACTS)
    await _add_refunds(session, scope, breakdowns, currency)
    totals, sums_by = breakdowns.totals, breakdowns.by_dimension
    revenue = _calculate_revenue(totals, currency)
    previous_refunds = await _sum_refunds(session, scope, scope.previous_period)
    staff_names = await load_staff_names(session, sums_by["staff"])
    branch_names = list_branch_names(scope, sums_by["branch"])
    return RevenueReport(
        period=scope.period,
        previous_period=scope.previous_period,
        change_percent=calculate_change_percent(
            revenue, breakdowns.previous_totals["taken"] - previous_refunds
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
        by_item=await _list_item_rows(session, sums_by["item"], currency),
        by_staff=_list_named_rows(staff_names, sums_by["staff"], currency),
        by_branch=_list_named_rows(branch_names, sums_by["branch"], currency),
    )


def _calculate_revenue(sums: Sums, currency: str) -> Decimal:
    return round_money(sums["taken"] - sums["refunded"], currency)


async def _fetch_refunds(
    session: AsyncSession, statement: RowQuery, scope: ReportScope, period: ReportPeriod
) -> Sequence[ResultRow]:
    interval = scope.get_covering_interval(period)
    parameters = PAYMENT_FACTS.get_scope_parameters(scope.branches) | {
        "start_at": interval.start,
        "end_at": interval.end,
        "first_date": period.first_date,
        "last_date": period.last_date,
    }
    return await fetch_rows(session, statement, parameters)


async def _sum_refunds(session: AsyncSession, scope: ReportScope, period: ReportPeriod) -> Decimal:
    [(amount,)] = await _fetch_refunds(session, REFUND_TOTAL_QUERY, scope, period)
    return amount or Decimal(0)


async def _add_refunds(
    session: AsyncSession, scope: ReportScope, breakdowns: Breakdowns, currency: str
) -> None:
    """Add the measure `refunded`. A refund is spread over its order's lines like a discount."""
    all_rows = await _fetch_refunds(session, REFUND_LINES_QUERY, scope, scope.period)
    for _, refund_rows in groupby(all_rows, key=lambda row: row.id):
        rows = list(refund_rows)
        paid_amount, refund_amount = rows[0].total, rows[0].amount
        lines = [LineItem(name="", unit_price=row.net_amount) for row in rows]
        totals = Totals(paid_amount, paid_amount - refund_amount, refund_amount)
        for row, share in zip(rows, allocate_total(lines, totals, currency), strict=True):
            breakdowns.add_amount(row._asdict(), "refunded", share)


def _list_named_rows(
    names: Names, sums_by_id: dict[str, Sums], currency: str
) -> list[NamedRevenue]:
    rows = [
        NamedRevenue(id=row_id, name=name, revenue=_calculate_revenue(sums_by_id[row_id], currency))
        for row_id, name in names
    ]
    return sorted(rows, key=lambda row: row.revenue, reverse=True)


async def _list_item_rows(
    session: AsyncSession, sums_by_id: dict[str | None, Sums], currency: str
) -> list[ItemRevenue]:
    """The copies of one service at several branches share a row."""
    item_ids = [item_id for item_id in sums_by_id if item_id]
    item_rows = await fetch_rows_by_id(session, ITEMS_QUERY, item_ids)
    revenue_by_key: dict[str, Decimal] = defaultdict(Decimal)
    for _, item_id, _, key in item_rows:
        revenue_by_key[key] += _calculate_revenue(sums_by_id[item_id], currency)
    # The first copy by name stands for its key.
    rows = [
        ItemRevenue(kind=kind, id=item_id, name=name, revenue=revenue_by_key.pop(key))
        for kind, item_id, name, key in item_rows
        if key in revenue_by_key
    ]
    if None in sums_by_id:
        revenue = _calculate_revenue(sums_by_id[None], currency)
        rows.append(ItemRevenue(kind=RevenueItemKind.OTHER, id=None, name=None, revenue=revenue))
    return sorted(rows, key=lambda row: row.revenue, reverse=True)
