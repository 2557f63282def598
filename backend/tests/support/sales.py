from decimal import Decimal
from uuid import uuid4

from sqlmodel import select

from app.models.audit import AuditEntry
from app.models.balances import Balance, Product
from app.models.invoices import Invoice
from app.models.orders import Order
from app.rules.balances import PrepaidKind
from tests.support.customers import create_customer
from tests.support.server import DEFAULT_DATE, get_body

CASH = {"tender": "cash"}
CASH_WITH_INVOICE = {"tender": "cash", "should_issue_invoice": True}


async def create_program(branch, **values):
    defaults = {"name": "10 sessions", "price": Decimal("3000.00"), "use_count": 10}
    return await _create_product(branch, PrepaidKind.PROGRAM, defaults | values)


async def create_ticket_product(branch, **values):
    defaults = {"name": "4 visits", "price": Decimal("4000.00"), "use_count": 4}
    return await _create_product(branch, PrepaidKind.TICKET, defaults | values)


def build_prepaid_payment(balance):
    return {"tender": balance.kind, "balance_id": balance.id}


def build_extra_line(unit_price, **overrides):
    return {
        "service_id": None,
        "name": "Towel",
        "unit_price": unit_price,
        "quantity": 1,
    } | overrides


def build_visit_body(appointment, payment=CASH, **overrides):
    body = {"appointment_id": appointment.id, "expected_total": appointment.price}
    return _build_checkout_body(payment, body | overrides)


def build_sale_body(customer, product, payment=CASH, **overrides):
    body = {"customer_id": customer.id, "product_id": product.id, "expected_total": product.price}
    return _build_checkout_body(payment, body | overrides)


def build_open_order_body(order, payment=CASH, **overrides):
    """`order` is the response of a checkout that was saved once, without a payment."""
    body = {"order_id": order["id"], "order_version": 1, "expected_total": order["total"]}
    return _build_checkout_body(payment, body | overrides)


async def check_out_visit(client, *args, **kwargs):
    return await client.post("/checkout", json=build_visit_body(*args, **kwargs))


async def sell_product(client, *args, **kwargs):
    return await client.post("/checkout", json=build_sale_body(*args, **kwargs))


async def pay_open_order(client, *args, **kwargs):
    return await client.post("/checkout", json=build_open_order_body(*args, **kwargs))


async def void_order(client, order_id):
    return await client.post(f"/orders/{order_id}/void", json={"reason": "Mistake"})


async def refund_order(client, order_id, amount, **overrides):
    body = {"idempotency_key": uuid4(), "amount": amount, "tender": "cash", "reason": "Injury"}
    return await client.post(f"/orders/{order_id}/refunds", json=body | overrides)


async def issue_invoice(client, order_id, **overrides):
    body = {"idempotency_key": uuid4(), "buyer_tax_id": ""}
    return await client.post(f"/orders/{order_id}/invoices", json=body | overrides)


async def void_invoice(client, invoice_id):
    return await client.post(f"/invoices/{invoice_id}/void", json={"reason": "Wrong tax ID"})


async def transfer_ticket(client, ticket_id, recipient, **overrides):
    body = {"idempotency_key": uuid4(), "recipient_id": recipient.id}
    return await client.post(f"/tickets/{ticket_id}/transfer", json=body | overrides)


async def get_order(client, order_id):
    return get_body(await client.get(f"/orders/{order_id}"))


async def list_orders(client, **params):
    return get_body(await client.get("/orders", params=params))["items"]


async def get_balance(client, balance_id):
    return get_body(await client.get(f"/balances/{balance_id}"))


async def get_uses_left(client, balance):
    return (await get_balance(client, balance.id))["uses_left"]


async def list_balances(client, **params):
    return get_body(await client.get("/balances", params=params))["items"]


async def get_revenue(client, date=DEFAULT_DATE):
    params = {"first_date": date, "last_date": date}
    return get_body(await client.get("/revenue-totals", params=params))["revenue"]


async def list_audit_details(branch, action):
    statement = select(AuditEntry.details).where(
        AuditEntry.branch_id == branch.id, AuditEntry.action == action
    )
    return await branch.server.fetch_all(statement)


async def create_paid_order(branch, customer=None, product=None):
    """Sell `product`, a ticket by default, for cash and with an invoice. Return the row."""
    customer = customer or await create_customer(branch)
    product = product or await create_ticket_product(branch)
    order = get_body(await sell_product(branch.owner.client, customer, product, CASH_WITH_INVOICE))
    return await _fetch_one(branch, select(Order).where(Order.id == order["id"]))


async def create_balance(branch, customer=None, product=None):
    order = await create_paid_order(branch, customer, product)
    return await _fetch_one(branch, select(Balance).where(Balance.order_id == order.id))


async def create_invoice(branch):
    order = await create_paid_order(branch)
    return await _fetch_one(branch, select(Invoice).where(Invoice.order_id == order.id))


def _build_checkout_body(payment, values):
    return {"idempotency_key": uuid4(), "payment": payment} | values


async def _create_product(branch, kind, values):
    product = Product(brand_id=branch.brand.id, kind=kind, **{"validity_days": 30} | values)
    return await branch.server.insert_row(product)


async def _fetch_one(branch, statement):
    [row] = await branch.server.fetch_all(statement)
    return row
