"""What the brand's customers have paid for and not used yet."""

from datetime import date
from decimal import Decimal
from functools import lru_cache

from babel.numbers import get_currency_precision
from sqlalchemy import ColumnElement, func, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.balances import Balance
from app.models.customers import Customer
from app.rules.balances import OUTSTANDING_STATES, BalanceState
from app.rules.money import round_money
from app.rules.permissions import Module, ReportGroup
from app.schemas.prepaid_report import PrepaidReport, ProductPrepaidTotals
from app.services.context import BranchAccess
from app.services.queries import RowQuery, fetch_models
from app.services.reports.scope import require_report_access
from app.services.sales.balances import build_balance_scope, build_low_filter, build_states_filter


async def get_prepaid_report(session: AsyncSession, access: BranchAccess) -> PrepaidReport:
    require_report_access(access, ReportGroup.REVENUE)
    if Module.TICKETS not in access.modules:
        access.require_module(Module.PROGRAMS)

    rows = await fetch_models(session, ProductPrepaidTotals, _build_product_totals_query(access))
    total_value = sum((row.outstanding_value for row in rows), Decimal(0))
    return PrepaidReport(
        currency=access.currency,
        outstanding_value=round_money(total_value, access.currency),
        balance_count=sum(row.balance_count for row in rows),
        uses_left=sum(row.uses_left for row in rows),
        low_count=sum(row.low_count for row in rows),
        expiring_count=sum(row.expiring_count for row in rows),
        by_product=rows,
    )


def build_outstanding_source(access: BranchAccess) -> RowQuery:
    return select().join_from(Balance, Customer).where(_build_outstanding_filter(access))


@lru_cache(maxsize=16)
def _build_groups_query(currency: str, today: date) -> RowQuery:
    """Numeric division dominates the cost, so it runs once for each group of equal balances."""
    is_expiring = build_states_filter({BalanceState.EXPIRING}, today)
    return (
        select(
            col(Balance.kind),
            col(Balance.name),
            (build_unused_value(currency) * func.count()).label("outstanding_value"),
            func.count().label("balance_count"),
            (col(Balance.uses_left) * func.count()).label("uses_left"),
            func.count().filter(build_low_filter(today)).label("low_count"),
            func.count().filter(is_expiring).label("expiring_count"),
        )
        .group_by(col(Balance.kind), col(Balance.name))
        .group_by(col(Balance.value), col(Balance.uses_left), col(Balance.uses_total))
    )


def _build_product_totals_query(access: BranchAccess) -> RowQuery:
    groups_query = _build_groups_query(access.currency, access.today)
    kind, name, *measures = groups_query.where(_build_outstanding_filter(access)).subquery().c
    sums = {measure.name: func.sum(measure).label(measure.name) for measure in measures}
    return (
        select(kind, name, *sums.values())
        .group_by(kind, name)
        .order_by(sums["outstanding_value"].desc(), name)
    )


def _build_outstanding_filter(access: BranchAccess) -> ColumnElement[bool]:
    return build_balance_scope(access) & build_states_filter(OUTSTANDING_STATES, access.today)


def build_unused_value(currency: str) -> ColumnElement[Decimal]:
    unused_share = col(Balance.value) * Balance.uses_left / Balance.uses_total
    return func.round(unused_share, get_currency_precision(currency))
