"""An import leaves out the customers whom the brand has deleted."""

import pytest
from sqlmodel import select

from app.models.customers import Customer, CustomerTombstone
from tests.support.customers import create_customer, delete_customer, list_customer_names
from tests.support.imports import encode_csv, import_file
from tests.support.organization import create_brand
from tests.support.sales import list_balances

HEADER = "name,phone,email"
DETAILS = {"phone": "+886900123403", "email": "mei@example.com"}
BALANCE_FILE = encode_csv("name,phone,sessions left", "Mei Lin,0900123403,7")


async def create_deleted_customer(branch):
    await delete_customer(branch.owner.client, await create_customer(branch, "Mei Lin", **DETAILS))


async def import_balance_holder(branch):
    await import_file(branch.owner.client, BALANCE_FILE)
    statement = select(Customer).where(Customer.brand_id == branch.brand.id)
    [customer] = await branch.server.fetch_all(statement)
    return customer


async def list_digests(branch):
    is_of_brand = CustomerTombstone.brand_id == branch.brand.id
    return set(await branch.server.fetch_all(select(CustomerTombstone.digest).where(is_of_brand)))


@pytest.mark.parametrize("row", ["Mei Lin,0900123403,", "LIN MEI,,mei@example.com", "Mei Lin,,"])
async def test_row_of_a_deleted_customer_is_left_out_and_counted(row, branch, client):
    await create_deleted_customer(branch)

    summary = await import_file(client, encode_csv(HEADER, row))

    assert summary["deleted_customer_count"] == 1
    assert await list_customer_names(client) == []


@pytest.mark.parametrize("row", ["Mei Lin,0900123999,", "Sam Lin,0900123403,mei@example.com"])
async def test_namesake_or_relative_of_a_deleted_customer_is_added(row, branch, client):
    await create_deleted_customer(branch)

    summary = await import_file(client, encode_csv(HEADER, row))

    assert summary["new_customer_count"] == 1


async def test_sessions_of_a_deleted_customer_are_not_added_again(branch, client):
    await delete_customer(client, await import_balance_holder(branch))

    await import_file(client, BALANCE_FILE)

    assert await list_balances(client) == []


async def test_balance_holder_who_was_edited_before_the_deletion_is_left_out(
    server, branch, client
):
    customer = await import_balance_holder(branch)
    await server.update_row(customer, phone="+886900123999")
    await delete_customer(client, customer)

    await import_file(client, BALANCE_FILE)

    assert await list_customer_names(client) == []


async def test_customer_who_was_added_again_manually_gets_their_sessions(branch, client):
    await create_deleted_customer(branch)
    customer = await create_customer(branch, "Mei Lin", **DETAILS)

    await import_file(client, BALANCE_FILE)

    assert [item["customer_id"] for item in await list_balances(client)] == [str(customer.id)]


async def test_deleting_the_same_person_twice_adds_no_digest(branch):
    await create_deleted_customer(branch)
    digests = await list_digests(branch)

    await create_deleted_customer(branch)

    assert await list_digests(branch) == digests


async def test_deletion_in_another_brand_leaves_nobody_out(branch, client):
    await create_deleted_customer(await create_brand(branch))

    assert (await import_file(client, BALANCE_FILE))["new_customer_count"] == 1


async def test_digests_do_not_link_a_person_across_brands(branch):
    other_brand = await create_brand(branch)

    await create_deleted_customer(branch)
    await create_deleted_customer(other_brand)

    assert (await list_digests(branch)).isdisjoint(await list_digests(other_brand))
