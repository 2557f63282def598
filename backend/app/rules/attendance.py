"""An employee's month: its working days, leave, hours and flags."""

from collections import defaultdict
from dataclasses import dataclass, field
from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from fractions import Fraction
from functools import lru_cache
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic import BaseModel

from app.rules.attendance_requests import RequestKind
from app.rules.employment import EmploymentGap, is_employment_date
from app.rules.local_time import get_day_interval, get_local_date, get_weekday, list_month_dates
from app.rules.punches import (
    CLOSING_KINDS,
    MAX_INTERVAL_DURATION,
    DayMeasurement,
    PunchRecord,
    can_continue_from,
    measure_day,
)

EMPTY_MEASUREMENT = DayMeasurement(0, 0, [])


class DayFlag(StrEnum):
    UNPAIRED = auto()
    ABSENT = auto()
    SENT_LATE = auto()
    EDITED = auto()


class MonthTerms(BaseModel):
    """The pay terms that apply to one month. Weekday 0 is Sunday."""

    monthly_salary: Decimal
    hourly_overtime_rate: Decimal
    working_weekdays: list[int]
    minutes_per_day: int


# For counting the leave of an employee who has no pay terms.
DEFAULT_TERMS = MonthTerms(
    monthly_salary=Decimal(0),
    hourly_overtime_rate=Decimal(0),
    working_weekdays=[1, 2, 3, 4, 5],
    minutes_per_day=8 * 60,
)


class ApprovedRequest(BaseModel):
    """`minutes` is None for leave of whole days."""

    id: UUID
    kind: RequestKind
    first_date: date
    last_date: date
    minutes: int | None
    leave_type_name: str | None
    paid_percent: int | None


@dataclass(kw_only=True)
class MonthRecords:
    """Everything that one employee's attendance and pay for `month` are computed from."""

    month: str
    hire_date: date
    last_day: date | None
    employment_gaps: list[EmploymentGap] = field(default_factory=list)
    currency: str
    terms: MonthTerms = field(default_factory=DEFAULT_TERMS.model_copy)
    has_pay_terms: bool = False
    punches_by_date: dict[date, list[PunchRecord]] = field(default_factory=dict)
    approved_requests: list[ApprovedRequest] = field(default_factory=list)
    pending_request_count: int = 0

    def is_employed_on(self, local_date: date) -> bool:
        return is_employment_date(local_date, self.hire_date, self.last_day, self.employment_gaps)

    def list_working_dates(self) -> tuple[date, ...]:
        return _list_weekday_dates(self.month, tuple(self.terms.working_weekdays))

    def list_requests(self, kind: RequestKind) -> list[ApprovedRequest]:
        return [request for request in self.approved_requests if request.kind == kind]

    def list_payable_overtime(self) -> list[ApprovedRequest]:
        """Overtime can be approved in advance for a date that the employment then omits."""
        requests = self.list_requests(RequestKind.OVERTIME)
        return [request for request in requests if self.is_employed_on(request.first_date)]


class LeaveUsage(NamedTuple):
    """`day_shares` holds the part of each working day, up to 1, that `request` covers."""

    request: ApprovedRequest
    day_shares: dict[date, Fraction]


@dataclass(slots=True)
class AttendanceDay:
    date: date
    is_employed: bool
    is_working_day: bool
    worked_minutes: int
    punched_overtime_minutes: int
    leave_day_count: float
    flags: list[DayFlag]


class AttendanceTotals(BaseModel):
    worked_minutes: int
    punched_overtime_minutes: int
    approved_overtime_minutes: int
    leave_day_count: float
    absent_day_count: int
    unpaired_day_count: int
    sent_late_day_count: int
    pending_request_count: int


def round_day_count(day_count: Fraction | int) -> float:
    """For display only. Pay is computed from the exact fraction."""
    return round(float(day_count), 3)


def list_leave_usages(records: MonthRecords) -> list[LeaveUsage]:
    """Spread approved leave over the month's working days within the employment."""
    if not records.approved_requests:
        return []
    working_dates = records.list_working_dates()
    free_shares = dict.fromkeys(working_dates, Fraction(1))
    minutes_per_day = records.terms.minutes_per_day
    usages = []
    for request in records.list_requests(RequestKind.LEAVE):
        requested_share = Fraction(request.minutes or minutes_per_day, minutes_per_day)
        day_shares = {
            day: min(requested_share, free_shares[day])
            for day in working_dates
            if request.first_date <= day <= request.last_date
            and records.is_employed_on(day)
            and free_shares[day]
        }
        for day, share in day_shares.items():
            free_shares[day] -= share
        if day_shares:
            usages.append(LeaveUsage(request, day_shares))
    return usages


def build_attendance_days(records: MonthRecords, now: datetime, today: date) -> list[AttendanceDay]:
    month_dates = list_month_dates(records.month)
    employment_dates = set(filter(records.is_employed_on, month_dates))
    working_dates = employment_dates.intersection(records.list_working_dates())
    leave_shares = _sum_leave_by_date(records)
    days = []
    for day in month_dates:
        punches = records.punches_by_date.get(day, [])
        measurement = measure_day(punches) if punches else EMPTY_MEASUREMENT
        leave_share = leave_shares.get(day, 0)
        # Without pay terms the working weekdays are a guess, so no day counts as an absence.
        is_expected = records.has_pay_terms and day in working_dates and leave_share < 1

        flags = _list_punch_flags(punches, measurement.unpaired_punches, now, today)
        if is_expected and day < today and not punches:
            flags.append(DayFlag.ABSENT)
        days.append(
            AttendanceDay(
                date=day,
                is_employed=day in employment_dates,
                is_working_day=day in working_dates,
                worked_minutes=measurement.worked_minutes,
                punched_overtime_minutes=measurement.overtime_minutes,
                leave_day_count=round_day_count(leave_share),
                flags=flags,
            )
        )
    return days


def sum_attendance(records: MonthRecords, days: list[AttendanceDay]) -> AttendanceTotals:
    flags = [flag for day in days for flag in day.flags]
    overtime_requests = records.list_payable_overtime()
    return AttendanceTotals(
        worked_minutes=sum(day.worked_minutes for day in days),
        punched_overtime_minutes=sum(day.punched_overtime_minutes for day in days),
        approved_overtime_minutes=sum(request.minutes or 0 for request in overtime_requests),
        leave_day_count=round_day_count(sum(_sum_leave_by_date(records).values())),
        absent_day_count=flags.count(DayFlag.ABSENT),
        unpaired_day_count=flags.count(DayFlag.UNPAIRED),
        sent_late_day_count=flags.count(DayFlag.SENT_LATE),
        pending_request_count=records.pending_request_count,
    )


def get_totals_expiry(records: MonthRecords, now: datetime, timezone: ZoneInfo) -> datetime:
    """Return the next instant at which time alone can add an absent or an unpaired day."""
    closing_deadlines = [
        punch.punched_at + MAX_INTERVAL_DURATION
        for punches in records.punches_by_date.values()
        for punch in punches
        if punch.kind in CLOSING_KINDS
    ]
    midnight = get_day_interval(get_local_date(now, timezone), timezone).end
    return min([midnight, *(deadline for deadline in closing_deadlines if deadline >= now)])


@lru_cache(maxsize=256)
def _list_weekday_dates(month: str, weekdays: tuple[int, ...]) -> tuple[date, ...]:
    return tuple(day for day in list_month_dates(month) if get_weekday(day) in weekdays)


def _sum_leave_by_date(records: MonthRecords) -> dict[date, Fraction]:
    shares: dict[date, Fraction] = defaultdict(Fraction)
    for usage in list_leave_usages(records):
        for day, share in usage.day_shares.items():
            shares[day] += share
    return shares


def _list_punch_flags(
    punches: list[PunchRecord], unpaired_punches: list[PunchRecord], now: datetime, today: date
) -> list[DayFlag]:
    flags = set()
    for punch in unpaired_punches:
        is_in_progress = punch.kind in CLOSING_KINDS and can_continue_from(punch, now, today)
        if not is_in_progress:
            flags.add(DayFlag.UNPAIRED)
    for punch in punches:
        if punch.is_late:
            flags.add(DayFlag.SENT_LATE)
        if punch.is_edited:
            flags.add(DayFlag.EDITED)
    return sorted(flags)
