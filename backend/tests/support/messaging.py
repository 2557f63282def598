from uuid import uuid4

from app.adapters.messaging.channel import SendResult
from app.models.messaging import Message
from app.rules.messages import FailureReason
from dev.messaging import WEBHOOK_CREDENTIAL_REF
from tests.support.customers import create_customer
from tests.support.server import get_body

REJECTED = SendResult(FailureReason.REJECTED, "HTTP 422: Not a follower")
UNREACHABLE = SendResult(FailureReason.UNREACHABLE, "HTTP 503")


async def connect_channel(branch, credential_ref=WEBHOOK_CREDENTIAL_REF, disabled_kinds=()):
    body = {"credential_ref": credential_ref, "disabled_kinds": list(disabled_kinds)}
    return await branch.owner.client.put("/message-channel", json=body)


async def create_reachable_customer(branch):
    get_body(await connect_channel(branch))
    return await create_customer(branch)


async def create_failed_message(branch):
    message = Message(
        branch_id=branch.id,
        customer_id=(await create_reachable_customer(branch)).id,
        kind="manual",
        channel_type="webhook",
        body="Hello",
        status="failed",
        created_at=branch.server.now,
    )
    return await branch.server.insert_row(message)


async def send_message(client, customer, **overrides):
    body = {"idempotency_key": uuid4(), "customer_id": customer.id, "body": "Hello"}
    return await client.post("/messages", json=body | overrides)


async def list_messages(client, **params):
    """Return the first page of the log, newest first."""
    return get_body(await client.get("/messages", params=params))["items"]


async def list_message_kinds(client):
    return [message["kind"] for message in await list_messages(client)]


async def opt_out_customer(client, customer):
    get_body(await client.put(f"/customers/{customer.id}/opt-out", json={"is_opted_out": True}))


async def move_appointment(client, appointment, **changes):
    path = f"/appointments/{appointment['id']}/move"
    return get_body(await client.post(path, json=appointment | changes))
