"""A workbook far above the row limit is refused before its cells are parsed."""

from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from app.services.imports.workbook_limits import MAX_FILLED_ROW_COUNT
from tests.support.imports import encode_workbook, inspect_file
from tests.support.server import get_body, get_error_code

EXCESS_ROW_COUNT = MAX_FILLED_ROW_COUNT + 1
CUSTOMER_ROWS = [["name", "phone"], ["Mei Lin", "0900123403"]]
NUMBER_ROW = b"<row><c><v>1</v></c></row>"
PREFIXED_TEXT_ROW = b'<x:row><x:c t="inlineStr"><x:is><x:t>Mei</x:t></x:is></x:c></x:row>'
EMPTY_FORMULA_ROW = b'<row><c t="str"><f>""</f><v></v></c></row>'


def append_to_first_sheet(workbook, rows_xml):
    output = BytesIO()
    with ZipFile(BytesIO(workbook)) as source, ZipFile(output, "w", ZIP_DEFLATED) as target:
        for name in source.namelist():
            content = source.read(name)
            if name == "xl/worksheets/sheet1.xml":
                content = content.replace(b"</sheetData>", rows_xml + b"</sheetData>")
            target.writestr(name, content)
    return output.getvalue()


@pytest.mark.parametrize("row_xml", [NUMBER_ROW, PREFIXED_TEXT_ROW])
async def test_excess_rows_are_refused_without_parsing(client, row_xml):
    # A parser would fail at this tag, and the file would be refused as unsupported.
    rows_xml = b"</malformed>" + row_xml * EXCESS_ROW_COUNT
    workbook = append_to_first_sheet(encode_workbook(Customers=CUSTOMER_ROWS, Empty=[]), rows_xml)

    assert get_error_code(await inspect_file(client, workbook)) == "import_too_many_rows"


@pytest.fixture
def low_row_limit(monkeypatch):
    monkeypatch.setattr("app.services.imports.workbook_limits.MAX_FILLED_ROW_COUNT", 5)


async def test_rows_without_a_value_do_not_count(client, low_row_limit):
    workbook = append_to_first_sheet(encode_workbook(Sheet=CUSTOMER_ROWS), EMPTY_FORMULA_ROW * 10)

    assert get_body(await inspect_file(client, workbook))["row_count"] == 1


async def test_long_sheet_that_is_not_imported_does_not_count(client, low_row_limit):
    workbook = encode_workbook(Visits=[[1]] * 10, Customers=CUSTOMER_ROWS)

    assert get_body(await inspect_file(client, workbook))["sheet_name"] == "Customers"
