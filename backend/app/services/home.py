"""The sections of the Home screen, gathered in one request."""

from collections import Counter
from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.appointments import Appointment
from app.rules.appointment_status import OPEN_STATUSES, AppointmentStatus
from app.rules.local_time import get_day_interval
from app.rules.permissions import Module, Permission
from app.schemas.appointments import AppointmentSummary
from app.schemas.attendance import HomeAttendance
from app.schemas.home import HomeResponse, TodayAppointments
from app.services.appointments.reads import START_COLUMNS, SUMMARY_QUERY
from app.services.appointments.scope import build_bound_scope, get_scope_parameters
from app.services.attendance.presence import list_clocked_in
from app.services.attendance.request_reads import count_approvals
from app.services.context import BranchAccess
from app.services.organization.setup_checklist import find_setup_checklist
from app.services.payroll.due_month import find_unsettled_month
from app.services.payroll.payslips import find_unconfirmed_month
from app.services.queries import ResultRow, build_models, fetch_rows
from app.services.sales.cash_reconciliations import is_reconciliation_due
from app.services.sales.visits import summarize_unpaid_visits

MAX_ENTRY_COUNT = 6

DAY_APPOINTMENTS_QUERY = SUMMARY_QUERY.where(
    build_bound_scope(Appointment),
    col(Appointment.start_at) >= bindparam("day_start"),
    col(Appointment.start_at) < bindparam("day_end"),
).order_by(*START_COLUMNS)


async def get_home(session: AsyncSession, access: BranchAccess) -> HomeResponse:
    home = HomeResponse(date=access.today)
    if access.is_default_merchant:
        home.setup_checklist = await find_setup_checklist(session, access)
    if Module.ATTENDANCE in access.modules:
        home.attendance = HomeAttendance(
            clocked_in=await list_clocked_in(session, access),
            approval_count=await count_approvals(session, access),
        )
    if access.can_use(Permission.PAYSLIPS_OWN, Module.PAYROLL):
        home.unconfirmed_payslip_month = await find_unconfirmed_month(session, access.employee_id)
    if access.can_use(Permission.SETTLEMENTS_LOCK, Module.PAYROLL):
        home.unsettled_month = await find_unsettled_month(session, access)
    if access.can_use(Permission.APPOINTMENTS_OWN, Module.APPOINTMENTS):
        home.appointments = await _summarize_today(session, access)
        if access.can_use(Permission.ORDERS_CHECKOUT, Module.CHECKOUT):
            home.unpaid_visits = await summarize_unpaid_visits(session, access)
    if access.can_use(Permission.CASH_RECONCILE, Module.CHECKOUT):
        home.is_cash_reconciliation_due = await is_reconciliation_due(session, access)
    return home


async def _summarize_today(session: AsyncSession, access: BranchAccess) -> TodayAppointments:
    today = get_day_interval(access.today, access.timezone)
    parameters = get_scope_parameters(access) | {"day_start": today.start, "day_end": today.end}
    appointments = await fetch_rows(session, DAY_APPOINTMENTS_QUERY, parameters)
    status_counts = Counter(appointment.status for appointment in appointments)
    upcoming = _index_by_entry(
        appointment
        for appointment in appointments
        if appointment.status == AppointmentStatus.BOOKED and appointment.end_at > access.now
    )
    own_open = _index_by_entry(
        appointment
        for appointment in appointments
        if appointment.status in OPEN_STATUSES and appointment.staff_id == access.employee_id
    )
    unfinished = [entry for entry_id, entry in own_open.items() if entry_id not in upcoming]
    return TodayAppointments(
        total_count=len(appointments) - status_counts[AppointmentStatus.CANCELLED],
        checked_in_count=status_counts[AppointmentStatus.CHECKED_IN],
        completed_count=status_counts[AppointmentStatus.COMPLETED],
        no_show_count=status_counts[AppointmentStatus.NO_SHOW],
        upcoming=build_models(AppointmentSummary, list(upcoming.values())[:MAX_ENTRY_COUNT]),
        unfinished=build_models(AppointmentSummary, unfinished[-MAX_ENTRY_COUNT:]),
    )


def _index_by_entry(appointments: Iterable[ResultRow]) -> dict[UUID, ResultRow]:
    """Key a seat by its class session, so that each class appears once. The order is kept."""
    return {
        appointment.class_session_id or appointment.id: appointment for appointment in appointments
    }
