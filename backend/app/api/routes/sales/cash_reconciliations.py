from http import HTTPStatus
from typing import Annotated

from fastapi import Query

from app.api.dependencies import DatabaseSession, require_permission
from app.api.routing import create_branch_router
from app.rules.permissions import Module, Permission
from app.schemas.cash_reconciliations import (
    BusinessDay,
    CashReconciliationRequest,
    CashReconciliationResponse,
)
from app.schemas.common import LocalDate, Page, PageQuery
from app.schemas.events import Topic
from app.services.context import BranchAccess
from app.services.sales import cash_reconciliations

router = create_branch_router(Topic.SALES)

ReconciliationAccess = Annotated[
    BranchAccess, require_permission(Permission.CASH_RECONCILE, Module.CHECKOUT)
]


@router.get("/business-days/{business_date}")
async def get_business_day(
    business_date: LocalDate, session: DatabaseSession, access: ReconciliationAccess
) -> BusinessDay:
    """The totals cover the whole branch, whichever customers the caller may see."""
    return await cash_reconciliations.get_business_day(session, access, business_date)


@router.get("/cash-reconciliations")
async def list_cash_reconciliations(
    query: Annotated[PageQuery, Query()], session: DatabaseSession, access: ReconciliationAccess
) -> Page[CashReconciliationResponse]:
    return await cash_reconciliations.list_reconciliations(session, access, query)


@router.post("/cash-reconciliations", status_code=HTTPStatus.NO_CONTENT)
async def reconcile_cash(
    body: CashReconciliationRequest, session: DatabaseSession, access: ReconciliationAccess
) -> None:
    await cash_reconciliations.reconcile_cash(session, access, body)
