"""An employee's pay terms, which only their home branch reads and edits."""

from datetime import date, timedelta
from typing import Any
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import NotFoundError
from app.models.payroll import PayTerms
from app.rules.audit import AuditAction
from app.rules.local_time import list_month_dates
from app.rules.money import round_money
from app.schemas.payroll import PayTermsRequest, PayTermsResponse
from app.services.attendance.employments import load_home_employment
from app.services.audit import record_audit_entry
from app.services.context import BranchAccess
from app.services.organization.guards import require_editable_employee
from app.services.payroll.month_lock import edit_period


async def list_pay_terms(
    session: AsyncSession, access: BranchAccess, employee_id: UUID
) -> list[PayTermsResponse]:
    """Return the employee's terms, latest first."""
    await load_home_employment(session, access, employee_id)
    terms_by_month = await _load_terms_by_month(session, employee_id)
    return [PayTermsResponse.model_validate(terms) for terms in terms_by_month.values()]


async def save_pay_terms(
    session: AsyncSession,
    access: BranchAccess,
    employee_id: UUID,
    first_month: str,
    request: PayTermsRequest,
) -> PayTermsResponse:
    employment = await load_home_employment(session, access, employee_id, for_update=True)
    await require_editable_employee(session, access, employee_id)
    terms_by_month = await _load_terms_by_month(session, employee_id)
    values: dict[str, Any] = {
        "currency": employment.currency,
        "monthly_salary": round_money(request.monthly_salary, employment.currency),
        "hourly_overtime_rate": round_money(request.hourly_overtime_rate, employment.currency),
        "working_weekdays": sorted(set(request.working_weekdays)),
        "minutes_per_day": request.minutes_per_day,
    }
    terms = terms_by_month.get(first_month) or PayTerms(
        employee_id=employee_id, first_month=first_month, **values
    )
    first_date, last_date = _get_effective_dates(first_month, terms_by_month)
    async with edit_period(session, access, employment, first_date, last_date):
        terms.sqlmodel_update(values)
        session.add(terms)
    _record_change(session, access, AuditAction.PAY_TERMS_SAVED, terms)
    return PayTermsResponse.model_validate(terms)


async def remove_pay_terms(
    session: AsyncSession, access: BranchAccess, employee_id: UUID, first_month: str
) -> None:
    employment = await load_home_employment(session, access, employee_id, for_update=True)
    await require_editable_employee(session, access, employee_id)
    terms_by_month = await _load_terms_by_month(session, employee_id)
    terms = terms_by_month.get(first_month)
    if terms is None:
        raise NotFoundError("PayTerms", first_month)
    first_date, last_date = _get_effective_dates(first_month, terms_by_month)
    async with edit_period(session, access, employment, first_date, last_date):
        await session.delete(terms)
    _record_change(session, access, AuditAction.PAY_TERMS_REMOVED, terms)


async def _load_terms_by_month(session: AsyncSession, employee_id: UUID) -> dict[str, PayTerms]:
    statement = (
        select(PayTerms)
        .where(PayTerms.employee_id == employee_id)
        .order_by(col(PayTerms.first_month).desc())
    )
    return {terms.first_month: terms for terms in await session.exec(statement)}


def _get_effective_dates(
    first_month: str, terms_by_month: dict[str, PayTerms]
) -> tuple[date, date]:
    """Return the first and last date to which terms from `first_month` apply."""
    first_date = list_month_dates(first_month)[0]
    later_months = [month for month in terms_by_month if month > first_month]
    if not later_months:
        return first_date, date.max
    return first_date, list_month_dates(min(later_months))[0] - timedelta(days=1)


def _record_change(
    session: AsyncSession, access: BranchAccess, action: AuditAction, terms: PayTerms
) -> None:
    """Every figure goes under `pay`, which is only for holders of the salary permission."""
    record_audit_entry(
        session,
        access,
        action,
        terms.id,
        employee_id=terms.employee_id,
        first_month=terms.first_month,
        pay=terms.model_dump(exclude={"id", "employee_id", "first_month"}),
    )
