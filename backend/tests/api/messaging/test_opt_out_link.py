from urllib.parse import urlsplit

import pytest

from app.jobs.outbox import drain_outbox
from tests.support.messaging import opt_out_customer, send_message
from tests.support.server import get_body


@pytest.fixture
async def opt_out_path(server, client, channel, customer):
    await send_message(client, customer)
    await drain_outbox(server.runtime)
    return urlsplit(channel.sent_messages[0].envelope.opt_out_url).path


async def is_opted_out(client, customer):
    return get_body(await client.get(f"/customers/{customer.id}"))["is_opted_out"]


async def test_opening_the_link_changes_nothing(server, client, customer, opt_out_path):
    response = await server.create_client().get(opt_out_path)

    assert "Stop messages?" in response.text
    assert not await is_opted_out(client, customer)


async def test_customer_opts_out_on_the_page(server, client, customer, opt_out_path):
    await server.create_client().post(opt_out_path, data={"is_opted_out": "true"})

    assert await is_opted_out(client, customer)


async def test_customer_opts_back_in_on_the_page(server, client, customer, opt_out_path):
    await opt_out_customer(client, customer)

    await server.create_client().post(opt_out_path, data={"is_opted_out": "false"})

    assert not await is_opted_out(client, customer)


@pytest.mark.parametrize("token", ["unknown", "%00"])
async def test_unknown_token_is_not_found(server, token):
    response = await server.create_client().get(f"/book/messages/{token}/preferences")

    assert response.status_code == 404
