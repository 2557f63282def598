"""The dates that a report covers, and its percentages."""

from datetime import date, timedelta
from decimal import ROUND_HALF_UP, Decimal

from pydantic import BaseModel

from app.rules.local_time import get_month, list_month_dates
from app.rules.permissions import Module, ReportGroup

PERCENT_PRECISION = Decimal("0.1")

# Besides the reports module, a report needs the module of the records that it counts.
REPORT_MODULES = {
    ReportGroup.REVENUE: Module.CHECKOUT,
    ReportGroup.APPOINTMENTS: Module.APPOINTMENTS,
    ReportGroup.PERFORMANCE: Module.APPOINTMENTS,
    ReportGroup.ATTENDANCE: Module.ATTENDANCE,
}


class ReportPeriod(BaseModel):
    """The first days of one month, or all of them. Both dates are included."""

    first_date: date
    last_date: date

    @property
    def month(self) -> str:
        return get_month(self.first_date)

    def list_dates(self) -> tuple[date, ...]:
        return list_month_dates(self.month)[: self.last_date.day]


def get_report_periods(month: str, today: date) -> tuple[ReportPeriod, ReportPeriod]:
    """Return the period of `month` and the one that it is compared with.

    A month in progress ends `today`, and is compared with as many days of the previous month.
    """
    dates = list_month_dates(month)
    previous_dates = list_month_dates(get_month(dates[0] - timedelta(days=1)))
    if dates[0] <= today < dates[-1]:
        dates, previous_dates = dates[: today.day], previous_dates[: today.day]
    return (
        ReportPeriod(first_date=dates[0], last_date=dates[-1]),
        ReportPeriod(first_date=previous_dates[0], last_date=previous_dates[-1]),
    )


def list_recent_months(today: date, month_count: int) -> list[str]:
    """Return the month of `today` and those before it, latest first."""
    months, day = [], today
    for _ in range(month_count):
        months.append(get_month(day))
        day = day.replace(day=1) - timedelta(days=1)
    return months


def calculate_percent(part: Decimal | int, whole: Decimal | int) -> float | None:
    """Round half up to one decimal place. Return None unless `whole` is positive."""
    if whole <= 0:
        return None
    return float((Decimal(100) * part / whole).quantize(PERCENT_PRECISION, ROUND_HALF_UP))


def calculate_change_percent(value: Decimal | int, previous_value: Decimal | int) -> float | None:
    return calculate_percent(value - previous_value, previous_value)
