"""Checkout: one transaction prices an order, pays it, grants what it sold and invoices it."""

from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ConflictError, ErrorCode
from app.models.balances import Balance
from app.models.catalog import ServiceItem
from app.models.orders import Order, OrderLine
from app.rules.appointment_status import PaymentStatus
from app.rules.audit import AuditAction
from app.rules.balances import LedgerReason, PrepaidKind, covers_service, require_usable_balance
from app.rules.local_time import get_local_date
from app.rules.money import round_money
from app.rules.orders import PREPAID_TENDER_KINDS, OrderStatus
from app.rules.permissions import Module, Permission
from app.rules.pricing import NO_DISCOUNT, Discount, LineItem, validate_cash_received
from app.rules.program_suspensions import build_suspended_error, is_suspended_on
from app.schemas.checkout import CheckoutRequest, ExtraLineRequest, PaymentRequest
from app.schemas.contracts import NamedSignature
from app.schemas.orders import InvoiceResponse, OrderDetail
from app.services.audit import record_audit_entry
from app.services.context import BranchAccess
from app.services.contracts.signing import sign_contract
from app.services.idempotency import claim_request
from app.services.queries import load_entities
from app.services.sales.carts import Cart, load_cart
from app.services.sales.events import publish_sales_change
from app.services.sales.invoices import store_invoice
from app.services.sales.ledger import (
    build_sold_balance,
    change_balance,
    involves_balance,
    lock_balance,
    open_balance,
)
from app.services.sales.order_detail import OrderRecords, get_order, prepare_order_detail
from app.services.sales.order_lines import get_discount, price_order, store_order
from app.services.sales.sale_contracts import find_sale_contract
from app.services.sales.visits import store_payment_status

AUDITED_FIELDS = {"customer_id", "kind", "subtotal", "discount", "total", "tender"}


async def check_out_order(
    session: AsyncSession, access: BranchAccess, request: CheckoutRequest
) -> OrderDetail:
    claim = await claim_request(session, access.branch_id, request, access.now)
    order_id = request.order_id or claim.result_id
    if claim.is_repeat:
        return await get_order(session, access, order_id)

    cart = await load_cart(session, access, request)
    _require_expected_version(cart, request)
    order, payment = cart.order, request.payment
    # A new order takes the id that a repeat of this request will look up.
    order.id = order_id
    order_lines = await _price_cart(session, access, cart, request)
    if payment:
        _mark_order_paid(access, order, payment)
    await store_order(session, order, order_lines)
    if payment or request.signature:
        await _sign_required_contract(session, access, cart, request.signature)
    balance = None
    if payment:
        balance = await _apply_payment(session, access, cart, order_lines[0], payment)
    action = AuditAction.ORDER_PAID if payment else AuditAction.ORDER_SAVED
    details = order.model_dump(include=AUDITED_FIELDS)
    record_audit_entry(session, access, action, order.id, **details)
    invoices = []
    if payment and payment.should_issue_invoice:
        access.require_module(Module.INVOICES)
        access.require_permission(Permission.INVOICES_ISSUE)
        invoice = await store_invoice(session, access, order, cart.lines, payment.buyer_tax_id)
        invoices.append(InvoiceResponse.model_validate(invoice))
    await publish_sales_change(session, access, is_brand_wide=involves_balance(order))
    records = OrderRecords(cart.lines, balance, invoices)
    return await prepare_order_detail(session, access, order, records)


def _require_expected_version(cart: Cart, request: CheckoutRequest) -> None:
    """Refuse to overwrite lines that a colleague saved after the caller loaded the draft."""
    if (request.order_id, request.order_version) != (cart.stored_order_id, cart.order.version):
        raise ConflictError(
            ErrorCode.ORDER_CHANGED,
            f"expected order_id={request.order_id} at order_version={request.order_version}, "
            f"found order_id={cart.stored_order_id} at version={cart.order.version}",
        )


async def _price_cart(
    session: AsyncSession, access: BranchAccess, cart: Cart, request: CheckoutRequest
) -> list[OrderLine]:
    discount = NO_DISCOUNT
    if request.discount and request.discount.value > 0:
        discount = Discount(request.discount.kind, request.discount.value)
        # Anyone may collect a discount that is already on the open order.
        if discount != get_discount(cart.order):
            access.require_permission(Permission.ORDERS_DISCOUNT)

    extra_lines = await _prepare_extra_lines(session, access, cart, request.extra_lines)
    cart.lines = [cart.lines[0], *extra_lines]
    order_lines = price_order(cart.order, cart.lines, discount, access.currency)
    if cart.order.total != request.expected_total:
        raise ConflictError(
            ErrorCode.PRICE_CHANGED,
            f"total={cart.order.total} differs from expected_total={request.expected_total}",
        )
    return order_lines


async def _prepare_extra_lines(
    session: AsyncSession, access: BranchAccess, cart: Cart, requests: list[ExtraLineRequest]
) -> list[LineItem]:
    """A service costs its catalog price, or the price at which the open order already holds it."""
    lines = [
        LineItem(
            line.name, round_money(line.unit_price, access.currency), line.quantity, line.service_id
        )
        for line in requests
    ]
    stored_prices = {(line.service_id, line.unit_price) for line in cart.lines[1:]}
    new_prices = {(line.service_id, line.unit_price) for line in lines if line.service_id}
    new_prices -= stored_prices
    if not new_prices:
        return lines

    service_ids = {service_id for service_id, _ in new_prices}
    is_at_branch = col(ServiceItem.branch_id) == access.branch_id
    services = await load_entities(session, ServiceItem, service_ids, is_at_branch)
    for service_id, unit_price in new_prices:
        price = services[service_id].price
        if unit_price != price:
            raise ConflictError(
                ErrorCode.PRICE_CHANGED,
                f"service_id={service_id} has price={price}, not unit_price={unit_price}",
                service_id=str(service_id),
                price=f"{price:f}",
            )
    return lines


async def _sign_required_contract(
    session: AsyncSession, access: BranchAccess, cart: Cart, signature: NamedSignature | None
) -> None:
    order = cart.order
    if contract := await find_sale_contract(session, access, cart):
        await sign_contract(
            session, access, contract, signature, customer_id=order.customer_id, order_id=order.id
        )


def _mark_order_paid(access: BranchAccess, order: Order, payment: PaymentRequest) -> None:
    if payment.cash_received is not None:
        order.cash_received = round_money(payment.cash_received, access.currency)
        validate_cash_received(order.cash_received, order.total)
    order.status = OrderStatus.PAID
    order.tender = payment.tender
    order.paid_at = order.effective_at = access.now
    order.paid_by_id = access.employee_id


async def _apply_payment(
    session: AsyncSession,
    access: BranchAccess,
    cart: Cart,
    main_line: OrderLine,
    payment: PaymentRequest,
) -> Balance | None:
    """Return the balance that the order granted, or was paid from."""
    balance = None
    if payment.balance_id:
        kind = PREPAID_TENDER_KINDS[payment.tender]
        balance = await _redeem_balance(session, access, cart, payment.balance_id, kind)
    if cart.appointment:
        await store_payment_status(session, access, cart.appointment, PaymentStatus.PAID)
    else:
        balance = build_sold_balance(access, cart.order, main_line)
        await open_balance(session, access, balance, LedgerReason.SALE)
    return balance


async def _redeem_balance(
    session: AsyncSession, access: BranchAccess, cart: Cart, balance_id: UUID, kind: PrepaidKind
) -> Balance:
    order, service = cart.order, cart.service
    if cart.appointment is None or service is None or len(cart.lines) > 1 or order.discount > 0:
        raise ConflictError(
            ErrorCode.PREPAID_TENDER_NOT_ALLOWED,
            f"tender={order.tender} requires an appointment order with one line and no discount",
        )
    balance = await lock_balance(
        session,
        access,
        balance_id,
        col(Balance.customer_id) == order.customer_id,
        col(Balance.kind) == kind,
    )
    require_usable_balance(kind, balance.uses_left, balance.expires_on, access.today)
    visit_date = get_local_date(cart.appointment.start_at, access.timezone)
    if is_suspended_on(balance, access.today) or is_suspended_on(balance, visit_date):
        raise build_suspended_error(balance)
    if not covers_service(balance.service_keys, service.service_key):
        raise ConflictError(
            ErrorCode.SERVICE_NOT_COVERED,
            f"balance_id={balance_id} does not cover service_key={service.service_key}",
            kind=kind,
            name=service.name,
        )
    change_balance(session, access, balance, -1, LedgerReason.REDEMPTION, order_id=order.id)
    return balance
