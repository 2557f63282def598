"""Chooses a page's language, and remembers a visitor's use of the language switch."""

from datetime import timedelta
from http import HTTPMethod
from typing import NamedTuple
from urllib.parse import urlencode

from fastapi import Request, Response

from app.rules.languages import Language, find_accepted_language
from app.services.visitors.links import SITE_PATH

# The name of the switch's query parameter and of the cookie.
LANGUAGE_KEY = "language"
COOKIE_LIFETIME = timedelta(days=365)

LANGUAGES_BY_TAG = {language.value: language for language in Language}
# Each in its own language, so that its speakers can find it.
LANGUAGE_NAMES = {Language.ENGLISH: "English", Language.TRADITIONAL_CHINESE: "繁體中文"}


class SwitchLink(NamedTuple):
    language: Language
    name: str
    url: str


def choose_page_language(request: Request, default_language: Language) -> Language:
    return (
        _find_switched_language(request)
        or LANGUAGES_BY_TAG.get(request.cookies.get(LANGUAGE_KEY, ""))
        or find_accepted_language(request.headers.get("accept-language", ""))
        or default_language
    )


def list_switch_links(request: Request, page_language: Language) -> list[SwitchLink]:
    """Link to the page in each other language. A link cannot repeat a POST, so that gets none."""
    if request.method != HTTPMethod.GET:
        return []
    return [
        SwitchLink(
            language, name, "?" + urlencode({**request.query_params, LANGUAGE_KEY: language})
        )
        for language, name in LANGUAGE_NAMES.items()
        if language != page_language
    ]


def store_switched_language(request: Request, response: Response) -> None:
    if language := _find_switched_language(request):
        max_age = int(COOKIE_LIFETIME.total_seconds())
        response.set_cookie(LANGUAGE_KEY, language, max_age, path=SITE_PATH, httponly=True)


def _find_switched_language(request: Request) -> Language | None:
    return LANGUAGES_BY_TAG.get(request.query_params.get(LANGUAGE_KEY, ""))
