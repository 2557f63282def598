from uuid import UUID

from pydantic import Field

from app.rules.balances import PrepaidKind
from app.schemas.common import Money, MoneyInput, Name, RequestModel, ResponseModel


class ProductRequest(RequestModel):
    """`use_count` is a program's sessions or a ticket's uses. No `service_keys` means all."""

    name: Name
    price: MoneyInput
    use_count: int = Field(ge=1, le=1000)
    validity_days: int = Field(ge=1, le=3650)
    service_keys: list[UUID] = Field(max_length=200)
    contract_template_id: UUID | None = None


class ProductCreateRequest(ProductRequest):
    kind: PrepaidKind


class ProductResponse(ResponseModel):
    id: UUID
    kind: PrepaidKind
    name: str
    price: Money
    use_count: int
    validity_days: int
    service_keys: list[UUID]
    service_names: list[str]
    contract_template_id: UUID | None
    is_archived: bool


class BrandService(ResponseModel):
    """A service of any branch of the brand. `is_archived` means at every branch."""

    service_key: UUID
    name: str
    branch_names: list[str]
    is_archived: bool
