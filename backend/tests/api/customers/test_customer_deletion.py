import pytest
from sqlmodel import select

from app.models.outbox import OutboxEntry
from app.rules.audit import AuditAction
from tests.support.appointments import create_appointment, get_appointment
from tests.support.customers import (
    create_customer,
    delete_customer,
    find_tables_with_text,
    get_profile,
    list_customer_names,
)
from tests.support.notifications import list_notification_kinds, list_notifications, register_device
from tests.support.organization import create_branch
from tests.support.sales import (
    check_out_visit,
    create_balance,
    create_paid_order,
    create_program,
    get_order,
    list_audit_details,
    list_balances,
    sell_product,
    transfer_ticket,
    void_order,
)
from tests.support.server import get_body, get_error_code


@pytest.fixture
async def paid_order(branch, customer):
    return await create_paid_order(branch, customer)


async def preview_deletion(client, customer):
    return get_body(await client.get(f"/customers/{customer.id}/deletion-preview"))


async def test_preview_names_only_usable_balances(branch, client, customer, paid_order):
    await create_balance(branch, customer, await create_program(branch, name="Usable"))
    get_body(await void_order(client, paid_order.id))

    preview = await preview_deletion(client, customer)

    assert [balance["name"] for balance in preview["balances"]] == ["Usable"]


async def test_preview_counts_future_bookings_at_every_branch(branch, client, customer):
    await create_appointment(branch, date="2027-03-01", customer=customer)
    await create_appointment(branch, customer=customer)
    await create_appointment(await create_branch(branch), customer=customer)

    assert (await preview_deletion(client, customer))["future_booking_count"] == 2


async def test_customer_with_only_an_open_order_is_deleted(branch, client, customer):
    appointment = await create_appointment(branch, customer=customer)
    get_body(await check_out_visit(client, appointment, payment=None))

    await delete_customer(client, customer)

    assert get_error_code(await client.get(f"/customers/{customer.id}")) == "not_found"


async def test_paid_order_stays_under_an_anonymous_name(client, customer, paid_order):
    await delete_customer(client, customer)

    order = await get_order(client, paid_order.id)
    assert (order["status"], order["customer_name"]) == ("paid", "Deleted customer")


async def test_customer_with_a_voided_payment_is_anonymized(branch, client, customer):
    appointment = await create_appointment(branch, customer=customer)
    order = get_body(await check_out_visit(client, appointment))
    get_body(await void_order(client, order["id"]))

    await delete_customer(client, customer)

    assert (await get_profile(client, customer))["is_anonymized"]


async def test_recipient_of_a_ticket_is_anonymized(branch, client, customer):
    get_body(await transfer_ticket(client, (await create_balance(branch)).id, customer))

    await delete_customer(client, customer)

    assert (await get_profile(client, customer))["is_anonymized"]


async def test_anonymizing_leaves_no_detail_in_any_table(server, branch, client, book_appointment):
    marker = "900555177"
    details = {"phone": f"+886{marker}", "email": f"{marker}@example.com", "notes": marker}
    customer = await create_customer(branch, marker, **details)
    await create_paid_order(branch, customer)
    await create_appointment(branch, customer=customer, visitor_name=marker, visitor_token=marker)
    get_body(await book_appointment("14:00", customer_id=customer.id, notes=marker))
    assert await find_tables_with_text(server, marker) >= {"appointments", "notifications"}

    await delete_customer(client, customer)

    assert await find_tables_with_text(server, marker) == set()


async def test_anonymizing_drops_unsent_pushes(
    server, client, coach, customer, paid_order, book_appointment
):
    await register_device(server, coach.token)
    get_body(await book_appointment("10:00", "2027-03-01"))
    [notification] = await list_notifications(server, coach)
    queued_ids_query = select(OutboxEntry.payload["notification_id"].astext)
    assert notification["id"] in await server.fetch_all(queued_ids_query)

    await delete_customer(client, customer)

    assert notification["id"] not in await server.fetch_all(queued_ids_query)


async def test_anonymizing_cancels_a_booking_at_another_branch(
    branch, client, customer, paid_order
):
    other_branch = await create_branch(branch)
    booking = await create_appointment(other_branch, customer=customer)

    await delete_customer(client, customer)

    assert (await get_appointment(other_branch.owner.client, booking.id))["status"] == "cancelled"


async def test_coach_is_notified_of_the_cancelled_booking(
    server, branch, client, coach, customer, paid_order
):
    await create_appointment(branch, customer=customer, staff=coach)

    await delete_customer(client, customer)

    assert await list_notification_kinds(server, coach) == ["appointment_cancelled"]


async def test_anonymizing_voids_an_open_product_order(branch, client, customer, paid_order):
    order = get_body(await sell_product(client, customer, await create_program(branch), None))

    await delete_customer(client, customer)

    assert (await get_order(client, order["id"]))["status"] == "void"


async def test_paid_future_booking_refuses_the_deletion(branch, client, customer):
    get_body(await check_out_visit(client, await create_appointment(branch, customer=customer)))

    response = await client.delete(f"/customers/{customer.id}")

    assert get_error_code(response) == "customer_has_paid_booking"
    assert await list_customer_names(client) == [customer.name]


async def test_anonymized_customer_is_not_listed(client, customer, paid_order):
    await delete_customer(client, customer)

    assert await list_customer_names(client) == []


async def test_balances_of_an_anonymized_customer_are_not_listed(client, customer, paid_order):
    await delete_customer(client, customer)

    assert await list_balances(client) == []


async def test_anonymized_customer_cannot_be_booked(client, customer, paid_order, book_appointment):
    await delete_customer(client, customer)

    assert get_error_code(await book_appointment("10:00")) == "not_found"


async def test_deletion_is_audited(branch, client, customer):
    await delete_customer(client, customer)

    details = await list_audit_details(branch, AuditAction.CUSTOMER_DELETED)
    assert details == [{"is_anonymized": False}]


async def test_anonymous_name_follows_the_language_of_the_brand(
    server, branch, client, customer, paid_order
):
    await server.update_row(branch.brand, language="zh-Hant")

    await delete_customer(client, customer)

    assert (await get_order(client, paid_order.id))["customer_name"] == "已刪除的顧客"
