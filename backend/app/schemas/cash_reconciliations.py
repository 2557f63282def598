from datetime import date, datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field, WithJsonSchema

from app.schemas.checkout import UnpaidVisitTotals
from app.schemas.common import (
    IdempotentRequest,
    LocalDate,
    Money,
    MoneyInput,
    ResponseModel,
    ShortText,
)
from app.schemas.orders import TenderTotals


class CashReconciliationRequest(IdempotentRequest):
    """`expected_cash` is the figure that the caller saw. Refunds can make it negative."""

    business_date: LocalDate
    opening_float: MoneyInput
    expected_cash: Annotated[
        Decimal,
        Field(gt=-(10**14), lt=10**14, decimal_places=4),
        WithJsonSchema({"type": "string", "pattern": r"^-?\d{1,14}(\.\d{1,4})?$"}),
    ]
    counted_cash: MoneyInput
    note: ShortText


class CashReconciliationResponse(ResponseModel):
    """`variance` is `counted_cash` less `expected_cash`."""

    id: UUID
    business_date: date
    tender_totals: list[TenderTotals]
    revenue: Money
    opening_float: Money
    expected_cash: Money
    counted_cash: Money
    variance: Money
    note: str
    actor_name: str
    created_at: datetime


class BusinessDay(ResponseModel):
    """A date's current totals, and its `reconciliations` from the latest back.

    `is_reconciled` is false again once a payment, void or refund has followed the latest one.
    """

    business_date: date
    tender_totals: list[TenderTotals]
    revenue: Money
    cash_revenue: Money
    unpaid_visits: UnpaidVisitTotals | None
    suggested_opening_float: Money
    reconciliations: list[CashReconciliationResponse]
    is_reconciled: bool
