from decimal import Decimal

import pytest
from sqlmodel import select

from app.models.orders import Order, Refund
from app.rules.orders import MONEY_TENDERS
from tests.support.appointments import create_appointment
from tests.support.reports import get_report, index_rows
from tests.support.sales import (
    build_extra_line,
    build_prepaid_payment,
    check_out_visit,
    create_balance,
    create_paid_order,
    create_program,
    refund_order,
    void_order,
)
from tests.support.server import get_body, get_instant

MARCH_START = get_instant("00:00", "2027-03-01")


@pytest.fixture
def pay_visit(server, branch, client, coach, customer, service):
    """Check out a visit of 1200 with `coach` at its start."""

    async def send_request(time, date, *args, **kwargs):
        server.set_time(get_instant(time, date))
        visit = await create_appointment(
            branch, time, date, staff=coach, customer=customer, service=service
        )
        return get_body(await check_out_visit(client, visit, *args, **kwargs))

    return send_request


@pytest.fixture
async def sales(server, branch, client, customer, pay_visit):
    """February takes 5200. March takes 4300 and refunds 200, around orders that count nothing."""
    february_order = await pay_visit("10:00", "2027-02-01")
    server.set_time(get_instant("23:59", "2027-02-28"))
    redemption = build_prepaid_payment(await create_balance(branch, customer))
    server.set_time(get_instant("00:01", "2027-03-01"))
    await create_paid_order(branch, customer, await create_program(branch))

    towel = {"extra_lines": [build_extra_line("100")], "expected_total": "1300"}
    await pay_visit("09:00", "2027-03-02", {"tender": "terminal"}, **towel)
    await pay_visit("10:00", "2027-03-02", redemption)
    refunded_redemption = await pay_visit("11:00", "2027-03-02", redemption)
    get_body(await refund_order(client, refunded_redemption["id"], "0", tender="ticket"))
    get_body(await void_order(client, (await pay_visit("13:00", "2027-03-02"))["id"]))
    await pay_visit("14:00", "2027-03-03", payment=None)
    get_body(await refund_order(client, february_order["id"], "200", tender="transfer"))


async def sum_march_orders(branch):
    orders = await branch.server.fetch_all(select(Order).where(Order.branch_id == branch.id))
    refunds = await branch.server.fetch_all(select(Refund).where(Refund.branch_id == branch.id))
    taken = sum(
        order.total
        for order in orders
        if order.tender in MONEY_TENDERS and not order.voided_at and order.paid_at >= MARCH_START
    )
    return taken - sum(refund.amount for refund in refunds if refund.created_at >= MARCH_START)


async def test_revenue_and_each_breakdown_equal_the_underlying_orders(branch, client, sales):
    report = await get_report(client, "revenue")

    breakdown_totals = {
        sum(Decimal(row["revenue"]) for row in report[name])
        for name in ("by_day", "by_tender", "by_item", "by_staff", "by_branch")
    }
    assert Decimal(report["revenue"]) == await sum_march_orders(branch) == 4100
    assert breakdown_totals == {4100}


async def test_payments_and_refunds_count_on_their_own_local_date(client, sales):
    report = await get_report(client, "revenue")

    assert index_rows(report["by_day"], "date", "revenue") == {
        "2027-03-01": "3000.00",
        "2027-03-02": "1300.00",
        "2027-03-03": "-200.00",
    }


async def test_refund_counts_against_the_tender_that_paid_it_back(client, sales):
    report = await get_report(client, "revenue")

    assert index_rows(report["by_tender"], "tender", "revenue") == {
        "cash": "3000.00",
        "terminal": "1300.00",
        "transfer": "-200.00",
    }


async def test_refund_is_spread_over_the_items_of_its_order(client, pay_visit):
    order = await pay_visit(
        "09:00", "2027-03-02", extra_lines=[build_extra_line("600")], expected_total="1800"
    )
    get_body(await refund_order(client, order["id"], "100"))

    report = await get_report(client, "revenue")

    assert index_rows(report["by_item"], "kind", "revenue") == {
        "service": "1133.33",
        "other": "566.67",
    }


async def test_rounded_shares_of_a_refund_add_up(client, pay_visit):
    order = await pay_visit(
        "09:00", "2027-03-02", extra_lines=[build_extra_line("1200")], expected_total="2400"
    )
    get_body(await refund_order(client, order["id"], "0.01"))

    report = await get_report(client, "revenue")

    assert [row["revenue"] for row in report["by_item"]] == ["1200.00", "1199.99"]


@pytest.mark.parametrize("group", ["revenue", "performance", "appointments"])
async def test_month_in_progress_is_compared_with_the_same_days(client, pay_visit, group):
    for date in ("2027-02-02", "2027-02-03", "2027-03-01", "2027-03-02"):
        await pay_visit("10:00", date)

    assert (await get_report(client, group))["change_percent"] == 100


async def test_performance_shows_money_and_prepaid_apart(client, sales):
    [row] = (await get_report(client, "performance"))["by_staff"]

    assert (row["completed_count"], row["money"], row["prepaid"]) == (3, "1300.00", "1200.00")


async def test_refund_lowers_performance_in_the_month_of_its_appointment(client, sales):
    assert (await get_report(client, "performance", "2027-02"))["money"] == "1000.00"
