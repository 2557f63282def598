from datetime import timedelta

from hypothesis import given
from hypothesis import strategies as st

from app.rules.intervals import Interval, count_peak_overlap, subtract_intervals
from tests.support.server import get_instant

MINUTE = timedelta(minutes=1)


def build_interval(start_minute, duration_minutes):
    start = get_instant("00:00") + start_minute * MINUTE
    return Interval(start, start + duration_minutes * MINUTE)


def get_minutes(*intervals):
    return {
        interval.start + index * MINUTE
        for interval in intervals
        for index in range((interval.end - interval.start) // MINUTE)
    }


any_interval = st.builds(build_interval, st.integers(0, 40), st.integers(1, 20))


@given(any_interval, st.lists(any_interval, max_size=6))
def test_subtraction_equals_set_difference(interval, exclusions):
    remaining_intervals = subtract_intervals(interval, exclusions)

    assert get_minutes(*remaining_intervals) == get_minutes(interval) - get_minutes(*exclusions)


@given(any_interval, st.lists(any_interval, max_size=6))
def test_peak_overlap_equals_the_busiest_minute(window, intervals):
    expected_peak = max(
        sum(minute in get_minutes(interval) for interval in intervals)
        for minute in get_minutes(window)
    )

    assert count_peak_overlap(window, intervals) == expected_peak
