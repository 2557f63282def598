from dataclasses import replace
from functools import partial
from types import SimpleNamespace
from uuid import uuid4

from app.rules.permissions import Module, Permission, ReportGroup
from tests.api.access.records import (
    APPOINTMENT_ID,
    CONTRACT_TEMPLATE_ID,
    CUSTOMER_ID,
    EMPLOYEE_ID,
    SERVICE_ID,
)
from tests.api.access.table import Audience, Level, RecordId, RouteCase
from tests.support import sales
from tests.support.catalog import create_service
from tests.support.customers import create_customer
from tests.support.server import DEFAULT_DATE, get_body


async def create_open_order(branch):
    customer, program = await create_customer(branch), await sales.create_program(branch)
    response = await sales.sell_product(branch.owner.client, customer, program, payment=None)
    return SimpleNamespace(**get_body(response))


PROGRAM_ID = RecordId("program", Level.BRAND, sales.create_program)
TICKET_ID = RecordId("ticket", Level.BRAND, sales.create_balance)
SERVICE_KEY = RecordId("service_key", Level.BRAND, create_service, attribute="service_key")
ORDER_ID = RecordId("order", Level.BRANCH, sales.create_paid_order)
OPEN_ORDER_ID = RecordId("order", Level.BRANCH, create_open_order)
INVOICE_ID = RecordId("invoice", Level.BRANCH, sales.create_invoice)


async def create_void_invoice(branch):
    invoice = await sales.create_invoice(branch)
    get_body(await sales.void_invoice(branch.owner.client, invoice.id))
    return invoice


UNINVOICED_ORDER_ID = RecordId("order", Level.BRANCH, create_void_invoice, attribute="order_id")

KEY = {"idempotency_key": uuid4()}
REASON = {"reason": "Mistake"}
SALE = {"customer_id": CUSTOMER_ID, "product_id": PROGRAM_ID}
CHECKOUT_BODY = KEY | {"expected_total": "3000", "payment": sales.CASH}
REDEMPTION_BODY = KEY | {
    "appointment_id": replace(APPOINTMENT_ID, parents={"customer": CUSTOMER_ID}),
    "expected_total": "1200",
    "payment": {
        "tender": "ticket",
        "balance_id": replace(TICKET_ID, parents={"customer": CUSTOMER_ID}),
    },
}
PRODUCT_BODY = {
    "name": "10 sessions",
    "price": "3000",
    "use_count": 10,
    "validity_days": 30,
    "service_keys": [SERVICE_KEY],
    "contract_template_id": CONTRACT_TEMPLATE_ID,
}

define_order_case = partial(
    RouteCase, requirement=Permission.ORDERS_CHECKOUT, module=Module.CHECKOUT
)
define_program_case = partial(
    RouteCase, requirement=Permission.PROGRAMS_EDIT, module=Module.PROGRAMS
)
define_invoice_case = partial(
    RouteCase, requirement=Permission.INVOICES_ISSUE, module=Module.INVOICES
)

CASES = [
    RouteCase("list_products", Audience.BRANCH_MEMBER, Module.TICKETS, query={"kind": "ticket"}),
    RouteCase("list_brand_services", Permission.PROGRAMS_EDIT),
    define_program_case("create_product", body=PRODUCT_BODY | {"kind": "program"}),
    define_program_case("update_product", path={"product_id": PROGRAM_ID}, body=PRODUCT_BODY),
    define_program_case("remove_product", path={"product_id": PROGRAM_ID}),
    RouteCase(
        "list_balances", Permission.CUSTOMERS_OWN, Module.PROGRAMS, query=SALE | {"kind": "program"}
    ),
    RouteCase(
        "get_balance", Permission.CUSTOMERS_OWN, Module.TICKETS, path={"balance_id": TICKET_ID}
    ),
    RouteCase(
        "transfer_ticket",
        Permission.TICKETS_TRANSFER,
        Module.TICKETS,
        path={"ticket_id": TICKET_ID},
        body=KEY | {"recipient_id": CUSTOMER_ID},
    ),
    define_order_case("get_checkout_draft", query={"appointment_id": APPOINTMENT_ID}),
    define_order_case("get_checkout_draft", query={"order_id": OPEN_ORDER_ID}),
    RouteCase("get_checkout_draft", Permission.ORDERS_SELL, Module.PROGRAMS, query=SALE),
    define_order_case(
        "check_out_order",
        module=Module.APPOINTMENTS,
        body=CHECKOUT_BODY
        | {
            "appointment_id": APPOINTMENT_ID,
            "extra_lines": [sales.build_extra_line("1200", service_id=SERVICE_ID)],
            "expected_total": "2400",
        },
    ),
    define_order_case(
        "check_out_order", body=CHECKOUT_BODY | {"order_id": OPEN_ORDER_ID, "order_version": 1}
    ),
    RouteCase(
        "check_out_order", Permission.ORDERS_SELL, Module.PROGRAMS, body=CHECKOUT_BODY | SALE
    ),
    define_order_case("check_out_order", body=REDEMPTION_BODY),
    define_order_case("list_unpaid_visits"),
    define_order_case("list_orders", query=SALE | {"staff_id": EMPLOYEE_ID}),
    define_order_case("list_order_staff"),
    define_order_case(
        "get_revenue_totals",
        requirement=ReportGroup.REVENUE,
        query={"first_date": DEFAULT_DATE, "last_date": DEFAULT_DATE},
    ),
    define_order_case("get_order", path={"order_id": ORDER_ID}),
    define_order_case(
        "void_order", requirement=Permission.ORDERS_VOID, path={"order_id": ORDER_ID}, body=REASON
    ),
    define_order_case(
        "refund_order",
        requirement=Permission.ORDERS_REFUND,
        path={"order_id": ORDER_ID},
        body=KEY | REASON | {"amount": "100", "tender": "cash"},
    ),
    define_invoice_case(
        "issue_invoice", path={"order_id": UNINVOICED_ORDER_ID}, body=KEY | {"buyer_tax_id": ""}
    ),
    define_invoice_case("void_invoice", path={"invoice_id": INVOICE_ID}, body=REASON),
]
