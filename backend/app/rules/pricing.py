"""An order's arithmetic: lines, the discount, the total and the change."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum, auto
from itertools import accumulate, pairwise
from uuid import UUID

from app.errors import ErrorCode, InvalidInputError
from app.rules.money import calculate_share, round_money


@dataclass(frozen=True)
class LineItem:
    name: str
    unit_price: Decimal
    quantity: int = 1
    service_id: UUID | None = None

    @property
    def amount(self) -> Decimal:
        return self.unit_price * self.quantity


class DiscountKind(StrEnum):
    AMOUNT = auto()
    PERCENT = auto()


@dataclass(frozen=True)
class Discount:
    kind: DiscountKind
    value: Decimal


NO_DISCOUNT = Discount(DiscountKind.AMOUNT, Decimal(0))


@dataclass(frozen=True)
class Totals:
    subtotal: Decimal
    discount: Decimal
    total: Decimal


def calculate_totals(lines: Sequence[LineItem], discount: Discount, currency: str) -> Totals:
    subtotal = round_money(sum((line.amount for line in lines), Decimal(0)), currency)
    if discount.kind == DiscountKind.PERCENT:
        discount_amount = calculate_share(subtotal, discount.value, 100, currency)
    else:
        discount_amount = round_money(discount.value, currency)
    if discount_amount > subtotal:
        raise InvalidInputError(
            ErrorCode.DISCOUNT_ABOVE_SUBTOTAL,
            f"discount={discount_amount} exceeds subtotal={subtotal}",
        )
    return Totals(subtotal, discount_amount, subtotal - discount_amount)


def allocate_total(lines: Sequence[LineItem], totals: Totals, currency: str) -> list[Decimal]:
    """Return each line's share of the total. Rounding running sums makes the shares add up."""
    running_amounts = accumulate((line.amount for line in lines), initial=Decimal(0))
    running_shares = [
        calculate_share(totals.total, amount, totals.subtotal, currency)
        for amount in running_amounts
    ]
    return [share - previous_share for previous_share, share in pairwise(running_shares)]


def validate_cash_received(cash_received: Decimal, total: Decimal) -> None:
    if cash_received < total:
        raise InvalidInputError(
            ErrorCode.CASH_BELOW_TOTAL, f"cash_received={cash_received} is below total={total}"
        )
