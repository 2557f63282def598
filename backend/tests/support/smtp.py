import asyncio
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP

from app.adapters.email import SmtpEmailSender
from app.config import SmtpSettings


@dataclass
class Mailbox:
    port: int = 0
    messages: list = field(default_factory=list)

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802  (aiosmtpd's hook name)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@asynccontextmanager
async def run_smtp_server():
    """Yield the mailbox of an SMTP server on a loopback port. It offers no TLS."""
    mailbox = Mailbox()
    loop = asyncio.get_running_loop()
    server = await loop.create_server(lambda: SMTP(mailbox, hostname="localhost"), "127.0.0.1", 0)
    mailbox.port = server.sockets[0].getsockname()[1]
    async with server:
        yield mailbox


def create_smtp_sender(port, **settings):
    return SmtpEmailSender(
        SmtpSettings(host="127.0.0.1", port=port, smtp_from="Foyer <foyer@example.com>", **settings)
    )
