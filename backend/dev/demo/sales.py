"""Each branch's products, the programs and tickets that it sold, and an order for each visit."""

from collections import defaultdict
from datetime import timedelta
from decimal import Decimal
from itertools import cycle
from uuid import UUID

from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.appointments import Appointment
from app.models.balances import Balance, Product
from app.rules.appointment_status import AppointmentStatus, PaymentStatus
from app.rules.balances import PrepaidKind, covers_service
from app.rules.local_time import get_instant, get_local_date
from app.rules.money import round_money
from app.rules.orders import MONEY_TENDERS, Tender
from dev.demo.business import DEMO_TIMEZONE, DemoBranch, DemoBusiness
from dev.demo.sales_records import SalesRecords

PROGRAM, TICKET = PrepaidKind.PROGRAM, PrepaidKind.TICKET

# Kind, name, price, uses, days of validity and covered services, by brand.
PRODUCTS: dict[str, list[tuple[PrepaidKind, str, int, int, int, list[str]]]] = {
    "Northside Fitness": [
        (PROGRAM, "10 personal sessions", 13500, 10, 90, ["Personal training", "Boxing"]),
        (TICKET, "Stretch ticket", 4000, 5, 60, ["Stretch"]),
        (PROGRAM, "Monthly all-access", 9600, 8, 30, []),
        (TICKET, "Any-visit ticket", 5200, 4, 120, []),
        (PROGRAM, "Reformer foundations", 9000, 6, 60, ["Reformer"]),
    ],
    "Lumi Beauty": [
        (PROGRAM, "Glow facial course", 11000, 6, 180, ["Signature facial"]),
        (TICKET, "Manicure ticket", 4200, 5, 60, ["Gel manicure"]),
    ],
}

# Together with the products' validity, these give balances in every state.
SALE_AGES_IN_DAYS = [68, 54, 45, 33, 21, 9, 2]
# One customer in this many holds a program or a ticket.
BUYER_INTERVAL = 3
# The latest completed visits of each branch are left to check out.
UNPAID_VISIT_COUNT = 1


async def seed_sales(session: AsyncSession, demo: DemoBusiness) -> None:
    products_by_brand: dict[UUID, list[Product]] = {}
    for demo_branch in demo.branches.values():
        brand_id = demo_branch.brand.id
        if brand_id not in products_by_brand:
            products_by_brand[brand_id] = _build_products(demo_branch)
            session.add_all(products_by_brand[brand_id])

        records = SalesRecords(demo_branch)
        _sell_products(demo, records, products_by_brand[brand_id])
        paid_visit_ids = _pay_visits(demo, records)
        _add_exceptions(demo, records, products_by_brand[brand_id])
        await records.insert_all(session)
        await session.exec(
            update(Appointment)
            .where(col(Appointment.id).in_(paid_visit_ids))
            .values(payment_status=PaymentStatus.PAID)
            .execution_options(synchronize_session=False)
        )


def _build_products(demo_branch: DemoBranch) -> list[Product]:
    brand = demo_branch.brand
    keys_by_name = {service.name: service.service_key for service in demo_branch.services}
    return [
        Product(
            brand_id=brand.id,
            kind=kind,
            name=name,
            price=round_money(Decimal(price), brand.currency),
            use_count=use_count,
            validity_days=validity_days,
            service_keys=[keys_by_name[service_name] for service_name in service_names],
        )
        for kind, name, price, use_count, validity_days, service_names in PRODUCTS[brand.name]
    ]


def _choose_tender(demo: DemoBusiness) -> Tender:
    return demo.random.choices(MONEY_TENDERS, weights=[4, 5, 1])[0]


def _sell_products(demo: DemoBusiness, records: SalesRecords, products: list[Product]) -> None:
    buyers = records.demo_branch.customers[::BUYER_INTERVAL]
    for customer, product, age_in_days in zip(buyers, cycle(products), cycle(SALE_AGES_IN_DAYS)):
        sale_date = demo.today - timedelta(days=age_in_days)
        sold_at = get_instant(sale_date, demo.random.randrange(10 * 60, 18 * 60), DEMO_TIMEZONE)
        records.sell_product(customer.id, product, _choose_tender(demo), sold_at)


def _pay_visits(demo: DemoBusiness, records: SalesRecords) -> list[UUID]:
    """Pay each completed visit from a balance that covers it, or else with money."""
    demo_branch = records.demo_branch
    services = {service.id: service for service in demo_branch.services}
    balances_by_customer: dict[UUID, list[Balance]] = defaultdict(list)
    for balance in records.balances:
        balances_by_customer[balance.customer_id].append(balance)
    visits = [
        appointment
        for appointment in demo_branch.appointments
        if appointment.status == AppointmentStatus.COMPLETED
    ]
    paid_visits = sorted(visits, key=lambda visit: visit.end_at)[:-UNPAID_VISIT_COUNT]

    for visit in paid_visits:
        service = services[visit.service_id]
        usable_balances = [
            balance
            for balance in balances_by_customer[visit.customer_id]
            if balance.uses_left > 0
            and balance.created_at < visit.end_at
            and balance.expires_on >= get_local_date(visit.end_at, DEMO_TIMEZONE)
            and covers_service(balance.service_keys, service.service_key)
        ]
        order = records.open_visit_order(visit, service)
        if usable_balances:
            records.redeem_balance(order, usable_balances[0])
        else:
            records.pay_order(order, _choose_tender(demo))
    return [visit.id for visit in paid_visits]


def _add_exceptions(demo: DemoBusiness, records: SalesRecords, products: list[Product]) -> None:
    """Add an open, a void and a refunded program order."""
    program = products[0]
    first_id, second_id = (customer.id for customer in records.demo_branch.customers[1:3])
    yesterday_afternoon = get_instant(demo.today - timedelta(days=1), 17 * 60 + 20, DEMO_TIMEZONE)

    void_order = records.open_product_order(second_id, program, yesterday_afternoon)
    records.void_order(void_order, "Wrong customer")
    records.open_product_order(first_id, program, yesterday_afternoon + timedelta(minutes=2))
    sold_at = yesterday_afternoon - timedelta(days=2)
    order, balance = records.sell_product(second_id, program, Tender.TERMINAL, sold_at)
    records.refund_sale(order, balance, "Moving abroad", yesterday_afternoon - timedelta(days=1))
