from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel

from app.models.base import Entity, create_enum_type
from app.rules.languages import Language


class User(Entity, table=True):
    __tablename__ = "users"

    # None once the account is deleted. The row stays, because employees refer to it.
    email: str | None = Field(unique=True)
    language: Language = Field(default=Language.ENGLISH, sa_type=create_enum_type(Language))
    created_at: datetime
    # None while the address has only been invited.
    first_signed_in_at: datetime | None = None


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
    device_name: str = ""
    created_at: datetime
    last_used_at: datetime
    expires_at: datetime
