"""Arithmetic on half-open time intervals."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime


@dataclass(frozen=True, slots=True)
class Interval:
    start: datetime
    end: datetime

    def overlaps(self, other: "Interval") -> bool:
        return self.start < other.end and other.start < self.end

    def contains(self, other: "Interval") -> bool:
        return self.start <= other.start and other.end <= self.end


def subtract_intervals(interval: Interval, exclusions: Iterable[Interval]) -> list[Interval]:
    """Return the parts of `interval` that no exclusion covers, in time order."""
    remaining_intervals = []
    start = interval.start
    for exclusion in sorted(exclusions, key=lambda exclusion: exclusion.start):
        if not exclusion.overlaps(interval):
            continue
        if start < exclusion.start:
            remaining_intervals.append(Interval(start, exclusion.start))
        start = max(start, exclusion.end)
    if start < interval.end:
        remaining_intervals.append(Interval(start, interval.end))
    return remaining_intervals


def count_peak_overlap(window: Interval, intervals: Iterable[Interval]) -> int:
    """Return the largest number of `intervals` that cover one instant of `window`."""
    overlapping = [interval for interval in intervals if interval.overlaps(window)]
    # The count only rises where an interval starts, so only those instants need counting.
    instants = {max(interval.start, window.start) for interval in overlapping}
    return max(
        (sum(other.start <= instant < other.end for other in overlapping) for instant in instants),
        default=0,
    )
