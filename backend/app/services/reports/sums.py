"""Adds up `TotalsEntry` lists: those of several branches, or of a month's days."""

from collections import defaultdict
from collections.abc import Collection, Iterable, KeysView
from decimal import Decimal

from app.models.stored_totals import TotalsEntry

# The sum of each measure, by its name.
Sums = dict[str, Decimal]


class Breakdown:
    """The sum of each measure for each value of each dimension. A value without rows has 0.

    Values stay text, because parsing and hashing hundreds of UUIDs would take longer than the sums.
    """

    def __init__(self, measures: Collection[str]) -> None:
        # Keyed by dimension, then measure, then value.
        self._sums: dict[str, dict[str, dict[str, Decimal]]] = defaultdict(
            lambda: {measure: {} for measure in measures}
        )

    def add_entries(self, entries: Iterable[TotalsEntry]) -> None:
        for dimension, values, amount_lists in entries:
            for sums, amounts in zip(self._sums[dimension].values(), amount_lists, strict=True):
                for value, amount in zip(values, map(Decimal, amounts), strict=True):
                    sums[value] = sums[value] + amount if value in sums else amount

    def build_entries(self) -> list[TotalsEntry]:
        entries = []
        for dimension, sums_by_measure in self._sums.items():
            amount_lists = [list(map(str, sums.values())) for sums in sums_by_measure.values()]
            entries.append((dimension, list(self.get_values(dimension)), amount_lists))
        return entries

    def get_values(self, dimension: str) -> KeysView[str]:
        """Return the values that have rows, which are the same for every measure."""
        first_measure_sums, *_ = self._sums[dimension].values()
        return first_measure_sums.keys()

    def get_sums_by_value(self, dimension: str, measure: str) -> dict[str, Decimal]:
        return self._sums[dimension][measure]

    def get_sums(self, dimension: str, value: str) -> Sums:
        zero = Decimal()
        return {measure: sums.get(value, zero) for measure, sums in self._sums[dimension].items()}

    def calculate_totals(self) -> Sums:
        """Each dimension covers every row once, so the sums of one add up to the totals."""
        return {
            measure: sum(sums.values(), Decimal()) for measure, sums in self._sums["branch"].items()
        }
