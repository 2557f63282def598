"""One employee's pay for a month, and their confirmation of it."""

from datetime import datetime
from typing import Protocol
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ConflictError, ErrorCode, NotFoundError
from app.models.payroll import Settlement
from app.rules.audit import AuditAction
from app.rules.payroll import PayCalculation, calculate_pay
from app.rules.permissions import Permission
from app.schemas.payroll import PayslipResponse, SettlementStatus
from app.services.attendance.employments import load_employment, require_read_permission
from app.services.attendance.months import EmployeeMonth, load_employee_months
from app.services.audit import record_audit_entry
from app.services.context import BranchAccess
from app.services.notifications.inbox import mark_linked_read
from app.services.payroll.storage import (
    build_payslip_link,
    load_settlements,
    publish_settlement_change,
)
from app.services.queries import fetch_rows

UNCONFIRMED_MONTH_QUERY = select(func.max(col(Settlement.month))).where(
    col(Settlement.employee_id) == bindparam("employee_id"), col(Settlement.confirmed_at).is_(None)
)


class ConfirmableSettlement(Protocol):
    @property
    def confirmed_at(self) -> datetime | None: ...


def get_settlement_status(settlement: ConfirmableSettlement | None) -> SettlementStatus:
    if settlement is None:
        return SettlementStatus.ESTIMATE
    return SettlementStatus.CONFIRMED if settlement.confirmed_at else SettlementStatus.UNCONFIRMED


def get_calculation(employee_month: EmployeeMonth, settlement: Settlement | None) -> PayCalculation:
    """Return the stored figures, or an estimate if there are none."""
    if settlement is None:
        return calculate_pay(employee_month.records, employee_month.totals)
    return PayCalculation.model_validate(settlement.calculation)


async def get_payslip(
    session: AsyncSession, access: BranchAccess, employee_id: UUID, month: str
) -> PayslipResponse:
    require_read_permission(
        access, employee_id, own=Permission.PAYSLIPS_OWN, others=Permission.SALARIES_MANAGE
    )
    employment = await load_employment(session, access, employee_id)
    settlement = (await load_settlements(session, [employment], month)).get(employee_id)
    calculation = None
    if employment.overlaps_month(month):
        [employee_month] = await load_employee_months(session, [employment], month, access.now)
        calculation = get_calculation(employee_month, settlement)
    return PayslipResponse(
        employee_id=employee_id,
        employee_name=employment.name,
        employee_number=employment.employee_number,
        home_branch_name=employment.home_branch_name,
        month=month,
        status=get_settlement_status(settlement),
        is_locked=settlement is not None and settlement.is_locked,
        version=settlement.version if settlement else None,
        confirmed_at=settlement.confirmed_at if settlement else None,
        calculation=calculation,
    )


async def confirm_payslip(
    session: AsyncSession, access: BranchAccess, month: str, version: int
) -> None:
    """Confirm the caller's settlement. It changes no figure, so a locked month allows it."""
    employment = await load_employment(session, access, access.employee_id, for_update=True)
    settlement = (await load_settlements(session, [employment], month)).get(employment.id)
    if settlement is None:
        raise NotFoundError("Settlement", month)
    if settlement.version != version:
        raise ConflictError(
            ErrorCode.PAYSLIP_CHANGED,
            f"version={version} is stale: current version={settlement.version}",
        )
    if settlement.confirmed_at is None:
        settlement.confirmed_at = access.now
        record_audit_entry(
            session, access, AuditAction.SETTLEMENT_CONFIRMED, settlement.id, month=month
        )
        await mark_linked_read(session, access, build_payslip_link(month))
        await publish_settlement_change(session, employment.home_branch_id)


async def find_unconfirmed_month(session: AsyncSession, employee_id: UUID) -> str | None:
    """Return the latest month whose settlement waits for the employee's confirmation."""
    rows = await fetch_rows(session, UNCONFIRMED_MONTH_QUERY, {"employee_id": employee_id})
    month: str | None = rows[0][0]
    return month
