"""Renders a template with its filters and security headers."""

import secrets
from functools import cache, partial
from http import HTTPStatus

import segno
from fastapi import Request
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from app.rules.codes import format_code
from app.rules.formatting import format_date, format_duration, format_money
from app.rules.languages import Language
from app.rules.local_time import format_local_time, get_local_date
from app.rules.translation import get_plural_text, get_text
from app.services.visitors.links import SITE_PATH, build_private_path
from app.web.colors import build_palette
from app.web.page_language import choose_page_language, list_switch_links, store_switched_language

CONTENT_SECURITY_POLICY = (
    "default-src 'none'; style-src 'self' 'nonce-{nonce}'; img-src 'self' data:; font-src 'self'; "
    "form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
)
# The signature pad is the only script, and only a page that shows a contract may run it.
SIGNATURE_PAGE_POLICY = CONTENT_SECURITY_POLICY + "; script-src 'nonce-{nonce}'"


def build_qr_data_uri(text: str) -> str:
    return segno.make_qr(text, error="m").svg_data_uri(light="white", omitsize=True)


@cache
def _create_environment(language: Language) -> Environment:
    """Templates name the keys of web.json without the `web.` prefix."""
    environment = Environment(
        loader=PackageLoader("app.web"),
        autoescape=True,
        undefined=StrictUndefined,
        trim_blocks=True,
        lstrip_blocks=True,
    )
    environment.globals.update(
        t=lambda key, **params: get_text(language, f"web.{key}", **params),
        t_plural=lambda key, count: get_plural_text(language, f"web.{key}", count),
        join_date_time=partial(get_text, language, "formats.date_time"),
        language=language,
        site_path=SITE_PATH,
    )
    environment.filters.update(
        code=format_code,
        date=partial(format_date, language),
        duration=partial(format_duration, language),
        local_date=get_local_date,
        local_time=format_local_time,
        money=partial(format_money, language),
        palette=build_palette,
        private_path=build_private_path,
        qr_data_uri=build_qr_data_uri,
    )
    return environment


class PageRenderer:
    """Answers one request. `default_language` applies if it asks for no supported language."""

    def __init__(self, request: Request, default_language: Language) -> None:
        self._request = request
        self.language = choose_page_language(request, default_language)

    def render_page(
        self, template_name: str, status_code: int = HTTPStatus.OK, /, **values: object
    ) -> HTMLResponse:
        nonce = secrets.token_urlsafe()
        policy = SIGNATURE_PAGE_POLICY if values.get("contract") else CONTENT_SECURITY_POLICY
        headers = {
            "Content-Security-Policy": policy.format(nonce=nonce),
            # Not `no-store`: Back must restore a form with its idempotency key.
            "Cache-Control": "private, no-cache",
            "Content-Language": self.language,
            "Referrer-Policy": "no-referrer",
            "X-Content-Type-Options": "nosniff",
            "X-Robots-Tag": "noindex",
        }
        template = _create_environment(self.language).get_template(template_name)
        switch_links = list_switch_links(self._request, self.language)
        content = template.render(values, nonce=nonce, switch_links=switch_links)
        response = HTMLResponse(content, status_code, headers)
        store_switched_language(self._request, response)
        return response
