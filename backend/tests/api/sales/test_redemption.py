import pytest

from app.rules.permissions import Module
from tests.support.appointments import create_appointment
from tests.support.catalog import create_service
from tests.support.organization import create_branch, disable_module
from tests.support.sales import (
    build_extra_line,
    build_prepaid_payment,
    check_out_visit,
    create_balance,
    create_program,
    create_ticket_product,
    get_revenue,
    get_uses_left,
    sell_product,
)
from tests.support.server import get_body, get_error_code, get_instant


async def redeem_balance(client, visit, balance, **overrides):
    return await check_out_visit(client, visit, build_prepaid_payment(balance), **overrides)


async def get_draft(client, visit):
    return get_body(await client.get("/checkout", params={"appointment_id": visit.id}))


@pytest.fixture
async def march_program(server, branch, customer, program):
    """A 30-day program, paid when it was still February in UTC."""
    server.set_time(get_instant("07:30", "2027-03-01"))
    return await create_balance(branch, customer, program)


@pytest.fixture
async def other_service_ticket(branch, customer):
    other_service = await create_service(branch, name="Boxing")
    product = await create_ticket_product(branch, service_keys=[other_service.service_key])
    return await create_balance(branch, customer, product)


async def test_expiry_counts_from_the_local_date_of_payment(march_program):
    assert march_program.expires_on.isoformat() == "2027-03-31"


async def test_program_is_usable_in_the_last_second_of_its_expiry_date(
    server, client, visit, march_program
):
    server.set_time(get_instant("15:59:59", "2027-03-31", "UTC"))

    assert get_body(await redeem_balance(client, visit, march_program))["balance"]["uses_left"] == 9


async def test_program_is_refused_from_the_next_local_midnight(
    server, client, visit, march_program
):
    server.set_time(get_instant("16:00:00", "2027-03-31", "UTC"))

    assert get_error_code(await redeem_balance(client, visit, march_program)) == "balance_expired"


async def test_used_up_ticket_is_refused(branch, client, customer, create_visit):
    ticket = await create_balance(
        branch, customer, await create_ticket_product(branch, use_count=1)
    )
    get_body(await redeem_balance(client, await create_visit(), ticket))

    response = await redeem_balance(client, await create_visit(), ticket)

    assert get_error_code(response) == "balance_used_up"


async def test_ticket_for_another_service_is_refused(client, visit, other_service_ticket):
    response = await redeem_balance(client, visit, other_service_ticket)

    assert get_error_code(response) == "service_not_covered"


async def test_ticket_of_another_customer_is_not_found(branch, client, visit):
    response = await redeem_balance(client, visit, await create_balance(branch))

    assert get_error_code(response) == "not_found"


@pytest.mark.parametrize(
    "overrides",
    [
        {"extra_lines": [build_extra_line("100")], "expected_total": "1300"},
        {"discount": {"kind": "amount", "value": "100"}, "expected_total": "1100"},
    ],
)
async def test_ticket_pays_only_for_one_undiscounted_line(client, visit, ticket, overrides):
    response = await redeem_balance(client, visit, ticket, **overrides)

    assert get_error_code(response) == "prepaid_tender_not_allowed"


async def test_ticket_does_not_pay_for_a_program(client, customer, program, ticket):
    response = await sell_product(client, customer, program, build_prepaid_payment(ticket))

    assert get_error_code(response) == "prepaid_tender_not_allowed"


async def test_tender_of_a_disabled_module_is_refused(branch, client, visit, ticket):
    await disable_module(branch, Module.TICKETS)

    assert get_error_code(await redeem_balance(client, visit, ticket)) == "module_disabled"


async def test_program_covers_the_copy_of_its_service_at_another_branch(
    branch, client, customer, service
):
    program = await create_program(branch, service_keys=[service.service_key])
    balance = await create_balance(branch, customer, program)
    riverside = await create_branch(branch)
    service_copy = await create_service(riverside, service_key=service.service_key)
    visit = await create_appointment(riverside, customer=customer, service=service_copy)

    await redeem_balance(riverside.owner.client, visit, balance)

    assert await get_uses_left(client, balance) == 9


async def test_redemption_adds_no_revenue(client, visit, ticket):
    get_body(await redeem_balance(client, visit, ticket))

    assert await get_revenue(client) == "4000.00"


async def test_draft_preselects_the_balance_that_expires_first(
    branch, client, customer, visit, ticket
):
    earliest = await create_balance(branch, customer, await create_program(branch, validity_days=7))

    assert (await get_draft(client, visit))["preselected_balance_id"] == str(earliest.id)


async def test_draft_offers_no_balance_for_another_service(client, visit, other_service_ticket):
    assert (await get_draft(client, visit))["balances"] == []


async def test_draft_preselects_nothing_for_a_visitor_with_another_name(
    client, create_visit, ticket
):
    draft = await get_draft(client, await create_visit(visitor_name="Robin Sato"))

    assert (len(draft["balances"]), draft["preselected_balance_id"]) == (1, None)
