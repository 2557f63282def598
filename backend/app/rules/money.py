from decimal import ROUND_HALF_UP, Decimal

from babel.numbers import get_currency_precision


def round_money(amount: Decimal, currency: str) -> Decimal:
    """Round `amount` half up to the minor unit of `currency`."""
    minor_unit = Decimal(1).scaleb(-get_currency_precision(currency))
    return amount.quantize(minor_unit, ROUND_HALF_UP)
