"""Production entry point: `uvicorn app.main:app`."""

from app.adapters import Adapters
from app.adapters.clock import SystemClock
from app.adapters.email import SmtpEmailSender
from app.config import Settings, SmtpSettings
from app.factory import create_app

app = create_app(
    Settings(),
    Adapters(clock=SystemClock(), email_sender=SmtpEmailSender(SmtpSettings())),
)
