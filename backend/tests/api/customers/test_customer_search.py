import pytest

from tests.support.appointments import create_appointment
from tests.support.customers import create_customer, list_customer_names
from tests.support.organization import create_brand
from tests.support.server import get_body, get_error_code

PHONE = "+886900123456"


async def list_duplicate_names(client, phone):
    customers = get_body(await client.get("/customer-duplicates", params={"phone": phone}))
    return [customer["name"] for customer in customers]


@pytest.mark.parametrize(
    ("name", "search"),
    [
        ("Zoë Müller", "zoe"),
        ("Zoë Müller", "MULL"),
        ("Zoë Müller", "z"),
        ("Zoë Müller", "ül"),
        ("Zoë Müller", "muller z"),
        ("Zoe Muller", "ＺＯË"),
        ("Søren Đặng", "soren dang"),
        ("Pat O'Neil", "o’neil"),
        ("林美玲", "林"),
        ("林美玲", "美玲"),
        ("林美玲", "林美玲"),
    ],
)
async def test_search_matches_part_of_a_name(branch, client, customer, name, search):
    await create_customer(branch, name)

    assert await list_customer_names(client, search=search) == [name]


async def test_search_respects_the_order_of_characters(branch, client):
    await create_customer(branch, "林美玲")

    assert await list_customer_names(client, search="玲美") == []


@pytest.mark.parametrize("search", ["56", "3456", "0900 123", "+886 900-123-456", "３４５６"])
async def test_search_matches_part_of_a_phone(branch, client, customer, search):
    await create_customer(branch, "Ivy Chen", phone=PHONE)

    assert await list_customer_names(client, search=search) == ["Ivy Chen"]


async def test_last_digits_keep_their_leading_zero(branch, client):
    await create_customer(branch, "Match", phone="+886900120456")
    await create_customer(branch, "Other", phone=PHONE)

    assert await list_customer_names(client, search="0456") == ["Match"]


@pytest.mark.parametrize("search", ["%", "_", "han%", "han_", "han\\"])
async def test_search_treats_wildcards_as_text(client, customer, search):
    assert await list_customer_names(client, search=search) == []


@pytest.mark.parametrize("search", ["", "lee"])
async def test_cursor_continues_after_the_last_row(branch, client, search):
    for name in ["Cara Lee", "Abe Lee", "Ben Lee"]:
        await create_customer(branch, name)

    first_page = get_body(await client.get("/customers", params={"search": search, "limit": 2}))

    names = await list_customer_names(client, search=search, cursor=first_page["next_cursor"])
    assert names == ["Cara Lee"]


async def test_names_that_start_with_the_search_come_first(branch, client):
    for name in ["Anton Berg", "Tom Lee"]:
        await create_customer(branch, name)

    assert await list_customer_names(client, search="to") == ["Tom Lee", "Anton Berg"]


@pytest.mark.parametrize("limit", [1, 2, 3])
@pytest.mark.parametrize("max_sorted_count", [0, 3, 100])
async def test_pages_hold_each_match_once(branch, client, monkeypatch, limit, max_sorted_count):
    monkeypatch.setattr("app.services.customers.search.MAX_SORTED_MATCH_COUNT", max_sorted_count)
    expected_names = ["Toby", "Tom", "Anton", "Anton", "Otto", "Victor", "Zoe Sato"]
    for name in [*expected_names, "Ben", "Cara", "Uma"]:
        await create_customer(branch, name)

    names, cursor = [], ""
    while cursor is not None:
        params = {"search": "to", "limit": limit, "cursor": cursor}
        page = get_body(await client.get("/customers", params=params))
        names += [customer["name"] for customer in page["items"]]
        cursor = page["next_cursor"]

    assert names == expected_names


async def test_malformed_cursor_is_refused(client):
    response = await client.get("/customers", params={"cursor": "abc"})

    assert get_error_code(response) == "invalid_input"


@pytest.mark.parametrize("max_sorted_count", [1, 2])
async def test_coach_sees_assigned_and_booked_customers_only(
    branch, coach, customer, monkeypatch, max_sorted_count
):
    monkeypatch.setattr("app.services.customers.search.MAX_SORTED_OWN_COUNT", max_sorted_count)
    await create_customer(branch, "Assigned", coach_id=coach.id)
    await create_appointment(branch, staff=coach, customer=await create_customer(branch, "Booked"))

    assert await list_customer_names(coach.client) == ["Assigned", "Booked"]


async def test_coach_search_omits_other_customers(coach, customer):
    assert await list_customer_names(coach.client, search=customer.name) == []


@pytest.mark.parametrize("search", ["09", "3456"])
async def test_coach_phone_search_finds_only_own_customers(branch, coach, search):
    await create_customer(branch, "Assigned", phone=PHONE, coach_id=coach.id)
    await create_customer(branch, "Other", phone=PHONE)

    assert await list_customer_names(coach.client, search=search) == ["Assigned"]


async def test_is_own_narrows_the_list_of_all_customers(branch, client, customer):
    await create_customer(branch, "Assigned", coach_id=branch.owner.id)

    assert await list_customer_names(client, is_own=True) == ["Assigned"]


async def test_duplicates_match_any_format_of_the_number(branch, client, customer):
    await create_customer(branch, "Ivy Chen", phone=PHONE)

    assert await list_duplicate_names(client, "0900-123-456") == ["Ivy Chen"]


async def test_incomplete_number_has_no_duplicates(branch, client):
    await create_customer(branch, phone=PHONE)

    assert await list_duplicate_names(client, "0900") == []


async def test_duplicates_omit_customers_outside_a_coach_scope(branch, coach):
    await create_customer(branch, phone=PHONE)

    assert await list_duplicate_names(coach.client, PHONE) == []


async def test_duplicates_omit_other_brands(branch, client):
    await create_customer(await create_brand(branch), phone=PHONE)

    assert await list_duplicate_names(client, PHONE) == []
