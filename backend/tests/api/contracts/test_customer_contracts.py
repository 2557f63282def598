import pytest
from PIL import Image
from sqlalchemy.exc import DBAPIError
from sqlmodel import delete, select

from app.models.contracts import SignedContract
from app.models.files import StoredFile
from dev.signatures import encode_png_data_uri
from tests.support.contracts import (
    archive_template,
    create_contract,
    create_template,
    list_stored_contracts,
    prepare_signing_body,
    send_signing_body,
)
from tests.support.sales import create_paid_order
from tests.support.server import get_body, get_error_code


@pytest.fixture
async def template(branch):
    return await create_template(branch)


@pytest.fixture
async def contract(branch, customer, template):
    return await create_contract(branch, customer, template)


async def test_contract_stores_the_text_typed_name_and_time(server, contract):
    assert (contract.text, contract.signer_name, contract.signed_at) == (
        "I, Hana Sato, agree.",
        "H. Sato",
        server.now,
    )


async def test_contract_keeps_its_text_when_the_template_changes(
    server, client, template, contract
):
    await server.update_row(template, body="Other terms")

    assert get_body(await client.get(f"/contracts/{contract.id}"))["text"] == "I, Hana Sato, agree."


async def test_signature_is_not_a_public_file(server, contract):
    response = await server.create_client().get(f"/public/files/{contract.signature_file_id}")

    assert get_error_code(response) == "not_found"


async def test_signature_for_a_text_that_changed_is_refused(server, client, customer, template):
    body = await prepare_signing_body(client, customer, template)
    await server.update_row(template, body="Other terms")

    assert get_error_code(await send_signing_body(client, customer, body)) == "contract_changed"


async def test_archived_template_cannot_be_signed(client, customer, template):
    body = await prepare_signing_body(client, customer, template)
    await archive_template(client, template)

    assert get_error_code(await send_signing_body(client, customer, body)) == "template_archived"


@pytest.mark.parametrize(
    "image",
    [
        pytest.param(encode_png_data_uri(Image.new("RGBA", (600, 300))), id="blank"),
        pytest.param(encode_png_data_uri(Image.new("1", (3000, 3000))), id="oversized"),
        pytest.param("data:image/png;base64,aGVsbG8=", id="not_png"),
        pytest.param("data:image/png;base64,a", id="not_base64"),
    ],
)
async def test_unusable_signature_is_refused(client, customer, template, image):
    body = await prepare_signing_body(client, customer, template, image=image)

    assert get_error_code(await send_signing_body(client, customer, body)) == "invalid_signature"


async def test_repeated_request_signs_once(client, customer, template):
    body = await prepare_signing_body(client, customer, template)

    await send_signing_body(client, customer, body)
    await send_signing_body(client, customer, body)

    assert len(get_body(await client.get(f"/customers/{customer.id}/contracts"))) == 1


async def test_coach_cannot_read_the_contract_of_a_customer_outside_their_scope(coach, contract):
    assert get_error_code(await coach.client.get(f"/contracts/{contract.id}")) == "not_found"


@pytest.mark.parametrize("values", [{"text": "Other"}, {"signer_name": ""}, {"title": "Other"}])
async def test_database_refuses_to_change_a_contract(server, contract, values):
    with pytest.raises(DBAPIError, match="append-only"):
        await server.update_row(contract, **values)


async def test_database_refuses_to_delete_a_contract(server, contract):
    with pytest.raises(DBAPIError, match="append-only"):
        async with server.begin_transaction() as session:
            await session.exec(delete(SignedContract).where(SignedContract.id == contract.id))


async def test_anonymizing_erases_the_contract(branch, client, customer, contract):
    await create_paid_order(branch, customer)

    get_body(await client.delete(f"/customers/{customer.id}"))

    [erased] = await list_stored_contracts(branch)
    assert (erased.text, erased.signer_name, erased.signature_file_id) == ("", "", None)


async def test_deleting_a_customer_deletes_the_contract_and_signature(
    server, branch, client, customer, contract
):
    get_body(await client.delete(f"/customers/{customer.id}"))

    assert await list_stored_contracts(branch) == []
    statement = select(StoredFile).where(StoredFile.id == contract.signature_file_id)
    assert await server.fetch_all(statement) == []
