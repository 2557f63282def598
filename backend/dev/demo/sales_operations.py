"""A suspended program, two duplicate customers and five cash reconciliations at Riverside."""

from dataclasses import replace
from datetime import date, timedelta
from decimal import Decimal

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.balances import Balance
from app.models.base import generate_id
from app.rules.balances import PrepaidKind
from app.rules.local_time import get_instant
from app.schemas.balance_adjustments import SuspensionRequest
from app.schemas.cash_reconciliations import CashReconciliationRequest
from app.services.auth.access import load_access_by_branch
from app.services.context import BranchAccess
from app.services.customers.profiles import build_customer
from app.services.sales.balance_adjustments import suspend_program
from app.services.sales.cash_reconciliations import get_business_day, reconcile_cash
from dev.demo.business import DEMO_TIMEZONE, DemoBusiness

OPENING_FLOAT = Decimal(3000)
RECONCILED_DAY_COUNT = 5
RECONCILIATION_MINUTE = 21 * 60 + 10
# The variance and its note, by the number of days before today.
VARIANCES = {2: (-100, "Gave too much change"), 4: (50, "A tip left in the drawer")}


async def seed_sales_operations(session: AsyncSession, demo: DemoBusiness) -> None:
    riverside = demo.branches["Riverside"]
    access_by_branch = await load_access_by_branch(session, demo.employees["mia"].id, demo.now)
    access = access_by_branch[riverside.branch.id]

    first_customer, second_customer = riverside.customers[6:8]
    session.add(build_customer(access, first_customer.name, phone=""))
    session.add(build_customer(access, second_customer.name.split()[0], str(second_customer.phone)))
    await _suspend_latest_program(session, access)
    for day_count in range(RECONCILED_DAY_COUNT, 0, -1):
        variance, note = VARIANCES.get(day_count, (0, ""))
        await _reconcile_day(session, access, demo.today - timedelta(day_count), variance, note)


async def _suspend_latest_program(session: AsyncSession, access: BranchAccess) -> None:
    statement = (
        select(Balance.id)
        .where(
            Balance.brand_id == access.brand_id,
            Balance.kind == PrepaidKind.PROGRAM,
            Balance.uses_left > 0,
        )
        .order_by(col(Balance.expires_on).desc(), col(Balance.id).desc())
        .limit(1)
    )
    request = SuspensionRequest(
        idempotency_key=generate_id(),
        first_date=access.today,
        last_date=access.today + timedelta(days=20),
        reason="Travelling",
    )
    await suspend_program(session, access, (await session.exec(statement)).one(), request)


async def _reconcile_day(
    session: AsyncSession, access: BranchAccess, business_date: date, variance: int, note: str
) -> None:
    day = await get_business_day(session, access, business_date)
    expected_cash = OPENING_FLOAT + day.cash_revenue
    request = CashReconciliationRequest(
        idempotency_key=generate_id(),
        business_date=business_date,
        opening_float=OPENING_FLOAT,
        expected_cash=expected_cash,
        counted_cash=expected_cash + variance,
        note=note,
    )
    reconciled_at = get_instant(business_date, RECONCILIATION_MINUTE, DEMO_TIMEZONE)
    await reconcile_cash(session, replace(access, now=reconciled_at), request)
