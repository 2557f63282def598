"""A report is its totals and several `by_...` lists of flat rows, each of which adds up to them."""

from datetime import date
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from app.rules.appointment_status import AppointmentSource, AppointmentStatus
from app.rules.attendance import AttendanceTotals
from app.rules.orders import Tender
from app.rules.reports import ReportPeriod
from app.schemas.common import Money, Month, RequestModel, ResponseModel


class ReportQuery(RequestModel):
    """Without `branch_ids`, the report covers the branch in the path."""

    month: Month
    branch_ids: list[UUID] = Field(default=[], max_length=200)


class Report(ResponseModel):
    """`change_percent` compares the main total with that of `previous_period`, if above 0."""

    period: ReportPeriod
    previous_period: ReportPeriod
    change_percent: float | None


class NamedRow(ResponseModel):
    id: UUID
    name: str


class DayRevenue(ResponseModel):
    date: date
    revenue: Money


class TenderRevenue(ResponseModel):
    tender: Tender
    revenue: Money


class NamedRevenue(NamedRow):
    revenue: Money


class RevenueItemKind(StrEnum):
    SERVICE = auto()
    PROGRAM = auto()
    TICKET = auto()
    OTHER = auto()


class ItemRevenue(ResponseModel):
    """Lines typed at checkout share one row of kind `other`, without an `id` or a `name`."""

    kind: RevenueItemKind
    id: UUID | None
    name: str | None
    revenue: Money


class RevenueReport(Report):
    """`revenue` is `taken` less `refunded`."""

    currency: str
    revenue: Money
    taken: Money
    refunded: Money
    payment_count: int
    by_day: list[DayRevenue]
    by_tender: list[TenderRevenue]
    by_item: list[ItemRevenue]
    by_staff: list[NamedRevenue]
    by_branch: list[NamedRevenue]


class AppointmentCounts(ResponseModel):
    """`appointment_count` leaves out cancelled appointments.

    `no_show_percent` is the share of no-shows among those who either came or did not.
    """

    appointment_count: int
    no_show_percent: float | None


class DayAppointments(AppointmentCounts):
    date: date


class SourceAppointments(AppointmentCounts):
    source: AppointmentSource


class NamedAppointments(AppointmentCounts, NamedRow):
    pass


class StatusAppointments(ResponseModel):
    status: AppointmentStatus
    appointment_count: int


class AppointmentsReport(Report, AppointmentCounts):
    by_day: list[DayAppointments]
    by_status: list[StatusAppointments]
    by_source: list[SourceAppointments]
    by_staff: list[NamedAppointments]
    by_branch: list[NamedAppointments]


class PerformanceFigures(ResponseModel):
    """`total` is `money`, less refunds, plus `prepaid`, the price of visits paid from a balance."""

    completed_count: int
    money: Money
    prepaid: Money
    total: Money


class DayPerformance(PerformanceFigures):
    date: date


class NamedPerformance(PerformanceFigures, NamedRow):
    pass


class PerformanceReport(Report, PerformanceFigures):
    currency: str
    by_day: list[DayPerformance]
    by_staff: list[NamedPerformance]
    by_branch: list[NamedPerformance]


class DayAttendance(ResponseModel):
    date: date
    worked_minutes: int


class NamedAttendance(NamedRow, AttendanceTotals):
    pass


class AttendanceReport(Report, AttendanceTotals):
    by_day: list[DayAttendance]
    by_staff: list[NamedAttendance]
    by_branch: list[NamedAttendance]
