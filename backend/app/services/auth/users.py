from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.auth import User
from app.models.base import generate_id
from app.rules.languages import Language


async def get_or_create_user_id(session: AsyncSession, email: str, now: datetime) -> UUID:
    await session.exec(
        insert(User).values(id=generate_id(), email=email, created_at=now).on_conflict_do_nothing()
    )
    return (await session.exec(select(User.id).where(User.email == email))).one()


async def update_language(session: AsyncSession, user_id: UUID, language: Language) -> None:
    user = await session.get_one(User, user_id)
    user.language = language
