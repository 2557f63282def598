"""The interface through which customers are messaged."""

from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from app.rules.languages import Language
from app.rules.messages import ChannelType, FailureReason, MessageKind


@dataclass(frozen=True, kw_only=True)
class MessageEnvelope:
    """What a channel needs besides the body. `message_id` is the same for every attempt."""

    message_id: UUID
    kind: MessageKind
    branch_id: UUID
    language: Language
    subject: str
    customer_name: str
    phone: str | None
    email: str | None
    opt_out_url: str


@dataclass(frozen=True)
class SendResult:
    """Sent, unless it has a `failure_reason`.

    `error_text` is stored and shown to staff, so it never holds a channel's address or secret.
    """

    failure_reason: FailureReason | None = None
    error_text: str = ""

    @property
    def is_retryable(self) -> bool:
        return self.failure_reason == FailureReason.UNREACHABLE


SENT = SendResult()


class MessageChannel(Protocol):
    async def send(self, customer_id: UUID, body: str) -> SendResult:
        """Make one attempt. A failure is returned, not raised."""


class MessageChannelProvider(Protocol):
    def list_credentials(self, organization_id: UUID) -> dict[str, ChannelType]:
        """Return the type of each `credential_ref` that is bound to the organization."""

    def create_channel(self, credential_ref: str, envelope: MessageEnvelope) -> MessageChannel:
        """Return the channel for one message. `credential_ref` comes from `list_credentials`."""
