from enum import StrEnum


class Language(StrEnum):
    """Values are BCP 47 tags."""

    ENGLISH = "en"
    TRADITIONAL_CHINESE = "zh-Hant"
