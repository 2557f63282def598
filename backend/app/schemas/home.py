from app.schemas.appointments import AppointmentSummary
from app.schemas.attendance import HomeAttendance
from app.schemas.checkout import UnpaidVisitTotals
from app.schemas.common import LocalDate, ResponseModel
from app.schemas.organization import SetupChecklist


class TodayAppointments(ResponseModel):
    """`total_count` leaves out cancelled appointments.

    `unfinished` holds the caller's own appointments that have no outcome and are not upcoming.
    In both lists, one seat stands for its whole class.
    """

    total_count: int
    checked_in_count: int
    completed_count: int
    no_show_count: int
    upcoming: list[AppointmentSummary]
    unfinished: list[AppointmentSummary]


class HomeResponse(ResponseModel):
    """A section is null when its module is disabled or the caller lacks its permission."""

    date: LocalDate
    setup_checklist: SetupChecklist | None = None
    unpaid_visits: UnpaidVisitTotals | None = None
    is_cash_reconciliation_due: bool = False
    attendance: HomeAttendance | None = None
    unconfirmed_payslip_month: str | None = None
    unsettled_month: str | None = None
    appointments: TodayAppointments | None = None
