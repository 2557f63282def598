from uuid import UUID

from app.schemas.balances import BalanceSummary
from app.schemas.common import IdempotentRequest, RequestModel, ResponseModel
from app.schemas.customers import CustomerDetail, CustomerSummary


class CustomerMergeQuery(RequestModel):
    """`duplicate_id` is merged into `customer_id`, which is kept."""

    customer_id: UUID
    duplicate_id: UUID


class CustomerMergeRequest(CustomerMergeQuery, IdempotentRequest):
    pass


class CustomerMergeSuggestion(ResponseModel):
    """`customer` is the older of the two."""

    customer: CustomerSummary
    duplicate: CustomerSummary


class CustomerMergePreview(ResponseModel):
    """The counts and the outstanding `balances` are the duplicate's, across all branches."""

    customer: CustomerDetail
    duplicate: CustomerDetail
    result: CustomerDetail
    appointment_count: int
    order_count: int
    contract_count: int
    balances: list[BalanceSummary]
