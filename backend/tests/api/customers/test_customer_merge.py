from uuid import uuid4

import pytest
from sqlalchemy.exc import DBAPIError
from sqlmodel import SQLModel, select

from app.models.notifications import Notification
from app.services.customers.merge import CUSTOMER_REFERENCES
from tests.support import classes, sales
from tests.support.appointments import build_booking_body, create_appointment, get_appointment
from tests.support.contracts import create_contract, list_stored_contracts
from tests.support.customers import create_customer, get_profile, list_customer_names
from tests.support.messaging import connect_channel, list_messages, send_message
from tests.support.organization import create_branch
from tests.support.sales_operations import merge_customers
from tests.support.server import get_body, get_error_code, get_instant

PHONE, OTHER_PHONE = "+886900123456", "+886900654321"


@pytest.fixture
async def duplicate(branch):
    return await create_customer(branch, "Hana S.")


async def preview_merge(client, customer, duplicate):
    params = {"customer_id": customer.id, "duplicate_id": duplicate.id}
    return get_body(await client.get("/customer-merges/preview", params=params))


async def merge_profiles(branch, customer_values, duplicate_values):
    customer = await create_customer(branch, **customer_values)
    duplicate = await create_customer(branch, **duplicate_values)
    get_body(await merge_customers(branch.owner.client, customer, duplicate))
    return await get_profile(branch.owner.client, customer)


def test_merge_handles_every_column_that_refers_to_a_customer():
    tables = SQLModel.metadata.tables
    referring_columns = {
        (table.name, column.name)
        for table in tables.values()
        for column in table.columns
        if column.references(tables["customers"].c.id) or column.name.endswith("customer_id")
    }

    moved_columns = {(column.table.name, column.name) for column in CUSTOMER_REFERENCES}
    assert moved_columns == referring_columns - {("notifications", "customer_id")}


async def test_only_the_kept_customer_is_listed(client, customer, duplicate):
    get_body(await merge_customers(client, customer, duplicate))

    assert await list_customer_names(client) == ["Hana Sato"]


async def test_appointment_at_another_branch_moves(branch, client, customer, duplicate):
    other_branch = await create_branch(branch)
    appointment = await create_appointment(other_branch, customer=duplicate)

    get_body(await merge_customers(client, customer, duplicate))

    stored = await get_appointment(other_branch.owner.client, appointment.id)
    assert (stored["customer_name"], stored["version"]) == ("Hana Sato", 2)


async def test_balance_moves_with_its_ledger_unchanged(branch, client, customer, duplicate):
    ticket = await sales.create_balance(branch, duplicate)
    previous_balance = await sales.get_balance(client, ticket.id)

    get_body(await merge_customers(client, customer, duplicate))

    new_holder = {"customer_id": str(customer.id), "customer_name": "Hana Sato"}
    assert await sales.get_balance(client, ticket.id) == previous_balance | new_holder


async def test_order_moves_with_its_invoice_unchanged(branch, client, customer, duplicate):
    order = await sales.create_paid_order(branch, duplicate)
    [invoice] = (await sales.get_order(client, order.id))["invoices"]

    get_body(await merge_customers(client, customer, duplicate))

    stored = await sales.get_order(client, order.id)
    assert (stored["customer_name"], stored["invoices"]) == ("Hana Sato", [invoice])


async def test_contract_moves_as_signed(branch, client, customer, duplicate):
    contract = await create_contract(branch, duplicate)

    get_body(await merge_customers(client, customer, duplicate))

    [stored] = await list_stored_contracts(branch)
    assert stored.model_dump() == contract.model_dump() | {"customer_id": customer.id}


async def test_contract_cannot_move_without_a_merge(server, branch, customer, duplicate):
    contract = await create_contract(branch, duplicate)

    with pytest.raises(DBAPIError, match="append-only"):
        await server.update_row(contract, customer_id=customer.id)


async def test_messages_move(branch, client, customer, duplicate):
    get_body(await connect_channel(branch))
    get_body(await send_message(client, duplicate))

    get_body(await merge_customers(client, customer, duplicate))

    assert len(await list_messages(client, customer_id=customer.id)) == 1


async def test_audit_log_names_the_kept_customer(branch, client, customer, duplicate):
    await sales.create_paid_order(branch, duplicate)

    get_body(await merge_customers(client, customer, duplicate))

    params = {"actions": ["order_paid", "customers_merged"]}
    entries = get_body(await client.get("/audit-log", params=params))["items"]
    assert [entry["details"]["customer_name"] for entry in entries] == ["Hana Sato"] * 2


async def test_duplicate_fills_empty_fields(branch, coach):
    profile = await merge_profiles(branch, {}, {"phone": PHONE, "coach_id": coach.id})

    assert (profile["phone"], profile["coach_name"], profile["notes"]) == (PHONE, "Coach A", "")


async def test_conflicting_details_go_into_the_notes(branch):
    profile = await merge_profiles(
        branch,
        {"phone": PHONE, "notes": "Mornings"},
        {"name": "Hana S.", "phone": OTHER_PHONE, "notes": "Bad knee"},
    )

    assert profile["notes"] == f"Mornings\n\nBad knee\n\nHana S. · {OTHER_PHONE}"


async def test_opt_out_of_the_duplicate_is_kept(branch):
    assert (await merge_profiles(branch, {}, {"is_opted_out": True}))["is_opted_out"]


async def test_preview_shows_the_profile_that_the_merge_stores(branch, client, customer, coach):
    duplicate = await create_customer(branch, "Hana S.", phone=PHONE, coach_id=coach.id)
    preview = await preview_merge(client, customer, duplicate)

    get_body(await merge_customers(client, customer, duplicate))

    assert await get_profile(client, customer) == preview["result"] | {"version": 2}


async def test_preview_counts_only_the_records_of_the_duplicate(
    branch, client, customer, duplicate
):
    await create_appointment(branch, customer=customer)
    await sales.create_balance(branch, duplicate)

    preview = await preview_merge(client, customer, duplicate)

    assert (preview["appointment_count"], preview["order_count"]) == (0, 1)
    assert [balance["uses_left"] for balance in preview["balances"]] == [4]


async def test_earlier_duplicate_follows_a_second_merge(branch, client, customer, duplicate):
    final_customer = await create_customer(branch)
    get_body(await merge_customers(client, customer, duplicate))

    get_body(await merge_customers(client, final_customer, customer))

    assert (await get_profile(client, duplicate))["merged_into_id"] == str(final_customer.id)


async def test_deleting_the_kept_customer_removes_the_duplicate(
    branch, client, customer, duplicate
):
    await create_contract(branch, duplicate)
    get_body(await merge_customers(client, customer, duplicate))

    get_body(await client.delete(f"/customers/{customer.id}"))

    assert get_error_code(await client.get(f"/customers/{duplicate.id}")) == "not_found"


async def test_anonymizing_the_kept_customer_erases_notifications_about_the_duplicate(
    server, branch, client, customer, duplicate, service, coach
):
    statement = select(Notification.id).where(Notification.customer_id == duplicate.id)
    booking_body = build_booking_body(duplicate, service, coach, get_instant("10:00"))
    get_body(await client.post("/appointments", json=booking_body))
    await sales.create_balance(branch, customer)
    get_body(await merge_customers(client, customer, duplicate))
    assert len(await server.fetch_all(statement)) == 1

    get_body(await client.delete(f"/customers/{customer.id}"))

    assert await server.fetch_all(statement) == []


async def test_retry_succeeds(client, customer, duplicate):
    idempotency_key = uuid4()
    get_body(await merge_customers(client, customer, duplicate, idempotency_key=idempotency_key))

    response = await merge_customers(client, customer, duplicate, idempotency_key=idempotency_key)

    assert response.is_success


async def test_customer_cannot_be_merged_into_itself(client, customer):
    response = await merge_customers(client, customer, customer)

    assert get_error_code(response) == "merge_with_same_customer"


async def test_waitlist_entry_moves(branch, client, customer, duplicate):
    class_session = await classes.create_class_session(branch, capacity=1)
    await classes.enroll_new_customers(branch, class_session, "Leo Park")
    get_body(
        await classes.enroll_customer(client, class_session, duplicate, should_join_waitlist=True)
    )

    get_body(await merge_customers(client, customer, duplicate))

    assert await classes.list_waiting_names(client, class_session) == ["Hana Sato"]


async def test_two_seats_of_one_upcoming_class_refuse_the_merge(
    branch, client, customer, duplicate
):
    class_session = await classes.create_class_session(branch)
    for attendee in (customer, duplicate):
        get_body(await classes.enroll_customer(client, class_session, attendee))

    response = await merge_customers(client, customer, duplicate)

    assert get_error_code(response) == "merge_with_shared_class"
