"""A messaging channel that sends nothing, and that a test can make fail."""

import logging
from dataclasses import dataclass
from uuid import UUID

from app.adapters.messaging.channel import SENT, MessageChannel, MessageEnvelope, SendResult
from app.rules.messages import ChannelType

logger = logging.getLogger(__name__)

WEBHOOK_CREDENTIAL_REF = "LINE"
EMAIL_CREDENTIAL_REF = "Front desk email"


@dataclass(frozen=True)
class SentMessage:
    customer_id: UUID
    body: str
    envelope: MessageEnvelope


class RecordingChannelProvider:
    """Offers every organization one channel of each type."""

    def __init__(self) -> None:
        self.sent_messages: list[SentMessage] = []
        # Sending to any other customer succeeds.
        self.results_by_customer: dict[UUID, SendResult] = {}

    def list_credentials(self, organization_id: UUID) -> dict[str, ChannelType]:
        return {
            WEBHOOK_CREDENTIAL_REF: ChannelType.WEBHOOK,
            EMAIL_CREDENTIAL_REF: ChannelType.EMAIL,
        }

    def create_channel(self, credential_ref: str, envelope: MessageEnvelope) -> MessageChannel:
        return RecordingChannel(self, envelope)

    def list_messages(self, customer_id: UUID) -> list[SentMessage]:
        return [message for message in self.sent_messages if message.customer_id == customer_id]


@dataclass(frozen=True)
class RecordingChannel:
    provider: RecordingChannelProvider
    envelope: MessageEnvelope

    async def send(self, customer_id: UUID, body: str) -> SendResult:
        result = self.provider.results_by_customer.get(customer_id, SENT)
        if result == SENT:
            self.provider.sent_messages.append(SentMessage(customer_id, body, self.envelope))
            logger.info("Message to %s: %s", self.envelope.customer_name, body)
        return result
