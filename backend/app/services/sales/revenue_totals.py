"""A branch's money by date. A payment and a refund each count on their own date."""

from decimal import Decimal

from sqlalchemy import func, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.orders import Order, Refund
from app.rules.intervals import Interval
from app.rules.local_time import get_date_range_interval
from app.rules.money import round_money
from app.rules.orders import MONEY_TENDERS, OrderStatus
from app.rules.period_limit import validate_period_duration
from app.schemas.orders import RevenueQuery, RevenueTotals, TenderTotals
from app.services.context import BranchContext
from app.services.queries import fetch_rows


async def get_revenue_totals(
    session: AsyncSession, context: BranchContext, query: RevenueQuery
) -> RevenueTotals:
    validate_period_duration(query.last_date - query.first_date, field="last_date")
    interval = get_date_range_interval(query.first_date, query.last_date, context.timezone)
    return sum_tender_totals(await list_tender_totals(session, context, interval))


async def list_tender_totals(
    session: AsyncSession, context: BranchContext, interval: Interval
) -> list[TenderTotals]:
    """Return one row for each money tender. A redemption takes no money."""
    payments_query = (
        select(col(Order.tender), func.sum(col(Order.total)), func.count())
        .where(
            col(Order.branch_id) == context.branch_id,
            col(Order.effective_at) >= interval.start,
            col(Order.effective_at) < interval.end,
            col(Order.status) != OrderStatus.VOID,
            col(Order.tender).in_(MONEY_TENDERS),
        )
        .group_by(col(Order.tender))
    )
    refunds_query = (
        select(col(Refund.tender), func.sum(col(Refund.amount)))
        .where(
            col(Refund.branch_id) == context.branch_id,
            col(Refund.created_at) >= interval.start,
            col(Refund.created_at) < interval.end,
            col(Refund.tender).in_(MONEY_TENDERS),
        )
        .group_by(col(Refund.tender))
    )
    zero = round_money(Decimal(0), context.currency)
    totals = {
        tender: TenderTotals(
            tender=tender, payment_count=0, taken=zero, refunded=zero, revenue=zero
        )
        for tender in MONEY_TENDERS
    }
    for tender, amount, payment_count in await fetch_rows(session, payments_query):
        totals[tender].payment_count = payment_count
        totals[tender].taken += amount
        totals[tender].revenue += amount
    for tender, amount in await fetch_rows(session, refunds_query):
        totals[tender].refunded += amount
        totals[tender].revenue -= amount
    return list(totals.values())


def sum_tender_totals(rows: list[TenderTotals]) -> RevenueTotals:
    taken, refunded = sum(row.taken for row in rows), sum(row.refunded for row in rows)
    return RevenueTotals(taken=taken, refunded=refunded, revenue=taken - refunded)
