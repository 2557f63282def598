from app.rules.balances import PrepaidKind
from app.schemas.common import Money, ResponseModel


class PrepaidTotals(ResponseModel):
    """`outstanding_value` is the unused share of what was paid, for balances not yet expired."""

    outstanding_value: Money
    balance_count: int
    uses_left: int
    low_count: int
    expiring_count: int


class ProductPrepaidTotals(PrepaidTotals):
    kind: PrepaidKind
    name: str


class PrepaidReport(PrepaidTotals):
    """The brand's programs and tickets as of today. `by_product` adds up to the totals."""

    currency: str
    by_product: list[ProductPrepaidTotals]
