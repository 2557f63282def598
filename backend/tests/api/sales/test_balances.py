from uuid import uuid4

import pytest
from sqlalchemy.exc import DBAPIError
from sqlmodel import delete

from app.models.balances import LedgerEntry
from app.rules.permissions import Module
from tests.support.customers import create_customer
from tests.support.organization import disable_module
from tests.support.sales import (
    create_balance,
    create_ticket_product,
    get_balance,
    get_uses_left,
    list_balances,
    transfer_ticket,
)
from tests.support.server import get_body, get_error_code, get_instant


@pytest.fixture
async def recipient(branch):
    return await create_customer(branch, "Noor Aziz")


@pytest.mark.parametrize(
    ("today", "state"),
    [
        ("2027-03-17", "active"),
        ("2027-03-18", "expiring"),
        ("2027-04-01", "expiring"),
        ("2027-04-02", "expired"),
    ],
)
async def test_state_follows_the_date(server, branch, ticket, today, state):
    server.set_time(get_instant("08:00", today))
    client = server.create_client(
        await server.create_token(branch.owner.email), f"/branches/{branch.id}"
    )

    assert [balance["state"] for balance in await list_balances(client, states=state)] == [state]


async def test_state_filter_leaves_out_other_states(client, ticket, recipient):
    await transfer_ticket(client, ticket.id, recipient)

    balances = await list_balances(client, states="used_up")

    assert [balance["id"] for balance in balances] == [str(ticket.id)]


async def test_coach_sees_only_the_balances_of_own_customers(branch, coach, ticket):
    own_ticket = await create_balance(branch, await create_customer(branch, coach_id=coach.id))

    assert [balance["id"] for balance in await list_balances(coach.client)] == [str(own_ticket.id)]


async def test_list_leaves_out_the_kind_of_a_disabled_module(
    branch, client, customer, program, ticket
):
    await create_balance(branch, customer, program)
    await disable_module(branch, Module.TICKETS)

    assert [balance["kind"] for balance in await list_balances(client)] == ["program"]


async def test_transfer_moves_every_remaining_use(client, ticket, recipient):
    new_ticket = get_body(await transfer_ticket(client, ticket.id, recipient))

    assert (new_ticket["customer_name"], new_ticket["uses_left"]) == ("Noor Aziz", 4)
    assert await get_uses_left(client, ticket) == 0


async def test_transfer_keeps_the_service_and_the_expiry(
    server, branch, client, service, recipient
):
    product = await create_ticket_product(branch, service_keys=[service.service_key])
    ticket = await create_balance(branch, product=product)
    server.set_time(get_instant("08:00", "2027-03-10"))

    new_ticket = get_body(await transfer_ticket(client, ticket.id, recipient))

    assert (new_ticket["service_names"], new_ticket["expires_on"]) == ([service.name], "2027-04-01")


async def test_retry_of_a_transfer_returns_the_same_ticket(client, ticket, recipient):
    key = uuid4()
    first_response = await transfer_ticket(client, ticket.id, recipient, idempotency_key=key)

    response = await transfer_ticket(client, ticket.id, recipient, idempotency_key=key)

    assert get_body(response) == get_body(first_response)


async def test_empty_ticket_is_not_transferred(client, ticket, recipient):
    await transfer_ticket(client, ticket.id, recipient)

    assert get_error_code(await transfer_ticket(client, ticket.id, recipient)) == "balance_used_up"


async def test_expired_ticket_is_not_transferred(server, branch, client, recipient):
    ticket = await create_balance(
        branch, product=await create_ticket_product(branch, validity_days=1)
    )
    server.set_time(get_instant("00:00", "2027-03-04"))

    assert get_error_code(await transfer_ticket(client, ticket.id, recipient)) == "balance_expired"


async def test_ticket_is_not_transferred_to_its_holder(client, ticket, customer):
    response = await transfer_ticket(client, ticket.id, customer)

    assert get_error_code(response) == "transfer_to_same_customer"


async def test_program_is_not_transferred(branch, client, program, recipient):
    balance = await create_balance(branch, product=program)

    assert get_error_code(await transfer_ticket(client, balance.id, recipient)) == "not_found"


async def test_ledger_lists_each_change_and_its_actor_newest_first(client, ticket, recipient):
    await transfer_ticket(client, ticket.id, recipient)

    ledger = (await get_balance(client, ticket.id))["ledger"]

    assert [
        (entry["reason"], entry["use_change"], entry["actor_name"], entry["counterpart_name"])
        for entry in ledger
    ] == [
        ("transfer_out", -4, "Owner", "Noor Aziz"),
        ("sale", 4, "Owner", None),
    ]


async def test_database_refuses_to_delete_a_ledger_entry(server, ticket):
    with pytest.raises(DBAPIError, match="append-only"):
        async with server.begin_transaction() as session:
            await session.exec(delete(LedgerEntry).where(LedgerEntry.balance_id == ticket.id))
