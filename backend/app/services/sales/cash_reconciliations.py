"""Comparing a day's counted cash with its sales. A reconciliation blocks no later sale."""

from datetime import date, timedelta
from decimal import Decimal

from sqlalchemy import exists, select
from sqlalchemy.orm import aliased
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ConflictError, ErrorCode, InvalidInputError
from app.models.cash_reconciliations import CashReconciliation
from app.models.organization import Employee
from app.rules.audit import AuditAction
from app.rules.hours import find_day_hours
from app.rules.local_time import get_day_interval, get_instant
from app.rules.money import round_money
from app.rules.orders import Tender
from app.rules.permissions import Module, Permission
from app.schemas.cash_reconciliations import (
    BusinessDay,
    CashReconciliationRequest,
    CashReconciliationResponse,
)
from app.schemas.common import Page, PageQuery
from app.schemas.events import EventType
from app.schemas.orders import TenderTotals
from app.services.appointments.reads import build_start_filter
from app.services.audit import record_audit_entry
from app.services.context import BranchAccess
from app.services.events import publish_event
from app.services.idempotency import claim_request
from app.services.organization.business_hours import load_weekly_hours
from app.services.pagination import SortKey, fetch_page
from app.services.queries import RowQuery, fetch_models, get_response_columns
from app.services.sales.revenue_totals import list_tender_totals, sum_tender_totals
from app.services.sales.visits import summarize_unpaid_visits

# A reconciliation is due from this long before the branch's closing time.
DUE_LEAD_TIME = timedelta(hours=1)
AUDITED_FIELDS = {"business_date", "opening_float", "expected_cash", "counted_cash", "note"}

BUSINESS_DATE = col(CashReconciliation.business_date)
LATEST_DATE_FIRST = SortKey([BUSINESS_DATE], tuple[date], is_descending=True)

RECONCILIATIONS_QUERY: RowQuery = select(
    *get_response_columns(CashReconciliation, CashReconciliationResponse),
    (col(CashReconciliation.counted_cash) - CashReconciliation.expected_cash).label("variance"),
    col(Employee.name).label("actor_name"),
).join_from(CashReconciliation, Employee)
LATEST_FIRST_QUERY = RECONCILIATIONS_QUERY.order_by(
    BUSINESS_DATE.desc(), col(CashReconciliation.id).desc()
)

LaterReconciliation = aliased(CashReconciliation)
IS_SUPERSEDED = exists().where(
    col(LaterReconciliation.branch_id) == CashReconciliation.branch_id,
    col(LaterReconciliation.business_date) == BUSINESS_DATE,
    col(LaterReconciliation.id) > CashReconciliation.id,
)


async def list_reconciliations(
    session: AsyncSession, access: BranchAccess, query: PageQuery
) -> Page[CashReconciliationResponse]:
    """List the latest reconciliation of each date."""
    statement = RECONCILIATIONS_QUERY.where(
        col(CashReconciliation.branch_id) == access.branch_id, ~IS_SUPERSEDED
    )
    return await fetch_page(
        session, CashReconciliationResponse, statement, LATEST_DATE_FIRST, query
    )


async def get_business_day(
    session: AsyncSession, access: BranchAccess, business_date: date
) -> BusinessDay:
    interval = get_day_interval(business_date, access.timezone)
    tender_totals = await list_tender_totals(session, access, interval)
    reconciliations = await _list_day_reconciliations(session, access, business_date)
    unpaid_visits = None
    if access.can_use(Permission.APPOINTMENTS_OWN, Module.APPOINTMENTS):
        unpaid_visits = await summarize_unpaid_visits(session, access, build_start_filter(interval))
    return BusinessDay(
        business_date=business_date,
        tender_totals=tender_totals,
        revenue=sum_tender_totals(tender_totals).revenue,
        cash_revenue=_get_cash_revenue(tender_totals),
        unpaid_visits=unpaid_visits,
        suggested_opening_float=await _load_latest_opening_float(session, access, business_date),
        reconciliations=reconciliations,
        is_reconciled=_is_reconciled(reconciliations, tender_totals),
    )


async def is_reconciliation_due(session: AsyncSession, access: BranchAccess) -> bool:
    """Return True near and after today's closing time, until today's totals are reconciled."""
    weekly_hours = await load_weekly_hours(session, access.branch_id)
    hours = find_day_hours(weekly_hours, access.today)
    if hours is None:
        return False
    if access.now < get_instant(access.today, hours.close_minute, access.timezone) - DUE_LEAD_TIME:
        return False
    return not _is_reconciled(
        await _list_day_reconciliations(session, access, access.today),
        await list_tender_totals(session, access, get_day_interval(access.today, access.timezone)),
    )


async def reconcile_cash(
    session: AsyncSession, access: BranchAccess, request: CashReconciliationRequest
) -> None:
    if (await claim_request(session, access.branch_id, request, access.now)).is_repeat:
        return
    interval = get_day_interval(request.business_date, access.timezone)
    tender_totals = await list_tender_totals(session, access, interval)
    expected_cash = request.opening_float + _get_cash_revenue(tender_totals)
    _validate_request(request, expected_cash, access.today)

    reconciliation = CashReconciliation(
        branch_id=access.branch_id,
        actor_id=access.employee_id,
        business_date=request.business_date,
        tender_totals=[row.model_dump(mode="json") for row in tender_totals],
        revenue=sum_tender_totals(tender_totals).revenue,
        opening_float=round_money(request.opening_float, access.currency),
        expected_cash=round_money(expected_cash, access.currency),
        counted_cash=round_money(request.counted_cash, access.currency),
        note=request.note,
        created_at=access.now,
    )
    session.add(reconciliation)
    details = reconciliation.model_dump(include=AUDITED_FIELDS)
    record_audit_entry(session, access, AuditAction.CASH_RECONCILED, reconciliation.id, **details)
    await publish_event(
        session, EventType.SALES_CHANGED, access.branch_id, permission=Permission.CASH_RECONCILE
    )


def _validate_request(
    request: CashReconciliationRequest, expected_cash: Decimal, today: date
) -> None:
    if request.business_date > today:
        raise InvalidInputError(
            ErrorCode.BUSINESS_DATE_IN_FUTURE,
            f"business_date={request.business_date} is after today={today}",
        )
    if request.expected_cash != expected_cash:
        raise ConflictError(
            ErrorCode.EXPECTED_CASH_CHANGED,
            f"expected_cash={request.expected_cash} differs from the current {expected_cash}",
        )
    if request.counted_cash != expected_cash and not request.note:
        raise InvalidInputError(
            ErrorCode.VARIANCE_NOTE_REQUIRED,
            f"note is required: counted_cash={request.counted_cash}, expected_cash={expected_cash}",
            field="note",
        )


def _get_cash_revenue(tender_totals: list[TenderTotals]) -> Decimal:
    return next(row.revenue for row in tender_totals if row.tender == Tender.CASH)


def _is_reconciled(
    reconciliations: list[CashReconciliationResponse], tender_totals: list[TenderTotals]
) -> bool:
    return bool(reconciliations) and reconciliations[0].tender_totals == tender_totals


async def _list_day_reconciliations(
    session: AsyncSession, access: BranchAccess, business_date: date
) -> list[CashReconciliationResponse]:
    statement = LATEST_FIRST_QUERY.where(
        col(CashReconciliation.branch_id) == access.branch_id,
        col(CashReconciliation.business_date) == business_date,
    )
    return await fetch_models(session, CashReconciliationResponse, statement)


async def _load_latest_opening_float(
    session: AsyncSession, access: BranchAccess, business_date: date
) -> Decimal:
    statement = LATEST_FIRST_QUERY.where(
        col(CashReconciliation.branch_id) == access.branch_id,
        col(CashReconciliation.business_date) <= business_date,
    ).limit(1)
    latest = await fetch_models(session, CashReconciliationResponse, statement)
    return latest[0].opening_float if latest else Decimal(0)
