from datetime import date
from decimal import Decimal
from string import Formatter

import pytest

from app.rules.formatting import format_date, format_money
from app.rules.languages import Language, find_accepted_language
from app.rules.messages import MessageKind
from app.rules.notifications import NotificationKind
from app.rules.translation import CATALOGS, get_plural_text

ENGLISH, CHINESE = Language.ENGLISH, Language.TRADITIONAL_CHINESE


def get_placeholders_by_key(language):
    """Leave out the plural category `one`, which Chinese lacks."""
    return {
        key: {name for _, name, _, _ in Formatter().parse(template) if name}
        for key, template in CATALOGS[language].items()
        if not key.endswith(".one")
    }


def test_languages_have_the_same_keys_and_placeholders():
    assert get_placeholders_by_key(CHINESE) == get_placeholders_by_key(ENGLISH)


@pytest.mark.parametrize(
    ("key_pattern", "kinds"),
    [
        ("push.{}.title", NotificationKind),
        ("push.{}.body", NotificationKind),
        ("messages.{}.subject", MessageKind),
        ("messages.{}.body", MessageKind),
    ],
)
def test_every_kind_has_a_text(key_pattern, kinds):
    assert {key_pattern.format(kind) for kind in kinds} <= CATALOGS[ENGLISH].keys()


@pytest.mark.parametrize(
    ("language", "count", "expected_text"),
    [(ENGLISH, 1, "1 seat left"), (ENGLISH, 2, "2 seats left"), (CHINESE, 1, "剩 1 個名額")],
)
def test_plural_form_follows_the_language(language, count, expected_text):
    assert get_plural_text(language, "web.class.free_seats", count) == expected_text


def test_date_follows_the_language():
    assert format_date(CHINESE, date(2027, 3, 2), "long") == "3月2日 星期二"


@pytest.mark.parametrize(
    ("amount", "currency", "expected_text"),
    [("1200.00", "TWD", "$1,200"), ("12.50", "USD", "US$12.50")],
)
def test_amount_follows_the_language(amount, currency, expected_text):
    assert format_money(CHINESE, Decimal(amount), currency) == expected_text


@pytest.mark.parametrize(
    ("accept_language", "expected_language"),
    [
        ("zh-TW,zh;q=0.9,en;q=0.8", CHINESE),
        ("en-GB, zh-Hant", ENGLISH),
        ("ja, en;q=0.5, zh-Hant-HK; q=0.7", CHINESE),
        ("zh;q=0", None),
        ("zh;q=high", None),
        ("fr, *;q=0.1", None),
        ("", None),
    ],
)
def test_accepted_language_is_the_supported_one_with_the_highest_weight(
    accept_language, expected_language
):
    assert find_accepted_language(accept_language) == expected_language
