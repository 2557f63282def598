from uuid import uuid4

import pytest

from app.rules.audit import AuditAction
from app.rules.permissions import Permission
from tests.support.organization import create_employee
from tests.support.sales import (
    build_prepaid_payment,
    check_out_visit,
    get_balance,
    get_uses_left,
    list_audit_details,
    refund_order,
    void_order,
)
from tests.support.sales_operations import adjust_balance
from tests.support.server import get_body, get_error_code, get_instant


async def extend_expiry(client, balance, expires_on):
    body = {"idempotency_key": uuid4(), "expires_on": expires_on, "reason": "Goodwill"}
    return await client.post(f"/balances/{balance.id}/extensions", json=body)


@pytest.mark.parametrize(("use_change", "expected_uses"), [(2, (6, 6)), (-4, (0, 4))])
async def test_only_added_uses_change_the_total(client, ticket, use_change, expected_uses):
    get_body(await adjust_balance(client, ticket, use_change))

    balance = await get_balance(client, ticket.id)
    assert (balance["uses_left"], balance["uses_total"]) == expected_uses


async def test_adjustment_is_in_the_ledger(client, ticket):
    get_body(await adjust_balance(client, ticket, -1))

    entry = (await get_balance(client, ticket.id))["ledger"][0]
    assert (entry["reason"], entry["use_change"], entry["note"]) == ("adjustment", -1, "Goodwill")


async def test_adjustment_is_audited(branch, client, ticket):
    get_body(await adjust_balance(client, ticket, -1))

    [details] = await list_audit_details(branch, AuditAction.BALANCE_ADJUSTED)
    assert (details["before"]["uses_left"], details["after"]["uses_left"]) == (4, 3)


@pytest.mark.parametrize(
    ("use_change", "reason", "expected_code"),
    [
        (-5, "Typo", "adjustment_below_zero"),
        (0, "Typo", "invalid_input"),
        (1, " ", "invalid_input"),
    ],
)
async def test_invalid_adjustment_is_refused(client, ticket, use_change, reason, expected_code):
    response = await adjust_balance(client, ticket, use_change, reason=reason)

    assert get_error_code(response) == expected_code


async def test_retry_adjusts_once(client, ticket):
    idempotency_key = uuid4()
    for _ in range(2):
        get_body(await adjust_balance(client, ticket, 1, idempotency_key=idempotency_key))

    assert await get_uses_left(client, ticket) == 5


async def test_refunded_balance_cannot_be_adjusted(client, ticket):
    get_body(await refund_order(client, ticket.order_id, "4000"))

    assert get_error_code(await adjust_balance(client, ticket, 1)) == "balance_not_adjustable"


async def test_balance_refunded_without_uses_left_cannot_be_adjusted(client, ticket):
    get_body(await adjust_balance(client, ticket, -4))
    get_body(await refund_order(client, ticket.order_id, "4000"))

    assert get_error_code(await adjust_balance(client, ticket, 1)) == "balance_not_adjustable"


async def test_added_use_does_not_make_a_used_sale_voidable(client, ticket, visit):
    get_body(await check_out_visit(client, visit, build_prepaid_payment(ticket)))
    get_body(await adjust_balance(client, ticket, 1))

    assert get_error_code(await void_order(client, ticket.order_id)) == "sold_balance_used"


async def test_balance_outside_own_customers_is_not_found(branch, ticket):
    coach = await create_employee(branch, [Permission.CUSTOMERS_OWN, Permission.BALANCES_ADJUST])

    assert get_error_code(await adjust_balance(coach.client, ticket, 1)) == "not_found"


async def test_extension_makes_an_expired_balance_usable(server, client, ticket):
    server.set_time(get_instant("10:00", "2027-04-10"))

    get_body(await extend_expiry(client, ticket, "2027-05-31"))

    balance = await get_balance(client, ticket.id)
    assert (balance["state"], balance["expires_on"]) == ("active", "2027-05-31")


@pytest.mark.parametrize(
    ("today", "expires_on"), [("2027-03-02", "2027-04-01"), ("2027-04-10", "2027-04-09")]
)
async def test_extension_that_adds_no_usable_day_is_refused(
    server, client, ticket, today, expires_on
):
    server.set_time(get_instant("10:00", today))

    assert get_error_code(await extend_expiry(client, ticket, expires_on)) == "expiry_not_later"
