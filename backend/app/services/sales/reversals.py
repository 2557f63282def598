"""Voiding a mistaken order, and refunding a correct one."""

from decimal import Decimal
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ConflictError, ErrorCode, InvalidInputError
from app.models.balances import Balance
from app.models.orders import Order, Refund
from app.rules.appointment_status import PaymentStatus
from app.rules.audit import AuditAction
from app.rules.balances import LedgerReason
from app.rules.money import round_money
from app.rules.orders import (
    MONEY_TENDERS,
    PREPAID_TENDER_KINDS,
    OrderStatus,
    Tender,
    require_order_status,
)
from app.schemas.orders import OrderDetail, RefundQuote, RefundRequest
from app.services.audit import record_audit_entry
from app.services.context import BranchAccess
from app.services.idempotency import claim_request
from app.services.sales.appointment_orders import mark_order_void
from app.services.sales.events import publish_sales_change
from app.services.sales.invoices import find_valid_invoice, mark_invoice_void
from app.services.sales.ledger import change_balance, find_order_balance, lock_balance
from app.services.sales.order_detail import get_order, load_order_records, prepare_order_detail
from app.services.sales.order_scope import lock_order_with_appointment
from app.services.sales.reversal_limits import (
    find_void_refusal,
    quote_refund,
    sum_transferred_value,
)
from app.services.sales.visits import store_payment_status


async def void_order(
    session: AsyncSession, access: BranchAccess, order_id: UUID, reason: str
) -> OrderDetail:
    order, appointment = await lock_order_with_appointment(session, access, order_id)
    require_order_status(order.id, order.status, [OrderStatus.OPEN, OrderStatus.PAID])
    balance = await _lock_order_balance(session, access, order)
    if refusal := find_void_refusal(access, order, balance):
        raise refusal
    invoice = await find_valid_invoice(session, order.id)

    mark_order_void(access, order, reason)
    if balance:
        _reverse_balance_change(session, access, order, balance)
    if invoice:
        mark_invoice_void(session, access, invoice, reason)
    if appointment and order.paid_at:
        await store_payment_status(session, access, appointment, PaymentStatus.UNPAID)
    record_audit_entry(
        session,
        access,
        AuditAction.ORDER_VOIDED,
        order.id,
        customer_id=order.customer_id,
        total=order.total,
        tender=order.tender,
        reason=reason,
    )
    await publish_sales_change(session, access, is_brand_wide=balance is not None)
    records = await load_order_records(session, access, order, balance)
    return await prepare_order_detail(session, access, order, records)


async def refund_order(
    session: AsyncSession, access: BranchAccess, order_id: UUID, request: RefundRequest
) -> OrderDetail:
    claim = await claim_request(session, access.branch_id, request, access.now)
    if claim.is_repeat:
        return await get_order(session, access, order_id)

    order, appointment = await lock_order_with_appointment(session, access, order_id)
    require_order_status(order.id, order.status, [OrderStatus.PAID, OrderStatus.REFUNDED])
    balance = await _lock_order_balance(session, access, order)
    amount = round_money(request.amount, access.currency)
    transferred_value = await sum_transferred_value(session, order, balance)
    _validate_refund_amount(
        amount, quote_refund(access, order, balance, transferred_value), balance
    )
    _validate_refund_tender(request.tender, order)

    order.status = OrderStatus.REFUNDED
    order.refunded_total += amount
    refund = Refund(
        id=claim.result_id,
        branch_id=access.branch_id,
        order_id=order.id,
        actor_id=access.employee_id,
        amount=amount,
        tender=request.tender,
        reason=request.reason,
        created_at=access.now,
    )
    session.add(refund)
    if balance:
        _reverse_balance_change(session, access, order, balance)
    if appointment:
        await store_payment_status(session, access, appointment, PaymentStatus.REFUNDED)
    record_audit_entry(
        session,
        access,
        AuditAction.ORDER_REFUNDED,
        order.id,
        customer_id=order.customer_id,
        **refund.model_dump(include={"amount", "tender", "reason"}),
    )
    await publish_sales_change(session, access, is_brand_wide=balance is not None)
    records = await load_order_records(session, access, order, balance)
    return await prepare_order_detail(session, access, order, records)


async def _lock_order_balance(
    session: AsyncSession, access: BranchAccess, order: Order
) -> Balance | None:
    balance = await find_order_balance(session, order)
    return await lock_balance(session, access, balance.id) if balance else None


def _reverse_balance_change(
    session: AsyncSession, access: BranchAccess, order: Order, balance: Balance
) -> None:
    """Restore the use that paid for `order`, or remove what is left of the uses that it sold."""
    is_void = order.status == OrderStatus.VOID
    if order.tender in PREPAID_TENDER_KINDS:
        reason = LedgerReason.REDEMPTION_VOIDED if is_void else LedgerReason.REDEMPTION_REFUNDED
        change_balance(session, access, balance, 1, reason, order_id=order.id)
    else:
        # Also written without uses left, because this entry is what refuses later adjustments.
        reason = LedgerReason.SALE_VOIDED if is_void else LedgerReason.SALE_REFUNDED
        change_balance(session, access, balance, -balance.uses_left, reason, order_id=order.id)


def _validate_refund_amount(
    amount: Decimal, quote: RefundQuote | None, balance: Balance | None
) -> None:
    if quote is None:
        raise ConflictError(ErrorCode.NOTHING_TO_REFUND, "the order has nothing left to refund")
    if amount > quote.max_amount:
        raise InvalidInputError(
            ErrorCode.REFUND_ABOVE_LIMIT,
            f"amount={amount} exceeds max_amount={quote.max_amount}",
            field="amount",
        )
    removes_uses = balance is not None and balance.uses_left > 0
    if amount == 0 and quote.max_amount > 0 and not removes_uses:
        raise InvalidInputError(
            ErrorCode.REFUND_AMOUNT_REQUIRED, "amount=0 would change nothing", field="amount"
        )


def _validate_refund_tender(tender: Tender, order: Order) -> None:
    allowed_tenders = MONEY_TENDERS if order.tender in MONEY_TENDERS else (order.tender,)
    if tender not in allowed_tenders:
        raise InvalidInputError(
            ErrorCode.INVALID_INPUT,
            f"tender={tender} cannot refund an order with tender={order.tender}",
            field="tender",
        )
