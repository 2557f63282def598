"""Finds the header and the data among a sheet's title, empty and total rows."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import chain, islice
from typing import NamedTuple

from app.errors import ErrorCode, InvalidInputError
from app.rules.imports.columns import count_known_headers, normalize_header
from app.rules.imports.values import is_placeholder

MAX_ROW_COUNT = 50_000
MAX_COLUMN_COUNT = 200
HEADER_SEARCH_ROW_COUNT = 30

TOTAL_LABELS = frozenset({"total", "totals", "grandtotal", "sum", "合計", "總計"})
NUMBER_PATTERN = re.compile(r"[\d.,]+")
CONTACT_DETAIL_PATTERN = re.compile(r"@|\d{3}")


class TableRow(NamedTuple):
    """A row with at least one value. `number` is the one that a spreadsheet shows."""

    number: int
    cells: list[str]

    def get_cell(self, index: int) -> str:
        return self.cells[index] if index < len(self.cells) else ""


@dataclass
class Table:
    """`headers` has an entry, possibly empty, for every column."""

    headers: list[str]
    rows: list[TableRow]
    # Set if the workbook has other sheets, which are not read.
    sheet_name: str | None = None
    # Set for delimited text, where a cell beyond the header comes from an unquoted delimiter.
    max_cell_count: int | None = None

    def list_samples(self, column_index: int, sample_count: int) -> list[str]:
        cells = (row.get_cell(column_index) for row in self.rows)
        return list(
            islice((cell for cell in cells if cell and not is_placeholder(cell)), sample_count)
        )


def score_header(first_rows: Sequence[TableRow]) -> int:
    """Return the highest number of known headers in any one row."""
    return max((count_known_headers(row.cells) for row in first_rows), default=0)


def build_table(rows: Iterator[TableRow], *, is_delimited: bool) -> Table:
    first_rows = list(islice(rows, HEADER_SEARCH_ROW_COUNT))
    headers, first_data_rows = _split_at_header(first_rows)
    # A report that was printed in pages repeats its header.
    all_data_rows = (row for row in chain(first_data_rows, rows) if row.cells != headers)
    # Reads one row past the limit, and one more that may be a total.
    data_rows = list(islice(all_data_rows, MAX_ROW_COUNT + 2))
    if data_rows and _is_total_row(data_rows[-1]):
        data_rows.pop()

    if not data_rows:
        raise InvalidInputError(ErrorCode.IMPORT_FILE_EMPTY, "file has no data rows")
    if len(data_rows) > MAX_ROW_COUNT:
        raise build_row_limit_error()
    missing_header_count = max(len(row.cells) for row in data_rows) - len(headers)
    return Table(
        headers=headers + [""] * missing_header_count,
        rows=data_rows,
        max_cell_count=len(headers) if is_delimited and headers else None,
    )


def build_row_limit_error() -> InvalidInputError:
    return InvalidInputError(
        ErrorCode.IMPORT_TOO_MANY_ROWS,
        f"file has more than max_row_count={MAX_ROW_COUNT} data rows",
        max_row_count=MAX_ROW_COUNT,
    )


def _split_at_header(rows: list[TableRow]) -> tuple[list[str], list[TableRow]]:
    """Return the header's cells, which are none in a file without one, and the rows below."""
    if not rows:
        return [], []
    header = max(rows, key=lambda row: count_known_headers(row.cells))
    is_unknown = count_known_headers(header.cells) == 0
    if is_unknown and any(map(CONTACT_DETAIL_PATTERN.search, header.cells)):
        return [], rows
    return header.cells, [row for row in rows if row.number > header.number]


def _is_total_row(row: TableRow) -> bool:
    label, *figures = filter(None, row.cells)
    return normalize_header(label) in TOTAL_LABELS and all(map(NUMBER_PATTERN.fullmatch, figures))
