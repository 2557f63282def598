from datetime import date

import pytest

from tests.support.attendance import (
    APRIL,
    create_leave_type,
    create_paid_employee,
    create_pay_terms,
    decide_request,
    get_pay,
    grant_leave,
    lock_month,
    request_leave,
    request_overtime,
    save_salary,
    send_punch,
)
from tests.support.server import get_body


@pytest.mark.parametrize(
    ("month", "day_count", "net"), [("2027-03", 3, "32516.13"), ("2027-04", 2, "33600.00")]
)
async def test_unpaid_leave_is_split_between_months(branch, employee, month, day_count, net):
    await grant_leave(branch, employee, "2027-03-29", "2027-04-02")

    pay = await get_pay(employee, month)

    assert (pay["leave_day_count"], pay["net"]) == (day_count, net)


async def test_leave_counts_working_weekdays_only(branch, coach):
    await create_pay_terms(branch, coach, working_weekdays=[1, 2, 3, 4, 5])
    await grant_leave(branch, coach, "2027-03-05", "2027-03-08")

    pay = await get_pay(coach)

    assert (pay["leave_day_count"], pay["deductions"]) == (2, "3130.43")


async def test_part_of_a_half_paid_day_deducts_its_share(branch, employee):
    await grant_leave(branch, employee, "2027-04-02", hours=(9, 11), paid_percent=50)

    pay = await get_pay(employee, APRIL)

    assert (pay["leave_day_count"], pay["deductions"]) == (0.25, "150.00")


async def test_parts_of_one_day_count_as_one_day_at_most(branch, employee):
    await grant_leave(branch, employee, hours=(6, 12))
    await grant_leave(branch, employee, hours=(12, 18))

    assert (await get_pay(employee))["leave_day_count"] == 1


async def test_deduction_lines_add_up_to_the_rounded_total(branch, employee):
    await grant_leave(branch, employee, "2027-03-02", paid_percent=50)
    await grant_leave(branch, employee, "2027-03-03", paid_percent=50)

    pay = await get_pay(employee)

    assert [line["amount"] for line in pay["deduction_lines"]] == ["580.65", "580.64"]
    assert pay["deductions"] == "1161.29"


async def test_days_before_the_hire_date_are_unpaid(branch):
    pay = await get_pay(await create_paid_employee(branch, hire_date=date(2027, 3, 17)))

    assert (pay["deduction_lines"][0]["kind"], pay["net"]) == ("before_hire_date", "17419.35")


async def test_days_after_the_last_day_are_unpaid(branch):
    pay = await get_pay(await create_paid_employee(branch, last_day=date(2027, 4, 20)), APRIL)

    assert (pay["deduction_lines"][0]["kind"], pay["net"]) == ("after_last_day", "24000.00")


async def test_month_before_the_hire_date_has_no_settlement(branch, client):
    new_hire = await create_paid_employee(branch, hire_date=date(2027, 3, 17))

    await lock_month(client, "2027-02")

    rows = get_body(await client.get("/settlements/2027-02"))["employees"]
    assert [row["employee_name"] for row in rows] == ["Owner"]
    assert await get_pay(new_hire, "2027-02") is None


async def test_pending_leave_does_not_change_pay(branch, employee):
    get_body(await request_leave(employee.client, await create_leave_type(branch)))

    assert (await get_pay(employee))["net"] == "36000.00"


async def test_rejected_leave_does_not_change_pay(branch, client, employee):
    request = get_body(await request_leave(employee.client, await create_leave_type(branch)))
    get_body(await decide_request(client, request, "rejected"))

    assert (await get_pay(employee))["net"] == "36000.00"


async def test_fully_paid_leave_does_not_change_pay(branch, employee):
    await grant_leave(branch, employee, paid_percent=100)

    assert (await get_pay(employee))["net"] == "36000.00"


async def test_pending_overtime_does_not_change_pay(employee):
    get_body(await request_overtime(employee.client))

    assert (await get_pay(employee))["net"] == "36000.00"


async def test_overtime_is_paid_as_approved_not_as_punched(client, employee):
    await send_punch(employee.client, "ot_start", "18:00")
    await send_punch(employee.client, "ot_end", "21:00")
    await decide_request(client, get_body(await request_overtime(employee.client, minutes=90)))

    pay = await get_pay(employee)

    assert (pay["gross"], pay["punched_overtime_minutes"]) == ("36300.00", 180)


async def test_overtime_after_the_last_day_is_unpaid(server, client, employee):
    await decide_request(client, get_body(await request_overtime(employee.client)))

    await server.update_row(employee.employee, last_day=date(2027, 3, 1))

    assert (await get_pay(employee))["overtime_pay"] == "0.00"


async def test_raise_applies_from_its_month(client, employee):
    get_body(await save_salary(client, employee, APRIL, "40000"))

    await lock_month(client)

    assert (await get_pay(employee))["net"] == "36000.00"
    assert (await get_pay(employee, APRIL))["net"] == "40000.00"
