from datetime import date

import pytest

from app.rules.reports import calculate_change_percent, get_report_periods


@pytest.mark.parametrize(
    ("month", "today", "expected_last_dates"),
    [
        ("2027-02", "2027-03-14", ["2027-02-28", "2027-01-31"]),
        ("2027-01", "2027-01-14", ["2027-01-14", "2026-12-14"]),
        ("2027-03", "2027-03-30", ["2027-03-30", "2027-02-28"]),
    ],
    ids=["past-month", "in-progress", "shorter-previous-month"],
)
def test_periods_cover_as_many_days_as_have_passed(month, today, expected_last_dates):
    periods = get_report_periods(month, date.fromisoformat(today))

    assert [period.last_date.isoformat() for period in periods] == expected_last_dates


@pytest.mark.parametrize(
    ("value", "previous_value", "expected_percent"),
    [(1082, 1000, 8.2), (0, 3, -100), (5, 0, None), (5, -2, None)],
)
def test_change_needs_a_positive_previous_value(value, previous_value, expected_percent):
    assert calculate_change_percent(value, previous_value) == expected_percent
