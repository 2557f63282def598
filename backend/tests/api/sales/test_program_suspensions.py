from uuid import uuid4

import pytest

from app.rules.audit import AuditAction
from tests.support.sales import (
    build_prepaid_payment,
    check_out_visit,
    get_balance,
    list_audit_details,
)
from tests.support.sales_operations import (
    create_program_balance,
    create_suspended_program,
    suspend_program,
)
from tests.support.server import get_body, get_error_code, get_instant


@pytest.fixture
async def balance(branch, customer):
    return await create_program_balance(branch, customer)


@pytest.fixture
async def suspended_balance(branch, customer):
    return await create_suspended_program(branch, customer)


async def end_suspension(client, balance):
    return await client.delete(f"/balances/{balance.id}/suspension")


async def get_expiry(client, balance):
    return (await get_balance(client, balance.id))["expires_on"]


async def test_expiry_moves_by_the_suspended_days(client, suspended_balance):
    assert await get_expiry(client, suspended_balance) == "2027-04-11"


@pytest.mark.parametrize(
    ("today", "expected_state"),
    [
        ("2027-03-04", "active"),
        ("2027-03-05", "suspended"),
        ("2027-03-06", "suspended"),
        ("2027-03-07", "active"),
    ],
)
async def test_suspension_includes_both_dates(server, client, balance, today, expected_state):
    get_body(await suspend_program(client, balance, "2027-03-05", "2027-03-06"))

    server.set_time(get_instant("00:30", today))

    assert (await get_balance(client, balance.id))["state"] == expected_state


async def test_suspended_program_cannot_pay(client, suspended_balance, create_visit):
    visit = await create_visit("10:00", "2027-03-20")

    response = await check_out_visit(client, visit, build_prepaid_payment(suspended_balance))

    assert get_error_code(response) == "program_suspended"


async def test_visit_during_a_future_suspension_cannot_be_prepaid(client, balance, create_visit):
    get_body(await suspend_program(client, balance, "2027-03-05"))
    visit = await create_visit("10:00", "2027-03-06")

    response = await check_out_visit(client, visit, build_prepaid_payment(balance))

    assert get_error_code(response) == "program_suspended"


async def test_checkout_does_not_offer_a_suspended_program(client, suspended_balance, visit):
    draft = get_body(await client.get("/checkout", params={"appointment_id": visit.id}))

    assert draft["balances"] == []


async def test_ending_early_keeps_only_the_elapsed_days(server, client, suspended_balance):
    server.set_time(get_instant("10:00", "2027-03-05"))

    get_body(await end_suspension(client, suspended_balance))

    assert await get_expiry(client, suspended_balance) == "2027-04-04"


async def test_cancelling_a_future_suspension_restores_the_expiry(client, balance):
    get_body(await suspend_program(client, balance, "2027-03-05"))

    get_body(await end_suspension(client, balance))

    assert await get_expiry(client, balance) == "2027-04-01"


async def test_program_pays_on_the_day_its_suspension_is_ended(client, suspended_balance, visit):
    get_body(await end_suspension(client, suspended_balance))

    response = await check_out_visit(client, visit, build_prepaid_payment(suspended_balance))

    assert get_body(response)["balance"]["uses_left"] == 9


async def test_elapsed_suspension_cannot_be_ended(server, client, suspended_balance):
    server.set_time(get_instant("10:00", "2027-03-12"))

    response = await end_suspension(client, suspended_balance)

    assert get_error_code(response) == "program_not_suspended"


async def test_second_suspension_is_refused_until_the_first_is_over(client, suspended_balance):
    response = await suspend_program(client, suspended_balance, "2027-03-20", "2027-03-21")

    assert get_error_code(response) == "program_suspended"


async def test_consecutive_suspensions_add_up(server, client, suspended_balance):
    server.set_time(get_instant("10:00", "2027-03-12"))

    get_body(await suspend_program(client, suspended_balance, "2027-03-12", "2027-03-13"))

    assert await get_expiry(client, suspended_balance) == "2027-04-13"


async def test_retry_moves_the_expiry_once(client, balance):
    idempotency_key = uuid4()
    for _ in range(2):
        get_body(await suspend_program(client, balance, idempotency_key=idempotency_key))

    assert await get_expiry(client, balance) == "2027-04-11"


@pytest.mark.parametrize(
    ("first_date", "last_date", "expected_code"),
    [
        ("2027-03-01", "2027-03-05", "suspension_start_out_of_range"),
        ("2027-04-02", "2027-04-05", "suspension_start_out_of_range"),
        ("2027-03-05", "2027-03-04", "period_end_before_start"),
        ("2027-03-05", "2028-03-05", "suspension_too_long"),
    ],
)
async def test_invalid_dates_are_refused(client, balance, first_date, last_date, expected_code):
    response = await suspend_program(client, balance, first_date, last_date)

    assert get_error_code(response) == expected_code


async def test_ticket_cannot_be_suspended(client, ticket):
    assert get_error_code(await suspend_program(client, ticket)) == "not_found"


async def test_suspension_is_in_the_ledger(client, suspended_balance):
    entry = (await get_balance(client, suspended_balance.id))["ledger"][0]

    assert (entry["reason"], entry["note"]) == ("suspension", "Travelling")
    assert (entry["suspension_last_date"], entry["expires_on"]) == ("2027-03-11", "2027-04-11")


async def test_suspension_is_audited(branch, suspended_balance):
    [details] = await list_audit_details(branch, AuditAction.PROGRAM_SUSPENDED)

    assert details["before"]["expires_on"] == "2027-04-01"
    assert details["after"]["expires_on"] == "2027-04-11"
