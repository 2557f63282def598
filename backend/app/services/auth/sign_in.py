"""Sign-in by a six-digit code sent to an email address."""

import hmac
import logging
import secrets
from datetime import datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from app.adapters.email import EmailDeliveryError, EmailSender
from app.config import Settings
from app.errors import ErrorCode, InvalidInputError, UnavailableError
from app.models.auth import SignInCode
from app.schemas.auth import SessionResponse, VerifyCodeRequest
from app.services.auth.sessions import start_session
from app.services.rate_limits import RateLimit

logger = logging.getLogger(__name__)

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5

CODES_PER_EMAIL = RateLimit("codes_per_email", 5, timedelta(minutes=15))
# All the staff of a branch can share one client address.
CODES_PER_ADDRESS = RateLimit("codes_per_address", 60, timedelta(minutes=15))
ATTEMPTS_PER_ADDRESS = RateLimit("code_attempts_per_address", 120, timedelta(minutes=15))


async def send_sign_in_code(
    session: AsyncSession, settings: Settings, email_sender: EmailSender, email: str, now: datetime
) -> None:
    code = f"{secrets.randbelow(1_000_000):06d}"
    # Sent before the first query, so that a slow mail server holds no database connection.
    try:
        await email_sender.send(
            email,
            f"{code} is your Foyer sign-in code",
            f"Enter {code} in Foyer to sign in.\n\n"
            f"The code works once, within {CODE_LIFETIME_MINUTES} minutes. "
            "If you did not ask for it, you can ignore this email.\n",
        )
    except EmailDeliveryError as error:
        logger.error("Sign-in email failed: %s", error)
        raise UnavailableError(ErrorCode.EMAIL_NOT_SENT, "the mail server failed") from error

    code_values = {
        "code_hash": _hash_code(settings, email, code),
        "expires_at": now + timedelta(minutes=CODE_LIFETIME_MINUTES),
        "attempt_count": 0,
    }
    await session.exec(
        insert(SignInCode)
        .values(email=email, **code_values)
        .on_conflict_do_update(index_elements=["email"], set_=code_values)
    )


async def redeem_sign_in_code(
    session: AsyncSession, settings: Settings, request: VerifyCodeRequest, now: datetime
) -> SessionResponse | None:
    """Return None for a wrong code: raising would roll back the counted attempt."""
    stored_code = await session.get(SignInCode, request.email, with_for_update=True)
    if (
        stored_code is None
        or stored_code.expires_at <= now
        or stored_code.attempt_count >= MAX_ATTEMPT_COUNT
    ):
        raise InvalidInputError(
            ErrorCode.SIGN_IN_CODE_EXPIRED, "email has no unexpired code with attempts left"
        )

    submitted_hash = _hash_code(settings, request.email, request.code)
    if not hmac.compare_digest(stored_code.code_hash, submitted_hash):
        stored_code.attempt_count += 1
        return None

    await session.delete(stored_code)
    token = await start_session(
        session,
        settings,
        request.email,
        now,
        device_name=request.device_name,
        language=request.language,
    )
    return SessionResponse(token=token)


def _hash_code(settings: Settings, email: str, code: str) -> str:
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"{email}:{code}".encode(), "sha256").hexdigest()
