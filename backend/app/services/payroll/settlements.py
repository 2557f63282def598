"""Settling a month for all employees whose home branch is the current one."""

from datetime import datetime
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Numeric, bindparam, cast, select, update
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ConflictError, ErrorCode
from app.models.organization import Employee
from app.models.payroll import Settlement
from app.rules.audit import AuditAction
from app.rules.local_time import get_month
from app.rules.permissions import Permission
from app.schemas.payroll import BranchSettlementResponse, EmployeeSettlement
from app.services.attendance.employments import Employment, list_month_employments
from app.services.attendance.summaries import list_employee_summaries
from app.services.audit import record_audit_entry
from app.services.context import BranchAccess
from app.services.payroll.payslips import get_settlement_status
from app.services.payroll.storage import (
    build_settlement_filter,
    publish_settlement_change,
    store_settlements,
)
from app.services.queries import RowQuery, fetch_rows

STORED_PAY_QUERY: RowQuery = select(
    col(Settlement.employee_id),
    col(Settlement.confirmed_at),
    col(Settlement.is_locked),
    col(Settlement.calculation)["has_pay_terms"].as_boolean().label("has_pay_terms"),
    col(Settlement.calculation)["currency"].as_string().label("currency"),
    cast(col(Settlement.calculation)["net"].as_string(), Numeric).label("net"),
).where(
    col(Settlement.employee_id) == Employee.id,
    col(Employee.home_branch_id) == bindparam("branch_id"),
    col(Settlement.month) == bindparam("month"),
)


class StoredPay(NamedTuple):
    """A row of `STORED_PAY_QUERY`, whose attributes are several times faster to read this way."""

    employee_id: UUID
    confirmed_at: datetime | None
    is_locked: bool
    has_pay_terms: bool
    currency: str
    net: Decimal


async def get_branch_settlement(
    session: AsyncSession, access: BranchAccess, month: str
) -> BranchSettlementResponse:
    can_see_pay = Permission.SALARIES_MANAGE in access.permissions
    summaries = await list_employee_summaries(session, [access.branch_id], month, access.now)
    parameters = {"branch_id": access.branch_id, "month": month}
    stored_rows = await fetch_rows(session, STORED_PAY_QUERY, parameters)
    settlements = {row.employee_id: row for row in map(StoredPay._make, stored_rows)}

    rows = []
    total_net = Decimal()
    for summary in summaries:
        settlement = settlements.get(summary.id)
        pay = summary.month if settlement is None else settlement
        total_net += pay.net
        rows.append(
            EmployeeSettlement(
                employee_id=summary.id,
                employee_name=summary.name,
                totals=summary.month.totals,
                status=get_settlement_status(settlement),
                is_locked=settlement is not None and settlement.is_locked,
                has_pay_terms=pay.has_pay_terms,
                currency=pay.currency,
                net=pay.net if can_see_pay else None,
            )
        )
    has_total = can_see_pay and all(row.currency == access.currency for row in rows)
    return BranchSettlementResponse(total_net=total_net if has_total else None, employees=rows)


async def send_payslips(session: AsyncSession, access: BranchAccess, month: str) -> None:
    """Store the month's settlements and ask the employees to confirm them."""
    employments = await _lock_employments(session, access, month)
    await store_settlements(session, access, employments, month)
    record_audit_entry(session, access, AuditAction.PAYSLIPS_SENT, access.branch_id, month=month)


async def lock_month(session: AsyncSession, access: BranchAccess, month: str) -> None:
    employments = await _lock_employments(session, access, month)
    await store_settlements(session, access, employments, month)
    if await _set_locked(session, employments, month, is_locked=True):
        record_audit_entry(session, access, AuditAction.MONTH_LOCKED, access.branch_id, month=month)


async def unlock_month(
    session: AsyncSession, access: BranchAccess, month: str, reason: str
) -> None:
    employments = await _lock_employments(session, access, month)
    if await _set_locked(session, employments, month, is_locked=False):
        record_audit_entry(
            session,
            access,
            AuditAction.MONTH_UNLOCKED,
            access.branch_id,
            month=month,
            reason=reason,
        )


async def _lock_employments(
    session: AsyncSession, access: BranchAccess, month: str
) -> list[Employment]:
    employments = await list_month_employments(session, access.branch_id, month, for_update=True)
    if not employments or month > get_month(access.today):
        raise ConflictError(
            ErrorCode.NOTHING_TO_SETTLE,
            f"month={month} has not started, or has no employee at branch_id={access.branch_id}",
        )
    return employments


async def _set_locked(
    session: AsyncSession, employments: list[Employment], month: str, *, is_locked: bool
) -> bool:
    """Return whether any settlement changed."""
    statement = (
        update(Settlement)
        .where(build_settlement_filter(employments, month), col(Settlement.is_locked) != is_locked)
        .values(is_locked=is_locked)
        .returning(col(Settlement.id))
    )
    changed_rows = await fetch_rows(session, statement)
    await publish_settlement_change(session, employments[0].home_branch_id)
    return bool(changed_rows)
