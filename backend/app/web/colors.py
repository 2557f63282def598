"""The pages' accent colors, derived from a brand color so that any brand is readable."""

import colorsys
import math
from dataclasses import dataclass
from functools import lru_cache

MIN_CONTRAST = 4.5
DARK_SCHEME_CONTRAST = 7
LIGHTNESS_STEP = 0.01

WHITE = "#ffffff"
BLACK = "#000000"
# The backgrounds in static/site.css on which the accent has the least contrast.
LIGHT_SURFACE = "#efede7"
DARK_SURFACE = "#252b35"


@dataclass(frozen=True)
class Palette:
    brand: str
    on_brand: str
    light_accent: str
    dark_accent: str


@lru_cache(maxsize=256)
def build_palette(brand_color: str) -> Palette:
    return Palette(
        brand=brand_color,
        on_brand=max(WHITE, BLACK, key=lambda color: get_contrast(color, brand_color)),
        light_accent=_ensure_contrast(brand_color, LIGHT_SURFACE, MIN_CONTRAST),
        dark_accent=_ensure_contrast(brand_color, DARK_SURFACE, DARK_SCHEME_CONTRAST),
    )


def get_contrast(first_color: str, second_color: str) -> float:
    """Return the WCAG contrast ratio of two `#rrggbb` colors."""
    darker, lighter = sorted([_get_luminance(first_color), _get_luminance(second_color)])
    return (lighter + 0.05) / (darker + 0.05)


def _ensure_contrast(color: str, background: str, min_contrast: float) -> str:
    """Darken or lighten `color` until it is readable on `background`."""
    step = -LIGHTNESS_STEP if _get_luminance(background) > 0.5 else LIGHTNESS_STEP
    hue, lightness, saturation = colorsys.rgb_to_hls(*_parse_channels(color))
    while get_contrast(color, background) < min_contrast:
        lightness = min(1, max(0, lightness + step))
        channels = colorsys.hls_to_rgb(hue, lightness, saturation)
        color = "#" + bytes(round(channel * 255) for channel in channels).hex()
    return color


def _parse_channels(color: str) -> list[float]:
    return [channel / 255 for channel in bytes.fromhex(color.removeprefix("#"))]


def _get_luminance(color: str) -> float:
    red, green, blue = (
        channel / 12.92 if channel <= 0.04045 else math.pow((channel + 0.055) / 1.055, 2.4)
        for channel in _parse_channels(color)
    )
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue
