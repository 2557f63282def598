"""The payment status of appointments: storing it, and finding the unpaid and the prepaid."""

from datetime import datetime

from sqlalchemy import ColumnElement, and_, exists, func
from sqlalchemy import select as select_columns
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.appointments import IS_PAYMENT_OUTSTANDING, IS_PREPAID_AND_CHECKED_IN, Appointment
from app.models.orders import Order
from app.models.organization import Branch
from app.rules.appointment_status import AppointmentStatus, PaymentStatus, get_status_after_payment
from app.rules.orders import OrderStatus
from app.schemas.checkout import UnpaidVisit, UnpaidVisitTotals
from app.schemas.common import Page, PageQuery
from app.schemas.events import EventType
from app.services.appointments.announcements import announce_change, announce_changes
from app.services.appointments.reads import LATEST_START_FIRST, SUMMARY_QUERY
from app.services.appointments.scope import build_appointment_scope
from app.services.auth.branch_context import BRANCH_CONTEXT_QUERY, build_branch_context
from app.services.context import BranchAccess, BranchContext
from app.services.pagination import fetch_page
from app.services.queries import fetch_models, fetch_rows

OPEN_TOTAL_QUERY = select_columns(col(Order.total)).where(
    col(Order.appointment_id) == Appointment.id, col(Order.status) == OrderStatus.OPEN
)
AMOUNT_DUE = func.coalesce(OPEN_TOTAL_QUERY.scalar_subquery(), col(Appointment.price))

UNPAID_VISITS_QUERY = SUMMARY_QUERY.add_columns(AMOUNT_DUE.label("amount_due"))
UNPAID_TOTALS_QUERY = select_columns(
    func.count().label("visit_count"), func.coalesce(func.sum(AMOUNT_DUE), 0).label("amount_due")
).select_from(Appointment)


async def store_payment_status(
    session: AsyncSession,
    context: BranchContext,
    appointment: Appointment,
    payment_status: PaymentStatus,
) -> None:
    """Also completes or reopens `appointment`, which the caller has locked."""
    appointment.payment_status = payment_status
    appointment.status = get_status_after_payment(
        appointment.status,
        payment_status,
        has_started=appointment.start_at <= context.now,
        was_checked_in=appointment.checked_in_at is not None,
    )
    appointment.version += 1
    # Announced as an edit, so that nobody is told of a new check-in or a restored booking.
    await announce_change(session, context, EventType.APPOINTMENT_UPDATED, appointment)


async def list_unpaid_visits(
    session: AsyncSession, access: BranchAccess, query: PageQuery
) -> Page[UnpaidVisit]:
    statement = UNPAID_VISITS_QUERY.where(_build_unpaid_filter(access))
    return await fetch_page(session, UnpaidVisit, statement, LATEST_START_FIRST, query)


async def summarize_unpaid_visits(
    session: AsyncSession, access: BranchAccess, *conditions: ColumnElement[bool]
) -> UnpaidVisitTotals:
    statement = UNPAID_TOTALS_QUERY.where(_build_unpaid_filter(access), *conditions)
    [totals] = await fetch_models(session, UnpaidVisitTotals, statement)
    return totals


async def complete_prepaid_visits(session: AsyncSession, now: datetime) -> None:
    """Complete the appointments that were paid in advance, are checked in and have ended."""
    is_due = and_(IS_PREPAID_AND_CHECKED_IN, col(Appointment.end_at) <= now)
    has_due_visit = exists().where(col(Appointment.branch_id) == Branch.id, is_due)
    for branch_row in await fetch_rows(session, BRANCH_CONTEXT_QUERY.where(has_due_visit)):
        statement = (
            select(Appointment)
            .where(Appointment.branch_id == branch_row.branch_id, is_due)
            .with_for_update(key_share=True, skip_locked=True)
        )
        appointments = (await session.exec(statement)).all()
        for appointment in appointments:
            appointment.status = AppointmentStatus.COMPLETED
            appointment.version += 1
        context = build_branch_context(branch_row, now)
        await announce_changes(session, context, EventType.APPOINTMENT_STATUS_CHANGED, appointments)


def _build_unpaid_filter(access: BranchAccess) -> ColumnElement[bool]:
    """A visit is due from its check-in or its start, whichever comes first."""
    has_arrived = col(Appointment.status) != AppointmentStatus.BOOKED
    has_started = col(Appointment.start_at) <= access.now
    return and_(build_appointment_scope(access), IS_PAYMENT_OUTSTANDING, has_arrived | has_started)
