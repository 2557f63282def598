from uuid import uuid4

import pytest

from app.rules.appointment_status import AppointmentStatus
from tests.support.appointments import create_appointment
from tests.support.customers import create_customer, list_customer_names
from tests.support.organization import create_branch, create_employee
from tests.support.sales import check_out_visit
from tests.support.server import get_body, get_error_code


async def add_customer(client, **values):
    body = {"idempotency_key": uuid4(), "name": "Ivy Chen", "phone": ""} | values
    return await client.post("/customers", json=body)


async def update_customer(client, customer, **values):
    body = {"name": customer.name, "phone": "", "coach_id": customer.coach_id, "version": 1}
    return await client.put(f"/customers/{customer.id}", json=body | values)


async def list_visit_ids(client, customer, **params):
    page = get_body(await client.get(f"/customers/{customer.id}/appointments", params=params))
    return [appointment["id"] for appointment in page["items"]]


@pytest.mark.parametrize("phone", ["0900-123-456", "+886 900 123 456", "０９００１２３４５６"])
async def test_phone_is_stored_in_e164(client, phone):
    assert get_body(await add_customer(client, phone=phone))["phone"] == "+886900123456"


async def test_impossible_phone_is_refused(client):
    assert get_error_code(await add_customer(client, phone="123")) == "invalid_phone"


async def test_malformed_email_is_refused_at_its_field(client):
    assert (await add_customer(client, email="ivy@")).json()["params"] == {"field": "email"}


async def test_two_customers_can_share_a_phone(branch, client):
    await create_customer(branch, "Ben Chen", phone="+886900123456")

    get_body(await add_customer(client, phone="0900123456"))

    assert await list_customer_names(client, search="3456") == ["Ben Chen", "Ivy Chen"]


async def test_repeated_request_adds_one_customer(client):
    idempotency_key = uuid4()

    for _ in range(2):
        get_body(await add_customer(client, idempotency_key=idempotency_key))

    assert await list_customer_names(client) == ["Ivy Chen"]


async def test_customer_added_by_a_coach_is_their_own(coach):
    get_body(await add_customer(coach.client))

    assert await list_customer_names(coach.client) == ["Ivy Chen"]


async def test_update_stores_the_details(client, customer):
    values = {"phone": "+886900123456", "email": "hana@example.com", "notes": "Sore knee"}

    get_body(await update_customer(client, customer, **values))

    assert values.items() <= get_body(await client.get(f"/customers/{customer.id}")).items()


async def test_renamed_customer_is_found_by_the_new_name(client, customer):
    get_body(await update_customer(client, customer, name="Hana Müller"))

    assert await list_customer_names(client, search="muller") == ["Hana Müller"]


async def test_update_from_a_stale_version_is_refused(client, customer):
    get_body(await update_customer(client, customer, notes="First"))

    assert (
        get_error_code(await update_customer(client, customer, notes="Second")) == "stale_version"
    )


async def test_assigned_customer_enters_the_coach_scope(client, customer, coach):
    get_body(await update_customer(client, customer, coach_id=coach.id))

    assert await list_customer_names(coach.client) == [customer.name]


async def test_update_keeps_a_coach_from_another_branch(branch, client):
    remote_coach = await create_employee(await create_branch(branch), name="Remote")
    customer = await create_customer(branch, coach_id=remote_coach.id)

    assert get_body(await update_customer(client, customer))["coach_name"] == "Remote"


async def test_coach_cannot_reassign_a_customer(branch, coach, other_coach):
    customer = await create_customer(branch, coach_id=coach.id)

    response = await update_customer(coach.client, customer, coach_id=other_coach.id)

    assert get_error_code(response) == "permission_denied"


@pytest.mark.parametrize("suffix", ["", "/appointments"])
async def test_coach_cannot_read_a_customer_outside_their_scope(coach, customer, suffix):
    assert (
        get_error_code(await coach.client.get(f"/customers/{customer.id}{suffix}")) == "not_found"
    )


async def test_coach_cannot_update_a_customer_outside_their_scope(coach, customer):
    assert get_error_code(await update_customer(coach.client, customer)) == "not_found"


async def test_visits_are_listed_latest_first(branch, client, customer):
    earlier = await create_appointment(branch, date="2027-03-01", customer=customer)
    later = await create_appointment(branch, date="2027-03-03", customer=customer)

    assert await list_visit_ids(client, customer) == [str(later.id), str(earlier.id)]


async def test_upcoming_visits_omit_past_and_cancelled_ones(branch, client, customer):
    await create_appointment(branch, date="2027-03-01", customer=customer)
    await create_appointment(branch, customer=customer, status=AppointmentStatus.CANCELLED)
    upcoming = await create_appointment(branch, customer=customer)

    assert await list_visit_ids(client, customer, subset="upcoming") == [str(upcoming.id)]


async def test_coach_sees_only_the_visits_booked_with_them(branch, coach, customer):
    await create_appointment(branch, customer=customer)
    own_visit = await create_appointment(branch, customer=customer, staff=coach)

    assert await list_visit_ids(coach.client, customer) == [str(own_visit.id)]


async def test_unpaid_visits_omit_paid_ones(branch, client, customer):
    get_body(await check_out_visit(client, await create_appointment(branch, customer=customer)))
    unpaid = await create_appointment(branch, date="2027-03-01", customer=customer)

    assert await list_visit_ids(client, customer, subset="unpaid") == [str(unpaid.id)]
