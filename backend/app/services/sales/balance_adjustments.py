"""Manual changes to a balance's uses and dates. Each is in the ledger and in the audit log."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ConflictError, ErrorCode, InvalidInputError
from app.models.balances import Balance, LedgerEntry
from app.rules.audit import AuditAction
from app.rules.balances import FINAL_REASONS, LedgerReason, PrepaidKind, require_usable_balance
from app.rules.program_suspensions import (
    build_suspended_error,
    calculate_duration,
    calculate_remaining_duration,
    validate_suspension_dates,
)
from app.schemas.balance_adjustments import (
    BalanceAdjustmentRequest,
    ExpiryExtensionRequest,
    SuspensionRequest,
)
from app.services.audit import record_audit_entry
from app.services.context import BranchAccess
from app.services.customers.scope import load_customer
from app.services.idempotency import claim_request
from app.services.queries import has_matching_row
from app.services.sales.events import publish_sales_change
from app.services.sales.ledger import change_balance, lock_balance

IS_PROGRAM = col(Balance.kind) == PrepaidKind.PROGRAM

AUDITED_FIELDS = {"name", "uses_left", "expires_on"}
AUDIT_ACTIONS = {
    LedgerReason.SUSPENSION: AuditAction.PROGRAM_SUSPENDED,
    LedgerReason.SUSPENSION_ENDED: AuditAction.SUSPENSION_ENDED,
    LedgerReason.EXPIRY_EXTENSION: AuditAction.EXPIRY_EXTENDED,
    LedgerReason.ADJUSTMENT: AuditAction.BALANCE_ADJUSTED,
}


async def suspend_program(
    session: AsyncSession, access: BranchAccess, balance_id: UUID, request: SuspensionRequest
) -> None:
    if (await claim_request(session, access.branch_id, request, access.now)).is_repeat:
        return
    balance = await _lock_visible_balance(session, access, balance_id, IS_PROGRAM)
    require_usable_balance(balance.kind, balance.uses_left, balance.expires_on, access.today)
    if calculate_remaining_duration(balance, access.today):
        raise build_suspended_error(balance)
    first_date, last_date = request.first_date, request.last_date
    validate_suspension_dates(
        first_date, last_date, today=access.today, expires_on=balance.expires_on
    )

    balance.suspension_first_date, balance.suspension_last_date = first_date, last_date
    await _apply_change(
        session,
        access,
        balance,
        LedgerReason.SUSPENSION,
        expiry_change=calculate_duration(first_date, last_date),
        note=request.reason,
        first_date=first_date,
        last_date=last_date,
    )


async def end_suspension(session: AsyncSession, access: BranchAccess, balance_id: UUID) -> None:
    """Make the program usable from today, and take the remaining days off its expiry again."""
    balance = await _lock_visible_balance(session, access, balance_id, IS_PROGRAM)
    remaining_duration = calculate_remaining_duration(balance, access.today)
    if not remaining_duration:
        raise ConflictError(
            ErrorCode.PROGRAM_NOT_SUSPENDED,
            f"balance_id={balance_id} has no suspension on or after today={access.today}",
        )
    balance.suspension_first_date = balance.suspension_last_date = None
    await _apply_change(
        session, access, balance, LedgerReason.SUSPENSION_ENDED, expiry_change=-remaining_duration
    )


async def extend_expiry(
    session: AsyncSession, access: BranchAccess, balance_id: UUID, request: ExpiryExtensionRequest
) -> None:
    """Also makes an expired balance usable again."""
    if (await claim_request(session, access.branch_id, request, access.now)).is_repeat:
        return
    balance = await _lock_visible_balance(session, access, balance_id)
    earliest_date = max(balance.expires_on + timedelta(days=1), access.today)
    if request.expires_on < earliest_date:
        raise InvalidInputError(
            ErrorCode.EXPIRY_NOT_LATER,
            f"expires_on={request.expires_on} is before earliest_date={earliest_date}",
            field="expires_on",
            earliest_date=earliest_date.isoformat(),
        )
    require_usable_balance(balance.kind, balance.uses_left, request.expires_on, access.today)
    await _apply_change(
        session,
        access,
        balance,
        LedgerReason.EXPIRY_EXTENSION,
        expiry_change=request.expires_on - balance.expires_on,
        note=request.reason,
    )


async def adjust_balance(
    session: AsyncSession, access: BranchAccess, balance_id: UUID, request: BalanceAdjustmentRequest
) -> None:
    if (await claim_request(session, access.branch_id, request, access.now)).is_repeat:
        return
    balance = await _lock_visible_balance(session, access, balance_id)
    is_final_entry = col(LedgerEntry.reason).in_(FINAL_REASONS)
    if await has_matching_row(session, col(LedgerEntry.balance_id) == balance_id, is_final_entry):
        raise ConflictError(
            ErrorCode.BALANCE_NOT_ADJUSTABLE,
            f"balance_id={balance_id} was voided, refunded or transferred",
        )
    if balance.uses_left + request.use_change < 0:
        raise ConflictError(
            ErrorCode.ADJUSTMENT_BELOW_ZERO,
            f"use_change={request.use_change} exceeds uses_left={balance.uses_left}",
            uses_left=balance.uses_left,
        )
    # Added uses share the price that was paid, so the unused share never exceeds it.
    balance.uses_total += max(request.use_change, 0)
    await _apply_change(
        session,
        access,
        balance,
        LedgerReason.ADJUSTMENT,
        use_change=request.use_change,
        note=request.reason,
    )


async def _lock_visible_balance(
    session: AsyncSession, access: BranchAccess, balance_id: UUID, *conditions: ColumnElement[bool]
) -> Balance:
    balance = await lock_balance(session, access, balance_id, *conditions)
    await load_customer(session, access, balance.customer_id)
    return balance


async def _apply_change(
    session: AsyncSession,
    access: BranchAccess,
    balance: Balance,
    ledger_reason: LedgerReason,
    *,
    use_change: int = 0,
    expiry_change: timedelta = timedelta(0),
    note: str | None = None,
    **audit_details: object,
) -> None:
    previous_values = balance.model_dump(include=AUDITED_FIELDS)
    balance.expires_on += expiry_change
    change_balance(session, access, balance, use_change, ledger_reason, note=note)
    record_audit_entry(
        session,
        access,
        AUDIT_ACTIONS[ledger_reason],
        balance.id,
        customer_id=balance.customer_id,
        before=previous_values,
        after=balance.model_dump(include=AUDITED_FIELDS),
        reason=note,
        **audit_details,
    )
    await publish_sales_change(session, access, is_brand_wide=True)
