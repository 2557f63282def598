"""A user's signed-in devices, one for each session."""

from uuid import UUID

from sqlalchemy import select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.auth import UserSession
from app.schemas.auth import SignedInDevice
from app.services.auth.sessions import revoke_session
from app.services.context import UserAccess
from app.services.queries import fetch_models, fetch_rows, get_response_columns, load_entity


async def list_signed_in_devices(session: AsyncSession, user: UserAccess) -> list[SignedInDevice]:
    is_current = (col(UserSession.id) == user.session_id).label("is_current")
    statement = (
        select(*get_response_columns(UserSession, SignedInDevice), is_current)
        .where(col(UserSession.user_id) == user.user_id, col(UserSession.expires_at) > user.now)
        .order_by(is_current.desc(), col(UserSession.last_used_at).desc())
    )
    return await fetch_models(session, SignedInDevice, statement)


async def sign_out_device(session: AsyncSession, user: UserAccess, session_id: UUID) -> None:
    await load_entity(session, UserSession, session_id, col(UserSession.user_id) == user.user_id)
    await revoke_session(session, session_id)


async def sign_out_all_devices(session: AsyncSession, user_id: UUID) -> None:
    statement = select(col(UserSession.id)).where(col(UserSession.user_id) == user_id)
    for row in await fetch_rows(session, statement):
        await revoke_session(session, row.id)
