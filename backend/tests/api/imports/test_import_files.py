import unicodedata
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from app.services.files import MAX_UPLOAD_BYTES
from app.services.imports.workbook_limits import MAX_UNPACKED_BYTES
from tests.support.images import encode_image
from tests.support.imports import (
    BALANCES_SAMPLE,
    CUSTOMERS_SAMPLE,
    SAMPLE_DIRECTORY,
    encode_csv,
    encode_workbook,
    import_file,
    inspect_file,
    list_customer_details,
)
from tests.support.server import get_body, get_error_code

CLEAN_TEXT = CUSTOMERS_SAMPLE.decode()
EXPECTED_CUSTOMERS = [
    ("Mei Lin", "+886900123403", "mei@example.com", ""),
    ("Sean O'Neil", "+886900123402", None, ""),
    ("Zoë Müller", "+886900123401", "zoe@example.com", 'Sore knee, "no jumps"\nPrefers mornings'),
]


def replace_delimiter(delimiter):
    return CLEAN_TEXT.replace(",", delimiter).replace(f"knee{delimiter}", "knee,")


def encode_archive(entry_name, content):
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr(entry_name, content)
    return output.getvalue()


RESAVED_FILES = {
    "windows-1252": CLEAN_TEXT.encode("cp1252"),
    "utf-16-with-tabs": replace_delimiter("\t").encode("utf-16"),
    "separator-line": f"sep=;\r\n{replace_delimiter(';')}".encode(),
    "space-after-delimiter": replace_delimiter(", ").encode(),
    "carriage-returns": CLEAN_TEXT.replace("\r\n", "\r").encode(),
    "decomposed-accents": unicodedata.normalize("NFD", CLEAN_TEXT).encode(),
    "no-break-space": CLEAN_TEXT.replace("Mei Lin", "Mei\xa0Lin").encode(),
    "title-rows": f"Client list\r\nExported,2027-01-04\r\n\r\n{CLEAN_TEXT}".encode(),
    "total-row": f"{CLEAN_TEXT},,,\r\nTotal,3,,\r\n".encode(),
    "code-fence": f"```csv\r\n{CLEAN_TEXT}```\r\n".encode(),
    "repeated-page": (CLEAN_TEXT * 2).encode(),
}


@pytest.mark.parametrize(
    "file_name", ["customers-clean.csv", "customers-fresha-columns.csv", "customers-typed.csv"]
)
async def test_csv_sample_gives_the_three_customers(client, branch, file_name):
    await import_file(client, (SAMPLE_DIRECTORY / file_name).read_bytes())

    assert await list_customer_details(branch) == EXPECTED_CUSTOMERS


async def test_workbook_sample_gives_the_three_customers_without_notes(client, branch):
    await import_file(client, (SAMPLE_DIRECTORY / "customers-vagaro-columns.xlsx").read_bytes())

    assert await list_customer_details(branch) == [(*row[:3], "") for row in EXPECTED_CUSTOMERS]


@pytest.mark.parametrize("variant", RESAVED_FILES)
async def test_resaved_file_gives_the_same_customers(client, branch, variant):
    await import_file(client, RESAVED_FILES[variant])

    assert await list_customer_details(branch) == EXPECTED_CUSTOMERS


async def test_big5_file_is_decoded(client, branch):
    await import_file(client, "姓名,手機,備註\r\n陳美玲,0900123401,膝蓋舊傷\r\n".encode("cp950"))

    assert await list_customer_details(branch) == [("陳美玲", "+886900123401", None, "膝蓋舊傷")]


async def test_file_without_a_header_keeps_its_first_row(client, branch):
    await import_file(client, encode_csv("Mei Lin;0900123403"), fields=["name", "phone"])

    assert await list_customer_details(branch) == [("Mei Lin", "+886900123403", None, "")]


async def test_sheet_with_known_headers_is_chosen(client):
    content = encode_workbook(About=[["Read me"], ["Exported today"]], Members=[["Name"], ["Mei"]])

    assert get_body(await inspect_file(client, content))["sheet_name"] == "Members"


async def test_unclosed_quote_is_reported_with_its_row(client):
    response = await inspect_file(
        client, encode_csv("name,notes", "Ivy,", 'Mei,"Sore knee', "Sam,")
    )

    assert get_error_code(response) == "import_unbalanced_quote"
    assert response.json()["params"] == {"row": 3, "value": 'Mei,"Sore knee'}


@pytest.mark.parametrize("content", [b"", b"name,phone\r\n,\r\n"])
async def test_file_without_rows_is_refused(client, content):
    assert get_error_code(await inspect_file(client, content)) == "import_file_empty"


UNSUPPORTED_FILES = {
    "contacts.vcf": b"BEGIN:VCARD\nFN:Mei Lin\nEND:VCARD",
    "printout": b"%PDF-1.7\nname,phone",
    "protected.xlsx": b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1",
    "truncated.xlsx": BALANCES_SAMPLE[:2000],
    "renamed-ods.xlsx": encode_archive("content.xml", "<document/>"),
    "renamed-image.csv": encode_image(),
}


@pytest.mark.parametrize("file_name", UNSUPPORTED_FILES)
async def test_other_format_is_refused(client, file_name):
    response = await inspect_file(client, UNSUPPORTED_FILES[file_name], file_name)

    assert get_error_code(response) == "import_format_unsupported"


async def test_50000_rows_are_accepted(client):
    layout = get_body(await inspect_file(client, encode_csv("name", *["Mei"] * 50_000)))

    assert layout["row_count"] == 50_000


async def test_50001_rows_are_refused(client):
    response = await inspect_file(client, encode_csv("name", *["Mei"] * 50_001))

    assert get_error_code(response) == "import_too_many_rows"


async def test_file_above_10_mb_is_refused(client):
    assert (await inspect_file(client, b"x" * (MAX_UPLOAD_BYTES + 1))).status_code == 413


async def test_workbook_that_unpacks_above_the_limit_is_refused(client):
    content = encode_archive("xl/worksheets/sheet1.xml", bytes(MAX_UNPACKED_BYTES + 1))

    assert get_error_code(await inspect_file(client, content)) == "import_workbook_too_large"
