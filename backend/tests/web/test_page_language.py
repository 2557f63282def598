import re
from html import unescape

import pytest

from app.rules.languages import Language
from app.rules.permissions import Module
from tests.support.organization import disable_module
from tests.support.server import get_body, get_instant
from tests.support.visitors import list_stored_appointments, open_page, submit_form


@pytest.mark.parametrize(
    ("accept_language", "brand_language", "expected_language"),
    [("zh-TW", "en", "zh-Hant"), ("en-US", "zh-Hant", "en"), ("fr", "zh-Hant", "zh-Hant")],
)
async def test_page_follows_the_browser_and_then_the_brand(
    server, branch, visitor, accept_language, brand_language, expected_language
):
    await server.update_row(branch.brand, language=brand_language)
    visitor.client.headers["Accept-Language"] = accept_language

    response = await open_page(visitor)

    assert f'<html lang="{expected_language}">' in response.text


async def test_switch_shows_the_same_step_in_the_other_language(visitor):
    page = await open_page(visitor, service_id=visitor.service.id)
    link = unescape(re.search(r'href="([^"]*)" lang="zh-Hant"', page.text)[1])

    response = await visitor.client.get(page.url.join(link))

    assert "選擇時間" in response.text


async def test_switched_language_overrides_the_browser_on_later_pages(visitor):
    visitor.client.headers["Accept-Language"] = "en"
    await open_page(visitor, language="zh-Hant")

    assert "選擇服務" in (await open_page(visitor)).text


async def test_unknown_language_is_ignored(visitor):
    assert "Choose a service" in (await open_page(visitor, language="fr")).text


async def test_booking_stores_the_language_of_the_page(branch, visitor):
    await open_page(visitor, language="zh-Hant")

    await submit_form(visitor)

    [appointment] = await list_stored_appointments(branch)
    assert appointment.visitor_language == Language.TRADITIONAL_CHINESE


async def test_refused_form_gives_the_reason_in_the_language_of_the_page(visitor):
    visitor.client.headers["Accept-Language"] = "zh-TW"

    assert "電話號碼格式不正確" in (await submit_form(visitor, phone="12")).text


async def test_error_page_follows_the_browser(visitor):
    response = await visitor.client.get("/book/UNKNOWN", headers={"Accept-Language": "zh-TW"})

    assert "這個預約碼已停用" in response.text


async def test_error_page_of_a_booking_code_follows_the_brand(server, branch, visitor):
    await server.update_row(branch.brand, language="zh-Hant")
    await disable_module(branch, Module.VISITOR_BOOKING)

    response = await open_page(visitor)

    assert (response.status_code, response.headers["Content-Language"]) == (403, "zh-Hant")


async def test_error_page_of_a_private_link_follows_the_brand(server, branch, visitor):
    await server.update_row(branch.brand, language="zh-Hant")
    booking = get_body(await visitor.book_slot("10:00"))
    server.set_time(get_instant("10:00"))

    response = await visitor.client.post(f"/book/manage/{booking['token']}/cancel")

    assert (response.status_code, response.headers["Content-Language"]) == (409, "zh-Hant")
