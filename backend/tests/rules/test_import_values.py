from datetime import date

import phonenumbers
import pytest

from app.errors import InvalidInputError
from app.rules.customer_details import normalize_phone
from app.rules.imports import values
from app.rules.imports.columns import propose_fields
from app.rules.imports.dates import DateOrder, parse_date, resolve_date_order


@pytest.mark.parametrize("order", DateOrder)
@pytest.mark.parametrize(
    "text",
    [
        "2027-05-02",
        "2027/5/2 下午 03:00",
        "2027-05-02T23:30:00+08:00",
        "２０２７．０５．０２",
        "2027年5月2日",
        "116/05/02",
        "民國116年5月2日",
        "20270502",
        "46509",
        "2 May 2027",
        "May 2nd, 2027",
        "02-May-27",
    ],
)
def test_unambiguous_spelling_is_read_alike_in_both_orders(text, order):
    assert parse_date(text, order) == date(2027, 5, 2)


@pytest.mark.parametrize("text", ["31/02/2027", "May 2027", "2 May", "12", "never", "9999-12-31"])
def test_incomplete_or_impossible_date_is_refused(text):
    with pytest.raises(values.CellError):
        parse_date(text, DateOrder.DAY_FIRST)


@pytest.mark.parametrize(
    ("text", "expected_order"), [("13.04.2027", "day_first"), ("4/13/27", "month_first")]
)
def test_one_date_determines_the_order_of_its_column(text, expected_order):
    assert resolve_date_order({2: "02/05/2027", 3: text}, None) == expected_order


def test_contradicting_dates_determine_no_order():
    with pytest.raises(InvalidInputError):
        resolve_date_order({2: "02/05/2027", 3: "13/04/2027", 4: "04/13/2027"}, None)


@pytest.mark.parametrize(
    ("text", "expected_phone"),
    [
        ("900123403.0", "+886900123403"),
        ("886900123403", "+886900123403"),
        ('="0900123403"', "+886900123403"),
        ("14155552671", "+14155552671"),
    ],
)
def test_phone_that_a_spreadsheet_changed_is_restored(text, expected_phone):
    assert values.parse_phone(text, "TW") == expected_phone


@pytest.mark.parametrize("text", ["7", "7.0", "7,00", "７", "7 sessions", "7堂"])
def test_session_count_spelling_is_read(text):
    assert values.parse_session_count(text) == 7


@pytest.mark.parametrize("text", ["-1", "7.5", "1.000", "1001", "Unlimited"])
def test_invalid_session_count_is_refused(text):
    with pytest.raises(values.CellError):
        values.parse_session_count(text)


def test_national_phone_is_stored_as_the_customer_form_stores_it():
    for region in phonenumbers.SUPPORTED_REGIONS:
        example = phonenumbers.example_number(region)
        text = phonenumbers.format_number(example, phonenumbers.PhoneNumberFormat.NATIONAL)

        assert values.parse_phone(text, region) == normalize_phone(text, region)


def test_chinese_name_starts_with_the_last_name():
    assert values.join_name("美玲", "陳") == "陳美玲"


def test_mobile_column_takes_precedence_over_other_phones():
    assert propose_fields(["Phone", "Mobile"], [[], []]) == ["fallback_phone", "phone"]


def test_name_beside_surname_is_the_first_name():
    assert propose_fields(["Name", "Surname"], [[], []]) == ["first_name", "last_name"]
