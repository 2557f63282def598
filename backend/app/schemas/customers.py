from uuid import UUID

from app.schemas.common import IdempotentRequest, Name, PageQuery, ResponseModel, ShortText


class CustomerListQuery(PageQuery):
    search: ShortText = ""


class CustomerCreateRequest(IdempotentRequest):
    """An empty `phone` means that the customer gave none."""

    name: Name
    phone: ShortText


class CustomerSummary(ResponseModel):
    id: UUID
    name: str
    phone: str | None
