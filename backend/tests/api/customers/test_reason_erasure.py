"""Deleting a customer erases the reasons typed about their sales, and nothing else of those."""

from uuid import uuid4

import pytest
from sqlalchemy.exc import DBAPIError
from sqlmodel import delete, update

from app.models.audit import AuditEntry
from app.models.balances import LedgerEntry
from app.models.invoices import Invoice
from app.models.orders import Refund
from app.rules.audit import AuditAction
from tests.support.customers import create_customer, delete_customer, find_tables_with_text
from tests.support.sales import (
    create_balance,
    create_paid_order,
    create_program,
    get_order,
    list_audit_details,
    refund_order,
    sell_product,
)
from tests.support.sales_operations import adjust_balance, merge_customers
from tests.support.server import get_body

TABLES_WITH_REASONS = {"orders", "invoices", "refunds", "ledger_entries", "audit_entries"}
ERASURES = {
    Invoice: {"void_reason": ""},
    Refund: {"reason": ""},
    LedgerEntry: {"note": None},
    AuditEntry: {"details": AuditEntry.details.delete_path(["reason"])},
}
FACT_CHANGES = {
    Invoice: {"total": 1},
    Refund: {"amount": 1},
    LedgerEntry: {"use_change": 99},
    AuditEntry: {"details": {}},
}


@pytest.fixture
def reason():
    return uuid4().hex


@pytest.fixture
async def refunded_order_id(server, branch, client, customer, reason):
    """`customer` has `reason` in each of `TABLES_WITH_REASONS`."""
    voided_order = await create_paid_order(branch, customer)
    get_body(await client.post(f"/orders/{voided_order.id}/void", json={"reason": reason}))
    balance = await create_balance(branch, customer)
    get_body(await adjust_balance(client, balance, 1, reason=reason))
    get_body(await refund_order(client, balance.order_id, "100", reason=reason))
    return balance.order_id


async def assert_refused(branch, statement):
    with pytest.raises(DBAPIError, match="append-only"):
        async with branch.server.begin_transaction() as session:
            await session.exec(statement.where(statement.table.c.branch_id == branch.id))


async def test_no_reason_remains_in_any_table(server, client, customer, reason, refunded_order_id):
    await delete_customer(client, customer)

    assert await find_tables_with_text(server, reason) == set()


async def test_reasons_of_another_customer_remain(
    server, branch, client, reason, refunded_order_id
):
    other_customer = await create_customer(branch)
    await create_paid_order(branch, other_customer)

    await delete_customer(client, other_customer)

    assert await find_tables_with_text(server, reason) == TABLES_WITH_REASONS


async def test_reasons_of_a_merged_duplicate_are_erased(
    server, branch, client, customer, reason, refunded_order_id
):
    kept_customer = await create_customer(branch)
    get_body(await merge_customers(client, kept_customer, customer))

    await delete_customer(client, kept_customer)

    assert await find_tables_with_text(server, reason) == set()


async def test_reason_of_an_unpaid_order_is_erased(server, branch, client, customer, reason):
    order = get_body(await sell_product(client, customer, await create_program(branch), None))
    get_body(await client.post(f"/orders/{order['id']}/void", json={"reason": reason}))

    await delete_customer(client, customer)

    assert await find_tables_with_text(server, reason) == set()


async def test_refund_keeps_its_other_values(client, customer, refunded_order_id):
    [refund] = (await get_order(client, refunded_order_id))["refunds"]

    await delete_customer(client, customer)

    assert (await get_order(client, refunded_order_id))["refunds"] == [refund | {"reason": ""}]


async def test_audit_entry_keeps_its_other_details(branch, client, customer, refunded_order_id):
    [details] = await list_audit_details(branch, AuditAction.ORDER_REFUNDED)
    del details["reason"]

    await delete_customer(client, customer)

    assert await list_audit_details(branch, AuditAction.ORDER_REFUNDED) == [details]


@pytest.mark.parametrize("model", ERASURES)
async def test_database_refuses_an_erasure_for_a_current_customer(model, branch, refunded_order_id):
    await assert_refused(branch, update(model).values(ERASURES[model]))


@pytest.mark.parametrize("model", ERASURES)
async def test_database_refuses_any_other_edit_after_a_deletion(
    model, branch, client, customer, refunded_order_id
):
    await delete_customer(client, customer)

    await assert_refused(branch, update(model).values(ERASURES[model] | FACT_CHANGES[model]))


@pytest.mark.parametrize("model", ERASURES)
async def test_database_refuses_to_delete_the_records_of_a_deleted_customer(
    model, branch, client, customer, refunded_order_id
):
    await delete_customer(client, customer)

    await assert_refused(branch, delete(model))
