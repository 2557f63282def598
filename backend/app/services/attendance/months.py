"""Loads a month of attendance, in three statements for any number of employees.

The loops over employees yield to the event loop, so that a large branch delays no other request.
"""

import asyncio
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Text, Uuid, any_, bindparam, cast, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.attendance import AttendanceRequest, Punch
from app.models.payroll import PayTerms
from app.rules.attendance import (
    ApprovedRequest,
    AttendanceDay,
    AttendanceTotals,
    MonthRecords,
    MonthTerms,
    build_attendance_days,
    sum_attendance,
)
from app.rules.attendance_requests import ACTIVE_STATUSES, RequestStatus
from app.rules.local_time import get_local_date, list_month_dates
from app.rules.punches import PunchRecord
from app.services.attendance.employments import Employment
from app.services.queries import build_models, fetch_rows, get_response_columns

EMPLOYEE_IDS = bindparam("employee_ids", type_=ARRAY(Uuid))
PUNCH_TIME_ORDER = (col(Punch.punched_at), col(Punch.id))

PUNCH_LIST_ADAPTER = TypeAdapter(list[PunchRecord])
PUNCH_JSON = func.json_build_array(
    col(Punch.kind),
    col(Punch.punched_at),
    col(Punch.work_date),
    col(Punch.is_late),
    col(Punch.edit_reason).is_not(None),
)
# One JSON text for each employee costs far less CPU than one row for each punch.
PUNCHES_QUERY = (
    select(
        col(Punch.employee_id),
        cast(func.json_agg(PUNCH_JSON).aggregate_order_by(*PUNCH_TIME_ORDER), Text),
    )
    .where(
        col(Punch.employee_id) == any_(EMPLOYEE_IDS),
        col(Punch.work_date).between(bindparam("first_date"), bindparam("last_date")),
    )
    .group_by(col(Punch.employee_id))
)
REQUESTS_QUERY = (
    select(
        *get_response_columns(AttendanceRequest, ApprovedRequest),
        col(AttendanceRequest.employee_id),
        col(AttendanceRequest.status),
    )
    .where(
        col(AttendanceRequest.employee_id) == any_(EMPLOYEE_IDS),
        col(AttendanceRequest.last_date) >= bindparam("first_date"),
        col(AttendanceRequest.first_date) <= bindparam("last_date"),
        col(AttendanceRequest.status).in_(ACTIVE_STATUSES),
    )
    .order_by(col(AttendanceRequest.first_date), col(AttendanceRequest.id))
)
TERMS_QUERY = (
    select(
        *get_response_columns(PayTerms, MonthTerms),
        col(PayTerms.employee_id),
        col(PayTerms.currency),
    )
    .where(
        col(PayTerms.employee_id) == any_(EMPLOYEE_IDS),
        col(PayTerms.first_month) <= bindparam("month"),
    )
    .order_by(col(PayTerms.first_month))
)


@dataclass(frozen=True)
class EmployeeMonth:
    employment: Employment
    records: MonthRecords
    days: list[AttendanceDay]
    totals: AttendanceTotals


async def load_employee_months(
    session: AsyncSession, employments: list[Employment], month: str, now: datetime
) -> list[EmployeeMonth]:
    records_by_employee = await load_month_records(session, employments, month)
    employee_months = []
    for employment in employments:
        records = records_by_employee[employment.id]
        days = build_attendance_days(records, now, get_local_date(now, employment.timezone))
        employee_months.append(
            EmployeeMonth(employment, records, days, sum_attendance(records, days))
        )
        await asyncio.sleep(0)
    return employee_months


async def load_month_records(
    session: AsyncSession, employments: list[Employment], month: str
) -> dict[UUID, MonthRecords]:
    """Return the records by employee id."""
    records_by_employee = {
        employment.id: MonthRecords(
            month=month,
            hire_date=employment.hire_date,
            last_day=employment.last_day,
            employment_gaps=employment.employment_gaps,
            currency=employment.currency,
        )
        for employment in employments
    }
    dates = list_month_dates(month)
    parameters = {
        "employee_ids": list(records_by_employee),
        "month": month,
        "first_date": dates[0],
        "last_date": dates[-1],
    }

    for employee_id, punches_json in await fetch_rows(session, PUNCHES_QUERY, parameters):
        punches_by_date = records_by_employee[employee_id].punches_by_date
        for punch in PUNCH_LIST_ADAPTER.validate_json(punches_json):
            punches_by_date.setdefault(punch.work_date, []).append(punch)
        await asyncio.sleep(0)

    rows = await fetch_rows(session, REQUESTS_QUERY, parameters)
    for row, request in zip(rows, build_models(ApprovedRequest, rows), strict=True):
        records = records_by_employee[row.employee_id]
        if row.status == RequestStatus.APPROVED:
            records.approved_requests.append(request)
        else:
            records.pending_request_count += 1

    # Oldest first, so that the latest terms remain.
    rows = await fetch_rows(session, TERMS_QUERY, parameters)
    for row, terms in zip(rows, build_models(MonthTerms, rows), strict=True):
        records = records_by_employee[row.employee_id]
        records.terms = terms
        records.currency = row.currency
        records.has_pay_terms = True
    return records_by_employee
