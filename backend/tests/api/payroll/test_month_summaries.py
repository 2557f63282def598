from datetime import date

import pytest
from sqlmodel import delete, select, update

from app.models.payroll import PayTerms
from app.models.stored_totals import EmployeeInvalidation, EmployeeTotals
from app.services.attendance.employee_totals import refresh_employees
from tests.support.attendance import (
    MARCH,
    create_pay_terms,
    create_punch,
    grant_leave,
    lock_month,
    record_slots,
    save_salary,
)
from tests.support.server import get_body, get_instant

# 36,000 less one of the employee's 31 working days in March.
NET_WITH_ONE_UNPAID_DAY = "34838.71"


async def store_summary(server, employee):
    async with server.begin_transaction() as session:
        await refresh_employees(session, [employee.id], server.now)


async def get_review_row(client, employee):
    rows = get_body(await client.get(f"/settlements/{MARCH}"))["employees"]
    return next(row for row in rows if row["employee_id"] == str(employee.id))


async def test_review_reads_a_stored_summary_instead_of_punches(server, branch, client, employee):
    expected_row = await get_review_row(client, employee)
    await store_summary(server, employee)
    await create_punch(branch, employee)

    async with server.begin_transaction() as session:
        is_own = EmployeeInvalidation.employee_id == employee.id
        await session.exec(delete(EmployeeInvalidation).where(is_own))

    assert await get_review_row(client, employee) == expected_row


async def test_punch_invalidates_the_summary(server, client, employee):
    await store_summary(server, employee)

    await record_slots(employee.client, "09:00", "12:00")

    assert (await get_review_row(client, employee))["totals"]["worked_minutes"] == 180


async def test_pay_terms_of_an_earlier_month_invalidate_the_summary(server, client, employee):
    await store_summary(server, employee)

    get_body(await save_salary(client, employee, "2027-01", "40000"))

    assert (await get_review_row(client, employee))["net"] == "40000.00"


async def test_summary_expires_at_local_midnight(server, client, employee):
    server.set_time(get_instant("23:59", "2027-03-01"))
    await store_summary(server, employee)

    server.set_time(get_instant("00:00", "2027-03-02"))

    assert (await get_review_row(client, employee))["totals"]["absent_day_count"] == 1


async def test_summary_expires_when_an_open_punch_becomes_unpaired(
    server, branch, client, employee
):
    await create_punch(branch, employee, "22:00", "2027-03-01")
    server.set_time(get_instant("13:59", "2027-03-02"))
    await store_summary(server, employee)

    server.set_time(get_instant("14:01", "2027-03-02"))

    assert (await get_review_row(client, employee))["totals"]["unpaired_day_count"] == 1


async def test_new_timezone_invalidates_the_summary(server, branch, client, employee):
    server.set_time(get_instant("01:00", "2027-03-02"))
    await store_summary(server, employee)

    await server.update_row(branch.row, timezone="Europe/London")

    assert (await get_review_row(client, employee))["totals"]["absent_day_count"] == 0


async def test_new_currency_invalidates_the_summary(server, branch, client, coach):
    await store_summary(server, coach)

    await server.update_row(branch.brand, currency="USD")

    assert (await get_review_row(client, coach))["currency"] == "USD"


async def test_locked_pay_overrides_the_summary(server, branch, client, employee):
    await lock_month(client)
    await create_pay_terms(branch, employee, first_month=MARCH, monthly_salary=50000)
    await store_summary(server, employee)

    assert (await get_review_row(client, employee))["net"] == "36000.00"


async def test_salary_that_commits_during_a_refresh_counts(server, client, employee):
    async with server.begin_transaction() as session:
        is_own = PayTerms.employee_id == employee.id
        await session.exec(update(PayTerms).where(is_own).values(monthly_salary=40000))
        await store_summary(server, employee)

    assert (await get_review_row(client, employee))["net"] == "40000.00"


@pytest.mark.parametrize(
    "changes",
    [
        {"hire_date": date(2027, 3, 2)},
        {"last_day": date(2027, 3, 30)},
        {"employment_gaps": [{"last_day": "2027-03-01", "rehire_date": "2027-03-03"}]},
    ],
)
async def test_day_outside_the_employment_lowers_the_estimate(server, client, employee, changes):
    await store_summary(server, employee)

    await server.update_row(employee.employee, **changes)

    assert (await get_review_row(client, employee))["net"] == NET_WITH_ONE_UNPAID_DAY


async def test_unpaid_leave_lowers_the_estimate(server, branch, client, employee):
    await store_summary(server, employee)

    await grant_leave(branch, employee, paid_percent=0)

    assert (await get_review_row(client, employee))["net"] == NET_WITH_ONE_UNPAID_DAY


async def test_new_name_invalidates_no_summary(server, employee):
    await store_summary(server, employee)

    await server.update_row(employee.employee, name="Mei Lin")

    is_own = EmployeeInvalidation.employee_id == employee.id
    assert await server.fetch_all(select(EmployeeInvalidation).where(is_own)) == []


async def test_refresh_stores_the_current_month_and_the_13_before_it(server, employee):
    await store_summary(server, employee)

    is_own = EmployeeTotals.employee_id == employee.id
    months = await server.fetch_all(select(EmployeeTotals.month).where(is_own))
    assert (len(months), max(months)) == (14, f"{server.now:%Y-%m}")


async def test_expired_summary_is_replaced(server, employee):
    await store_summary(server, employee)
    server.set_time(get_instant("10:00", "2027-04-06"))

    await store_summary(server, employee)

    is_own = (EmployeeTotals.employee_id == employee.id) & (EmployeeTotals.month == MARCH)
    [summary] = await server.fetch_all(select(EmployeeTotals).where(is_own))
    assert summary.expires_at == get_instant("00:00", "2027-04-07")
