import pytest
from openpyxl.utils.escape import unescape

from app.rules.languages import Language
from app.rules.permissions import Permission
from tests.support.customers import create_customer
from tests.support.exports import export_rows, export_workbook, set_owner_language
from tests.support.imports import CUSTOMERS_SAMPLE, import_file, list_customer_details
from tests.support.organization import create_brand, create_employee
from tests.support.sales import list_audit_details
from tests.support.server import get_error_code, get_instant


@pytest.fixture(params=Language)
async def exported_file(request, client, branch, coach):
    """A customer list with namesakes, and with text that an import could misread."""
    await set_owner_language(branch, request.param)
    await import_file(client, CUSTOMERS_SAMPLE)
    await create_customer(branch, "=1+1", notes="_x0041_ \x0b\r\n<b>&", phone="+14155552671")
    await create_customer(branch, "Amy", notes="N/A", is_opted_out=True, coach_id=coach.id)
    await create_customer(branch, "Amy", notes="007")
    await create_customer(branch, "Lin,  美玲 🎨")
    return (await client.post("/exports/customers")).content


async def list_coach_opt_out_and_date(client):
    sheet = (await export_workbook(client, "customers")).active
    rows = sheet.iter_rows(min_row=2, min_col=5, max_col=7, values_only=True)
    return [(coach_name, opt_out, created_at.date()) for coach_name, opt_out, created_at in rows]


async def test_export_imports_into_an_empty_brand_unchanged(server, client, branch, exported_file):
    other_brand = await create_brand(branch)
    other_client = other_brand.owner.client
    await create_employee(other_brand, name="Coach A")
    server.set_time(get_instant("08:00", "2027-03-05"))

    await import_file(other_client, exported_file)

    assert await list_customer_details(other_brand) == await list_customer_details(branch)
    assert await list_coach_opt_out_and_date(other_client) == await list_coach_opt_out_and_date(
        client
    )


async def test_export_adds_nothing_to_its_own_brand(client, exported_file):
    summary = await import_file(client, exported_file)

    assert (summary["new_customer_count"], summary["existing_customer_count"]) == (0, 7)


@pytest.mark.parametrize(
    "text", ["=1+1", "{=1+1}", "+1", "@SUM(A1)", "#N/A", "<r>&</r>", "bell\x07\uffff"]
)
async def test_text_stays_text(client, branch, text):
    await create_customer(branch, notes=text)

    cell = (await export_workbook(client, "customers")).active["D2"]

    assert (cell.data_type, unescape(cell.value)) == ("s", text)


async def test_headers_follow_the_language(client, branch, customer):
    await set_owner_language(branch, Language.TRADITIONAL_CHINESE)

    [row] = await export_rows(client, "customers")

    assert row["姓名"] == customer.name


async def test_export_holds_only_the_callers_customers(branch, customer):
    coach = await create_employee(branch, [Permission.DATA_EXPORT, Permission.CUSTOMERS_OWN])
    await create_customer(branch, "Mei Lin", coach_id=coach.id)

    assert [row["Name"] for row in await export_rows(coach.client, "customers")] == ["Mei Lin"]


async def test_deleted_customer_is_left_out(client, branch):
    await create_customer(branch, is_anonymized=True)

    assert await export_rows(client, "customers") == []


async def test_export_is_audited(client, branch, customer):
    await export_workbook(client, "customers")

    assert await list_audit_details(branch, "customers_exported") == [{"row_count": 1}]


async def test_export_above_the_row_limit_is_refused(client, customer, monkeypatch):
    monkeypatch.setattr("app.services.exports.exporting.MAX_ROW_COUNT", 0)

    assert get_error_code(await client.post("/exports/customers")) == "export_too_many_rows"


async def test_export_of_several_batches_has_the_same_cells(client, branch, monkeypatch):
    for name in ["=1+1", "Amy", "美玲"]:
        await create_customer(branch, name)
    expected_rows = list((await export_workbook(client, "customers")).active.values)

    monkeypatch.setattr("app.services.exports.exporting.ROWS_PER_BATCH", 2)

    assert list((await export_workbook(client, "customers")).active.values) == expected_rows
