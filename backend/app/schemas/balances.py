from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from app.rules.balances import BalanceState, LedgerReason, PrepaidKind
from app.schemas.common import IdempotentRequest, PageQuery, ResponseModel


class BalanceListQuery(PageQuery):
    """Without `kind`, the list holds the kinds whose module is enabled.

    `is_low` keeps the usable balances that are nearly used up.
    """

    kind: PrepaidKind | None = None
    states: list[BalanceState] = Field(default=[], max_length=len(BalanceState))
    customer_id: UUID | None = None
    product_id: UUID | None = None
    is_low: bool = False


class TicketTransferRequest(IdempotentRequest):
    recipient_id: UUID


class BalanceSummary(ResponseModel):
    """An empty `service_names` means every service."""

    id: UUID
    kind: PrepaidKind
    name: str
    customer_id: UUID
    customer_name: str
    product_id: UUID | None
    service_keys: list[UUID]
    service_names: list[str]
    uses_total: int
    uses_left: int
    expires_on: date
    suspension_first_date: date | None
    suspension_last_date: date | None
    state: BalanceState


class LedgerEntryResponse(ResponseModel):
    """`order_id` is null for another branch's order. `counterpart_name` is set for a transfer."""

    id: UUID
    reason: LedgerReason
    use_change: int
    uses_left: int
    expires_on: date | None
    suspension_first_date: date | None
    suspension_last_date: date | None
    note: str | None
    actor_name: str
    branch_name: str
    order_id: UUID | None
    counterpart_name: str | None
    created_at: datetime


class BalanceDetail(BalanceSummary):
    """`ledger` starts with the newest entry."""

    ledger: list[LedgerEntryResponse]
    is_adjustable: bool
