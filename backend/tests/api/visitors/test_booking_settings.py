import pytest

from app.rules.permissions import Permission
from tests.support.organization import create_employee
from tests.support.server import get_body, get_error_code


async def update_settings(client, **overrides):
    body = {"slot_interval_minutes": 30, "booking_window_days": 60} | overrides
    return await client.put("/booking-settings", json=body)


async def test_booking_url_is_on_the_public_address(server, branch, coach):
    settings = get_body(await coach.client.get("/booking-settings"))

    public_url = server.runtime.settings.public_url
    assert settings["booking_url"] == f"{public_url}book/{branch.row.booking_code}"


async def test_regenerating_invalidates_the_old_code(client, visitor):
    await client.post("/booking-settings/code")

    assert get_error_code(await visitor.get_catalog()) == "booking_code_not_recognized"


async def test_regenerated_code_takes_bookings(client, visitor):
    visitor.booking_code = get_body(await client.post("/booking-settings/code"))["booking_code"]

    assert (await visitor.book_slot()).is_success


async def test_slot_interval_spaces_the_slots(client, visitor):
    await update_settings(client, slot_interval_minutes=60)

    assert len(get_body(await visitor.list_slots())["start_times"]) == 8


async def test_booking_window_sets_the_last_date(client, visitor):
    await update_settings(client, booking_window_days=7)

    assert get_body(await visitor.get_catalog())["last_date"] == "2027-03-09"


@pytest.mark.parametrize("field", ["slot_interval_minutes", "booking_window_days"])
async def test_zero_is_refused_at_its_field(client, field):
    response = await update_settings(client, **{field: 0})

    assert response.json()["params"] == {"field": field}


async def test_head_office_code_needs_the_default_merchant(branch):
    admin = await create_employee(branch, Permission)

    response = await admin.client.post("/booking-settings/code")

    assert get_error_code(response) == "default_merchant_required"
