from datetime import date

from pydantic import Field

from app.rules.imports.columns import ImportField
from app.rules.imports.dates import DateOrder
from app.rules.imports.tables import MAX_COLUMN_COUNT
from app.rules.imports.values import RowErrorCode
from app.schemas.common import RequestModel, ResponseModel


class ImportColumn(ResponseModel):
    """`letter` is the column's name in a spreadsheet. An empty column has no `samples`."""

    letter: str
    header: str
    samples: list[str]
    proposed_field: ImportField


class ImportFileLayout(ResponseModel):
    """`sheet_name` is null unless the workbook has other sheets, which are not read."""

    sheet_name: str | None
    row_count: int
    columns: list[ImportColumn]


class ImportMapping(RequestModel):
    """`fields` has one entry for each column. `date_order` applies where the dates prove none."""

    fields: list[ImportField] = Field(max_length=MAX_COLUMN_COUNT)
    date_order: DateOrder | None = None


class ImportOptions(ImportMapping):
    """Without `should_skip_invalid_rows`, one invalid row refuses the whole file."""

    should_skip_invalid_rows: bool = False


class ImportRowError(ResponseModel):
    row_number: int
    code: RowErrorCode
    value: str


class ImportCustomerSample(ResponseModel):
    name: str
    phone: str | None
    email: str | None


class ImportBalanceSample(ResponseModel):
    customer_name: str
    session_count: int
    expires_on: date


class ImportSummary(ResponseModel):
    """The lists hold only the first entries. An undated balance lasts until `default_expiry`."""

    new_customer_count: int
    existing_customer_count: int
    deleted_customer_count: int
    new_balance_count: int
    existing_balance_count: int
    expired_balance_count: int
    undated_balance_count: int
    default_expiry: date
    session_count: int
    unknown_coach_count: int
    invalid_row_count: int
    row_errors: list[ImportRowError]
    customer_samples: list[ImportCustomerSample]
    balance_samples: list[ImportBalanceSample]
