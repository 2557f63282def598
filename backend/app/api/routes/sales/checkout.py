from typing import Annotated

from fastapi import Query

from app.api.dependencies import CheckoutAccess, DatabaseSession
from app.api.routing import create_branch_router
from app.rules.permissions import Module
from app.schemas.checkout import CheckoutDraft, CheckoutRequest, CheckoutTarget, UnpaidVisit
from app.schemas.common import Page, PageQuery
from app.schemas.events import Topic
from app.schemas.orders import OrderDetail
from app.services.sales import checkout, checkout_drafts, visits

router = create_branch_router(Topic.SALES)


@router.get("/checkout")
async def get_checkout_draft(
    query: Annotated[CheckoutTarget, Query()], session: DatabaseSession, access: CheckoutAccess
) -> CheckoutDraft:
    return await checkout_drafts.get_checkout_draft(session, access, query)


@router.post("/checkout")
async def check_out_order(
    body: CheckoutRequest, session: DatabaseSession, access: CheckoutAccess
) -> OrderDetail:
    return await checkout.check_out_order(session, access, body)


@router.get("/unpaid-visits")
async def list_unpaid_visits(
    query: Annotated[PageQuery, Query()], session: DatabaseSession, access: CheckoutAccess
) -> Page[UnpaidVisit]:
    access.require_module(Module.APPOINTMENTS)
    return await visits.list_unpaid_visits(session, access, query)
