from datetime import date

from sqlmodel import select

from app.jobs.month_summaries import refresh_month_summaries
from app.models.organization import Employee
from app.models.payroll import CachedMonthSummary
from app.services.attendance.summaries import cache_month_summaries
from tests.support.attendance import (
    MARCH,
    create_pay_terms,
    create_punch,
    lock_month,
    record_slots,
    save_salary,
)
from tests.support.organization import create_employee
from tests.support.server import get_body, get_instant


async def cache_summary(server, employee):
    async with server.begin_transaction() as session:
        await cache_month_summaries(session, [employee.id], MARCH, server.now)


async def get_review_row(client, employee):
    rows = get_body(await client.get(f"/settlements/{MARCH}"))["employees"]
    return next(row for row in rows if row["employee_id"] == str(employee.id))


async def list_cached_months(server, employee):
    is_own = CachedMonthSummary.employee_id == employee.id
    return sorted(await server.fetch_all(select(CachedMonthSummary.month).where(is_own)))


async def test_review_reads_a_cached_summary_instead_of_punches(server, branch, client, employee):
    expected_row = await get_review_row(client, employee)
    await cache_summary(server, employee)

    # A direct insert bypasses `edit_period`, so the summary stays.
    await create_punch(branch, employee)

    assert await get_review_row(client, employee) == expected_row


async def test_punch_invalidates_the_summary(server, client, employee):
    await cache_summary(server, employee)

    await record_slots(employee.client, "09:00", "12:00")

    assert (await get_review_row(client, employee))["totals"]["worked_minutes"] == 180


async def test_pay_terms_of_an_earlier_month_invalidate_the_summary(server, client, employee):
    await cache_summary(server, employee)

    get_body(await save_salary(client, employee, "2027-01", "40000"))

    assert (await get_review_row(client, employee))["net"] == "40000.00"


async def test_summary_expires_at_local_midnight(server, client, employee):
    server.set_time(get_instant("23:59", "2027-03-01"))
    await cache_summary(server, employee)

    server.set_time(get_instant("00:00", "2027-03-02"))

    assert (await get_review_row(client, employee))["totals"]["absent_day_count"] == 1


async def test_summary_expires_when_an_open_punch_becomes_unpaired(
    server, branch, client, employee
):
    await create_punch(branch, employee, "22:00", "2027-03-01")
    server.set_time(get_instant("13:59", "2027-03-02"))
    await cache_summary(server, employee)

    server.set_time(get_instant("14:01", "2027-03-02"))

    assert (await get_review_row(client, employee))["totals"]["unpaired_day_count"] == 1


async def test_new_timezone_invalidates_the_summary(server, branch, client, employee):
    server.set_time(get_instant("01:00", "2027-03-02"))
    await cache_summary(server, employee)

    await server.update_row(branch.row, timezone="Europe/London")

    assert (await get_review_row(client, employee))["totals"]["absent_day_count"] == 0


async def test_new_currency_invalidates_the_summary(server, branch, client, coach):
    await cache_summary(server, coach)

    await server.update_row(branch.brand, currency="USD")

    assert (await get_review_row(client, coach))["currency"] == "USD"


async def test_locked_pay_overrides_the_summary(server, branch, client, employee):
    await lock_month(client)
    await create_pay_terms(branch, employee, first_month=MARCH, monthly_salary=50000)
    await cache_summary(server, employee)

    assert (await get_review_row(client, employee))["net"] == "36000.00"


async def test_employee_whom_a_write_has_locked_is_not_cached(server, employee):
    async with server.begin_transaction() as session:
        await session.get_one(Employee, employee.id, with_for_update={"key_share": True})

        await cache_summary(server, employee)

    assert await list_cached_months(server, employee) == []


async def test_job_caches_the_current_and_the_previous_month(server, branch):
    # A year in which no other test has an employee.
    employee = await create_employee(branch, hire_date=date(1990, 1, 1))
    server.set_time(get_instant("10:00", "1990-06-15"))

    await refresh_month_summaries(server.runtime)

    assert await list_cached_months(server, employee) == ["1990-05", "1990-06"]


async def test_expired_summary_is_replaced(server, employee):
    await cache_summary(server, employee)
    server.set_time(get_instant("10:00", "2027-04-06"))

    await cache_summary(server, employee)

    is_own = CachedMonthSummary.employee_id == employee.id
    [summary] = await server.fetch_all(select(CachedMonthSummary).where(is_own))
    assert summary.expires_at == get_instant("00:00", "2027-04-07")
