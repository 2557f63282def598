from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from app.rules.balances import ProductTerms
from app.rules.orders import PREPAID_TENDER_KINDS, OrderKind, Tender
from app.rules.pricing import DiscountKind
from app.schemas.appointments import AppointmentSummary
from app.schemas.balances import BalanceSummary
from app.schemas.common import (
    IdempotentRequest,
    Money,
    MoneyInput,
    Name,
    RequestModel,
    ResponseModel,
    Version,
)
from app.schemas.contracts import ContractDraft, NamedSignature
from app.schemas.orders import LineResponse, TaxId


class CheckoutTarget(RequestModel):
    """An appointment, an open order, or a customer with a program or ticket product."""

    appointment_id: UUID | None = None
    order_id: UUID | None = None
    customer_id: UUID | None = None
    product_id: UUID | None = None

    @model_validator(mode="after")
    def require_one_target(self) -> Self:
        target_ids = [self.appointment_id, self.order_id, self.product_id]
        if sum(target_id is not None for target_id in target_ids) != 1:
            raise ValueError("exactly one of appointment_id, order_id and product_id is required")
        if (self.customer_id is None) != (self.product_id is None):
            raise ValueError("customer_id and product_id are required together")
        return self


class ExtraLineRequest(RequestModel):
    """A service of the catalog, or without `service_id` any other item."""

    service_id: UUID | None
    name: Name
    unit_price: MoneyInput
    quantity: int = Field(ge=1, le=99)


class DiscountRequest(RequestModel):
    kind: DiscountKind
    value: MoneyInput


class PaymentRequest(RequestModel):
    """Without `cash_received`, cash was the exact total."""

    tender: Tender
    cash_received: MoneyInput | None = None
    balance_id: UUID | None = None
    should_issue_invoice: bool = False
    buyer_tax_id: TaxId = ""

    @model_validator(mode="after")
    def require_fields_of_tender(self) -> Self:
        if (self.tender in PREPAID_TENDER_KINDS) != (self.balance_id is not None):
            raise ValueError("balance_id is required with a prepaid tender, and only with one")
        if self.cash_received is not None and self.tender != Tender.CASH:
            raise ValueError(f"cash_received is not allowed with tender={self.tender}")
        return self


class CheckoutRequest(CheckoutTarget, IdempotentRequest):
    """A null `payment` leaves the order open.

    `order_version` and `expected_total` are what the user saw. The request is refused if either
    differs. An appointment that has an open order is paid by that order's `order_id`.
    Paying needs a `signature` if the draft has a `contract`.
    """

    order_version: Version = 0
    extra_lines: list[ExtraLineRequest] = Field(default=[], max_length=50)
    discount: DiscountRequest | None = None
    expected_total: MoneyInput
    payment: PaymentRequest | None
    signature: NamedSignature | None = None


class DiscountResponse(ResponseModel):
    kind: DiscountKind
    value: Money


class CheckoutDraft(ResponseModel):
    """The starting point of a checkout. `balances` could pay for it, and expire in that order."""

    kind: OrderKind
    order_id: UUID | None
    order_version: int
    customer_id: UUID
    customer_name: str
    appointment: AppointmentSummary | None
    product_terms: ProductTerms | None
    main_line: LineResponse
    extra_lines: list[LineResponse]
    discount: DiscountResponse | None
    balances: list[BalanceSummary]
    preselected_balance_id: UUID | None
    minor_unit_digits: int
    contract: ContractDraft | None


class UnpaidVisit(AppointmentSummary):
    """`amount_due` is the total of the open order, or else the appointment's price."""

    amount_due: Money


class UnpaidVisitTotals(ResponseModel):
    visit_count: int
    amount_due: Money
