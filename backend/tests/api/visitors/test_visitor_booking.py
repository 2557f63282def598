from datetime import timedelta
from uuid import uuid4

import pytest

from app.rules.appointment_status import AppointmentSource, AppointmentStatus
from app.services.visitors.access import BOOKINGS_PER_ADDRESS
from tests.support.appointments import create_appointment, get_appointment
from tests.support.catalog import create_resource, create_service
from tests.support.customers import create_customer, delete_customer
from tests.support.organization import create_branch, create_brand, create_employee
from tests.support.sales import create_paid_order
from tests.support.server import get_body, get_error_code
from tests.support.visitors import VISITOR_PHONE, list_stored_appointments, list_stored_customers


@pytest.fixture
async def known_customer(branch):
    return await create_customer(
        branch, "Hana Sato", phone=VISITOR_PHONE, email="hana@example.com", notes="Sore knee"
    )


async def test_booking_has_the_source_visitor(visitor, branch):
    await visitor.book_slot()

    [appointment] = await list_stored_appointments(branch)
    assert appointment.source == "visitor"


async def test_least_booked_free_staff_member_is_assigned(visitor, branch, coach, other_coach):
    await create_appointment(branch, "15:00", staff=coach)

    assert get_body(await visitor.book_slot())["staff_name"] == "Coach B"


async def test_busy_chosen_staff_member_is_not_replaced(visitor, branch, coach, other_coach):
    await create_appointment(branch, "10:00", staff=coach)

    assert get_error_code(await visitor.book_slot(staff_id=coach.id)) == "slot_unavailable"


async def test_required_resource_is_assigned(visitor, branch):
    room = await create_resource(branch)
    visitor.service = await create_service(branch, is_resource_required=True)

    await visitor.book_slot()

    [appointment] = await list_stored_appointments(branch)
    assert appointment.resource_id == room.id


@pytest.mark.parametrize(
    ("time", "date"),
    [
        ("10:10", "2027-03-02"),
        ("12:00", "2027-03-02"),
        ("10:00", "2027-03-01"),
        ("10:00", "2027-05-02"),
    ],
    ids=["between slots", "break", "past", "beyond the window"],
)
async def test_time_that_is_not_offered_is_refused(visitor, time, date):
    assert get_error_code(await visitor.book_slot(time, date)) == "slot_unavailable"


async def test_service_of_another_branch_is_refused(visitor, branch):
    visitor.service = await create_service(await create_branch(branch))

    assert get_error_code(await visitor.book_slot()) == "not_found"


async def test_staff_member_of_another_branch_is_refused(visitor, branch):
    foreign_employee = await create_employee(await create_branch(branch))

    assert (
        get_error_code(await visitor.book_slot(staff_id=foreign_employee.id)) == "slot_unavailable"
    )


@pytest.mark.parametrize("phone", ["", "  ", "12", "call me"])
async def test_unusable_phone_is_refused_at_its_field(visitor, phone):
    response = await visitor.book_slot(phone=phone)

    assert response.json()["params"] == {"field": "phone"}


async def test_retry_returns_the_first_booking_although_a_colleague_is_free(
    visitor, branch, other_coach
):
    idempotency_key = uuid4()
    first_booking = get_body(await visitor.book_slot(idempotency_key=idempotency_key))

    second_booking = get_body(await visitor.book_slot(idempotency_key=idempotency_key))

    assert second_booking == first_booking
    assert len(await list_stored_appointments(branch)) == 1


@pytest.mark.parametrize("has_paid_order", [True, False])
async def test_retry_after_the_deletion_of_the_customer_is_refused(
    visitor, branch, client, known_customer, has_paid_order
):
    if has_paid_order:
        await create_paid_order(branch, known_customer)
    idempotency_key = uuid4()
    get_body(await visitor.book_slot(idempotency_key=idempotency_key))
    await delete_customer(client, known_customer)

    response = await visitor.book_slot(idempotency_key=idempotency_key)

    assert get_error_code(response) == "booking_link_not_recognized"


async def test_four_spellings_of_a_number_are_one_customer_with_three_bookings(visitor, branch):
    await visitor.book_slot("09:00", phone="0900-123-456")
    await visitor.book_slot("10:00", phone="+886 900 123 456")
    await visitor.book_slot("11:00", phone="０９００１２３４５６")

    response = await visitor.book_slot("13:00", phone="0900123456")

    assert get_error_code(response) == "visitor_limit_reached"
    assert len(await list_stored_customers(branch)) == 1
    assert len(await list_stored_appointments(branch)) == 3


@pytest.mark.parametrize(
    "overrides",
    [
        {"source": AppointmentSource.STAFF},
        {"status": AppointmentStatus.CANCELLED},
        {"date": "2027-03-01"},
    ],
    ids=["by staff", "cancelled", "past"],
)
async def test_limit_counts_only_future_visitor_bookings(
    visitor, branch, known_customer, overrides
):
    values = {"source": AppointmentSource.VISITOR} | overrides
    for _ in range(3):
        await create_appointment(branch, customer=known_customer, **values)

    assert (await visitor.book_slot()).is_success


async def test_limit_is_per_branch(visitor, branch, known_customer):
    other_branch = await create_branch(branch)
    for _ in range(3):
        await create_appointment(
            other_branch, customer=known_customer, source=AppointmentSource.VISITOR
        )

    assert (await visitor.book_slot()).is_success


async def test_another_name_leaves_the_stored_customer_unchanged(visitor, branch, known_customer):
    get_body(await visitor.book_slot(name="Ken Sato"))

    [stored_customer] = await list_stored_customers(branch)
    assert stored_customer.model_dump() == known_customer.model_dump()


@pytest.mark.parametrize(
    ("typed_name", "expected_name"), [("Ken Sato", "Ken Sato"), ("hana  SATO", None)]
)
async def test_staff_see_the_typed_name_where_it_differs(
    visitor, client, branch, known_customer, typed_name, expected_name
):
    await visitor.book_slot(name=typed_name)

    [appointment] = await list_stored_appointments(branch)
    detail = await get_appointment(client, appointment.id)
    assert (detail["customer_name"], detail["visitor_name"]) == ("Hana Sato", expected_name)


async def test_shared_number_matches_the_customer_of_the_same_name(visitor, branch, known_customer):
    relative = await create_customer(branch, "Ken Sato", phone=VISITOR_PHONE)

    await visitor.book_slot(name="ken sato")

    [appointment] = await list_stored_appointments(branch)
    assert appointment.customer_id == relative.id


async def test_shared_number_otherwise_matches_the_oldest_customer(
    server, visitor, branch, known_customer
):
    oldest = await create_customer(branch, "Ken Sato", phone=VISITOR_PHONE)
    await server.update_row(oldest, created_at=server.now - timedelta(days=1))

    await visitor.book_slot(name="Yui Sato")

    [appointment] = await list_stored_appointments(branch)
    assert appointment.customer_id == oldest.id


async def test_customer_of_another_brand_is_not_matched(visitor, branch):
    await create_customer(await create_brand(branch), phone=VISITOR_PHONE)

    await visitor.book_slot()

    assert [customer.name for customer in await list_stored_customers(branch)] == ["Ivy Lin"]


async def test_no_response_holds_staff_or_customer_details(visitor, branch, coach, known_customer):
    other_customer = await create_customer(branch, "Noor Aziz", phone="+886911222333")
    await create_appointment(branch, "14:00", staff=coach, customer=other_customer)
    creation = await visitor.book_slot(name="Ivy Lin")
    booking = get_body(creation)

    responses = [
        creation,
        await visitor.get_catalog(),
        await visitor.list_slots(),
        await visitor.book_slot("14:00"),
        await visitor.get_booking(booking),
        await visitor.get_calendar_file(booking),
        await visitor.client.get(f"/book/{visitor.booking_code}?service_id={visitor.service.id}"),
        await visitor.client.get(f"/book/manage/{booking['token']}"),
        await visitor.cancel_booking(booking),
    ]

    all_text = " ".join(response.text for response in responses)
    private_values = [
        "@example.com",
        "salary",
        "Hana Sato",
        "Sore knee",
        "Noor Aziz",
        "911222333",
        str(known_customer.id),
    ]
    assert [value for value in private_values if value in all_text] == []


async def test_refused_bookings_count_towards_the_rate_limit(visitor):
    for _ in range(BOOKINGS_PER_ADDRESS.max_request_count):
        await visitor.book_slot(phone="12")

    assert get_error_code(await visitor.book_slot()) == "rate_limited"
