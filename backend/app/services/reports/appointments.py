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
from app.services.reports.breakdowns import fetch_breakdowns
from app.services.reports.facts import CALLER_ID, FactSource
from app.services.reports.names import Names, list_branch_names, load_staff_names
from app.services.reports.scope import ReportScope
from app.services.reports.sums import Breakdown, Sums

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
    extra_dimensions={"staff": col(Appointment.staff_id), "source": col(Appointment.source)},
    own_rows_filter=col(Appointment.staff_id) == CALLER_ID,
    full_access_permission=Permission.APPOINTMENTS_ALL,
)


async def get_appointments_report(session: AsyncSession, scope: ReportScope) -> AppointmentsReport:
    breakdown, previous = await fetch_breakdowns(session, scope, APPOINTMENT_FACTS)
    totals = breakdown.calculate_totals()
    staff_names = await load_staff_names(session, breakdown.get_values("staff"))
    branch_names = list_branch_names(scope, breakdown.get_values("branch"))
    return AppointmentsReport(
        period=scope.period,
        previous_period=scope.previous_period,
        change_percent=calculate_change_percent(
            _count_not_cancelled(totals), _count_not_cancelled(previous.calculate_totals())
        ),
        **_build_figures(totals),
        by_day=[
            DayAppointments(date=day, **_build_figures(breakdown.get_sums("day", day.isoformat())))
            for day in scope.period.list_dates()
        ],
        by_status=[
            StatusAppointments(status=status, appointment_count=int(totals[status]))
            for status in AppointmentStatus
        ],
        by_source=[
            SourceAppointments(source=value, **_build_figures(breakdown.get_sums("source", value)))
            for value in AppointmentSource
        ],
        by_staff=_list_named_rows(staff_names, breakdown, "staff"),
        by_branch=_list_named_rows(branch_names, breakdown, "branch"),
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


def _list_named_rows(names: Names, breakdown: Breakdown, dimension: str) -> list[NamedAppointments]:
    rows = [
        NamedAppointments(
            id=row_id, name=name, **_build_figures(breakdown.get_sums(dimension, row_id))
        )
        for row_id, name in names
    ]
    return sorted(rows, key=lambda row: row.appointment_count, reverse=True)
