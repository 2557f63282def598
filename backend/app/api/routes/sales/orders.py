from typing import Annotated
from uuid import UUID

from fastapi import Query

from app.api.dependencies import CheckoutAccess, DatabaseSession, MemberAccess, require_permission
from app.api.routing import create_branch_router
from app.rules.permissions import Module, Permission, ReportGroup
from app.schemas.common import Page
from app.schemas.events import Topic
from app.schemas.orders import (
    InvoiceIssueRequest,
    OrderDetail,
    OrderListQuery,
    OrderStaffOption,
    OrderSummary,
    RefundRequest,
    RevenueQuery,
    RevenueTotals,
    VoidRequest,
)
from app.services.context import BranchAccess
from app.services.sales import invoices, order_detail, order_listing, revenue_totals, reversals

router = create_branch_router(Topic.SALES)

VoidAccess = Annotated[BranchAccess, require_permission(Permission.ORDERS_VOID, Module.CHECKOUT)]
RefundAccess = Annotated[
    BranchAccess, require_permission(Permission.ORDERS_REFUND, Module.CHECKOUT)
]
InvoiceAccess = Annotated[
    BranchAccess, require_permission(Permission.INVOICES_ISSUE, Module.INVOICES)
]


@router.get("/orders")
async def list_orders(
    query: Annotated[OrderListQuery, Query()], session: DatabaseSession, access: CheckoutAccess
) -> Page[OrderSummary]:
    return await order_listing.list_orders(session, access, query)


@router.get("/order-staff")
async def list_order_staff(
    session: DatabaseSession, access: CheckoutAccess
) -> list[OrderStaffOption]:
    """The values of the orders list's `staff_id` filter."""
    return await order_listing.list_order_staff(session, access)


@router.get("/revenue-totals")
async def get_revenue_totals(
    query: Annotated[RevenueQuery, Query()], session: DatabaseSession, access: MemberAccess
) -> RevenueTotals:
    access.require_module(Module.CHECKOUT)
    access.require_report_group(ReportGroup.REVENUE)
    return await revenue_totals.get_revenue_totals(session, access, query)


@router.get("/orders/{order_id}")
async def get_order(
    order_id: UUID, session: DatabaseSession, access: CheckoutAccess
) -> OrderDetail:
    return await order_detail.get_order(session, access, order_id)


@router.post("/orders/{order_id}/void")
async def void_order(
    order_id: UUID, body: VoidRequest, session: DatabaseSession, access: VoidAccess
) -> OrderDetail:
    return await reversals.void_order(session, access, order_id, body.reason)


@router.post("/orders/{order_id}/refunds")
async def refund_order(
    order_id: UUID, body: RefundRequest, session: DatabaseSession, access: RefundAccess
) -> OrderDetail:
    return await reversals.refund_order(session, access, order_id, body)


@router.post("/orders/{order_id}/invoices")
async def issue_invoice(
    order_id: UUID, body: InvoiceIssueRequest, session: DatabaseSession, access: InvoiceAccess
) -> OrderDetail:
    return await invoices.issue_invoice(session, access, order_id, body)


@router.post("/invoices/{invoice_id}/void")
async def void_invoice(
    invoice_id: UUID, body: VoidRequest, session: DatabaseSession, access: InvoiceAccess
) -> OrderDetail:
    return await invoices.void_invoice(session, access, invoice_id, body.reason)
