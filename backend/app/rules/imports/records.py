"""Turns a table and its column mapping into customers with their balances."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from functools import cached_property
from hashlib import sha256
from typing import NamedTuple

from app.errors import ErrorCode, InvalidInputError
from app.rules.customer_details import normalize_search_text
from app.rules.imports import values
from app.rules.imports.columns import NAME_FIELDS, ImportField
from app.rules.imports.dates import DateOrder, parse_date, resolve_date_order
from app.rules.imports.tables import Table, TableRow
from app.rules.imports.values import CellError, RowErrorCode

DATE_FIELDS = (ImportField.CREATED_ON, ImportField.EXPIRES_ON)


class RowError(NamedTuple):
    row_number: int
    code: RowErrorCode
    value: str


class BalanceRecord(NamedTuple):
    program_name: str
    session_count: int
    expires_on: date | None

    @property
    def key(self) -> str:
        """Leaves out `session_count`, which is lower in a later file from the same system."""
        return _hash_parts(normalize_search_text(self.program_name), str(self.expires_on))


@dataclass(kw_only=True)
class CustomerRecord:
    row_numbers: list[int]
    source_id: str
    name: str
    search_name: str
    phone: str | None
    email: str | None
    notes: str
    coach_search_name: str
    is_opted_out: bool
    created_on: date | None
    balances: list[BalanceRecord]

    @cached_property
    def key(self) -> str:
        """Rows with one key describe one person."""
        contact = self.phone or self.email or ""
        return _hash_parts(build_name_key(self.search_name), contact, self.source_id)

    def merge_record(self, other: "CustomerRecord") -> None:
        if other.notes not in self.notes:
            self.notes = values.parse_notes(f"{self.notes}\n{other.notes}".strip())
        self.email = self.email or other.email
        self.coach_search_name = self.coach_search_name or other.coach_search_name
        self.is_opted_out = self.is_opted_out or other.is_opted_out
        self.row_numbers += other.row_numbers
        self.balances += other.balances


def build_name_key(search_name: str) -> str:
    """Ignores the order of the words, so that "lin, mei" equals "mei lin"."""
    return " ".join(sorted(search_name.replace(",", " ").split()))


def parse_records(
    table: Table, fields: Sequence[ImportField], date_order: DateOrder | None, phone_region: str
) -> tuple[list[CustomerRecord], list[RowError]]:
    _validate_mapping(table, fields)
    row_parser = RowParser(table, fields, date_order, phone_region)
    records_by_key: dict[str, CustomerRecord] = {}
    errors = []
    for row in table.rows:
        try:
            record = row_parser.parse_row(row)
            first_record = records_by_key.setdefault(record.key, record)
            if first_record is not record:
                first_record.merge_record(record)
        except CellError as error:
            errors.append(RowError(row.number, error.code, error.value))
    return list(records_by_key.values()), errors


class RowParser:
    def __init__(
        self,
        table: Table,
        fields: Sequence[ImportField],
        date_order: DateOrder | None,
        phone_region: str,
    ) -> None:
        self._phone_region = phone_region
        self._max_cell_count = table.max_cell_count or len(fields)
        self._column_indexes = {
            field: [index for index, mapped_field in enumerate(fields) if mapped_field == field]
            for field in ImportField
        }
        self._date_orders = {
            field: resolve_date_order(
                {row.number: self._get_value(row, field) for row in table.rows}, date_order
            )
            for field in DATE_FIELDS
            if field in fields
        }

    def parse_row(self, row: TableRow) -> CustomerRecord:
        if extra_text := " ".join(row.cells[self._max_cell_count :]).strip():
            raise CellError(RowErrorCode.EXTRA_CELLS, extra_text)
        name = self._parse_name(row)
        phone = self._get_value(row, ImportField.PHONE) or self._get_value(
            row, ImportField.FALLBACK_PHONE
        )
        email = self._get_value(row, ImportField.EMAIL)
        return CustomerRecord(
            row_numbers=[row.number],
            source_id=self._get_value(row, ImportField.SOURCE_ID),
            name=name,
            search_name=normalize_search_text(name),
            phone=values.parse_phone(phone, self._phone_region) if phone else None,
            email=values.parse_email(email) if email else None,
            notes=values.parse_notes(self._get_free_text(row, ImportField.NOTES)),
            coach_search_name=normalize_search_text(self._get_value(row, ImportField.COACH)),
            is_opted_out=values.parse_boolean(self._get_value(row, ImportField.OPTED_OUT)),
            created_on=self._parse_date(row, ImportField.CREATED_ON),
            balances=self._parse_balances(row),
        )

    def _parse_name(self, row: TableRow) -> str:
        name = values.parse_name(
            self._get_free_text(row, ImportField.NAME)
            or values.reorder_inverted_name(self._get_value(row, ImportField.INVERTED_NAME))
            or values.join_name(
                self._get_value(row, ImportField.FIRST_NAME),
                self._get_value(row, ImportField.LAST_NAME),
            )
        )
        if not name:
            raise CellError(RowErrorCode.NAME_MISSING, ", ".join(filter(None, row.cells)))
        return name

    def _parse_balances(self, row: TableRow) -> list[BalanceRecord]:
        session_count = values.parse_session_count(
            self._get_value(row, ImportField.SESSION_COUNT) or "0"
        )
        if session_count == 0:
            return []
        program_name = values.parse_name(self._get_value(row, ImportField.PROGRAM))
        expires_on = self._parse_date(row, ImportField.EXPIRES_ON)
        return [BalanceRecord(program_name, session_count, expires_on)]

    def _parse_date(self, row: TableRow, field: ImportField) -> date | None:
        text = self._get_value(row, field)
        return parse_date(text, self._date_orders[field]) if text else None

    def _get_value(self, row: TableRow, field: ImportField) -> str:
        """Return the first of the field's cells that is not a placeholder, or ""."""
        for index in self._column_indexes[field]:
            if not values.is_placeholder(cell := row.get_cell(index)):
                return cell
        return ""

    def _get_free_text(self, row: TableRow, field: ImportField) -> str:
        """Return all of the field's cells as written, one on each line."""
        return "\n".join(filter(None, map(row.get_cell, self._column_indexes[field])))


def _validate_mapping(table: Table, fields: Sequence[ImportField]) -> None:
    if len(fields) != len(table.headers):
        raise InvalidInputError(
            ErrorCode.INVALID_INPUT,
            f"fields has {len(fields)} entries, but the file has {len(table.headers)} columns",
            field="fields",
        )
    if NAME_FIELDS.isdisjoint(fields):
        raise InvalidInputError(
            ErrorCode.IMPORT_NAME_COLUMN_REQUIRED, "fields maps no column to a name"
        )


def _hash_parts(*parts: str) -> str:
    return sha256("\0".join(parts).encode()).hexdigest()
