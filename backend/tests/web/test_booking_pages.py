import re
from html import unescape
from uuid import uuid4

import pytest

from app.rules.permissions import Module
from tests.support.images import encode_image
from tests.support.organization import disable_module
from tests.support.server import get_body, get_instant
from tests.support.visitors import (
    list_stored_appointments,
    list_stored_customers,
    open_page,
    submit_form,
)


async def test_submitted_form_leads_to_the_private_link(visitor, branch):
    response = await submit_form(visitor)

    [appointment] = await list_stored_appointments(branch)
    assert response.url.path == f"/book/manage/{appointment.visitor_token}"


async def test_resubmitted_form_books_once(visitor, branch, other_coach):
    idempotency_key = uuid4()

    await submit_form(visitor, idempotency_key=idempotency_key)
    await submit_form(visitor, idempotency_key=idempotency_key)

    assert len(await list_stored_appointments(branch)) == 1


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"phone": "12"}, "That doesn’t look like a phone number."),
        ({"phone": " "}, "This is required."),
        ({"time": "12:00"}, "That time is no longer free."),
    ],
)
async def test_refused_form_gives_the_reason_and_keeps_the_name(
    visitor, overrides, expected_message
):
    response = await submit_form(visitor, **overrides)

    assert expected_message in response.text
    assert 'value="Ivy Lin"' in response.text


async def test_form_for_a_taken_time_can_be_sent_for_the_next_open_one(visitor):
    await visitor.book_slot("09:00")
    refusal = await submit_form(visitor, "09:00")
    first_action = unescape(re.search(r'formaction="(.*?)"', refusal.text)[1])

    response = await visitor.client.post(
        refusal.url.join(first_action),
        data={"name": "Ivy Lin", "phone": "0900123456"},
        follow_redirects=True,
    )

    assert "10:00–11:00" in response.text


async def test_refused_form_stores_no_customer(visitor, branch):
    await submit_form(visitor, "12:00")

    assert await list_stored_customers(branch) == []


async def test_oversized_form_is_refused(visitor):
    response = await submit_form(visitor, name="x" * 2_000_000)

    assert response.status_code == 413


async def test_markup_in_a_name_stays_text(visitor):
    response = await submit_form(visitor, name="<img src=x>")

    assert "<dd>&lt;img src=x&gt;</dd>" in response.text


async def test_policy_allows_no_script(visitor):
    policy = (await open_page(visitor)).headers["Content-Security-Policy"]

    assert policy.startswith("default-src 'none';")
    assert "script-src" not in policy


async def test_page_shows_the_brand_logo(client, visitor):
    brand = get_body(await client.put("/brand/logo", files={"file": encode_image()}))

    assert f'src="/public/files/{brand["logo_file_id"]}"' in (await open_page(visitor)).text


async def test_full_day_links_to_the_next_open_date(server, visitor):
    server.set_time(get_instant("20:00"))

    assert "See Wed 3 Mar" in (await open_page(visitor, service_id=visitor.service.id)).text


async def test_unknown_service_returns_to_the_first_step(visitor):
    assert "<h1>Choose a service</h1>" in (await open_page(visitor, service_id=uuid4())).text


async def test_malformed_address_is_explained(visitor):
    assert "This page doesn’t exist." in (await open_page(visitor, date="soon")).text


async def test_unknown_booking_code_is_explained(visitor):
    visitor.booking_code = "NOSUCHCODE"

    assert "This booking code isn’t in use." in (await open_page(visitor)).text


async def test_disabled_module_is_explained(visitor, branch):
    await disable_module(branch, Module.VISITOR_BOOKING)

    assert "isn’t taking online bookings" in (await open_page(visitor)).text
