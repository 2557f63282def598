from decimal import ROUND_HALF_UP, Decimal
from functools import cache

from babel.numbers import get_currency_precision


def round_money(amount: Decimal, currency: str) -> Decimal:
    """Round `amount` half up to the minor unit of `currency`."""
    return amount.quantize(_get_minor_unit(currency), ROUND_HALF_UP)


def calculate_share(
    amount: Decimal, part: Decimal | int, whole: Decimal | int, currency: str
) -> Decimal:
    """Return `part / whole` of `amount`, rounded. A `whole` of 0 gives 0."""
    return round_money(amount * part / whole if whole else Decimal(0), currency)


@cache
def _get_minor_unit(currency: str) -> Decimal:
    return Decimal(1).scaleb(-get_currency_precision(currency))
