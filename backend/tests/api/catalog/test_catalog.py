import pytest

from tests.support.appointments import create_appointment, get_appointment
from tests.support.catalog import create_category, create_resource, create_service
from tests.support.server import get_body, get_error_code

SERVICE_BODY = {
    "name": "Cut",
    "duration_minutes": 60,
    "price": "900",
    "category_id": None,
    "is_resource_required": False,
}


async def get_catalog(client):
    return get_body(await client.get("/catalog"))


@pytest.mark.parametrize(
    ("currency", "price", "expected_price"), [("TWD", "10.005", "10.01"), ("JPY", "10.5", "11")]
)
async def test_price_is_rounded_half_up_to_the_minor_unit(
    server, branch, client, currency, price, expected_price
):
    await server.update_row(branch.brand, currency=currency)

    service = get_body(await client.post("/services", json=SERVICE_BODY | {"price": price}))

    assert service["price"] == expected_price


@pytest.mark.parametrize("price", ["-1", "NaN", "1e400", "ten"])
async def test_invalid_price_is_refused(client, price):
    response = await client.post("/services", json=SERVICE_BODY | {"price": price})

    assert response.json()["params"] == {"field": "price"}


async def test_unused_service_is_deleted(client, service):
    get_body(await client.delete(f"/services/{service.id}"))

    assert (await get_catalog(client))["services"] == []


async def test_booked_service_is_archived(branch, client, service):
    await create_appointment(branch, service=service)

    get_body(await client.delete(f"/services/{service.id}"))

    assert (await get_catalog(client))["services"][0]["is_archived"]


async def test_booked_resource_is_archived(branch, client):
    resource = await create_resource(branch)
    await create_appointment(branch, resource_id=resource.id)

    get_body(await client.delete(f"/resources/{resource.id}"))

    assert (await get_catalog(client))["resources"][0]["is_archived"]


async def test_archived_service_cannot_be_booked(server, service, book_appointment):
    await server.update_row(service, is_archived=True)

    assert get_error_code(await book_appointment("10:00")) == "service_archived"


async def test_saving_an_archived_service_restores_it(branch, client):
    service = await create_service(branch, is_archived=True)

    saved_service = get_body(await client.put(f"/services/{service.id}", json=SERVICE_BODY))

    assert not saved_service["is_archived"]


async def test_new_price_leaves_existing_appointments_unchanged(branch, client, service):
    appointment = await create_appointment(branch, service=service)

    get_body(await client.put(f"/services/{service.id}", json=SERVICE_BODY))

    assert (await get_appointment(client, appointment.id))["price"] == "1200.00"


async def test_deleting_a_category_keeps_its_services(branch, client):
    category = await create_category(branch)
    await create_service(branch, category_id=category.id)

    get_body(await client.delete(f"/categories/{category.id}"))

    assert [item["category_id"] for item in (await get_catalog(client))["services"]] == [None]
