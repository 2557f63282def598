"""What the brand's customers have paid for and not used yet."""

from decimal import Decimal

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
from app.services.reports.facts import NamedColumns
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


def _build_product_totals_query(access: BranchAccess) -> RowQuery:
    """Numeric division dominates the cost, so it runs once for each group of equal balances."""
    is_expiring = build_states_filter({BalanceState.EXPIRING}, access.today)
    measures: NamedColumns = {
        "outstanding_value": build_unused_value(access.currency) * func.count(),
        "balance_count": func.count(),
        "uses_left": func.sum(col(Balance.uses_left)),
        "low_count": func.count().filter(build_low_filter(access.today)),
        "expiring_count": func.count().filter(is_expiring),
    }
    groups = (
        select(col(Balance.kind), col(Balance.name))
        .add_columns(*(measure.label(name) for name, measure in measures.items()))
        .where(_build_outstanding_filter(access))
        .group_by(col(Balance.kind), col(Balance.name))
        .group_by(col(Balance.value), col(Balance.uses_left), col(Balance.uses_total))
        .subquery()
    )
    sums = {name: func.sum(groups.c[name]).label(name) for name in measures}
    return (
        select(groups.c.kind, groups.c.name, *sums.values())
        .group_by(groups.c.kind, groups.c.name)
        .order_by(sums["outstanding_value"].desc(), groups.c.name)
    )


def _build_outstanding_filter(access: BranchAccess) -> ColumnElement[bool]:
    return build_balance_scope(access) & build_states_filter(OUTSTANDING_STATES, access.today)


def build_unused_value(currency: str) -> ColumnElement[Decimal]:
    unused_share = col(Balance.value) * Balance.uses_left / Balance.uses_total
    return func.round(unused_share, get_currency_precision(currency))
