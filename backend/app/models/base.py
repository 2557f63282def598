"""The base class and column types shared by all tables."""

from enum import StrEnum
from uuid import UUID

from sqlalchemy import Enum
from sqlmodel import Field, SQLModel
from uuid_utils.compat import uuid7

SQLModel.metadata.naming_convention = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "pk": "pk_%(table_name)s",
}


def generate_id() -> UUID:
    """Return a time-ordered UUID, so that id order is creation order."""
    return uuid7()


class Entity(SQLModel):
    id: UUID = Field(default_factory=generate_id, primary_key=True)


def create_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Store member values as text, so that adding a member needs no migration."""
    return Enum(
        enum_class,
        native_enum=False,
        length=50,
        values_callable=lambda members: [member.value for member in members],
    )
