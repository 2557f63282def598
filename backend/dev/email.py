import logging
import re
from dataclasses import dataclass

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class SentEmail:
    recipient: str
    subject: str
    body: str


class RecordingEmailSender:
    """Accepts any address, logs the subject (which holds a sign-in code) and sends nothing."""

    def __init__(self) -> None:
        self.sent_emails: list[SentEmail] = []

    async def send(self, recipient: str, subject: str, body: str) -> None:
        self.sent_emails.append(SentEmail(recipient, subject, body))
        logger.info("Email to %s: %s", recipient, subject)

    def find_sign_in_code(self, recipient: str) -> str | None:
        for email in reversed(self.sent_emails):
            if email.recipient == recipient and (match := re.search(r"\d{6}", email.subject)):
                return match.group()
        return None
