import asyncio

import pytest

from app.rules.permissions import EmployeeStatus, Module
from tests.support.contracts import (
    archive_template,
    build_signing_body,
    create_onboarding_template,
    create_template,
    list_stored_contracts,
)
from tests.support.organization import create_brand, create_employee, create_role, disable_module
from tests.support.server import get_body, get_error_code
from tests.support.team import add_employee


@pytest.fixture
async def templates(branch):
    """Two documents whose order differs from their creation order."""
    second = await create_onboarding_template(branch, "Second", position=2)
    return [await create_onboarding_template(branch, "First", position=1), second]


@pytest.fixture
async def new_hire(branch, templates):
    return await create_employee(branch, name="Nina Park", status=EmployeeStatus.ONBOARDING)


async def invite_employee(branch):
    return get_body(await add_employee(branch.owner.client, await create_role(branch)))


async def sign_next_document(employee, template_id=None):
    documents = get_body(await employee.client.get("/onboarding-documents"))
    [document] = [document for document in documents if document["draft"]]
    body = build_signing_body(template_id or document["template_id"], document["draft"])
    return await employee.client.post("/onboarding-documents", json=body)


async def get_status(client, employee):
    return get_body(await client.get(f"/employees/{employee.id}"))["status"]


async def test_invited_employee_starts_onboarding(branch, templates):
    assert (await invite_employee(branch))["status"] == "onboarding"


async def test_invited_employee_starts_active_without_a_document_of_their_brand(branch):
    await create_template(branch)
    await create_onboarding_template(branch, is_archived=True)
    await create_onboarding_template(await create_brand(branch))

    assert (await invite_employee(branch))["status"] == "active"


async def test_invited_employee_starts_active_while_the_module_is_disabled(branch, templates):
    await disable_module(branch, Module.CONTRACTS)

    assert (await invite_employee(branch))["status"] == "active"


async def test_later_document_cannot_be_signed_first(new_hire, templates):
    assert (
        get_error_code(await sign_next_document(new_hire, templates[1].id))
        == "document_out_of_order"
    )


async def test_employee_stays_onboarding_while_a_document_is_left(client, new_hire):
    get_body(await sign_next_document(new_hire))

    assert await get_status(client, new_hire) == "onboarding"


async def test_last_signature_activates_only_its_signer(branch, client, new_hire):
    other_hire = await create_employee(branch, status=EmployeeStatus.ONBOARDING)

    await sign_next_document(new_hire)
    await sign_next_document(new_hire)

    assert await get_status(client, new_hire) == "active"
    assert await get_status(client, other_hire) == "onboarding"


async def test_archiving_the_remaining_document_activates(client, new_hire, templates):
    await sign_next_document(new_hire)

    await archive_template(client, templates[1])

    assert await get_status(client, new_hire) == "active"


async def test_simultaneous_signing_and_archiving_activates(client, new_hire, templates):
    await asyncio.gather(sign_next_document(new_hire), archive_template(client, templates[1]))

    assert await get_status(client, new_hire) == "active"


async def test_disabling_the_module_activates(client, new_hire):
    get_body(await client.put("/modules/contracts", json={"is_enabled": False}))

    assert await get_status(client, new_hire) == "active"


async def test_employee_lists_their_documents_in_signing_order(new_hire):
    await sign_next_document(new_hire)
    await sign_next_document(new_hire)

    documents = get_body(await new_hire.client.get(f"/employees/{new_hire.id}/documents"))

    assert [document["title"] for document in documents] == ["First", "Second"]


async def test_colleague_cannot_read_a_signed_document(branch, new_hire, coach):
    await sign_next_document(new_hire)
    [contract] = await list_stored_contracts(branch)

    assert get_error_code(await coach.client.get(f"/contracts/{contract.id}")) == "not_found"
