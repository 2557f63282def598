"""A month's pay, with the inputs of each figure."""

from datetime import date
from decimal import Decimal
from enum import StrEnum, auto
from fractions import Fraction
from typing import NamedTuple
from uuid import UUID

from pydantic import BaseModel

from app.rules.attendance import (
    ApprovedRequest,
    AttendanceTotals,
    MonthRecords,
    MonthTerms,
    list_leave_usages,
    round_day_count,
)
from app.rules.money import round_money


class DeductionKind(StrEnum):
    BEFORE_HIRE_DATE = auto()
    LEAVE = auto()
    AFTER_LAST_DAY = auto()


class OvertimeLine(BaseModel):
    request_id: UUID
    work_date: date
    minutes: int


class DeductionLine(BaseModel):
    """`day_count` working days between the two dates, of which `paid_percent` is paid."""

    kind: DeductionKind
    request_id: UUID | None
    leave_type_name: str | None
    first_date: date
    last_date: date
    day_count: float
    paid_percent: int
    amount: Decimal


class PayCalculation(BaseModel):
    currency: str
    terms: MonthTerms
    has_pay_terms: bool
    working_day_count: int
    worked_minutes: int
    punched_overtime_minutes: int
    approved_overtime_minutes: int
    leave_day_count: float
    overtime_lines: list[OvertimeLine]
    overtime_pay: Decimal
    gross: Decimal
    deduction_lines: list[DeductionLine]
    deductions: Decimal
    net: Decimal


class UnpaidPeriod(NamedTuple):
    kind: DeductionKind
    day_shares: dict[date, Fraction]
    request: ApprovedRequest | None = None


def calculate_pay(records: MonthRecords, totals: AttendanceTotals) -> PayCalculation:
    terms, currency = records.terms, records.currency
    overtime_pay = round_money(
        terms.hourly_overtime_rate * totals.approved_overtime_minutes / 60, currency
    )
    gross = terms.monthly_salary + overtime_pay
    deduction_lines = _build_deduction_lines(records)
    deductions = round_money(sum((line.amount for line in deduction_lines), Decimal()), currency)
    return PayCalculation(
        currency=currency,
        terms=terms,
        has_pay_terms=records.has_pay_terms,
        working_day_count=len(records.list_working_dates()),
        worked_minutes=totals.worked_minutes,
        punched_overtime_minutes=totals.punched_overtime_minutes,
        approved_overtime_minutes=totals.approved_overtime_minutes,
        leave_day_count=totals.leave_day_count,
        overtime_lines=[
            OvertimeLine(
                request_id=request.id, work_date=request.first_date, minutes=request.minutes or 0
            )
            for request in records.list_payable_overtime()
        ],
        overtime_pay=overtime_pay,
        gross=gross,
        deduction_lines=deduction_lines,
        deductions=deductions,
        net=gross - deductions,
    )


def _list_unpaid_periods(records: MonthRecords) -> list[UnpaidPeriod]:
    working_dates = records.list_working_dates()
    dates_since_hire = [day for day in working_dates if day >= records.hire_date]
    periods = [
        UnpaidPeriod(
            DeductionKind.BEFORE_HIRE_DATE,
            {day: Fraction(1) for day in working_dates if day < records.hire_date},
        ),
        *(
            UnpaidPeriod(DeductionKind.LEAVE, usage.day_shares, usage.request)
            for usage in list_leave_usages(records)
            if usage.request.paid_percent != 100
        ),
        UnpaidPeriod(
            DeductionKind.AFTER_LAST_DAY,
            {day: Fraction(1) for day in dates_since_hire if not records.is_employed_on(day)},
        ),
    ]
    return [period for period in periods if period.day_shares]


def _build_deduction_lines(records: MonthRecords) -> list[DeductionLine]:
    """Round the running total, not each line, so that the lines add up to the formula's result."""
    daily_salary = Fraction(records.terms.monthly_salary) / len(records.list_working_dates())
    exact_total = Fraction()
    previous_total = Decimal()
    lines = []
    for kind, day_shares, request in _list_unpaid_periods(records):
        day_count = sum(day_shares.values())
        paid_percent = (request.paid_percent or 0) if request else 0
        exact_total += daily_salary * day_count * Fraction(100 - paid_percent, 100)
        total = round_money(
            Decimal(exact_total.numerator) / exact_total.denominator, records.currency
        )
        lines.append(
            DeductionLine(
                kind=kind,
                request_id=request.id if request else None,
                leave_type_name=request.leave_type_name if request else None,
                first_date=min(day_shares),
                last_date=max(day_shares),
                day_count=round_day_count(day_count),
                paid_percent=paid_percent,
                amount=total - previous_total,
            )
        )
        previous_total = total
    return lines
