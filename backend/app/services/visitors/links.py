"""The addresses that visitors open. The app's link configuration names the same paths."""

from urllib.parse import urljoin

from app.config import Settings

SITE_PATH = "/book"


def build_booking_url(settings: Settings, booking_code: str) -> str:
    return urljoin(str(settings.public_url), f"{SITE_PATH}/{booking_code}")


def build_private_path(token: str) -> str:
    return f"{SITE_PATH}/manage/{token}"


def build_private_url(settings: Settings, token: str) -> str:
    return urljoin(str(settings.public_url), build_private_path(token))
