from dataclasses import dataclass
from uuid import UUID

from app.adapters.email import EmailDeliveryError, EmailSender
from app.adapters.messaging.channel import SENT, MessageEnvelope, SendResult
from app.rules.messages import FailureReason
from app.rules.translation import get_text

MIN_PERMANENT_REPLY_CODE = 500


@dataclass(frozen=True)
class EmailChannel:
    email_sender: EmailSender
    envelope: MessageEnvelope

    async def send(self, customer_id: UUID, body: str) -> SendResult:
        envelope = self.envelope
        if envelope.email is None:
            return SendResult(FailureReason.NO_EMAIL)
        # A name may hold U+2028, which the email package refuses in a header.
        subject = " ".join(envelope.subject.splitlines())
        footer = get_text(
            envelope.language, "messages.email_footer", opt_out_url=envelope.opt_out_url
        )
        try:
            await self.email_sender.send(envelope.email, subject, f"{body}\n\n{footer}")
        except EmailDeliveryError as error:
            return _describe_failure(error.reply_code)
        return SENT


def _describe_failure(reply_code: int | None) -> SendResult:
    """Omit the text of the error, which can name the mail server."""
    if reply_code is None:
        return SendResult(FailureReason.UNREACHABLE, "No connection to the mail server")
    is_permanent = reply_code >= MIN_PERMANENT_REPLY_CODE
    reason = FailureReason.REJECTED if is_permanent else FailureReason.UNREACHABLE
    return SendResult(reason, f"SMTP {reply_code}")
