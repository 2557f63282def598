import ssl
from collections.abc import Mapping
from uuid import UUID

from app.adapters.clock import Clock
from app.adapters.email import EmailSender
from app.adapters.messaging.channel import MessageChannel, MessageEnvelope
from app.adapters.messaging.email import EmailChannel
from app.adapters.messaging.webhook import WebhookChannel
from app.config import MessageCredential, WebhookCredential
from app.rules.messages import ChannelType


class ConfiguredChannelProvider:
    """Provides the channels of `Settings.message_credentials`."""

    def __init__(
        self, credentials: Mapping[str, MessageCredential], email_sender: EmailSender, clock: Clock
    ) -> None:
        self._credentials = credentials
        self._email_sender = email_sender
        self._clock = clock
        # Built once, because loading the certificates blocks the event loop.
        self._ssl_context = ssl.create_default_context()

    def list_credentials(self, organization_id: UUID) -> dict[str, ChannelType]:
        return {
            credential_ref: ChannelType(credential.type)
            for credential_ref, credential in self._credentials.items()
            if credential.organization_id == organization_id
        }

    def create_channel(self, credential_ref: str, envelope: MessageEnvelope) -> MessageChannel:
        credential = self._credentials[credential_ref]
        if isinstance(credential, WebhookCredential):
            return WebhookChannel(credential, envelope, self._clock, self._ssl_context)
        return EmailChannel(self._email_sender, envelope)
