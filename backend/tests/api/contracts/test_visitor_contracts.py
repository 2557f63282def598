import re

import pytest

from app.rules.permissions import Module
from app.web.site import STATIC_DIRECTORY
from tests.support.contracts import (
    SIGNATURE_IMAGE,
    build_signature,
    create_template,
    list_stored_contracts,
)
from tests.support.customers import create_customer
from tests.support.organization import disable_module
from tests.support.server import get_body, get_error_code, get_instant
from tests.support.visitors import VISITOR_PHONE, list_stored_appointments, open_page, submit_form


@pytest.fixture(autouse=True)
async def template(server, branch, service):
    template = await create_template(branch, "<b>{{name}}</b> books {{item}}.")
    await server.update_row(service, contract_template_id=template.id)
    return template


@pytest.fixture
async def draft(visitor, service):
    path = f"/public/branches/{visitor.booking_code}/contract"
    return get_body(await visitor.client.get(path, params={"service_id": service.id}))["draft"]


async def open_details_page(visitor):
    return await open_page(
        visitor, service_id=visitor.service.id, start_at=get_instant("10:00").isoformat()
    )


async def submit_signed_form(visitor, draft, **overrides):
    return await submit_form(
        visitor, contract_digest=draft["digest"], signature=SIGNATURE_IMAGE, **overrides
    )


async def test_booking_without_a_signature_is_refused(visitor):
    assert get_error_code(await visitor.book_slot()) == "contract_required"


async def test_contract_holds_the_typed_name_and_not_the_matched_customers(visitor, branch, draft):
    customer = await create_customer(branch, "Hana Sato", phone=VISITOR_PHONE)

    get_body(await visitor.book_slot(signature=build_signature(draft)))

    [contract] = await list_stored_contracts(branch)
    assert contract.customer_id == customer.id
    assert contract.text == "<b>Ivy Lin</b> books Personal training."


async def test_refused_booking_stores_no_contract(visitor, branch, draft):
    await submit_signed_form(visitor, draft, time="12:00")

    assert await list_stored_contracts(branch) == []


async def test_disabled_module_waives_the_contract(visitor, branch):
    await disable_module(branch, Module.CONTRACTS)

    await visitor.book_slot()

    assert len(await list_stored_appointments(branch)) == 1


async def test_page_shows_the_contract_as_text(visitor):
    assert "&lt;/b&gt; books Personal training." in (await open_details_page(visitor)).text


async def test_page_may_run_only_its_own_script(visitor):
    response = await open_details_page(visitor)

    [nonce] = re.findall(r'<script [^>]*nonce="(.*?)"', response.text)
    assert response.headers["Content-Security-Policy"].endswith(f"script-src 'nonce-{nonce}'")


async def test_page_with_a_long_contract_and_its_assets_is_under_100_kb(server, visitor, template):
    await server.update_row(template, body="x" * 15_000)

    response = await open_details_page(visitor)

    asset_byte_count = sum(path.stat().st_size for path in STATIC_DIRECTORY.iterdir())
    assert len(response.content) + asset_byte_count < 100_000


async def test_form_without_a_signature_names_the_contract(visitor):
    assert "Read and sign “Waiver” to book." in (await submit_form(visitor)).text


async def test_refused_form_keeps_the_signature(visitor, draft):
    assert SIGNATURE_IMAGE in (await submit_signed_form(visitor, draft, phone="12")).text


async def test_form_for_a_changed_contract_drops_the_signature(server, visitor, template, draft):
    await server.update_row(template, body="Other terms")

    response = await submit_signed_form(visitor, draft)

    assert "The contract has just changed." in response.text
    assert SIGNATURE_IMAGE not in response.text
