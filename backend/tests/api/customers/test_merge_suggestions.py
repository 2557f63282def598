import pytest

from tests.support.customers import create_customer
from tests.support.organization import create_brand
from tests.support.sales_operations import merge_customers
from tests.support.server import get_body

PHONE, OTHER_PHONE = "+886900123456", "+886900654321"
EMAIL = "hana@example.com"


async def list_suggested_pairs(client):
    suggestions = get_body(await client.get("/customer-merges/suggestions"))
    return [(pair["customer"]["id"], pair["duplicate"]["id"]) for pair in suggestions]


@pytest.fixture
async def original(branch):
    return await create_customer(branch, "Hana Sato", phone=PHONE, email=EMAIL)


@pytest.mark.parametrize(
    "values",
    [
        {"name": "HANA SATO", "phone": PHONE},
        {"name": "Hana Sato"},
        {"name": "Hana Sato", "phone": OTHER_PHONE, "email": EMAIL},
        {"name": "Hana", "phone": PHONE},
    ],
)
async def test_probable_duplicate_is_suggested(branch, client, original, values):
    duplicate = await create_customer(branch, **values)

    assert await list_suggested_pairs(client) == [(str(original.id), str(duplicate.id))]


@pytest.mark.parametrize(("name", "phone"), [("Ken Sato", PHONE), ("Hana Sato", OTHER_PHONE)])
async def test_one_matching_detail_is_not_enough(branch, client, original, name, phone):
    await create_customer(branch, name, phone=phone)

    assert await list_suggested_pairs(client) == []


async def test_customer_of_another_brand_is_not_suggested(branch, client):
    await create_customer(await create_brand(branch))
    await create_customer(branch)

    assert await list_suggested_pairs(client) == []


async def test_merged_duplicates_are_not_suggested(branch, client, original):
    for _ in range(2):
        get_body(await merge_customers(client, original, await create_customer(branch)))

    assert await list_suggested_pairs(client) == []


async def test_candidates_share_the_phone_or_the_name(branch, client, original):
    await create_customer(branch, "Hana Sato")
    await create_customer(branch, "Ken Sato", phone=PHONE)
    await create_customer(branch, "Leo Park")

    response = await client.get("/customer-merges/candidates", params={"customer_id": original.id})

    assert [row["name"] for row in get_body(response)] == ["Ken Sato", "Hana Sato"]
