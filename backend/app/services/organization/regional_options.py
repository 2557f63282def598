"""The countries, currencies and time zones that a business can choose from, out of CLDR."""

from datetime import UTC, date, datetime, time
from functools import lru_cache
from importlib.resources import files
from zoneinfo import ZoneInfo

import phonenumbers
from babel import Locale
from babel.numbers import get_territory_currencies

from app.rules.languages import Language
from app.rules.translation import LOCALES
from app.schemas.organization import (
    CurrencyOption,
    RegionalOptionsResponse,
    RegionOption,
    TimezoneOption,
)


@lru_cache(maxsize=len(Language))
def get_regional_options(today: date, language: Language) -> RegionalOptionsResponse:
    locale = LOCALES[language]
    timezones_by_region = _read_timezones_by_region()
    regions = [
        RegionOption(
            code=code,
            name=locale.territories[code],
            currency=currencies[0],
            timezones=timezones_by_region[code],
        )
        for code in phonenumbers.SUPPORTED_REGIONS & timezones_by_region.keys()
        if (currencies := get_territory_currencies(code, today))
    ]
    currency_options = [
        CurrencyOption(code=code, name=locale.currencies.get(code, code))
        for code in {region.currency for region in regions}
    ]
    timezones = [
        _build_timezone_option(name, today, locale)
        for region in regions
        for name in region.timezones
    ]
    return RegionalOptionsResponse(
        regions=sorted(regions, key=lambda region: region.name),
        currencies=sorted(currency_options, key=lambda currency: currency.name),
        timezones=sorted(timezones, key=lambda timezone: timezone.city),
    )


def _read_timezones_by_region() -> dict[str, list[str]]:
    """Read zone.tab, whose rows hold a country code, coordinates and a zone name."""
    timezones_by_region: dict[str, list[str]] = {}
    for line in files("tzdata.zoneinfo").joinpath("zone.tab").read_text("utf-8").splitlines():
        if not line.startswith("#"):
            region_code, _, timezone_name, *_ = line.split("\t")
            timezones_by_region.setdefault(region_code, []).append(timezone_name)
    return timezones_by_region


def _build_timezone_option(name: str, today: date, locale: Locale) -> TimezoneOption:
    offset = datetime.combine(today, time(12), UTC).astimezone(ZoneInfo(name)).strftime("%z")
    return TimezoneOption(
        name=name,
        city=locale.time_zones.get(name, {}).get("city")
        or name.rpartition("/")[2].replace("_", " "),
        utc_offset=f"GMT{offset[:3]}:{offset[3:]}",
    )
