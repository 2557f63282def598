"""Writes sheets as an XLSX file. The type of a value decides the type of its cell."""

import pickle
from collections.abc import Iterable, Mapping, Sequence
from datetime import date, datetime, time
from decimal import Decimal
from enum import StrEnum
from functools import partial
from io import BytesIO
from typing import Any, NamedTuple
from zoneinfo import ZoneInfo

from xlsxwriter import Workbook
from xlsxwriter.worksheet import Worksheet

from app.rules.languages import Language
from app.rules.translation import get_text

NUMBER_FORMATS = {
    Decimal: "#,##0.00#",
    float: "0.00",
    date: "yyyy-mm-dd",
    datetime: "yyyy-mm-dd hh:mm",
    time: "hh:mm",
}
HEADER_FORMAT = {"bold": True, "bottom": 1, "text_wrap": True, "valign": "top"}
DEFAULT_COLUMN_WIDTH = 18
COLUMN_WIDTHS = {
    "name": 26,
    "full_name": 26,
    "email": 30,
    "notes": 40,
    "items": 32,
    "customer_id": 38,
}


class Sheet(NamedTuple):
    """`key` and `column_keys` name labels. Each row has a value for every column key.

    A column whose key ends in `_minutes` is written in hours.
    """

    key: str
    column_keys: Sequence[str]
    rows: Iterable[Mapping[str, Any]]


class PickledSheet(NamedTuple):
    """A `Sheet` for another process. A batch is a pickled list of rows, in column order."""

    key: str
    column_keys: Sequence[str]
    row_batches: list[bytes]


def write_workbook(sheets: list[PickledSheet], language: Language, timezone: ZoneInfo) -> bytes:
    return WorkbookWriter(language, timezone).write_sheets(sheets)


class WorkbookWriter:
    def __init__(self, language: Language, timezone: ZoneInfo) -> None:
        self._get_text = partial(get_text, language)
        self._timezone = timezone
        self._output = BytesIO()
        self._workbook = Workbook(self._output, {"constant_memory": True, "remove_timezone": True})
        self._header_format = self._workbook.add_format(HEADER_FORMAT)
        self._formats = {
            value_type: self._workbook.add_format({"num_format": number_format})
            for value_type, number_format in NUMBER_FORMATS.items()
        }

    def write_sheets(self, sheets: Iterable[PickledSheet]) -> bytes:
        with self._workbook:
            for sheet in sheets:
                self._write_sheet(sheet)
        return self._output.getvalue()

    def _write_sheet(self, sheet: PickledSheet) -> None:
        worksheet = self._workbook.add_worksheet(self._get_text(f"exports.sheets.{sheet.key}"))
        worksheet.freeze_panes(1, 0)
        for index, key in enumerate(sheet.column_keys):
            worksheet.set_column(index, index, COLUMN_WIDTHS.get(key, DEFAULT_COLUMN_WIDTH))
            header = self._get_text(f"exports.columns.{key}")
            worksheet.write_string(0, index, header, self._header_format)
        rows = (row for batch in sheet.row_batches for row in pickle.loads(batch))
        for row_index, row in enumerate(rows, start=1):
            for column_index, key in enumerate(sheet.column_keys):
                value = self._convert_value(key, row[column_index])
                if isinstance(value, str):
                    _write_text(worksheet, row_index, column_index, value)
                elif value is not None:
                    worksheet.write(row_index, column_index, value, self._formats.get(type(value)))

    def _convert_value(self, column_key: str, value: object) -> object:
        match value:
            case StrEnum():
                return self._get_text(f"exports.values.{value}")
            case bool():
                return self._get_text("exports.values.yes" if value else "exports.values.no")
            case datetime():
                return value.astimezone(self._timezone)
            case int() if column_key.endswith("_minutes"):
                return value / 60
            case _:
                return value


def _write_text(worksheet: Worksheet, row_index: int, column_index: int, text: str) -> None:
    """Write a text cell. `Worksheet.write` would turn some text into a formula or a link."""
    if text.startswith("<r>") and text.endswith("</r>"):
        # XlsxWriter takes such a string for its own markup and leaves it unescaped.
        worksheet.write_rich_string(row_index, column_index, text[0], text[1], text[2:])
    elif text:
        worksheet.write_string(row_index, column_index, text)
