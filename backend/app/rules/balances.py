"""Prepaid balances. A program's session and a ticket's use are both called a use."""

from collections.abc import Collection
from datetime import date, timedelta
from enum import StrEnum, auto
from uuid import UUID

from pydantic import BaseModel, ConfigDict

from app.errors import ConflictError, ErrorCode
from app.rules.permissions import Module


class PrepaidKind(StrEnum):
    PROGRAM = auto()
    TICKET = auto()


class BalanceState(StrEnum):
    ACTIVE = auto()
    EXPIRING = auto()
    SUSPENDED = auto()
    USED_UP = auto()
    EXPIRED = auto()


class LedgerReason(StrEnum):
    IMPORT = auto()
    SALE = auto()
    SALE_VOIDED = auto()
    SALE_REFUNDED = auto()
    REDEMPTION = auto()
    REDEMPTION_VOIDED = auto()
    REDEMPTION_REFUNDED = auto()
    ADJUSTMENT = auto()
    EXPIRY_EXTENSION = auto()
    SUSPENSION = auto()
    SUSPENSION_ENDED = auto()
    TRANSFER_IN = auto()
    TRANSFER_OUT = auto()


PREPAID_MODULES = {PrepaidKind.PROGRAM: Module.PROGRAMS, PrepaidKind.TICKET: Module.TICKETS}

USABLE_STATES = frozenset({BalanceState.ACTIVE, BalanceState.EXPIRING})
OUTSTANDING_STATES = USABLE_STATES | {BalanceState.SUSPENDED}

# After one of these the balance's value was paid back or moved, so it can no longer be adjusted.
FINAL_REASONS = frozenset(
    {LedgerReason.SALE_VOIDED, LedgerReason.SALE_REFUNDED, LedgerReason.TRANSFER_OUT}
)

# A usable balance is low when it has been used and has at most this many uses left.
LOW_USE_COUNT = 2

# A balance is `expiring` when its last day is at most this far from today.
EXPIRY_WARNING_PERIOD = timedelta(days=14)


class ProductTerms(BaseModel):
    """What the sale of a product grants."""

    model_config = ConfigDict(from_attributes=True)

    use_count: int
    validity_days: int
    service_keys: list[UUID]


def covers_service(service_keys: Collection[UUID], service_key: UUID) -> bool:
    """An empty `service_keys` covers every service."""
    return not service_keys or service_key in service_keys


def require_usable_balance(
    kind: PrepaidKind, uses_left: int, expires_on: date, today: date
) -> None:
    """`expires_on` is the last usable date."""
    if uses_left == 0:
        raise ConflictError(ErrorCode.BALANCE_USED_UP, f"{kind} has uses_left=0", kind=kind)
    if expires_on < today:
        raise ConflictError(
            ErrorCode.BALANCE_EXPIRED,
            f"{kind} expired: expires_on={expires_on}, today={today}",
            kind=kind,
            expires_on=expires_on.isoformat(),
        )
