"""Appointments by their local start date."""

from typing import Any

from sqlalchemy import Integer, cast, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.appointments import Appointment
from app.rules.appointment_status import AppointmentSource, AppointmentStatus
from app.rules.permissions import Permission
from app.rules.reports import calculate_change_percent, calculate_percent
from app.schemas.reports import (
    AppointmentsReport,
    DayAppointments,
    NamedAppointments,
    SourceAppointments,
    StatusAppointments,
)
from app.services.reports.breakdowns import Sums, fetch_breakdowns
from app.services.reports.facts import CALLER_ID, Dimension, FactSource
from app.services.reports.names import Names, list_branch_names, load_staff_names
from app.services.reports.scope import ReportScope

APPOINTMENT_FACTS = FactSource(
    name="appointments",
    rows=select().select_from(Appointment),
    branch_id=col(Appointment.branch_id),
    instant=col(Appointment.start_at),
    # Each is 1 for an appointment of that status, and otherwise 0.
    measures={
        status.value: cast(col(Appointment.status) == status, Integer)
        for status in AppointmentStatus
    },
    extra_dimensions={
        "staff": Dimension(col(Appointment.staff_id)),
        "source": Dimension(col(Appointment.source), AppointmentSource),
    },
    own_rows_filter=col(Appointment.staff_id) == CALLER_ID,
    full_access_permission=Permission.APPOINTMENTS_ALL,
)


async def get_appointments_report(session: AsyncSession, scope: ReportScope) -> AppointmentsReport:
    breakdowns = await fetch_breakdowns(session, scope, APPOINTMENT_FACTS)
    totals, sums_by = breakdowns.totals, breakdowns.by_dimension
    staff_names = await load_staff_names(session, sums_by["staff"])
    branch_names = list_branch_names(scope, sums_by["branch"])
    return AppointmentsReport(
        period=scope.period,
        previous_period=scope.previous_period,
        change_percent=calculate_change_percent(
            _count_not_cancelled(totals), _count_not_cancelled(breakdowns.previous_totals)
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
        by_staff=_list_named_rows(staff_names, sums_by["staff"]),
        by_branch=_list_named_rows(branch_names, sums_by["branch"]),
    )


def _count_not_cancelled(sums: Sums) -> int:
    return int(sum(sums.values()) - sums[AppointmentStatus.CANCELLED])


def _build_figures(sums: Sums) -> dict[str, Any]:
    """Return the fields of `AppointmentCounts`."""
    appointment_count = _count_not_cancelled(sums)
    outcome_count = appointment_count - sums[AppointmentStatus.BOOKED]
    return {
        "appointment_count": appointment_count,
        "no_show_percent": calculate_percent(sums[AppointmentStatus.NO_SHOW], outcome_count),
    }


def _list_named_rows(names: Names, sums_by_id: dict[str, Sums]) -> list[NamedAppointments]:
    rows = [
        NamedAppointments(id=row_id, name=name, **_build_figures(sums_by_id[row_id]))
        for row_id, name in names
    ]
    return sorted(rows, key=lambda row: row.appointment_count, reverse=True)
