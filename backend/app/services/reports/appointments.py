"""Appointments by their local start date."""

from typing import Any
from uuid import UUID

from sqlalchemy import Integer, cast, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.appointments import Appointment
from app.models.organization import Branch, Employee
from app.rules.appointment_status import AppointmentSource, AppointmentStatus
from app.rules.reports import ReportPeriod, calculate_change_percent, calculate_percent
from app.schemas.reports import (
    AppointmentsReport,
    DayAppointments,
    NamedAppointments,
    SourceAppointments,
    StatusAppointments,
)
from app.services.appointments.reads import build_appointment_scope
from app.services.queries import RowQuery
from app.services.reports.breakdowns import (
    NamedColumns,
    Sums,
    build_local_date,
    fetch_breakdowns,
    fetch_totals,
    load_names,
)
from app.services.reports.scope import ReportScope

APPOINTMENT_DIMENSIONS: NamedColumns = {
    "day": build_local_date(col(Appointment.start_at)),
    "staff": col(Appointment.staff_id),
    "branch": col(Appointment.branch_id),
}
# Each is 1 for an appointment of that status, and otherwise 0.
STATUS_MEASURES: NamedColumns = {
    status.value: cast(col(Appointment.status) == status, Integer) for status in AppointmentStatus
}


def build_appointments_source(scope: ReportScope, period: ReportPeriod) -> RowQuery:
    is_counted = scope.build_filter(period, col(Appointment.start_at), build_appointment_scope)
    return select().join_from(Appointment, Branch).where(is_counted)


async def build_appointments_report(
    session: AsyncSession, scope: ReportScope
) -> AppointmentsReport:
    source = build_appointments_source(scope, scope.period)
    dimensions = {**APPOINTMENT_DIMENSIONS, "source": col(Appointment.source)}
    breakdowns = await fetch_breakdowns(session, source, STATUS_MEASURES, dimensions)
    totals, sums_by = breakdowns.totals, breakdowns.by_dimension
    previous_source = build_appointments_source(scope, scope.previous_period)
    previous_totals = await fetch_totals(session, previous_source, STATUS_MEASURES)
    return AppointmentsReport(
        period=scope.period,
        previous_period=scope.previous_period,
        change_percent=calculate_change_percent(
            _count_uncancelled(totals), _count_uncancelled(previous_totals)
        ),
        **_build_figures(totals),
        by_day=[
            DayAppointments(date=day, **_build_figures(sums_by["day"][day]))
            for day in scope.period.list_dates()
        ],
        by_status=[
            StatusAppointments(status=status, appointment_count=int(totals[status]))
            for status in AppointmentStatus
        ],
        by_source=[
            SourceAppointments(source=value, **_build_figures(sums_by["source"][value]))
            for value in AppointmentSource
        ],
        by_staff=await _build_named_rows(session, Employee, sums_by["staff"]),
        by_branch=await _build_named_rows(session, Branch, sums_by["branch"]),
    )


def _count_uncancelled(sums: Sums) -> int:
    return int(sum(sums.values()) - sums[AppointmentStatus.CANCELLED])


def _build_figures(sums: Sums) -> dict[str, Any]:
    """Return the fields of `AppointmentCounts`."""
    outcome_count = _count_uncancelled(sums) - sums[AppointmentStatus.BOOKED]
    return {
        "appointment_count": _count_uncancelled(sums),
        "no_show_percent": calculate_percent(sums[AppointmentStatus.NO_SHOW], outcome_count),
    }


async def _build_named_rows(
    session: AsyncSession, model: type[Branch | Employee], sums_by_id: dict[UUID, Sums]
) -> list[NamedAppointments]:
    rows = [
        NamedAppointments(id=row_id, name=name, **_build_figures(sums_by_id[row_id]))
        for row_id, name in await load_names(session, model, sums_by_id)
    ]
    return sorted(rows, key=lambda row: row.appointment_count, reverse=True)
