from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.rules.local_time import MINUTES_PER_DAY
from app.schemas.common import Money, MoneyInput, Name, RequestModel, ResponseModel

MAX_CLASS_CAPACITY = 200

ClassCapacity = Annotated[int, Field(ge=1, le=MAX_CLASS_CAPACITY)]


class CategoryRequest(RequestModel):
    name: Name


class CategoryResponse(ResponseModel):
    id: UUID
    name: str


class ServiceDetails(RequestModel):
    name: Name
    duration_minutes: int = Field(ge=5, le=MINUTES_PER_DAY)
    price: MoneyInput


class ServiceRequest(ServiceDetails):
    category_id: UUID | None
    is_resource_required: bool
    class_capacity: ClassCapacity | None = None
    contract_template_id: UUID | None = None


class ServiceResponse(ResponseModel):
    id: UUID
    category_id: UUID | None
    service_key: UUID
    name: str
    duration_minutes: int
    price: Money
    is_resource_required: bool
    class_capacity: int | None
    contract_template_id: UUID | None
    is_archived: bool


class ResourceRequest(RequestModel):
    name: Name
    capacity: int = Field(ge=1, le=1000)


class ResourceResponse(ResponseModel):
    id: UUID
    name: str
    capacity: int
    is_archived: bool


class CatalogResponse(ResponseModel):
    categories: list[CategoryResponse]
    services: list[ServiceResponse]
    resources: list[ResourceResponse]


class RemovalResponse(ResponseModel):
    """`is_archived` is true when other records refer to the item, so it was kept."""

    is_archived: bool
