"""Sign-in by a six-digit code sent to an email address."""

import hmac
import logging
import secrets
from datetime import datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from app.adapters.email import EmailDeliveryError
from app.config import Settings
from app.errors import ErrorCode, InvalidInputError, UnavailableError
from app.models.auth import SignInCode
from app.rules.languages import Language
from app.rules.translation import get_text
from app.schemas.auth import SessionResponse, VerifyCodeRequest
from app.services.auth.sessions import start_session
from app.services.auth.users import find_account_language
from app.services.rate_limits import RateLimit
from app.services.runtime import Runtime

logger = logging.getLogger(__name__)

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5

CODES_PER_EMAIL = RateLimit("codes_per_email", 5, timedelta(minutes=15))
# All the staff of a branch can share one client address.
CODES_PER_ADDRESS = RateLimit("codes_per_address", 60, timedelta(minutes=15))
ATTEMPTS_PER_ADDRESS = RateLimit("code_attempts_per_address", 120, timedelta(minutes=15))


async def send_sign_in_code(
    session: AsyncSession,
    runtime: Runtime,
    email: str,
    app_language: Language | None,
    now: datetime,
) -> None:
    """`app_language` applies to an address that has never signed in."""
    # `session` stays unused until the email is sent, so a slow mail server holds no connection.
    async with runtime.session_factory.begin() as lookup_session:
        account_language = await find_account_language(lookup_session, email)
    language = account_language or app_language or Language.ENGLISH
    code = f"{secrets.randbelow(1_000_000):06d}"
    subject = get_text(language, "emails.sign_in.subject", code=code)
    body = get_text(language, "emails.sign_in.body", code=code, minutes=CODE_LIFETIME_MINUTES)
    try:
        await runtime.adapters.email_sender.send(email, subject, body)
    except EmailDeliveryError as error:
        logger.error("Sign-in email failed: %s", error)
        raise UnavailableError(ErrorCode.EMAIL_NOT_SENT, "the mail server failed") from error

    code_values = {
        "code_hash": _hash_code(runtime.settings, email, code),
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
