import asyncio
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

import aiosmtplib

from app.config import SmtpSettings
from app.errors import DeliveryError

# Below the app's 15-second request timeout, so that the app receives the refusal.
SEND_TIMEOUT_SECONDS = 10


class EmailDeliveryError(DeliveryError):
    """`reply_code` is the mail server's SMTP status, or None if it gave none."""

    def __init__(self, message: str = "", reply_code: int | None = None) -> None:
        super().__init__(message)
        self.reply_code = reply_code


class EmailSender(Protocol):
    async def send(self, recipient: str, subject: str, body: str) -> None:
        """Send a plain-text email, or raise `EmailDeliveryError`."""


class SmtpEmailSender:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    async def send(self, recipient: str, subject: str, body: str) -> None:
        settings = self._settings
        try:
            async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                await aiosmtplib.send(
                    self._build_message(recipient, subject, body),
                    hostname=settings.host,
                    port=settings.port,
                    username=settings.username,
                    password=settings.password.get_secret_value() if settings.password else None,
                    use_tls=settings.security == "tls",
                    # The default, None, falls back to plain text when STARTTLS is not offered.
                    start_tls=settings.security == "starttls",
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            reply_code = _find_reply_code(error)
            # The text of a reply can quote the recipient, so only its code is kept.
            message = f"{type(error).__name__}: {reply_code or error}"
            raise EmailDeliveryError(message, reply_code) from error

    def _build_message(self, recipient: str, subject: str, body: str) -> EmailMessage:
        _, sender_address = parseaddr(self._settings.sender)
        message = EmailMessage()
        message["From"] = self._settings.sender
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
        message.set_content(body)
        return message


def _find_reply_code(error: Exception) -> int | None:
    if isinstance(error, aiosmtplib.SMTPRecipientsRefused):
        return error.recipients[0].code
    return error.code if isinstance(error, aiosmtplib.SMTPResponseException) else None
