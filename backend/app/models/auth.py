from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel

from app.models.base import Entity


class User(Entity, table=True):
    __tablename__ = "users"

    email: str = Field(unique=True)
    created_at: datetime


class SignInCode(SQLModel, table=True):
    """The newest code sent to an address. A new request replaces the row."""

    __tablename__ = "sign_in_codes"

    email: str = Field(primary_key=True)
    code_hash: str
    expires_at: datetime
    attempt_count: int = 0


class UserSession(Entity, table=True):
    """A signed-in device. Deleting the row revokes its token."""

    __tablename__ = "user_sessions"

    user_id: UUID = Field(foreign_key="users.id", index=True)
    created_at: datetime
    expires_at: datetime
