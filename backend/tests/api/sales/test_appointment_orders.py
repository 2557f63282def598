from decimal import Decimal

import pytest

from app.jobs.prepaid_visits import complete_prepaid_visits
from tests.support.appointments import get_appointment
from tests.support.catalog import create_service
from tests.support.customers import create_customer
from tests.support.sales import (
    build_extra_line,
    check_out_visit,
    get_order,
    refund_order,
    void_order,
)
from tests.support.server import get_body, get_error_code, get_instant
from tests.support.visitors import list_stored_appointments


async def get_status(client, visit):
    return (await get_appointment(client, visit.id))["status"]


async def edit_appointment(client, visit, **changes):
    body = await get_appointment(client, visit.id) | changes
    return await client.put(f"/appointments/{visit.id}", json=body)


@pytest.mark.parametrize(
    ("time", "status", "expected_status"),
    [
        ("08:30", "checked_in", "completed"),
        ("08:00", "booked", "completed"),
        ("08:01", "booked", "booked"),
        ("07:00", "no_show", "no_show"),
    ],
)
async def test_checkout_at_8_completes_only_a_visit_in_progress(
    client, create_visit, time, status, expected_status
):
    visit = await create_visit(time, status=status)

    get_body(await check_out_visit(client, visit))

    assert await get_status(client, visit) == expected_status


async def test_cancelled_appointment_is_not_checked_out(client, create_visit):
    response = await check_out_visit(client, await create_visit(status="cancelled"))

    assert get_error_code(response) == "appointment_status_changed"


@pytest.mark.parametrize(
    ("time", "expected_status"), [("10:59", "checked_in"), ("11:00", "completed")]
)
async def test_prepaid_visit_completes_when_it_has_ended(
    server, client, visit, paid_order, time, expected_status
):
    await server.update_row(visit, status="checked_in")
    server.set_time(get_instant(time))

    await complete_prepaid_visits(server.runtime)

    assert await get_status(client, visit) == expected_status


async def test_prepaid_visit_without_check_in_stays_booked(server, client, visit, paid_order):
    server.set_time(get_instant("12:00"))

    await complete_prepaid_visits(server.runtime)

    assert await get_status(client, visit) == "booked"


async def test_void_reopens_the_appointment(server, client, create_visit):
    visit = await create_visit("08:30", status="checked_in", checked_in_at=server.now)
    order = get_body(await check_out_visit(client, visit))

    await void_order(client, order["id"])

    assert await get_status(client, visit) == "checked_in"


async def test_appointment_is_checked_out_again_after_a_void(client, visit, paid_order):
    await void_order(client, paid_order["id"])

    new_order = get_body(await check_out_visit(client, visit))

    assert (await get_appointment(client, visit.id))["order_id"] == new_order["id"]


async def test_paid_appointment_is_not_cancelled(client, visit, paid_order):
    response = await client.post(f"/appointments/{visit.id}/cancel")

    assert get_error_code(response) == "paid_appointment_not_cancellable"


async def test_partly_refunded_appointment_is_cancelled(client, visit, paid_order):
    await refund_order(client, paid_order["id"], "1000")

    assert (await client.post(f"/appointments/{visit.id}/cancel")).is_success


async def test_visitor_does_not_cancel_a_paid_booking(branch, client, visitor):
    booking = get_body(await visitor.book_slot())
    [appointment] = await list_stored_appointments(branch)
    get_body(await check_out_visit(client, appointment))

    assert get_error_code(await visitor.cancel_booking(booking)) == "booking_not_cancellable"


async def test_cancellation_voids_an_open_order(client, visit, open_order):
    await client.post(f"/appointments/{visit.id}/cancel")

    assert (await get_order(client, open_order["id"]))["status"] == "void"


@pytest.mark.parametrize(
    ("field", "create_record"), [("customer_id", create_customer), ("service_id", create_service)]
)
async def test_paid_appointment_keeps_its_customer_and_service(
    branch, client, visit, paid_order, field, create_record
):
    response = await edit_appointment(client, visit, **{field: (await create_record(branch)).id})

    assert get_error_code(response) == "paid_appointment_not_editable"


async def test_paid_order_follows_a_new_staff_member(client, visit, paid_order, coach):
    await edit_appointment(client, visit, staff_id=coach.id)

    assert (await get_order(client, paid_order["id"]))["staff_name"] == "Coach A"


async def test_open_order_follows_a_new_customer(branch, client, visit, open_order):
    await edit_appointment(client, visit, customer_id=(await create_customer(branch, "Noor")).id)

    assert (await get_order(client, open_order["id"]))["customer_name"] == "Noor"


async def test_open_order_follows_a_new_service(branch, client, visit, open_order):
    boxing = await create_service(branch, name="Boxing", price=Decimal("900.00"))

    await edit_appointment(client, visit, service_id=boxing.id)

    order = await get_order(client, open_order["id"])
    assert (order["title"], order["total"]) == ("Boxing", "900.00")


async def test_unpaid_visits_are_those_checked_in_or_started(client, create_visit):
    checked_in = await create_visit("08:30", status="checked_in")
    started = await create_visit("07:30")
    completed = await create_visit("10:00", "2027-02-01", status="completed")
    await create_visit("10:00")
    await create_visit("07:00", status="no_show")
    await check_out_visit(client, await create_visit("06:00"))

    visits = get_body(await client.get("/unpaid-visits"))["items"]

    assert [visit["id"] for visit in visits] == [
        str(visit.id) for visit in (checked_in, started, completed)
    ]


async def test_home_counts_an_open_order_at_its_total(client, create_visit):
    await create_visit("07:00")
    lines = [build_extra_line("300")]
    await check_out_visit(
        client, await create_visit("07:00"), None, extra_lines=lines, expected_total="1500"
    )

    home = get_body(await client.get("/home"))

    assert home["unpaid_visits"] == {"visit_count": 2, "amount_due": "2700.00"}


async def test_home_shows_a_coach_no_unpaid_visits(coach):
    assert get_body(await coach.client.get("/home"))["unpaid_visits"] is None
