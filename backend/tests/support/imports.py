from io import BytesIO
from pathlib import Path

from openpyxl import Workbook
from sqlmodel import select

from app.models.customers import Customer
from tests.support.server import get_body

SAMPLE_DIRECTORY = Path(__file__).parent.parent / "fixtures" / "imports"
CUSTOMERS_SAMPLE = (SAMPLE_DIRECTORY / "customers-clean.csv").read_bytes()
BALANCES_SAMPLE = (SAMPLE_DIRECTORY / "balances-mindbody-columns.xlsx").read_bytes()


def encode_csv(*lines):
    return "\r\n".join(lines).encode()


def encode_workbook(**rows_by_sheet_name):
    workbook, output = Workbook(write_only=True), BytesIO()
    for sheet_name, rows in rows_by_sheet_name.items():
        sheet = workbook.create_sheet(sheet_name)
        for row in rows:
            sheet.append(row)
    workbook.save(output)
    return output.getvalue()


async def inspect_file(client, content, file_name="upload"):
    return await client.post("/imports/layout", files={"file": (file_name, content)})


async def preview_import(client, content, **options):
    return await _send_with_proposed_fields(client, "/imports/preview", content, options)


async def commit_import(client, content, **options):
    return await _send_with_proposed_fields(client, "/imports", content, options)


async def import_file(client, content, **options):
    """Return the summary of an import that must succeed."""
    return get_body(await commit_import(client, content, **options))


async def list_customer_details(branch):
    """Return each customer's name, phone, email and notes, in order of name."""
    statement = (
        select(Customer.name, Customer.phone, Customer.email, Customer.notes)
        .where(Customer.brand_id == branch.brand.id)
        .order_by(Customer.search_name, Customer.id)
    )
    return [tuple(row) for row in await branch.server.fetch_all(statement)]


async def _send_with_proposed_fields(client, path, content, options):
    layout = get_body(await inspect_file(client, content))
    params = {"fields": [column["proposed_field"] for column in layout["columns"]]} | options
    return await client.post(path, params=params, files={"file": content})
