from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, String, text
from sqlmodel import Field, SQLModel

from app.models.base import Entity

# In code point order, the strings that share a prefix are one range of an index.
CODE_POINT_STRING = String(collation="C")


class Customer(Entity, table=True):
    __tablename__ = "customers"
    __table_args__ = (
        Index(
            None,
            "brand_id",
            "search_name",
            "id",
            postgresql_include=["name", "phone", "is_anonymized"],
        ),
        Index(None, "brand_id", "phone"),
        Index(None, "coach_id", "id", postgresql_include=["brand_id"]),
        Index("ix_customers_anonymized", "brand_id", "id", postgresql_where=text("is_anonymized")),
        Index(
            "ix_customers_phone_trigrams",
            "phone",
            postgresql_using="gin",
            postgresql_ops={"phone": "gin_trgm_ops"},
        ),
        # The SQL function returns every substring of one or two characters. Unlike trigrams, these
        # also serve short searches and Chinese names.
        Index(
            "ix_customers_search_name_ngrams",
            text("list_ngrams(search_name)"),
            postgresql_using="gin",
        ),
    )

    brand_id: UUID = Field(foreign_key="brands.id")
    name: str
    # `normalize_search_text(name)`: the key for searching and sorting.
    search_name: str = Field(sa_type=CODE_POINT_STRING)
    phone: str | None = Field(default=None, sa_type=CODE_POINT_STRING)
    email: str | None = None
    notes: str = ""
    coach_id: UUID | None = Field(default=None, foreign_key="employees.id")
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
