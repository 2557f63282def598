import pytest

from app.adapters.email import EmailDeliveryError, SmtpEmailSender
from app.config import SmtpSettings
from tests.support.smtp import run_smtp_server


def create_sender(port, **settings):
    return SmtpEmailSender(
        SmtpSettings(host="127.0.0.1", port=port, smtp_from="Foyer <foyer@example.com>", **settings)
    )


async def test_message_reaches_the_mail_server():
    async with run_smtp_server() as mailbox:
        await create_sender(mailbox.port, security="none").send("mia@example.com", "驗證碼", "Hi")

    [message] = mailbox.messages
    assert (message["To"], message["Subject"]) == ("mia@example.com", "驗證碼")


async def test_default_security_never_falls_back_to_plain_text():
    async with run_smtp_server() as mailbox:
        with pytest.raises(EmailDeliveryError, match="STARTTLS"):
            await create_sender(mailbox.port).send("mia@example.com", "Subject", "Body")


async def test_stopped_mail_server_raises_a_delivery_error():
    async with run_smtp_server() as mailbox:
        sender = create_sender(mailbox.port, security="none")

    with pytest.raises(EmailDeliveryError):
        await sender.send("mia@example.com", "Subject", "Body")
