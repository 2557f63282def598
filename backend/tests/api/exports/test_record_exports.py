from datetime import time

import pytest

from app.rules.appointment_status import AppointmentSource, AppointmentStatus
from app.rules.languages import Language
from app.rules.orders import OrderKind, OrderStatus, Tender
from app.rules.permissions import ReportGroup
from app.rules.translation import CATALOGS
from app.schemas.payroll import SettlementStatus
from app.schemas.reports import RevenueItemKind
from tests.support.appointments import create_appointment
from tests.support.attendance import MARCH, create_paid_employee, create_punch, grant_leave
from tests.support.exports import export_rows, export_workbook, list_sheet_rows
from tests.support.organization import create_branch
from tests.support.reports import get_report
from tests.support.sales import (
    build_extra_line,
    check_out_visit,
    create_paid_order,
    create_program,
    void_order,
)
from tests.support.server import get_body, get_instant

EXPORTED_ENUMS = [
    AppointmentSource,
    AppointmentStatus,
    OrderKind,
    OrderStatus,
    RevenueItemKind,
    SettlementStatus,
    Tender,
]


async def test_order_time_is_the_branchs(server, client, branch):
    server.set_time(get_instant("07:30", "2027-03-03"))
    await create_paid_order(branch)

    [row] = await export_rows(client, "orders")

    assert row["Date"].isoformat() == "2027-03-03T07:30:00"


async def test_order_has_its_items_and_a_numeric_total(client, branch):
    visit = await create_appointment(branch)
    extra_lines = [build_extra_line("10.25", quantity=2)]
    order = get_body(
        await check_out_visit(client, visit, extra_lines=extra_lines, expected_total="1220.50")
    )

    [row] = await export_rows(client, "orders")

    assert (row["Items"], row["Total"]) == (f"{order['title']}, Towel × 2", 1220.5)


async def test_void_order_has_taken_no_money(client, branch):
    get_body(await void_order(client, (await create_paid_order(branch)).id))

    [row] = await export_rows(client, "orders")

    assert (row["Status"], row["Total"], row["Money taken"]) == ("Void", 4000, 0)


async def test_order_filter_applies(client, branch):
    await create_paid_order(branch)
    await create_paid_order(branch, product=await create_program(branch))

    rows = await export_rows(client, "orders", kind="program")

    assert [row["Items"] for row in rows] == ["10 sessions"]


async def test_order_of_another_branch_is_left_out(client, branch):
    await create_paid_order(await create_branch(branch))

    assert await export_rows(client, "orders") == []


async def test_attendance_day_has_local_punch_times_and_hours(client, branch, coach):
    await create_punch(branch, coach, "06:00")
    await create_punch(branch, coach, "07:30", kind="slot2")

    [row] = list_sheet_rows((await export_workbook(client, f"attendance/{MARCH}"))["By day"])

    assert (row["In 1"], row["Out 1"], row["Hours worked"]) == (time(6), time(7, 30), 1.5)


async def test_payroll_has_the_figures_of_the_payslip(client, branch):
    employee = await create_paid_employee(branch, name="Ivy")
    await grant_leave(branch, employee, "2027-03-29", "2027-04-02")

    rows = await export_rows(client, f"payroll/{MARCH}")

    [row] = [row for row in rows if row["Employee"] == "Ivy"]
    assert (row["Gross"], row["Deductions"], row["Net pay"]) == (36000, 3483.87, 32516.13)


async def test_revenue_report_covers_the_chosen_branches(client, branch):
    branches = [branch, await create_branch(branch)]
    for selling_branch in branches:
        await create_paid_order(selling_branch)
    branch_ids = [str(item.id) for item in branches]

    workbook = await export_workbook(client, "reports/revenue", month=MARCH, branch_ids=branch_ids)

    assert list_sheet_rows(workbook["By payment method"])[0] == {
        "Payment method": "Cash",
        "Revenue": 8000,
    }


@pytest.mark.parametrize("group", ReportGroup)
async def test_report_has_a_summary_and_a_sheet_for_each_breakdown(client, group):
    breakdown_count = sum(key.startswith("by_") for key in await get_report(client, group))

    workbook = await export_workbook(client, f"reports/{group}", month=MARCH)

    assert len(workbook.sheetnames) == breakdown_count + 1


@pytest.mark.parametrize("enum_class", EXPORTED_ENUMS)
def test_every_enum_member_has_a_label(enum_class):
    expected_keys = {f"exports.values.{member}" for member in enum_class}

    assert expected_keys <= CATALOGS[Language.ENGLISH].keys()
