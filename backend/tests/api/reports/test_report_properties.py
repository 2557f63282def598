"""After random writes and refreshes, each report equals the sums of its source rows."""

from collections import Counter
from datetime import timedelta
from decimal import Decimal
from itertools import count
from random import Random
from zoneinfo import ZoneInfo

from sqlmodel import select

from app.models.appointments import Appointment
from app.models.attendance import Punch
from app.models.orders import Order, Refund
from app.rules.orders import MONEY_TENDERS
from tests.support import sales
from tests.support.appointments import create_appointment
from tests.support.attendance import create_punch
from tests.support.customers import create_customer
from tests.support.reports import get_report, refresh_totals
from tests.support.sales_operations import merge_customers
from tests.support.server import get_body, get_instant

SEED = 1
# How often each operation runs.
REPEAT_COUNT = 3
TIMEZONES = ["Asia/Taipei", "America/Los_Angeles", "Pacific/Pago_Pago"]
MAIN_FIGURES = {
    "revenue": "revenue",
    "appointments": "appointment_count",
    "performance": "money",
    "attendance": "worked_minutes",
}


class BranchSimulation:
    """Every record falls in March 2027 and before the current date, in each of `TIMEZONES`."""

    def __init__(self, branch, service, customer, staff):
        self.random = Random(SEED)
        self.branch, self.server, self.client = branch, branch.server, branch.owner.client
        self.service, self.customer, self.staff = service, customer, staff
        self.timezone = branch.row.timezone
        self.free_slots = [
            (f"{hour}:00", f"2027-03-0{day}") for day in range(2, 9) for hour in range(10, 22, 2)
        ]
        self.random.shuffle(self.free_slots)
        self.shift_days = count(2)
        self.visits, self.orders, self.closing_punches = [], [], []

    def list_operations(self):
        creations = [self.pay_visit, self.sell_product, self.work_shift]
        changes = [
            self.move_visit,
            self.reassign_visit,
            self.cancel_visit,
            self.void_order,
            self.refund_order,
            self.merge_customer,
            self.correct_punch,
            self.change_timezone,
        ]
        operations = (creations + changes) * REPEAT_COUNT
        self.random.shuffle(operations)
        return creations + operations

    async def pay_visit(self):
        visit = await create_appointment(
            self.branch,
            *self.free_slots.pop(),
            staff=self.random.choice(self.staff),
            service=self.service,
            customer=self.customer,
        )
        self.visits.append(visit)
        self.orders.append(get_body(await sales.check_out_visit(self.client, visit)))

    async def sell_product(self):
        product = await sales.create_program(self.branch)
        self.orders.append(get_body(await sales.sell_product(self.client, self.customer, product)))

    async def work_shift(self):
        employee, date = self.random.choice(self.staff), f"2027-03-{next(self.shift_days):02d}"
        await create_punch(self.branch, employee, "09:00", date, "slot1")
        self.closing_punches.append(
            await create_punch(self.branch, employee, "12:00", date, "slot2")
        )

    async def move_visit(self):
        start_at = get_instant(*self.free_slots.pop())
        await self.server.update_row(
            self.random.choice(self.visits), start_at=start_at, end_at=start_at + timedelta(hours=1)
        )

    async def reassign_visit(self):
        staff_id = self.random.choice(self.staff).id
        await self.server.update_row(self.random.choice(self.visits), staff_id=staff_id)

    async def cancel_visit(self):
        await self.server.update_row(self.random.choice(self.visits), status="cancelled")

    async def void_order(self):
        response = await sales.void_order(self.client, self.orders[-1]["id"])
        assert response.status_code < 500, response.text

    async def refund_order(self):
        response = await sales.refund_order(self.client, self.random.choice(self.orders)["id"], 150)
        assert response.status_code < 500, response.text

    async def merge_customer(self):
        duplicate, self.customer = self.customer, await create_customer(self.branch)
        get_body(await merge_customers(self.client, self.customer, duplicate))

    async def correct_punch(self):
        punch = self.random.choice(self.closing_punches)
        punched_at = punch.punched_at + timedelta(minutes=self.random.randrange(1, 60))
        await self.server.update_row(punch, punched_at=punched_at)

    async def change_timezone(self):
        self.timezone = self.random.choice([name for name in TIMEZONES if name != self.timezone])
        await self.server.update_row(self.branch.row, timezone=self.timezone)


async def fetch_branch_rows(branch, model):
    return await branch.server.fetch_all(select(model).where(model.branch_id == branch.id))


async def sum_source_rows(branch, timezone):
    """Return each report's nonzero main figure by its group and a date or a staff id."""
    sums = Counter()

    def add_amount(group, local_date, staff_id, amount):
        sums[group, str(local_date)] += amount
        sums[group, str(staff_id)] += amount

    def get_date(instant):
        return instant.astimezone(ZoneInfo(timezone)).date()

    visits = {visit.id: visit for visit in await fetch_branch_rows(branch, Appointment)}
    orders = {order.id: order for order in await fetch_branch_rows(branch, Order)}
    for visit in visits.values():
        if visit.status != "cancelled":
            add_amount("appointments", get_date(visit.start_at), visit.staff_id, 1)
    for order in orders.values():
        if order.tender in MONEY_TENDERS and not order.voided_at:
            add_amount("revenue", get_date(order.paid_at), order.staff_id, order.total)
            if visit := visits.get(order.appointment_id):
                net_amount = order.total - order.refunded_total
                add_amount("performance", get_date(visit.start_at), visit.staff_id, net_amount)
    for refund in await fetch_branch_rows(branch, Refund):
        staff_id = orders[refund.order_id].staff_id
        add_amount("revenue", get_date(refund.created_at), staff_id, -refund.amount)
    for punch in await fetch_branch_rows(branch, Punch):
        epoch_minute = int(punch.punched_at.timestamp()) // 60
        signed_minutes = epoch_minute if punch.kind == "slot2" else -epoch_minute
        add_amount("attendance", punch.work_date, punch.employee_id, signed_minutes)
    return {key: amount for key, amount in sums.items() if amount}


async def fetch_report_figures(client):
    figures = {}
    for group, name in MAIN_FIGURES.items():
        report = await get_report(client, group)
        figures |= {(group, row["date"]): Decimal(row[name]) for row in report["by_day"]}
        figures |= {(group, row["id"]): Decimal(row[name]) for row in report["by_staff"]}
    return {key: amount for key, amount in figures.items() if amount}


async def test_reports_equal_the_source_rows_after_each_random_operation(
    server, branch, client, service, customer, coach, other_coach
):
    server.set_time(get_instant("08:00", "2027-03-10"))
    simulation = BranchSimulation(branch, service, customer, [coach, other_coach])

    for operation in simulation.list_operations():
        await operation()

        expected_figures = await sum_source_rows(branch, simulation.timezone)
        assert await fetch_report_figures(client) == expected_figures, operation.__name__
        if simulation.random.random() < 0.7:
            await refresh_totals(branch)
        server.set_time(server.now + timedelta(hours=1))

    statuses = {order.status for order in await fetch_branch_rows(branch, Order)}
    assert statuses >= {"void", "refunded"}, "SEED misses an operation"
