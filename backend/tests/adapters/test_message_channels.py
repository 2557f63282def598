import asyncio
import json
import logging
from base64 import b64decode
from dataclasses import dataclass, field, replace
from uuid import uuid4

import pytest
from fastapi import FastAPI, Request
from fastapi.responses import JSONResponse
from pydantic import ValidationError

from app.adapters.clock import SystemClock
from app.adapters.messaging import webhook
from app.adapters.messaging.channel import SENT, MessageEnvelope, SendResult
from app.adapters.messaging.provider import ConfiguredChannelProvider
from app.config import EmailCredential, WebhookCredential
from app.rules.languages import Language
from app.rules.messages import FailureReason, MessageKind
from dev.settings import DEFAULT_DATABASE_URL, create_dev_settings
from tests.support.loopback import serve_app
from tests.support.smtp import create_smtp_sender, run_smtp_server
from tests.support.webhooks import ENCODED_KEY, build_webhook_entry

BRIDGE_PATH = "/hooks/path-token-123"
CUSTOMER_ID = uuid4()
ENVELOPE = MessageEnvelope(
    message_id=uuid4(),
    kind=MessageKind.MANUAL,
    branch_id=uuid4(),
    language=Language.ENGLISH,
    subject="A message from Northside",
    customer_name="陳小姐",
    phone="+886900123456",
    email="hana@example.com",
    opt_out_url="https://foyer.test/stop",
)


@dataclass
class Bridge:
    url: str = ""
    status_code: int = 200
    response_body: object = None
    delay_seconds: float = 0
    requests: list = field(default_factory=list)


@pytest.fixture
async def bridge():
    bridge = Bridge()
    app = FastAPI()

    @app.post(BRIDGE_PATH)
    async def receive_message(request: Request):
        bridge.requests.append((request.headers, await request.body()))
        await asyncio.sleep(bridge.delay_seconds)
        return JSONResponse(bridge.response_body, bridge.status_code)

    async with serve_app(app) as url:
        bridge.url = f"{url}{BRIDGE_PATH}"
        yield bridge


async def send_with_credential(credential, email_sender=None, envelope=ENVELOPE):
    provider = ConfiguredChannelProvider({"main": credential}, email_sender, SystemClock())
    return await provider.create_channel("main", envelope).send(CUSTOMER_ID, "<b>你好</b>")


async def send_webhook(url):
    return await send_with_credential(WebhookCredential(**build_webhook_entry(url)))


async def send_email(port, **envelope_changes):
    credential = EmailCredential(type="email", organization_id=uuid4())
    email_sender = create_smtp_sender(port, security="none")
    return await send_with_credential(
        credential, email_sender, replace(ENVELOPE, **envelope_changes)
    )


def test_signature_matches_the_standard_test_vector():
    signature = webhook.sign_payload(
        b64decode(ENCODED_KEY), "msg_p5jXN8AQM9LWM0D4loKWxJek", 1614265330, b'{"test": 2432232314}'
    )

    assert signature == "v1,g0hM9SsE+OTPJTGt/tmIKtSyZlE3uFJELVlNIOLJ1OE="


async def test_bridge_can_verify_what_it_receives(bridge):
    await send_webhook(bridge.url)

    [(headers, payload)] = bridge.requests
    assert headers["webhook-signature"] == webhook.sign_payload(
        b64decode(ENCODED_KEY), headers["webhook-id"], int(headers["webhook-timestamp"]), payload
    )


async def test_bridge_receives_the_customer_and_the_body(bridge):
    result = await send_webhook(bridge.url)

    data = json.loads(bridge.requests[0][1])["data"]
    assert (result, data["customer_id"], data["body"]) == (SENT, str(CUSTOMER_ID), "<b>你好</b>")


@pytest.mark.parametrize(
    ("status_code", "expected_reason"),
    [(302, "rejected"), (404, "rejected"), (429, "unreachable"), (503, "unreachable")],
)
async def test_status_decides_whether_a_failure_is_retryable(bridge, status_code, expected_reason):
    bridge.status_code = status_code

    assert await send_webhook(bridge.url) == SendResult(expected_reason, f"HTTP {status_code}")


@pytest.mark.parametrize(
    ("bridge_text", "expected_text"),
    [
        ("Not a\x00follower", "Not a follower"),
        (f"No route {BRIDGE_PATH} on 127.0.0.1", "No route *** on ***"),
        (f"Bad key {ENCODED_KEY} for path-token-123", "Bad key *** for ***"),
    ],
)
async def test_error_text_of_the_bridge_is_kept_without_the_credential(
    bridge, bridge_text, expected_text
):
    bridge.status_code, bridge.response_body = 422, {"error": bridge_text}

    assert (await send_webhook(bridge.url)).error_text == f"HTTP 422: {expected_text}"


async def test_address_of_the_bridge_is_not_logged(bridge, caplog):
    # The bridge runs in this process, with an access log of its own.
    caplog.set_level(logging.WARNING, "uvicorn.access")

    with caplog.at_level(logging.DEBUG):
        await send_webhook(bridge.url)

    assert "127.0.0.1" not in caplog.text


async def test_slow_bridge_times_out(bridge, monkeypatch):
    monkeypatch.setattr(webhook, "SEND_TIMEOUT_SECONDS", 0.05)
    bridge.delay_seconds = 0.3

    assert (await send_webhook(bridge.url)).is_retryable


async def test_stopped_bridge_fails_without_naming_its_address():
    async with serve_app(FastAPI()) as url:
        pass

    assert await send_webhook(url) == SendResult(FailureReason.UNREACHABLE, "ConnectError")


@pytest.mark.parametrize("secret", ["whsec_c2hvcnQ=", "not base64!"])
def test_invalid_secret_stops_the_server_without_being_printed(monkeypatch, secret):
    entry = build_webhook_entry("https://bridge.test/hook", secret)
    monkeypatch.setenv("MESSAGE_CREDENTIALS", json.dumps({"main": entry}))

    with pytest.raises(ValidationError, match="message_credentials") as exception_info:
        create_dev_settings(DEFAULT_DATABASE_URL)

    assert secret not in str(exception_info.value)


async def test_email_is_plain_text_with_an_opt_out_link():
    async with run_smtp_server() as mailbox:
        await send_email(mailbox.port)

    [email] = mailbox.messages
    assert email.get_content_type() == "text/plain"
    assert email.get_content().splitlines() == [
        "<b>你好</b>",
        "",
        "To stop these messages, open https://foyer.test/stop",
    ]


async def test_line_separator_in_a_subject_is_sent_as_a_space():
    async with run_smtp_server() as mailbox:
        await send_email(mailbox.port, subject="North\u2028side")

    assert mailbox.messages[0]["Subject"] == "North side"


async def test_email_without_an_address_fails():
    async with run_smtp_server() as mailbox:
        assert await send_email(mailbox.port, email=None) == SendResult(FailureReason.NO_EMAIL)


async def test_refused_recipient_is_a_permanent_failure():
    async def refuse_recipient(*_arguments):
        return "550 No such user at 127.0.0.1"

    async with run_smtp_server() as mailbox:
        mailbox.handle_RCPT = refuse_recipient

        assert await send_email(mailbox.port) == SendResult(FailureReason.REJECTED, "SMTP 550")


async def test_stopped_mail_server_fails_without_naming_its_address():
    async with run_smtp_server() as mailbox:
        pass

    assert (await send_email(mailbox.port)).error_text == "No connection to the mail server"
