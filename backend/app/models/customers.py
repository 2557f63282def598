from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, text
from sqlmodel import Field, SQLModel

from app.models.base import Entity


def _create_trigram_index(column_name: str) -> Index:
    return Index(
        f"ix_customers_{column_name}_trigrams",
        column_name,
        postgresql_using="gin",
        postgresql_ops={column_name: "gin_trgm_ops"},
    )


class Customer(Entity, table=True):
    __tablename__ = "customers"
    __table_args__ = (
        Index(None, "brand_id", "search_name", "id"),
        Index(None, "brand_id", "phone"),
        Index("ix_customers_anonymized", "id", postgresql_where=text("is_anonymized")),
        _create_trigram_index("search_name"),
        _create_trigram_index("phone"),
        Index(
            "ix_customers_search_name_characters",
            text("string_to_array(search_name, NULL)"),
            postgresql_using="gin",
        ),
    )

    brand_id: UUID = Field(foreign_key="brands.id")
    name: str
    # `normalize_search_text(name)`: the key for searching and sorting.
    search_name: str
    phone: str | None = None
    email: str | None = None
    notes: str = ""
    coach_id: UUID | None = Field(default=None, foreign_key="employees.id", index=True)
    version: int = 1
    # The customer wants no message from any branch of the brand.
    is_opted_out: bool = False
    # A deleted customer whose row stays, without details, because sales refer to it.
    is_anonymized: bool = False
    # Set on the anonymized row of a merged duplicate, to which audit entries still refer.
    merged_into_id: UUID | None = Field(
        default=None, foreign_key="customers.id", ondelete="CASCADE", index=True
    )
    created_at: datetime


class CustomerTombstone(SQLModel, table=True):
    """A keyed digest of a deleted customer. It has no id or time that would link it to a record."""

    __tablename__ = "customer_tombstones"

    brand_id: UUID = Field(primary_key=True, foreign_key="brands.id")
    digest: bytes = Field(primary_key=True)
