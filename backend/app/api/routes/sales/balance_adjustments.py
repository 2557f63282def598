from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from app.api.dependencies import DatabaseSession, require_permission
from app.api.routing import create_branch_router
from app.rules.permissions import Permission
from app.schemas.balance_adjustments import (
    BalanceAdjustmentRequest,
    ExpiryExtensionRequest,
    SuspensionRequest,
)
from app.schemas.events import Topic
from app.services.context import BranchAccess
from app.services.sales import balance_adjustments

router = create_branch_router(Topic.SALES, "/balances/{balance_id}")

# The module depends on the balance's kind, so the service checks it.
AdjustmentAccess = Annotated[BranchAccess, require_permission(Permission.BALANCES_ADJUST)]


@router.post("/suspension", status_code=HTTPStatus.NO_CONTENT)
async def suspend_program(
    balance_id: UUID, body: SuspensionRequest, session: DatabaseSession, access: AdjustmentAccess
) -> None:
    await balance_adjustments.suspend_program(session, access, balance_id, body)


@router.delete("/suspension", status_code=HTTPStatus.NO_CONTENT)
async def end_program_suspension(
    balance_id: UUID, session: DatabaseSession, access: AdjustmentAccess
) -> None:
    """End a suspension in progress, or cancel one that has not started."""
    await balance_adjustments.end_suspension(session, access, balance_id)


@router.post("/extensions", status_code=HTTPStatus.NO_CONTENT)
async def extend_balance_expiry(
    balance_id: UUID,
    body: ExpiryExtensionRequest,
    session: DatabaseSession,
    access: AdjustmentAccess,
) -> None:
    await balance_adjustments.extend_expiry(session, access, balance_id, body)


@router.post("/adjustments", status_code=HTTPStatus.NO_CONTENT)
async def adjust_balance(
    balance_id: UUID,
    body: BalanceAdjustmentRequest,
    session: DatabaseSession,
    access: AdjustmentAccess,
) -> None:
    await balance_adjustments.adjust_balance(session, access, balance_id, body)
