from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field

from app.models.base import Entity


class Customer(Entity, table=True):
    __tablename__ = "customers"
    __table_args__ = (
        Index(None, "brand_id", "search_name", "id"),
        Index(None, "brand_id", "phone"),
    )

    brand_id: UUID = Field(foreign_key="brands.id")
    name: str
    # `normalize_search_text(name)`: the key for searching and sorting.
    search_name: str
    phone: str | None = None
    email: str | None = None
    notes: str = ""
    coach_id: UUID | None = Field(default=None, foreign_key="employees.id", index=True)
    created_at: datetime
