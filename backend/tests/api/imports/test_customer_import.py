import pytest

from tests.support.customers import create_customer, list_customer_names
from tests.support.imports import (
    CUSTOMERS_SAMPLE,
    commit_import,
    encode_csv,
    import_file,
    list_customer_details,
    preview_import,
)
from tests.support.organization import create_brand
from tests.support.sales import list_audit_details
from tests.support.server import get_body, get_error_code

FILE_WITH_INVALID_ROW = encode_csv("name,phone", "Mei Lin,0900123403", "", "Sam Wu,12")


async def test_preview_stores_nothing(client):
    summary = get_body(await preview_import(client, CUSTOMERS_SAMPLE))

    assert summary["new_customer_count"] == 3
    assert await list_customer_names(client) == []


async def test_imported_customer_is_found_by_search(client):
    await import_file(client, CUSTOMERS_SAMPLE)

    assert await list_customer_names(client, search="muller") == ["Zoë Müller"]


@pytest.mark.parametrize("row", ["Mei Lin,0900123403,", "Mei Lin,,mei@example.com", "Mei Lin,,"])
async def test_second_import_adds_nothing(client, row):
    content = encode_csv("name,phone,email", row)
    await import_file(client, content)

    summary = await import_file(client, content)

    assert summary["existing_customer_count"] == 1
    assert await list_customer_names(client) == ["Mei Lin"]


async def test_matched_customer_is_not_changed(client, branch):
    await create_customer(branch, "Mei Lin", phone="+886900123403", notes="Ours")

    await import_file(client, encode_csv("name,phone,notes", "LIN MEI,0900123403,Theirs"))

    assert await list_customer_details(branch) == [("Mei Lin", "+886900123403", None, "Ours")]


@pytest.mark.parametrize("row", ["Bo Lin,0900123403", "Mei Lin,0900999999"])
async def test_name_or_phone_alone_is_no_match(client, branch, row):
    await create_customer(branch, "Mei Lin", phone="+886900123403")

    assert (await import_file(client, encode_csv("name,phone", row)))["new_customer_count"] == 1


async def test_curly_apostrophe_matches_a_straight_one(client):
    await import_file(client, CUSTOMERS_SAMPLE)

    summary = await import_file(client, CUSTOMERS_SAMPLE.replace(b"'", "’".encode()))

    assert summary["new_customer_count"] == 0


async def test_customer_of_another_brand_is_no_match(client, branch):
    await import_file((await create_brand(branch)).owner.client, CUSTOMERS_SAMPLE)

    assert (await import_file(client, CUSTOMERS_SAMPLE))["new_customer_count"] == 3


async def test_rows_of_one_person_are_combined(client, branch):
    rows = ["Mei,0900123403,,Knee", "Mei,900123403,mei@example.com,Mornings"]

    await import_file(client, encode_csv("name,phone,email,notes", *rows))

    assert await list_customer_details(branch) == [
        ("Mei", "+886900123403", "mei@example.com", "Knee\nMornings")
    ]


@pytest.mark.parametrize(
    ("row", "expected_code", "expected_value"),
    [
        (",0900123403,", "name_missing", "0900123403"),
        ("Mei,12,", "invalid_phone", "12"),
        ("Mei,8.869E+11,", "rounded_phone", "8.869E+11"),
        ("Mei,,mei@example", "invalid_email", "mei@example"),
        ("Lin, Mei,,mei@example.com", "extra_cells", "mei@example.com"),
    ],
)
async def test_row_error_names_cause_row_and_value(client, row, expected_code, expected_value):
    content = encode_csv("Customers", "", "name,phone,email", row)

    summary = get_body(await preview_import(client, content))

    assert summary["row_errors"] == [
        {"row_number": 4, "code": expected_code, "value": expected_value}
    ]


async def test_one_invalid_row_refuses_the_whole_file(client):
    response = await commit_import(client, FILE_WITH_INVALID_ROW)

    assert get_error_code(response) == "import_has_invalid_rows"
    assert await list_customer_names(client) == []


async def test_invalid_rows_are_skipped_on_request(client):
    await import_file(client, FILE_WITH_INVALID_ROW, should_skip_invalid_rows=True)

    assert await list_customer_names(client) == ["Mei Lin"]


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [(["ignored"] * 4, "import_name_column_required"), (["name"], "invalid_input")],
)
async def test_incomplete_mapping_is_refused(client, fields, expected_code):
    response = await preview_import(client, CUSTOMERS_SAMPLE, fields=fields)

    assert get_error_code(response) == expected_code


async def test_coach_is_assigned_by_name(client, coach):
    summary = await import_file(client, encode_csv("name,trainer", "Mei,coach a", "Sam,Nobody"))

    assert await list_customer_names(coach.client) == ["Mei"]
    assert summary["unknown_coach_count"] == 1


async def test_import_is_audited(client, branch):
    await import_file(client, CUSTOMERS_SAMPLE)

    assert await list_audit_details(branch, "data_imported") == [
        {"new_customer_count": 3, "session_count": 0, "invalid_row_count": 0}
    ]
