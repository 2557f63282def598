from dataclasses import replace
from uuid import uuid4

import pytest

from app.adapters.messaging.provider import ConfiguredChannelProvider
from app.config import EmailCredential
from app.jobs.outbox import drain_outbox
from app.rules.default_roles import COACH_ROLE
from app.rules.permissions import Permission
from dev.messaging import EMAIL_CREDENTIAL_REF
from tests.support.customers import create_customer
from tests.support.messaging import (
    connect_channel,
    create_failed_message,
    list_messages,
    opt_out_customer,
    send_message,
)
from tests.support.organization import create_employee
from tests.support.server import get_body, get_error_code


@pytest.fixture
async def messaging_coach(branch):
    return await create_employee(branch, [*COACH_ROLE.permissions, Permission.MESSAGES_SEND])


@pytest.fixture
def production_provider(server, branch):
    credentials = {
        "ours": EmailCredential(type="email", organization_id=branch.brand.organization_id),
        "theirs": EmailCredential(type="email", organization_id=uuid4()),
    }
    adapters = server.adapters
    provider = ConfiguredChannelProvider(credentials, adapters.email_sender, adapters.clock)
    server.app.state.runtime = replace(
        server.runtime, adapters=replace(adapters, message_channels=provider)
    )


async def test_settings_offer_only_the_credentials_of_the_organization(client, production_provider):
    settings = get_body(await client.get("/message-channel"))

    assert settings["options"] == [{"credential_ref": "ours", "type": "email"}]


async def test_credential_of_another_organization_is_refused(branch, production_provider):
    assert get_error_code(await connect_channel(branch, "theirs")) == "credential_not_configured"


async def test_credential_removed_from_the_settings_fails_the_message(
    server, client, customer, production_provider
):
    get_body(await send_message(client, customer))

    await drain_outbox(server.runtime)

    [message] = await list_messages(client)
    assert message["failure_reason"] == "no_channel"


async def test_manual_messages_cannot_be_disabled(branch):
    assert (
        get_error_code(await connect_channel(branch, disabled_kinds=["manual"])) == "invalid_input"
    )


async def test_braces_in_a_message_stay_text(client, customer):
    message = get_body(await send_message(client, customer, body="{business_name} {0}"))

    assert message["body"] == "{business_name} {0}"


async def test_repeated_request_logs_one_message(client, customer):
    idempotency_key = uuid4()

    for _ in range(2):
        get_body(await send_message(client, customer, idempotency_key=idempotency_key))

    assert len(await list_messages(client)) == 1


async def test_blank_message_is_refused(client, customer):
    assert get_error_code(await send_message(client, customer, body=" ")) == "invalid_input"


async def test_message_to_an_opted_out_customer_is_refused(client, customer):
    await opt_out_customer(client, customer)

    assert get_error_code(await send_message(client, customer)) == "customer_opted_out"


@pytest.mark.parametrize(
    ("credential_ref", "expected_code"),
    [(None, "no_message_channel"), (EMAIL_CREDENTIAL_REF, "customer_has_no_email")],
)
async def test_reachability_names_the_refusal_in_advance(
    branch, client, customer, credential_ref, expected_code
):
    await connect_channel(branch, credential_ref)

    reachability = get_body(await client.get(f"/customers/{customer.id}/reachability"))

    assert reachability["refusal_code"] == expected_code
    assert get_error_code(await send_message(client, customer)) == expected_code


async def test_log_filters_by_status(branch, client, customer):
    failed_message = await create_failed_message(branch)
    await send_message(client, customer)

    [message] = await list_messages(client, status="failed")

    assert message["id"] == str(failed_message.id)


async def test_coach_sees_only_messages_to_their_own_customers(
    branch, client, customer, messaging_coach
):
    for recipient in (customer, await create_customer(branch, "Own", coach_id=messaging_coach.id)):
        await send_message(client, recipient)

    messages = await list_messages(messaging_coach.client)

    assert [message["customer_name"] for message in messages] == ["Own"]


async def test_coach_cannot_message_another_customer(customer, messaging_coach):
    assert get_error_code(await send_message(messaging_coach.client, customer)) == "not_found"
