"""Random sales, redemptions, transfers, voids and refunds must keep the sales invariants."""

from collections import Counter
from datetime import timedelta
from random import Random

from sqlmodel import select

from app.models.balances import Balance, LedgerEntry
from app.models.invoices import Invoice
from app.models.orders import Order, Refund
from app.rules.balances import LedgerReason
from tests.support import sales
from tests.support.appointments import create_appointment
from tests.support.customers import create_customer

SEED = 1
STEP_COUNT = 150
SIMULATED_REASONS = {
    LedgerReason.SALE,
    LedgerReason.SALE_VOIDED,
    LedgerReason.SALE_REFUNDED,
    LedgerReason.REDEMPTION,
    LedgerReason.REDEMPTION_VOIDED,
    LedgerReason.REDEMPTION_REFUNDED,
    LedgerReason.TRANSFER_IN,
    LedgerReason.TRANSFER_OUT,
}


class SalesSimulation:
    """Each operation picks a recent record in any state, so that some requests are refused."""

    def __init__(self, seed, branch, service, customers, products):
        self.random = Random(seed)
        self.branch = branch
        self.client = branch.owner.client
        self.service = service
        self.customers = {str(customer.id): customer for customer in customers}
        self.products = products
        self.orders = []
        self.balances = []

    async def run_steps(self):
        operations = [
            self.sell_product,
            self.redeem_balance,
            self.transfer_ticket,
            self.void_order,
            self.refund_order,
        ]
        for operation in [
            self.sell_product,
            *self.random.choices(operations, [3, 4, 2, 2, 2], k=STEP_COUNT),
        ]:
            response = await operation()
            assert response.status_code < 500, response.text
            self.branch.server.set_time(self.branch.server.now + timedelta(hours=2))

    def choose_recent(self, records):
        return self.random.choice(records[-3:])

    def choose_customer(self):
        return self.random.choice(list(self.customers.values()))

    async def sell_product(self):
        product = self.random.choice(self.products)
        response = await sales.sell_product(
            self.client, self.choose_customer(), product, sales.CASH_WITH_INVOICE
        )
        self.orders.append(response.json())
        self.balances.append(response.json()["balance"])
        return response

    async def redeem_balance(self):
        balance = self.choose_recent(self.balances)
        customer = self.customers[balance["customer_id"]]
        visit = await create_appointment(self.branch, customer=customer, service=self.service)
        payment = {"tender": balance["kind"], "balance_id": balance["id"]}
        response = await sales.check_out_visit(self.client, visit, payment)
        if response.is_success:
            self.orders.append(response.json())
        return response

    async def transfer_ticket(self):
        ticket_id = self.choose_recent(self.balances)["id"]
        response = await sales.transfer_ticket(self.client, ticket_id, self.choose_customer())
        if response.is_success:
            self.balances.append(response.json())
        return response

    async def void_order(self):
        return await sales.void_order(self.client, self.choose_recent(self.orders)["id"])

    async def refund_order(self):
        order = self.choose_recent(self.orders)
        amount = 0 if order["kind"] == "appointment" else self.random.randrange(3500)
        return await sales.refund_order(self.client, order["id"], amount, tender=order["tender"])


def sum_by_key(pairs):
    sums = Counter()
    for key, value in pairs:
        sums[key] += value
    return sums


async def test_random_operations_keep_the_invariants(server, branch, service):
    customers = [await create_customer(branch) for _ in range(3)]
    products = [
        await sales.create_program(branch, use_count=2),
        await sales.create_ticket_product(branch, use_count=3, validity_days=1),
    ]

    await SalesSimulation(SEED, branch, service, customers, products).run_steps()

    balances = await server.fetch_all(select(Balance).where(Balance.brand_id == branch.brand.id))
    entries, invoices, orders, refunds = [
        await server.fetch_all(select(model).where(model.branch_id == branch.id))
        for model in (LedgerEntry, Invoice, Order, Refund)
    ]
    ledger_sums = sum_by_key((entry.balance_id, entry.use_change) for entry in entries)
    refund_sums = sum_by_key((refund.order_id, refund.amount) for refund in refunds)
    invoice_numbers = sorted(invoice.sequence_number for invoice in invoices)
    assert {entry.reason for entry in entries} == SIMULATED_REASONS, "SEED misses an operation"
    assert all(0 <= balance.uses_left == ledger_sums[balance.id] for balance in balances)
    assert all(refund_sums[order.id] == order.refunded_total <= order.total for order in orders)
    assert invoice_numbers == list(range(1, len(invoices) + 1))
