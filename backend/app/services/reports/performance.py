"""What each staff member's appointments earned, by the appointment's date and less refunds."""

from dataclasses import replace
from typing import Any

from sqlalchemy import case, select, true
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.appointments import Appointment
from app.models.orders import Order
from app.rules.appointment_status import AppointmentStatus
from app.rules.money import round_money
from app.rules.orders import MONEY_TENDERS, PREPAID_TENDER_KINDS, OrderStatus
from app.rules.reports import calculate_change_percent
from app.schemas.reports import DayPerformance, NamedPerformance, PerformanceReport
from app.services.queries import build_lookup
from app.services.reports.appointments import APPOINTMENT_FACTS
from app.services.reports.breakdowns import fetch_breakdowns
from app.services.reports.names import Names, list_branch_names, load_staff_names
from app.services.reports.scope import ReportScope
from app.services.reports.sums import Breakdown, Sums

ORDER = build_lookup(
    select(col(Order.status), col(Order.tender), col(Order.total), col(Order.refunded_total))
    .where(col(Order.appointment_id) == Appointment.id, col(Order.status) != OrderStatus.VOID)
    .correlate(Appointment)
)
# Refunding a redemption restores the use and leaves `refunded_total` at 0.
IS_REDEEMED = ORDER.c.tender.in_(list(PREPAID_TENDER_KINDS)) & (ORDER.c.status == OrderStatus.PAID)

PERFORMANCE_FACTS = replace(
    APPOINTMENT_FACTS,
    name="performance",
    rows=APPOINTMENT_FACTS.rows.outerjoin(ORDER, true()),
    measures={
        "completed_count": APPOINTMENT_FACTS.measures[AppointmentStatus.COMPLETED],
        "money": case((ORDER.c.tender.in_(MONEY_TENDERS), ORDER.c.total - ORDER.c.refunded_total)),
        "prepaid": case((IS_REDEEMED, ORDER.c.total)),
    },
    extra_dimensions={"staff": APPOINTMENT_FACTS.extra_dimensions["staff"]},
)


async def get_performance_report(session: AsyncSession, scope: ReportScope) -> PerformanceReport:
    currency = scope.require_single_currency()
    breakdown, previous = await fetch_breakdowns(session, scope, PERFORMANCE_FACTS)
    figures = _build_figures(breakdown.calculate_totals(), currency)
    previous_figures = _build_figures(previous.calculate_totals(), currency)
    staff_names = await load_staff_names(session, breakdown.get_values("staff"))
    branch_names = list_branch_names(scope, breakdown.get_values("branch"))
    return PerformanceReport(
        period=scope.period,
        previous_period=scope.previous_period,
        change_percent=calculate_change_percent(figures["total"], previous_figures["total"]),
        currency=currency,
        **figures,
        by_day=[
            DayPerformance(
                date=day, **_build_figures(breakdown.get_sums("day", day.isoformat()), currency)
            )
            for day in scope.period.list_dates()
        ],
        by_staff=_list_named_rows(staff_names, breakdown, "staff", currency),
        by_branch=_list_named_rows(branch_names, breakdown, "branch", currency),
    )


def _build_figures(sums: Sums, currency: str) -> dict[str, Any]:
    """Return the fields of `PerformanceFigures`."""
    money, prepaid = round_money(sums["money"], currency), round_money(sums["prepaid"], currency)
    return {
        "completed_count": int(sums["completed_count"]),
        "money": money,
        "prepaid": prepaid,
        "total": money + prepaid,
    }


def _list_named_rows(
    names: Names, breakdown: Breakdown, dimension: str, currency: str
) -> list[NamedPerformance]:
    rows = [
        NamedPerformance(
            id=row_id, name=name, **_build_figures(breakdown.get_sums(dimension, row_id), currency)
        )
        for row_id, name in names
    ]
    return sorted(rows, key=lambda row: (row.total, row.completed_count), reverse=True)
