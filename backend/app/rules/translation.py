"""Every text that the server shows to people, read from app/locales/<language>/."""

import json
from pathlib import Path

from babel import Locale

from app.rules.languages import Language

LOCALES_DIRECTORY = Path(__file__).parents[1] / "locales"


def _load_catalog(language: Language) -> dict[str, str]:
    """Return the `str.format` templates of `language`, each key prefixed with its file's stem."""
    return {
        f"{path.stem}.{key}": template
        for path in (LOCALES_DIRECTORY / language).glob("*.json")
        for key, template in json.loads(path.read_bytes()).items()
    }


CATALOGS = {language: _load_catalog(language) for language in Language}
LOCALES = {language: Locale.parse(language, sep="-") for language in Language}


def get_text(language: Language, key: str, /, **params: object) -> str:
    return CATALOGS[language][key].format_map(params)


def get_plural_text(language: Language, key: str, count: int) -> str:
    """The catalog has `<key>.<category>` for each CLDR plural category of `language`."""
    return get_text(language, f"{key}.{LOCALES[language].plural_form(count)}", count=count)
