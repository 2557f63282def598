from datetime import datetime, timedelta

import pytest

from tests.support.server import generate_email, get_body, get_error_code


@pytest.fixture
def email():
    return generate_email()


async def sign_in_device(server, email, **values):
    anonymous = server.create_client()
    get_body(await anonymous.post("/auth/request-code", json={"email": email}))
    body = {"email": email, "code": server.adapters.email_sender.find_sign_in_code(email)}
    return server.create_client(
        get_body(await anonymous.post("/auth/verify", json=body | values))["token"]
    )


async def list_devices(client):
    return get_body(await client.get("/account/sessions"))


async def get_language(client):
    return get_body(await client.get("/account"))["language"]


async def test_current_device_is_listed_first(server, email):
    await sign_in_device(server, email, device_name="Pixel 9")
    phone = await sign_in_device(server, email, device_name="iPhone")

    devices = await list_devices(phone)

    assert [(device["device_name"], device["is_current"]) for device in devices] == [
        ("iPhone", True),
        ("Pixel 9", False),
    ]


async def test_use_of_a_device_is_recorded(server, email):
    phone = await sign_in_device(server, email)
    server.set_time(server.now + timedelta(hours=1))

    [device] = await list_devices(phone)

    assert datetime.fromisoformat(device["last_used_at"]) == server.now


async def test_signed_out_device_is_refused(server, email):
    lost_phone = await sign_in_device(server, email)
    [lost_device] = await list_devices(lost_phone)
    phone = await sign_in_device(server, email)

    get_body(await phone.delete(f"/account/sessions/{lost_device['id']}"))

    assert get_error_code(await lost_phone.get("/account")) == "unauthenticated"


async def test_device_of_another_user_is_not_found(server, email):
    [device] = await list_devices(await sign_in_device(server, generate_email()))
    phone = await sign_in_device(server, email)

    assert get_error_code(await phone.delete(f"/account/sessions/{device['id']}")) == "not_found"


async def test_only_the_first_phone_sets_the_language(server, email):
    await sign_in_device(server, email, language="zh-Hant")

    assert await get_language(await sign_in_device(server, email, language="en")) == "zh-Hant"


async def test_language_can_be_changed(server, email):
    phone = await sign_in_device(server, email)

    get_body(await phone.put("/account/language", json={"language": "zh-Hant"}))

    assert await get_language(phone) == "zh-Hant"
