"""Requests for program suspensions, balance adjustments, merges and cash reconciliations."""

from uuid import uuid4

from tests.support.sales import create_balance, create_program
from tests.support.server import DEFAULT_DATE, get_body


async def create_program_balance(branch, customer=None, **product_values):
    """Sell 10 sessions for 3000, valid until 2027-04-01."""
    return await create_balance(branch, customer, await create_program(branch, **product_values))


def build_suspension_body(first_date=DEFAULT_DATE, last_date="2027-03-11", **overrides):
    body = {"first_date": first_date, "last_date": last_date, "reason": "Travelling"}
    return body | {"idempotency_key": uuid4()} | overrides


async def suspend_program(client, balance, *dates, **overrides):
    body = build_suspension_body(*dates, **overrides)
    return await client.post(f"/balances/{balance.id}/suspension", json=body)


async def create_suspended_program(branch, customer=None):
    """Suspended for the 10 days from 2027-03-02 to 2027-03-11."""
    balance = await create_program_balance(branch, customer)
    get_body(await suspend_program(branch.owner.client, balance))
    return balance


async def adjust_balance(client, balance, use_change, **overrides):
    body = {"idempotency_key": uuid4(), "use_change": use_change, "reason": "Goodwill"}
    return await client.post(f"/balances/{balance.id}/adjustments", json=body | overrides)


async def merge_customers(client, customer, duplicate, **overrides):
    body = {"idempotency_key": uuid4(), "customer_id": customer.id, "duplicate_id": duplicate.id}
    return await client.post("/customer-merges", json=body | overrides)


def build_reconciliation_body(expected_cash="1000", **overrides):
    """The opening float is 1000, and the count matches `expected_cash`."""
    return {
        "idempotency_key": uuid4(),
        "business_date": DEFAULT_DATE,
        "opening_float": "1000",
        "expected_cash": expected_cash,
        "counted_cash": expected_cash,
        "note": "",
    } | overrides
