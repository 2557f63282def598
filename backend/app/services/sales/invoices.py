"""Issuing and voiding invoices. The lock on an order also guards its invoices."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy import select as select_columns
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ConflictError, ErrorCode
from app.models.invoices import Invoice, InvoiceCounter
from app.models.orders import Order
from app.models.organization import Branch, Brand
from app.rules.audit import AuditAction
from app.rules.invoices import build_invoice_prefix, format_invoice_number
from app.rules.orders import MONEY_TENDERS, OrderStatus, require_order_status
from app.rules.pricing import LineItem
from app.schemas.orders import InvoiceIssueRequest, LineResponse, OrderDetail
from app.services.audit import record_audit_entry
from app.services.context import BranchAccess
from app.services.idempotency import claim_request
from app.services.queries import RowQuery, fetch_rows, load_entity
from app.services.sales.events import publish_sales_change
from app.services.sales.order_detail import describe_order
from app.services.sales.order_lines import list_lines
from app.services.sales.order_scope import lock_order

# Holds the counter's row lock until the transaction ends.
NEXT_NUMBER = (
    insert(InvoiceCounter)
    .values(branch_id=bindparam("seller_id"), prefix=bindparam("first_prefix"), last_number=1)
    .on_conflict_do_update(
        index_elements=["branch_id"], set_={"last_number": col(InvoiceCounter.last_number) + 1}
    )
    .returning(InvoiceCounter)
    .cte()
)
NEXT_HEADER_STATEMENT: RowQuery = (
    select_columns(
        NEXT_NUMBER.c.prefix,
        NEXT_NUMBER.c.last_number,
        col(Brand.name).label("brand_name"),
        col(Branch.address),
        col(Branch.tax_id),
    )
    .join_from(NEXT_NUMBER, Branch, col(Branch.id) == NEXT_NUMBER.c.branch_id)
    .join(Brand, col(Brand.id) == Branch.brand_id)
)


async def issue_invoice(
    session: AsyncSession, access: BranchAccess, order_id: UUID, request: InvoiceIssueRequest
) -> OrderDetail:
    claim = await claim_request(session, access.branch_id, request, access.now)
    order = await lock_order(session, access, order_id)
    if not claim.is_repeat:
        require_order_status(order.id, order.status, [OrderStatus.PAID])
        if invoice := await find_valid_invoice(session, order.id):
            raise ConflictError(
                ErrorCode.INVOICE_ALREADY_ISSUED,
                f"order_id={order.id} has invoice_id={invoice.id}",
                number=invoice.number,
            )
        lines = await list_lines(session, order.id)
        await store_invoice(session, access, order, lines, request.buyer_tax_id)
        await publish_sales_change(session, access)
    return await describe_order(session, access, order)


async def void_invoice(
    session: AsyncSession, access: BranchAccess, invoice_id: UUID, reason: str
) -> OrderDetail:
    """The order stays paid, and can get a new invoice."""
    is_at_branch = col(Invoice.branch_id) == access.branch_id
    invoice = await load_entity(session, Invoice, invoice_id, is_at_branch)
    order = await lock_order(session, access, invoice.order_id)
    await session.refresh(invoice)
    if invoice.voided_at:
        raise ConflictError(
            ErrorCode.INVOICE_VOID, f"invoice_id={invoice.id} has voided_at={invoice.voided_at}"
        )
    mark_invoice_void(session, access, invoice, reason)
    await publish_sales_change(session, access)
    return await describe_order(session, access, order)


async def find_valid_invoice(session: AsyncSession, order_id: UUID) -> Invoice | None:
    statement = select(Invoice).where(
        Invoice.order_id == order_id, col(Invoice.voided_at).is_(None)
    )
    return (await session.exec(statement)).first()


async def store_invoice(
    session: AsyncSession,
    access: BranchAccess,
    order: Order,
    lines: Sequence[LineItem],
    buyer_tax_id: str,
) -> Invoice:
    """Call it last: the branch's other invoices wait from here until the commit."""
    if order.tender not in MONEY_TENDERS:
        raise ConflictError(
            ErrorCode.INVOICE_REQUIRES_MONEY, f"order_id={order.id} has tender={order.tender}"
        )
    parameters = {
        "seller_id": access.branch_id,
        "first_prefix": build_invoice_prefix(access.branch_name),
    }
    [header] = await fetch_rows(session, NEXT_HEADER_STATEMENT, parameters)
    invoice = Invoice(
        branch_id=access.branch_id,
        order_id=order.id,
        sequence_number=header.last_number,
        number=format_invoice_number(header.prefix, header.last_number),
        brand_name=header.brand_name,
        branch_name=access.branch_name,
        branch_address=header.address,
        seller_tax_id=header.tax_id,
        currency=access.currency,
        buyer_tax_id=buyer_tax_id or None,
        lines=[LineResponse.model_validate(line).model_dump(mode="json") for line in lines],
        subtotal=order.subtotal,
        discount=order.discount,
        total=order.total,
        issued_at=access.now,
    )
    session.add(invoice)
    record_audit_entry(
        session,
        access,
        AuditAction.INVOICE_ISSUED,
        invoice.id,
        number=invoice.number,
        total=invoice.total,
    )
    return invoice


def mark_invoice_void(
    session: AsyncSession, access: BranchAccess, invoice: Invoice, reason: str
) -> None:
    invoice.voided_at = access.now
    invoice.void_reason = reason
    record_audit_entry(
        session,
        access,
        AuditAction.INVOICE_VOIDED,
        invoice.id,
        number=invoice.number,
        reason=reason,
    )
