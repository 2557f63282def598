from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.auth import User
from app.models.base import generate_id
from app.rules.languages import Language


async def get_or_create_user_id(session: AsyncSession, email: str, now: datetime) -> UUID:
    await session.exec(
        insert(User).values(id=generate_id(), email=email, created_at=now).on_conflict_do_nothing()
    )
    return (await session.exec(select(User.id).where(User.email == email))).one()


async def find_account_language(session: AsyncSession, email: str) -> Language | None:
    """Return None until `email` has signed in, since an invited user has chosen no language."""
    has_signed_in = col(User.first_signed_in_at).is_not(None)
    user = (await session.exec(select(User).where(User.email == email, has_signed_in))).first()
    return user.language if user else None


async def update_language(session: AsyncSession, user_id: UUID, language: Language) -> None:
    user = await session.get_one(User, user_id)
    user.language = language
