"""A report follows each write at once, whenever the job stored its totals."""

from datetime import date

import pytest
from sqlmodel import delete, update

from app.models.appointments import Appointment
from app.models.attendance import Punch
from app.models.stored_totals import BranchInvalidation, EmployeeInvalidation
from app.rules.default_roles import COACH_ROLE
from app.rules.permissions import ReportGroup
from app.services.reports.branch_totals import refresh_branch
from tests.support.appointments import create_appointment
from tests.support.attendance import create_pay_terms, create_punch, grant_leave
from tests.support.organization import create_branch, create_employee
from tests.support.reports import get_report, index_rows, refresh_totals
from tests.support.sales import create_paid_order, refund_order
from tests.support.server import get_body, get_instant


async def get_counts_by_day(client, month="2027-03"):
    report = await get_report(client, "appointments", month)
    return index_rows(report["by_day"], "date", "appointment_count")


async def get_attendance_figure(client, name, month="2027-03"):
    return (await get_report(client, "attendance", month))[name]


async def execute_statement(server, statement):
    async with server.begin_transaction() as session:
        await session.exec(statement)


@pytest.fixture
async def appointment(branch):
    return await create_appointment(branch, "07:00", "2027-03-02")


@pytest.fixture
async def closing_punch(branch, coach):
    """Ends a shift of 60 minutes."""
    await create_punch(branch, coach, "09:00", "2027-03-01", "slot1")
    return await create_punch(branch, coach, "10:00", "2027-03-01", "slot2")


async def test_report_reads_the_stored_totals_of_a_branch(server, branch, client, appointment):
    await refresh_totals(branch)

    await server.update_row(appointment, status="cancelled")
    await execute_statement(
        server, delete(BranchInvalidation).where(BranchInvalidation.branch_id == branch.id)
    )

    assert await get_counts_by_day(client) == {"2027-03-02": 1}


async def test_report_reads_the_stored_totals_of_an_employee(
    server, branch, client, coach, closing_punch
):
    await refresh_totals(branch)

    await execute_statement(server, delete(Punch).where(Punch.id == closing_punch.id))
    await execute_statement(
        server, delete(EmployeeInvalidation).where(EmployeeInvalidation.employee_id == coach.id)
    )

    assert await get_attendance_figure(client, "worked_minutes") == 60


async def test_deleted_appointment_stops_counting(server, branch, client, appointment):
    await refresh_totals(branch)

    await execute_statement(server, delete(Appointment).where(Appointment.id == appointment.id))

    assert await get_counts_by_day(client) == {}


async def test_write_that_commits_after_a_refresh_counts(server, branch, client, appointment):
    async with server.begin_transaction() as session:
        await session.exec(
            update(Appointment).where(Appointment.id == appointment.id).values(status="cancelled")
        )
        await refresh_totals(branch)

    assert await get_counts_by_day(client) == {}


async def test_write_that_commits_during_a_refresh_counts(server, branch, client, appointment):
    async with server.begin_transaction() as session:
        await refresh_branch(session, branch.id)
        await server.update_row(appointment, status="cancelled")

    assert await get_counts_by_day(client) == {}


async def test_simultaneous_refresh_skips_the_branch(server, branch, client, appointment):
    async with server.begin_transaction() as session:
        await refresh_branch(session, branch.id)
        await create_appointment(branch)
        await refresh_totals(branch)

    assert await get_counts_by_day(client) == {"2027-03-02": 2}


async def test_first_hour_of_a_day_with_two_midnights_counts(branch):
    havana = await create_branch(branch, timezone="America/Havana")
    await create_appointment(havana, "00:30", "2026-11-01")

    assert await get_counts_by_day(havana.owner.client, "2026-11") == {"2026-11-01": 1}


@pytest.mark.parametrize("group", ["revenue", "appointments", "performance"])
async def test_coach_gets_none_of_the_branch_totals(branch, appointment, group):
    coach = await create_employee(branch, COACH_ROLE.permissions, ReportGroup)
    await create_paid_order(branch)

    await refresh_totals(branch)

    assert (await get_report(coach.client, group))["by_staff"] == []


async def test_refund_counts_in_a_month_after_that_of_its_order(server, branch, client):
    server.set_time(get_instant("10:00", "2027-02-27"))
    order = await create_paid_order(branch)
    server.set_time(get_instant("10:00", "2027-03-02"))
    await refresh_totals(branch)

    get_body(await refund_order(client, order.id, "500"))

    assert (await get_report(client, "revenue"))["revenue"] == "-500.00"


async def test_later_refund_follows_the_new_staff_member_of_its_order(
    server, branch, client, coach
):
    server.set_time(get_instant("10:00", "2027-02-27"))
    order = await create_paid_order(branch)
    server.set_time(get_instant("10:00", "2027-03-02"))
    get_body(await refund_order(client, order.id, "500"))
    await refresh_totals(branch)

    await server.update_row(order, staff_id=coach.id)

    report = await get_report(client, "revenue")
    assert index_rows(report["by_staff"], "id", "revenue") == {str(coach.id): "-500.00"}


async def test_corrected_punch_counts(server, branch, client, closing_punch):
    await refresh_totals(branch)

    await server.update_row(closing_punch, punched_at=get_instant("11:00", "2027-03-01"))

    assert await get_attendance_figure(client, "worked_minutes") == 120


async def test_leave_counts_in_each_of_its_months(server, branch, client, coach):
    server.set_time(get_instant("08:00", "2027-04-02"))
    await refresh_totals(branch)

    await grant_leave(branch, coach, "2027-03-31", "2027-04-01")

    assert await get_attendance_figure(client, "leave_day_count", "2027-03") == 1
    assert await get_attendance_figure(client, "leave_day_count", "2027-04") == 1


async def test_new_pay_terms_make_a_past_day_an_absence(branch, client, coach):
    await refresh_totals(branch)

    await create_pay_terms(branch, coach)

    assert await get_attendance_figure(client, "absent_day_count") == 1


async def test_later_hire_date_removes_an_absence(server, branch, client, coach):
    await create_pay_terms(branch, coach)
    await refresh_totals(branch)

    await server.update_row(coach.employee, hire_date=date(2027, 3, 2))

    assert await get_attendance_figure(client, "absent_day_count") == 0


async def test_earlier_time_zone_removes_an_absence(server, branch, client, coach):
    await create_pay_terms(branch, coach)
    await refresh_totals(branch)

    await server.update_row(branch.row, timezone="America/New_York")

    assert await get_attendance_figure(client, "absent_day_count") == 0


async def test_day_without_punches_becomes_an_absence_at_midnight(server, branch, client, coach):
    await create_pay_terms(branch, coach)
    await refresh_totals(branch)

    server.set_time(get_instant("00:00", "2027-03-03"))

    assert await get_attendance_figure(client, "absent_day_count") == 2


async def test_open_night_shift_becomes_unpaired_after_16_hours(server, branch, client, coach):
    await create_punch(branch, coach, "22:00", "2027-03-01")
    await refresh_totals(branch)

    server.set_time(get_instant("14:01", "2027-03-02"))

    assert await get_attendance_figure(client, "unpaired_day_count") == 1
