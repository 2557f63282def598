import pytest

from app.adapters.email import EmailDeliveryError
from tests.support.smtp import create_smtp_sender, run_smtp_server


async def test_message_reaches_the_mail_server():
    async with run_smtp_server() as mailbox:
        await create_smtp_sender(mailbox.port, security="none").send(
            "mia@example.com", "驗證碼", "Hi"
        )

    [message] = mailbox.messages
    assert (message["To"], message["Subject"]) == ("mia@example.com", "驗證碼")


async def test_default_security_never_falls_back_to_plain_text():
    async with run_smtp_server() as mailbox:
        with pytest.raises(EmailDeliveryError, match="STARTTLS"):
            await create_smtp_sender(mailbox.port).send("mia@example.com", "Subject", "Body")


async def test_stopped_mail_server_raises_a_delivery_error():
    async with run_smtp_server() as mailbox:
        sender = create_smtp_sender(mailbox.port, security="none")

    with pytest.raises(EmailDeliveryError):
        await sender.send("mia@example.com", "Subject", "Body")
