"""Production entry point: `uvicorn app.main:app`."""

from app.adapters import Adapters
from app.adapters.clock import SystemClock
from app.adapters.email import SmtpEmailSender
from app.adapters.messaging.provider import ConfiguredChannelProvider
from app.adapters.push import create_push_sender
from app.api.request_log import RequestLogMiddleware
from app.config import Settings, SmtpSettings
from app.factory import create_app
from app.logs import configure_logging

configure_logging()
settings = Settings()
clock = SystemClock()
email_sender = SmtpEmailSender(SmtpSettings())
foyer_app = create_app(
    settings,
    Adapters(
        clock=clock,
        email_sender=email_sender,
        message_channels=ConfiguredChannelProvider(
            settings.message_credentials, email_sender, clock
        ),
        push_sender=create_push_sender(settings),
    ),
)
app = RequestLogMiddleware(foyer_app)
