from app.rules.permissions import Module, Permission, ReportGroup
from tests.support.exports import export_workbook, list_sheet_rows
from tests.support.organization import create_branch, create_brand, create_employee, disable_module
from tests.support.sales import create_balance, list_balances
from tests.support.sales_operations import (
    adjust_balance,
    create_program_balance,
    create_suspended_program,
)
from tests.support.server import get_body, get_instant


async def get_report(client):
    return get_body(await client.get("/reports/prepaid"))


async def get_outstanding_value(client):
    return (await get_report(client))["outstanding_value"]


async def test_value_is_the_unused_share_of_the_price(branch, client):
    get_body(await adjust_balance(client, await create_program_balance(branch), -3))

    assert await get_outstanding_value(client) == "2100.00"


async def test_each_of_two_equal_balances_counts(branch, client):
    await create_program_balance(branch)
    await create_program_balance(branch)

    [row] = (await get_report(client))["by_product"]

    assert (row["balance_count"], row["outstanding_value"]) == (2, "6000.00")


async def test_suspended_program_is_outstanding(branch, client):
    await create_suspended_program(branch)

    assert await get_outstanding_value(client) == "3000.00"


async def test_expired_balance_is_not_outstanding(server, branch, client):
    await create_program_balance(branch)

    server.set_time(get_instant("00:00", "2027-04-02"))

    assert await get_outstanding_value(client) == "0.00"


async def test_report_covers_the_brand_and_no_other(branch, client):
    await create_program_balance(await create_branch(branch))
    await create_program_balance(await create_brand(branch))

    assert await get_outstanding_value(client) == "3000.00"


async def test_kind_of_a_disabled_module_is_left_out(branch, client):
    await create_program_balance(branch)
    await create_balance(branch)

    await disable_module(branch, Module.PROGRAMS)

    assert [row["kind"] for row in (await get_report(client))["by_product"]] == ["ticket"]


async def test_report_counts_only_own_customers(branch):
    await create_program_balance(branch)
    coach = await create_employee(branch, [Permission.CUSTOMERS_OWN], [ReportGroup.REVENUE])

    assert await get_outstanding_value(coach.client) == "0.00"


async def test_low_balances_exclude_an_unused_small_one(branch, client):
    await create_program_balance(branch, use_count=2)
    low_balance = await create_program_balance(branch)
    get_body(await adjust_balance(client, low_balance, -8))

    assert (await get_report(client))["low_count"] == 1
    assert [row["id"] for row in await list_balances(client, is_low=True)] == [str(low_balance.id)]


async def test_expiring_count_reaches_14_days_ahead(branch, client):
    await create_program_balance(branch, validity_days=14)
    await create_program_balance(branch, validity_days=15)

    assert (await get_report(client))["expiring_count"] == 1


async def test_export_lists_each_balance_with_its_value(branch, client):
    get_body(await adjust_balance(client, await create_program_balance(branch), -8))

    [row] = list_sheet_rows((await export_workbook(client, "prepaid"))["Balances"])

    assert (row["Customer"], row["Value not used yet"]) == ("Hana Sato", 600)
    assert (row["Nearly used up"], row["Expiring soon"]) == ("Yes", "No")
