from io import BytesIO

import pytest
from PIL import Image

from tests.support.images import encode_image
from tests.support.organization import DEFAULT_WEEKLY_HOURS, build_day_hours
from tests.support.server import generate_email, get_body, get_error_code
from tests.support.setup import build_setup_body


@pytest.fixture
async def user_client(server):
    return server.create_client(await server.create_token(generate_email()))


@pytest.fixture
async def branch_path(user_client):
    response = await user_client.post("/organizations", json=build_setup_body())
    return f"/branches/{get_body(response)['branch_id']}"


async def list_memberships(user_client):
    return get_body(await user_client.get("/account"))["memberships"]


async def test_first_branch_is_the_head_office(user_client, branch_path):
    [membership] = await list_memberships(user_client)

    assert membership["branch"]["is_head_office"]


async def test_creator_becomes_the_default_merchant(user_client, branch_path):
    [membership] = await list_memberships(user_client)

    assert membership["is_default_merchant"]


async def test_setup_creates_the_four_default_roles(user_client, branch_path):
    roles = get_body(await user_client.get(f"{branch_path}/roles"))

    assert [role["name"] for role in roles] == ["Owner", "Manager", "Front desk", "Coach"]


async def test_owner_is_bookable(user_client, branch_path):
    staff = get_body(await user_client.get(f"{branch_path}/staff"))

    assert [member["name"] for member in staff] == ["Alex Chen"]


async def test_setup_stores_the_hours(user_client, branch_path):
    hours = get_body(await user_client.get(f"{branch_path}/business-hours"))

    assert hours["weekly_hours"] == DEFAULT_WEEKLY_HOURS


async def test_repeated_setup_request_creates_one_business(user_client):
    body = build_setup_body()
    for _ in range(2):
        get_body(await user_client.post("/organizations", json=body))

    assert len(await list_memberships(user_client)) == 1


async def test_refused_setup_stores_nothing(user_client):
    body = build_setup_body(weekly_hours=[build_day_hours(1, breaks=[(19, 20)])])

    await user_client.post("/organizations", json=body)

    assert await list_memberships(user_client) == []


async def test_email_outside_the_allowlist_cannot_set_up(server, user_client, monkeypatch):
    monkeypatch.setattr(server.runtime.settings, "signup_allowlist", {"founder@example.com"})

    response = await user_client.post("/organizations", json=build_setup_body())

    assert get_error_code(response) == "signup_not_allowed"


@pytest.mark.parametrize(
    ("section", "field", "value"),
    [
        ("branch", "timezone", "Mars/Olympus"),
        ("branch", "name", "   "),
        ("brand", "name", "Nul\x00"),
        ("brand", "currency", "ABC"),
        ("brand", "phone_region", "ZZ"),
        ("brand", "primary_color", "red"),
    ],
)
async def test_invalid_value_is_refused_at_its_field(user_client, section, field, value):
    body = build_setup_body()
    body[section][field] = value

    response = await user_client.post("/organizations", json=body)

    assert response.json()["params"] == {"field": f"{section}.{field}"}


async def test_added_branch_joins_the_brand(user_client, branch_path):
    get_body(await user_client.post(f"{branch_path}/brand/branches", json=build_setup_body()))

    first, second = await list_memberships(user_client)
    assert first["brand"]["id"] == second["brand"]["id"]


async def test_added_brand_has_its_own_head_office(user_client, branch_path):
    get_body(await user_client.post(f"{branch_path}/organization/brands", json=build_setup_body()))

    memberships = await list_memberships(user_client)
    assert [membership["branch"]["is_head_office"] for membership in memberships] == [True, True]


async def test_regional_options_suggest_a_currency_and_time_zone(user_client):
    regions = get_body(await user_client.get("/regional-options"))["regions"]

    expected = {"code": "TW", "name": "Taiwan", "currency": "TWD", "timezones": ["Asia/Taipei"]}
    assert expected in regions


async def test_logo_is_served_scaled_down_without_a_token(server, client):
    brand = get_body(await client.put("/brand/logo", files={"file": encode_image((1280, 640))}))

    response = await server.create_client().get(f"/public/files/{brand['logo_file_id']}")

    assert Image.open(BytesIO(response.content)).size == (320, 160)


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_previous_logo_is_no_longer_served(server, client, method):
    files = {"file": encode_image()}
    brand = get_body(await client.put("/brand/logo", files=files))

    get_body(await client.request(method, "/brand/logo", files=files))

    response = await server.create_client().get(f"/public/files/{brand['logo_file_id']}")
    assert response.status_code == 404


async def test_logo_above_the_json_body_limit_is_accepted(client):
    large_image = encode_image((1000, 1000), compress_level=0)

    assert (await client.put("/brand/logo", files={"file": large_image})).is_success


async def test_logo_that_is_not_an_image_is_refused(client):
    response = await client.put("/brand/logo", files={"file": b"<svg></svg>"})

    assert get_error_code(response) == "invalid_image"


async def test_logo_above_10_mb_is_refused(client):
    response = await client.put("/brand/logo", files={"file": bytes(11 * 1024 * 1024)})

    assert response.status_code == 413


@pytest.fixture
async def chinese_branch_path(user_client):
    get_body(await user_client.put("/account/language", json={"language": "zh-Hant"}))
    response = await user_client.post("/organizations", json=build_setup_body())
    return f"/branches/{get_body(response)['branch_id']}"


async def test_brand_takes_the_language_of_its_owner(user_client, chinese_branch_path):
    [membership] = await list_memberships(user_client)

    assert membership["brand"]["language"] == "zh-Hant"


async def test_default_roles_follow_the_language_of_the_brand(user_client, chinese_branch_path):
    [membership] = await list_memberships(user_client)

    assert membership["role_names"] == ["負責人"]


async def test_default_leave_types_follow_the_language_of_the_brand(
    user_client, chinese_branch_path
):
    leave_types = get_body(await user_client.get(f"{chinese_branch_path}/leave-types"))

    assert [leave_type["name"] for leave_type in leave_types] == ["特休", "病假", "事假"]
