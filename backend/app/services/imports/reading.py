"""Reads an uploaded CSV or XLSX file into a table of text."""

import csv
import unicodedata
import zlib
from collections.abc import Iterable, Iterator
from contextlib import closing
from datetime import datetime
from io import BytesIO, StringIO
from itertools import islice
from pathlib import PurePath
from typing import NamedTuple
from zipfile import BadZipFile

from charset_normalizer import from_bytes
from openpyxl import load_workbook
from openpyxl.utils.escape import unescape
from openpyxl.worksheet.worksheet import Worksheet

from app.errors import ErrorCode, InvalidInputError
from app.rules.imports.tables import (
    HEADER_SEARCH_ROW_COUNT,
    MAX_COLUMN_COUNT,
    Table,
    TableRow,
    build_table,
    score_header,
)
from app.rules.imports.values import shorten_value
from app.services.imports.workbook_limits import LAST_SHEET_ROW_NUMBER, validate_workbook_size

# Some of Android's file providers give a name without an extension.
ACCEPTED_EXTENSIONS = ("", ".csv", ".tsv", ".txt", ".xlsx")
ZIP_SIGNATURE = b"PK\x03\x04"
# PDF, and the container of XLS files and of password-protected workbooks.
UNSUPPORTED_SIGNATURES = (b"%PDF", b"\xd0\xcf\x11\xe0")
# What spreadsheets save in the app's languages. A short file fits many other code pages too.
ENCODINGS = ["utf_8", "utf_16", "utf_16_le", "utf_16_be", "cp950", "cp1252"]
DELIMITERS = ",;\t|"
DELIMITER_SAMPLE_LENGTH = 20_000
WORKBOOK_ERRORS = (
    BadZipFile,
    EOFError,
    LookupError,
    OSError,
    RuntimeError,
    SyntaxError,
    TypeError,
    ValueError,
    zlib.error,
)


class ImportFile(NamedTuple):
    name: str
    content: bytes


def read_table(file: ImportFile) -> Table:
    extension = PurePath(file.name).suffix.lower()
    if extension not in ACCEPTED_EXTENSIONS or file.content.startswith(UNSUPPORTED_SIGNATURES):
        raise _build_format_error(f"extension={extension!r}, signature={file.content[:4]!r}")
    if not file.content.startswith(ZIP_SIGNATURE):
        return _read_delimited_text(file.content)
    try:
        return _read_workbook(file.content)
    except WORKBOOK_ERRORS as error:
        raise _build_format_error(f"reading the workbook raised {type(error).__name__}") from error


def _read_delimited_text(content: bytes) -> Table:
    decoded = from_bytes(content, cp_isolation=ENCODINGS).best()
    if decoded is None:
        raise _build_format_error(f"content is not text in any of encodings={ENCODINGS}")
    text = str(decoded)
    delimiter = max(DELIMITERS, key=lambda candidate: _score_delimiter(text, candidate))
    return build_table(_number_rows(_split_records(text, delimiter)), is_delimited=True)


def _score_delimiter(text: str, delimiter: str) -> tuple[int, int]:
    sample = StringIO(text[:DELIMITER_SAMPLE_LENGTH], newline=None)
    records = csv.reader(sample, delimiter=delimiter, skipinitialspace=True)
    rows = list(islice(_number_rows(records), HEADER_SEARCH_ROW_COUNT))
    return score_header(rows), sum(len(row.cells) > 1 for row in rows)


def _split_records(text: str, delimiter: str) -> Iterator[list[str]]:
    lines = StringIO(text, newline=None)
    row_number, row_offset = 1, 0
    try:
        # Without `strict`, an unclosed quote would silently absorb the rows after it.
        for record in csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True):
            yield record
            row_number, row_offset = row_number + 1, lines.tell()
    except csv.Error as error:
        lines.seek(row_offset)
        raise InvalidInputError(
            ErrorCode.IMPORT_UNBALANCED_QUOTE,
            f"row={row_number} is malformed: {error}",
            row=row_number,
            value=shorten_value(lines.readline()),
        ) from error


def _read_workbook(content: bytes) -> Table:
    validate_workbook_size(content)
    with closing(load_workbook(BytesIO(content), read_only=True, data_only=True)) as workbook:
        sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
        data_sheet = max(sheets, key=_score_sheet)
        table = build_table(_read_sheet_rows(data_sheet), is_delimited=False)
    if len(sheets) > 1:
        table.sheet_name = data_sheet.title
    return table


def _score_sheet(sheet: Worksheet) -> tuple[int, bool]:
    rows = list(islice(_read_sheet_rows(sheet), HEADER_SEARCH_ROW_COUNT))
    return score_header(rows), len(rows) > 1


def _read_sheet_rows(sheet: Worksheet) -> Iterator[TableRow]:
    # Some exporters declare a wrong size. The stubs lack this method of read-only sheets.
    sheet.reset_dimensions()  # type: ignore[attr-defined]
    rows = sheet.iter_rows(max_row=LAST_SHEET_ROW_NUMBER, values_only=True)
    return _number_rows(map(_format_cell, row) for row in rows)


def _format_cell(value: object) -> str:
    match value:
        case None:
            return ""
        case str() if "_x" in value:
            # XLSX escapes UTF-16 code units as _xHHHH_, so an emoji can be a pair of them.
            return unescape(value).encode("utf-16", "surrogatepass").decode("utf-16", "replace")
        case datetime():
            return value.date().isoformat()
        case float() if value.is_integer():
            return str(int(value))
        case _:
            return str(value)


def _number_rows(records: Iterable[Iterable[str]]) -> Iterator[TableRow]:
    """Trim each cell, and skip rows without a letter or digit, such as a line of dashes."""
    for row_number, record in enumerate(records, start=1):
        cells = [
            unicodedata.normalize("NFC", cell.replace("\0", "").strip())
            for cell in islice(record, MAX_COLUMN_COUNT)
        ]
        if any(map(str.isalnum, "".join(cells))):
            yield TableRow(row_number, cells)


def _build_format_error(reason: str) -> InvalidInputError:
    return InvalidInputError(
        ErrorCode.IMPORT_FORMAT_UNSUPPORTED, f"file is not CSV or XLSX: {reason}"
    )
