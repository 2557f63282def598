from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint
from sqlmodel import Field

from app.models.base import Entity, generate_id


class ServiceCategory(Entity, table=True):
    __tablename__ = "service_categories"

    branch_id: UUID = Field(foreign_key="branches.id", index=True)
    name: str


class ServiceItem(Entity, table=True):
    __tablename__ = "service_items"
    __table_args__ = (
        CheckConstraint("duration_minutes > 0", name="duration_positive"),
        CheckConstraint("price >= 0", name="price_not_negative"),
    )

    branch_id: UUID = Field(foreign_key="branches.id", index=True)
    category_id: UUID | None = Field(
        default=None, foreign_key="service_categories.id", ondelete="SET NULL"
    )
    # Shared by the copies of this service at the brand's other branches.
    service_key: UUID = Field(default_factory=generate_id, index=True)
    name: str
    duration_minutes: int
    price: Decimal
    is_resource_required: bool = False
    # Set for a class: the capacity proposed for its new sessions.
    class_capacity: int | None = None
    contract_template_id: UUID | None = Field(default=None, foreign_key="contract_templates.id")
    is_archived: bool = False


class Resource(Entity, table=True):
    __tablename__ = "resources"
    __table_args__ = (CheckConstraint("capacity > 0", name="capacity_positive"),)

    branch_id: UUID = Field(foreign_key="branches.id", index=True)
    name: str
    capacity: int
    is_archived: bool = False
