from hypothesis import example, given
from hypothesis import strategies as st

from app.web.colors import DARK_SURFACE, LIGHT_SURFACE, build_palette, get_contrast


def test_contrast_matches_a_known_wcag_ratio():
    assert round(get_contrast("#767676", "#ffffff"), 2) == 4.54


@given(st.binary(min_size=3, max_size=3).map(lambda channels: f"#{channels.hex()}"))
@example("#FFFF00")
@example("#FFFFFF")
@example("#000000")
def test_any_brand_color_gives_readable_text(brand_color):
    palette = build_palette(brand_color)

    assert get_contrast(palette.on_brand, palette.brand) >= 4.5
    assert get_contrast(palette.light_accent, LIGHT_SURFACE) >= 4.5
    assert get_contrast(palette.dark_accent, DARK_SURFACE) >= 4.5
