"""Posts a message to the operator's bridge, signed as Standard Webhooks specifies."""

import asyncio
import hmac
import logging
import re
import ssl
from base64 import b64encode
from dataclasses import asdict, dataclass
from http import HTTPStatus
from uuid import UUID

import httpx
from pydantic import BaseModel, ValidationError
from pydantic_core import to_json

from app.adapters.clock import Clock
from app.adapters.messaging.channel import SENT, MessageEnvelope, SendResult
from app.config import WebhookCredential
from app.rules.messages import FailureReason

SEND_TIMEOUT_SECONDS = 10
EVENT_TYPE = "message.send"
RETRYABLE_CLIENT_STATUSES = (HTTPStatus.REQUEST_TIMEOUT, HTTPStatus.TOO_MANY_REQUESTS)
MAX_ERROR_LENGTH = 200
# A shorter part of an address, such as `send`, is an ordinary word and not a token.
MIN_TOKEN_LENGTH = 8
REDACTION_MARK = "***"

# Below this level, both libraries log the address of every request.
logging.getLogger("httpx").setLevel(logging.WARNING)
logging.getLogger("httpcore").setLevel(logging.WARNING)


class BridgeErrorResponse(BaseModel):
    error: str


def sign_payload(signing_key: bytes, webhook_id: str, timestamp: int, payload: bytes) -> str:
    digest = hmac.digest(signing_key, f"{webhook_id}.{timestamp}.".encode() + payload, "sha256")
    return f"v1,{b64encode(digest).decode()}"


@dataclass(frozen=True)
class WebhookChannel:
    credential: WebhookCredential
    envelope: MessageEnvelope
    clock: Clock
    ssl_context: ssl.SSLContext

    async def send(self, customer_id: UUID, body: str) -> SendResult:
        data = {**asdict(self.envelope), "customer_id": customer_id, "body": body}
        # The text of an exception can hold the address, so none of it is kept.
        try:
            response = await self._post_event(data)
        except TimeoutError:
            return SendResult(FailureReason.UNREACHABLE, f"Timeout after {SEND_TIMEOUT_SECONDS} s")
        except httpx.HTTPError as error:
            return SendResult(FailureReason.UNREACHABLE, type(error).__name__)
        return SENT if response.is_success else self._describe_failure(response)

    async def _post_event(self, data: dict[str, object]) -> httpx.Response:
        now = self.clock.get_now()
        payload = to_json({"type": EVENT_TYPE, "timestamp": now, "data": data})
        webhook_id, timestamp = str(self.envelope.message_id), int(now.timestamp())
        signature = sign_payload(self.credential.signing_key, webhook_id, timestamp, payload)
        headers = {
            "content-type": "application/json",
            "webhook-id": webhook_id,
            "webhook-timestamp": str(timestamp),
            "webhook-signature": signature,
        }
        url = str(self.credential.url.get_secret_value())
        client = httpx.AsyncClient(verify=self.ssl_context, timeout=None, trust_env=False)
        async with client, asyncio.timeout(SEND_TIMEOUT_SECONDS):
            return await client.post(url, content=payload, headers=headers)

    def _describe_failure(self, response: httpx.Response) -> SendResult:
        is_retryable = response.is_server_error or response.status_code in RETRYABLE_CLIENT_STATUSES
        reason = FailureReason.UNREACHABLE if is_retryable else FailureReason.REJECTED
        status_text = f"HTTP {response.status_code}"
        try:
            bridge_text = BridgeErrorResponse.model_validate_json(response.content).error
        except ValidationError:
            return SendResult(reason, status_text)
        single_line = re.sub(r"[\x00-\x1f]+", " ", self._redact_credential(bridge_text))
        return SendResult(reason, f"{status_text}: {single_line}"[:MAX_ERROR_LENGTH])

    def _redact_credential(self, text: str) -> str:
        """Remove the address, its parts and the secret from `text`, which the bridge wrote."""
        url = self.credential.url.get_secret_value()
        tokens = [part for part in re.split(r"[/:@?&=]", str(url)) if len(part) >= MIN_TOKEN_LENGTH]
        encoded_key = b64encode(self.credential.signing_key).decode().rstrip("=")
        path = (url.path or "").rstrip("/")
        for value in filter(None, [str(url), url.host, path, url.password, encoded_key, *tokens]):
            text = text.replace(value, REDACTION_MARK)
        return text
