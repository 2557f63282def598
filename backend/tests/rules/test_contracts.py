import pytest

from app.errors import InvalidInputError
from app.rules.contracts import Placeholder, TemplateKind, fill_placeholders, validate_placeholders


def test_text_is_split_where_an_unknown_name_belongs():
    parts = fill_placeholders("I, {{name}}, join {{brand}}.", {Placeholder.BRAND: "Northside"})

    assert parts == ["I, ", ", join Northside."]


def test_value_is_never_read_as_a_placeholder():
    values = {Placeholder.NAME: "{{price}}", Placeholder.PRICE: "NT$900"}

    assert fill_placeholders("{{name}}", values) == ["{{price}}"]


def test_placeholder_without_a_value_becomes_a_line():
    assert fill_placeholders("Price: {{price}}", {}) == ["Price: ________"]


@pytest.mark.parametrize("body", ["{{nmae}}", "{{ name }}", "{{}}", "{{hire_date}}"])
def test_customer_template_refuses_other_placeholders(body):
    with pytest.raises(InvalidInputError):
        validate_placeholders(TemplateKind.CUSTOMER, body)
