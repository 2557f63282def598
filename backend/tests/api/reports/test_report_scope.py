import pytest

from app.rules.default_roles import COACH_ROLE, MANAGER_ROLE
from app.rules.permissions import Module, ReportGroup
from app.rules.reports import REPORT_MODULES
from tests.support.appointments import create_appointment
from tests.support.customers import create_customer
from tests.support.organization import (
    assign_role,
    create_branch,
    create_brand,
    create_employee,
    disable_module,
)
from tests.support.reports import get_report, index_rows, request_report
from tests.support.sales import create_paid_order, create_program, refund_order
from tests.support.server import get_body, get_error_code, get_instant


@pytest.fixture
async def manager(branch):
    return await create_employee(branch, MANAGER_ROLE.permissions, ReportGroup)


@pytest.fixture
async def reporting_coach(branch):
    return await create_employee(branch, COACH_ROLE.permissions, ReportGroup, name="Own")


async def test_each_branch_counts_in_its_own_time_zone(server, branch, client):
    new_york = await create_branch(branch, name="New York", timezone="America/New_York")
    server.set_time(get_instant("00:01", "2027-03-01"))
    for selling_branch in (branch, new_york):
        await create_paid_order(selling_branch)

    february, march = [
        await get_report(client, "revenue", month, [branch, new_york])
        for month in ("2027-02", "2027-03")
    ]

    assert index_rows(february["by_branch"], "name", "revenue") == {"New York": "4000.00"}
    assert index_rows(march["by_branch"], "name", "revenue") == {"Central": "4000.00"}


@pytest.mark.parametrize("group", ["revenue", "performance"])
async def test_different_currencies_are_never_added(server, branch, client, group):
    dollar_branch = await create_brand(branch)
    await server.update_row(dollar_branch.brand, currency="USD")

    response = await request_report(client, group, branches=[branch, dollar_branch])

    assert get_error_code(response) == "mixed_currencies"


async def test_report_group_is_required_at_every_branch(branch, manager):
    other_branch = await create_branch(branch)
    await assign_role(other_branch, manager)

    response = await request_report(manager.client, "revenue", branches=[branch, other_branch])

    assert get_error_code(response) == "permission_denied"


async def test_branch_without_a_role_is_not_found(branch, manager):
    response = await request_report(
        manager.client, "revenue", branches=[await create_branch(branch)]
    )

    assert get_error_code(response) == "not_found"


async def test_reports_module_is_required_at_every_branch(branch, client):
    other_branch = await create_branch(branch)
    await disable_module(other_branch, Module.REPORTS)

    response = await request_report(client, "revenue", branches=[branch, other_branch])

    assert get_error_code(response) == "module_disabled"


@pytest.mark.parametrize("group", ReportGroup)
async def test_report_needs_the_module_of_its_records(branch, client, group):
    await disable_module(branch, REPORT_MODULES[group])

    assert get_error_code(await request_report(client, group)) == "module_disabled"


@pytest.mark.parametrize("group", ["appointments", "performance"])
async def test_coach_counts_only_their_own_appointments(branch, coach, reporting_coach, group):
    for staff in (coach, reporting_coach):
        await create_appointment(branch, staff=staff)

    report = await get_report(reporting_coach.client, group)

    assert [row["name"] for row in report["by_staff"]] == ["Own"]


async def test_coach_counts_only_the_revenue_of_their_own_customers(branch, reporting_coach):
    own_customer = await create_customer(branch, coach_id=reporting_coach.id)
    await create_paid_order(branch, own_customer, await create_program(branch))
    await create_paid_order(branch)

    assert (await get_report(reporting_coach.client, "revenue"))["revenue"] == "3000.00"


async def test_each_branch_applies_the_callers_access_there(branch, reporting_coach):
    managed_branch = await create_branch(branch)
    await assign_role(managed_branch, reporting_coach, MANAGER_ROLE.permissions, ReportGroup)
    branches = [branch, managed_branch]
    for appointment_branch in branches:
        await create_appointment(appointment_branch)

    report = await get_report(reporting_coach.client, "appointments", branches=branches)

    assert index_rows(report["by_branch"], "id", "appointment_count") == {str(managed_branch.id): 1}


async def test_coach_does_not_count_the_refund_of_another_customer(branch, client, reporting_coach):
    order = await create_paid_order(branch)
    get_body(await refund_order(client, order.id, "500"))

    assert (await get_report(reporting_coach.client, "revenue"))["refunded"] == "0.00"
