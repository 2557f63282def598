from urllib.parse import quote

import pytest

from app.web.steps import ContactForm, Selection
from tests.support.edge_values import TEXTS, is_url_encodable, list_edge_values
from tests.support.server import DEFAULT_DATE, get_instant
from tests.support.visitors import open_page, submit_form

ENCODABLE_TEXTS = [*filter(is_url_encodable, TEXTS), "9" * 5000]


@pytest.mark.parametrize("field_name", ContactForm.model_fields)
async def test_edge_value_in_the_form_causes_no_server_error(visitor, field_name):
    for hour, value in enumerate(ENCODABLE_TEXTS, start=13):
        response = await submit_form(visitor, f"{hour}:00", **{field_name: value})

        assert not response.is_server_error, value


@pytest.mark.parametrize("field_name", Selection.model_fields)
@pytest.mark.parametrize(
    "step", [{"date": DEFAULT_DATE}, {"start_at": get_instant("10:00").isoformat()}]
)
async def test_edge_value_in_the_selection_causes_no_server_error(visitor, field_name, step):
    schema = Selection.model_json_schema()["properties"][field_name]["anyOf"][0]
    contact = {"name": "Ivy Lin", "phone": "0900123456"}

    for value in [*list_edge_values(field_name, schema), *ENCODABLE_TEXTS]:
        params = {"service_id": visitor.service.id} | step | {field_name: value}
        page = await open_page(visitor, **params)
        submission = await visitor.client.post(page.url, data=contact)

        assert not page.is_server_error, value
        assert not submission.is_server_error, value


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/book/{}"),
        ("POST", "/book/{}"),
        ("GET", "/book/static/{}"),
        ("GET", "/book/manage/{}"),
        ("POST", "/book/manage/{}/cancel"),
        ("GET", "/book/messages/{}/preferences"),
        ("POST", "/book/messages/{}/preferences"),
    ],
)
async def test_edge_value_in_the_path_causes_no_server_error(server, method, path):
    for value in ENCODABLE_TEXTS:
        response = await server.create_client().request(
            method, path.format(quote(value)), data={"is_opted_out": True}
        )

        assert not response.is_server_error, value
