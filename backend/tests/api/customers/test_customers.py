from uuid import uuid4

import pytest

from tests.support.appointments import create_appointment
from tests.support.customers import create_customer
from tests.support.server import get_body, get_error_code


async def add_customer(client, phone=""):
    body = {"idempotency_key": uuid4(), "name": "Ivy Chen", "phone": phone}
    return await client.post("/customers", json=body)


async def list_names(client, **params):
    page = get_body(await client.get("/customers", params=params))
    return [customer["name"] for customer in page["items"]]


@pytest.mark.parametrize("phone", ["0900-123-456", "+886 900 123 456", "０９００１２３４５６"])
async def test_phone_is_stored_in_e164(client, phone):
    assert get_body(await add_customer(client, phone))["phone"] == "+886900123456"


async def test_impossible_phone_is_refused(client):
    assert get_error_code(await add_customer(client, "123")) == "invalid_phone"


@pytest.mark.parametrize("search", ["zoe", "MULL", "3456", "0900 123"])
async def test_search_matches_part_of_a_name_or_phone(branch, client, customer, search):
    await create_customer(branch, "Zoë Müller", phone="+886900123456")

    assert await list_names(client, search=search) == ["Zoë Müller"]


async def test_search_treats_wildcards_as_text(client, customer):
    assert await list_names(client, search="%") == []


async def test_cursor_continues_after_the_last_row(branch, client):
    for name in ["Cara", "Abe", "Ben"]:
        await create_customer(branch, name)

    first_page = get_body(await client.get("/customers", params={"limit": 2}))

    assert await list_names(client, cursor=first_page["next_cursor"]) == ["Cara"]


async def test_malformed_cursor_is_refused(client):
    response = await client.get("/customers", params={"cursor": "abc"})

    assert get_error_code(response) == "invalid_input"


async def test_coach_sees_assigned_and_booked_customers_only(branch, coach, customer):
    await create_customer(branch, "Assigned", coach_id=coach.id)
    await create_appointment(branch, staff=coach, customer=await create_customer(branch, "Booked"))

    assert await list_names(coach.client) == ["Assigned", "Booked"]


async def test_customer_added_by_a_coach_is_their_own(coach):
    get_body(await add_customer(coach.client))

    assert await list_names(coach.client) == ["Ivy Chen"]
