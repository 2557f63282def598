import pytest
from sqlmodel import select

from app.models.balances import Balance
from app.models.customers import Customer
from tests.support.appointments import create_appointment
from tests.support.customers import create_customer, list_customer_names
from tests.support.imports import (
    BALANCES_SAMPLE,
    CUSTOMERS_SAMPLE,
    commit_import,
    encode_csv,
    import_file,
    preview_import,
)
from tests.support.messaging import connect_channel
from tests.support.organization import disable_module
from tests.support.sales import (
    build_prepaid_payment,
    check_out_visit,
    create_program,
    get_balance,
    get_revenue,
    list_balances,
    list_orders,
)
from tests.support.server import get_body, get_error_code

HEADER = "name,phone,program,sessions left,expires"
ROW = "Mei Lin,0900123403,10 sessions,7,2027-06-30"
ONE_BALANCE_FILE = encode_csv(HEADER, ROW)
AMBIGUOUS_DATE_FILE = encode_csv(HEADER, "Mei Lin,,,7,02/05/2027")


async def fetch_only_row(branch, model):
    [row] = await branch.server.fetch_all(select(model).where(model.brand_id == branch.brand.id))
    return row


async def list_balance_values(client, field):
    return [balance[field] for balance in await list_balances(client)]


async def test_sample_adds_sessions_to_the_imported_customers(client):
    await import_file(client, CUSTOMERS_SAMPLE)

    summary = await import_file(client, BALANCES_SAMPLE)

    assert (summary["new_customer_count"], summary["session_count"]) == (0, 20)
    assert [
        (balance["customer_name"], balance["uses_left"], balance["expires_on"])
        for balance in await list_balances(client)
    ] == [
        ("Zoë Müller", 7, "2027-06-30"),
        ("Mei Lin", 12, "2027-05-02"),
        ("Sean O'Neil", 1, "2027-04-13"),
    ]


async def test_sample_creates_the_customers_who_are_missing(client):
    await import_file(client, BALANCES_SAMPLE)

    assert await list_customer_names(client) == ["Mei Lin", "Sean O'Neil", "Zoë Müller"]


async def test_opening_balance_creates_no_order_or_revenue(client):
    await import_file(client, BALANCES_SAMPLE)

    assert await list_orders(client) == []
    assert await get_revenue(client) == "0.00"


async def test_import_sends_no_message(client, branch):
    get_body(await connect_channel(branch))

    await import_file(client, BALANCES_SAMPLE)

    assert get_body(await client.get("/messages"))["items"] == []


async def test_ledger_records_the_import(client):
    await import_file(client, ONE_BALANCE_FILE)

    [balance_id] = await list_balance_values(client, "id")
    [entry] = (await get_balance(client, balance_id))["ledger"]
    assert (entry["reason"], entry["use_change"]) == ("import", 7)


async def test_second_import_does_not_restore_used_sessions(client, branch):
    await import_file(client, ONE_BALANCE_FILE)
    visit = await create_appointment(branch, customer=await fetch_only_row(branch, Customer))
    payment = build_prepaid_payment(await fetch_only_row(branch, Balance))
    get_body(await check_out_visit(client, visit, payment))

    await import_file(client, ONE_BALANCE_FILE)

    assert await list_balance_values(client, "uses_left") == [6]


async def test_second_import_recognizes_an_edited_customer(client, branch):
    await import_file(client, ONE_BALANCE_FILE)
    [customer_id] = await list_balance_values(client, "customer_id")
    changes = {"name": "Mei Wu", "phone": "", "version": 1}
    get_body(await client.put(f"/customers/{customer_id}", json=changes))

    await import_file(client, ONE_BALANCE_FILE)

    assert await list_balance_values(client, "customer_name") == ["Mei Wu"]


async def test_later_file_with_fewer_sessions_adds_nothing(client):
    await import_file(client, ONE_BALANCE_FILE)

    await import_file(client, encode_csv(HEADER, ROW.replace(",7,", ",5,")))

    assert await list_balance_values(client, "uses_left") == [7]


async def test_customer_can_hold_the_same_program_twice(client):
    await import_file(client, ONE_BALANCE_FILE)

    await import_file(client, encode_csv(HEADER, ROW, ROW))

    assert await list_balance_values(client, "uses_left") == [7, 7]


async def test_deleting_the_customer_erases_the_key_of_their_details(client, branch):
    await import_file(client, ONE_BALANCE_FILE)
    [customer_id] = await list_balance_values(client, "customer_id")

    get_body(await client.delete(f"/customers/{customer_id}"))

    assert (await fetch_only_row(branch, Balance)).import_customer_key is None


async def test_program_of_the_same_name_gives_services_and_value(client, branch, service):
    await create_program(branch, name="10 Sessions", service_keys=[service.service_key])

    await import_file(client, ONE_BALANCE_FILE)

    balance = await fetch_only_row(branch, Balance)
    assert (balance.service_keys, balance.value) == ([service.service_key], 2100)


async def test_balance_without_a_date_lasts_365_days(client):
    await import_file(client, encode_csv(HEADER, "Mei Lin,,,7,"))

    assert await list_balance_values(client, "expires_on") == ["2028-03-01"]


async def test_zero_sessions_open_no_balance(client):
    summary = await import_file(client, encode_csv(HEADER, "Mei Lin,,10 sessions,0,"))

    assert (summary["new_customer_count"], summary["new_balance_count"]) == (1, 0)


async def test_sessions_are_not_given_to_one_of_two_namesakes(client, branch):
    for phone in ("+886900123403", "+886900123404"):
        await create_customer(branch, "Mei Lin", phone=phone)

    summary = get_body(await preview_import(client, encode_csv(HEADER, "Mei Lin,,,7,")))

    assert [error["code"] for error in summary["row_errors"]] == ["ambiguous_customer"]


async def test_ambiguous_date_requires_a_date_order(client):
    response = await commit_import(client, AMBIGUOUS_DATE_FILE)

    assert get_error_code(response) == "import_date_order_required"
    assert response.json()["params"] == {
        "row": 2,
        "value": "02/05/2027",
        "day_first": "2027-05-02",
        "month_first": "2027-02-05",
    }


@pytest.mark.parametrize(
    ("date_order", "expected_date"), [("day_first", "2027-05-02"), ("month_first", "2027-02-05")]
)
async def test_chosen_date_order_is_applied(client, date_order, expected_date):
    await import_file(client, AMBIGUOUS_DATE_FILE, date_order=date_order)

    assert await list_balance_values(client, "expires_on") == [expected_date]


async def test_sessions_are_not_proposed_without_the_programs_module(client, branch):
    await disable_module(branch, "programs")

    summary = await import_file(client, ONE_BALANCE_FILE)

    assert (summary["new_customer_count"], summary["new_balance_count"]) == (1, 0)
