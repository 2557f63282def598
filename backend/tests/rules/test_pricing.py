from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from app.rules.invoices import build_invoice_prefix
from app.rules.pricing import Discount, DiscountKind, LineItem, allocate_total, calculate_totals

LINES = st.builds(LineItem, st.just("Item"), st.decimals(0, 10_000, places=2), st.integers(1, 9))


@pytest.mark.parametrize(
    ("price", "currency", "expected_discount"),
    [("10.05", "USD", "1.01"), ("1005", "JPY", "101"), ("1.005", "KWD", "0.101")],
)
def test_percentage_rounds_half_up_to_the_minor_unit(price, currency, expected_discount):
    discount = Discount(DiscountKind.PERCENT, Decimal(10))

    totals = calculate_totals([LineItem("Item", Decimal(price))], discount, currency)

    assert str(totals.discount) == expected_discount


@given(st.lists(LINES, min_size=1, max_size=6), st.decimals(0, 100, places=1))
def test_line_shares_add_up_to_the_total(lines, percent):
    totals = calculate_totals(lines, Discount(DiscountKind.PERCENT, percent), "USD")

    assert sum(allocate_total(lines, totals, "USD")) == totals.total


@pytest.mark.parametrize(
    ("branch_name", "expected_prefix"),
    [("Riverside", "RIV"), ("1 Öl Town", "OLT"), ("信義店", "INV")],
)
def test_invoice_prefix_is_the_first_latin_letters_of_the_branch(branch_name, expected_prefix):
    assert build_invoice_prefix(branch_name) == expected_prefix
