"""Production entry point: `uvicorn app.main:app`."""

from app.adapters import Adapters
from app.adapters.clock import SystemClock
from app.adapters.email import SmtpEmailSender
from app.adapters.push import create_push_sender
from app.config import Settings, SmtpSettings
from app.factory import create_app

settings = Settings()
app = create_app(
    settings,
    Adapters(
        clock=SystemClock(),
        email_sender=SmtpEmailSender(SmtpSettings()),
        push_sender=create_push_sender(settings),
    ),
)
