"""The dates that a report covers, its percentages, and how long stored totals hold."""

from datetime import date, datetime, timedelta
from decimal import ROUND_HALF_UP, Decimal
from zoneinfo import ZoneInfo

from pydantic import BaseModel

from app.rules.attendance import MonthRecords
from app.rules.local_time import get_day_interval, get_local_date, get_month, list_month_dates
from app.rules.permissions import Module, ReportGroup
from app.rules.punches import MAX_INTERVAL_DURATION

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


def find_attendance_expiry(
    records: MonthRecords, now: datetime, timezone: ZoneInfo
) -> datetime | None:
    """Return the next instant at which unchanged `records` may give other totals, if any.

    A day without punches becomes an absence at midnight, and an open interval becomes unpaired
    at midnight or after `MAX_INTERVAL_DURATION`.
    """
    last_counted_date = min(get_local_date(now, timezone), list_month_dates(records.month)[-1])
    instants = [get_day_interval(last_counted_date, timezone).end]
    for punches in records.punches_by_date.values():
        instants += [
            punch.punched_at + MAX_INTERVAL_DURATION + timedelta.resolution for punch in punches
        ]
    return min((instant for instant in instants if instant > now), default=None)


def calculate_percent(part: Decimal | int, whole: Decimal | int) -> float | None:
    """Round half up to one decimal place. Return None unless `whole` is positive."""
    if whole <= 0:
        return None
    return float((Decimal(100) * part / whole).quantize(Decimal("0.1"), ROUND_HALF_UP))


def calculate_change_percent(value: Decimal | int, previous_value: Decimal | int) -> float | None:
    return calculate_percent(value - previous_value, previous_value)
