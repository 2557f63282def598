"""Money taken less refunds. Each counts on its own date, and a redemption takes no money."""

from collections import defaultdict
from collections.abc import Mapping
from decimal import Decimal

from sqlalchemy import Text, cast, literal, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.balances import Product
from app.models.catalog import ServiceItem
from app.rules.money import round_money
from app.rules.orders import MONEY_TENDERS
from app.rules.reports import calculate_change_percent
from app.schemas.reports import (
    DayRevenue,
    ItemRevenue,
    NamedRevenue,
    RevenueItemKind,
    RevenueReport,
    TenderRevenue,
)
from app.services.queries import RowQuery
from app.services.reports.breakdowns import fetch_breakdowns
from app.services.reports.names import (
    REQUESTED_IDS,
    Names,
    fetch_rows_by_id,
    list_branch_names,
    load_staff_names,
)
from app.services.reports.revenue_facts import PAYMENT_FACTS, REFUND_FACTS
from app.services.reports.scope import ReportScope
from app.services.reports.sums import Breakdown

# The text form of null, which is the item of a line typed at checkout.
NO_ITEM_ID = ""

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
    payments, previous_payments = await fetch_breakdowns(session, scope, PAYMENT_FACTS)
    refunds, previous_refunds = await fetch_breakdowns(session, scope, REFUND_FACTS)
    totals = payments.calculate_totals() | refunds.calculate_totals()
    previous_totals = previous_payments.calculate_totals() | previous_refunds.calculate_totals()
    taken = round_money(totals["taken"], currency)
    refunded = round_money(totals["refunded"], currency)
    previous_revenue = previous_totals["taken"] - previous_totals["refunded"]
    revenue_by = {
        dimension: _subtract_refunds(payments, refunds, dimension, currency)
        for dimension in ("day", "branch", *PAYMENT_FACTS.extra_dimensions)
    }
    staff_names = await load_staff_names(session, revenue_by["staff"])
    branch_names = list_branch_names(scope, revenue_by["branch"])
    return RevenueReport(
        period=scope.period,
        previous_period=scope.previous_period,
        change_percent=calculate_change_percent(taken - refunded, previous_revenue),
        currency=currency,
        revenue=taken - refunded,
        taken=taken,
        refunded=refunded,
        payment_count=int(totals["payment_count"]),
        by_day=[
            DayRevenue(date=day, revenue=revenue_by["day"][day.isoformat()])
            for day in scope.period.list_dates()
        ],
        by_tender=[
            TenderRevenue(tender=tender, revenue=revenue_by["tender"][tender])
            for tender in MONEY_TENDERS
        ],
        by_item=await _list_item_rows(session, revenue_by["item"]),
        by_staff=_list_named_rows(staff_names, revenue_by["staff"]),
        by_branch=_list_named_rows(branch_names, revenue_by["branch"]),
    )


def _subtract_refunds(
    payments: Breakdown, refunds: Breakdown, dimension: str, currency: str
) -> defaultdict[str, Decimal]:
    """Return the revenue for each value of `dimension`. A value without rows gives 0."""
    zero = round_money(Decimal(0), currency)
    revenue_by_value: defaultdict[str, Decimal] = defaultdict(lambda: zero)
    for value, taken in payments.get_sums_by_value(dimension, "taken").items():
        revenue_by_value[value] = round_money(taken, currency)
    for value, refunded in refunds.get_sums_by_value(dimension, "refunded").items():
        revenue_by_value[value] -= round_money(refunded, currency)
    return revenue_by_value


def _list_named_rows(names: Names, revenue_by_id: Mapping[str, Decimal]) -> list[NamedRevenue]:
    rows = [
        NamedRevenue(id=row_id, name=name, revenue=revenue_by_id[row_id]) for row_id, name in names
    ]
    return sorted(rows, key=lambda row: row.revenue, reverse=True)


async def _list_item_rows(
    session: AsyncSession, revenue_by_id: Mapping[str, Decimal]
) -> list[ItemRevenue]:
    """The copies of one service at several branches share a row."""
    item_ids = [item_id for item_id in revenue_by_id if item_id != NO_ITEM_ID]
    item_rows = await fetch_rows_by_id(session, ITEMS_QUERY, item_ids)
    revenue_by_key: dict[str, Decimal] = defaultdict(Decimal)
    for _, item_id, _, key in item_rows:
        revenue_by_key[key] += revenue_by_id[item_id]
    # The first copy by name stands for its key.
    rows = [
        ItemRevenue(kind=kind, id=item_id, name=name, revenue=revenue_by_key.pop(key))
        for kind, item_id, name, key in item_rows
        if key in revenue_by_key
    ]
    if NO_ITEM_ID in revenue_by_id:
        revenue = revenue_by_id[NO_ITEM_ID]
        rows.append(ItemRevenue(kind=RevenueItemKind.OTHER, id=None, name=None, revenue=revenue))
    return sorted(rows, key=lambda row: row.revenue, reverse=True)
