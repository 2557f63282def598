from uuid import uuid4

from tests.support.contracts import create_onboarding_template, create_template
from tests.support.server import get_body, get_error_code


def build_template_body(**overrides):
    return {
        "idempotency_key": uuid4(),
        "kind": "onboarding",
        "title": "New",
        "body": "Text",
    } | overrides


async def list_onboarding_titles(client):
    [_, onboarding_group] = get_body(await client.get("/contract-templates"))
    return [template["title"] for template in onboarding_group["templates"]]


async def test_new_template_comes_after_reordered_ones(branch, client):
    first = await create_onboarding_template(branch, "First")
    second = await create_onboarding_template(branch, "Second")
    await client.put("/contract-templates/order", json={"template_ids": [second.id, first.id]})

    await client.post("/contract-templates", json=build_template_body())

    assert await list_onboarding_titles(client) == ["Second", "First", "New"]


async def test_repeated_request_creates_one_template(client):
    body = build_template_body()

    await client.post("/contract-templates", json=body)
    await client.post("/contract-templates", json=body)

    assert await list_onboarding_titles(client) == ["New"]


async def test_unknown_placeholder_is_named_at_the_body_field(client):
    response = await client.post("/contract-templates", json=build_template_body(body="{{salary}}"))

    assert response.json()["params"] == {"field": "body", "placeholder": "salary"}


async def test_save_from_a_stale_version_is_refused(branch, client):
    path = f"/contract-templates/{(await create_template(branch)).id}"
    get_body(await client.put(path, json=build_template_body(version=1)))

    response = await client.put(path, json=build_template_body(version=1))

    assert get_error_code(response) == "stale_version"


async def test_preview_uses_the_caller_and_the_first_service(client, service):
    body = build_template_body(
        kind="customer", body="{{name}}, {{item}}, {{price}}, {{branch}}, {{date}}"
    )

    draft = get_body(await client.post("/contract-templates/preview", json=body))

    assert draft["text_parts"] == ["Owner, Personal training, NT$1,200, Central, 2 March 2027"]


async def test_service_cannot_require_an_onboarding_document(branch, client, service):
    template = await create_onboarding_template(branch)
    body = service.model_dump() | {"contract_template_id": template.id}

    assert get_error_code(await client.put(f"/services/{service.id}", json=body)) == "not_found"


async def test_date_and_price_follow_the_language_of_the_brand(server, branch, client, service):
    await server.update_row(branch.brand, language="zh-Hant")
    body = build_template_body(kind="customer", body="{{date}} {{price}}")

    draft = get_body(await client.post("/contract-templates/preview", json=body))

    assert draft["text_parts"] == ["2027年3月2日 $1,200"]
