from uuid import uuid4

from sqlmodel import select

from app.models.contracts import ContractTemplate, SignedContract
from app.rules.contracts import TemplateKind
from dev.signatures import draw_signature
from tests.support.customers import create_customer
from tests.support.server import get_body

SIGNATURE_IMAGE = draw_signature()


async def create_template(branch, body="I, {{name}}, agree.", **values):
    defaults = {"kind": TemplateKind.CUSTOMER, "title": "Waiver"}
    template = ContractTemplate(brand_id=branch.brand.id, body=body, **defaults | values)
    return await branch.server.insert_row(template)


async def create_onboarding_template(branch, title="Code of conduct", **values):
    return await create_template(branch, kind=TemplateKind.ONBOARDING, title=title, **values)


async def archive_template(client, template):
    get_body(
        await client.put(f"/contract-templates/{template.id}/archived", json={"is_archived": True})
    )


def build_signature(draft, **overrides):
    return {
        "digest": draft["digest"],
        "image": SIGNATURE_IMAGE,
        "signer_name": "H. Sato",
    } | overrides


def build_signing_body(template_id, draft, **signature_overrides):
    signature = build_signature(draft, **signature_overrides)
    return {"idempotency_key": uuid4(), "template_id": template_id, "signature": signature}


async def prepare_signing_body(client, customer, template, **signature_overrides):
    response = await client.get(
        f"/customers/{customer.id}/contract-draft", params={"template_id": template.id}
    )
    return build_signing_body(template.id, get_body(response), **signature_overrides)


async def send_signing_body(client, customer, body):
    return await client.post(f"/customers/{customer.id}/contracts", json=body)


async def list_stored_contracts(branch):
    statement = select(SignedContract).where(SignedContract.branch_id == branch.id)
    return await branch.server.fetch_all(statement.order_by(SignedContract.id))


async def create_contract(branch, customer=None, template=None):
    customer = customer or await create_customer(branch)
    client = branch.owner.client
    body = await prepare_signing_body(client, customer, template or await create_template(branch))
    get_body(await send_signing_body(client, customer, body))
    return (await list_stored_contracts(branch))[-1]
