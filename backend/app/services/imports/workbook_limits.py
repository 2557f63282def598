"""Refuses an oversized workbook before it is parsed, which would take seconds."""

import re
from io import BytesIO
from zipfile import ZipFile

from app.errors import ErrorCode, InvalidInputError
from app.rules.imports.tables import HEADER_SEARCH_ROW_COUNT, MAX_ROW_COUNT, build_row_limit_error

MAX_UNPACKED_BYTES = 80 * 1024 * 1024
LAST_SHEET_ROW_NUMBER = 1_048_576
# Leaves room for title rows, the header and a total. `build_table` applies the exact limit.
MAX_FILLED_ROW_COUNT = MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT + 1

SHEET_PATH_PATTERN = re.compile(r"xl/worksheets/[^/]+\.xml")
# Some exporters write tags with a namespace prefix.
ROW_END_PATTERN = re.compile(rb"</(?:\w+:)?row>")
# The end tag of a non-empty value or inline text.
VALUE_END_PATTERN = re.compile(rb"[^>]</(?:\w+:)?[vt]>")


def validate_workbook_size(content: bytes) -> None:
    with ZipFile(BytesIO(content)) as archive:
        # `zipfile` never returns more than an entry's declared size.
        unpacked_bytes = sum(entry.file_size for entry in archive.infolist())
        if unpacked_bytes > MAX_UNPACKED_BYTES:
            raise InvalidInputError(
                ErrorCode.IMPORT_WORKBOOK_TOO_LARGE,
                f"unpacked_bytes={unpacked_bytes} exceeds {MAX_UNPACKED_BYTES}",
            )
        row_counts = [
            _count_filled_rows(archive.read(entry))
            for entry in archive.infolist()
            if SHEET_PATH_PATTERN.fullmatch(entry.filename)
        ]
    # Only parsing shows which sheet is imported, and it may be the shortest one.
    if min(filter(None, row_counts), default=0) > MAX_FILLED_ROW_COUNT:
        raise build_row_limit_error()


def _count_filled_rows(sheet_xml: bytes) -> int:
    """A sheet's declared dimension is no substitute: it can be absent, or include empty rows."""
    *rows, _ = ROW_END_PATTERN.split(sheet_xml, maxsplit=LAST_SHEET_ROW_NUMBER)
    return sum(VALUE_END_PATTERN.search(row) is not None for row in rows)
