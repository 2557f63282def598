"""Session rows and the bearer tokens that name them."""

from datetime import datetime, timedelta
from functools import cache, lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, select
from sqlmodel import col, delete, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.config import Settings
from app.errors import UnauthenticatedError
from app.models.auth import User, UserSession
from app.rules.languages import Language
from app.services.auth.users import get_or_create_user_id
from app.services.channels import Channel, notify_channel
from app.services.context import UserAccess
from app.services.queries import fetch_rows

SESSION_LIFETIME = timedelta(days=180)
# `last_used_at` is written at most this often.
LAST_USE_RESOLUTION = timedelta(minutes=5)
TOKEN_ALGORITHM = "HS256"

SESSION_USER_QUERY = (
    select(col(User.id), col(User.email), col(User.language), col(UserSession.last_used_at))
    .join(UserSession)
    .where(
        col(UserSession.id) == bindparam("session_id"),
        col(UserSession.expires_at) > bindparam("now"),
    )
)


async def start_session(
    session: AsyncSession,
    settings: Settings,
    email: str,
    now: datetime,
    *,
    device_name: str = "",
    language: Language = Language.ENGLISH,
) -> str:
    """Sign `email` in and return the token. `language` applies to a first sign-in only."""
    user = await session.get_one(User, await get_or_create_user_id(session, email, now))
    if user.first_signed_in_at is None:
        user.first_signed_in_at = now
        user.language = language
    return create_session(session, settings, user.id, now, device_name)


def create_session(
    session: AsyncSession, settings: Settings, user_id: UUID, now: datetime, device_name: str = ""
) -> str:
    """Store a session for `user_id` and return its token."""
    user_session = UserSession(
        user_id=user_id,
        device_name=device_name,
        created_at=now,
        last_used_at=now,
        expires_at=now + SESSION_LIFETIME,
    )
    session.add(user_session)
    claims = {"sid": str(user_session.id)}
    return jwt.encode(claims, _load_signing_key(settings.secret_key), TOKEN_ALGORITHM)


def decode_session_id(token: str, settings: Settings) -> UUID:
    return _verify_token(token, settings.secret_key)


@lru_cache(maxsize=4096)
def _verify_token(token: str, secret_key: SecretStr) -> UUID:
    """The result cannot go stale: expiry and revocation are read from the session's row."""
    try:
        claims = jwt.decode(
            token,
            _load_signing_key(secret_key),
            algorithms=[TOKEN_ALGORITHM],
            options={"require": ["sid"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError(f"bearer token is invalid: {error}") from error
    return UUID(claims["sid"])


async def load_user_access(session: AsyncSession, session_id: UUID, now: datetime) -> UserAccess:
    """Also records the session's use, since every open app calls this with each heartbeat."""
    rows = await fetch_rows(session, SESSION_USER_QUERY, {"session_id": session_id, "now": now})
    if not rows:
        raise UnauthenticatedError(f"session_id={session_id} is revoked or expired")
    [(user_id, email, language, last_used_at)] = rows
    if now - last_used_at >= LAST_USE_RESOLUTION:
        is_current = col(UserSession.id) == session_id
        await session.exec(update(UserSession).where(is_current).values(last_used_at=now))
    return UserAccess(
        session_id=session_id, user_id=user_id, email=email, language=Language(language), now=now
    )


async def revoke_session(session: AsyncSession, session_id: UUID) -> None:
    """Also closes the session's sockets. Its push token is deleted by the foreign key."""
    await session.exec(delete(UserSession).where(col(UserSession.id) == session_id))
    await notify_channel(session, Channel.REVOKED_SESSIONS, str(session_id))


@cache
def _load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), TOKEN_ALGORITHM)
